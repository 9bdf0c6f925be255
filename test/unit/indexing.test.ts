import { range } from 'es-toolkit'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { HASH_VALUE_COUNT } from '../../server/src/indexing/hash-text.ts'
import { PostingLists } from '../../server/src/indexing/posting-lists.ts'
import { StringTable } from '../../server/src/indexing/string-table.ts'

test('posting lists return what was appended, newest first', () => {
	const valueArbitrary = fc.oneof(fc.nat(200), fc.nat(100_000), fc.nat(2 ** 31 - 1))
	const postingsArbitrary = fc.array(fc.tuple(fc.nat(3), valueArbitrary), { maxLength: 500, size: 'max' })
	fc.assert(
		fc.property(postingsArbitrary, fc.constantFrom(4, 32), (postings, blockSize) => {
			const lists = new PostingLists(blockSize)
			for (const [key, value] of postings) lists.appendValue(key, value)
			const expectedValues = postings.filter(([key]) => key === 1).map(([, value]) => value)
			expect(lists.listValues(1)).toEqual(expectedValues.reverse())
		}),
		{ seed: 1 }
	)
})

test('the posting list of an unused key is empty', () => {
	expect(new PostingLists(4).listValues(1000)).toEqual([])
})

test('a string table keeps one id per string when hashes collide', () => {
	const table = new StringTable()
	const expectedIds = range(HASH_VALUE_COUNT + 1)
	for (const id of expectedIds) table.assignId(`name ${id}`)
	expect(expectedIds.map(id => table.assignId(`name ${id}`))).toEqual(expectedIds)
})
