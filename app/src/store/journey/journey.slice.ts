import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import { getNextPair, JOURNEY_ENDED, journeyRunSchema } from '@sahra/contract'
import { signedOut } from '@store'
import { z } from 'zod'
import { journeyApi } from './journey.api'

export const journeyStateSchema = z.object({
	/** The run on screen. Its `picks` are applied locally first, so they can be ahead of the server's. */
	run: journeyRunSchema.nullable(),
	/** Epoch milliseconds. */
	lastActiveAt: z.number(),
	/** The run that the user left. It is not resumed even if the server still reports it as active. */
	closedRunId: z.string().nullable()
})
type JourneyState = z.infer<typeof journeyStateSchema>

const initialState: JourneyState = { run: null, lastActiveAt: 0, closedRunId: null }

const { startJourney, getJourney, savePicks, swapCandidate } = journeyApi.endpoints

const closeRun = (state: JourneyState): void => {
	state.closedRunId = state.run?.id ?? state.closedRunId
	state.run = null
}

const journeySlice = createSlice({
	name: 'journey',
	initialState,
	reducers: {
		journeyRestored: (_state, { payload }: PayloadAction<JourneyState>) => payload,
		candidatePicked: (state, { payload }: PayloadAction<{ titleId: string; pickedAt: number }>) => {
			const { run } = state
			if (!run || !getNextPair(run.candidates, run.picks)?.includes(payload.titleId)) return
			run.picks.push(payload.titleId)
			state.lastActiveAt = payload.pickedAt
		},
		journeyClosed: closeRun
	},
	extraReducers: builder =>
		builder
			.addCase(signedOut, () => initialState)
			.addMatcher(isAnyOf(startJourney.matchFulfilled, getJourney.matchFulfilled), (state, { payload, meta }) => {
				state.run = payload
				state.lastActiveAt = meta.fulfilledTimeStamp
				if (payload.state === 'abandoned') closeRun(state)
			})
			.addMatcher(swapCandidate.matchFulfilled, (state, { payload, meta }) => {
				if (state.run?.id !== payload.id) return
				state.run = { ...payload, picks: state.run.picks }
				state.lastActiveAt = meta.fulfilledTimeStamp
			})
			.addMatcher(isAnyOf(savePicks.matchRejected, swapCandidate.matchRejected), (state, { payload, meta }) => {
				if (payload?.code === JOURNEY_ENDED && meta.arg.originalArgs.runId === state.run?.id) closeRun(state)
			}),
	selectors: {
		selectJourneyRun: state => state.run,
		selectClosedRunId: state => state.closedRunId,
		selectHasUnfinishedRun: ({ run }) => run !== null && getNextPair(run.candidates, run.picks) !== null
	}
})

export const { journeyRestored, candidatePicked, journeyClosed } = journeySlice.actions
export const { selectJourneyRun, selectClosedRunId, selectHasUnfinishedRun } = journeySlice.selectors
export const journeyReducer = journeySlice.reducer
