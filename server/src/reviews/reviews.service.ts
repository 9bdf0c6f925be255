import { Injectable } from '@nestjs/common'
import {
	type FeedItem,
	type FeedQuery,
	idSchema,
	type Page,
	type PageQuery,
	type Review,
	timestampSchema
} from '@sahra/contract'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'
import {
	ALL_CRITICS_PAGE_QUERY,
	CRITICS_AND_EXPERTS_PAGE_QUERY,
	CRITICS_PAGE_QUERY,
	TITLE_EXPERT_SCORES_QUERY,
	TITLE_REVIEWS_QUERY
} from './review.queries.ts'

const positionSchema = z.tuple([timestampSchema, idSchema])

type ReviewRow = Omit<Review, 'critic' | 'followed' | 'publishedAt'> & { publishedAt: Date }

@Injectable()
export class ReviewsService {
	constructor(
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore
	) {}

	listFeed(user: AuthenticatedUser, query: FeedQuery): Promise<Page<FeedItem>> {
		return this.listReviewPage(user, query.followed ? user.followedCriticIds : null, query)
	}

	/** Lists the reviews and Expert scores of `criticIds`, newest first. Null selects all reviews and no Expert scores. */
	async listReviewPage(
		user: AuthenticatedUser,
		criticIds: string[] | null,
		{ cursor, limit }: PageQuery
	): Promise<Page<FeedItem>> {
		const position = cursor ? decodeCursor(positionSchema, cursor) : ['infinity', '0']
		const rows = await this.queryPageRows(user.id, criticIds, [...position, limit + 1])
		const page = createPage(rows, limit, row => [row.publishedAt, row.id])
		const items: FeedItem[] = []
		for (const row of page.items) {
			const title = mapTitle(await this.catalogue.requireTitle(row.titleId), user.country)
			items.push(Object.assign(await this.mapReview(user, row), { title }))
		}
		return { items, nextCursor: page.nextCursor }
	}

	/** Lists up to `limitPerTitle` published reviews of each title: followed critics first, then newest first. */
	async listTitleReviews(user: AuthenticatedUser, titleIds: string[], limitPerTitle?: number): Promise<Review[]> {
		const parameters = [titleIds, user.followedCriticIds, limitPerTitle]
		const rows = await this.statements.query<ReviewRow[]>(TITLE_REVIEWS_QUERY, parameters)
		return Promise.all(rows.map(row => this.mapReview(user, row)))
	}

	async listTitleExpertScores(user: AuthenticatedUser, titleId: string): Promise<Review[]> {
		const parameters = [titleId, user.followedCriticIds, user.id]
		const rows = await this.statements.query<ReviewRow[]>(TITLE_EXPERT_SCORES_QUERY, parameters)
		return Promise.all(rows.map(row => this.mapReview(user, row)))
	}

	private queryPageRows(userId: string, criticIds: string[] | null, pageParameters: unknown[]): Promise<ReviewRow[]> {
		if (!criticIds) return this.statements.query(ALL_CRITICS_PAGE_QUERY, pageParameters)
		const expertIds = criticIds.filter(criticId => this.catalogue.criticsById.get(criticId)?.summary.isExpertUser)
		return expertIds.length === 0
			? this.statements.query(CRITICS_PAGE_QUERY, [...pageParameters, criticIds])
			: this.statements.query(CRITICS_AND_EXPERTS_PAGE_QUERY, [...pageParameters, criticIds, expertIds, userId])
	}

	private async mapReview(user: AuthenticatedUser, row: ReviewRow): Promise<Review> {
		const critic = await this.catalogue.requireCritic(row.criticId)
		return {
			id: row.id,
			criticId: row.criticId,
			titleId: row.titleId,
			score: row.score,
			oneLinerAr: row.oneLinerAr,
			oneLinerEn: row.oneLinerEn,
			videoUrl: row.videoUrl,
			expertScore: row.expertScore,
			publishedAt: row.publishedAt.toISOString(),
			critic: critic.summary,
			followed: user.followedCriticIds.includes(row.criticId)
		}
	}
}
