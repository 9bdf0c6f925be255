import { Controller, Get, Query } from '@nestjs/common'
import { type Page, searchPageSchema, type SearchQuery, searchQuerySchema, type SearchResult } from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { SearchService } from './search.service.ts'

@Controller('search')
export class SearchController {
	constructor(private readonly search: SearchService) {}

	@Get()
	@Endpoint({ access: 'user', summary: 'Titles by name, director, actor or filter', response: searchPageSchema })
	searchTitles(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: searchQuerySchema }) query: SearchQuery
	): Page<SearchResult> {
		return this.search.searchTitles(user, query)
	}
}
