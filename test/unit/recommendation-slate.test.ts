import { intersection, mapValues, median, range, uniq } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { computeMeanScore } from '../../server/src/catalogue/app-rating.ts'
import { createReasonContext } from '../../server/src/recommendations/reason-context.ts'
import { selectReasons } from '../../server/src/recommendations/reasons.ts'
import { selectSlateRows } from '../../server/src/recommendations/slate-rows.ts'
import { CRITICS_BY_ID, PROPERTY_OPTIONS, scenarioArbitrary } from '../support/recommender-arbitraries.ts'
import {
	createOffer,
	createRecommender,
	createScore,
	createSequence,
	createViewer,
	formatPastDate
} from '../support/recommender.ts'

/** Returns the rows of Home as catalogue titles with a `reason`. */
function createSlate({ titles, sequences = [], viewer = {} }) {
	const recommender = createRecommender(titles, sequences)
	const ranking = recommender.createRanking(createViewer(viewer))
	const context = createReasonContext(recommender, ranking, CRITICS_BY_ID)
	return mapValues(selectSlateRows(recommender, ranking), row =>
		selectReasons(row, context).map((reason, position) => ({ ...row[position], reason }))
	)
}

const listCards = slate => Object.values(slate).flat()
const listIndexes = cards => cards.map(card => card.index)
const isNewOffer = ({ country, addedAt }) =>
	country === 'SA' && addedAt > formatPastDate(14) && addedAt <= formatPastDate(0)

const assertForAnySlate = assertion =>
	fc.assert(
		fc.property(scenarioArbitrary, scenario => void assertion(createSlate(scenario), scenario)),
		PROPERTY_OPTIONS
	)

describe('rows', () => {
	test('no title appears twice', () =>
		assertForAnySlate(slate => {
			const indexes = listIndexes(listCards(slate))
			expect(indexes).toEqual(uniq(indexes))
		}))

	test('no title is seen or removed', () =>
		assertForAnySlate((slate, { viewer }) => {
			const seenIndexes = viewer.ratings.map(([titleIndex]) => titleIndex)
			expect(listCards(slate).filter(card => card.isRemoved || seenIndexes.includes(card.index))).toEqual([])
		}))

	test('New on streaming holds only arrivals of the last 14 days in the viewer’s country', () =>
		assertForAnySlate(slate => expect(slate.newOnStreaming.filter(card => !card.offers.some(isNewOffer))).toEqual([])))

	test('a hidden gem has a followed mean of at least 8 and fewer scores than the median scored title', () =>
		assertForAnySlate((slate, { titles, viewer }) => {
			const scoreCounts = titles.filter(title => !title.isRemoved).map(title => title.scores.length)
			for (const { scores } of slate.hiddenGems) {
				const followedScores = scores.filter(score => viewer.followedCriticIds.includes(score.criticId))
				expect(computeMeanScore(followedScores)).toBeGreaterThanOrEqual(8)
				expect(scores.length).toBeLessThan(median(scoreCounts.filter(count => count > 0)))
			}
		}))

	test('For you leaves the only gem and the only new arrival to their own rows', () => {
		const wellKnown = { scores: [createScore('1', 6), createScore('2', 6)], offers: [createOffer()] }
		const gem = { scores: [createScore('1', 8)], offers: [createOffer()] }
		const arrival = { offers: [createOffer({ addedAt: formatPastDate(13) })] }
		const slate = createSlate({ titles: [gem, arrival, wellKnown], viewer: { followedCriticIds: ['1'] } })
		expect(mapValues(slate, listIndexes)).toEqual({ hiddenGems: [0], newOnStreaming: [1], forYou: [2] })
	})

	test('a new user sees streaming titles before newer titles that stream nowhere', () => {
		const slate = createSlate({ titles: [{ year: 2027 }, { year: 1958, offers: [createOffer()] }] })
		expect(listIndexes(slate.forYou)).toEqual([1, 0])
	})
})

describe('reasons', () => {
	function isReasonTrue({ reason, ...card }, { titles, sequences, viewer }) {
		const likedTitles = viewer.ratings.filter(([, stars]) => stars >= 3).map(([index]) => ({ ...titles[index], index }))
		const namedTitle = likedTitles.find(({ index }) => `Film ${index}` === reason.titleName?.en)
		const serviceOffers = card.offers.filter(offer => offer.country === 'SA' && offer.service === reason.service)
		const isShared = (field, value) =>
			card[field].includes(value) && likedTitles.some(title => title[field].includes(value))
		const cardSequences = sequences.filter(({ titleIds }) => titleIds.includes(card.index))
		const checksByKind = {
			followedCritic: () =>
				viewer.followedCriticIds.includes(reason.criticName.en) &&
				card.scores.some(({ criticId, score }) => criticId === reason.criticName.en && score === reason.score),
			director: () => intersection(namedTitle.directors, card.directors).length > 0,
			similar: () => cardSequences.some(({ titleIds }) => titleIds.includes(namedTitle.index)),
			actor: () => isShared('cast', reason.personName.en),
			genre: () => isShared('genres', reason.genre),
			acclaimed: () => reason.appRating === card.appRating && card.appRating >= 7,
			newOnService: () => serviceOffers.some(isNewOffer),
			streaming: () => serviceOffers.length > 0,
			popular: () => cardSequences.length >= 5,
			discover: () => viewer.ratings.every(([index]) => index !== card.index)
		}
		return checksByKind[reason.kind]()
	}

	test('every reason is true', () =>
		assertForAnySlate((slate, scenario) =>
			expect(listCards(slate).filter(card => !isReasonTrue(card, scenario))).toEqual([])
		))

	test('adjacent cards with the same facts state different reasons', () => {
		const titles = range(4).map(() => ({ scores: [createScore('1', 9)] }))
		const { forYou } = createSlate({ titles, viewer: { followedCriticIds: ['1'] } })
		expect(forYou.map(card => card.reason.kind)).toEqual(['followedCritic', 'acclaimed', 'followedCritic', 'acclaimed'])
	})

	test.each([
		['users', false, 'popular'],
		['critics', true, 'discover']
	])('only users make a title popular: five %s', (_name, isCritic, expected) => {
		const sequences = range(5).map(() => createSequence([[0, 5]], isCritic))
		expect(createSlate({ titles: [{}], sequences }).forYou[0].reason.kind).toBe(expected)
	})
})
