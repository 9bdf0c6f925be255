import { uniqBy } from 'es-toolkit/array'
import { type EntityManager, In } from 'typeorm'
import { CriticEntity } from '../../server/src/catalogue/critic.entity.ts'
import { FollowEntity } from '../../server/src/critics/follow.entity.ts'
import { LibraryEntryEntity } from '../../server/src/library/library-entry.entity.ts'
import { UserEntity } from '../../server/src/users/user.entity.ts'
import { readDemoReviews } from './data-files.ts'
import { addDays } from './dates.ts'
import { shuffleByHash } from './sampling.ts'

/** Critics and titles are named by externalId. */
export interface DemoTaste {
	criticIds: string[]
	serviceIds: string[]
	favouriteTitleIds: string[]
}

interface DemoLibraryEntry {
	externalId: string
	/** False for a watchlist entry. */
	watched: boolean
	addedAt: Date
	rating: number | null
	liked: boolean
	favourite: boolean
}

const WATCHED_COUNT = 36
const WATCHLIST_COUNT = 12
const DAYS_BETWEEN_ENTRIES = 6
const MAX_RATING = 5
const MIN_LIKED_RATING = 4.5
const MIN_WATCHLIST_SCORE = 8
/** Every Nth watched title is left unrated. */
const UNRATED_INTERVAL = 7

const convertScoreToRating = (score: string): number => Math.floor(Number(score)) / 2

/** Builds a library from the reviews of the followed critics, so that its ratings express a coherent taste. */
function createLibraryEntries({ criticIds, favouriteTitleIds }: DemoTaste, now: Date): DemoLibraryEntry[] {
	const followedReviews = readDemoReviews().filter(
		review => criticIds.includes(review.criticId) && !favouriteTitleIds.includes(review.externalId)
	)
	const reviews = uniqBy(
		shuffleByHash(followedReviews, review => `${review.externalId} ${review.criticId} library`),
		review => review.externalId
	)

	const getEntryDate = (index: number): Date => addDays(now, -1 - index * DAYS_BETWEEN_ENTRIES)
	const viewings = [
		...reviews.slice(0, WATCHED_COUNT).map(({ externalId, score }, index) => ({
			externalId,
			rating: (index + 1) % UNRATED_INTERVAL === 0 ? null : convertScoreToRating(score)
		})),
		...favouriteTitleIds.map(externalId => ({ externalId, rating: MAX_RATING }))
	]
	const watchedEntries = viewings.map(({ externalId, rating }, index) => ({
		externalId,
		watched: true,
		addedAt: getEntryDate(index),
		rating,
		liked: rating !== null && rating >= MIN_LIKED_RATING,
		favourite: favouriteTitleIds.includes(externalId)
	}))
	const watchlistEntries = reviews
		.slice(WATCHED_COUNT)
		.filter(review => Number(review.score) >= MIN_WATCHLIST_SCORE)
		.slice(0, WATCHLIST_COUNT)
		.map(({ externalId }, index) => ({
			externalId,
			watched: false,
			addedAt: getEntryDate(index),
			rating: null,
			liked: false,
			favourite: false
		}))
	return [...watchedEntries, ...watchlistEntries]
}

async function insertLibraryEntries(
	manager: EntityManager,
	userId: string,
	entries: DemoLibraryEntry[]
): Promise<void> {
	await manager.query(
		`INSERT INTO library_entries (user_id, title_id, watched, rating, liked, on_watchlist, favourite,
			watched_at, rated_at, liked_at, watchlisted_at)
		SELECT $1, titles.id, watched, rating, liked, NOT watched, favourite,
			CASE WHEN watched THEN "addedAt" END,
			CASE WHEN rating IS NOT NULL THEN "addedAt" END,
			CASE WHEN liked THEN "addedAt" END,
			CASE WHEN NOT watched THEN "addedAt" END
		FROM jsonb_to_recordset($2) AS entries(
			"externalId" text, watched boolean, "addedAt" timestamptz, rating real, liked boolean, favourite boolean)
		JOIN titles ON titles.external_id = entries."externalId"`,
		[userId, JSON.stringify(entries)]
	)
}

/** Gives `userId` follows, services and a library, unless they have a library or the demo critics are absent. */
export async function createDemoActivity(manager: EntityManager, userId: string, taste: DemoTaste): Promise<void> {
	const critics = await manager.findBy(CriticEntity, { externalId: In(taste.criticIds) })
	if (critics.length === 0 || (await manager.existsBy(LibraryEntryEntity, { userId }))) return

	const follows = critics.map(critic => ({ userId, criticId: critic.id }))
	await manager.upsert(FollowEntity, follows, ['userId', 'criticId'])
	await manager.update(UserEntity, userId, { serviceIds: taste.serviceIds })
	await insertLibraryEntries(manager, userId, createLibraryEntries(taste, new Date()))
}
