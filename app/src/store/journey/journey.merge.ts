import { getNextPair, type JourneyRun, MATCH_COUNT } from '@sahra/contract'
import { isEqual } from 'es-toolkit/predicate'

export const isRunFinished = (run: JourneyRun): boolean => run.picks.length === MATCH_COUNT

/** Returns `serverRun`, continued with the further picks of `localRun` for as long as they fit its bracket. */
export const mergeRun = (localRun: JourneyRun, serverRun: JourneyRun): JourneyRun => {
	const isResponseOutdated = serverRun.swaps < localRun.swaps
	if (isResponseOutdated) return localRun

	const picks = [...serverRun.picks]
	for (const pick of localRun.picks.slice(picks.length)) {
		if (!getNextPair(serverRun.candidates, picks)?.includes(pick)) break
		picks.push(pick)
	}
	const changesDisplayedResult = isRunFinished(localRun) && !isEqual(picks, localRun.picks)
	return changesDisplayedResult ? localRun : { ...serverRun, picks }
}
