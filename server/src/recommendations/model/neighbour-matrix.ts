import { mean, sum } from 'es-toolkit/math'
import { TopList } from '../ranking/top-list.ts'
import type { NeighbourMatrix } from './taste-model.ts'

export interface NeighbourLimits {
	maxNeighboursPerTitle: number
	/** Divided among titles in proportion to their ratings. At 8 bytes each, this bounds the size of the matrix. */
	neighbourBudget: number
}

export interface PopularityDiscount {
	exponent: number
	/** This multiple of the mean frequency is added to every title's, so that one coincidence makes no strong pair. */
	shrinkage: number
}

/** Returns, by row, the factor that discounts a pair for the overall frequency of one of its titles. */
export const computeDiscounts = (frequencies: number[], { exponent, shrinkage }: PopularityDiscount): number[] => {
	const meanFrequency = mean(frequencies)
	return frequencies.map(frequency => (frequency + shrinkage * meanFrequency) ** -exponent)
}

/** Keeps the strongest of the neighbours that `addCandidates` adds for each row of `ratingCounts`. */
export const createNeighbourMatrix = (
	ratingCounts: number[],
	{ maxNeighboursPerTitle, neighbourBudget }: NeighbourLimits,
	addCandidates: (row: number, neighbours: TopList) => void
): NeighbourMatrix => {
	const budgetPerRating = neighbourBudget / sum(ratingCounts)
	const capacities = ratingCounts.map(count => Math.min(Math.ceil(count * budgetPerRating), maxNeighboursPerTitle))

	const rowOffsets = new Int32Array(ratingCounts.length + 1)
	const neighbourRows = new Int32Array(sum(capacities))
	const neighbourWeights = new Float32Array(neighbourRows.length)
	let neighbourCount = 0
	for (const [row, capacity] of capacities.entries()) {
		const neighbours = new TopList(capacity)
		addCandidates(row, neighbours)
		for (const { index, score } of neighbours.items) {
			neighbourRows[neighbourCount] = index
			neighbourWeights[neighbourCount++] = score
		}
		rowOffsets[row + 1] = neighbourCount
	}
	return {
		rowOffsets,
		neighbourRows: neighbourRows.slice(0, neighbourCount),
		neighbourWeights: neighbourWeights.slice(0, neighbourCount)
	}
}
