import type { Page, PageQuery } from '@sahra/contract'
import { z } from 'zod'
import { createPage, decodeCursor } from '../http/cursor.ts'

const sortKeySchema = z.array(z.number()).max(3)

export interface SortedEntry {
	/** Compared element by element, ascending. It is unique within a list and serves as the page cursor. */
	sortKey: number[]
}

const compareSortKeys = (first: number[], second: number[]): number => {
	const index = first.findIndex((value, position) => value !== second[position])
	return index === -1 ? 0 : first[index] - second[index]
}

export const sortEntries = <Entry extends SortedEntry>(entries: Entry[]): Entry[] =>
	entries.sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))

/** Binary search for the first entry that sorts after `sortKey`. */
const findIndexAfter = (entries: SortedEntry[], sortKey: number[]): number => {
	let low = 0
	let high = entries.length
	while (low < high) {
		const middle = Math.floor((low + high) / 2)
		if (compareSortKeys(entries[middle].sortKey, sortKey) > 0) high = middle
		else low = middle + 1
	}
	return low
}

/** Returns one page of the sorted `entries`. The cursor stays valid when entries are added or removed. */
export const paginateEntries = <Entry extends SortedEntry>(entries: Entry[], query: PageQuery): Page<Entry> => {
	const startIndex = query.cursor ? findIndexAfter(entries, decodeCursor(sortKeySchema, query.cursor)) : 0
	return createPage(entries.slice(startIndex, startIndex + query.limit + 1), query.limit, entry => entry.sortKey)
}
