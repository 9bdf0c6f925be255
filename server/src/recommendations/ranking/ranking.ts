import type { CollaborativeScores } from './collaborative-index.ts'
import type { FollowedMeans } from './critic-index.ts'
import type { Affinity } from './feature-index.ts'
import { createFlagMask, type TitleColumns, type TitleFlag } from './title-columns.ts'
import { type ScoredIndex, TopList } from './top-list.ts'
import type { Viewer } from './viewer.ts'

/** One viewer's scores for the whole catalogue. */
export interface Ranking {
	viewer: Viewer
	columns: TitleColumns
	followedMeans: FollowedMeans
	collaborative: CollaborativeScores
	/** Each title's score without its affinity part. Removed and excluded titles have -Infinity. */
	partialScores: Float32Array
	affinity: Affinity
	/** The coefficient of affinity in the score. */
	affinityWeight: number
}

export interface Selection {
	count: number
	/** The titles to select from. The default is the whole catalogue. */
	titleIndexes?: ArrayLike<number>
	/** A title must have all of these. */
	flags?: TitleFlag[]
	/** Called only for titles that score high enough to be selected. */
	isEligible?: (titleIndex: number) => boolean
}

/**
 * Returns the exact top `count` titles, best first. Affinity is the expensive part of a score, so it is computed
 * only for titles that could enter the list with the highest possible affinity.
 */
export const selectTopTitles = (
	{ columns, partialScores, affinity, affinityWeight }: Ranking,
	{ count, titleIndexes, flags = [], isEligible }: Selection
): ScoredIndex[] => {
	if (count === 0) return []
	const topList = new TopList(count)
	const flagMask = createFlagMask(flags)
	const maxAffinityPart = affinityWeight * affinity.upperBound
	const candidateCount = (titleIndexes ?? partialScores).length
	let minPartialScore = -Infinity
	for (let position = 0; position < candidateCount; position++) {
		const index = titleIndexes ? titleIndexes[position] : position
		if (partialScores[index] <= minPartialScore || !columns.hasFlags(index, flagMask)) continue
		const score = partialScores[index] + affinityWeight * affinity.getScore(index)
		if (score <= topList.threshold || (isEligible && !isEligible(index))) continue
		topList.add(index, score)
		minPartialScore = topList.threshold - maxAffinityPart
	}
	return topList.items
}
