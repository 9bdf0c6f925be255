import { setImmediate } from 'node:timers/promises'
import { Injectable } from '@nestjs/common'
import { COUNTRIES, type Dashboard, MOODS } from '@sahra/contract'
import { cartesianProduct } from 'es-toolkit/array'
import { DataSource, IsNull, LessThan, Not, Or } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { JourneyTitlesService } from '../../journeys/journey-titles.service.ts'
import { FeedSourceEntity } from '../../listings/feeds/feed-source.entity.ts'
import { addMilliseconds, Clock, HOUR_MS } from '../../platform/clock.ts'
import { EXPERT_ACCOUNTS, MODERATED_COMMENTS } from '../moderation/moderation-lists.ts'
import { UNTRANSLATED_CRITIC } from '../resources/critics.resource.ts'
import { UNTRANSLATED_REVIEW } from '../resources/reviews.resource.ts'
import { UNTRANSLATED_TITLE } from '../resources/titles.resource.ts'

/** One daily refresh, plus time for its retries. */
export const STALE_FEED_AGE_MS = 36 * HOUR_MS

const TASK_COUNTS_QUERY = `
	SELECT (SELECT count(*)::int FROM (${EXPERT_ACCOUNTS.sql}) AS experts WHERE status = 'pending') AS "pendingExperts",
		(SELECT count(*)::int FROM (${MODERATED_COMMENTS.sql}) AS comments WHERE status = 'reported') AS "reportedComments",
		(SELECT count(*)::int FROM reviews WHERE status = 'draft') AS "draftReviews",
		(SELECT count(*)::int FROM titles WHERE ${UNTRANSLATED_TITLE}) AS "untranslatedTitles",
		(SELECT count(*)::int FROM reviews WHERE ${UNTRANSLATED_REVIEW}) AS "untranslatedReviews",
		(SELECT count(*)::int FROM critics WHERE ${UNTRANSLATED_CRITIC}) AS "untranslatedCritics"`

const UNMATCHED_FILMS_QUERY = `
	SELECT (SELECT name FROM letterboxd_unmatched_items WHERE folded_name = film.folded_name LIMIT 1), year, "userCount"
	FROM (
		SELECT folded_name, year, count(*)::int AS "userCount" FROM letterboxd_unmatched_items
		GROUP BY folded_name, year ORDER BY "userCount" DESC, folded_name LIMIT 10
	) AS film`

@Injectable()
export class DashboardService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		private readonly journeyTitles: JourneyTitlesService,
		private readonly clock: Clock
	) {}

	async getDashboard(): Promise<Dashboard> {
		const [[taskCounts], unmatchedFilms, staleFeeds, candidateCounts] = await Promise.all([
			this.dataSource.query<[Dashboard['taskCounts']]>(TASK_COUNTS_QUERY),
			this.dataSource.query<Dashboard['unmatchedFilms']>(UNMATCHED_FILMS_QUERY),
			this.listStaleFeeds(),
			this.countCandidates()
		])
		return {
			isCatalogueEmpty: this.catalogue.titles.length === 0,
			taskCounts,
			candidateCounts,
			staleFeeds,
			unmatchedFilms
		}
	}

	/** Each count scans every title, so the event loop is released between counts. */
	private async countCandidates(): Promise<Dashboard['candidateCounts']> {
		const cells: Dashboard['candidateCounts'] = []
		for (const [mood, country] of cartesianProduct(MOODS, COUNTRIES)) {
			await setImmediate()
			cells.push({ mood, country, count: this.journeyTitles.countCandidates(mood, country) })
		}
		return cells
	}

	private async listStaleFeeds(): Promise<Dashboard['staleFeeds']> {
		const staleBefore = addMilliseconds(this.clock.now(), -STALE_FEED_AGE_MS)
		const sources = await this.dataSource.manager.find(FeedSourceEntity, {
			where: [
				{ isEnabled: true, lastError: Not(IsNull()) },
				{ isEnabled: true, lastSuccessAt: Or(IsNull(), LessThan(staleBefore)) }
			],
			order: { name: 'ASC' }
		})
		return sources.map(({ id, name, lastError, lastSuccessAt }) => ({
			id,
			name,
			lastError,
			lastSuccessAt: lastSuccessAt?.toISOString() ?? null
		}))
	}
}
