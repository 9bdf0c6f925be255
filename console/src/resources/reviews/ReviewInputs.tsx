import { Alert } from '@mui/material'
import type { ReviewRecord } from '@sahra/contract'
import type { FC } from 'react'
import { useGetList, useTranslate } from 'react-admin'
import { useWatch } from 'react-hook-form'
import { LinkButton } from '../../components/buttons'
import { FieldInput, RadioInput } from '../../components/inputs/basicInputs'
import { CriticPicker, TitlePicker } from '../../components/inputs/RecordPicker'
import { Columns, Section } from '../../components/Section'
import { VideoStartInput, VideoUrlInput } from './VideoInputs'

/** Appears as soon as the critic and the title are chosen, before the editor types the one-liners. */
const ExistingReviewAlert: FC = () => {
	const translate = useTranslate()
	const [id, criticId, titleId] = useWatch<ReviewRecord, ['id', 'criticId', 'titleId']>({
		name: ['id', 'criticId', 'titleId']
	})
	const { data: reviews } = useGetList<ReviewRecord>(
		'reviews',
		{ filter: { criticId, titleId } },
		{ enabled: Boolean(criticId && titleId) }
	)
	const existingReview = reviews?.find(review => review.id !== id)
	if (!existingReview) return null
	return (
		<Alert
			severity='error'
			action={<LinkButton to={`/reviews/${existingReview.id}`} label='review.openExisting' color='inherit' />}>
			{translate('review.exists')}
		</Alert>
	)
}

/** The inputs are in the order in which an editor learns the values from a video. */
export const ReviewInputs: FC<{ focusedField?: 'criticId' | 'titleId' }> = ({ focusedField }) => (
	<>
		<Section title='review.video'>
			<Columns weights={[2, 3]}>
				<CriticPicker source='criticId' autoFocus={focusedField === 'criticId'} />
				<VideoUrlInput />
			</Columns>
		</Section>
		<Section title='review.verdict' action={<ExistingReviewAlert />}>
			<Columns weights={[3, 1]}>
				<TitlePicker source='titleId' autoFocus={focusedField === 'titleId'} />
				<FieldInput source='score' content='number' />
			</Columns>
			<FieldInput source='oneLinerAr' content='ar' />
			<FieldInput source='oneLinerEn' content='en' />
			<Columns weights={[1, 3]}>
				<VideoStartInput />
				<RadioInput source='status' vocabulary='reviewStatus' />
			</Columns>
		</Section>
	</>
)
