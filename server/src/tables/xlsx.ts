import { finished } from 'node:stream/promises'
import { Piscina } from 'piscina'
import { fromBufferPromise } from 'yauzl'
import { SECOND_MS } from '../platform/clock.ts'
import { HEADER_SEARCH_ROW_COUNT, selectHeader } from './header.ts'
import { createEmptyFileError, createTooLargeError, TableError } from './table-errors.ts'
import type { RawRecord, RawTable, TableLayout } from './table.types.ts'

const MAX_UNCOMPRESSED_BYTES = 48 * 1024 * 1024
const WORKER_HEAP_MEGABYTES = 192

type SheetCell = string | number | boolean | Date | null
type Workbook = { data: SheetCell[][] }[]

/** Inflates and discards every entry. yauzl fails on an entry that is larger than it declares. */
const assertUncompressedSize = async (content: Buffer): Promise<void> => {
	const archive = await fromBufferPromise(content)
	let byteCount = 0
	for await (const entry of archive.eachEntry()) {
		byteCount += entry.uncompressedSize
		if (byteCount > MAX_UNCOMPRESSED_BYTES) throw createTooLargeError(MAX_UNCOMPRESSED_BYTES)
		const stream = await archive.openReadStreamPromise(entry)
		await finished(stream.resume())
	}
}

/** read-excel-file parses synchronously, so its default export runs in a worker thread with a bounded heap. */
const parseWorkbook = async (content: Buffer): Promise<Workbook> => {
	const pool = new Piscina<Blob, Workbook>({
		filename: import.meta.resolve('read-excel-file/node'),
		maxThreads: 1,
		execArgv: [],
		resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES }
	})
	try {
		await assertUncompressedSize(content)
		return await pool.run(new Blob([new Uint8Array(content)]))
	} catch (error) {
		if (error instanceof TableError) throw error
		throw new TableError('malformed_xlsx', {
			ar: 'تعذّر فتح الملف: إما أنه تالف أو كبير جدًا أو ليس بصيغة XLSX. احفظه من جديد بصيغة XLSX أو CSV UTF-8.',
			en: 'The file is damaged, too large or not an XLSX workbook. Save it again as XLSX or CSV UTF-8.'
		})
	} finally {
		await pool.destroy()
	}
}

const formatCell = (cell: SheetCell): string => {
	if (!(cell instanceof Date)) return String(cell ?? '')
	// Excel stores fractions of a day, so 19:30 can arrive as 19:29:59.999.
	const date = new Date(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS)
	if (Number.isNaN(date.getTime())) return String(date)
	const [day, time] = date.toISOString().split(/[T.]/)
	// A cell that holds only a time of day is dated at Excel's epoch, in 1899.
	if (date.getUTCFullYear() < 1900) return time
	return time === '00:00:00' ? day : `${day} ${time}`
}

function* listRecords(rows: SheetCell[][], startIndex: number): Generator<RawRecord> {
	for (let index = startIndex; index < rows.length; index++) {
		yield { line: index + 1, values: rows[index].map(formatCell) }
	}
}

/** Reads the sheet whose header names the most columns of `layout`. */
export const readXlsx = async (content: Buffer, layout: TableLayout<string>): Promise<RawTable> => {
	const workbook = await parseWorkbook(content)
	const candidates = workbook.flatMap(({ data: rows }) =>
		rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({ rows, index, header: row.map(formatCell) }))
	)
	const selected = selectHeader(candidates, layout)
	if (!selected) throw createEmptyFileError()
	return { header: selected.header, records: listRecords(selected.rows, selected.index + 1) }
}
