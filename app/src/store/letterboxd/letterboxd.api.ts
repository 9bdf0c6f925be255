import type { ImportJob, ImportOverview, LetterboxdExportList, ManualMatch } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

const TRANSFER_TIMEOUT_MS = 180_000

export const letterboxdApi = baseApi.enhanceEndpoints({ addTagTypes: ['ImportOverview'] }).injectEndpoints({
	endpoints: build => ({
		getImportOverview: build.infiniteQuery<ImportOverview, void, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ pageParam }) => ({ url: '/imports/unmatched', params: { cursor: pageParam } }),
			providesTags: ['ImportOverview'],
			keepUnusedDataFor: 0
		}),
		getImportJob: build.query<ImportJob, string>({ query: importId => ({ url: `/imports/${importId}` }) }),
		startImport: build.mutation<ImportJob, FormData>({
			query: body => ({ method: 'POST', url: '/imports', body, timeoutMs: TRANSFER_TIMEOUT_MS }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		matchImportItem: build.mutation<void, ManualMatch & { itemId: string }>({
			query: ({ itemId, ...body }) => ({ method: 'PUT', url: `/imports/unmatched/${itemId}`, body })
		}),
		exportLibraryList: build.mutation<string, LetterboxdExportList>({
			query: list => ({ url: '/exports/letterboxd', params: { list }, timeoutMs: TRANSFER_TIMEOUT_MS })
		})
	})
})

export const {
	useGetImportOverviewInfiniteQuery,
	useGetImportJobQuery,
	useStartImportMutation,
	useMatchImportItemMutation,
	useExportLibraryListMutation
} = letterboxdApi
