import { Injectable } from '@nestjs/common'
import type { Page, Taste, TitleSummary } from '@sahra/contract'
import { zip } from 'es-toolkit/array'
import { LRUCache } from 'lru-cache'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { HOUR_MS } from '../platform/clock.ts'
import { TopList } from '../recommendations/ranking/top-list.ts'
import { computeTaste } from './taste.ts'

const TOP_TITLE_COUNT = 4
const MIN_TOP_TITLE_RATING = 3.5
const DECK_SIZE = 100
/** The number of titles kept from each ranking: Arabic-language titles, and all others. */
const WELL_KNOWN_TITLE_COUNT = 500

@Injectable()
export class TasteService {
	private wellKnownTitles: CatalogueTitle[] | null = null
	/** Counting scans every entry, so an expired result is served while it is refreshed. */
	private readonly viewerCountCache = new LRUCache<'all', Map<string, number>>({
		max: 1,
		ttl: HOUR_MS,
		allowStale: true,
		fetchMethod: () => this.countViewers()
	})

	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore
	) {
		catalogue.addListener(() => (this.wellKnownTitles = null))
	}

	async getTaste(user: AuthenticatedUser): Promise<Taste> {
		const rows = await this.dataSource.query<{ titleId: string; rating: number | null }[]>(
			`SELECT title_id AS "titleId", rating FROM library_entries
			WHERE user_id = $1 AND (watched OR rating IS NOT NULL)
			ORDER BY rating DESC NULLS LAST, favourite DESC, liked DESC, title_id`,
			[user.id]
		)
		const samples = rows.flatMap(({ titleId, rating }) => {
			const title = this.catalogue.findTitle(titleId)
			return title ? [{ title, rating }] : []
		})
		const topSamples = samples.slice(0, TOP_TITLE_COUNT).filter(({ rating }) => (rating ?? 0) >= MIN_TOP_TITLE_RATING)
		return { ...computeTaste(samples), topTitles: topSamples.map(({ title }) => mapTitleSummary(title, user.country)) }
	}

	/** Lists well-known titles that the user has not watched, rated or dismissed. */
	async listDeck(user: AuthenticatedUser): Promise<Page<TitleSummary>> {
		const rows = await this.dataSource.query<{ titleId: string }[]>(
			`SELECT title_id AS "titleId" FROM library_entries
			WHERE user_id = $1 AND (watched OR rating IS NOT NULL OR not_interested)`,
			[user.id]
		)
		const excludedIds = new Set(rows.map(row => row.titleId))
		const viewerCounts = await this.viewerCountCache.forceFetch('all')
		this.wellKnownTitles ??= this.rankWellKnownTitles(viewerCounts)
		const titles = this.wellKnownTitles.filter(title => !excludedIds.has(title.id)).slice(0, DECK_SIZE)
		return { items: titles.map(title => mapTitleSummary(title, user.country)), nextCursor: null }
	}

	/** Ranks by viewers plus critics, and alternates Arabic-language titles with the others. */
	private rankWellKnownTitles(viewerCounts: Map<string, number>): CatalogueTitle[] {
		const { titles } = this.catalogue
		const arabicRanking = new TopList(WELL_KNOWN_TITLE_COUNT)
		const otherRanking = new TopList(WELL_KNOWN_TITLE_COUNT)
		for (const { index, id, isRemoved, originalLanguage, scores } of titles) {
			const ranking = originalLanguage === 'ar' ? arabicRanking : otherRanking
			if (!isRemoved) ranking.add(index, (viewerCounts.get(id) ?? 0) + scores.length)
		}
		return zip(...[arabicRanking, otherRanking].map(({ items }) => items.map(({ index }) => titles[index])))
			.flat()
			.filter(Boolean)
	}

	private async countViewers(): Promise<Map<string, number>> {
		const rows = await this.dataSource.query<{ titleId: string; viewerCount: number }[]>(
			`SELECT title_id AS "titleId", count(*)::int AS "viewerCount" FROM library_entries
			WHERE watched GROUP BY title_id ORDER BY 2 DESC LIMIT 10000`
		)
		this.wellKnownTitles = null
		return new Map(rows.map(row => [row.titleId, row.viewerCount]))
	}
}
