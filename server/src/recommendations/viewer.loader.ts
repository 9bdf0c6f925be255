import { Injectable } from '@nestjs/common'
import { LRUCache } from 'lru-cache'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { getLocalDate } from './local-date.ts'
import { MIN_LIKED_RATING } from './model/taste-model.ts'
import { createViewerTaste, type HistoryEntry, type Viewer, type ViewerTaste } from './ranking/viewer.ts'

const MAX_CACHE_BYTES = 16 * 1024 * 1024
/** Estimates of heap use. */
const CACHE_ENTRY_BYTES = 600
const SEED_BYTES = 80

/** One row of index-aligned arrays, newest first, which parses several times faster than a row per entry. */
const HISTORY_QUERY = `
	SELECT json_agg(title_id) AS "titleIds", json_agg(rating) AS ratings, json_agg(is_seen) AS "seenFlags",
		json_agg(not_interested) AS "notInterestedFlags",
		(max(occurred_at) FILTER (WHERE rating >= ${MIN_LIKED_RATING}))::date - date 'epoch' AS "lastLikedDay"
	FROM (SELECT * FROM taste_signals WHERE user_id = $1 ORDER BY occurred_at DESC NULLS LAST, title_id DESC) AS history`

interface HistoryColumns {
	/** Null when the library is empty. */
	titleIds: number[] | null
	ratings: (number | null)[]
	seenFlags: boolean[]
	notInterestedFlags: boolean[]
	lastLikedDay: number | null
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
		private readonly dataSource: DataSource,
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
		const [columns] = await this.dataSource.query<[HistoryColumns]>(HISTORY_QUERY, [userId])
		const history: HistoryEntry[] = []
		for (const [position, titleId] of (columns.titleIds ?? []).map(String).entries()) {
			const title = this.catalogue.findTitle(titleId) ?? (await this.catalogue.requireTitle(titleId))
			history.push({
				titleIndex: title.index,
				rating: columns.ratings[position],
				isSeen: columns.seenFlags[position],
				isNotInterested: columns.notInterestedFlags[position]
			})
		}
		return createViewerTaste(history, columns.lastLikedDay)
	}
}
