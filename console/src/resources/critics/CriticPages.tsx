import { criticFormSchema, type CriticRecord } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable } from 'react-admin'
import { LinkButton } from '../../components/buttons'
import { CriticSummary } from '../../components/fields/summaries'
import { ExternalLink } from '../../components/fields/values'
import { BilingualInput, ChoiceFilter, FieldInput, SearchFilter } from '../../components/inputs/basicInputs'
import { ImageInput } from '../../components/inputs/ImageInput'
import { createListPath } from '../../components/paths'
import { RecordListPage } from '../../components/records/RecordListPage'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { useFormatter } from '../../i18n/useFormatter'
import { usePreferences } from '../../preferences'

const Column = DataTable.Col<CriticRecord>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='view' vocabulary='criticView' />
	</>
)

export const CriticList: FC = () => {
	const { language } = usePreferences()
	const { formatText } = useFormatter()
	return (
		<RecordListPage filters={filters}>
			<Column
				label='fields.criticId'
				source={language === 'ar' ? 'nameAr' : 'nameEn'}
				render={critic => <CriticSummary record={critic} />}
			/>
			<Column
				label='fields.bio'
				sx={{ minWidth: 240 }}
				render={critic => <bdi>{formatText({ ar: critic.bioAr, en: critic.bioEn })}</bdi>}
			/>
			<Column label='fields.channelUrl' render={critic => <ExternalLink url={critic.channelUrl} />} />
		</RecordListPage>
	)
}

const CriticInputs: FC = () => (
	<>
		<Section>
			<BilingualInput name='name' />
			<BilingualInput name='bio' isMultiline />
			<Columns>
				<FieldInput source='channelUrl' content='url' />
				<FieldInput source='externalId' content='code' />
			</Columns>
		</Section>
		<Section>
			<ImageInput source='avatarUrl' kind='avatar' />
		</Section>
	</>
)

export const CriticCreate: FC = () => (
	<RecordCreatePage schema={criticFormSchema}>
		<CriticInputs />
	</RecordCreatePage>
)

export const CriticEdit: FC = () => (
	<RecordEditPage
		schema={criticFormSchema}
		renderActions={criticId => (
			<LinkButton label='resources.reviews.name' to={createListPath('reviews', { criticId })} />
		)}>
		<CriticInputs />
	</RecordEditPage>
)
