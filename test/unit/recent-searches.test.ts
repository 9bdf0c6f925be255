import { expect, test } from 'vitest'
import { signedOut } from '../../app/src/store/lifecycle.actions.ts'
import { recentSearchAdded, searchReducer } from '../../app/src/store/search/search.slice.ts'

const applyActions = actions => actions.reduce(searchReducer, undefined).recentSearches
const addSearches = texts => applyActions(texts.map(text => recentSearchAdded(text)))

test('a repeated search moves to the front, whatever its spelling', () => {
	expect(addSearches(['الأرض', 'Omar', 'الارض '])).toEqual(['الارض', 'Omar'])
})

test('only the six latest searches are kept', () => {
	expect(addSearches([...'abcdefg'])).toEqual([...'gfedcb'])
})

test('a blank search is not kept', () => {
	expect(addSearches(['  '])).toEqual([])
})

test('signing out clears the searches', () => {
	expect(applyActions([recentSearchAdded('Omar'), signedOut({ userId: '1', reason: 'requested' })])).toEqual([])
})
