import { range } from 'es-toolkit/math'
import { Matrix, solve } from 'ml-matrix'
import {
	computeDiscounts,
	createNeighbourMatrix,
	type NeighbourLimits,
	type PopularityDiscount
} from './neighbour-matrix.ts'
import { PairCounter, type PairWeighting } from './pair-counter.ts'
import { MIN_LIKED_RATING, type NeighbourMatrix, type RatingSequence } from './taste-model.ts'

/** The joint regression covers this many of the most-rated titles. Its time grows with sources² × targets. */
const JOINT_SOURCE_COUNT = 500
const JOINT_TARGET_COUNT = 2000
const TARGET_DISCOUNT: PopularityDiscount = { exponent: 0.2, shrinkage: 1 }
const LIMITS: NeighbourLimits = { maxNeighboursPerTitle: 200, neighbourBudget: 2_000_000 }
const MAX_DISTANCE = 80
/** The weight of a pair of ratings falls by a factor of e over this distance. */
const DECAY_DISTANCE = 25
/** The weight of a target rated before its source, relative to one rated after it. */
const BACKWARD_WEIGHT = 0.3
/** Below 1, so that a target related to several of a viewer's titles gains on one with a single strong pair. */
const WEIGHT_EXPONENT = 0.75

const getDecay = (offset: number): number => Math.exp(-Math.abs(offset) / DECAY_DISTANCE)
/** A low rating gives 0, 3 stars give 0.75, and 4 stars or more give 1. */
const getTargetWeight = (rating: number): number => (rating < MIN_LIKED_RATING ? 0 : Math.min(rating / 4, 1))
const getRidgePenalty = (ratingCount: number): number => 25 * Math.sqrt(ratingCount + 5)
const listUnitWeights = (ratings: number[]): number[] => ratings.map(() => 1)

/** Gives the off-diagonal elements of X'X: how often two titles are rated close together. */
const GRAM_WEIGHTING: PairWeighting = {
	listSourceWeights: listUnitWeights,
	listTargetWeights: listUnitWeights,
	maxDistance: MAX_DISTANCE,
	getOffsetWeight: getDecay
}

/** Gives X'Y: how often the target is liked soon after the source is rated. */
const TRANSITION_WEIGHTING: PairWeighting = {
	listSourceWeights: listUnitWeights,
	listTargetWeights: ratings => ratings.map(getTargetWeight),
	maxDistance: MAX_DISTANCE,
	getOffsetWeight: offset => (offset > 0 ? 1 : BACKWARD_WEIGHT) * getDecay(offset)
}

const computeSubmatrix = (pairs: PairCounter, sourceRows: number[], targetRows: number[]): Matrix =>
	new Matrix(
		sourceRows.map(row => {
			const { values } = pairs.sumPairs(row)
			return targetRows.map(targetRow => values[targetRow])
		})
	)

/**
 * Fits a ridge regression from the titles that a person rated recently (X) to those they liked next (Y), after SLIST
 * (Choi et al. 2021). The coefficients are (X'X + penalties)^-1 X'Y, so titles that are usually rated together share
 * the weight of a target instead of each adding it in full. Outside the most-rated titles X'X is taken as diagonal.
 */
export const computeWatchedNext = (
	sequences: RatingSequence[],
	rowsByTitleId: Map<number, number>
): NeighbourMatrix => {
	const transitions = new PairCounter(sequences, rowsByTitleId, TRANSITION_WEIGHTING)
	const { ratingCounts } = transitions
	const diagonal = ratingCounts.map(ratingCount => ratingCount + getRidgePenalty(ratingCount))

	const mostRatedRows = range(ratingCounts.length).sort((left, right) => ratingCounts[right] - ratingCounts[left])
	const sourceRows = mostRatedRows.slice(0, JOINT_SOURCE_COUNT)
	const targetRows = mostRatedRows.slice(0, JOINT_TARGET_COUNT)
	const gram = computeSubmatrix(new PairCounter(sequences, rowsByTitleId, GRAM_WEIGHTING), sourceRows, sourceRows)
	for (const [sourceIndex, row] of sourceRows.entries()) gram.set(sourceIndex, sourceIndex, diagonal[row])
	// solve throws on an empty matrix.
	const jointCoefficients = gram.isEmpty() ? gram : solve(gram, computeSubmatrix(transitions, sourceRows, targetRows))

	const targetIndexesByRow = new Map(targetRows.map((row, targetIndex) => [row, targetIndex]))
	const targetDiscounts = computeDiscounts(transitions.targetFrequencies, TARGET_DISCOUNT)
	return createNeighbourMatrix(ratingCounts, LIMITS, (row, neighbours) => {
		const sourceIndex = sourceRows.indexOf(row)
		const pairSums = transitions.sumPairs(row)
		const getCoefficient = (targetRow: number): number => {
			if (sourceIndex < 0) return pairSums.values[targetRow] / diagonal[row]
			const targetIndex = targetIndexesByRow.get(targetRow)
			return targetIndex === undefined ? 0 : jointCoefficients.get(sourceIndex, targetIndex)
		}
		// Only observed pairs are candidates: the regression can also relate titles that nobody rated together.
		for (const targetRow of pairSums.listIndexes()) {
			const weight = getCoefficient(targetRow) * targetDiscounts[targetRow]
			if (weight > 0) neighbours.add(targetRow, weight ** WEIGHT_EXPONENT)
		}
	})
}
