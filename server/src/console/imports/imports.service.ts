import { Injectable } from '@nestjs/common'
import {
	type FeedRunInput,
	type FeedSource,
	type FieldChange,
	type FileImportQuery,
	type ImportReport,
	listFieldChanges
} from '@sahra/contract'
import { pickBy } from 'es-toolkit/object'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { ImportRunner } from '../../importer/import-runner.ts'
import { FeedsService } from '../../listings/feeds/feeds.service.ts'
import { Clock } from '../../platform/clock.ts'
import { AuditService } from '../audit/audit.service.ts'
import type { FileUpload } from '../file-upload.ts'

const listRowCounts = (report: object): FieldChange[] =>
	listFieldChanges(
		{},
		pickBy(report, value => typeof value === 'number' && value > 0)
	)

/** Runs the importer for an editor, on an uploaded file or a feed source, and audits the run. */
@Injectable()
export class ConsoleImportsService {
	constructor(
		private readonly importRunner: ImportRunner,
		private readonly feeds: FeedsService,
		private readonly catalogue: CatalogueStore,
		private readonly audit: AuditService,
		private readonly clock: Clock
	) {}

	async importUpload(
		editorId: string,
		{ kind, mode }: FileImportQuery,
		{ name, content }: FileUpload
	): Promise<ImportReport> {
		const isDryRun = mode === 'dry-run'
		const request = { kind, fileName: name, content, now: this.clock.now(), isDryRun }
		const report = await this.importRunner.runTask('importFile', request)
		if (isDryRun) return report
		const label = { ar: name, en: name }
		await this.audit.addEntry({ editorId, action: 'import', resource: kind, label, changes: listRowCounts(report) })
		await this.catalogue.applyChanges()
		return report
	}

	async runFeedSource(editorId: string, sourceId: string, options: FeedRunInput): Promise<FeedSource> {
		const source = await this.feeds.runSource(sourceId, options)
		await this.audit.addEntry({
			editorId,
			action: 'run',
			resource: 'feed-sources',
			recordId: sourceId,
			label: { ar: source.name, en: source.name },
			changes: source.lastResult && !source.lastError ? listRowCounts(source.lastResult) : []
		})
		return source
	}
}
