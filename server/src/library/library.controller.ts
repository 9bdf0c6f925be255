import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common'
import {
	type LibraryEdit,
	libraryEditSchema,
	type LibraryEntry,
	libraryEntrySchema,
	type LibraryPage,
	libraryPageSchema,
	type LibraryParams,
	libraryParamsSchema,
	type LibraryQuery,
	libraryQuerySchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { LibrarySyncService } from './library-sync.service.ts'
import { LibraryService } from './library.service.ts'

@Controller('library')
export class LibraryController {
	constructor(
		private readonly library: LibraryService,
		private readonly sync: LibrarySyncService
	) {}

	@Get()
	@Endpoint({
		access: 'user',
		summary: 'Library entries, or those changed since a sync token',
		response: libraryPageSchema
	})
	listEntries(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: libraryQuerySchema }) query: LibraryQuery
	): Promise<LibraryPage> {
		return this.sync.listEntries(user, query)
	}

	@Put(':titleId')
	@Endpoint({ access: 'user', summary: 'Edit an entry; the later edit wins per field', response: libraryEntrySchema })
	editEntry(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: libraryParamsSchema }) { titleId }: LibraryParams,
		@Body({ schema: libraryEditSchema }) edit: LibraryEdit
	): Promise<LibraryEntry> {
		return this.library.editEntry(user, titleId, edit)
	}
}
