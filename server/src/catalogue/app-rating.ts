import { round, sumBy } from 'es-toolkit/math'
import type { CatalogueScore } from './catalogue.types.ts'

/** Returns the weighted mean of `scores` to two decimals, or null when there are none. */
export const computeMeanScore = (scores: Pick<CatalogueScore, 'score' | 'weight'>[]): number | null => {
	if (scores.length === 0) return null
	const weightedSum = sumBy(scores, ({ score, weight }) => score * weight)
	return round(weightedSum / sumBy(scores, ({ weight }) => weight), 2)
}
