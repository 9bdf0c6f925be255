import { sum } from 'es-toolkit/math'
import type { CatalogueScore, TitleChange } from '../../catalogue/catalogue.types.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { SparseAccumulator } from './sparse-accumulator.ts'

/** One critic's scores as index-aligned arrays. */
interface PackedScores {
	titleIndexes: Int32Array
	scores: Float32Array
	weights: Float32Array
}

interface CriticEntry {
	scoresByTitleIndex: Map<number, CatalogueScore>
	/** Built on first use and discarded when a score changes. */
	packed?: PackedScores
}

export interface FollowedMeans {
	/** The titles that at least one followed critic scored. */
	titleIndexes: Int32Array
	/** Returns the weighted mean out of 10. `titleIndex` must be in `titleIndexes`. */
	getMean: (titleIndex: number) => number
}

const packScores = ({ scoresByTitleIndex }: CriticEntry): PackedScores => {
	const scores = [...scoresByTitleIndex.values()]
	return {
		titleIndexes: new Int32Array([...scoresByTitleIndex.keys()]),
		scores: new Float32Array(scores.map(({ score }) => score)),
		weights: new Float32Array(scores.map(({ weight }) => weight))
	}
}

/** The catalogue's scores, inverted by critic. */
export class CriticIndex {
	/** The number of scores of each title. */
	scoreCounts = new Int32Array(0)

	private readonly entriesByCriticId = new Map<string, CriticEntry>()
	/** Element N is the number of titles that have N scores. Element 0 stays zero. */
	private scoreCountHistogram = new Int32Array(0)
	private readonly weightSums = new SparseAccumulator()
	private scoreSums = new Float32Array(0)

	applyChange({ previous, current }: TitleChange): void {
		const { index } = current
		const scores = current.isRemoved ? [] : current.scores
		for (const { criticId } of previous?.scores ?? []) this.getScoresForUpdate(criticId).delete(index)
		for (const score of scores) this.getScoresForUpdate(score.criticId).set(index, score)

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
		const { scoreSums, weightSums } = this
		weightSums.reset(this.scoreCounts.length)
		for (const criticId of criticIds) {
			const entry = this.entriesByCriticId.get(criticId)
			if (!entry) continue
			const { titleIndexes, scores, weights } = (entry.packed ??= packScores(entry))
			for (let position = 0; position < titleIndexes.length; position++) {
				const index = titleIndexes[position]
				if (weightSums.values[index] === 0) scoreSums[index] = 0
				weightSums.add(index, weights[position])
				scoreSums[index] += scores[position] * weights[position]
			}
		}
		return { titleIndexes: weightSums.listIndexes(), getMean: index => scoreSums[index] / weightSums.values[index] }
	}

	private getScoresForUpdate(criticId: string): Map<number, CatalogueScore> {
		const scoresByTitleIndex =
			this.entriesByCriticId.get(criticId)?.scoresByTitleIndex ?? new Map<number, CatalogueScore>()
		this.entriesByCriticId.set(criticId, { scoresByTitleIndex })
		return scoresByTitleIndex
	}
}
