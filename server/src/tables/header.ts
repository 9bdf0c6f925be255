import { foldText } from '@sahra/contract'
import { maxBy } from 'es-toolkit/array'
import { TableError } from './table-errors.ts'
import type { TableLayout } from './table.types.ts'

/** The header may be preceded by titles, export details or Excel's `sep=` line. */
export const HEADER_SEARCH_ROW_COUNT = 30
export const MAX_COLUMN_COUNT = 200

const normalizeName = (name: string): string => foldText(name).replaceAll(' ', '')

const listNames = <Column extends string>(layout: TableLayout<Column>, column: Column): string[] =>
	[column, ...(layout.aliases?.[column] ?? [])].map(normalizeName)

/** Returns the first of the `candidates` whose header names the most columns of `layout`. */
export const selectHeader = <Candidate extends { header: string[] }>(
	candidates: Candidate[],
	layout: TableLayout<string>
): Candidate | undefined => {
	const namesByColumn = layout.columns.map(column => listNames(layout, column))
	return maxBy(candidates, ({ header }) => {
		const headerNames = new Set(header.slice(0, MAX_COLUMN_COUNT).map(normalizeName))
		return namesByColumn.filter(names => names.some(name => headerNames.has(name))).length
	})
}

/** Maps each column of `layout` that `header` names to its index. Throws when one is repeated or required but absent. */
export const mapColumnIndexes = <Column extends string>(
	header: string[],
	layout: TableLayout<Column>
): Map<Column, number> => {
	if (header.length > MAX_COLUMN_COUNT) {
		throw new TableError('too_many_columns', {
			ar: `في الملف أكثر من ${MAX_COLUMN_COUNT} عمود.`,
			en: `The file has more than ${MAX_COLUMN_COUNT} columns.`
		})
	}
	const headerNames = header.map(normalizeName)
	const indexes = new Map<Column, number>()
	for (const column of layout.columns) {
		const name = listNames(layout, column).find(candidate => headerNames.includes(candidate))
		if (name === undefined) continue
		if (headerNames.indexOf(name) !== headerNames.lastIndexOf(name)) {
			throw new TableError('duplicate_column', {
				ar: `العمود ${column} مكرّر. احذف أحدهما.`,
				en: `The column ${column} appears twice. Remove one of them.`
			})
		}
		indexes.set(column, headerNames.indexOf(name))
	}
	const missingNames = layout.requiredColumns.filter(column => !indexes.has(column)).join(', ')
	if (missingNames) {
		throw new TableError('missing_columns', {
			ar: `أعمدة مطلوبة ناقصة من صف العناوين: ${missingNames}`,
			en: `The header row lacks required columns: ${missingNames}`
		})
	}
	return indexes
}
