import { getNextPair, JOURNEY_IDLE_TIMEOUT_MS, type JourneyRun, MATCH_COUNT } from '@sahra/contract'
import { ApiError } from '../http/api-error.ts'
import { INVALID_PICK, PICKS_CONFLICT, RUN_ENDED } from './journey-errors.ts'
import type { JourneyRunEntity } from './journey-run.entity.ts'

/** The rank at each bracket position. As in a seeded tournament, the two best titles can meet only in the final. */
const SEEDING_ORDER = [0, 7, 3, 4, 1, 6, 2, 5]

export const seedBracket = <Candidate>(rankedCandidates: Candidate[]): Candidate[] =>
	SEEDING_ORDER.map(rank => rankedCandidates[rank])

export const getRunState = (run: Pick<JourneyRunEntity, 'picks' | 'lastActiveAt'>, now: Date): JourneyRun['state'] => {
	if (run.picks.length === MATCH_COUNT) return 'completed'
	return now.getTime() - run.lastActiveAt.getTime() >= JOURNEY_IDLE_TIMEOUT_MS ? 'abandoned' : 'started'
}

const listPlayedPairs = (candidates: string[], picks: string[]): string[][] =>
	picks.map((_pick, matchIndex) => getNextPair(candidates, picks.slice(0, matchIndex)) ?? [])

export const listLoserIds = ({ candidates, picks }: Pick<JourneyRunEntity, 'candidates' | 'picks'>): string[] =>
	listPlayedPairs(candidates, picks).flatMap((pair, matchIndex) => pair.filter(id => id !== picks[matchIndex]))

/** Throws unless `picks` is a prefix of the run's stored picks or a valid continuation of them. */
export const assertPicksAccepted = (run: JourneyRunEntity, picks: string[], now: Date): void => {
	const state = getRunState(run, now)
	const hasConflict = picks.slice(0, run.picks.length).some((pick, matchIndex) => pick !== run.picks[matchIndex])
	if (state === 'abandoned' || (state === 'completed' && hasConflict)) throw new ApiError(RUN_ENDED)
	const isValid = listPlayedPairs(run.candidates, picks).every((pair, matchIndex) => pair.includes(picks[matchIndex]))
	if (!isValid) throw new ApiError(INVALID_PICK)
	if (hasConflict) throw new ApiError(PICKS_CONFLICT)
}
