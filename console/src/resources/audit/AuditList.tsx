import { AUDITED_RESOURCES, type AuditEntry } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, useRecordContext, useTranslate } from 'react-admin'
import { ChangesTable } from '../../components/fields/ChangesTable'
import { StatusChip, TextLines, Timestamp } from '../../components/fields/values'
import { ChoiceFilter, DropdownInput, FieldInput, SearchFilter } from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'
import { useFormatter } from '../../i18n/useFormatter'

const Column = DataTable.Col<AuditEntry>

const RESOURCE_CHOICES = AUDITED_RESOURCES.map(id => ({ id, name: `resources.${id}.name` }))

const filters = (
	<>
		<SearchFilter />
		<DropdownInput source='resource' choices={RESOURCE_CHOICES} emptyText='common.all' />
		<ChoiceFilter source='action' vocabulary='auditAction' />
		<FieldInput source='recordId' content='code' />
	</>
)

const EntryChanges: FC = () => <ChangesTable changes={useRecordContext<AuditEntry>()?.changes ?? []} />

const hasChanges = (entry: AuditEntry): boolean => entry.changes.length > 0

export const AuditList: FC = () => {
	const translate = useTranslate()
	const { formatList, formatText } = useFormatter()
	return (
		<RecordListPage filters={filters} expand={EntryChanges} isRowExpandable={hasChanges} rowClick='expand'>
			<Column label='fields.createdAt' source='createdAt' render={entry => <Timestamp value={entry.createdAt} />} />
			<Column
				label='fields.editorEmail'
				render={entry => <bdi>{entry.editorEmail ?? translate('audit.noEditor')}</bdi>}
			/>
			<Column label='fields.action' render={entry => <StatusChip vocabulary='auditAction' value={entry.action} />} />
			<Column
				label='fields.record'
				render={entry => (
					<TextLines
						primary={formatText({ ar: entry.labelAr, en: entry.labelEn })}
						secondary={translate(`resources.${entry.resource}.name`)}
					/>
				)}
			/>
			<Column
				label='fields.changes'
				width='30%'
				sx={{ minWidth: 200 }}
				render={entry => formatList(entry.changes.map(({ field }) => translate(`fields.${field}`, { _: field })))}
			/>
		</RecordListPage>
	)
}
