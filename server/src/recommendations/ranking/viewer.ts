import type { Country } from '@sahra/contract'

export interface HistoryEntry {
	titleIndex: number
	/** Stars from 0.5 to 5, given by the user or implied by a like or a watch. */
	rating: number
	isWatched: boolean
}

export interface ViewerLibrary {
	/** Newest first. */
	history: HistoryEntry[]
	/** Watched, rated and not-interested titles. */
	excludedIndexes: Int32Array
}

/** Everything about a user that a ranking depends on. */
export interface Viewer extends ViewerLibrary {
	country: Country
	followedCriticIds: string[]
	serviceIds: string[]
	/** The current date in `country`, as an epoch day. */
	today: number
}

/** A history entry that attracts similar titles. */
export interface TasteSeed extends HistoryEntry {
	/** Greater than 0 and at most 1. */
	weight: number
}

export const MIN_POSITIVE_RATING = 3
export const MAX_SEED_COUNT = 100

/** Weights the latest positively rated entries of `history` by rating and position. */
export const selectTasteSeeds = (history: HistoryEntry[]): TasteSeed[] =>
	history
		.filter(entry => entry.rating >= MIN_POSITIVE_RATING)
		.slice(0, MAX_SEED_COUNT)
		.map((entry, position) => ({ ...entry, weight: entry.rating / 5 / (1 + position / 10) }))
