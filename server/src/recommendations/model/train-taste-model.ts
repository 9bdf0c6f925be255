import { mean } from 'es-toolkit/math'
import { computeNeighbourMatrix, type PairWeighting } from './neighbour-matrix.ts'
import { getEnjoyment, MIN_LIKED_RATING, type RatingSequence, type TasteModel } from './taste-model.ts'
import { computeTrends } from './trends.ts'

const MIN_POPULAR_FAN_COUNT = 5
const POPULAR_QUANTILE = 0.9
/** What people enjoyed before a title says less than what they enjoyed after it. */
const BACKWARD_WEIGHT = 0.2
/** The distance at which a pair of ratings counts half. */
const HALF_WEIGHT_DISTANCE = 15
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

const WATCHED_NEXT_WEIGHTING: PairWeighting = {
	listSourceWeights: ratings => ratings,
	listTargetWeights: ratings => ratings.map(getEnjoyment),
	maxDistance: 60,
	getOffsetWeight: offset => (offset > 0 ? 1 : BACKWARD_WEIGHT) / (1 + Math.abs(offset) / HALF_WEIGHT_DISTANCE),
	sourceDiscountExponent: 0.6,
	targetDiscountExponent: 0.4,
	shrinkage: 1,
	maxNeighboursPerTitle: 200,
	neighbourBudget: 2_000_000
}

const ALSO_LOVED_WEIGHTING: PairWeighting = {
	listSourceWeights: listExcessRatings,
	listTargetWeights: listExcessRatings,
	maxDistance: 500,
	getOffsetWeight: () => 1,
	sourceDiscountExponent: 0.5,
	targetDiscountExponent: 0.5,
	shrinkage: 3,
	maxNeighboursPerTitle: 100,
	neighbourBudget: 1_000_000
}

const countFans = (sequences: RatingSequence[], rowsByTitleId: Map<number, number>): Int32Array => {
	const fanCounts = new Int32Array(rowsByTitleId.size)
	for (const { titleIds, ratings } of sequences.filter(sequence => !sequence.isCritic)) {
		for (const [position, titleId] of titleIds.entries())
			if (ratings[position] >= MIN_LIKED_RATING) fanCounts[rowsByTitleId.get(titleId) as number]++
	}
	return fanCounts
}

/** Learns title-to-title relations and popularity from everyone's ratings. */
export const trainTasteModel = (sequences: RatingSequence[]): TasteModel => {
	const rowsByTitleId = new Map<number, number>()
	for (const { titleIds } of sequences)
		for (const titleId of titleIds) if (!rowsByTitleId.has(titleId)) rowsByTitleId.set(titleId, rowsByTitleId.size)

	const fanCounts = countFans(sequences, rowsByTitleId)
	const quantileFanCount = fanCounts.toSorted().at(Math.floor(fanCounts.length * POPULAR_QUANTILE)) ?? 0
	return {
		titleIds: Float64Array.from(rowsByTitleId.keys()),
		...computeTrends(sequences, rowsByTitleId),
		fanCounts,
		minPopularFanCount: Math.max(quantileFanCount, MIN_POPULAR_FAN_COUNT),
		watchedNext: computeNeighbourMatrix(sequences, rowsByTitleId, WATCHED_NEXT_WEIGHTING),
		alsoLoved: computeNeighbourMatrix(sequences, rowsByTitleId, ALSO_LOVED_WEIGHTING)
	}
}
