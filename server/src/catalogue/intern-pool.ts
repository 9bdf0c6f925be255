/** Keeps one instance of each distinct value, so that equal values share memory. The values must not be mutated. */
export class InternPool<Value> {
	private readonly valuesByKey = new Map<string, Value>()

	constructor(private readonly getKey: (value: Value) => string) {}

	internValue(value: Value): Value {
		const key = this.getKey(value)
		const pooledValue = this.valuesByKey.get(key)
		if (pooledValue === undefined) this.valuesByKey.set(key, value)
		return pooledValue ?? value
	}
}
