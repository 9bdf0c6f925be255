import { HASH_VALUE_COUNT, hashText } from './hash-text.ts'
import { ensureLength } from './typed-arrays.ts'

const NO_ID = -1

/** Numbers distinct strings from 0. It is a chained hash table that takes about a quarter of the memory of a Map. */
export class StringTable {
	/** By id. */
	readonly strings: string[] = []

	private readonly firstIdsByHash = new Int32Array(HASH_VALUE_COUNT).fill(NO_ID)
	/** By id, the next string with the same hash. */
	private nextIds = new Int32Array(0)

	/** Returns the id of `text`, and adds it if it is new. */
	assignId(text: string): number {
		const hash = hashText(text)
		for (let id = this.firstIdsByHash[hash]; id !== NO_ID; id = this.nextIds[id])
			if (this.strings[id] === text) return id

		const newId = this.strings.push(text) - 1
		this.nextIds = ensureLength(this.nextIds, this.strings.length)
		this.nextIds[newId] = this.firstIdsByHash[hash]
		this.firstIdsByHash[hash] = newId
		return newId
	}
}
