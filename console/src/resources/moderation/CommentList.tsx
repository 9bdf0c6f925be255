import { Stack, Typography } from '@mui/material'
import type { ModeratedComment } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, useTranslate } from 'react-admin'
import { ActionButton, ButtonRow } from '../../components/buttons'
import { TitleReference } from '../../components/fields/summaries'
import { StatusChip, TextLines, Timestamp } from '../../components/fields/values'
import { ChoiceFilter, SearchFilter } from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'

const Column = DataTable.Col<ModeratedComment>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='status' vocabulary='commentStatus' />
	</>
)

const CommentWithReports: FC<{ record: ModeratedComment }> = ({ record: { comment, createdAt, reports } }) => {
	const translate = useTranslate()
	return (
		<Stack alignItems='start' minWidth={220} sx={{ overflowWrap: 'anywhere' }}>
			<bdi>{comment}</bdi>
			<Timestamp value={createdAt} />
			{reports.map((report, index) => (
				<Typography key={index} variant='caption' color='error'>
					{translate(`values.reportReason.${report.reason}`)} ({report.count})
					{report.comment !== comment && (
						<>
							{` · ${translate('moderation.reportedText')} `}
							<bdi>{report.comment}</bdi>
						</>
					)}
				</Typography>
			))}
		</Stack>
	)
}

const VisibilityButtons: FC<{ record: ModeratedComment }> = ({ record: { id, status } }) => {
	const request = { method: 'PUT', url: `comments/${id}` }
	const showRequest = { ...request, data: { isHidden: false } }
	if (status === 'hidden') return <ActionButton label='moderation.show' request={showRequest} />
	return (
		<ButtonRow>
			<ActionButton label='moderation.hide' request={{ ...request, data: { isHidden: true } }} />
			{status === 'reported' && <ActionButton label='moderation.keep' request={showRequest} />}
		</ButtonRow>
	)
}

export const CommentList: FC = () => (
	<RecordListPage filters={filters}>
		<Column
			label='fields.comment'
			source='createdAt'
			width='40%'
			render={record => <CommentWithReports record={record} />}
		/>
		<Column label='fields.expert' source='displayName' render={record => <TextLines primary={record.displayName} />} />
		<Column label='fields.titleId' render={record => <TitleReference id={record.titleId} />} />
		<Column label='fields.status' render={record => <StatusChip vocabulary='commentStatus' value={record.status} />} />
		<Column label='fields.action' width={1} render={record => <VisibilityButtons record={record} />} />
	</RecordListPage>
)
