import SwapIcon from '@mui/icons-material/SwapHoriz'
import { Box, Button, Typography } from '@mui/material'
import { type TitlePair, titlePairSchema, type TitleRecord } from '@sahra/contract'
import { type FC, Fragment, useState } from 'react'
import { Confirm, Form, useGetList, useGetOne, useRedirect, useTranslate } from 'react-admin'
import { useFormContext, useWatch } from 'react-hook-form'
import { useAction } from '../../api/useAction'
import { ButtonRow } from '../../components/buttons'
import { TitleSummary } from '../../components/fields/summaries'
import { TitlePicker } from '../../components/inputs/RecordPicker'
import { Page } from '../../components/Page'
import { useSchemaResolver } from '../../components/records/useSchemaResolver'
import { Columns, Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'

const useRecordCount = (resource: string, titleId: string): number | undefined =>
	useGetList(resource, { filter: { titleId }, pagination: { page: 1, perPage: 1 } }).total

const TitleFacts: FC<{ titleId: string }> = ({ titleId }) => {
	const translate = useTranslate()
	const { formatPeople } = useFormatter()
	const { data: title } = useGetOne<TitleRecord>('titles', { id: titleId })
	const reviewCount = useRecordCount('reviews', titleId)
	const offerCount = useRecordCount('offers', titleId)
	if (!title) return null
	const valuesByLabel = {
		'fields.directors': formatPeople(title.directors, title.directorsAr),
		'fields.cast': formatPeople(title.cast, title.castAr),
		'fields.runtime': title.runtime,
		'fields.externalId': title.externalId,
		'resources.reviews.name': reviewCount,
		'resources.offers.name': offerCount
	}
	return (
		<>
			<TitleSummary record={title} />
			<Box component='dl' display='grid' gridTemplateColumns='auto 1fr' columnGap={3} rowGap={1} marginBottom={0}>
				{Object.entries(valuesByLabel).map(([label, value]) => (
					<Fragment key={label}>
						<Typography component='dt' variant='body2' color='textSecondary'>
							{translate(label)}
						</Typography>
						<Typography component='dd' variant='body2'>
							<bdi>{value || '—'}</bdi>
						</Typography>
					</Fragment>
				))}
			</Box>
		</>
	)
}

const MergeCandidate: FC<{ source: keyof TitlePair }> = ({ source }) => {
	const titleId = useWatch<TitlePair>({ name: source })
	return (
		<Section>
			<TitlePicker source={source} />
			{titleId && <TitleFacts titleId={titleId} />}
		</Section>
	)
}

const SwapButton: FC = () => {
	const translate = useTranslate()
	const { reset } = useFormContext<TitlePair>()
	const swapTitles = (): void => reset(pair => ({ survivorId: pair.duplicateId, duplicateId: pair.survivorId }))
	return (
		<Button variant='contained' color='secondary' startIcon={<SwapIcon />} onClick={swapTitles}>
			{translate('merge.swap')}
		</Button>
	)
}

export const MergePage: FC = () => {
	const translate = useTranslate()
	const redirect = useRedirect()
	const merge = useAction('merge.done')
	const [unconfirmedPair, setUnconfirmedPair] = useState<TitlePair | null>(null)

	const mergeTitles = (): void =>
		merge.mutate(
			{ method: 'POST', url: 'duplicates/merge', data: unconfirmedPair },
			{ onSuccess: () => redirect('/duplicates'), onError: () => setUnconfirmedPair(null) }
		)

	return (
		<Page title='merge.name' description='merge.description' layout='form'>
			<Form
				resolver={useSchemaResolver(titlePairSchema)}
				defaultValues={{ survivorId: '', duplicateId: '' }}
				onSubmit={(values: unknown) => setUnconfirmedPair(titlePairSchema.parse(values))}>
				<Box marginBottom={2}>
					<Columns>
						<MergeCandidate source='survivorId' />
						<MergeCandidate source='duplicateId' />
					</Columns>
				</Box>
				<ButtonRow>
					<Button type='submit' variant='contained'>
						{translate('merge.submit')}
					</Button>
					<SwapButton />
				</ButtonRow>
			</Form>
			<Confirm
				isOpen={unconfirmedPair !== null}
				loading={merge.isPending}
				title='merge.name'
				content='merge.warning'
				onConfirm={mergeTitles}
				onClose={() => setUnconfirmedPair(null)}
			/>
		</Page>
	)
}
