import { DAY_MS } from '../../platform/clock.ts'

/** The weights of the three terms of the recommendation score. Each term is between 0 and 1. */
export interface FormulaWeights {
	taste: number
	critics: number
	recency: number
}

export const FORMULA_WEIGHTS: FormulaWeights = { taste: 0.5, critics: 0.3, recency: 0.2 }

/** The parts of taste match, each between 0 and 1. */
export const TASTE_SHARES = { collaborative: 0.48, affinity: 0.49, popularity: 0.03 }

export const MAX_CRITIC_SCORE = 10
const NEUTRAL_CRITIC_SCORE = 5
const RECENCY_HALF_LIFE_DAYS = 90
/** Recency by age in days. Past the end of the table it is below one millionth. */
const RECENCY_BY_AGE = Float32Array.from(
	{ length: 20 * RECENCY_HALF_LIFE_DAYS },
	(_value, ageDays) => 0.5 ** (ageDays / RECENCY_HALF_LIFE_DAYS)
)

/** Returns the number of whole days between 1970-01-01 and `timeMs`. */
export const getEpochDay = (timeMs: number): number => Math.floor(timeMs / DAY_MS)

/** A negative `ageDays` (a future date) counts as today. */
export const computeRecency = (ageDays: number): number =>
	ageDays < RECENCY_BY_AGE.length ? RECENCY_BY_AGE[Math.max(ageDays, 0)] : 0

/** Returns the critic term of a title that no followed critic scored: `appRating` pulled halfway to 5, out of 10. */
export const computeFallbackCriticTerm = (appRating: number | null): number =>
	((appRating ?? NEUTRAL_CRITIC_SCORE) + NEUTRAL_CRITIC_SCORE) / 2 / MAX_CRITIC_SCORE
