const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193
const FIBONACCI_MULTIPLIER = 0x9e3779b1
const HASH_BITS = 16
export const HASH_VALUE_COUNT = 2 ** HASH_BITS

/** Hashes `text` from `start` to `end` to a 16-bit key. Equal texts in different `namespace`s get unrelated keys. */
export const hashText = (text: string, namespace = 0, start = 0, end = text.length): number => {
	let hash = Math.imul(FNV_OFFSET_BASIS ^ namespace, FNV_PRIME)
	for (let index = start; index < end; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
	return Math.imul(hash, FIBONACCI_MULTIPLIER) >>> (32 - HASH_BITS)
}
