import { LIBRARY_FIELDS, type LibraryEdit, type LibraryFields, type LibraryState } from './entry.ts'

/** The four lists of the library, each named by the field that decides membership. */
export const LIBRARY_LISTS = ['watched', 'onWatchlist', 'rating', 'liked'] as const
export type LibraryList = (typeof LIBRARY_LISTS)[number]

/** The field that holds the time at which an entry joined each list. */
export const LIST_DATE_FIELDS = {
	watched: 'watchedAt',
	onWatchlist: 'watchlistedAt',
	rating: 'ratedAt',
	liked: 'likedAt'
} as const

export const EMPTY_LIBRARY_STATE: LibraryState = {
	watched: false,
	watchedAt: null,
	rating: null,
	ratedAt: null,
	liked: false,
	likedAt: null,
	onWatchlist: false,
	watchlistedAt: null,
	favourite: false,
	notInterested: false,
	editTimes: {}
}

/** New field values with their edit times. A field that has no edit time is ignored. */
export type LibraryChange = Partial<LibraryFields> & Pick<LibraryState, 'editTimes'>

/** Adds the implied fields: a rating marks the title watched, and watching takes it off the watchlist. */
export const addImpliedFields = (explicitFields: Partial<LibraryFields>): Partial<LibraryFields> => {
	const fields = { ...explicitFields }
	if (fields.rating || fields.watchedAt) fields.watched ??= true
	if (fields.watched) fields.onWatchlist ??= false
	return fields
}

export const convertEditToChange = ({ editedAt, ...explicitFields }: LibraryEdit): LibraryChange => {
	const fields = addImpliedFields(explicitFields)
	const editTimes = Object.fromEntries(Object.keys(fields).map(field => [field, Date.parse(editedAt)]))
	return { ...fields, editTimes }
}

/**
 * Applies `change` to `state` field by field. The later edit time wins, and `change` wins a tie.
 * An entry that joins a list without an explicit date is dated by that edit, and leaving the list clears the date.
 */
export const mergeLibraryChange = <State extends LibraryState>(state: State, change: LibraryChange): State => {
	const merged = { ...state, editTimes: { ...state.editTimes } }
	for (const field of LIBRARY_FIELDS) {
		const editTime = change.editTimes[field]
		if (change[field] === undefined || editTime === undefined) continue
		if (editTime < (state.editTimes[field] ?? -Infinity)) continue
		Object.assign(merged, { [field]: change[field] })
		merged.editTimes[field] = editTime
	}
	for (const list of LIBRARY_LISTS) {
		const dateField = LIST_DATE_FIELDS[list]
		const editTime = merged.editTimes[list]
		if (editTime === undefined) continue
		if (merged[list]) {
			merged[dateField] = new Date(merged[dateField] ?? editTime).toISOString()
		} else if (merged[dateField] !== null) {
			merged[dateField] = null
			merged.editTimes[dateField] = editTime
		}
	}
	return merged
}
