import { Box, Chip, Link, Typography } from '@mui/material'
import type { FC, ReactNode } from 'react'
import { useTranslate } from 'react-admin'
import { useFormatter } from '../../i18n/useFormatter'
import type { Vocabulary } from '../../i18n/valueMessages'
import { RADII, SCORE_COLORS } from '../../theme/colors'
import { createTintStyle, type TintColor } from '../../theme/tint'

const STATUS_COLORS: Partial<Record<string, TintColor>> = {
	now: 'success',
	verified: 'success',
	succeeded: 'success',
	sent: 'success',
	create: 'success',
	draft: 'primary',
	pending: 'primary',
	scheduled: 'primary',
	update: 'primary',
	reported: 'error',
	failed: 'error',
	delete: 'error'
}

interface VocabularyValueProps {
	vocabulary: Vocabulary
	value: string
}

export const ValueLabel: FC<VocabularyValueProps> = ({ vocabulary, value }) =>
	useTranslate()(`values.${vocabulary}.${value}`)

export const StatusChip: FC<VocabularyValueProps> = props => (
	<Chip
		size='small'
		label={<ValueLabel {...props} />}
		sx={theme => ({ ...createTintStyle(theme, STATUS_COLORS[props.value] ?? 'neutral'), fontWeight: 600 })}
	/>
)

const getScoreColor = (score: number): string => {
	if (score >= 7) return SCORE_COLORS.high
	return score >= 5 ? SCORE_COLORS.middle : SCORE_COLORS.low
}

export const ScoreBadge: FC<{ score: number | null }> = ({ score }) => {
	if (score === null) return null
	const scoreText = score.toFixed(1)
	return (
		<Box
			display='inline-block'
			minWidth={38}
			borderRadius={RADII.poster}
			bgcolor={getScoreColor(Number(scoreText))}
			color='white'
			fontWeight={600}
			textAlign='center'>
			{scoreText}
		</Box>
	)
}

export const Timestamp: FC<{ value: string | null }> = ({ value }) => {
	const { formatTimestamp } = useFormatter()
	return (
		<Typography variant='body2' color='textSecondary' noWrap>
			{value && formatTimestamp(value)}
		</Typography>
	)
}

/** Stored text with a muted second line. Each line is isolated from the direction of the page. */
export const TextLines: FC<{ primary: ReactNode; secondary?: ReactNode }> = ({ primary, secondary }) => (
	<Box minWidth={120} sx={{ overflowWrap: 'anywhere' }}>
		<Typography variant='body2' fontWeight={600}>
			<bdi>{primary}</bdi>
		</Typography>
		<Typography variant='caption' component='p' color='textSecondary'>
			<bdi>{secondary}</bdi>
		</Typography>
	</Box>
)

export const ExternalLink: FC<{ url: string | null }> = ({ url }) =>
	url && (
		<Link
			href={url}
			target='_blank'
			rel='noreferrer'
			dir='ltr'
			noWrap
			display='inline-block'
			maxWidth={280}
			onClick={event => event.stopPropagation()}>
			{url}
		</Link>
	)
