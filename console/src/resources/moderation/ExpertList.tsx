import { Stack, Typography } from '@mui/material'
import type { ExpertAccount } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, useTranslate } from 'react-admin'
import { ActionButton, ButtonRow } from '../../components/buttons'
import { ExternalLink, StatusChip, TextLines, Timestamp } from '../../components/fields/values'
import { ChoiceFilter, SearchFilter } from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'

const Column = DataTable.Col<ExpertAccount>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='status' vocabulary='expertStatus' />
	</>
)

const VerificationRequest: FC<{ expert: ExpertAccount }> = ({ expert }) => (
	<Stack alignItems='start' minWidth={220} sx={{ overflowWrap: 'anywhere' }}>
		<bdi>{expert.message}</bdi>
		<ExternalLink url={expert.linkUrl} />
		<Timestamp value={expert.requestedAt} />
	</Stack>
)

const ExpertStatus: FC<{ expert: ExpertAccount }> = ({ expert }) => {
	const translate = useTranslate()
	return (
		<Stack alignItems='start' gap={0.5}>
			<StatusChip vocabulary='expertStatus' value={expert.status} />
			{expert.tier !== 'expert' && <Typography variant='caption'>{translate('moderation.lapsed')}</Typography>}
		</Stack>
	)
}

const VerificationButtons: FC<{ expert: ExpertAccount }> = ({ expert: { id, status } }) => {
	const request = { method: 'PUT', url: `experts/${id}` }
	const denial = { ...request, data: { isVerified: false } }
	if (status === 'verified') return <ActionButton label='moderation.revoke' request={denial} />
	return (
		<ButtonRow>
			<ActionButton label='moderation.verify' color='primary' request={{ ...request, data: { isVerified: true } }} />
			{status === 'pending' && <ActionButton label='moderation.decline' request={denial} />}
		</ButtonRow>
	)
}

export const ExpertList: FC = () => (
	<RecordListPage filters={filters}>
		<Column
			label='fields.expert'
			source='displayName'
			render={expert => <TextLines primary={expert.displayName} secondary={expert.contact} />}
		/>
		<Column label='fields.request' source='requestedAt' render={expert => <VerificationRequest expert={expert} />} />
		<Column label='fields.scoreCount' source='scoreCount' />
		<Column label='fields.status' render={expert => <ExpertStatus expert={expert} />} />
		<Column label='fields.action' width={1} render={expert => <VerificationButtons expert={expert} />} />
	</RecordListPage>
)
