import { sum } from 'es-toolkit/math'
import type { CatalogueScore, CatalogueTitle, TitleChange } from '../../catalogue/catalogue.types.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'

export interface FollowedMeans {
	/** The titles that at least one followed critic scored. */
	titleIndexes: Int32Array
	/** The weighted mean out of 10 of each of `titleIndexes`, by position. */
	means: Float32Array
}

/** One critic's scores, in no order, as index-aligned arrays whose first `count` elements are in use. */
class ScoreList {
	count = 0
	titleIndexes = new Int32Array(0)
	scores = new Float32Array(0)
	weights = new Float32Array(0)

	addScore(titleIndex: number, { score, weight }: CatalogueScore): void {
		const position = this.count++
		this.titleIndexes = ensureLength(this.titleIndexes, this.count)
		this.scores = ensureLength(this.scores, this.count)
		this.weights = ensureLength(this.weights, this.count)
		this.titleIndexes[position] = titleIndex
		this.scores[position] = score
		this.weights[position] = weight
	}

	removeScore(titleIndex: number): void {
		const position = this.titleIndexes.indexOf(titleIndex)
		const lastPosition = --this.count
		for (const column of [this.titleIndexes, this.scores, this.weights]) column[position] = column[lastPosition]
	}
}

const listIndexedScores = (title: CatalogueTitle | undefined): CatalogueScore[] =>
	title && !title.isRemoved ? title.scores : []

/** The catalogue's scores, inverted by critic. */
export class CriticIndex {
	/** The number of scores of each title. */
	scoreCounts = new Int32Array(0)

	private readonly listsByCriticId = new Map<string, ScoreList>()
	/** Element N is the number of titles that have N scores. Element 0 stays zero. */
	private scoreCountHistogram = new Int32Array(0)
	private readonly weightSums = new SparseAccumulator()
	private scoreSums = new Float32Array(0)
	private means = new Float32Array(0)

	applyChange({ previous, current }: TitleChange): void {
		const { index } = current
		const scores = listIndexedScores(current)
		for (const { criticId } of listIndexedScores(previous)) this.getScoreList(criticId).removeScore(index)
		for (const score of scores) this.getScoreList(score.criticId).addScore(index, score)

		this.scoreCounts = ensureLength(this.scoreCounts, index + 1)
		this.scoreCountHistogram = ensureLength(this.scoreCountHistogram, scores.length + 1)
		if (this.scoreCounts[index] > 0) this.scoreCountHistogram[this.scoreCounts[index]]--
		if (scores.length > 0) this.scoreCountHistogram[scores.length]++
		this.scoreCounts[index] = scores.length
	}

	/** Returns the median number of scores among the titles that have any, or 0 when no title has one. */
	getMedianScoreCount(): number {
		const histogram = [...this.scoreCountHistogram]
		const titleCount = sum(histogram)
		if (titleCount === 0) return 0
		const getScoreCountAt = (position: number): number => {
			let cumulativeCount = 0
			return histogram.findIndex(count => (cumulativeCount += count) > position)
		}
		return (getScoreCountAt(Math.floor((titleCount - 1) / 2)) + getScoreCountAt(Math.floor(titleCount / 2))) / 2
	}

	/** The result is backed by shared buffers and is valid until the next call. */
	computeFollowedMeans(criticIds: string[]): FollowedMeans {
		this.scoreSums = ensureLength(this.scoreSums, this.scoreCounts.length)
		this.means = ensureLength(this.means, this.scoreCounts.length)
		const { scoreSums, weightSums, means } = this
		weightSums.reset(this.scoreCounts.length)
		for (const criticId of criticIds) {
			const { count, titleIndexes, scores, weights } = this.getScoreList(criticId)
			for (let position = 0; position < count; position++) {
				const index = titleIndexes[position]
				if (weightSums.values[index] === 0) scoreSums[index] = 0
				weightSums.add(index, weights[position])
				scoreSums[index] += scores[position] * weights[position]
			}
		}

		const titleIndexes = weightSums.listIndexes()
		for (let position = 0; position < titleIndexes.length; position++)
			means[position] = scoreSums[titleIndexes[position]] / weightSums.values[titleIndexes[position]]
		return { titleIndexes, means }
	}

	private getScoreList(criticId: string): ScoreList {
		const list = this.listsByCriticId.get(criticId) ?? new ScoreList()
		this.listsByCriticId.set(criticId, list)
		return list
	}
}
