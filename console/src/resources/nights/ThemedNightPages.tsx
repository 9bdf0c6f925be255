import { Alert } from '@mui/material'
import {
	COUNTRIES,
	type Country,
	type ThemedNightInput,
	themedNightInputSchema,
	type VersionedRecord
} from '@sahra/contract'
import type { FC } from 'react'
import {
	AutocompleteArrayInput,
	DataTable,
	DateTimeInput,
	ReferenceArrayInput,
	useRecordContext,
	useTranslate
} from 'react-admin'
import { StatusChip, TextLines, Timestamp } from '../../components/fields/values'
import { BilingualInput, CheckboxesInput, getFieldProps, SearchFilter } from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'

type ThemedNightRecord = VersionedRecord & ThemedNightInput & { sentCountries: Country[] }

const Column = DataTable.Col<ThemedNightRecord>

const EMPTY_NIGHT = { nameAr: '', nameEn: '', messageAr: '', messageEn: '', titleIds: [], countries: COUNTRIES }

/** Converts the local time of a datetime-local input to an ISO timestamp, or to null when it is incomplete. */
const parseLocalTime = (localTime: string): string | null => new Date(localTime).toJSON()

export const ThemedNightList: FC = () => {
	const translate = useTranslate()
	const { formatList, formatText } = useFormatter()
	const formatCountries = (countries: Country[]): string =>
		countries.length === COUNTRIES.length
			? translate('common.all')
			: formatList(countries.map(country => translate(`values.country.${country}`)))
	return (
		<RecordListPage filters={<SearchFilter />}>
			<Column
				label='fields.name'
				render={night => (
					<TextLines
						primary={formatText({ ar: night.nameAr, en: night.nameEn })}
						secondary={formatText({ ar: night.messageAr, en: night.messageEn })}
					/>
				)}
			/>
			<Column label='fields.titleIds' render={night => night.titleIds.length} />
			<Column label='fields.countries' render={night => formatCountries(night.countries)} />
			<Column label='fields.sendAt' source='sendAt' render={night => <Timestamp value={night.sendAt} />} />
			<Column
				label='fields.status'
				render={night => (
					<StatusChip vocabulary='nightStatus' value={night.sentCountries.length > 0 ? 'sent' : 'scheduled'} />
				)}
			/>
		</RecordListPage>
	)
}

const SentAlert: FC = () => {
	const translate = useTranslate()
	const night = useRecordContext<ThemedNightRecord>()
	return night?.sentCountries.length ? <Alert severity='info'>{translate('night.sent')}</Alert> : null
}

const ThemedNightInputs: FC = () => (
	<>
		<Section>
			<BilingualInput name='name' />
			<BilingualInput name='message' isMultiline />
			<ReferenceArrayInput source='titleIds' reference='titles'>
				<AutocompleteArrayInput
					label='fields.titleIds'
					optionText={useFormatter().formatTitleWithYear}
					noOptionsText='common.noMatches'
					autoHighlight
					size='small'
				/>
			</ReferenceArrayInput>
		</Section>
		<Section title='night.delivery'>
			<CheckboxesInput source='countries' vocabulary='country' />
			<Columns>
				<DateTimeInput {...getFieldProps('sendAt')} parse={parseLocalTime} />
			</Columns>
		</Section>
	</>
)

export const ThemedNightCreate: FC = () => (
	<RecordCreatePage schema={themedNightInputSchema} defaultValues={EMPTY_NIGHT}>
		<ThemedNightInputs />
	</RecordCreatePage>
)

export const ThemedNightEdit: FC = () => (
	<RecordEditPage schema={themedNightInputSchema}>
		<SentAlert />
		<ThemedNightInputs />
	</RecordEditPage>
)
