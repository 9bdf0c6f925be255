import type {
	CommentReport,
	CriticSummary,
	ExpertProfile,
	ExpertProfileInput,
	ExpertScore,
	ExpertScoreInput,
	Page,
	VerificationRequest
} from '@sahra/contract'
import { baseApi, CURSOR_PAGINATION } from '@store'

/** The responses that can contain an Expert's name, score or comment. */
const EXPERT_TAGS = ['Title', 'Feed', 'Critic', 'Slate', 'Expert'] as const
const invalidatesTags = (_result: unknown, error: unknown): typeof EXPERT_TAGS | [] => (error ? [] : EXPERT_TAGS)

const expertsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Expert'] }).injectEndpoints({
	endpoints: build => ({
		saveExpertScore: build.mutation<ExpertScore, ExpertScoreInput>({
			query: body => ({ method: 'POST', url: '/expert-scores', body }),
			invalidatesTags,
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		deleteExpertScore: build.mutation<void, string>({
			query: scoreId => ({ method: 'DELETE', url: `/expert-scores/${scoreId}` }),
			invalidatesTags
		}),
		setCommentPinned: build.mutation<void, { scoreId: string; pinned: boolean }>({
			query: ({ scoreId, pinned }) => ({ method: pinned ? 'PUT' : 'DELETE', url: `/expert-scores/${scoreId}/pin` }),
			invalidatesTags
		}),
		reportComment: build.mutation<void, CommentReport & { scoreId: string }>({
			query: ({ scoreId, ...body }) => ({ method: 'POST', url: `/expert-scores/${scoreId}/reports`, body }),
			invalidatesTags
		}),
		listBlockedExperts: build.infiniteQuery<Page<CriticSummary>, void, string | null>({
			infiniteQueryOptions: CURSOR_PAGINATION,
			query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
			providesTags: ['Expert']
		}),
		setExpertBlocked: build.mutation<void, { criticId: string; isBlocked: boolean }>({
			query: ({ criticId, isBlocked }) => ({ method: isBlocked ? 'PUT' : 'DELETE', url: `/blocks/${criticId}` }),
			invalidatesTags
		}),
		getExpertProfile: build.query<ExpertProfile, void>({
			query: () => ({ url: '/expert-profile' }),
			providesTags: ['Expert']
		}),
		updateExpertProfile: build.mutation<ExpertProfile, ExpertProfileInput>({
			query: body => ({ method: 'PUT', url: '/expert-profile', body }),
			invalidatesTags,
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		requestVerification: build.mutation<ExpertProfile, VerificationRequest>({
			query: body => ({ method: 'POST', url: '/expert-profile/verification', body }),
			invalidatesTags,
			extraOptions: { hasOwnErrorDisplay: true }
		})
	})
})

export const {
	useSaveExpertScoreMutation,
	useDeleteExpertScoreMutation,
	useSetCommentPinnedMutation,
	useReportCommentMutation,
	useListBlockedExpertsInfiniteQuery,
	useSetExpertBlockedMutation,
	useGetExpertProfileQuery,
	useUpdateExpertProfileMutation,
	useRequestVerificationMutation
} = expertsApi
