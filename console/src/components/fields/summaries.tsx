import MovieIcon from '@mui/icons-material/MovieOutlined'
import PersonIcon from '@mui/icons-material/PersonOutlined'
import { Avatar, Box, Skeleton, Stack } from '@mui/material'
import type { CriticRecord, ImageKind, TitleRecord } from '@sahra/contract'
import type { FC } from 'react'
import { useReference, useTranslate } from 'react-admin'
import { useFormatter } from '../../i18n/useFormatter'
import { RADII } from '../../theme/colors'
import { createTintStyle } from '../../theme/tint'
import { TextLines } from './values'

const IMAGE_STYLES = {
	poster: { aspectRatio: '2 / 3', borderRadius: RADII.poster },
	avatar: { aspectRatio: '1', borderRadius: '50%' }
}

export const Thumbnail: FC<{ kind: ImageKind; url: string | null; width: number }> = ({ kind, url, width }) => (
	<Avatar
		src={url ?? undefined}
		alt=''
		sx={theme => ({
			...createTintStyle(theme, 'primary'),
			...IMAGE_STYLES[kind],
			width,
			height: 'auto',
			fontSize: width / 2
		})}>
		{kind === 'poster' ? <MovieIcon fontSize='inherit' /> : <PersonIcon fontSize='inherit' />}
	</Avatar>
)

export const TitleSummary: FC<{ record: TitleRecord }> = ({ record }) => {
	const translate = useTranslate()
	const name = useFormatter().formatTitle(record)
	const otherName = name === record.titleAr ? record.titleEn : record.titleAr
	const details = (
		<>
			{[translate(`values.type.${record.type}`), record.year].filter(Boolean).join(' · ')}
			{otherName && ' · '}
			<Box component='bdi' display='inline-block'>
				{otherName}
			</Box>
		</>
	)
	return (
		<Stack direction='row' alignItems='center' gap={1.5} minWidth={200}>
			<Thumbnail kind='poster' url={record.posterUrl} width={30} />
			<TextLines primary={name} secondary={details} />
		</Stack>
	)
}

export const CriticSummary: FC<{ record: CriticRecord }> = ({ record }) => (
	<Stack direction='row' alignItems='center' gap={1.5}>
		<Thumbnail kind='avatar' url={record.avatarUrl} width={34} />
		<TextLines primary={useFormatter().formatCritic(record)} />
	</Stack>
)

export const TitleReference: FC<{ id: string }> = ({ id }) => {
	const { referenceRecord } = useReference<TitleRecord>({ reference: 'titles', id })
	return referenceRecord ? <TitleSummary record={referenceRecord} /> : <Skeleton width={160} height={45} />
}

export const CriticReference: FC<{ id: string }> = ({ id }) => {
	const { referenceRecord, isPending } = useReference<CriticRecord>({ reference: 'critics', id })
	const { formatCritic } = useFormatter()
	if (isPending) return <Skeleton width={90} />
	// The audit log can reference a deleted critic.
	return <bdi>{referenceRecord ? formatCritic(referenceRecord) : `#${id}`}</bdi>
}
