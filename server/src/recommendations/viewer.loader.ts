import { Injectable } from '@nestjs/common'
import { LRUCache } from 'lru-cache'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { getLocalDate } from './local-date.ts'
import { MIN_LIKED_RATING } from './model/taste-model.ts'
import { createTasteSeeds, MAX_LOVED_AGE, type Viewer, type ViewerTaste } from './ranking/viewer.ts'

const MAX_CACHE_BYTES = 4 * 1024 * 1024
/** Estimates of heap use. */
const CACHE_ENTRY_BYTES = 800
const SEED_BYTES = 80

/**
 * Selects the rated entries, newest first, up to the last one that can be a seed, and the ids of all excluded titles.
 * Both parts read only the index library_entries_history, and the first stops at the bound on liked_count.
 */
const HISTORY_QUERY = `
	SELECT coalesce(json_agg(title_id), '[]') AS "titleIds", json_agg(rating) AS ratings, json_agg(is_seen) AS "seenFlags",
		(max(occurred_at) FILTER (WHERE rating >= ${MIN_LIKED_RATING}) AT TIME ZONE 'UTC')::date - date 'epoch'
			AS "lastLikedDay",
		to_json(ARRAY(SELECT title_id FROM taste_signals WHERE user_id = $1 AND (is_seen OR not_interested)))
			AS "excludedTitleIds"
	FROM (
		SELECT *, count(*) FILTER (WHERE rating >= ${MIN_LIKED_RATING})
			OVER (ORDER BY occurred_at DESC NULLS LAST, title_id DESC ROWS UNBOUNDED PRECEDING) AS liked_count
		FROM taste_signals WHERE user_id = $1 AND rating IS NOT NULL
		ORDER BY occurred_at DESC NULLS LAST, title_id DESC
	) AS history
	WHERE liked_count <= ${MAX_LOVED_AGE}`

/** The first three arrays are index-aligned, which parses several times faster than a row per entry. */
interface HistoryRow {
	titleIds: number[]
	ratings: number[]
	seenFlags: boolean[]
	lastLikedDay: number | null
	excludedTitleIds: number[]
}

export type ViewerAccount = Pick<
	AuthenticatedUser,
	'id' | 'country' | 'serviceIds' | 'followedCriticIds' | 'libraryVersion'
>

const estimateBytes = ({ recentSeeds, lovedSeeds, dislikedSeeds, excludedIndexes }: ViewerTaste): number =>
	CACHE_ENTRY_BYTES +
	SEED_BYTES * (recentSeeds.length + lovedSeeds.length + dislikedSeeds.length) +
	excludedIndexes.byteLength

@Injectable()
export class ViewerLoader {
	/** The key includes the library version, which every request reads, so no process serves a stale entry. */
	private readonly tasteCache = new LRUCache<string, ViewerTaste>({
		maxSize: MAX_CACHE_BYTES,
		sizeCalculation: estimateBytes
	})

	constructor(
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	async loadViewer({ id, libraryVersion, country, serviceIds, followedCriticIds }: ViewerAccount): Promise<Viewer> {
		const cacheKey = `${id}:${libraryVersion}`
		const taste = this.tasteCache.get(cacheKey) ?? (await this.loadTaste(id))
		this.tasteCache.set(cacheKey, taste)
		return { country, serviceIds, followedCriticIds, today: getLocalDate(this.clock.now(), country).epochDay, ...taste }
	}

	private async loadTaste(userId: string): Promise<ViewerTaste> {
		const [row] = await this.statements.query<[HistoryRow]>(HISTORY_QUERY, [userId])
		const excludedIndexes = new Int32Array(await this.catalogue.requireTitleIndexes(row.excludedTitleIds))
		const titleIndexes = await this.catalogue.requireTitleIndexes(row.titleIds)
		const history = titleIndexes.map((titleIndex, position) => ({
			titleIndex,
			rating: row.ratings[position],
			isSeen: row.seenFlags[position]
		}))
		return { lastLikedDay: row.lastLikedDay, excludedIndexes, ...createTasteSeeds(history) }
	}
}
