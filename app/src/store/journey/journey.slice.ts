import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import { getNextPair, JOURNEY_ENDED, journeyRunSchema } from '@sahra/contract'
import { signedIn, signedOut } from '@store'
import { z } from 'zod'
import { journeyApi } from './journey.api'
import { isRunFinished, mergeRun } from './journey.merge'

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
const isRunResponse = isAnyOf(
	startJourney.matchFulfilled,
	getJourney.matchFulfilled,
	savePicks.matchFulfilled,
	swapCandidate.matchFulfilled
)

const closeRun = (state: JourneyState): void => {
	state.closedRunId = state.run?.id ?? state.closedRunId
	state.run = null
}

/** A result that was reached offline stays on screen, even though the server has abandoned its run. */
const closeUnfinishedRun = (state: JourneyState): void => {
	if (state.run && !isRunFinished(state.run)) closeRun(state)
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
		journeyClosed: closeRun,
		/** A stored result belongs to an earlier visit to Tonight. */
		tonightOpened: state => {
			if (state.run && isRunFinished(state.run)) closeRun(state)
		}
	},
	extraReducers: builder =>
		builder
			// The process may have been killed before a sign-out was stored, so signing in clears the run too.
			.addMatcher(isAnyOf(signedOut, signedIn), () => initialState)
			.addMatcher(isAnyOf(startJourney.matchFulfilled, getJourney.matchFulfilled), (state, { payload, meta }) => {
				if (payload.id === state.run?.id || payload.id === state.closedRunId) return
				state.run = payload
				state.lastActiveAt = meta.fulfilledTimeStamp
			})
			.addMatcher(swapCandidate.matchFulfilled, (state, { meta }) => {
				state.lastActiveAt = meta.fulfilledTimeStamp
			})
			.addMatcher(isRunResponse, (state, { payload }) => {
				if (state.run?.id !== payload.id) return
				if (payload.state === 'abandoned') closeUnfinishedRun(state)
				else state.run = mergeRun(state.run, payload)
			})
			.addMatcher(isAnyOf(savePicks.matchRejected, swapCandidate.matchRejected), (state, { payload, meta }) => {
				if (payload?.code === JOURNEY_ENDED && meta.arg.originalArgs.runId === state.run?.id) closeUnfinishedRun(state)
			}),
	selectors: {
		selectJourneyRun: state => state.run,
		selectClosedRunId: state => state.closedRunId,
		selectHasUnfinishedRun: ({ run }) => run !== null && !isRunFinished(run)
	}
})

export const { journeyRestored, candidatePicked, journeyClosed, tonightOpened } = journeySlice.actions
export const { selectJourneyRun, selectClosedRunId, selectHasUnfinishedRun } = journeySlice.selectors
export const journeyReducer = journeySlice.reducer
