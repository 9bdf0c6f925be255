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

/** Returns the first position from `start` on whose score exceeds `minScore`, or the length of `scores`. */
const findPositionAbove = (scores: Float32Array, start: number, minScore: number): number => {
	let position = start
	while (position < scores.length && scores[position] <= minScore) position++
	return position
}

const gatherScores = (scores: Float32Array, indexes: Int32Array): Float32Array => {
	const gathered = new Float32Array(indexes.length)
	for (let position = 0; position < indexes.length; position++) gathered[position] = scores[indexes[position]]
	return gathered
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
	const candidateScores = titleIndexes ? gatherScores(partialScores, titleIndexes) : partialScores
	const findCandidate = (start: number): number =>
		findPositionAbove(candidateScores, start, topList.threshold - maxContentPart)

	for (let position = findCandidate(0); position < candidateScores.length; position = findCandidate(position + 1)) {
		const index = titleIndexes ? titleIndexes[position] : position
		if (!columns.hasFlags(index, flagMask)) continue
		const score = partialScores[index] + affinityWeight * affinity.getContentScore(index)
		if (score > topList.threshold && (!isEligible || isEligible(index))) topList.add(index, score)
	}
	return topList.items
}
