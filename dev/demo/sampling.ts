import { createHash } from 'node:crypto'
import { sortBy } from 'es-toolkit/array'

const UINT32_RANGE = 2 ** 32

/** Maps `seed` to a number in [0, 1). The result depends on `seed` alone, so adding a title changes no other row. */
export const hashToFraction = (seed: string): number =>
	createHash('sha256').update(seed).digest().readUInt32BE() / UINT32_RANGE

/** Maps `seed` to an integer from `min` to `max`, inclusive. */
export const hashToInteger = (seed: string, { min, max }: { min: number; max: number }): number =>
	min + Math.floor(hashToFraction(seed) * (max - min + 1))

export function shuffleByHash<Item>(items: readonly Item[], getSeed: (item: Item) => string): Item[] {
	const hashedItems = items.map(item => ({ item, hash: hashToFraction(getSeed(item)) }))
	return sortBy(hashedItems, ['hash']).map(({ item }) => item)
}
