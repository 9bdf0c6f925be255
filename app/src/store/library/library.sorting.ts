/** Above this many new items, one full sort is cheaper than inserting each. */
const MAX_INSERTION_COUNT = 50

export type SortItem = [id: string, key: string]
type Comparator<Value> = (first: Value, second: Value) => number

const findInsertionIndex = (items: SortItem[], item: SortItem, compareItems: Comparator<SortItem>): number => {
	let low = 0
	let high = items.length
	while (low < high) {
		const middle = Math.floor((low + high) / 2)
		if (compareItems(items[middle], item) < 0) low = middle + 1
		else high = middle
	}
	return low
}

/**
 * Returns a function that sorts ids by their keys, and equal keys by descending id. It reuses its previous order,
 * because each Intl.Collator comparison is a native call on Hermes.
 */
export const createIncrementalSorter = (
	compareKeys: Comparator<string>
): ((keysById: Map<string, string>) => string[]) => {
	const compareItems: Comparator<SortItem> = (first, second) =>
		compareKeys(first[1], second[1]) || Number(second[0]) - Number(first[0])
	let previous = { keysById: new Map<string, string>(), items: [] as SortItem[] }

	return keysById => {
		const newItems = [...keysById].filter(([id, key]) => previous.keysById.get(id) !== key)
		let items = previous.items.filter(([id, key]) => keysById.get(id) === key)
		if (newItems.length > MAX_INSERTION_COUNT) items = [...items, ...newItems].sort(compareItems)
		else for (const item of newItems) items.splice(findInsertionIndex(items, item, compareItems), 0, item)
		previous = { keysById, items }
		return items.map(([id]) => id)
	}
}
