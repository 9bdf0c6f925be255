import { isAnyOf } from '@reduxjs/toolkit'
import { JOURNEY_IDLE_TIMEOUT_MS } from '@sahra/contract'
import { appForegrounded, appStarted, connectionRestored, type FeatureContext, persistState } from '@store'
import { journeyApi } from './journey.api'
import {
	candidatePicked,
	journeyClosed,
	journeyRestored,
	journeyStateSchema,
	selectHasUnfinishedRun
} from './journey.slice'

export const initializeJourney = async (context: FeatureContext): Promise<void> => {
	const { dispatch, getState, startListening } = context
	await persistState(context, {
		key: 'journey',
		schema: journeyStateSchema,
		select: state => state.journey,
		createRestoreAction: journeyRestored
	})

	// Each request carries all picks so far, so a failed one is repaired by the next.
	startListening({
		matcher: isAnyOf(candidatePicked, appStarted, appForegrounded, connectionRestored),
		effect: async () => {
			const { run, lastActiveAt } = getState().journey
			if (!run) return
			const isTimedOut = Date.now() - lastActiveAt > JOURNEY_IDLE_TIMEOUT_MS
			if (!isTimedOut)
				await dispatch(journeyApi.endpoints.savePicks.initiate({ runId: run.id, picks: run.picks }, { track: false }))
			else if (selectHasUnfinishedRun(getState())) dispatch(journeyClosed())
		}
	})
}
