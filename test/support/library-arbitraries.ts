import fc from 'fast-check'

const FLAG_FIELDS = ['watched', 'liked', 'onWatchlist', 'favourite', 'notInterested']

/** The single-field edits that the app's controls produce. */
export const libraryFieldsArbitrary = fc.constantFrom(
	...FLAG_FIELDS.flatMap(field => [{ [field]: true }, { [field]: false }]),
	...[null, 0.5, 3, 5].map(rating => ({ rating }))
)
