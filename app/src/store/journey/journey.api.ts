import type { JourneyPicks, JourneyRun, JourneyStart, JourneySwap } from '@sahra/contract'
import { baseApi } from '@store'

export const journeyApi = baseApi.injectEndpoints({
	endpoints: build => ({
		startJourney: build.mutation<JourneyRun, JourneyStart>({
			query: body => ({ method: 'POST', url: '/journeys', body }),
			extraOptions: { hasOwnErrorDisplay: true },
			invalidatesTags: ['Slate']
		}),
		getJourney: build.query<JourneyRun, string>({
			query: runId => ({ url: `/journeys/${runId}` }),
			keepUnusedDataFor: 0
		}),
		savePicks: build.mutation<JourneyRun, JourneyPicks & { runId: string }>({
			query: ({ runId, ...body }) => ({ method: 'PUT', url: `/journeys/${runId}/picks`, body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		swapCandidate: build.mutation<JourneyRun, JourneySwap & { runId: string }>({
			query: ({ runId, ...body }) => ({ method: 'POST', url: `/journeys/${runId}/swap`, body })
		})
	})
})

export const { useStartJourneyMutation, useGetJourneyQuery, useSwapCandidateMutation } = journeyApi
