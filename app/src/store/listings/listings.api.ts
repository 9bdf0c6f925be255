import type { CinemasPage, CinemasQuery, WhatsNewPage, WhatsNewQuery } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

/** Only the first page is available offline, so it is sized to hold a country's usual cinema programme. */
const PAGE_SIZE = 48

const listingsApi = baseApi.injectEndpoints({
	endpoints: build => ({
		listCinemas: build.infiniteQuery<CinemasPage, Pick<CinemasQuery, 'status' | 'city'>, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ queryArg, pageParam }) => ({
				url: '/cinemas',
				params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE }
			})
		}),
		listArrivals: build.infiniteQuery<WhatsNewPage, Pick<WhatsNewQuery, 'service'>, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ queryArg, pageParam }) => ({
				url: '/whats-new',
				params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE }
			})
		})
	})
})

export const { useListCinemasInfiniteQuery, useListArrivalsInfiniteQuery } = listingsApi
