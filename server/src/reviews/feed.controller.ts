import { Controller, Get, Query } from '@nestjs/common'
import { type FeedItem, feedPageSchema, type FeedQuery, feedQuerySchema, type Page } from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { ReviewsService } from './reviews.service.ts'

@Controller('feed')
export class FeedController {
	constructor(private readonly reviews: ReviewsService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'Published reviews, newest first', response: feedPageSchema })
	listFeed(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: feedQuerySchema }) query: FeedQuery
	): Promise<Page<FeedItem>> {
		return this.reviews.listFeed(user, query)
	}
}
