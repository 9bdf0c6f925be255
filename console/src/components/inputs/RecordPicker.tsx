import { Autocomplete, TextField } from '@mui/material'
import type { CriticRecord, TitleRecord, VersionedRecord } from '@sahra/contract'
import { type FetchQueryOptions, keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import { type FC, type KeyboardEvent, type ReactNode, useRef, useState } from 'react'
import { useGetOne, useTranslate } from 'react-admin'
import { dataProvider } from '../../api/dataProvider'
import { useNotifyError } from '../../api/useAction'
import { useFormatter } from '../../i18n/useFormatter'
import { CriticSummary, TitleSummary } from '../fields/summaries'
import { useFieldInput } from './useFieldInput'

const OPTION_COUNT = 12

interface PickerProps {
	source: string
	autoFocus?: boolean
}

interface RecordPickerProps<Item> extends PickerProps {
	resource: string
	formatRecord: (record: Item) => string
	Summary: FC<{ record: Item }>
}

const createSearchQuery = <Item extends VersionedRecord>(resource: string, q: string): FetchQueryOptions<Item[]> => ({
	queryKey: [resource, 'options', q],
	queryFn: async () => {
		const { data } = await dataProvider.getList<Item>(resource, {
			filter: { q },
			pagination: { page: 1, perPage: OPTION_COUNT }
		})
		return data
	},
	gcTime: 0
})

/** Searches on the server. Tab or Enter selects the best match for the typed text, even before it is displayed. */
const RecordPicker = <Item extends VersionedRecord>({
	source,
	autoFocus,
	resource,
	formatRecord,
	Summary
}: RecordPickerProps<Item>): ReactNode => {
	const translate = useTranslate()
	const notifyError = useNotifyError()
	const queryClient = useQueryClient()
	const { value: id, setValue: setId, textFieldProps } = useFieldInput<string>(source)
	const [isOpen, setIsOpen] = useState(false)
	// Null while the input shows the name of the selected record.
	const [searchText, setSearchText] = useState<string | null>(null)
	const [pickedRecord, setPickedRecord] = useState<Item | null>(null)
	const highlightedRecord = useRef<Item | null>(null)

	const searchQuery = createSearchQuery<Item>(resource, searchText ?? '')
	const search = useQuery({ ...searchQuery, enabled: isOpen, placeholderData: keepPreviousData })
	const { data: loadedRecord } = useGetOne<Item>(resource, { id }, { enabled: Boolean(id) && id !== pickedRecord?.id })
	const selectedRecord = [pickedRecord, loadedRecord].find(record => record?.id === id) ?? null

	const selectRecord = (record: Item | null): void => {
		setPickedRecord(record)
		setId(record?.id ?? '')
		setSearchText(null)
		setIsOpen(false)
	}

	const selectBestMatch = async (): Promise<void> => {
		const record = highlightedRecord.current ?? (await queryClient.ensureQueryData(searchQuery)).at(0)
		selectRecord(record ?? null)
	}

	const handleKeyDown = (event: KeyboardEvent & { defaultMuiPrevented?: boolean }): void => {
		if (!searchText?.trim() || (event.key !== 'Tab' && event.key !== 'Enter')) return
		if (event.key === 'Enter') event.preventDefault()
		event.defaultMuiPrevented = true
		// The previous selection must not be saved while the search is in flight.
		setId('')
		selectBestMatch().catch(notifyError)
	}

	return (
		<Autocomplete
			autoHighlight
			open={isOpen}
			onOpen={() => setIsOpen(true)}
			onClose={() => setIsOpen(false)}
			options={search.data ?? []}
			filterOptions={options => options}
			loading={search.isFetching}
			value={selectedRecord}
			onChange={(_event, record) => selectRecord(record)}
			inputValue={searchText ?? (selectedRecord ? formatRecord(selectedRecord) : '')}
			onInputChange={(_event, text, reason) => {
				if (reason !== 'input') return
				highlightedRecord.current = null
				setSearchText(text)
			}}
			onHighlightChange={(event, record) => {
				if (event) highlightedRecord.current = record
			}}
			onKeyDown={handleKeyDown}
			onBlur={() => setSearchText(null)}
			getOptionLabel={formatRecord}
			isOptionEqualToValue={(option, value) => option.id === value.id}
			renderOption={({ key: _labelKey, ...optionProps }, record) => (
				<li key={record.id} {...optionProps}>
					<Summary record={record} />
				</li>
			)}
			renderInput={params => <TextField {...params} {...textFieldProps} size='small' autoFocus={autoFocus} />}
			noOptionsText={translate(search.error ? 'ra.notification.http_error' : 'common.noMatches')}
			loadingText={translate('ra.page.loading')}
			clearText={translate('ra.action.clear_input_value')}
			openText={translate('ra.action.open')}
			closeText={translate('ra.action.close')}
		/>
	)
}

export const TitlePicker: FC<PickerProps> = props => (
	<RecordPicker<TitleRecord>
		{...props}
		resource='titles'
		formatRecord={useFormatter().formatTitleWithYear}
		Summary={TitleSummary}
	/>
)

export const CriticPicker: FC<PickerProps> = props => (
	<RecordPicker<CriticRecord>
		{...props}
		resource='critics'
		formatRecord={useFormatter().formatCritic}
		Summary={CriticSummary}
	/>
)
