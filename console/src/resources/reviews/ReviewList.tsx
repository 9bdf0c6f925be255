import { Typography } from '@mui/material'
import type { ReviewRecord } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable } from 'react-admin'
import { CriticReference, TitleReference } from '../../components/fields/summaries'
import { ScoreBadge, StatusChip, Timestamp } from '../../components/fields/values'
import { ChoiceFilter, SearchFilter } from '../../components/inputs/basicInputs'
import { CriticPicker } from '../../components/inputs/RecordPicker'
import { RecordListPage } from '../../components/records/RecordListPage'
import { useFormatter } from '../../i18n/useFormatter'

const Column = DataTable.Col<ReviewRecord>

const filters = (
	<>
		<SearchFilter />
		<CriticPicker source='criticId' />
		<ChoiceFilter source='status' vocabulary='reviewStatus' />
		<ChoiceFilter source='view' vocabulary='reviewView' />
	</>
)

export const ReviewList: FC = () => {
	const { formatText } = useFormatter()
	return (
		<RecordListPage filters={filters}>
			<Column label='fields.titleId' width='28%' render={review => <TitleReference id={review.titleId} />} />
			<Column
				label='fields.oneLiner'
				sx={{ minWidth: 260 }}
				render={review => (
					<>
						<bdi>{formatText({ ar: review.oneLinerAr, en: review.oneLinerEn })}</bdi>
						<Typography variant='caption' component='p' color='textSecondary'>
							<CriticReference id={review.criticId} />
						</Typography>
					</>
				)}
			/>
			<Column label='fields.score' source='score' width={1} render={review => <ScoreBadge score={review.score} />} />
			<Column
				label='fields.publishedAt'
				source='publishedAt'
				width={1}
				render={({ status, publishedAt }) =>
					status === 'draft' ? (
						<StatusChip vocabulary='reviewStatus' value={status} />
					) : (
						<Timestamp value={publishedAt} />
					)
				}
			/>
		</RecordListPage>
	)
}
