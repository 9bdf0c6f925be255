import { memoize } from 'es-toolkit/function'
import { CellError, detectDateOrder, parseDate } from '../../tables/index.ts'
import type { ProblemReporter } from '../letterboxd.types.ts'
import type { FilmRow } from './read-film-rows.ts'

/** Returns midnight UTC of the date in a cell of `row`, in epoch milliseconds, or null when it is empty or invalid. */
export type DateReader = (row: FilmRow, text: string) => number | null

/** Creates a reader for the date format of `rows`. It reports an invalid date, and the row is imported without it. */
export const createDateReader = (rows: FilmRow[], reportProblem: ProblemReporter): DateReader => {
	const dateTexts = new Set<string>()
	for (const row of rows) dateTexts.add(row.dateText).add(row.watchedDateText)
	const dateOrder = detectDateOrder([...dateTexts])

	const parseDateText = memoize((text: string): number | CellError => {
		try {
			return Date.parse(parseDate(text, dateOrder))
		} catch (error) {
			if (error instanceof CellError) return error
			throw error
		}
	})

	return ({ path, line }, text) => {
		if (text === '') return null
		const result = parseDateText(text)
		if (typeof result === 'number') return result
		const { ar, en } = result.localizedMessage
		const message = { ar: `${ar} استوردنا الصف دون هذا التاريخ.`, en: `${en} The row was imported without this date.` }
		reportProblem({ path, line, message })
		return null
	}
}
