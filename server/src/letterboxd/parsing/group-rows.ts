import { memoize } from 'es-toolkit/function'
import { foldName, MAX_YEAR_DIFFERENCE } from '../matching/title-matcher.ts'
import type { ExportFilm } from '../letterboxd.types.ts'
import { forEachInSlices } from './for-each-in-slices.ts'
import type { FilmRow } from './read-film-rows.ts'

export interface FilmRows extends Omit<ExportFilm, 'change'> {
	rows: FilmRow[]
}

const getNameKey = (foldedName: string, year: number | null): string => `${foldedName} (${year ?? ''})`

const listNamesakeYears = ({ foldedName, year }: FilmRows, filmsByNameKey: Map<string, FilmRows[]>): number[] => {
	const namesakeYears: number[] = []
	if (year === null) return namesakeYears
	// Two films compete for a title when each is within MAX_YEAR_DIFFERENCE of it.
	for (let otherYear = year - 2 * MAX_YEAR_DIFFERENCE; otherYear <= year + 2 * MAX_YEAR_DIFFERENCE; otherYear++) {
		const filmCount = filmsByNameKey.get(getNameKey(foldedName, otherYear))?.length ?? 0
		if (filmCount > (otherYear === year ? 1 : 0)) namesakeYears.push(otherYear)
	}
	return namesakeYears
}

/**
 * Groups `rows` by film. Name and year are not unique, so the link identifies a film. A row without one, such as
 * a diary row, joins the film with its name and year, and is dropped when there are several.
 */
export const groupRowsByFilm = async (rows: FilmRow[]): Promise<FilmRows[]> => {
	const filmsByKey = new Map<string, FilmRows>()
	const filmsByNameKey = new Map<string, FilmRows[]>()
	const getFoldedName = memoize(foldName)

	const createFilm = ({ name, year, uri }: FilmRow): FilmRows => {
		const foldedName = getFoldedName(name)
		const nameKey = getNameKey(foldedName, year)
		const film: FilmRows = { filmKey: uri || nameKey, name, foldedName, year, namesakeYears: [], rows: [] }
		const namesakes = filmsByNameKey.get(nameKey) ?? []
		namesakes.push(film)
		filmsByNameKey.set(nameKey, namesakes)
		filmsByKey.set(film.filmKey, film)
		return film
	}

	await forEachInSlices(rows, row => {
		if (row.uri === '') return
		const film = filmsByKey.get(row.uri) ?? createFilm(row)
		film.rows.push(row)
	})
	await forEachInSlices(rows, row => {
		if (row.uri !== '') return
		const films = filmsByNameKey.get(getNameKey(getFoldedName(row.name), row.year)) ?? [createFilm(row)]
		if (films.length === 1) films[0].rows.push(row)
	})
	await forEachInSlices(filmsByKey.values(), film => {
		film.namesakeYears = listNamesakeYears(film, filmsByNameKey)
	})
	return [...filmsByKey.values()]
}
