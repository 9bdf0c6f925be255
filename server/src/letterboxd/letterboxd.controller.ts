import { Body, Controller, Get, Header, Param, Post, Put, Query, UploadedFiles, UseInterceptors } from '@nestjs/common'
import { FilesInterceptor, type UploadedMultipartFile } from '@nestjs/platform-fastify/multipart'
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger'
import {
	type IdParams,
	idParamsSchema,
	type ImportJob,
	importJobSchema,
	type ImportOverview,
	importOverviewSchema,
	LETTERBOXD_FILES_FIELD,
	type LetterboxdExportQuery,
	letterboxdExportQuerySchema,
	type ManualMatch,
	manualMatchSchema,
	type PageQuery,
	pageQuerySchema,
	uuidParamsSchema
} from '@sahra/contract'
import { z } from 'zod'
import { type AuthenticatedUser, CurrentUser } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { LetterboxdExportService } from './export.service.ts'
import { LetterboxdImportsService } from './imports.service.ts'
import { FilmMatchingService } from './matching/film-matching.service.ts'
import { uploadStorage } from './upload/upload-storage.ts'

const MAX_FILE_COUNT = 200
/** uploadStorage enforces the size limit. Paths are preserved because they tell deleted/diary.csv from diary.csv. */
const UPLOAD_OPTIONS = { storage: uploadStorage, preservePath: true, limits: { fileSize: Infinity, fields: 10 } }
const FILE_LIST_SCHEMA = { type: 'array', items: { type: 'string', format: 'binary' } }

@Controller()
export class LetterboxdController {
	constructor(
		private readonly imports: LetterboxdImportsService,
		private readonly matching: FilmMatchingService,
		private readonly exporter: LetterboxdExportService
	) {}

	@Post('imports')
	@Endpoint({ access: 'user', summary: 'Start importing a Letterboxd export', response: importJobSchema })
	@ApiConsumes('multipart/form-data')
	@ApiBody({ schema: { type: 'object', properties: { [LETTERBOXD_FILES_FIELD]: FILE_LIST_SCHEMA } } })
	@UseInterceptors(FilesInterceptor(LETTERBOXD_FILES_FIELD, MAX_FILE_COUNT, UPLOAD_OPTIONS))
	startImport(
		@CurrentUser() user: AuthenticatedUser,
		@UploadedFiles() files?: UploadedMultipartFile[]
	): Promise<ImportJob> {
		return this.imports.startImport(user, files)
	}

	@Get('imports/unmatched')
	@Endpoint({ access: 'user', summary: 'Unmatched films and the latest import', response: importOverviewSchema })
	getOverview(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: pageQuerySchema }) query: PageQuery
	): Promise<ImportOverview> {
		return this.imports.getOverview(user, query)
	}

	@Put('imports/unmatched/:id')
	@Endpoint({ access: 'user', summary: 'Import an unmatched film as a chosen title' })
	matchItem(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Body({ schema: manualMatchSchema }) { titleId }: ManualMatch
	): Promise<void> {
		return this.matching.matchItem(user.id, id, titleId)
	}

	@Get('imports/:id')
	@Endpoint({ access: 'user', summary: 'The progress and counts of an import', response: importJobSchema })
	getImport(
		@CurrentUser() user: AuthenticatedUser,
		@Param({ schema: uuidParamsSchema }) { id }: IdParams
	): Promise<ImportJob> {
		return this.imports.getImport(user, id)
	}

	@Get('exports/letterboxd')
	@Endpoint({ access: 'user', summary: 'A library list as CSV for Letterboxd’s importer', response: z.string() })
	@ApiProduces('text/csv')
	@Header('content-type', 'text/csv; charset=utf-8')
	exportList(
		@CurrentUser() user: AuthenticatedUser,
		@Query({ schema: letterboxdExportQuerySchema }) { list }: LetterboxdExportQuery
	): Promise<string> {
		return this.exporter.exportList(user, list)
	}
}
