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
import { DataSource } from 'typeorm'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor } from '../http/cursor.ts'

const REVIEW_COLUMNS = `id, critic_id AS "criticId", title_id AS "titleId", score, one_liner_ar AS "oneLinerAr",
	one_liner_en AS "oneLinerEn", video_url AS "videoUrl", published_at AS "publishedAt"`

const createPageQuery = (criticCondition: string): string => `
	SELECT ${REVIEW_COLUMNS} FROM reviews
	WHERE status = 'published' AND ${criticCondition} AND (published_at, id) < ($1, $2)
		AND title_id NOT IN (SELECT id FROM titles WHERE removed_at IS NOT NULL)
	ORDER BY published_at DESC, id DESC LIMIT $3`

const ALL_CRITICS_QUERY = createPageQuery('true')

/** Reads one page per critic from the index and merges them, so that the cost is independent of the page depth. */
const SELECTED_CRITICS_QUERY = `
	SELECT review.* FROM unnest($4::bigint[]) AS selected(critic_id),
		LATERAL (${createPageQuery('reviews.critic_id = selected.critic_id')}) AS review
	ORDER BY "publishedAt" DESC, id DESC LIMIT $3`

const positionSchema = z.tuple([timestampSchema, idSchema])

type ReviewRow = Omit<Review, 'critic' | 'followed' | 'publishedAt'> & { publishedAt: Date }

@Injectable()
export class ReviewsService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore
	) {}

	listFeed(user: AuthenticatedUser, query: FeedQuery): Promise<Page<FeedItem>> {
		return this.listReviewPage(user, query.followed ? user.followedCriticIds : null, query)
	}

	/** Lists published reviews, newest first. A null `criticIds` selects every critic. */
	async listReviewPage(
		user: AuthenticatedUser,
		criticIds: string[] | null,
		{ cursor, limit }: PageQuery
	): Promise<Page<FeedItem>> {
		const position = cursor ? decodeCursor(positionSchema, cursor) : ['infinity', '0']
		const rows = await (criticIds
			? this.dataSource.query<ReviewRow[]>(SELECTED_CRITICS_QUERY, [...position, limit + 1, criticIds])
			: this.dataSource.query<ReviewRow[]>(ALL_CRITICS_QUERY, [...position, limit + 1]))
		const page = createPage(rows, limit, row => [row.publishedAt, row.id])
		const items: FeedItem[] = []
		for (const row of page.items) {
			const title = mapTitle(await this.catalogue.requireTitle(row.titleId), user.country)
			items.push({ ...(await this.mapReview(user, row)), title })
		}
		return { items, nextCursor: page.nextCursor }
	}

	/** Lists the published reviews of `titleIds`: followed critics first, then newest first. */
	async listTitleReviews(user: AuthenticatedUser, titleIds: string[]): Promise<Review[]> {
		const rows = await this.dataSource.query<ReviewRow[]>(
			`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE title_id = ANY($1) AND status = 'published'
			ORDER BY critic_id = ANY($2) DESC, published_at DESC, id DESC`,
			[titleIds, user.followedCriticIds]
		)
		return Promise.all(rows.map(row => this.mapReview(user, row)))
	}

	private async mapReview(user: AuthenticatedUser, row: ReviewRow): Promise<Review> {
		const critic = await this.catalogue.requireCritic(row.criticId)
		return {
			...row,
			publishedAt: row.publishedAt.toISOString(),
			critic: critic.summary,
			followed: user.followedCriticIds.includes(row.criticId)
		}
	}
}
