import { range, sumBy } from 'es-toolkit/math'
import { SparseAccumulator } from '../ranking/sparse-accumulator.ts'
import type { RatingSequence } from './taste-model.ts'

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

/** Computes a weighted title-to-title co-occurrence matrix one row at a time. The arrays are indexed by row. */
export class PairCounter {
	readonly ratingCounts: number[]
	/** Both are sums of squared weights. */
	readonly sourceFrequencies: number[]
	readonly targetFrequencies: number[]

	private readonly log: RatingLog
	private readonly maxDistance: number
	private readonly offsetWeights: Float32Array
	private readonly pairSums = new SparseAccumulator()

	constructor(sequences: RatingSequence[], rowsByTitleId: Map<number, number>, weighting: PairWeighting) {
		const { maxDistance, getOffsetWeight } = weighting
		this.log = createRatingLog(sequences, rowsByTitleId, weighting)
		this.maxDistance = maxDistance
		this.offsetWeights = Float32Array.from(range(-maxDistance, maxDistance + 1), getOffsetWeight)
		this.ratingCounts = sumByRow(this.log, () => 1)
		this.sourceFrequencies = sumByRow(this.log, position => this.log.sourceWeights[position] ** 2)
		this.targetFrequencies = sumByRow(this.log, position => this.log.targetWeights[position] ** 2)
	}

	/** Sums the pairs whose source is `row`, by the row of their target. The result is valid until the next call. */
	sumPairs(row: number): SparseAccumulator {
		const { log, maxDistance, offsetWeights, pairSums } = this
		const { rows, sourceWeights, targetWeights } = log
		pairSums.reset(this.ratingCounts.length)
		for (let source = log.lastPositions[row]; source !== NO_POSITION; source = log.previousPositions[source]) {
			if (sourceWeights[source] === 0) continue
			const start = Math.max(source - maxDistance, log.sequenceStarts[source])
			const end = Math.min(source + maxDistance + 1, log.sequenceEnds[source])
			for (let target = start; target < end; target++) {
				const weight = sourceWeights[source] * targetWeights[target] * offsetWeights[target - source + maxDistance]
				if (weight > 0 && rows[target] !== row) pairSums.add(rows[target], weight)
			}
		}
		return pairSums
	}
}
