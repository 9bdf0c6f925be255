import type { ImportCounts, LibraryField } from '@sahra/contract'
import type { ExportFilm } from './letterboxd.types.ts'

export const EMPTY_COUNTS: ImportCounts = {
	watched: 0,
	ratings: 0,
	watchlist: 0,
	likes: 0,
	favourites: 0,
	unmatched: 0
}

/** Returns `counts` plus the counts of one batch of films. */
export const addBatchCounts = (
	counts: ImportCounts,
	matchedFilms: ExportFilm[],
	unmatchedCount: number
): ImportCounts => {
	const countFilms = (field: LibraryField): number => matchedFilms.filter(film => film.change[field]).length
	return {
		watched: counts.watched + countFilms('watched'),
		ratings: counts.ratings + countFilms('rating'),
		watchlist: counts.watchlist + countFilms('onWatchlist'),
		likes: counts.likes + countFilms('liked'),
		favourites: counts.favourites + countFilms('favourite'),
		unmatched: counts.unmatched + unmatchedCount
	}
}
