import type { Country } from '@sahra/contract'

export interface HistoryEntry {
	titleIndex: number
	/** Stars from 0.5 to 5, given by the user or implied by a favourite, a like or a watch. */
	rating: number | null
	/** Watched or rated. */
	isSeen: boolean
	isNotInterested: boolean
}

/** A history entry that attracts or repels similar titles. */
export interface TasteSeed {
	titleIndex: number
	/** Greater than 0 and at most 1. */
	weight: number
	isSeen: boolean
}

export interface ViewerTaste {
	/** Newest first. */
	likedSeeds: TasteSeed[]
	dislikedSeeds: TasteSeed[]
	/** Seen and not-interested titles. */
	excludedIndexes: Int32Array
}

/** Everything about a user that a ranking depends on. */
export interface Viewer extends ViewerTaste {
	country: Country
	followedCriticIds: string[]
	serviceIds: string[]
	/** The current date in `country`, as an epoch day. */
	today: number
}

const MIN_LIKED_RATING = 3
const MAX_SEED_COUNT = 50
/** A seed's weight falls to a quarter once the user has liked this many later titles. */
const SEED_DECAY_LENGTH = 9

/** 3 stars give 0.43 and 5 stars give 1. */
const getLikeStrength = (rating: number): number => (rating - 1.5) / 3.5
/** 2.5 stars give 0.2 and half a star gives 1. */
const getDislikeStrength = (rating: number): number => (MIN_LIKED_RATING - rating) / 2.5

/** `history` is ordered newest first. Only liked entries age other seeds, so a low rating raises no score. */
export const createViewerTaste = (history: HistoryEntry[]): ViewerTaste => {
	const likedSeeds: TasteSeed[] = []
	const dislikedSeeds: TasteSeed[] = []
	for (const { titleIndex, rating, isSeen } of history) {
		if (likedSeeds.length === MAX_SEED_COUNT) break
		if (rating === null) continue
		const decay = (1 + likedSeeds.length / SEED_DECAY_LENGTH) ** -2
		if (rating >= MIN_LIKED_RATING) likedSeeds.push({ titleIndex, isSeen, weight: decay * getLikeStrength(rating) })
		else dislikedSeeds.push({ titleIndex, isSeen, weight: decay * getDislikeStrength(rating) })
	}
	const excludedEntries = history.filter(entry => entry.isSeen || entry.isNotInterested)
	return { likedSeeds, dislikedSeeds, excludedIndexes: new Int32Array(excludedEntries.map(entry => entry.titleIndex)) }
}
