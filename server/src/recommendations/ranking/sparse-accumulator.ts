import { ensureLength } from '../../indexing/typed-arrays.ts'

/** A reusable vector of sums. Listing and resetting cost time in proportion to its non-zero elements. */
export class SparseAccumulator {
	values = new Float32Array(0)

	private indexes = new Int32Array(0)
	private indexCount = 0

	/** Sets every element to zero and makes room for the indexes below `length`. */
	reset(length: number): void {
		for (let position = 0; position < this.indexCount; position++) this.values[this.indexes[position]] = 0
		this.indexCount = 0
		this.values = ensureLength(this.values, length)
		this.indexes = ensureLength(this.indexes, length)
	}

	/** `amount` must be positive, because zero marks an element that is not listed yet. */
	add(index: number, amount: number): void {
		if (this.values[index] === 0) this.indexes[this.indexCount++] = index
		this.values[index] += amount
	}

	/** Adds this vector, multiplied by `factor`, to `target`. */
	addTo(target: Float32Array, factor: number): void {
		const { indexes, values, indexCount } = this
		for (let position = 0; position < indexCount; position++)
			target[indexes[position]] += factor * values[indexes[position]]
	}

	getMaximum(): number {
		let maximum = 0
		for (let position = 0; position < this.indexCount; position++)
			maximum = Math.max(maximum, this.values[this.indexes[position]])
		return maximum
	}

	/** Returns a view of the non-zero indexes, valid until the next reset. */
	listIndexes(): Int32Array {
		return this.indexes.subarray(0, this.indexCount)
	}
}
