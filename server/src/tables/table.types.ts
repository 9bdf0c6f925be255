import type { RowIssue } from '@sahra/contract'

export interface TableFile {
	fileName: string
	content: Buffer
}

export interface TableLayout<Column extends string> {
	/** The columns to read. Header names match regardless of case, spacing and punctuation. */
	columns: readonly Column[]
	requiredColumns: readonly NoInfer<Column>[]
	/** Alternative header names, in order of preference. */
	aliases?: Partial<Record<NoInfer<Column>, readonly string[]>>
}

export interface TableRow<Column extends string> {
	line: number
	/** Trimmed single-line NFC text. A column that the file lacks is an empty string. */
	cells: Record<Column, string>
	/** Set when the row is damaged: it has the wrong number of cells, or text that an earlier save corrupted. */
	issue: RowIssue | null
}

export interface Table<Column extends string> {
	/** The layout's columns that the file has. */
	columns: Column[]
	/** The file's header names that match no column. */
	ignoredColumns: string[]
	rows: TableRow<Column>[]
}

export interface RawRecord {
	line: number
	values: string[]
}

/** The output of a format's reader: the header and the records below it. */
export interface RawTable {
	header: string[]
	records: Iterable<RawRecord> | AsyncIterable<RawRecord>
}
