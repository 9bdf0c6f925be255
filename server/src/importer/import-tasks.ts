import type { FeedResult, ImportReport } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import type { ErrorDefinition } from '../http/api-error.ts'
import { type FeedImportRequest, importFeed } from '../listings/feeds/import-feed.ts'
import { importFile, type ImportRequest } from './import-file.ts'

interface TaskSignatures {
	importFile: { request: Omit<ImportRequest, 'onProgress'>; result: ImportReport }
	importFeed: { request: FeedImportRequest; result: FeedResult }
}
export type TaskName = keyof TaskSignatures
export type TaskRequest<Name extends TaskName> = TaskSignatures[Name]['request']
export type TaskResult<Name extends TaskName> = TaskSignatures[Name]['result']

/** The reply of an import process. Any other failure ends the process without a reply. */
export type TaskReply<Name extends TaskName> = { result: TaskResult<Name> } | { tableError: ErrorDefinition }

export const IMPORT_TASKS: {
	[Name in TaskName]: (dataSource: DataSource, request: TaskRequest<Name>) => Promise<TaskResult<Name>>
} = { importFile, importFeed }
