import { isPlainObject } from 'es-toolkit/predicate'
import { cleanText } from './cell-text.ts'
import { mapColumnIndexes } from './header.ts'
import { createEmptyFileError, createTooLargeError, TableError } from './table-errors.ts'
import type { RawRecord, RawTable, TableLayout } from './table.types.ts'

/** JSON.parse is synchronous, so JSON has a lower limit than CSV. */
const MAX_JSON_BYTES = 32 * 1024 * 1024

type JsonObject = Record<string, unknown>

const parseItems = (content: Buffer): JsonObject[] => {
	let root: unknown
	try {
		root = JSON.parse(new TextDecoder().decode(content))
	} catch (error) {
		const { message } = error as SyntaxError
		throw new TableError('malformed_json', {
			ar: `الملف ليس JSON صالحًا أو أنه مقطوع: ${cleanText(message)}`,
			en: `The file is cut off or is not valid JSON: ${cleanText(message)}`
		})
	}
	const items: unknown = isPlainObject(root) ? root.items : root
	if (Array.isArray(items) && items.every(isPlainObject)) return items
	throw new TableError('malformed_json', {
		ar: 'يجب أن يكون ملف JSON قائمة كائنات، أو كائنًا يحمل هذه القائمة في items.',
		en: 'The JSON must be an array of objects, or an object with such an array in "items".'
	})
}

const formatScalar = (value: unknown, key: string, line: number): string => {
	if (value === null || value === undefined) return ''
	if (typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean') return String(value)
	throw new TableError('malformed_json', {
		ar: `الحقل ${cleanText(key)} في العنصر ${line} يجب أن يكون نصًا أو رقمًا أو قائمة منهما.`,
		en: `The field ${cleanText(key)} of item ${line} must be text, a number or a list of them.`
	})
}

function* listRecords(items: JsonObject[], header: string[], readKeys: Set<string>): Generator<RawRecord> {
	for (const [index, item] of items.entries()) {
		const line = index + 1
		const values = header.map(key => {
			const scalars = readKeys.has(key) ? [item[key]].flat() : []
			return scalars.map(scalar => formatScalar(scalar, key, line)).join('|')
		})
		yield { line, values }
	}
}

/** Reads an array of objects as a table whose header is the union of their keys. Arrays become `|`-joined lists. */
export const readJson = (content: Buffer, layout: TableLayout<string>): RawTable => {
	if (content.length > MAX_JSON_BYTES) throw createTooLargeError(MAX_JSON_BYTES)
	const items = parseItems(content)
	if (items.length === 0) throw createEmptyFileError()
	const keys = new Set<string>()
	for (const item of items) for (const key in item) keys.add(key)
	const header = [...keys].filter(Boolean)
	const readKeys = new Set(Array.from(mapColumnIndexes(header, layout).values(), index => header[index]))
	return { header, records: listRecords(items, header, readKeys) }
}
