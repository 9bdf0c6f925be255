import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common'
import {
	createRecordListSchema,
	type IdParams,
	idParamsSchema,
	type LikelyDuplicate,
	likelyDuplicateSchema,
	type RecordList,
	type RecordQuery,
	recordQuerySchema,
	type RecordVersion,
	recordVersionSchema,
	type TitlePair,
	titlePairSchema,
	titleRecordSchema
} from '@sahra/contract'
import type { TitleEntity } from '../../catalogue/title.entity.ts'
import { type AuthenticatedUser, CurrentUser } from '../../http/api-request.ts'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { RecordWriter } from '../records/record-writer.ts'
import { getRestoredValues, TITLES_RESOURCE } from '../resources/titles.resource.ts'
import { DuplicatesService } from './duplicates.service.ts'
import { TitleMergeService } from './title-merge.service.ts'

@Controller('console/api')
export class TitleActionsController {
	constructor(
		private readonly writer: RecordWriter,
		private readonly duplicates: DuplicatesService,
		private readonly merges: TitleMergeService
	) {}

	@Post('titles/:id/restore')
	@Endpoint({ access: 'editor', summary: 'Restore a removed title', response: titleRecordSchema })
	restoreTitle(
		@CurrentUser() editor: AuthenticatedUser,
		@Param({ schema: idParamsSchema }) { id }: IdParams,
		@Query({ schema: recordVersionSchema }) { version }: RecordVersion
	): Promise<TitleEntity> {
		return this.writer.changeRecord(TITLES_RESOURCE, { editorId: editor.id, id, version }, 'restore', getRestoredValues)
	}

	@Get('duplicates')
	@Endpoint({
		access: 'editor',
		summary: 'Likely duplicate titles',
		response: createRecordListSchema(likelyDuplicateSchema)
	})
	listDuplicates(@Query({ schema: recordQuerySchema }) query: RecordQuery): Promise<RecordList<LikelyDuplicate>> {
		return this.duplicates.listDuplicates(query)
	}

	@Post('duplicates/merge')
	@Endpoint({ access: 'editor', summary: 'Merge a duplicate title into another' })
	mergeTitles(
		@CurrentUser() editor: AuthenticatedUser,
		@Body({ schema: titlePairSchema }) pair: TitlePair
	): Promise<void> {
		return this.merges.mergeTitles(editor.id, pair)
	}

	@Post('duplicates/dismiss')
	@Endpoint({ access: 'editor', summary: 'Record that two similar titles are different works' })
	markDistinct(
		@CurrentUser() editor: AuthenticatedUser,
		@Body({ schema: titlePairSchema }) pair: TitlePair
	): Promise<void> {
		return this.duplicates.markDistinct(editor.id, pair)
	}
}
