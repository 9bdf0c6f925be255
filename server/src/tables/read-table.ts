import { isUtf8 } from 'node:buffer'
import { setImmediate } from 'node:timers/promises'
import type { RowIssue } from '@sahra/contract'
import { dropRightWhile } from 'es-toolkit/array'
import { cleanText, findCorruption } from './cell-text.ts'
import { readCsv } from './csv.ts'
import { mapColumnIndexes } from './header.ts'
import { readJson } from './json.ts'
import { createEmptyFileError, createTooLargeError, TableError } from './table-errors.ts'
import type { RawRecord, RawTable, Table, TableFile, TableLayout, TableRow } from './table.types.ts'
import { readXlsx } from './xlsx.ts'

export const MAX_TABLE_BYTES = 256 * 1024 * 1024
const MAX_ROW_COUNT = 1_000_000
const ROWS_PER_EVENT_LOOP_TURN = 500
const ZIP_SIGNATURE = 'PK\x03\x04'
const JSON_START_PATTERN = /^\s*(\[\s*[{\]]|\{\s*["}])/
const SIGNATURE_BYTES = 256

const readRawTable = async ({ fileName, content }: TableFile, layout: TableLayout<string>): Promise<RawTable> => {
	if (content.length === 0) throw createEmptyFileError()
	if (content.length > MAX_TABLE_BYTES) throw createTooLargeError(MAX_TABLE_BYTES)
	const signature = content.toString('utf8', 0, SIGNATURE_BYTES)
	if (signature.startsWith(ZIP_SIGNATURE) || /\.xlsx?$/i.test(fileName)) return readXlsx(content, layout)
	if (!isUtf8(content)) {
		throw new TableError('not_utf8', {
			ar: 'ترميز الملف ليس UTF-8، فإكسل العربي يحفظ CSV العادي بترميز Windows-1256. احفظه بصيغة CSV UTF-8 أو XLSX.',
			en: 'The file is not encoded as UTF-8 (Arabic Excel saves plain CSV as Windows-1256). Save it as CSV UTF-8 or XLSX.'
		})
	}
	const isJson = JSON_START_PATTERN.test(signature) || /\.json$/i.test(fileName)
	return isJson ? readJson(content, layout) : readCsv(content, layout)
}

const findCellCountIssue = ({ line, values }: RawRecord, columnCount: number): RowIssue | null => {
	if (values.length >= columnCount && !values.slice(columnCount).some(Boolean)) return null
	const message = {
		ar: `عدد خلايا الصف ${values.length} وعدد الأعمدة ${columnCount}. راجع الفواصل وعلامات التنصيص.`,
		en: `Expected ${columnCount} cells, found ${values.length}. Check the row's separators and quotation marks.`
	}
	return { line, column: null, message }
}

const createRow = <Column extends string>(
	record: RawRecord,
	columnCount: number,
	columns: readonly Column[],
	indexes: Map<Column, number>
): TableRow<Column> => {
	const { line, values } = record
	const cells = {} as Record<Column, string>
	let issue = findCellCountIssue(record, columnCount)
	for (const column of columns) {
		const index = indexes.get(column)
		cells[column] = index === undefined ? '' : (values.at(index) ?? '')
		const message = cells[column] && findCorruption(cells[column])
		if (message) issue ??= { line, column, message }
	}
	return { line, cells, issue }
}

/** Reads a CSV, XLSX or JSON table, skipping empty rows. Throws a TableError when the file as a whole is unreadable. */
export const readTable = async <Column extends string>(
	file: TableFile,
	layout: TableLayout<Column>
): Promise<Table<Column>> => {
	const rawTable = await readRawTable(file, layout)
	const header = dropRightWhile(rawTable.header.map(cleanText), name => name === '')
	const indexes = mapColumnIndexes(header, layout)
	const rows: TableRow<Column>[] = []
	let recordCount = 0
	for await (const { line, values: rawValues } of rawTable.records) {
		if (recordCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate()
		const values = rawValues.map(cleanText)
		if (values.some(Boolean)) rows.push(createRow({ line, values }, header.length, layout.columns, indexes))
		if (++recordCount > MAX_ROW_COUNT) {
			throw new TableError('too_many_rows', {
				ar: `في الملف أكثر من ${MAX_ROW_COUNT} صف. قسّمه إلى ملفات أصغر.`,
				en: `The file has more than ${MAX_ROW_COUNT} rows. Split it into smaller files.`
			})
		}
	}
	const readIndexes = new Set(indexes.values())
	const ignoredColumns = header.filter((name, index) => name && !readIndexes.has(index))
	return { columns: [...indexes.keys()], ignoredColumns, rows }
}
