import type { ImportKind, ImportReport } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import { readTable, type TableFile } from '../tables/index.ts'
import { defineImport } from './kinds/index.ts'
import { createTableLayout, stageImport, type StageOptions } from './stage-import.ts'

export interface ImportRequest extends TableFile, StageOptions {
	kind: ImportKind
	now: Date
	/** Reports what would change and writes nothing. */
	isDryRun?: boolean
}

/** Imports the valid rows of a file in one transaction. Throws a TableError when the file as a whole is unreadable. */
export const importFile = async (dataSource: DataSource, request: ImportRequest): Promise<ImportReport> => {
	const definition = defineImport(request.kind, request.now)
	const table = await readTable(request, createTableLayout(definition))
	return dataSource.transaction(async manager => {
		const { stagingTable, report } = await stageImport(manager, definition, table, request)
		if (!request.isDryRun) await stagingTable.applyChanges()
		return report
	})
}
