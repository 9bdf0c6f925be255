import { Alert } from '@mui/material'
import { titleFormSchema, type TitleRecord } from '@sahra/contract'
import type { FC } from 'react'
import { useRecordContext, useTranslate } from 'react-admin'
import { ActionButton, LinkButton } from '../../components/buttons'
import {
	BilingualInput,
	CheckboxesInput,
	DropdownInput,
	FieldInput,
	RadioInput
} from '../../components/inputs/basicInputs'
import { ImageInput } from '../../components/inputs/ImageInput'
import { TagsInput } from '../../components/inputs/TagsInput'
import { createPrefilledPath } from '../../components/paths'
import { RecordCreatePage, RecordEditPage } from '../../components/records/RecordPages'
import { Columns, Section } from '../../components/Section'
import { listChoices } from '../../i18n/valueMessages'
import { PeopleInput } from './PeopleInput'

const EMPTY_TITLE = {
	type: 'movie',
	aliases: [],
	genres: [],
	tone: [],
	directors: [],
	directorsAr: [],
	cast: [],
	castAr: []
}

const RemovalAlert: FC = () => {
	const translate = useTranslate()
	const title = useRecordContext<TitleRecord>()
	if (!title?.removedAt) return null
	const { id, version, mergedIntoId } = title
	const action = mergedIntoId ? (
		<LinkButton label='title.openSurvivor' to={`/titles/${mergedIntoId}`} />
	) : (
		<ActionButton
			label='title.restore'
			request={{ method: 'POST', url: `titles/${id}/restore`, params: { version }, data: {} }}
		/>
	)
	return (
		<Alert severity='info' action={action}>
			{translate(mergedIntoId ? 'title.merged' : 'title.removed')}
		</Alert>
	)
}

const TitleInputs: FC = () => (
	<>
		<Section title='title.names'>
			<BilingualInput name='title' />
			<TagsInput source='aliases' />
			<BilingualInput name='synopsis' isMultiline />
		</Section>
		<Section title='title.details'>
			<Columns weights={[4, 3, 3, 4]}>
				<RadioInput source='type' vocabulary='type' />
				<FieldInput source='year' content='number' />
				<FieldInput source='runtime' content='number' />
				<DropdownInput source='ageRating' choices={listChoices('ageRating')} />
			</Columns>
			<CheckboxesInput source='genres' vocabulary='genre' />
			<CheckboxesInput source='tone' vocabulary='tone' />
			<Columns weights={[1, 1, 1]}>
				<FieldInput source='originalLanguage' content='code' />
				<FieldInput source='externalId' content='code' />
				<FieldInput source='letterboxdSlug' content='code' />
			</Columns>
		</Section>
		<Section title='title.people'>
			<PeopleInput source='directors' />
			<PeopleInput source='cast' />
		</Section>
		<Section title='title.poster'>
			<ImageInput source='posterUrl' kind='poster' />
		</Section>
	</>
)

export const TitleCreate: FC = () => (
	<RecordCreatePage schema={titleFormSchema} defaultValues={EMPTY_TITLE}>
		<TitleInputs />
	</RecordCreatePage>
)

export const TitleEdit: FC = () => (
	<RecordEditPage
		schema={titleFormSchema}
		renderActions={id => <LinkButton label='merge.name' to={createPrefilledPath('/merge', { survivorId: id })} />}>
		<RemovalAlert />
		<TitleInputs />
	</RecordEditPage>
)
