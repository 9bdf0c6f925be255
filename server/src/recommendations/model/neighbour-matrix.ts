import { mean, range, sum, sumBy } from 'es-toolkit/math'
import { SparseAccumulator } from '../ranking/sparse-accumulator.ts'
import { TopList } from '../ranking/top-list.ts'
import type { NeighbourMatrix, RatingSequence } from './taste-model.ts'

const NO_POSITION = -1

/** Defines how much a pair of ratings in one sequence, a source and a target, relates their titles. */
export interface PairWeighting {
	/** Both map a sequence's ratings to non-negative weights. */
	listSourceWeights: (ratings: number[]) => number[]
	listTargetWeights: (ratings: number[]) => number[]
	/** Ratings further apart than this are unrelated. */
	maxDistance: number
	/** `offset` is the target's position minus the source's. */
	getOffsetWeight: (offset: number) => number
	/** How strongly a pair is discounted for the overall frequency of each of its titles. */
	sourceDiscountExponent: number
	targetDiscountExponent: number
	/** This multiple of the mean frequency is added to every title's, so that one coincidence makes no strong pair. */
	shrinkage: number
	maxNeighboursPerTitle: number
	/** Divided among titles in proportion to their ratings. At 8 bytes each, this bounds the size of the matrix. */
	neighbourBudget: number
}

/** All sequences end to end. Unless noted, the arrays are indexed by position. */
interface RatingLog {
	rows: Int32Array
	sourceWeights: Float32Array
	targetWeights: Float32Array
	sequenceStarts: Int32Array
	sequenceEnds: Int32Array
	/** By row, the title's last rating. From there `previousPositions` links all ratings of the title. */
	lastPositions: Int32Array
	previousPositions: Int32Array
}

const createRatingLog = (
	sequences: RatingSequence[],
	rowsByTitleId: Map<number, number>,
	weighting: PairWeighting
): RatingLog => {
	const ratingCount = sumBy(sequences, sequence => sequence.ratings.length)
	const log: RatingLog = {
		rows: new Int32Array(ratingCount),
		sourceWeights: new Float32Array(ratingCount),
		targetWeights: new Float32Array(ratingCount),
		sequenceStarts: new Int32Array(ratingCount),
		sequenceEnds: new Int32Array(ratingCount),
		lastPositions: new Int32Array(rowsByTitleId.size).fill(NO_POSITION),
		previousPositions: new Int32Array(ratingCount)
	}
	let position = 0
	for (const { titleIds, ratings } of sequences) {
		const end = position + ratings.length
		log.sourceWeights.set(weighting.listSourceWeights(ratings), position)
		log.targetWeights.set(weighting.listTargetWeights(ratings), position)
		log.sequenceStarts.fill(position, position, end)
		log.sequenceEnds.fill(end, position, end)
		for (const titleId of titleIds) {
			const row = rowsByTitleId.get(titleId) as number
			log.rows[position] = row
			log.previousPositions[position] = log.lastPositions[row]
			log.lastPositions[row] = position++
		}
	}
	return log
}

const sumByRow = ({ rows, lastPositions }: RatingLog, getValue: (position: number) => number): number[] => {
	const sums = Array.from(lastPositions, () => 0)
	for (let position = 0; position < rows.length; position++) sums[rows[position]] += getValue(position)
	return sums
}

/** Adds the weight of every pair whose source is `row` to the target's element of `pairSums`. */
const addPairs = (log: RatingLog, row: number, offsetWeights: Float32Array, pairSums: SparseAccumulator): void => {
	const { rows, sourceWeights, targetWeights } = log
	const maxDistance = (offsetWeights.length - 1) / 2
	for (let source = log.lastPositions[row]; source !== NO_POSITION; source = log.previousPositions[source]) {
		if (sourceWeights[source] === 0) continue
		const start = Math.max(source - maxDistance, log.sequenceStarts[source])
		const end = Math.min(source + maxDistance + 1, log.sequenceEnds[source])
		for (let target = start; target < end; target++) {
			const weight = sourceWeights[source] * targetWeights[target] * offsetWeights[target - source + maxDistance]
			if (weight > 0 && rows[target] !== row) pairSums.add(rows[target], weight)
		}
	}
}

/** Computes the weighted co-occurrence matrix one row at a time and keeps each row's strongest elements. */
export const computeNeighbourMatrix = (
	sequences: RatingSequence[],
	rowsByTitleId: Map<number, number>,
	weighting: PairWeighting
): NeighbourMatrix => {
	const { maxDistance, shrinkage, neighbourBudget, maxNeighboursPerTitle } = weighting
	const log = createRatingLog(sequences, rowsByTitleId, weighting)
	const computeDiscounts = (weights: Float32Array, exponent: number): number[] => {
		const frequencies = sumByRow(log, position => weights[position] ** 2)
		const meanFrequency = mean(frequencies)
		return frequencies.map(frequency => (frequency + shrinkage * meanFrequency) ** -exponent)
	}
	const sourceDiscounts = computeDiscounts(log.sourceWeights, weighting.sourceDiscountExponent)
	const targetDiscounts = computeDiscounts(log.targetWeights, weighting.targetDiscountExponent)
	const offsetWeights = Float32Array.from(range(-maxDistance, maxDistance + 1), weighting.getOffsetWeight)
	const capacities = sumByRow(log, () => neighbourBudget / log.rows.length).map(budget =>
		Math.min(Math.ceil(budget), maxNeighboursPerTitle)
	)

	const rowOffsets = new Int32Array(rowsByTitleId.size + 1)
	const neighbourRows = new Int32Array(sum(capacities))
	const neighbourWeights = new Float32Array(neighbourRows.length)
	const pairSums = new SparseAccumulator()
	let neighbourCount = 0
	for (const [row, capacity] of capacities.entries()) {
		pairSums.reset(rowsByTitleId.size)
		addPairs(log, row, offsetWeights, pairSums)
		const strongest = new TopList(capacity)
		for (const targetRow of pairSums.listIndexes())
			strongest.add(targetRow, pairSums.values[targetRow] * sourceDiscounts[row] * targetDiscounts[targetRow])
		for (const { index, score } of strongest.items) {
			neighbourRows[neighbourCount] = index
			neighbourWeights[neighbourCount++] = score
		}
		rowOffsets[row + 1] = neighbourCount
	}
	return {
		rowOffsets,
		neighbourRows: neighbourRows.slice(0, neighbourCount),
		neighbourWeights: neighbourWeights.slice(0, neighbourCount)
	}
}
