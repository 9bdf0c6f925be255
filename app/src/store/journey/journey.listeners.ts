import { isAnyOf } from '@reduxjs/toolkit'
import { JOURNEY_ENDED, JOURNEY_IDLE_TIMEOUT_MS, type JourneyRun } from '@sahra/contract'
import {
	appForegrounded,
	appStarted,
	type AppThunk,
	connectionRestored,
	type FeatureContext,
	isApiFailure,
	persistState
} from '@store'
import { toastShown } from '@store/ui'
import { journeyApi } from './journey.api'
import {
	candidatePicked,
	journeyClosed,
	journeyRestored,
	journeyStateSchema,
	selectClosedRunId,
	selectHasUnfinishedRun
} from './journey.slice'

/** The statuses of picks that do not fit the server's bracket, as after a swap or picks on another device. */
const BRACKET_MISMATCH_STATUSES = [409, 422]

/** Each request carries all picks so far, so a failed one is repaired by the next. */
const sendPicks =
	({ id: runId, picks }: JourneyRun): AppThunk<Promise<void>> =>
	async (dispatch, getState) => {
		const { savePicks, getJourney } = journeyApi.endpoints
		const { error } = await dispatch(savePicks.initiate({ runId, picks }, { track: false }))
		if (!isApiFailure(error)) return
		if (error.code === JOURNEY_ENDED) {
			if (selectClosedRunId(getState()) === runId) dispatch(toastShown({ message: error.message }))
		} else if (BRACKET_MISMATCH_STATUSES.includes(error.status)) {
			await dispatch(getJourney.initiate(runId, { forceRefetch: true, subscribe: false }))
		}
	}

export const initializeJourney = async (context: FeatureContext): Promise<void> => {
	const { dispatch, getState, startListening } = context
	await persistState(context, {
		key: 'journey',
		schema: journeyStateSchema,
		select: state => state.journey,
		createRestoreAction: journeyRestored
	})

	startListening({
		matcher: isAnyOf(candidatePicked, appStarted, appForegrounded, connectionRestored),
		effect: async () => {
			const { run, lastActiveAt } = getState().journey
			if (run?.state !== 'started') return
			const isTimedOut = Date.now() - lastActiveAt > JOURNEY_IDLE_TIMEOUT_MS
			if (!isTimedOut) await dispatch(sendPicks(run))
			else if (selectHasUnfinishedRun(getState())) dispatch(journeyClosed())
		}
	})
}
