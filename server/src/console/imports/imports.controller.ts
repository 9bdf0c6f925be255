import { Body, Controller, Param, Post, Query } from '@nestjs/common'
import {
	type FeedRunInput,
	feedRunInputSchema,
	type FeedSource,
	feedSourceSchema,
	type FileImportQuery,
	fileImportQuerySchema,
	type IdParams,
	idParamsSchema,
	type ImportReport,
	importReportSchema,
	MAX_IMPORT_UPLOAD_BYTES
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser } from '../../http/api-request.ts'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { AcceptFile, type FileUpload, RequiredFile } from '../file-upload.ts'
import { ConsoleImportsService } from './imports.service.ts'

@Controller('console/api')
export class ConsoleImportsController {
	constructor(private readonly imports: ConsoleImportsService) {}

	@Post('imports')
	@Endpoint({ access: 'editor', summary: 'Preview or apply a CSV or XLSX file', response: importReportSchema })
	@AcceptFile(MAX_IMPORT_UPLOAD_BYTES)
	importUpload(
		@CurrentUser() editor: AuthenticatedUser,
		@Query({ schema: fileImportQuerySchema }) query: FileImportQuery,
		@RequiredFile() file: FileUpload
	): Promise<ImportReport> {
		return this.imports.importUpload(editor.id, query, file)
	}

	@Post('feed-sources/:id/run')
	@Endpoint({ access: 'editor', summary: 'Refresh a feed source now', response: feedSourceSchema })
	runFeedSource(
		@CurrentUser() editor: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Body({ schema: feedRunInputSchema }) options: FeedRunInput
	): Promise<FeedSource> {
		return this.imports.runFeedSource(editor.id, id, options)
	}
}
