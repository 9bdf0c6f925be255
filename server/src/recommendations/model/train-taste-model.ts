import { computeAlsoLoved } from './also-loved.ts'
import { MIN_LIKED_RATING, type RatingSequence, type TasteModel } from './taste-model.ts'
import { computeTrends } from './trends.ts'
import { computeWatchedNext } from './watched-next.ts'

const MIN_POPULAR_FAN_COUNT = 5
const POPULAR_QUANTILE = 0.9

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
		watchedNext: computeWatchedNext(sequences, rowsByTitleId),
		alsoLoved: computeAlsoLoved(sequences, rowsByTitleId)
	}
}
