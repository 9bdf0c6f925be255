import { Body, Controller, Get, Param, Post, Put } from '@nestjs/common'
import {
	type IdParams,
	type JourneyPicks,
	journeyPicksSchema,
	type JourneyRun,
	journeyRunSchema,
	type JourneyStart,
	journeyStartSchema,
	type JourneySwap,
	journeySwapSchema,
	uuidParamsSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { JourneysService } from './journeys.service.ts'

@Controller('journeys')
export class JourneysController {
	constructor(private readonly journeys: JourneysService) {}

	@Post()
	@Endpoint({ access: 'user', summary: 'Start a run, or return the run with this id', response: journeyRunSchema })
	startRun(
		@CurrentUser() user: AuthenticatedUser,
		@Body({ schema: journeyStartSchema }) start: JourneyStart
	): Promise<JourneyRun> {
		return this.journeys.startRun(user, start)
	}

	@Get(':id')
	@Endpoint({ access: 'user', summary: 'One of the user’s runs', response: journeyRunSchema })
	getRun(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: uuidParamsSchema }) { id }: IdParams
	): Promise<JourneyRun> {
		return this.journeys.getRun(user, id)
	}

	@Put(':id/picks')
	@Endpoint({
		access: 'user',
		summary: 'Save all picks so far; the seventh completes the run',
		response: journeyRunSchema
	})
	savePicks(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: uuidParamsSchema }) { id }: IdParams,
		@Body({ schema: journeyPicksSchema }) { picks }: JourneyPicks
	): Promise<JourneyRun> {
		return this.journeys.savePicks(user, id, picks)
	}

	@Post(':id/swap')
	@Endpoint({ access: 'pro', summary: 'Replace an unplayed candidate', response: journeyRunSchema })
	swapCandidate(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: uuidParamsSchema }) { id }: IdParams,
		@Body({ schema: journeySwapSchema }) { titleId }: JourneySwap
	): Promise<JourneyRun> {
		return this.journeys.swapCandidate(user, id, titleId)
	}
}
