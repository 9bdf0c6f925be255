import { mean } from 'es-toolkit/math'
import {
	computeDiscounts,
	createNeighbourMatrix,
	type NeighbourLimits,
	type PopularityDiscount
} from './neighbour-matrix.ts'
import { PairCounter, type PairWeighting } from './pair-counter.ts'
import { MIN_LIKED_RATING, type NeighbourMatrix, type RatingSequence } from './taste-model.ts'

const SOURCE_DISCOUNT: PopularityDiscount = { exponent: 0.5, shrinkage: 3 }
const TARGET_DISCOUNT: PopularityDiscount = { exponent: 0.3, shrinkage: 3 }
const LIMITS: NeighbourLimits = { maxNeighboursPerTitle: 100, neighbourBudget: 1_000_000 }
/** Averaged with a person's ratings, so that a short sequence has a typical mean. */
const PRIOR_RATINGS = [3.5, 3.5, 3.5]
/** Ratings this far below a person's mean still count slightly, which keeps people who rate everything alike. */
const MEAN_RATING_MARGIN = 0.25

/** Returns how far each rating exceeds the person's mean. A pair's product is divided by the root of the length. */
const listExcessRatings = (ratings: number[]): number[] => {
	const threshold = mean([...ratings, ...PRIOR_RATINGS]) - MEAN_RATING_MARGIN
	const scale = ratings.length ** -0.25
	return ratings.map(rating => (rating < MIN_LIKED_RATING ? 0 : scale * Math.max(rating - threshold, 0)))
}

const WEIGHTING: PairWeighting = {
	listSourceWeights: listExcessRatings,
	listTargetWeights: listExcessRatings,
	maxDistance: 500,
	getOffsetWeight: () => 1
}

/** Relates the titles that the same people rated above their own mean. */
export const computeAlsoLoved = (sequences: RatingSequence[], rowsByTitleId: Map<number, number>): NeighbourMatrix => {
	const pairs = new PairCounter(sequences, rowsByTitleId, WEIGHTING)
	const sourceDiscounts = computeDiscounts(pairs.sourceFrequencies, SOURCE_DISCOUNT)
	const targetDiscounts = computeDiscounts(pairs.targetFrequencies, TARGET_DISCOUNT)
	return createNeighbourMatrix(pairs.ratingCounts, LIMITS, (row, neighbours) => {
		const pairSums = pairs.sumPairs(row)
		for (const targetRow of pairSums.listIndexes())
			neighbours.add(targetRow, pairSums.values[targetRow] * sourceDiscounts[row] * targetDiscounts[targetRow])
	})
}
