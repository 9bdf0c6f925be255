import { setImmediate } from 'node:timers/promises'

const ITEMS_PER_EVENT_LOOP_TURN = 1000

/** Calls `processItem` for each item, and yields to the event loop between slices so that requests are served. */
export const forEachInSlices = async <Item>(
	items: Iterable<Item>,
	processItem: (item: Item) => void
): Promise<void> => {
	let itemCount = 0
	for (const item of items) {
		processItem(item)
		if (++itemCount % ITEMS_PER_EVENT_LOOP_TURN === 0) await setImmediate()
	}
}
