import { range } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { selectTopTitles } from '../../server/src/recommendations/ranking/ranking.ts'
import { PROPERTY_OPTIONS, scenarioArbitrary, TITLE_COUNT } from '../support/recommender-arbitraries.ts'
import {
	computeScores,
	createOffer,
	createRecommender,
	createScore,
	createSequence,
	createViewer,
	formatPastDate,
	TODAY
} from '../support/recommender.ts'

/** The score of an old, unreviewed title for a viewer with no history. */
const NEUTRAL_SCORE = 0.3 * 0.5

const computeTitleScore = (titleValues, viewerValues?) =>
	computeScores(createRecommender([titleValues]), viewerValues)[0]

describe('critic term', () => {
	const scores = [createScore('1', 10), createScore('2', 7, { weight: 0.5 }), createScore('3', 4)]

	test('is the followed critics’ mean, with an Expert at half weight', () => {
		expect(computeTitleScore({ scores }, { followedCriticIds: ['1', '2'] })).toBeCloseTo(0.3 * 0.9, 5)
	})

	test('is the app rating pulled halfway to 5 when no followed critic scored the title', () => {
		expect(computeTitleScore({ scores }, { followedCriticIds: ['4'] })).toBeCloseTo(0.3 * 0.6, 5)
	})

	test('is 5 for a title without scores', () => {
		expect(computeTitleScore({})).toBeCloseTo(NEUTRAL_SCORE, 5)
	})

	test('no longer counts a withdrawn review', () => {
		const recommender = createRecommender([{ scores }])
		computeScores(recommender, { followedCriticIds: ['1'] })
		const [previous] = recommender.titles
		recommender.applyChanges([{ previous, current: { ...previous, scores: [], appRating: null } }])
		expect(computeScores(recommender, { followedCriticIds: ['1'] })[0]).toBeCloseTo(NEUTRAL_SCORE, 5)
	})
})

test.each([
	['a cinema release 90 days ago', { releaseDate: formatPastDate(90) }, 0.5],
	['a release year that began 180 days ago', { year: 2026 }, 0.25],
	['a future release', { releaseDate: formatPastDate(-30) }, 1],
	['a review 270 days ago', { scores: [createScore('1', 5)], lastScoreDay: TODAY - 270 }, 0.125],
	['an arrival later than the release', { year: 2026, offers: [createOffer({ addedAt: formatPastDate(90) })] }, 0.5],
	['an arrival in another country', { offers: [createOffer({ country: 'EG', addedAt: formatPastDate(0) })] }, 0]
])('recency of %s', (_name, titleValues, expected) => {
	expect(computeTitleScore(titleValues)).toBeCloseTo(NEUTRAL_SCORE + 0.2 * expected, 5)
})

