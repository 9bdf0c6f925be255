import { ensureLength } from './typed-arrays.ts'

const PAYLOAD_BITS = 7
const PAYLOAD_MASK = 0x7f
const CONTINUATION_FLAG = 0x80

/** Zigzag encoding maps integers of small magnitude, of either sign, to small unsigned ones. */
const encodeZigzag = (value: number): number => (value << 1) ^ (value >> 31)
const decodeZigzag = (code: number): number => (code >>> 1) ^ -(code & 1)

/**
 * Append-only lists of non-negative 31-bit integers, addressed by small integer keys and stored outside the JavaScript
 * heap. A list is a chain of blocks of bytes that is read backwards. Each value is stored as its gap from the previous
 * one, in a variable-length integer whose lowest bits come first and are the only ones without CONTINUATION_FLAG.
 */
export class PostingLists {
	private bytes = new Uint8Array(0)
	/** By block, the offset of the last byte of the list's previous block. */
	private previousOffsets = new Int32Array(0)
	/** By key, the offset of the list's last byte. Offset 0 means none, so the first block stays unused. */
	private lastOffsets = new Int32Array(0)
	private lastValues = new Int32Array(0)
	private blockCount = 1

	/** `blockSize` is a power of two, in bytes. Larger blocks are faster to read and waste more memory on short lists. */
	constructor(private readonly blockSize: number) {}

	appendValue(key: number, value: number): void {
		this.lastOffsets = ensureLength(this.lastOffsets, key + 1)
		this.lastValues = ensureLength(this.lastValues, key + 1)
		const code = encodeZigzag(value - this.lastValues[key])
		this.lastValues[key] = value
		this.appendByte(key, code & PAYLOAD_MASK)
		for (let highBits = code >>> PAYLOAD_BITS; highBits !== 0; highBits >>>= PAYLOAD_BITS)
			this.appendByte(key, CONTINUATION_FLAG | (highBits & PAYLOAD_MASK))
	}

	/** Returns the values of the list, newest first. */
	listValues(key: number): number[] {
		const values: number[] = []
		this.decodeValues(key, values)
		return values
	}

	/** Writes the values of the list, newest first, to the start of `target`, and returns their count. */
	decodeValues(key: number, target: number[]): number {
		if (key >= this.lastOffsets.length) return 0
		const { bytes, blockSize } = this
		let offset = this.lastOffsets[key]
		let value = this.lastValues[key]
		let code = 0
		let valueCount = 0
		while (offset !== 0) {
			const blockOffset = offset & -blockSize
			for (; offset >= blockOffset; offset--) {
				code = (code << PAYLOAD_BITS) | (bytes[offset] & PAYLOAD_MASK)
				if (bytes[offset] & CONTINUATION_FLAG) continue
				target[valueCount++] = value
				value -= decodeZigzag(code)
				code = 0
			}
			offset = this.previousOffsets[blockOffset / blockSize]
		}
		return valueCount
	}

	private appendByte(key: number, byte: number): void {
		const lastOffset = this.lastOffsets[key]
		const hasFreeByte = lastOffset !== 0 && (lastOffset + 1) % this.blockSize !== 0
		const offset = hasFreeByte ? lastOffset + 1 : this.allocateBlock(lastOffset)
		this.bytes[offset] = byte
		this.lastOffsets[key] = offset
	}

	private allocateBlock(previousOffset: number): number {
		const blockIndex = this.blockCount++
		this.bytes = ensureLength(this.bytes, this.blockCount * this.blockSize)
		this.previousOffsets = ensureLength(this.previousOffsets, this.blockCount)
		this.previousOffsets[blockIndex] = previousOffset
		return blockIndex * this.blockSize
	}
}
