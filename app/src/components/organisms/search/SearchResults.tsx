import { Text } from '@components/atoms'
import { EmptyState, QueryContent, TitleRow, TitleRowsSkeleton, VerticalList } from '@components/molecules'
import { usePagedQuery } from '@hooks'
import { useFormatter } from '@i18n'
import { SearchIcon } from '@icons'
import { hasSearchFilter, type SearchFilters, type SearchResult } from '@sahra/contract'
import { useSearchTitlesInfiniteQuery } from '@store/search'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebounce } from 'use-debounce'

const DEBOUNCE_DELAY_MS = 150

const SearchResultRow: FC<{ result: SearchResult; onPress: () => void }> = ({ result, onPress }) => {
	const { t } = useTranslation('search')
	const formatter = useFormatter()
	const { matchedName, services } = result
	if (!matchedName) return <TitleRow title={result} onPress={onPress} />
	return (
		<TitleRow title={result} onPress={onPress}>
			<Text variant='captionStrong' numberOfLines={1}>
				{t(`matchedName.${matchedName.kind}`, { name: matchedName.name })}
			</Text>
			{services.length > 0 && (
				<Text variant='captionStrong' color='link' numberOfLines={1}>
					{formatter.joinNames(services.map(formatter.getServiceName))}
				</Text>
			)}
		</TitleRow>
	)
}

interface Props {
	text: string
	filters?: SearchFilters
	onSelect: (result: SearchResult) => void
}

/** The results for `text` as it is typed. Each query has its own cache entry, so a late response is never shown. */
export const SearchResults: FC<Props> = ({ text, filters = {}, onSelect }) => {
	const { t } = useTranslation('search')
	const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS)
	const query = useSearchTitlesInfiniteQuery({ ...filters, q: debouncedText })
	const results = usePagedQuery(query)
	// The previous query's results stay visible while the next ones load.
	const items = results.items ?? (query.isFetching ? query.data?.pages[0].items : undefined)

	const emptyState = (
		<EmptyState
			icon={SearchIcon}
			title={t('emptyTitle')}
			message={t(hasSearchFilter(filters) ? 'emptyFilteredMessage' : 'emptyMessage')}
		/>
	)

	return (
		<QueryContent query={{ ...results, currentData: items }} skeleton={<TitleRowsSkeleton />}>
			{visibleItems => (
				<VerticalList
					// A new first result resets the scroll offset.
					key={visibleItems.at(0)?.id}
					data={visibleItems}
					keyExtractor={item => item.id}
					renderItem={({ item }) => <SearchResultRow result={item} onPress={() => onSelect(item)} />}
					keyboardDismissMode='on-drag'
					ListEmptyComponent={emptyState}
					onEndReached={results.loadMore}
					isLoadingMore={results.isLoadingMore}
				/>
			)}
		</QueryContent>
	)
}
