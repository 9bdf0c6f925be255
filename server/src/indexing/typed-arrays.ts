type NumericArray = Uint8Array | Int32Array | Float32Array

/** Returns `array`, or a zero-padded copy with spare capacity when it is shorter than `minLength`. */
export const ensureLength = <Values extends NumericArray>(array: Values, minLength: number): Values => {
	if (array.length >= minLength) return array
	const ArrayType = array.constructor as new (length: number) => Values
	const copy = new ArrayType(Math.ceil(minLength * 1.25))
	copy.set(array)
	return copy
}
