import { getServiceLabel, offerFormSchema, type OfferRecord } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, DateInput } from 'react-admin'
import { TitleReference } from '../../components/fields/summaries'
import { ExternalLink, ValueLabel } from '../../components/fields/values'
import {
	ChoiceFilter,
	DropdownInput,
	FieldInput,
	getFieldProps,
	SearchFilter
} from '../../components/inputs/basicInputs'
import { TitlePicker } from '../../components/inputs/RecordPicker'
import { RecordListPage } from '../../components/records/RecordListPage'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'
import { listChoices } from '../../i18n/valueMessages'
import { usePreferences } from '../../preferences'
import { ServiceInput } from './ServiceInput'

const Column = DataTable.Col<OfferRecord>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='country' vocabulary='country' />
		<ChoiceFilter source='serviceId' vocabulary='service' />
	</>
)

export const OfferList: FC = () => {
	const { language } = usePreferences()
	const { formatDate } = useFormatter()
	return (
		<RecordListPage filters={filters}>
			<Column label='fields.titleId' render={offer => <TitleReference id={offer.titleId} />} />
			<Column
				label='fields.country'
				source='country'
				render={offer => <ValueLabel vocabulary='country' value={offer.country} />}
			/>
			<Column
				label='fields.serviceId'
				source='serviceId'
				render={offer => <bdi>{getServiceLabel(offer, language)}</bdi>}
			/>
			<Column label='fields.webUrl' render={offer => <ExternalLink url={offer.webUrl} />} />
			<Column label='fields.addedAt' source='addedAt' render={offer => offer.addedAt && formatDate(offer.addedAt)} />
		</RecordListPage>
	)
}

const OfferInputs: FC = () => (
	<Section>
		<TitlePicker source='titleId' />
		<Columns>
			<DropdownInput source='country' choices={listChoices('country')} />
			<DateInput {...getFieldProps('addedAt')} />
		</Columns>
		<ServiceInput />
		<Columns>
			<FieldInput source='webUrl' content='url' />
			<FieldInput source='deepLink' content='url' />
		</Columns>
	</Section>
)

export const OfferCreate: FC = () => (
	<RecordCreatePage
		schema={offerFormSchema}
		defaultValues={{ serviceId: 'shahid', addedAt: new Date().toISOString().slice(0, 10) }}>
		<OfferInputs />
	</RecordCreatePage>
)

export const OfferEdit: FC = () => (
	<RecordEditPage schema={offerFormSchema}>
		<OfferInputs />
	</RecordEditPage>
)
