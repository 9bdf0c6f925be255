import { mapValues } from 'es-toolkit'
import { expect, test } from 'vitest'
import { computeScores, createRecommender, createScore } from '../support/recommender.ts'

const SEED_TITLE = { genres: ['drama'], directors: ['Youssef Chahine'], cast: ['Hind Rostom'] }
const ORIGINAL_TITLE = { ...SEED_TITLE, scores: [createScore('1', 9)] }
const OTHER_TITLE = { ...SEED_TITLE, scores: [createScore('1', 4)] }
const VIEWER = { ratings: [[0, 5]], followedCriticIds: ['1'] }

const createRecommenderWith = title => createRecommender([SEED_TITLE, title, OTHER_TITLE])

test.for([
	['its director is replaced', [{ directors: ['Salah Abu Seif'] }]],
	['its actor is removed and restored', [{ cast: [] }, {}]],
	['its genre changes', [{ genres: ['comedy'] }]],
	['its review is deleted', [{ scores: [] }]],
	['it is removed and restored', [{ isRemoved: true }, {}]]
])('a title scores as after a fresh load when %s', ([, edits]) => {
	const recommender = createRecommenderWith(ORIGINAL_TITLE)
	const freshRecommenders = edits.map(edit => createRecommenderWith({ ...ORIGINAL_TITLE, ...edit }))
	for (const { titles } of freshRecommenders)
		recommender.applyChanges([{ previous: recommender.titles[1], current: titles[1] }])

	const expectedScores = mapValues(computeScores(freshRecommenders.at(-1), VIEWER), score => expect.closeTo(score, 5))
	expect(computeScores(recommender, VIEWER)).toEqual(expectedScores)
})
