import { DAY_MS } from '../../platform/clock.ts'
import type { ExportFilm, ProblemReporter } from '../letterboxd.types.ts'
import { buildLibraryChange, type FilmActivity } from './build-change.ts'
import { createDateReader } from './date-reader.ts'
import { forEachInSlices } from './for-each-in-slices.ts'
import { groupRowsByFilm } from './group-rows.ts'
import type { FilmRow } from './read-film-rows.ts'

export interface ExportContext {
	favouriteUris: string[]
	importedAt: Date
	/** Dates the rows that have no date. It precedes the user's own edits and is the same in every import. */
	accountCreatedAt: Date
	reportProblem: ProblemReporter
}

const getStartOfDay = (time: Date): number => Math.floor(time.getTime() / DAY_MS) * DAY_MS

const reportMissingFavourites = (films: ExportFilm[], { favouriteUris, reportProblem }: ExportContext): void => {
	const foundUris = films.filter(film => film.change.favourite).map(film => film.filmKey)
	for (const uri of favouriteUris.filter(favouriteUri => !foundUris.includes(favouriteUri))) {
		const message = {
			ar: `لم يرد اسم الفيلم المفضّل ${uri} في أي ملف. ثبّته من صفحته في سهرة.`,
			en: `No file names the favourite film ${uri}. Pin it from its page in Sahra.`
		}
		reportProblem({ path: 'profile.csv', line: null, message })
	}
}

/** Combines the rows of all files of an export into one library change per film. */
export const collectFilms = async (allRows: FilmRow[], context: ExportContext): Promise<ExportFilm[]> => {
	const { favouriteUris, importedAt, accountCreatedAt, reportProblem } = context
	const rows = allRows.filter(row => row.kind !== 'list' || favouriteUris.includes(row.uri))
	const readDate = createDateReader(rows, reportProblem)
	const hasRatingsFile = rows.some(row => row.kind === 'ratings')

	const readActivity = (row: FilmRow): FilmActivity => {
		const watchedDate = readDate(row, row.watchedDateText)
		const recordedDate = readDate(row, row.dateText) ?? watchedDate ?? getStartOfDay(accountCreatedAt)
		return {
			kind: row.kind,
			// A diary entry keeps its rating after the user removes the film's rating.
			rating: row.kind === 'diary' && hasRatingsFile ? null : row.rating,
			// A date in a time zone ahead of UTC must not outrank the edits that follow the import.
			editTime: Math.min(recordedDate, getStartOfDay(importedAt)),
			watchedDate
		}
	}

	const films: ExportFilm[] = []
	await forEachInSlices(await groupRowsByFilm(rows), ({ rows: filmRows, ...film }) => {
		films.push({
			...film,
			change: buildLibraryChange(filmRows.map(readActivity), favouriteUris.includes(film.filmKey))
		})
	})
	reportMissingFavourites(films, context)
	return films
}
