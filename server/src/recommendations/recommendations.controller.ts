import { Controller, Get } from '@nestjs/common'
import { type Slate, slateSchema } from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { RecommendationsService } from './recommendations.service.ts'

@Controller('recommendations')
export class RecommendationsController {
	constructor(private readonly recommendations: RecommendationsService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'The three rows of Home and the journeys left', response: slateSchema })
	getSlate(@CurrentUser() user: AuthenticatedUser): Promise<Slate> {
		return this.recommendations.getSlate(user)
	}
}
