import { type LocalizedText, starRatingSchema } from '@sahra/contract'
import { CellError, parseNumber, readTable, TableError, type TableLayout, type TableRow } from '../../tables/index.ts'
import type { ExportFile, FilmFileKind, ProblemReporter } from '../letterboxd.types.ts'
import { forEachInSlices } from './for-each-in-slices.ts'

const MAX_TEXT_LENGTH = 500
const MIN_YEAR = 1800
const MAX_YEAR = 2200

const COLUMNS = ['name', 'year', 'date', 'letterboxdUri', 'rating', 'watchedDate'] as const
type Column = (typeof COLUMNS)[number] | 'position'

const FILM_LAYOUT: TableLayout<Column> = {
	columns: COLUMNS,
	requiredColumns: ['name', 'year'],
	aliases: { name: ['Title'], letterboxdUri: ['URL'] }
}
const LAYOUTS: Partial<Record<FilmFileKind, TableLayout<Column>>> = {
	ratings: { ...FILM_LAYOUT, requiredColumns: ['name', 'year', 'rating'] },
	// "Position" makes the films' header outrank the header that describes the list.
	list: { ...FILM_LAYOUT, columns: [...COLUMNS, 'position'] }
}

const MISSING_NAME_MESSAGE: LocalizedText = { ar: 'الصف بلا اسم فيلم.', en: 'The row has no film name.' }

export interface FilmRow {
	kind: FilmFileKind
	path: string
	line: number
	name: string
	year: number | null
	/** Empty when the row has no link to the film. */
	uri: string
	rating: number | null
	/** Dates stay text until every file is read, because any file may be the one that shows the order of day and month. */
	dateText: string
	watchedDateText: string
}

const parseText = (text: string): string => {
	if (text.length <= MAX_TEXT_LENGTH) return text
	throw new CellError(text, {
		ar: `أطول من ${MAX_TEXT_LENGTH} حرف.`,
		en: `is longer than ${MAX_TEXT_LENGTH} characters.`
	})
}

const parseYear = (text: string): number | null => {
	if (text === '') return null
	const year = parseNumber(text)
	if (Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR) return year
	throw new CellError(text, { ar: 'ليست سنة صالحة.', en: 'is not a valid year.' })
}

const parseRating = (text: string): number | null => {
	if (text === '') return null
	const rating = parseNumber(text)
	if (starRatingSchema.safeParse(rating).success) return rating
	throw new CellError(text, {
		ar: 'ليست تقييمًا من 0.5 إلى 5 بخطوة نصف نجمة.',
		en: 'is not a rating from 0.5 to 5 in half stars.'
	})
}

const parseRow = ({ kind, path }: ExportFile<FilmFileKind>, { line, cells }: TableRow<Column>): FilmRow => ({
	kind,
	path,
	line,
	name: parseText(cells.name),
	year: parseYear(cells.year),
	// The link of a diary row names the diary entry.
	uri: kind === 'diary' ? '' : parseText(cells.letterboxdUri),
	rating: parseRating(cells.rating),
	dateText: cells.date,
	watchedDateText: cells.watchedDate
})

/** Returns the valid rows of `file`. A row or file that cannot be read is reported and left out. */
export const readFilmRows = async (
	file: ExportFile<FilmFileKind>,
	reportProblem: ProblemReporter
): Promise<FilmRow[]> => {
	const { kind, path, content } = file
	const filmRows: FilmRow[] = []
	const readRow = (row: TableRow<Column>): void => {
		const reportRow = (message: LocalizedText): void => reportProblem({ path, line: row.line, message })
		if (row.issue) return reportRow(row.issue.message)
		if (row.cells.name === '') return reportRow(MISSING_NAME_MESSAGE)
		try {
			filmRows.push(parseRow(file, row))
		} catch (error) {
			if (!(error instanceof CellError)) throw error
			reportRow(error.localizedMessage)
		}
	}

	try {
		const table = await readTable({ fileName: path, content }, LAYOUTS[kind] ?? FILM_LAYOUT)
		await forEachInSlices(table.rows, readRow)
	} catch (error) {
		if (!(error instanceof TableError)) throw error
		reportProblem({ path, line: null, message: error.definition.message })
	}
	return filmRows
}
