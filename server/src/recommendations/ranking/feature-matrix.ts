import { PostingLists } from '../../indexing/posting-lists.ts'
import { StringTable } from '../../indexing/string-table.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'

export interface WeightedRow {
	row: number
	weight: number
}

/** A sparse matrix whose rows are unit vectors, each with equal values for up to `slotCount` features. */
export class FeatureMatrix {
	private readonly features = new StringTable()
	/** By feature id, the rows that have or once had the feature. */
	private readonly rowsByFeatureId = new PostingLists(16)
	/** The rows that have lost a feature, whose list in `rowsByFeatureId` still holds them. */
	private readonly staleRows = new Set<number>()
	private readonly profile = new SparseAccumulator()
	/** `slotCount` elements per row, of which the first `featureCounts[row]` are in use. */
	private featureIds = new Int32Array(0)
	private featureCounts = new Uint8Array(0)

	constructor(private readonly slotCount: number) {}

	/** `features` are distinct. */
	setRow(row: number, features: string[]): void {
		this.featureIds = ensureLength(this.featureIds, (row + 1) * this.slotCount)
		this.featureCounts = ensureLength(this.featureCounts, row + 1)
		const featureIds = features.map(feature => this.features.assignId(feature))
		if (this.listFeatureIds(row).some(featureId => !featureIds.includes(featureId))) this.staleRows.add(row)
		this.featureIds.set(featureIds, row * this.slotCount)
		this.featureCounts[row] = featureIds.length
		for (const featureId of featureIds)
			if (!this.rowsByFeatureId.listValues(featureId).includes(row)) this.rowsByFeatureId.appendValue(featureId, row)
	}

	/** Adds to `scores`, by row, `factor` times the row's cosine similarity to the weighted sum of `seeds`. */
	addSimilarities(seeds: WeightedRow[], factor: number, scores: SparseAccumulator): void {
		const { featureIds, featureCounts, profile, slotCount } = this
		profile.reset(this.features.strings.length)
		for (const { row, weight } of seeds) {
			for (let position = 0; position < featureCounts[row]; position++)
				profile.add(featureIds[row * slotCount + position], weight / Math.sqrt(featureCounts[row]))
		}

		let squaredNorm = 0
		for (const featureId of profile.listIndexes()) squaredNorm += profile.values[featureId] ** 2
		const scale = factor / Math.sqrt(squaredNorm)
		for (const featureId of profile.listIndexes()) this.addColumn(featureId, scale * profile.values[featureId], scores)
	}

	private addColumn(featureId: number, weight: number, scores: SparseAccumulator): void {
		const { featureCounts, staleRows } = this
		for (const row of this.rowsByFeatureId.listValues(featureId)) {
			if (staleRows.has(row) && !this.listFeatureIds(row).includes(featureId)) continue
			scores.add(row, weight / Math.sqrt(featureCounts[row]))
		}
	}

	private listFeatureIds(row: number): Int32Array {
		const start = row * this.slotCount
		return this.featureIds.subarray(start, start + this.featureCounts[row])
	}
}
