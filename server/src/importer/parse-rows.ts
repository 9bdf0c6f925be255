import type { LocalizedText, RowIssue } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import type { EntityManager } from 'typeorm'
import { CellError, type DateOrder, type TableRow } from '../tables/index.ts'
import type { Field, FieldValues, ImportDefinition } from './importer.types.ts'

const REQUIRED_MESSAGE: LocalizedText = { ar: 'القيمة مطلوبة.', en: 'A value is required.' }

export interface ParsedRow {
	line: number
	label: string
	/** In a bad row, the values of the cells that could be parsed. */
	values: FieldValues
	/** The first reason to skip the row. */
	issue: RowIssue | null
	warnings: RowIssue[]
}

export const parseRow = (
	definition: ImportDefinition,
	{ line, cells, issue }: TableRow<string>,
	dateOrder: DateOrder
): ParsedRow => {
	const label = definition.labelFields.flatMap(name => cells[name] || []).join(' · ')
	const row: ParsedRow = { line, label, values: {}, issue, warnings: [] }
	for (const field of definition.fields) {
		const column = field.name
		const text = cells[column] || (field.fallbackName && cells[field.fallbackName])
		if (!text) {
			if (field.isRequired) row.issue ??= { line, column, message: REQUIRED_MESSAGE }
			else if (field.isKey) row.values[column] = ''
			continue
		}
		try {
			row.values[column] = field.parse(text, {
				dateOrder,
				addWarning: warning => row.warnings.push({ line, column, message: warning.localizedMessage })
			})
		} catch (error) {
			if (!(error instanceof CellError)) throw error
			row.issue ??= { line, column, message: error.localizedMessage }
		}
	}
	if (!row.issue) definition.normalizeValues?.(row.values)
	return row
}

/** Replaces the external ids in `rows` with database ids, and sets the issue of each row that names an unknown one. */
export const resolveReferences = async (manager: EntityManager, fields: Field[], rows: ParsedRow[]): Promise<void> => {
	for (const { name, reference } of fields) {
		if (!reference) continue
		const referringRows = rows.filter(row => row.values[name] !== undefined)
		const matches = await reference.findIds(manager, uniq(referringRows.map(row => String(row.values[name]))))
		const idsByExternalId = new Map(matches.map(match => [match.externalId, match.id]))
		for (const row of referringRows) {
			const externalId = String(row.values[name])
			row.values[name] = idsByExternalId.get(externalId)
			if (row.values[name] !== undefined) continue
			const { localizedMessage } = new CellError(externalId, reference.notFoundReason)
			row.issue ??= { line: row.line, column: name, message: localizedMessage }
		}
	}
}
