import type { ImportReport, RowIssue } from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import type { EntityManager } from 'typeorm'
import { detectDateOrder, type Table, type TableLayout } from '../tables/index.ts'
import type { ImportDefinition } from './importer.types.ts'
import { type ParsedRow, parseRow, resolveReferences } from './parse-rows.ts'
import { StagingTable } from './staging-table.ts'

/** Bounds the time that one batch occupies the event loop. */
const BATCH_SIZE = 500
const DEFAULT_MAX_LISTED_ROWS = 1000

export interface ImportProgress {
	processedCount: number
	totalCount: number
}

export interface StageOptions {
	/** The maximum length of the report's `badRows` and `warnings`. */
	maxListedIssues?: number
	onProgress?: (progress: ImportProgress) => void
}

export interface StagedImport {
	stagingTable: StagingTable
	report: ImportReport
	/** The number of bad rows, excluding those that only repeat a key or name an unknown title or critic. */
	malformedCount: number
}

export const createTableLayout = ({ fields }: ImportDefinition): TableLayout<string> => ({
	columns: fields.map(field => field.name),
	requiredColumns: fields.filter(field => field.isRequired && !field.fallbackName).map(field => field.name),
	aliases: Object.fromEntries(fields.map(field => [field.name, field.aliases]))
})

/** Creates a predicate that accepts the rows with a complete key, and sets the issue of a row that repeats one. */
const createKeyCheck = ({ fields }: ImportDefinition): ((row: ParsedRow) => boolean) => {
	const keyNames = fields.filter(field => field.isKey).map(field => field.name)
	const linesByKey = new Map<string, number>()
	return row => {
		const keyValues = keyNames.map(name => row.values[name])
		if (keyValues.includes(undefined)) return false
		if (row.issue) return true
		const key = keyValues.join('\n')
		const firstLine = linesByKey.get(key)
		if (firstLine === undefined) {
			linesByKey.set(key, row.line)
		} else {
			const message = {
				ar: `يكرّر السطر ${firstLine} في ${keyNames.join(', ')}.`,
				en: `Repeats the ${keyNames.join(', ')} of line ${firstLine}.`
			}
			row.issue = { line: row.line, column: null, message }
		}
		return true
	}
}

const countBadRows = (rows: ParsedRow[]): number => rows.filter(row => row.issue).length

/**
 * Validates `table` and compares it with the stored rows, without changing them. `manager` must be in a transaction,
 * which then holds a lock that serializes imports into the same table.
 */
export const stageImport = async (
	manager: EntityManager,
	definition: ImportDefinition,
	table: Table<string>,
	{ maxListedIssues = DEFAULT_MAX_LISTED_ROWS, onProgress }: StageOptions
): Promise<StagedImport> => {
	const stagingTable = new StagingTable(manager, definition, table.columns)
	await stagingTable.createTable()

	const dateFields = definition.fields.filter(field => field.isDate && table.columns.includes(field.name))
	const dateOrder = detectDateOrder(dateFields.flatMap(field => table.rows.map(row => row.cells[field.name])))
	const checkKey = createKeyCheck(definition)
	const issues: RowIssue[] = []
	const warnings: RowIssue[] = []
	let processedCount = 0
	let malformedCount = 0
	let badCount = 0
	for (const batch of chunk(table.rows, BATCH_SIZE)) {
		const rows = batch.map(row => parseRow(definition, row, dateOrder))
		malformedCount += countBadRows(rows)
		await resolveReferences(manager, definition.fields, rows)
		await stagingTable.insertRows(rows.filter(checkKey))
		badCount += countBadRows(rows)
		if (issues.length < maxListedIssues) issues.push(...rows.flatMap(row => row.issue ?? []))
		if (warnings.length < maxListedIssues) warnings.push(...rows.flatMap(row => (row.issue ? [] : row.warnings)))
		processedCount += batch.length
		onProgress?.({ processedCount, totalCount: table.rows.length })
	}

	await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`sahra:import:${definition.tableName}`])
	await stagingTable.compareRows()
	const violations = await stagingTable.checkConstraints()
	const report: ImportReport = {
		...(await stagingTable.summarizeChanges(DEFAULT_MAX_LISTED_ROWS)),
		badCount: badCount + violations.length,
		badRows: [...issues, ...violations].sort((first, second) => first.line - second.line).slice(0, maxListedIssues),
		warnings: warnings.slice(0, maxListedIssues),
		ignoredColumns: table.ignoredColumns
	}
	return { stagingTable, report, malformedCount: malformedCount + violations.length }
}
