import { range } from 'es-toolkit/math'
import { isEqual } from 'es-toolkit/predicate'
import type { LocalEntry, Shard } from './library.types'

/** At 100,000 entries a shard is about 0.5 MB, well below the 2 MB that Android can read from one storage row. */
const SHARD_COUNT = 128
export const EMPTY_SHARDS: Shard[] = range(SHARD_COUNT).map(() => ({}))

export const getShardIndex = (titleId: string): number => Number(titleId) % SHARD_COUNT

/** Returns `shards` with `entries` added or replaced. Whatever is unchanged keeps its identity. */
export const upsertEntries = (shards: Shard[], entries: LocalEntry[]): Shard[] => {
	const updatedShards = [...shards]
	for (const entry of entries) {
		const index = getShardIndex(entry.titleId)
		if (isEqual(updatedShards[index][entry.titleId], entry)) continue
		if (updatedShards[index] === shards[index]) updatedShards[index] = { ...shards[index] }
		updatedShards[index][entry.titleId] = entry
	}
	return updatedShards.every((shard, index) => shard === shards[index]) ? shards : updatedShards
}
