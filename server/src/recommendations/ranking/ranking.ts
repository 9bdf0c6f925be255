import type { CollaborativeScores } from './collaborative-index.ts'
import type { FollowedMeans } from './critic-index.ts'
import { type Affinity, getContentScore } from './feature-index.ts'
import { createFlagMask, type TitleColumns, type TitleFlag } from './title-columns.ts'
import { type ScoredIndex, TopList } from './top-list.ts'
import type { Viewer } from './viewer.ts'

/** One viewer's scores for the whole catalogue. */
export interface Ranking {
	viewer: Viewer
	columns: TitleColumns
	followedMeans: FollowedMeans
	collaborative: CollaborativeScores
	/** Each title's score without the content part of affinity. Removed and excluded titles have -Infinity. */
	partialScores: Float32Array
	affinity: Affinity
	/** The coefficient of affinity in the score. */
	affinityWeight: number
}

export interface Selection {
	count: number
	/** The titles to select from. The default is the whole catalogue. */
	titleIndexes?: Int32Array
	/** A title must have all of these. */
	flags?: TitleFlag[]
	/** Called only for titles that score high enough to be selected. */
	isEligible?: (titleIndex: number) => boolean
}

/**
 * Returns the exact top `count` titles, best first. Content affinity is the expensive part of a score, so it is
 * computed only for titles that could enter the list with its highest possible value.
 */
export const selectTopTitles = (
	{ columns, partialScores, affinity, affinityWeight }: Ranking,
	{ count, titleIndexes, flags = [], isEligible }: Selection
): ScoredIndex[] => {
	if (count === 0) return []
	const topList = new TopList(count)
	const flagMask = createFlagMask(flags)
	const maxContentPart = affinityWeight * affinity.maxContentScore
	const { flagMasks } = columns
	const candidateCount = titleIndexes ? titleIndexes.length : partialScores.length
	let minPartialScore = -Infinity
	for (let position = 0; position < candidateCount; position++) {
		const index = titleIndexes ? titleIndexes[position] : position
		if (partialScores[index] <= minPartialScore || (flagMasks[index] & flagMask) !== flagMask) continue
		const score = partialScores[index] + affinityWeight * getContentScore(affinity, index)
		if (score <= topList.threshold || (isEligible && !isEligible(index))) continue
		topList.add(index, score)
		minPartialScore = topList.threshold - maxContentPart
	}
	return topList.items
}
