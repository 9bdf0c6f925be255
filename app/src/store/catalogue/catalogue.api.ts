import type { FeedItem, Page, Slate, StreamingService, TitleDetail } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

export const catalogueApi = baseApi.injectEndpoints({
	endpoints: build => ({
		getSlate: build.query<Slate, void>({ query: () => ({ url: '/recommendations' }), providesTags: ['Slate'] }),
		getTitle: build.query<TitleDetail, string>({
			query: titleId => ({ url: `/titles/${encodeURIComponent(titleId)}` }),
			providesTags: ['Title']
		}),
		listFeed: build.infiniteQuery<Page<FeedItem>, { followed: boolean }, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ queryArg, pageParam }) => ({ url: '/feed', params: { ...queryArg, cursor: pageParam } }),
			providesTags: ['Feed']
		}),
		listServices: build.query<Page<StreamingService>, void>({ query: () => ({ url: '/services' }) })
	})
})

export const { useGetSlateQuery, useGetTitleQuery, useListFeedInfiniteQuery, useListServicesQuery } = catalogueApi
