import { createCatalogueTitle } from '../../bench/taste/catalogue-title.ts'
import { computeMeanScore } from '../../server/src/catalogue/app-rating.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { trainTasteModel } from '../../server/src/recommendations/model/train-taste-model.ts'
import { selectTopTitles } from '../../server/src/recommendations/ranking/ranking.ts'
import { Recommender } from '../../server/src/recommendations/ranking/recommender.ts'
import { createTasteSeeds } from '../../server/src/recommendations/ranking/viewer.ts'

export const TODAY = Date.parse('2026-06-30') / DAY_MS

export const formatPastDate = ageDays => new Date((TODAY - ageDays) * DAY_MS).toISOString().slice(0, 10)

export const createScore = (criticId, score, values = {}) => ({
	criticId,
	score,
	weight: 1,
	...values
})

export const createOffer = ({ serviceId = 'netflix', ...values } = {}) => ({
	country: 'SA',
	service: { serviceId, serviceName: serviceId },
	addedAt: null,
	...values
})

/** Creates a training sequence from `[titleIndex, stars, ageDays?]` tuples, oldest first. */
export const createSequence = (ratings, isCritic = false) => ({
	titleIds: ratings.map(([titleIndex]) => titleIndex),
	ratings: ratings.map(([, stars]) => stars),
	days: ratings.map(([, , ageDays = 0]) => TODAY - ageDays),
	isCritic
})

/** Creates a Recommender with one title per element of `titleValues`, trained on `sequences`. */
export function createRecommender(titleValues, sequences = []) {
	const recommender = new Recommender()
	const titles = titleValues.map((values, index) =>
		createCatalogueTitle(index, {
			titleEn: `Film ${index}`,
			appRating: computeMeanScore(values.scores ?? []),
			...values
		})
	)
	recommender.applyChanges(titles.map(current => ({ previous: undefined, current })))
	const model = trainTasteModel(sequences)
	recommender.setModel({ ...model, titleIndexes: new Int32Array(model.titleIds) })
	return recommender
}

/** Creates a viewer in Saudi Arabia. `ratings` holds `[titleIndex, stars]` pairs, newest first. */
export function createViewer({ ratings = [], ...values } = {}) {
	const history = ratings.map(([titleIndex, rating]) => ({ titleIndex, rating, isSeen: true }))
	return {
		...createTasteSeeds(history),
		lastLikedDay: TODAY,
		excludedIndexes: Int32Array.from(history, entry => entry.titleIndex),
		country: 'SA',
		followedCriticIds: [],
		serviceIds: [],
		today: TODAY,
		...values
	}
}

/** Returns the recommendation score by title index. Excluded titles are absent. */
export function computeScores(recommender, viewerValues?) {
	const ranking = recommender.createRanking(createViewer(viewerValues))
	const items = selectTopTitles(ranking, { count: recommender.titles.length })
	return Object.fromEntries(items.map(({ index, score }) => [index, score]))
}
