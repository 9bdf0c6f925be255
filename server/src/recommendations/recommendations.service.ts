import { Injectable } from '@nestjs/common'
import type { Reason, RecommendedTitle, Slate } from '@sahra/contract'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { JourneyQuotaService } from '../journeys/journey-quota.service.ts'
import type { Ranking } from './ranking/ranking.ts'
import { Recommender } from './ranking/recommender.ts'
import { createReasonContext, type ReasonContext } from './reason-context.ts'
import { selectReasons } from './reasons.ts'
import { selectSlateRows, selectTopPicks } from './slate-rows.ts'
import { type ViewerAccount, ViewerLoader } from './viewer.loader.ts'

const mapRow = (
	titles: CatalogueTitle[],
	context: ReasonContext,
	preferredKind?: Reason['kind']
): RecommendedTitle[] => {
	const reasons = selectReasons(titles, context, preferredKind)
	return titles.map((title, position) =>
		Object.assign(mapTitle(title, context.viewer.country), { reason: reasons[position] })
	)
}

@Injectable()
export class RecommendationsService {
	constructor(
		private readonly catalogue: CatalogueStore,
		private readonly recommender: Recommender,
		private readonly viewers: ViewerLoader,
		private readonly quotas: JourneyQuotaService
	) {
		catalogue.addListener(changes => recommender.applyChanges(changes))
	}

	async getSlate(user: AuthenticatedUser): Promise<Slate> {
		const [viewer, journey] = await Promise.all([this.viewers.loadViewer(user), this.quotas.getStatus(user)])
		const ranking = this.recommender.createRanking(viewer)
		const rows = selectSlateRows(this.recommender, ranking)
		const context = createReasonContext(this.recommender, ranking, this.catalogue.criticsById)
		return {
			forYou: mapRow(rows.forYou, context),
			newOnStreaming: mapRow(rows.newOnStreaming, context, 'newOnService'),
			hiddenGems: mapRow(rows.hiddenGems, context, 'followedCritic'),
			followedCriticCount: user.followedCriticIds.length,
			journey
		}
	}

	/** Lists the `count` best titles for `user`, as For you would without the other rows. */
	async listTopPicks(user: ViewerAccount, count: number): Promise<RecommendedTitle[]> {
		const ranking = this.recommender.createRanking(await this.viewers.loadViewer(user))
		const titles = selectTopPicks(ranking, count).map(index => this.catalogue.titles[index])
		return this.explainTitles(ranking, titles)
	}

	/** Maps one row of `titles` to cards, each with its reason. */
	explainTitles(ranking: Ranking, titles: CatalogueTitle[]): RecommendedTitle[] {
		return mapRow(titles, createReasonContext(this.recommender, ranking, this.catalogue.criticsById))
	}
}
