import type { TasteModel } from '../model/taste-model.ts'
import { trainTasteModel } from '../model/train-taste-model.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'
import type { TasteSeed, ViewerTaste } from './viewer.ts'

const NO_ROW = -1
/** The share of its score that a title loses for being the nearest neighbour of a title just given half a star. */
const MAX_DISLIKE_PENALTY = 0.2
const PENALIZED_NEIGHBOUR_COUNT = 20

export interface IndexedModel extends TasteModel {
	/** The CatalogueTitle.index of each row. */
	titleIndexes: Int32Array
}

export interface CollaborativeScores {
	/** The titles whose score is above 0. */
	titleIndexes: Int32Array
	/** Returns a score from 0 to 1, relative to the viewer's strongest title. */
	getScore: (titleIndex: number) => number
	/** Returns the seed that contributes most to the title's score. */
	findMainSeed: (titleIndex: number) => TasteSeed | undefined
}

/** Serves a trained TasteModel by title index. Titles that are newer than the model score 0. */
export class CollaborativeIndex {
	private model: IndexedModel = { ...trainTasteModel([]), titleIndexes: new Int32Array(0) }
	private rowsByTitleIndex = new Int32Array(0)
	private readonly sums = new SparseAccumulator()
	/** By title index, the largest term of its sum and the position of the seed that gave it. */
	private mainContributions = new Float32Array(0)
	private mainSeedPositions = new Int32Array(0)

	setModel(model: IndexedModel, titleCount: number): void {
		this.model = model
		this.rowsByTitleIndex = new Int32Array(titleCount).fill(NO_ROW)
		for (let row = 0; row < model.titleIndexes.length; row++) this.rowsByTitleIndex[model.titleIndexes[row]] = row
		this.mainContributions = new Float32Array(titleCount)
		this.mainSeedPositions = new Int32Array(titleCount)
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
	computeScores({ likedSeeds, dislikedSeeds }: ViewerTaste): CollaborativeScores {
		this.sums.reset(this.rowsByTitleIndex.length)
		for (const [seedPosition, seed] of likedSeeds.entries()) this.addNeighbours(seed, seedPosition)
		const { values } = this.sums
		const titleIndexes = this.sums.listIndexes()
		// The maximum is taken before the penalties so that a penalty cannot raise another title's score.
		let maxSum = 0
		for (const titleIndex of titleIndexes) maxSum = Math.max(maxSum, values[titleIndex])
		for (const seed of dislikedSeeds) this.penalizeNeighbours(seed)

		const hasScore = (titleIndex: number): boolean => titleIndex < values.length && values[titleIndex] > 0
		return {
			titleIndexes,
			getScore: titleIndex => (hasScore(titleIndex) ? values[titleIndex] / maxSum : 0),
			findMainSeed: titleIndex => (hasScore(titleIndex) ? likedSeeds[this.mainSeedPositions[titleIndex]] : undefined)
		}
	}

	private getRow(titleIndex: number): number {
		return titleIndex < this.rowsByTitleIndex.length ? this.rowsByTitleIndex[titleIndex] : NO_ROW
	}

	private addNeighbours(seed: TasteSeed, seedPosition: number): void {
		const row = this.getRow(seed.titleIndex)
		if (row === NO_ROW) return
		const { sums, mainContributions, mainSeedPositions } = this
		const { rowOffsets, neighbourRows, neighbourWeights, titleIndexes } = this.model
		for (let position = rowOffsets[row]; position < rowOffsets[row + 1]; position++) {
			const titleIndex = titleIndexes[neighbourRows[position]]
			const contribution = seed.weight * neighbourWeights[position]
			if (sums.values[titleIndex] === 0 || contribution > mainContributions[titleIndex]) {
				mainContributions[titleIndex] = contribution
				mainSeedPositions[titleIndex] = seedPosition
			}
			sums.add(titleIndex, contribution)
		}
	}

	private penalizeNeighbours(seed: TasteSeed): void {
		const row = this.getRow(seed.titleIndex)
		if (row === NO_ROW) return
		const { rowOffsets, neighbourRows, neighbourWeights, titleIndexes } = this.model
		const start = rowOffsets[row]
		const end = Math.min(rowOffsets[row + 1], start + PENALIZED_NEIGHBOUR_COUNT)
		for (let position = start; position < end; position++) {
			const similarity = neighbourWeights[position] / neighbourWeights[start]
			this.sums.values[titleIndexes[neighbourRows[position]]] *= 1 - MAX_DISLIKE_PENALTY * seed.weight * similarity
		}
	}
}
