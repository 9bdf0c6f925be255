import { sumBy } from 'es-toolkit/math'
import type { NeighbourMatrix, TasteModel } from '../model/taste-model.ts'
import { trainTasteModel } from '../model/train-taste-model.ts'
import { getTrendsByRow, TREND_SCALE } from '../model/trends.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'
import type { TasteSeed, ViewerTaste } from './viewer.ts'

const NO_ROW = -1
const WATCHED_NEXT_SHARE = 0.68
const ALSO_LOVED_SHARE = 1 - WATCHED_NEXT_SHARE
const TREND_WEIGHT = 0.2
/** The share of its score that a title loses for being the nearest neighbour of a title just given half a star. */
const MAX_DISLIKE_PENALTY = 0.2
const PENALIZED_NEIGHBOUR_COUNT = 20

export interface IndexedModel extends TasteModel {
	/** The CatalogueTitle.index of each row. */
	titleIndexes: Int32Array
}

export interface CollaborativeScores {
	/** By title index, from 0 to 1. Only neighbours of the viewer's seeds score above 0. */
	scores: SparseAccumulator
	/** Returns the seed that contributes most to the score of a title. It scans the neighbours of every seed. */
	findMainSeed: (titleIndex: number) => TasteSeed | undefined
}

/** One matrix's part of the scores: the weighted sum of the neighbours of `seeds`, multiplied by `scale`. */
interface MatrixTerm {
	matrix: NeighbourMatrix
	seeds: TasteSeed[]
	scale: number
}

/** Returns 0 when `neighbourRow` is not a neighbour of `row`. */
const getNeighbourWeight = (matrix: NeighbourMatrix, row: number, neighbourRow: number): number => {
	if (row === NO_ROW) return 0
	const { rowOffsets, neighbourRows, neighbourWeights } = matrix
	const end = rowOffsets[row + 1]
	for (let position = rowOffsets[row]; position < end; position++)
		if (neighbourRows[position] === neighbourRow) return neighbourWeights[position]
	return 0
}

/** Serves a trained TasteModel by title index. Titles that are newer than the model score 0. */
export class CollaborativeIndex {
	private model: IndexedModel = { ...trainTasteModel([]), titleIndexes: new Int32Array(0) }
	private rowsByTitleIndex = new Int32Array(0)
	/** The sums of one matrix, by row. */
	private readonly matrixSums = new SparseAccumulator()
	/** The blend of both matrices, by title index. */
	private readonly totals = new SparseAccumulator()

	setModel(model: IndexedModel, titleCount: number): void {
		this.model = model
		this.rowsByTitleIndex = new Int32Array(titleCount).fill(NO_ROW)
		for (let row = 0; row < model.titleIndexes.length; row++) this.rowsByTitleIndex[model.titleIndexes[row]] = row
	}

	getPopularity(titleIndex: number): number {
		const row = this.getRow(titleIndex)
		return row === NO_ROW ? 0 : this.model.popularities[row]
	}

	isPopular(titleIndex: number): boolean {
		const row = this.getRow(titleIndex)
		return row !== NO_ROW && this.model.fanCounts[row] >= this.model.minPopularFanCount
	}

	/** The result is backed by shared buffers and is valid until the next call. */
	computeScores(taste: ViewerTaste, titleCount: number): CollaborativeScores {
		const { recentSeeds, lovedSeeds, dislikedSeeds, lastLikedDay } = taste
		this.totals.reset(titleCount)
		const terms = [
			this.addMatrixScores(this.model.watchedNext, recentSeeds, WATCHED_NEXT_SHARE),
			this.addMatrixScores(this.model.alsoLoved, lovedSeeds, ALSO_LOVED_SHARE)
		]
		this.addTrends(lastLikedDay)
		// Penalties come after scaling, so that they cannot raise another title's score.
		for (const seed of dislikedSeeds) this.penalizeNeighbours(seed)
		return { scores: this.totals, findMainSeed: titleIndex => this.findMainSeed(terms, titleIndex) }
	}

	private getRow(titleIndex: number): number {
		return titleIndex < this.rowsByTitleIndex.length ? this.rowsByTitleIndex[titleIndex] : NO_ROW
	}

	/**
	 * Sums the neighbours of `seeds` and adds them to the totals. The strongest gets `share`, reduced by the weight of
	 * the seeds that the model does not know, so that the known ones do not outweigh them.
	 */
	private addMatrixScores(matrix: NeighbourMatrix, seeds: TasteSeed[], share: number): MatrixTerm {
		const { rowOffsets, neighbourRows, neighbourWeights } = matrix
		const { matrixSums, totals } = this
		const { titleIndexes } = this.model
		matrixSums.reset(titleIndexes.length)
		let knownWeight = 0
		for (const { titleIndex, weight } of seeds) {
			const row = this.getRow(titleIndex)
			if (row === NO_ROW) continue
			knownWeight += weight
			const end = rowOffsets[row + 1]
			for (let position = rowOffsets[row]; position < end; position++)
				matrixSums.add(neighbourRows[position], weight * neighbourWeights[position])
		}

		const scale = (share * knownWeight) / sumBy(seeds, seed => seed.weight) / matrixSums.getMaximum()
		const rows = matrixSums.listIndexes()
		for (let position = 0; position < rows.length; position++)
			totals.add(titleIndexes[rows[position]], scale * matrixSums.values[rows[position]])
		return { matrix, seeds, scale }
	}

	private findMainSeed(terms: MatrixTerm[], titleIndex: number): TasteSeed | undefined {
		const row = this.getRow(titleIndex)
		let mainSeed: TasteSeed | undefined
		let maxContribution = 0
		for (const { matrix, seeds, scale } of terms) {
			for (const seed of seeds) {
				const contribution = scale * seed.weight * getNeighbourWeight(matrix, this.getRow(seed.titleIndex), row)
				if (contribution > maxContribution) {
					maxContribution = contribution
					mainSeed = seed
				}
			}
		}
		return mainSeed
	}

	private addTrends(epochDay: number | null): void {
		const trends = getTrendsByRow(this.model.trends, epochDay)
		const { values } = this.totals
		const indexes = this.totals.listIndexes()
		for (let position = 0; position < indexes.length; position++) {
			const index = indexes[position]
			const score = values[index] + (TREND_WEIGHT / TREND_SCALE) * trends[this.rowsByTitleIndex[index]]
			values[index] = Math.min(Math.max(score, 0), 1)
		}
	}

	private penalizeNeighbours(seed: TasteSeed): void {
		const row = this.getRow(seed.titleIndex)
		if (row === NO_ROW) return
		const { rowOffsets, neighbourRows, neighbourWeights } = this.model.alsoLoved
		const start = rowOffsets[row]
		const end = Math.min(rowOffsets[row + 1], start + PENALIZED_NEIGHBOUR_COUNT)
		for (let position = start; position < end; position++) {
			const titleIndex = this.model.titleIndexes[neighbourRows[position]]
			const similarity = neighbourWeights[position] / neighbourWeights[start]
			this.totals.values[titleIndex] *= 1 - MAX_DISLIKE_PENALTY * seed.weight * similarity
		}
	}
}
