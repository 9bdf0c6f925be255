import { Injectable } from '@nestjs/common'
import { BRACKET_SIZE, type Country, type JourneyTitle, type Mood, type RecommendedTitle } from '@sahra/contract'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { AvailabilityService } from '../listings/availability.service.ts'
import { addMilliseconds, Clock, DAY_MS } from '../platform/clock.ts'
import { Recommender } from '../recommendations/ranking/recommender.ts'
import type { Viewer } from '../recommendations/ranking/viewer.ts'
import { RecommendationsService } from '../recommendations/recommendations.service.ts'
import { ViewerLoader } from '../recommendations/viewer.loader.ts'
import { ReviewsService } from '../reviews/reviews.service.ts'
import { listMoodFlags, selectCandidates } from './candidates.ts'
import type { JourneyRunEntity } from './journey-run.entity.ts'
import { listLoserIds, seedBracket } from './run-rules.ts'

const LOSER_DEMOTION_MS = 7 * DAY_MS
const MAX_RECENT_RUN_COUNT = 200
const MAX_REVIEWS_PER_TITLE = 3

const RECENT_RUNS_QUERY = `
	SELECT candidates, picks FROM journey_runs WHERE user_id = $1 AND started_at > $2 AND picks <> '{}'
	ORDER BY started_at DESC LIMIT ${MAX_RECENT_RUN_COUNT}`

const SYNOPSES_QUERY = `
	SELECT synopsis_ar AS "synopsisAr", synopsis_en AS "synopsisEn"
	FROM unnest($1::bigint[]) WITH ORDINALITY AS requested(id, position) JOIN titles USING (id) ORDER BY position`

/** What the choice of candidates depends on. */
export interface CandidateContext {
	viewer: Viewer
	recentLoserIds: Set<string>
}

/** Chooses and describes the titles of a journey. */
@Injectable()
export class JourneyTitlesService {
	constructor(
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore,
		private readonly recommender: Recommender,
		private readonly viewers: ViewerLoader,
		private readonly recommendations: RecommendationsService,
		private readonly reviews: ReviewsService,
		private readonly availability: AvailabilityService,
		private readonly clock: Clock
	) {}

	/** Counts the titles that `mood` offers in `country` to a user who has watched nothing, without nearest moods. */
	countCandidates(mood: Mood, country: Country): number {
		return this.recommender.columns.countTitles(listMoodFlags(mood, country))
	}

	async loadContext(user: AuthenticatedUser): Promise<CandidateContext> {
		const since = addMilliseconds(this.clock.now(), -LOSER_DEMOTION_MS)
		const [viewer, recentRuns] = await Promise.all([
			this.viewers.loadViewer(user),
			this.statements.query<Pick<JourneyRunEntity, 'candidates' | 'picks'>[]>(RECENT_RUNS_QUERY, [user.id, since])
		])
		return { viewer, recentLoserIds: new Set(recentRuns.flatMap(listLoserIds)) }
	}

	/** Returns the candidates of a new run in bracket order, or null when too few titles qualify. */
	selectBracket(
		{ viewer, recentLoserIds }: CandidateContext,
		{ mood, filters }: Pick<JourneyRunEntity, 'mood' | 'filters'>
	): RecommendedTitle[] | null {
		const ranking = this.recommender.createRanking(viewer)
		const query = { mood, filters, recentLoserIds, count: BRACKET_SIZE, excludedTitleIds: [] }
		const titles = selectCandidates(this.catalogue.titles, ranking, query)
		return titles.length < BRACKET_SIZE ? null : this.recommendations.explainTitles(ranking, seedBracket(titles))
	}

	/** Returns the id of the best title that has never been in `run`. */
	findReplacementId({ viewer, recentLoserIds }: CandidateContext, run: JourneyRunEntity): string | undefined {
		const excludedTitleIds = [...run.candidates, ...run.swappedTitleIds].map(
			titleId => this.catalogue.findTitle(titleId)?.id ?? titleId
		)
		const query = { mood: run.mood, filters: run.filters, recentLoserIds, count: 1, excludedTitleIds }
		return selectCandidates(this.catalogue.titles, this.recommender.createRanking(viewer), query).at(0)?.id
	}

	/** Describes the candidates of a stored run. A title merged since the start keeps the id that the run knows. */
	async loadTitles(user: AuthenticatedUser, titleIds: string[]): Promise<JourneyTitle[]> {
		const titles = await Promise.all(titleIds.map(titleId => this.catalogue.requireTitle(titleId)))
		const ranking = this.recommender.createRanking(await this.viewers.loadViewer(user))
		const journeyTitles = await this.addDetails(user, this.recommendations.explainTitles(ranking, titles))
		return journeyTitles.map((title, position) => ({ ...title, id: titleIds[position] }))
	}

	async addDetails(user: AuthenticatedUser, titles: RecommendedTitle[]): Promise<JourneyTitle[]> {
		const titleIds = titles.map(title => title.id)
		const [synopses, reviews, offers] = await Promise.all([
			this.statements.query<Pick<JourneyTitle, 'synopsisAr' | 'synopsisEn'>[]>(SYNOPSES_QUERY, [titleIds]),
			this.reviews.listTitleReviews(user, titleIds, MAX_REVIEWS_PER_TITLE),
			this.availability.listOffers(titleIds, user.country, user.serviceIds)
		])
		return titles.map((title, position) =>
			Object.assign({}, title, synopses[position], {
				reviews: reviews.filter(review => review.titleId === title.id),
				offers: offers.filter(offer => offer.titleId === title.id)
			})
		)
	}
}
