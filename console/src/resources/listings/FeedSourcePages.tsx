import { type FeedSource, feedSourceInputSchema } from '@sahra/contract'
import type { FC } from 'react'
import { BooleanInput, DataTable, useRecordContext } from 'react-admin'
import { RowIssuesSection } from '../../components/fields/FileRowsSection'
import { TextLines, Timestamp, ValueLabel } from '../../components/fields/values'
import {
	ChoiceFilter,
	DropdownInput,
	FieldInput,
	getFieldProps,
	RadioInput,
	SearchFilter
} from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { listChoices } from '../../i18n/valueMessages'
import { FeedResult, RunFeedButton } from './FeedResult'

const Column = DataTable.Col<FeedSource>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='country' vocabulary='country' />
		<ChoiceFilter source='kind' vocabulary='feedKind' />
	</>
)

export const FeedSourceList: FC = () => (
	<RecordListPage filters={filters}>
		<Column
			label='fields.name'
			source='name'
			render={source => (
				<TextLines primary={source.name} secondary={<ValueLabel vocabulary='feedKind' value={source.kind} />} />
			)}
		/>
		<Column
			label='fields.country'
			source='country'
			render={source => <ValueLabel vocabulary='country' value={source.country} />}
		/>
		<Column label='fields.lastRunAt' source='lastRunAt' render={source => <Timestamp value={source.lastRunAt} />} />
		<Column label='fields.lastResult' render={source => <FeedResult source={source} />} />
		<Column label='fields.manualRun' width={1} render={source => <RunFeedButton sourceId={source.id} />} />
	</RecordListPage>
)

const FeedSourceInputs: FC = () => (
	<Section>
		<Columns>
			<FieldInput source='name' content='anyLanguage' />
			<DropdownInput source='country' choices={listChoices('country')} />
		</Columns>
		<FieldInput source='url' content='url' />
		<RadioInput source='kind' vocabulary='feedKind' />
		<BooleanInput {...getFieldProps('isEnabled')} helperText={false} />
	</Section>
)

const SkippedRows: FC = () => {
	const lastResult = useRecordContext<FeedSource>()?.lastResult
	return (
		lastResult && <RowIssuesSection title='import.badRows' issues={lastResult.badRows} total={lastResult.badCount} />
	)
}

export const FeedSourceCreate: FC = () => (
	<RecordCreatePage schema={feedSourceInputSchema} defaultValues={{ kind: 'offers', isEnabled: true }}>
		<FeedSourceInputs />
	</RecordCreatePage>
)

export const FeedSourceEdit: FC = () => (
	<RecordEditPage schema={feedSourceInputSchema}>
		<FeedSourceInputs />
		<SkippedRows />
	</RecordEditPage>
)
