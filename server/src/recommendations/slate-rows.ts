import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { findNewOffer } from './new-offer.ts'
import { type Ranking, type Selection, selectTopTitles } from './ranking/ranking.ts'
import type { Recommender } from './ranking/recommender.ts'
import { createFlagMask } from './ranking/title-columns.ts'

export const ROW_LENGTH = 12
/** About as many cards as a row shows without scrolling. */
const LEADING_TITLE_COUNT = 4
const MIN_GEM_MEAN = 8
/** Means are accumulated in single precision, so a mean of exactly 8 can come out slightly lower. */
const MEAN_TOLERANCE = 1e-4

export type SlateRows = Record<'forYou' | 'newOnStreaming' | 'hiddenGems', CatalogueTitle[]>

const listGemIndexes = ({ critics }: Recommender, { followedMeans }: Ranking): Int32Array => {
	const medianScoreCount = critics.getMedianScoreCount()
	const gemIndexes: number[] = []
	const { titleIndexes, means } = followedMeans
	for (let position = 0; position < titleIndexes.length; position++) {
		const index = titleIndexes[position]
		const isPraised = means[position] >= MIN_GEM_MEAN - MEAN_TOLERANCE
		if (isPraised && critics.scoreCounts[index] < medianScoreCount) gemIndexes.push(index)
	}
	return new Int32Array(gemIndexes)
}

/**
 * Returns the indexes of the viewer's best titles. A title that neither streams in their country nor is a neighbour of
 * one they liked only fills a shortfall.
 */
export const selectTopPicks = (ranking: Ranking, count: number): number[] => {
	const streamingMask = createFlagMask([ranking.viewer.country])
	const preferred = selectTopTitles(ranking, {
		count,
		isEligible: index =>
			ranking.columns.hasFlags(index, streamingMask) || ranking.collaborative.scores.values[index] > 0
	}).map(({ index }) => index)
	const others = selectTopTitles(ranking, {
		count: count - preferred.length,
		isEligible: index => !preferred.includes(index)
	})
	return [...preferred, ...others.map(({ index }) => index)]
}

/** Fills the three rows of Home, each in score order, with no title in two rows. */
export const selectSlateRows = (recommender: Recommender, ranking: Ranking): SlateRows => {
	const { titles } = recommender
	const selectIndexes = (selection: Selection): number[] =>
		selectTopTitles(ranking, selection).map(({ index }) => index)

	const topPicks = selectTopPicks(ranking, 3 * ROW_LENGTH)
	const gems = selectIndexes({
		count: ROW_LENGTH + 2 * LEADING_TITLE_COUNT,
		titleIndexes: listGemIndexes(recommender, ranking)
	})
	const newArrivals = selectIndexes({
		count: 2 * ROW_LENGTH + LEADING_TITLE_COUNT,
		titleIndexes: recommender.getBaseline(ranking.viewer).newArrivalIndexes,
		isEligible: index => findNewOffer(titles[index], ranking.viewer) !== undefined
	})

	// The rows with the fewest candidates choose first, but every row gets its leading titles before any is filled.
	const rowsByTitleIndex = new Map<number, number[]>()
	for (const count of [LEADING_TITLE_COUNT, ROW_LENGTH - LEADING_TITLE_COUNT]) {
		for (const row of [gems, newArrivals, topPicks]) {
			const unassignedIndexes = row.filter(index => !rowsByTitleIndex.has(index))
			for (const index of unassignedIndexes.slice(0, count)) rowsByTitleIndex.set(index, row)
		}
	}
	const listTitles = (row: number[]): CatalogueTitle[] =>
		row.filter(index => rowsByTitleIndex.get(index) === row).map(index => titles[index])
	return { forYou: listTitles(topPicks), newOnStreaming: listTitles(newArrivals), hiddenGems: listTitles(gems) }
}
