import type { Page } from '@sahra/contract'
import { useMemo } from 'react'
import type { QueryState } from './useCachedQuery'

interface InfiniteQueryState<PageData> extends QueryState<{ pages: PageData[] }> {
	hasNextPage: boolean
	isFetchingNextPage: boolean
	fetchNextPage: () => unknown
}

/** `currentData` is the first page, which is the part that useCachedQuery persists. */
export interface PagedQueryState<PageData extends Page<unknown>> extends QueryState<PageData> {
	/** The items of every loaded page, or undefined before the first response. */
	items?: PageData['items']
	isLoadingMore: boolean
	/** Undefined when there is no further page. */
	loadMore?: () => void
}

/** Adapts an RTK Query infinite query over `{items, nextCursor}` pages for a list. */
export const usePagedQuery = <PageData extends Page<unknown>>(
	query: InfiniteQueryState<PageData>
): PagedQueryState<PageData> => {
	const pages = query.currentData?.pages
	const items = useMemo(() => pages?.flatMap(page => page.items), [pages])
	const loadMore = (): void => {
		if (!query.isFetching) query.fetchNextPage()
	}
	return {
		currentData: pages?.[0],
		error: query.error,
		isFetching: query.isFetching && !query.isFetchingNextPage,
		fulfilledTimeStamp: query.fulfilledTimeStamp,
		refetch: query.refetch,
		items,
		isLoadingMore: query.isFetchingNextPage,
		loadMore: query.hasNextPage ? loadMore : undefined
	}
}