describe('taste match', () => {
	const likesFirstTitle = { ratings: [[0, 5]] }
	const createBareTitles = () => range(3).map(() => ({}))

	test.each([
		['genres', ['comedy'], ['horror']],
		['tone', ['warm'], ['tense']],
		['year', 1958, 1999],
		['originalLanguage', 'ar', 'en'],
		['directors', ['Chahine'], ['Labaki']],
		['cast', ['Hamama'], ['Zaki']]
	])('favours matching %s without a trained model', (field, liked, other) => {
		const recommender = createRecommender([{ [field]: liked }, { [field]: other }, { [field]: liked }])
		const scores = computeScores(recommender, likesFirstTitle)
		expect(scores[2]).toBeGreaterThan(scores[1])
	})

	test('follows a corrected credit', () => {
		const recommender = createRecommender([{ directors: ['Chahine'] }, { directors: ['Chahine'] }])
		const previous = recommender.titles[1]
		recommender.applyChanges([{ previous, current: { ...previous, directors: ['Labaki'] } }])
		expect(computeScores(recommender, likesFirstTitle)[1]).toBeCloseTo(NEUTRAL_SCORE, 5)
	})

	test('favours what other viewers enjoyed over what they rated low', () => {
		const sequence = createSequence([
			[0, 5],
			[1, 1],
			[2, 5]
		])
		const scores = computeScores(createRecommender(createBareTitles(), [sequence]), likesFirstTitle)
		expect(scores[1]).toBeCloseTo(NEUTRAL_SCORE, 5)
		expect(scores[2]).toBeGreaterThan(NEUTRAL_SCORE + 0.2)
	})

	test('trusts the model less when a liked title is unknown to it', () => {
		const recommender = createRecommender(createBareTitles(), [
			createSequence([
				[0, 5],
				[1, 5]
			])
		])
		const scores = computeScores(recommender, {
			ratings: [
				[0, 5],
				[2, 5]
			]
		})
		expect(scores[1]).toBeLessThan(computeScores(recommender, likesFirstTitle)[1] - 0.05)
	})

	test('favours what others watched next over what they watched before', () => {
		const sequence = createSequence([
			[1, 5],
			[0, 5],
			[2, 5]
		])
		const scores = computeScores(createRecommender(createBareTitles(), [sequence]), likesFirstTitle)
		expect(scores[2]).toBeGreaterThan(scores[1])
	})

	test('favours what others enjoy now over what they enjoyed years ago', () => {
		const sequences = [
			createSequence([
				[0, 5, 2000],
				[1, 5, 2000]
			]),
			createSequence([
				[0, 5],
				[2, 5]
			])
		]
		const scores = computeScores(createRecommender(createBareTitles(), sequences), likesFirstTitle)
		expect(scores[2]).toBeGreaterThan(scores[1])
	})

	test.each([
		[
			'later',
			[
				[1, 5],
				[0, 5]
			]
		],
		[
			'higher',
			[
				[0, 3],
				[1, 5]
			]
		]
	])('a %s rating counts more', (_name, ratings) => {
		const titles = ['comedy', 'horror', 'comedy', 'horror'].map(genre => ({ genres: [genre] }))
		const scores = computeScores(createRecommender(titles), { ratings })
		expect(scores[3]).toBeGreaterThan(scores[2])
	})
})

describe('for any catalogue and viewer', () => {
	test('a low rating raises no title’s score', () => {
		const property = fc.property(
			scenarioArbitrary,
			fc.nat(TITLE_COUNT - 1),
			fc.constantFrom(0.5, 1.5, 2.5),
			({ titles, sequences, viewer }, titleIndex, stars) => {
				fc.pre(viewer.ratings.every(([ratedIndex]) => ratedIndex !== titleIndex))
				const recommender = createRecommender(titles, sequences)
				const scoresBefore = computeScores(recommender, viewer)
				const scoresAfter = computeScores(recommender, { ...viewer, ratings: [[titleIndex, stars], ...viewer.ratings] })
				for (const [index, score] of Object.entries(scoresAfter)) expect(score).toBeLessThanOrEqual(scoresBefore[index])
			}
		)
		fc.assert(property, PROPERTY_OPTIONS)
	})

	test('every score is between 0 and 1', () => {
		const property = fc.property(scenarioArbitrary, ({ titles, sequences, viewer }) => {
			const scores = Object.values(computeScores(createRecommender(titles, sequences), viewer))
			expect(scores.filter(score => !(score >= 0 && score <= 1))).toEqual([])
		})
		fc.assert(property, PROPERTY_OPTIONS)
	})

	test('a pruned selection equals the head of the full ranking', () => {
		const property = fc.property(scenarioArbitrary, ({ titles, sequences, viewer }) => {
			const ranking = createRecommender(titles, sequences).createRanking(createViewer(viewer))
			expect(selectTopTitles(ranking, { count: 3 })).toEqual(
				selectTopTitles(ranking, { count: TITLE_COUNT }).slice(0, 3)
			)
		})
		fc.assert(property, PROPERTY_OPTIONS)
	})

	test('scores do not depend on the viewer ranked before', () => {
		const property = fc.property(scenarioArbitrary, scenarioArbitrary, ({ titles, sequences, viewer }, other) => {
			const recommender = createRecommender(titles, sequences)
			const expected = computeScores(recommender, viewer)
			computeScores(recommender, other.viewer)
			expect(computeScores(recommender, viewer)).toEqual(expected)
		})
		fc.assert(property, PROPERTY_OPTIONS)
	})
})
