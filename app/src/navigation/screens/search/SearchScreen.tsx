import { Button } from '@components/atoms'
import { Screen, ScrollContent } from '@components/molecules'
import { GenreGrid, RecentSearches, SearchField, SearchFilterChips, SearchResults } from '@components/organisms/search'
import type { ScreenProps } from '@navigation'
import { hasSearchFilter, type SearchFilters, type SearchResult } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { recentSearchAdded } from '@store/search'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

export const SearchScreen: FC<ScreenProps<'Search'>> = ({ navigation }) => {
	const { t } = useTranslation('search')
	const dispatch = useAppDispatch()
	const [text, setText] = useState('')
	const [filters, setFilters] = useState<SearchFilters>({})
	const isFiltered = hasSearchFilter(filters)

	const clearFilters = (): void => setFilters({})
	const saveSearch = (): void => void dispatch(recentSearchAdded(text))
	const openTitle = (result: SearchResult): void => {
		saveSearch()
		Keyboard.dismiss()
		navigation.push('Title', { titleId: result.id })
	}

	return (
		<Screen
			title={t('tabs.search', { ns: 'common' })}
			actions={isFiltered && <Button label={t('clearFilters')} variant='text' isCompact onPress={clearFilters} />}>
			<SearchField text={text} onChangeText={setText} onSubmit={saveSearch} />
			<SearchFilterChips filters={filters} onChange={setFilters} />
			{text.trim() !== '' || isFiltered ? (
				<SearchResults text={text} filters={filters} onSelect={openTitle} />
			) : (
				<ScrollContent>
					<RecentSearches onSelect={setText} />
					<GenreGrid onSelect={genre => setFilters({ genre })} />
				</ScrollContent>
			)}
		</Screen>
	)
}
