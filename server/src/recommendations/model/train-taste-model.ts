import { mean, sum } from 'es-toolkit/math'
import { TopList } from '../ranking/top-list.ts'
import { RatingLog } from './rating-log.ts'
import type { RatingSequence, TasteModel } from './taste-model.ts'

const MAX_NEIGHBOURS_PER_TITLE = 200
/** Divided among titles in proportion to their ratings. At 8 bytes each, this bounds the size of the model. */
const NEIGHBOUR_BUDGET = 3_000_000
/** How strongly a pair is discounted for the overall frequency of its first and of its second title. */
const SOURCE_DISCOUNT_EXPONENT = 0.6
const TARGET_DISCOUNT_EXPONENT = 0.4
/** This share of the mean frequency is added to every title's, so that one coincidence makes no strong pair. */
const SHRINKAGE = 0.5
const MIN_POPULAR_FAN_COUNT = 5
const POPULAR_QUANTILE = 0.9

type NeighbourMatrix = Pick<TasteModel, 'rowOffsets' | 'neighbourRows' | 'neighbourWeights'>

const computeDiscounts = (totals: Float64Array, exponent: number): Float64Array => {
	const meanTotal = mean([...totals])
	return totals.map(total => (total + SHRINKAGE * meanTotal) ** -exponent)
}

/** Returns the row and column sums of the co-occurrence matrix, which is too large to keep. */
const computeTotals = (log: RatingLog): Record<'sourceTotals' | 'targetTotals', Float64Array> => {
	const sourceTotals = new Float64Array(log.titles.length)
	const targetTotals = new Float64Array(log.titles.length)
	for (const row of log.titles.keys()) {
		const cooccurrences = log.sumCooccurrences(row)
		for (const targetRow of cooccurrences.listIndexes()) {
			sourceTotals[row] += cooccurrences.values[targetRow]
			targetTotals[targetRow] += cooccurrences.values[targetRow]
		}
	}
	return { sourceTotals, targetTotals }
}

const selectNeighbours = (log: RatingLog): NeighbourMatrix => {
	const { sourceTotals, targetTotals } = computeTotals(log)
	const sourceDiscounts = computeDiscounts(sourceTotals, SOURCE_DISCOUNT_EXPONENT)
	const targetDiscounts = computeDiscounts(targetTotals, TARGET_DISCOUNT_EXPONENT)
	const capacities = log.titles.map(({ ratingCount }) =>
		Math.min(Math.ceil((NEIGHBOUR_BUDGET * ratingCount) / log.ratingCount), MAX_NEIGHBOURS_PER_TITLE)
	)

	const rowOffsets = new Int32Array(log.titles.length + 1)
	const neighbourRows = new Int32Array(sum(capacities))
	const neighbourWeights = new Float32Array(neighbourRows.length)
	let neighbourCount = 0
	for (const [row, capacity] of capacities.entries()) {
		const cooccurrences = log.sumCooccurrences(row)
		const strongest = new TopList(capacity)
		for (const targetRow of cooccurrences.listIndexes())
			strongest.add(targetRow, cooccurrences.values[targetRow] * sourceDiscounts[row] * targetDiscounts[targetRow])
		for (const { index, score } of strongest.items) {
			neighbourRows[neighbourCount] = index
			neighbourWeights[neighbourCount++] = score
		}
		rowOffsets[row + 1] = neighbourCount
	}
	return {
		rowOffsets,
		neighbourRows: neighbourRows.subarray(0, neighbourCount),
		neighbourWeights: neighbourWeights.subarray(0, neighbourCount)
	}
}

/** Learns which titles people go on to enjoy after each title. */
export const trainTasteModel = (sequences: RatingSequence[]): TasteModel => {
	const log = new RatingLog(sequences)
	const maxEnjoyment = log.titles.reduce((maximum, title) => Math.max(maximum, title.enjoyment), 1)
	const fanCounts = Int32Array.from(log.titles, title => title.fanCount)
	const quantileFanCount = fanCounts.toSorted().at(Math.floor(fanCounts.length * POPULAR_QUANTILE)) ?? 0
	return {
		titleIds: Float64Array.from(log.titles, title => title.id),
		popularities: Float32Array.from(log.titles, title => Math.sqrt(title.enjoyment / maxEnjoyment)),
		fanCounts,
		minPopularFanCount: Math.max(quantileFanCount, MIN_POPULAR_FAN_COUNT),
		...selectNeighbours(log)
	}
}
