import { clamp } from 'es-toolkit/math'

/** Ratings below this many stars are low ratings. */
export const MIN_LIKED_RATING = 3

/** 2.5 stars or fewer give 0, and 4 stars or more give 1. */
export const getEnjoyment = (rating: number): number => clamp((rating - 2.5) / 1.5, 0, 1)

/** One person's or critic's ratings in stars, oldest first, as index-aligned arrays. */
export interface RatingSequence {
	titleIds: number[]
	ratings: number[]
	/** Epoch days, or null where the date is unknown. */
	days: (number | null)[]
	isCritic: boolean
}

/** A sparse title-to-title matrix in compressed rows. */
export interface NeighbourMatrix {
	/** The neighbours of row N are at the positions from `rowOffsets[N]` up to `rowOffsets[N + 1]`, strongest first. */
	rowOffsets: Int32Array
	neighbourRows: Int32Array
	neighbourWeights: Float32Array
}

export interface Trends {
	firstPeriod: number
	periodCount: number
	/** By period, then by row. */
	values: Int8Array[]
}

/** Has one row for each title with a rating. */
export interface TasteModel {
	/** The database id of each row's title. */
	titleIds: Float64Array
	/** By row, from 0 to 1. */
	popularities: Float32Array
	trends: Trends
	/** By row, the number of users who watched or liked the title and did not rate it low. */
	fanCounts: Int32Array
	/** The fan count from which a title may be called popular. */
	minPopularFanCount: number
	/** What people enjoyed soon after each title. */
	watchedNext: NeighbourMatrix
	/** What people who rated each title above their own average also rated above it. */
	alsoLoved: NeighbourMatrix
}
