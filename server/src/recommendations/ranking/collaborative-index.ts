import { sumBy } from 'es-toolkit/math'
import { ensureLength } from '../../indexing/typed-arrays.ts'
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
	/** For each title with a score, the title index of the seed that contributes most to it. */
	mainSeedIndexes: Int32Array
}

/** Sums of contributions, each with its largest contribution and that contribution's seed. */
class AttributedSums {
	readonly sums = new SparseAccumulator()
	mainContributions = new Float32Array(0)
	mainSeedIndexes = new Int32Array(0)

	reset(length: number): void {
		this.sums.reset(length)
		this.mainContributions = ensureLength(this.mainContributions, length)
		this.mainSeedIndexes = ensureLength(this.mainSeedIndexes, length)
	}

	/** Adds `amount`, of which `contribution` is due to the seed at `seedIndex`. */
	add(index: number, amount: number, contribution: number, seedIndex: number): void {
		if (this.sums.values[index] === 0 || contribution > this.mainContributions[index]) {
			this.mainContributions[index] = contribution
			this.mainSeedIndexes[index] = seedIndex
		}
		this.sums.add(index, amount)
	}
}

/** Serves a trained TasteModel by title index. Titles that are newer than the model score 0. */
export class CollaborativeIndex {
	private model: IndexedModel = { ...trainTasteModel([]), titleIndexes: new Int32Array(0) }
	private rowsByTitleIndex = new Int32Array(0)
	/** The sums of one matrix, by row. */
	private readonly matrixSums = new AttributedSums()
	/** The blend of both matrices, by title index. */
	private readonly totals = new AttributedSums()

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
		this.addMatrixScores(this.model.watchedNext, recentSeeds, WATCHED_NEXT_SHARE)
		this.addMatrixScores(this.model.alsoLoved, lovedSeeds, ALSO_LOVED_SHARE)
		this.addTrends(lastLikedDay)
		// Penalties come after scaling, so that they cannot raise another title's score.
		for (const seed of dislikedSeeds) this.penalizeNeighbours(seed)
		return { scores: this.totals.sums, mainSeedIndexes: this.totals.mainSeedIndexes }
	}

	private getRow(titleIndex: number): number {
		return titleIndex < this.rowsByTitleIndex.length ? this.rowsByTitleIndex[titleIndex] : NO_ROW
	}

	/**
	 * Sums the neighbours of `seeds` and adds them to the totals. The strongest gets `share`, reduced by the weight of
	 * the seeds that the model does not know, so that the known ones do not outweigh them.
	 */
	private addMatrixScores(matrix: NeighbourMatrix, seeds: TasteSeed[], share: number): void {
		const { rowOffsets, neighbourRows, neighbourWeights } = matrix
		const { matrixSums, totals } = this
		const { titleIndexes } = this.model
		matrixSums.reset(titleIndexes.length)
		let knownWeight = 0
		for (const { titleIndex, weight } of seeds) {
			const row = this.getRow(titleIndex)
			if (row === NO_ROW) continue
			knownWeight += weight
			for (let position = rowOffsets[row]; position < rowOffsets[row + 1]; position++) {
				const contribution = weight * neighbourWeights[position]
				matrixSums.add(neighbourRows[position], contribution, contribution, titleIndex)
			}
		}

		const { sums, mainContributions, mainSeedIndexes } = matrixSums
		const scale = (share * knownWeight) / sumBy(seeds, seed => seed.weight) / sums.getMaximum()
		const rows = sums.listIndexes()
		for (let position = 0; position < rows.length; position++) {
			const row = rows[position]
			totals.add(titleIndexes[row], scale * sums.values[row], scale * mainContributions[row], mainSeedIndexes[row])
		}
	}

	private addTrends(epochDay: number | null): void {
		const trends = getTrendsByRow(this.model.trends, epochDay)
		const { values } = this.totals.sums
		const indexes = this.totals.sums.listIndexes()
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
			this.totals.sums.values[titleIndex] *= 1 - MAX_DISLIKE_PENALTY * seed.weight * similarity
		}
	}
}
