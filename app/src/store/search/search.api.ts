import type { Page, SearchFilters, SearchResult } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

const searchApi = baseApi.injectEndpoints({
	endpoints: build => ({
		searchTitles: build.infiniteQuery<Page<SearchResult>, SearchFilters & { q: string }, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ queryArg, pageParam }) => ({ url: '/search', params: { ...queryArg, cursor: pageParam } }),
			providesTags: (_result, _error, { followed }) => (followed ? ['Critic'] : [])
		})
	})
})

export const { useSearchTitlesInfiniteQuery } = searchApi
