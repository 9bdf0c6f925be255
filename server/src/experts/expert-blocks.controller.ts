import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common'
import {
	createPageSchema,
	type CriticSummary,
	criticSummarySchema,
	type IdParams,
	idParamsSchema,
	type Page,
	type PageQuery,
	pageQuerySchema,
	type User
} from '@sahra/contract'
import { CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { ExpertBlocksService } from './expert-blocks.service.ts'

@Controller('blocks')
export class ExpertBlocksController {
	constructor(private readonly blocks: ExpertBlocksService) {}

	@Get()
	@Endpoint({
		access: 'user',
		summary: 'The Experts you have blocked',
		response: createPageSchema(criticSummarySchema)
	})
	listBlockedExperts(
		@CurrentUser() user: User,
		@Query({ schema: pageQuerySchema }) query: PageQuery
	): Promise<Page<CriticSummary>> {
		return this.blocks.listBlockedExperts(user.id, query)
	}

	@Put(':id')
	@Endpoint({ access: 'user', summary: 'Block and unfollow an Expert, by critic id' })
	blockExpert(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<void> {
		return this.blocks.blockExpert(user.id, id)
	}

	@Delete(':id')
	@Endpoint({ access: 'user', summary: 'Unblock an Expert, by critic id' })
	unblockExpert(@CurrentUser() user: User, @Param({ schema: idParamsSchema }) { id }: IdParams): Promise<void> {
		return this.blocks.unblockExpert(user.id, id)
	}
}
