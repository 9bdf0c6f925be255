import { Controller, Get } from '@nestjs/common'
import {
	createPageSchema,
	type Page,
	type Taste,
	tasteSchema,
	type TitleSummary,
	titleSummarySchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { TasteService } from './taste.service.ts'

@Controller('taste')
export class TasteController {
	constructor(private readonly taste: TasteService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'Top genres, decades, people and tones of the library', response: tasteSchema })
	getTaste(@CurrentUser() user: AuthenticatedUser): Promise<Taste> {
		return this.taste.getTaste(user)
	}

	@Get('deck')
	@Endpoint({ access: 'user', summary: 'Well-known titles to rate', response: createPageSchema(titleSummarySchema) })
	listDeck(@CurrentUser() user: AuthenticatedUser): Promise<Page<TitleSummary>> {
		return this.taste.listDeck(user)
	}
}
