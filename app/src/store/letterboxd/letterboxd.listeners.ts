import { type ImportJob, RUNNING_IMPORT_STATES } from '@sahra/contract'
import type { FeatureContext } from '@store'
import { selectUser } from '@store/session'
import { delay } from 'es-toolkit/promise'
import { refreshImportedData } from './letterboxd.actions'
import { letterboxdApi } from './letterboxd.api'

const POLLING_INTERVAL_MS = 500
const RETRY_DELAY_MS = 5000

export const isJobRunning = (job: ImportJob | null): boolean =>
	job !== null && RUNNING_IMPORT_STATES.includes(job.state)

/** The store follows a running import, because the user may leave its screen before it ends. */
export const initializeLetterboxd = ({ dispatch, getState, startListening }: FeatureContext): void => {
	const { startImport, getImportOverview, getImportJob } = letterboxdApi.endpoints
	const polledJobIds = new Set<string>()

	const pollJob = async ({ id, userId }: ImportJob): Promise<void> => {
		while (selectUser(getState())?.id === userId) {
			const { data, isError } = await dispatch(getImportJob.initiate(id, { forceRefetch: true, subscribe: false }))
			if (data && !isJobRunning(data)) return dispatch(refreshImportedData())
			await delay(isError ? RETRY_DELAY_MS : POLLING_INTERVAL_MS)
		}
	}

	const followJob = async (job: ImportJob | null): Promise<void> => {
		if (!job || !isJobRunning(job) || polledJobIds.has(job.id)) return
		polledJobIds.add(job.id)
		await pollJob(job)
		polledJobIds.delete(job.id)
	}

	startListening({ matcher: startImport.matchFulfilled, effect: ({ payload }) => followJob(payload) })
	startListening({
		matcher: getImportOverview.matchFulfilled,
		effect: ({ payload }) => followJob(payload.pages[0].latestJob)
	})
}
