import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { CsvError, parse } from 'csv-parse'
import { sumBy } from 'es-toolkit/math'
import { HEADER_SEARCH_ROW_COUNT, selectHeader } from './header.ts'
import { createEmptyFileError, TableError } from './table-errors.ts'
import type { RawRecord, RawTable, TableLayout } from './table.types.ts'

const DELIMITERS = [',', ';', '\t', '|', '؛', '،']
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g
const CHUNK_BYTES = 32 * 1024
const MAX_RECORD_BYTES = 1024 * 1024

const createMalformedError = (line: number): TableError =>
	new TableError('malformed_csv', {
		ar: `علامة تنصيص غير مغلقة عند السطر ${line} أو بعده. قد يكون الملف مقطوعًا.`,
		en: `A quotation mark at or after line ${line} is never closed. The file may be cut off.`
	})

/** Splits `content` into chunks and yields to the event loop between them. */
async function* splitChunks(content: Buffer): AsyncGenerator<Buffer> {
	for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
		yield content.subarray(offset, offset + CHUNK_BYTES)
		await setImmediate()
	}
}

async function* parseRecords(content: Buffer, delimiter: string, firstLine: number): AsyncGenerator<RawRecord, void> {
	const parser = parse({
		bom: true,
		delimiter,
		record_delimiter: ['\r\n', '\n', '\r'],
		ltrim: true,
		relax_quotes: true,
		relax_column_count: true,
		max_record_size: MAX_RECORD_BYTES
	})
	let line = 1
	try {
		for await (const values of Readable.from(splitChunks(content)).pipe(parser) as AsyncIterable<string[]>) {
			if (line >= firstLine) yield { line, values }
			line += 1 + sumBy(values, value => value.match(LINE_BREAK_PATTERN)?.length ?? 0)
		}
	} catch (error) {
		throw error instanceof CsvError ? createMalformedError(line) : error
	}
}

/** Reads delimited text. The delimiter is the one with which some line names the most columns of `layout`. */
export const readCsv = async (content: Buffer, layout: TableLayout<string>): Promise<RawTable> => {
	const firstLines = content.toString('utf8', 0, CHUNK_BYTES).split(LINE_BREAK_PATTERN, HEADER_SEARCH_ROW_COUNT)
	const candidates = firstLines.flatMap((text, index) =>
		text.trim() ? DELIMITERS.map(delimiter => ({ line: index + 1, delimiter, header: text.split(delimiter) })) : []
	)
	const selected = selectHeader(candidates, layout)
	if (!selected) throw createEmptyFileError()
	const records = parseRecords(content, selected.delimiter, selected.line)
	const firstRecord = await records.next()
	return { header: firstRecord.done ? [] : firstRecord.value.values, records }
}
