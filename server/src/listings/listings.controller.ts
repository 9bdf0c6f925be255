import { Controller, Get, Query } from '@nestjs/common'
import {
	type CinemasPage,
	cinemasPageSchema,
	type CinemasQuery,
	cinemasQuerySchema,
	type Page,
	type PageQuery,
	servicesPageSchema,
	servicesQuerySchema,
	type StreamingService,
	type WhatsNewPage,
	whatsNewPageSchema,
	type WhatsNewQuery,
	whatsNewQuerySchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { CinemasService } from './cinemas.service.ts'
import { StreamingServicesService } from './streaming-services.service.ts'
import { WhatsNewService } from './whats-new.service.ts'

@Controller()
export class ListingsController {
	constructor(
		private readonly cinemas: CinemasService,
		private readonly whatsNew: WhatsNewService,
		private readonly streamingServices: StreamingServicesService
	) {}

	@Get('cinemas')
	@Endpoint({
		access: 'user',
		summary: 'Titles now showing or coming soon, and the cities',
		response: cinemasPageSchema
	})
	listCinemas(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: cinemasQuerySchema }) query: CinemasQuery
	): Promise<CinemasPage> {
		return this.cinemas.listCinemas(user.country, query)
	}

	@Get('whats-new')
	@Endpoint({ access: 'user', summary: 'Titles added to streaming in the last 14 days', response: whatsNewPageSchema })
	listArrivals(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: whatsNewQuerySchema }) query: WhatsNewQuery
	): WhatsNewPage {
		return this.whatsNew.listArrivals(user.country, query)
	}

	@Get('services')
	@Endpoint({ access: 'user', summary: "Streaming services in the user's country", response: servicesPageSchema })
	listServices(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: servicesQuerySchema }) query: PageQuery
	): Page<StreamingService> {
		return this.streamingServices.listServices(user.country, query)
	}
}
