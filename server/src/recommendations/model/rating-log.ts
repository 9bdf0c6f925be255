import { clamp, sumBy } from 'es-toolkit/math'
import { SparseAccumulator } from '../ranking/sparse-accumulator.ts'
import type { RatingSequence } from './taste-model.ts'

/** Two ratings by one person are related when they are at most this many ratings apart. */
const WINDOW_LENGTH = 60
/** The distance at which a pair of ratings counts half. */
const HALF_WEIGHT_DISTANCE = 15
/** What people liked before a title says less than what they liked after it. */
const BACKWARD_WEIGHT = 0.2
const NO_POSITION = -1

/** 2.5 stars or fewer give 0, and 4 stars or more give 1. */
const getEnjoyment = (rating: number): number => clamp((rating - 2.5) / 1.5, 0, 1)

/** All rating sequences end to end in typed arrays, with titles numbered as model rows. */
export class RatingLog {
	/** By row. */
	readonly titles: { id: number; ratingCount: number; fanCount: number; enjoyment: number; lastPosition: number }[] = []
	readonly ratingCount: number

	private readonly rows: Int32Array
	private readonly ratings: Float32Array
	private readonly enjoyments: Float32Array
	private readonly sequenceIndexes: Int32Array
	/** Links each rating to the previous rating of the same title. */
	private readonly previousPositions: Int32Array
	private readonly cooccurrences = new SparseAccumulator()

	constructor(sequences: RatingSequence[]) {
		this.ratingCount = sumBy(sequences, sequence => sequence.ratings.length)
		this.rows = new Int32Array(this.ratingCount)
		this.ratings = new Float32Array(this.ratingCount)
		this.enjoyments = new Float32Array(this.ratingCount)
		this.sequenceIndexes = new Int32Array(this.ratingCount)
		this.previousPositions = new Int32Array(this.ratingCount)

		const rowsByTitleId = new Map<number, number>()
		let position = 0
		for (const [sequenceIndex, { titleIds, ratings, isCritic }] of sequences.entries()) {
			for (const [offset, id] of titleIds.entries()) {
				const row = rowsByTitleId.get(id) ?? rowsByTitleId.size
				rowsByTitleId.set(id, row)
				const title = (this.titles[row] ??= {
					id,
					ratingCount: 0,
					fanCount: 0,
					enjoyment: 0,
					lastPosition: NO_POSITION
				})
				const enjoyment = getEnjoyment(ratings[offset])
				this.rows[position] = row
				this.ratings[position] = ratings[offset]
				this.enjoyments[position] = enjoyment
				this.sequenceIndexes[position] = sequenceIndex
				this.previousPositions[position] = title.lastPosition
				title.lastPosition = position++
				title.ratingCount++
				title.enjoyment += enjoyment
				if (enjoyment > 0 && !isCritic) title.fanCount++
			}
		}
	}

	/** Sums, by row, how much people enjoyed other titles near their rating of `row`. Valid until the next call. */
	sumCooccurrences(row: number): SparseAccumulator {
		const { rows, ratings, enjoyments, sequenceIndexes, previousPositions, cooccurrences } = this
		cooccurrences.reset(this.titles.length)
		for (let source = this.titles[row].lastPosition; source !== NO_POSITION; source = previousPositions[source]) {
			const lastTarget = Math.min(source + WINDOW_LENGTH, this.ratingCount - 1)
			for (let target = Math.max(source - WINDOW_LENGTH, 0); target <= lastTarget; target++) {
				if (sequenceIndexes[target] !== sequenceIndexes[source] || rows[target] === row) continue
				const directionWeight = target > source ? 1 : BACKWARD_WEIGHT
				const proximity = directionWeight / (1 + Math.abs(target - source) / HALF_WEIGHT_DISTANCE)
				const weight = ratings[source] * enjoyments[target] * proximity
				if (weight > 0) cooccurrences.add(rows[target], weight)
			}
		}
		return cooccurrences
	}
}
