import { Controller, Get, Param, Query } from '@nestjs/common'
import {
	type CountryQuery,
	countryQuerySchema,
	createPageSchema,
	type CriticBreakdown,
	criticBreakdownSchema,
	type IdParams,
	idParamsSchema,
	type Offer,
	offerSchema,
	type Page,
	type TitleDetail,
	titleDetailSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { TitlesService } from './titles.service.ts'

@Controller('titles/:id')
export class TitlesController {
	constructor(private readonly titles: TitlesService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'A title with its reviews, offers and showtimes', response: titleDetailSchema })
	getDetail(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams
	): Promise<TitleDetail> {
		return this.titles.getDetail(user, id)
	}

	@Get('breakdown')
	@Endpoint({ access: 'pro', summary: 'The distribution of a title’s scores', response: criticBreakdownSchema })
	getBreakdown(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams
	): Promise<CriticBreakdown> {
		return this.titles.getBreakdown(user, id)
	}

	@Get('offers')
	@Endpoint({ access: 'user', summary: 'Where a title streams in a country', response: createPageSchema(offerSchema) })
	listOffers(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Query({ schema: countryQuerySchema }) { country }: CountryQuery
	): Promise<Page<Offer>> {
		return this.titles.listOffers(user, id, country)
	}
}
