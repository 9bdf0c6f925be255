import { showtimeFormSchema, type ShowtimeRecord } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, DateInput } from 'react-admin'
import { TitleReference } from '../../components/fields/summaries'
import { StatusChip, TextLines, ValueLabel } from '../../components/fields/values'
import {
	ChoiceFilter,
	DropdownInput,
	FieldInput,
	getFieldProps,
	RadioInput,
	SearchFilter
} from '../../components/inputs/basicInputs'
import { TitlePicker } from '../../components/inputs/RecordPicker'
import { TagsInput } from '../../components/inputs/TagsInput'
import { RecordListPage } from '../../components/records/RecordListPage'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'
import { listChoices } from '../../i18n/valueMessages'

const Column = DataTable.Col<ShowtimeRecord>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='country' vocabulary='country' />
		<ChoiceFilter source='status' vocabulary='showtimeStatus' />
	</>
)

export const ShowtimeList: FC = () => {
	const { formatDate, formatText } = useFormatter()
	return (
		<RecordListPage filters={filters}>
			<Column label='fields.titleId' render={showtime => <TitleReference id={showtime.titleId} />} />
			<Column
				label='fields.country'
				source='country'
				render={showtime => <ValueLabel vocabulary='country' value={showtime.country} />}
			/>
			<Column
				label='fields.localizedCity'
				source='city'
				render={showtime => formatText({ ar: showtime.cityAr, en: showtime.city })}
			/>
			<Column
				label='fields.localizedCinema'
				source='cinemaName'
				render={({ cinemaNameAr, cinemaName, times }) => (
					<TextLines primary={formatText({ ar: cinemaNameAr, en: cinemaName })} secondary={times.join(' · ')} />
				)}
			/>
			<Column
				label='fields.status'
				source='status'
				render={showtime => <StatusChip vocabulary='showtimeStatus' value={showtime.status} />}
			/>
			<Column
				label='fields.releaseDate'
				source='releaseDate'
				render={({ releaseDate }) => releaseDate && formatDate(releaseDate)}
			/>
		</RecordListPage>
	)
}

const ShowtimeInputs: FC = () => (
	<>
		<Section>
			<TitlePicker source='titleId' />
			<Columns weights={[3, 3, 4]}>
				<DropdownInput source='country' choices={listChoices('country')} />
				<DateInput {...getFieldProps('releaseDate')} />
				<RadioInput source='status' vocabulary='showtimeStatus' />
			</Columns>
		</Section>
		<Section title='fields.localizedCinema'>
			<Columns>
				<FieldInput source='cityAr' content='ar' />
				<FieldInput source='city' content='en' />
				<FieldInput source='cinemaNameAr' content='ar' />
				<FieldInput source='cinemaName' content='en' />
				<TagsInput source='times' />
				<FieldInput source='bookingUrl' content='url' />
			</Columns>
		</Section>
	</>
)

export const ShowtimeCreate: FC = () => (
	<RecordCreatePage schema={showtimeFormSchema} defaultValues={{ status: 'now', times: [] }}>
		<ShowtimeInputs />
	</RecordCreatePage>
)

export const ShowtimeEdit: FC = () => (
	<RecordEditPage schema={showtimeFormSchema}>
		<ShowtimeInputs />
	</RecordEditPage>
)
