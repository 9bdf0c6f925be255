import type { TitleRecord } from '@sahra/contract'
import type { FC } from 'react'
import { DataTable, useTranslate } from 'react-admin'
import { LinkButton } from '../../components/buttons'
import { TitleSummary } from '../../components/fields/summaries'
import { ScoreBadge } from '../../components/fields/values'
import { ChoiceFilter, SearchFilter } from '../../components/inputs/basicInputs'
import { RecordListPage } from '../../components/records/RecordListPage'
import { useFormatter } from '../../i18n/useFormatter'
import { usePreferences } from '../../preferences'

const Column = DataTable.Col<TitleRecord>

const filters = (
	<>
		<SearchFilter />
		<ChoiceFilter source='type' vocabulary='type' />
		<ChoiceFilter source='view' vocabulary='titleView' />
	</>
)

export const TitleList: FC = () => {
	const translate = useTranslate()
	const { language } = usePreferences()
	const { formatList, formatPeople } = useFormatter()
	return (
		<RecordListPage filters={filters} actions={<LinkButton to='/duplicates' label='resources.duplicates.name' />}>
			<Column
				label='fields.titleId'
				source={language === 'ar' ? 'titleAr' : 'titleEn'}
				render={title => <TitleSummary record={title} />}
			/>
			<Column label='fields.year' source='year' />
			<Column
				label='fields.genres'
				render={title => formatList(title.genres.map(genre => translate(`values.genre.${genre}`)))}
			/>
			<Column
				label='fields.directors'
				render={title => <bdi>{formatPeople(title.directors, title.directorsAr)}</bdi>}
			/>
			<Column label='fields.appRating' render={title => <ScoreBadge score={title.appRating} />} />
		</RecordListPage>
	)
}
