import type { LibraryChange, LibraryField, LibraryFields } from '@sahra/contract'
import { HOUR_MS } from '../../platform/clock.ts'
import type { FilmFileKind } from '../letterboxd.types.ts'

/** Precedes every edit made in the app. Favourites have no date, so unpinning one outlasts a later import. */
const UNDATED_EDIT_TIME = 1
/** Noon UTC falls on the same calendar date in nearly every time zone. */
const WATCH_TIME_OFFSET_MS = 12 * HOUR_MS

/** Times are midnight UTC in epoch milliseconds. */
export interface FilmActivity {
	kind: FilmFileKind
	rating: number | null
	/** When the row was recorded on Letterboxd. */
	editTime: number
	watchedDate: number | null
}

const FLAG_FIELDS = {
	watched: 'watched',
	ratings: 'watched',
	diary: 'watched',
	watchlist: 'onWatchlist',
	likes: 'liked',
	list: null
} as const

/** Sets `field` to `value`. The field's edit time is the latest of those given for it. */
const setField = <Field extends LibraryField>(
	change: LibraryChange,
	field: Field,
	value: LibraryFields[Field],
	editTime: number
): void => {
	Object.assign(change, { [field]: value })
	change.editTimes[field] = Math.max(editTime, change.editTimes[field] ?? editTime)
}

/** Orders activities so that the one whose values apply comes last. ratings.csv holds the current rating. */
const compareActivities = (first: FilmActivity, second: FilmActivity): number =>
	Number(first.kind === 'ratings') - Number(second.kind === 'ratings') ||
	(first.watchedDate ?? first.editTime) - (second.watchedDate ?? second.editTime)

/** Converts the activities of one film to a library change. */
export const buildLibraryChange = (activities: FilmActivity[], isFavourite: boolean): LibraryChange => {
	const change: LibraryChange = { editTimes: {} }
	for (const { kind, rating, editTime, watchedDate } of activities.toSorted(compareActivities)) {
		const flagField = FLAG_FIELDS[kind]
		if (flagField) setField(change, flagField, true, editTime)
		if (flagField !== 'watched') continue
		if (rating !== null) setField(change, 'rating', rating, editTime)
		if (watchedDate !== null) {
			setField(change, 'watchedAt', new Date(watchedDate + WATCH_TIME_OFFSET_MS).toISOString(), editTime)
		}
	}
	if (isFavourite) setField(change, 'favourite', true, UNDATED_EDIT_TIME)
	return change
}
