export interface ScoredIndex {
	index: number
	score: number
}

/** Keeps the `capacity` highest scores in descending order. Equal scores keep their insertion order. */
export class TopList {
	readonly items: ScoredIndex[] = []
	/** The score that a new item must exceed. */
	threshold = -Infinity

	constructor(private readonly capacity: number) {}

	add(index: number, score: number): void {
		if (score <= this.threshold) return
		const { items, capacity } = this
		let position = Math.min(items.length, capacity - 1)
		for (; position > 0 && items[position - 1].score < score; position--) items[position] = items[position - 1]
		items[position] = { index, score }
		if (items.length === capacity) this.threshold = items[capacity - 1].score
	}
}
