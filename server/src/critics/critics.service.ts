import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { Critic, CriticProfile, Page, PageQuery } from '@sahra/contract'
import { Repository } from 'typeorm'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueCritic, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'
import { Clock } from '../platform/clock.ts'
import { ReviewsService } from '../reviews/reviews.service.ts'
import { computeAgreement, type SharedTitle } from './agreement.ts'
import { FollowEntity } from './follow.entity.ts'

/** One row of index-aligned arrays, which parses several times faster than a row per rating. */
const RATINGS_QUERY = `
	SELECT coalesce(json_agg(title_id), '[]') AS "titleIds", json_agg(rating) AS ratings
	FROM library_entries WHERE user_id = $1 AND rating IS NOT NULL`

interface RatingsRow {
	titleIds: number[]
	ratings: number[]
}

const compareByAgreement = (first: Critic, second: Critic): number =>
	(second.agreement.percent ?? -1) - (first.agreement.percent ?? -1) || second.reviewCount - first.reviewCount

@Injectable()
export class CriticsService {
	private readonly reviewCountsByCriticId = new Map<string, number>()

	constructor(
		@InjectRepository(FollowEntity) private readonly follows: Repository<FollowEntity>,
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore,
		private readonly reviews: ReviewsService,
		private readonly clock: Clock
	) {
		catalogue.addListener(changes => {
			for (const { previous, current } of changes) {
				if (previous) this.adjustReviewCounts(previous, -1)
				this.adjustReviewCounts(current, 1)
			}
		})
	}

	/** Lists critics, verified Experts and anyone the user follows, highest agreement first. */
	async listCritics(user: AuthenticatedUser, { cursor, limit }: PageQuery): Promise<Page<Critic>> {
		const offset = cursor ? decodeCursor(z.int().min(0), cursor) : 0
		const sharedTitles = await this.groupSharedTitlesByCritic(user, [...this.catalogue.criticsById.keys()])
		const critics = [...this.catalogue.criticsById.values()]
			.map(critic => this.mapCritic(user, critic, sharedTitles))
			.filter(critic => !critic.isExpertUser || critic.isVerifiedExpert || critic.followed)
			.sort(compareByAgreement)
		return createPage(critics.slice(offset), limit, () => offset + limit)
	}

	async getProfile(user: AuthenticatedUser, criticId: string, query: PageQuery): Promise<CriticProfile> {
		const critic = await this.catalogue.requireCritic(criticId)
		const [sharedTitles, page] = await Promise.all([
			this.groupSharedTitlesByCritic(user, [criticId]),
			this.reviews.listReviewPage(user, [criticId], query)
		])
		return { ...page, critic: this.mapCritic(user, critic, sharedTitles) }
	}

	async followCritic(userId: string, criticId: string): Promise<void> {
		await this.follows
			.createQueryBuilder()
			.insert()
			.values({ userId, criticId, createdAt: this.clock.now() })
			.orIgnore()
			.execute()
	}

	async unfollowCritic(userId: string, criticId: string): Promise<void> {
		await this.follows.delete({ userId, criticId })
	}

	private async groupSharedTitlesByCritic(
		user: AuthenticatedUser,
		criticIds: string[]
	): Promise<Map<string, SharedTitle[]>> {
		const [{ titleIds, ratings }] = await this.statements.query<[RatingsRow]>(RATINGS_QUERY, [user.id])
		const titleIndexes = await this.catalogue.requireTitleIndexes(titleIds)
		const sharedTitlesByCriticId = new Map(criticIds.map(criticId => [criticId, [] as SharedTitle[]]))
		for (const [position, titleIndex] of titleIndexes.entries()) {
			for (const { criticId, score } of this.catalogue.titles[titleIndex].scores) {
				sharedTitlesByCriticId.get(criticId)?.push({ score, stars: ratings[position] })
			}
		}
		return sharedTitlesByCriticId
	}

	private mapCritic(
		user: AuthenticatedUser,
		{ summary, bioAr, bioEn, channelUrl }: CatalogueCritic,
		sharedTitlesByCriticId: Map<string, SharedTitle[]>
	): Critic {
		return {
			bioAr,
			bioEn,
			channelUrl,
			reviewCount: this.reviewCountsByCriticId.get(summary.id) ?? 0,
			followed: user.followedCriticIds.includes(summary.id),
			agreement: computeAgreement(sharedTitlesByCriticId.get(summary.id) ?? []),
			...summary
		}
	}

	private adjustReviewCounts(title: CatalogueTitle, delta: 1 | -1): void {
		if (title.isRemoved) return
		for (const { criticId } of title.scores) {
			this.reviewCountsByCriticId.set(criticId, (this.reviewCountsByCriticId.get(criticId) ?? 0) + delta)
		}
	}
}
