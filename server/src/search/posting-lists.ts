const INITIAL_CAPACITY = 1024
const GROWTH_FACTOR = 1.25

/** Returns `array`, or a zero-padded copy when its length is below `minLength`. */
export const ensureCapacity = (array: Int32Array, minLength: number): Int32Array => {
	if (array.length >= minLength) return array
	const grownArray = new Int32Array(Math.max(INITIAL_CAPACITY, Math.ceil(minLength * GROWTH_FACTOR)))
	grownArray.set(array)
	return grownArray
}

/**
 * Append-only lists of integers, addressed by small integer keys and stored outside the JavaScript heap.
 * A list is a chain of blocks in one array. The first slot of a block holds the offset of the list's previous value.
 */
export class PostingLists {
	private slots: Int32Array = new Int32Array(0)
	/** The offset of each list's newest value. Offset 0 means none, so the first block stays unused. */
	private lastOffsets: Int32Array = new Int32Array(0)
	private blockCount = 1

	/** `blockSize` is a power of two. Larger blocks are faster to read and waste more memory on short lists. */
	constructor(private readonly blockSize: number) {}

	appendValue(key: number, value: number): void {
		this.lastOffsets = ensureCapacity(this.lastOffsets, key + 1)
		const lastOffset = this.lastOffsets[key]
		const hasFreeSlot = lastOffset !== 0 && (lastOffset + 1) % this.blockSize !== 0
		const offset = hasFreeSlot ? lastOffset + 1 : this.allocateBlock(lastOffset) + 1
		this.slots[offset] = value
		this.lastOffsets[key] = offset
	}

	/** Calls `visitValue` with each value of the list, newest first. */
	forEachValue(key: number, visitValue: (value: number) => void): void {
		const { slots } = this
		let offset = this.lastOffsets.at(key) ?? 0
		while (offset !== 0) {
			const blockOffset = offset & -this.blockSize
			for (; offset > blockOffset; offset--) visitValue(slots[offset])
			offset = slots[blockOffset]
		}
	}

	listValues(key: number): number[] {
		const values: number[] = []
		this.forEachValue(key, value => values.push(value))
		return values
	}

	private allocateBlock(previousValueOffset: number): number {
		const blockOffset = this.blockCount++ * this.blockSize
		this.slots = ensureCapacity(this.slots, blockOffset + this.blockSize)
		this.slots[blockOffset] = previousValueOffset
		return blockOffset
	}
}
