import { type Critic, type CriticProfile, MAX_PAGE_SIZE, type Page } from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

export const criticsApi = baseApi.injectEndpoints({
	endpoints: build => ({
		listCritics: build.infiniteQuery<Page<Critic>, void, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ pageParam }) => ({ url: '/critics', params: { cursor: pageParam, limit: MAX_PAGE_SIZE / 10 } }),
			providesTags: ['Critic']
		}),
		getCriticProfile: build.infiniteQuery<CriticProfile, string, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ queryArg, pageParam }) => ({
				url: `/critics/${encodeURIComponent(queryArg)}`,
				params: { cursor: pageParam }
			}),
			providesTags: ['Critic']
		}),
		setFollowed: build.mutation<void, { criticId: string; followed: boolean }>({
			query: ({ criticId, followed }) => ({ method: followed ? 'PUT' : 'DELETE', url: `/follows/${criticId}` }),
			invalidatesTags: (_result, error) => (error ? [] : ['Slate', 'Feed', 'Title', 'Critic'])
		})
	})
})

export const { useListCriticsInfiniteQuery, useGetCriticProfileInfiniteQuery, useSetFollowedMutation } = criticsApi
