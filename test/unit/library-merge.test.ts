import { convertEditToChange, EMPTY_LIBRARY_STATE, LIST_DATE_FIELDS, mergeLibraryChange } from '@sahra/contract'
import { omit } from 'es-toolkit/object'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { libraryFieldsArbitrary } from '../support/library-arbitraries.ts'

const getTimestamp = index => new Date(Date.UTC(2024, 0, 1 + index)).toISOString()
const addTimestamps = edits => edits.map((fields, index) => ({ ...fields, editedAt: getTimestamp(index) }))
const mergeEdits = edits => edits.map(convertEditToChange).reduce(mergeLibraryChange, EMPTY_LIBRARY_STATE)
const mergeInOrder = (...edits) => mergeEdits(addTimestamps(edits))

const permutationArbitrary = fc
	.array(libraryFieldsArbitrary)
	.map(addTimestamps)
	.chain(edits => fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })))

test('a rating marks the title watched', () => {
	expect(mergeInOrder({ rating: 4 })).toMatchObject({ watched: true, watchedAt: getTimestamp(0) })
})

test('marking a title watched takes it off the watchlist', () => {
	expect(mergeInOrder({ onWatchlist: true }, { watched: true }).onWatchlist).toBe(false)
})

test('a watched title can be added to the watchlist', () => {
	expect(mergeInOrder({ watched: true }, { onWatchlist: true })).toMatchObject({ watched: true, onWatchlist: true })
})

test('a later rating keeps the watch date', () => {
	expect(mergeInOrder({ watched: true }, { rating: 4 }).watchedAt).toBe(getTimestamp(0))
})

test('removal from one list leaves the other lists unchanged', () => {
	const state = mergeInOrder({ rating: 4, liked: true }, { watched: false })
	expect(state).toMatchObject({ watched: false, watchedAt: null, rating: 4, liked: true })
})

test('the flags and the rating do not depend on the order of arrival', () => {
	const ignoredFields = [...Object.values(LIST_DATE_FIELDS), 'editTimes']
	const property = fc.property(permutationArbitrary, ([edits, shuffledEdits]) => {
		expect(omit(mergeEdits(shuffledEdits), ignoredFields)).toEqual(omit(mergeEdits(edits), ignoredFields))
	})
	fc.assert(property, { seed: 4, numRuns: 500 })
})

test('redelivered edits change nothing', () => {
	const property = fc.property(permutationArbitrary, ([edits, shuffledEdits]) => {
		expect(mergeEdits([...shuffledEdits, ...edits])).toEqual(mergeEdits(shuffledEdits))
	})
	fc.assert(property, { seed: 4, numRuns: 500 })
})
