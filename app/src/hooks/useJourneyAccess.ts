import { useFormatter } from '@i18n'
import type { JourneyQuota, JourneyStatus } from '@sahra/contract'
import { useAppDispatch, useAppSelector } from '@store'
import { journeyClosed, selectClosedRunId, selectJourneyRun } from '@store/journey'
import { selectTier } from '@store/session'
import { upgradeSheetOpened } from '@store/ui'
import { useTranslation } from 'react-i18next'

/** Returns the id of an unfinished run that the server reports and this device has neither loaded nor left. */
export const useRemoteRunId = (status: JourneyStatus | undefined): string | null => {
	const localRunId = useAppSelector(selectJourneyRun)?.id
	const closedRunId = useAppSelector(selectClosedRunId)
	const runId = status?.activeRunId ?? null
	return runId === localRunId || runId === closedRunId ? null : runId
}

/** Returns a function that clears the current run and returns true, or opens the upgrade sheet at 0 runs left. */
export const usePrepareNewJourney = (): ((quota: JourneyQuota) => boolean) => {
	const { t } = useTranslation('tonight')
	const formatter = useFormatter()
	const dispatch = useAppDispatch()
	const tier = useAppSelector(selectTier)

	return ({ runsLeft, resetsOn }) => {
		// A stored quota can be from last month. The server enforces the exact boundary.
		const hasQuotaReset = new Date() >= new Date(`${resetsOn}T00:00:00`)
		const isAllowed = tier !== 'free' || runsLeft !== 0 || hasQuotaReset
		dispatch(
			isAllowed
				? journeyClosed()
				: upgradeSheetOpened({ message: t('quotaUsed', { date: formatter.formatDate(resetsOn) }) })
		)
		return isAllowed
	}
}
