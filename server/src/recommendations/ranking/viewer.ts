import type { Country } from '@sahra/contract'
import { MIN_LIKED_RATING } from '../model/taste-model.ts'

export interface HistoryEntry {
	titleIndex: number
	/** Stars from 0.5 to 5, given by the user or implied by a favourite, a like or a watch. */
	rating: number
	/** Watched or rated. */
	isSeen: boolean
}

/** A history entry that attracts or repels similar titles. */
export interface TasteSeed {
	titleIndex: number
	/** Greater than 0 and at most 1. */
	weight: number
	isSeen: boolean
}

interface TasteSeeds {
	/** The latest liked titles, newest first, weighted mostly by position. */
	recentSeeds: TasteSeed[]
	/** The most liked titles, strongest first, weighted mostly by rating. */
	lovedSeeds: TasteSeed[]
	dislikedSeeds: TasteSeed[]
}

export interface ViewerTaste extends TasteSeeds {
	/** The epoch day of the latest liked entry, or null when it is unknown. */
	lastLikedDay: number | null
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

const MAX_SEED_COUNT = 50
/** Loved seeds are chosen among this many of the latest liked titles. */
export const MAX_LOVED_AGE = 300

// `age` is the number of titles that the user has liked since the entry.
const getShortTermDecay = (age: number): number => 1 / (1 + age / 9) ** 2
const getLongTermDecay = (age: number): number => 1 / (1 + age / 100)

/** 3 stars give 0.43 and 5 stars give 1. */
const getLikeStrength = (rating: number): number => (rating - 1.5) / 3.5
/** 3 stars give 0.04 and 5 stars give 1. */
const getLoveStrength = (rating: number): number => ((rating - 2.5) / 2.5) ** 2
/** 2.5 stars give 0.2 and half a star gives 1. */
const getDislikeStrength = (rating: number): number => (MIN_LIKED_RATING - rating) / 2.5

/** `history` is ordered newest first. Only liked entries age other seeds, so a low rating raises no score. */
export const createTasteSeeds = (history: HistoryEntry[]): TasteSeeds => {
	const recentSeeds: TasteSeed[] = []
	const lovedSeeds: TasteSeed[] = []
	const dislikedSeeds: TasteSeed[] = []
	for (const { titleIndex, rating, isSeen } of history) {
		const age = lovedSeeds.length
		if (age === MAX_LOVED_AGE) break
		const isLiked = rating >= MIN_LIKED_RATING
		if (isLiked) lovedSeeds.push({ titleIndex, isSeen, weight: getLongTermDecay(age) * getLoveStrength(rating) })
		if (age >= MAX_SEED_COUNT) continue
		if (isLiked) recentSeeds.push({ titleIndex, isSeen, weight: getShortTermDecay(age) * getLikeStrength(rating) })
		else dislikedSeeds.push({ titleIndex, isSeen, weight: getShortTermDecay(age) * getDislikeStrength(rating) })
	}
	return {
		recentSeeds,
		lovedSeeds: lovedSeeds.sort((left, right) => right.weight - left.weight).slice(0, MAX_SEED_COUNT),
		dislikedSeeds
	}
}
