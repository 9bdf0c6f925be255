import { Injectable } from '@nestjs/common'
import { LRUCache } from 'lru-cache'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { getLocalDate } from './local-date.ts'
import { MIN_LIKED_RATING } from './model/taste-model.ts'
import { getEpochDay } from './ranking/formula.ts'
import { createViewerTaste, type HistoryEntry, type Viewer, type ViewerTaste } from './ranking/viewer.ts'

const MAX_CACHE_BYTES = 16 * 1024 * 1024
/** Estimates of heap use. An entry's includes its share of the seeds. */
const LIBRARY_BYTES = 800
const ENTRY_BYTES = 200

/** One row of index-aligned arrays, which parses several times faster than a row per entry. */
const CHANGED_ENTRIES_QUERY = `
	SELECT json_agg(title_id) AS "titleIds", json_agg(rating) AS ratings, json_agg(is_seen) AS "seenFlags",
		json_agg(not_interested) AS "notInterestedFlags",
		json_agg(coalesce(date_part('epoch', occurred_at) * 1000, 0)::bigint) AS "timesMs"
	FROM taste_signals WHERE user_id = $1 AND version > $2`

interface EntryColumns {
	/** Null when no entry changed. */
	titleIds: number[] | null
	ratings: (number | null)[]
	seenFlags: boolean[]
	notInterestedFlags: boolean[]
	timesMs: number[]
}

interface DatedEntry extends HistoryEntry {
	titleId: number
	/** 0 when the date is unknown. */
	timeMs: number
}

/** Reflects every change to a user's library up to `version`. */
interface CachedLibrary {
	version: number
	/** Newest first. */
	history: DatedEntry[]
	taste: ViewerTaste
}

export type ViewerAccount = Pick<
	AuthenticatedUser,
	'id' | 'country' | 'serviceIds' | 'followedCriticIds' | 'libraryVersion'
>

const createLibrary = (version: number, entries: DatedEntry[]): CachedLibrary => {
	const history = entries.toSorted((left, right) => right.timeMs - left.timeMs || right.titleId - left.titleId)
	const lastLikedMs = history.find(({ rating }) => rating !== null && rating >= MIN_LIKED_RATING)?.timeMs
	return { version, history, taste: createViewerTaste(history, lastLikedMs ? getEpochDay(lastLikedMs) : null) }
}

const EMPTY_LIBRARY = createLibrary(0, [])

@Injectable()
export class ViewerLoader {
	/** Every request reads the user's library version, so no process serves a stale library. */
	private readonly librariesByUserId = new LRUCache<string, CachedLibrary>({
		maxSize: MAX_CACHE_BYTES,
		sizeCalculation: ({ history }) => LIBRARY_BYTES + ENTRY_BYTES * history.length
	})

	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	async loadViewer({ id, libraryVersion, country, serviceIds, followedCriticIds }: ViewerAccount): Promise<Viewer> {
		const { taste } = await this.loadLibrary(id, Number(libraryVersion))
		return { country, serviceIds, followedCriticIds, today: getLocalDate(this.clock.now(), country).epochDay, ...taste }
	}

	private async loadLibrary(userId: string, version: number): Promise<CachedLibrary> {
		const cached = this.librariesByUserId.get(userId) ?? EMPTY_LIBRARY
		if (cached.version >= version) return cached

		const changedEntries = await this.loadChangedEntries(userId, cached.version)
		const changedTitleIds = new Set(changedEntries.map(entry => entry.titleId))
		const unchangedEntries = cached.history.filter(entry => !changedTitleIds.has(entry.titleId))
		const library = createLibrary(version, changedEntries.concat(unchangedEntries))
		this.librariesByUserId.set(userId, library)
		return library
	}

	private async loadChangedEntries(userId: string, afterVersion: number): Promise<DatedEntry[]> {
		const [columns] = await this.dataSource.query<[EntryColumns]>(CHANGED_ENTRIES_QUERY, [userId, afterVersion])
		const entries: DatedEntry[] = []
		for (const [position, titleId] of (columns.titleIds ?? []).entries()) {
			const title = this.catalogue.findTitle(String(titleId)) ?? (await this.catalogue.requireTitle(String(titleId)))
			entries.push({
				titleId,
				titleIndex: title.index,
				timeMs: columns.timesMs[position],
				rating: columns.ratings[position],
				isSeen: columns.seenFlags[position],
				isNotInterested: columns.notInterestedFlags[position]
			})
		}
		return entries
	}
}
