import type { LikelyDuplicate } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable } from 'react-admin'
import { ActionButton, ButtonRow, LinkButton } from '../../components/buttons'
import { TitleReference } from '../../components/fields/summaries'
import { SearchFilter } from '../../components/inputs/basicInputs'
import { createPrefilledPath } from '../../components/paths'
import { RecordListPage } from '../../components/records/RecordListPage'

const Column = DataTable.Col<LikelyDuplicate>

export const CompareButton: FC<{ pair: LikelyDuplicate }> = ({ pair: { survivorId, duplicateId } }) => (
	<LinkButton label='merge.compare' to={createPrefilledPath('/merge', { survivorId, duplicateId })} />
)

export const DuplicateList: FC = () => (
	<RecordListPage filters={<SearchFilter />} actions={<LinkButton to='/merge' label='merge.name' />}>
		<Column label='fields.titleId' render={pair => <TitleReference id={pair.survivorId} />} />
		<Column label='fields.duplicateId' render={pair => <TitleReference id={pair.duplicateId} />} />
		<Column
			label='fields.action'
			width={1}
			render={pair => (
				<ButtonRow>
					<CompareButton pair={pair} />
					<ActionButton label='merge.distinguish' request={{ method: 'POST', url: 'duplicates/dismiss', data: pair }} />
				</ButtonRow>
			)}
		/>
	</RecordListPage>
)
