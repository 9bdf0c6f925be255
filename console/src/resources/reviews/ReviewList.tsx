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
			<Column label='fields.titleId' render={review => <TitleReference id={review.titleId} />} />
			<Column label='fields.criticId' render={review => <CriticReference id={review.criticId} />} />
			<Column label='fields.score' source='score' render={review => <ScoreBadge score={review.score} />} />
			<Column
				label='fields.oneLiner'
				width='28%'
				sx={{ minWidth: 200 }}
				render={review => <bdi>{formatText({ ar: review.oneLinerAr, en: review.oneLinerEn })}</bdi>}
			/>
			<Column
				label='fields.status'
				source='status'
				render={review => <StatusChip vocabulary='reviewStatus' value={review.status} />}
			/>
			<Column
				label='fields.publishedAt'
				source='publishedAt'
				render={review => <Timestamp value={review.publishedAt} />}
			/>
		</RecordListPage>
	)
}
