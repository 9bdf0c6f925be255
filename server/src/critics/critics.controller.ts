import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common'
import {
	createPageSchema,
	type Critic,
	type CriticProfile,
	criticProfileSchema,
	criticSchema,
	type FollowParams,
	followParamsSchema,
	type IdParams,
	idParamsSchema,
	type Page,
	type PageQuery,
	pageQuerySchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { CriticsService } from './critics.service.ts'

@Controller()
export class CriticsController {
	constructor(private readonly critics: CriticsService) {}

	@Get('critics')
	@Endpoint({ access: 'user', summary: 'Critics, highest agreement first', response: createPageSchema(criticSchema) })
	listCritics(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: pageQuerySchema }) query: PageQuery
	): Promise<Page<Critic>> {
		return this.critics.listCritics(user, query)
	}

	@Get('critics/:id')
	@Endpoint({ access: 'user', summary: 'A critic with a page of their reviews', response: criticProfileSchema })
	getProfile(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Query({ schema: pageQuerySchema }) query: PageQuery
	): Promise<CriticProfile> {
		return this.critics.getProfile(user, id, query)
	}

	@Put('follows/:criticId')
	@Endpoint({ access: 'user', summary: 'Follow a critic' })
	followCritic(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: followParamsSchema }) { criticId }: FollowParams
	): Promise<void> {
		return this.critics.followCritic(user.id, criticId)
	}

	@Delete('follows/:criticId')
	@Endpoint({ access: 'user', summary: 'Stop following a critic' })
	unfollowCritic(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: followParamsSchema }) { criticId }: FollowParams
	): Promise<void> {
		return this.critics.unfollowCritic(user.id, criticId)
	}
}
