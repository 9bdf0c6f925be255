import fc from 'fast-check'
import { expect, test } from 'vitest'
import { listFallbackMoods, selectCandidates } from '../../server/src/journeys/candidates.ts'
import { listLoserIds, seedBracket } from '../../server/src/journeys/run-rules.ts'
import { PROPERTY_OPTIONS, scenarioArbitrary } from '../support/recommender-arbitraries.ts'
import { createOffer, createRecommender, createScore, createViewer } from '../support/recommender.ts'

/** Unless overridden, titles are light and stream in the viewer's country. Title ids count from '1'. */
function listCandidates(titleValues, query = {}, viewerValues = {}) {
	const recommender = createRecommender(
		titleValues.map(values => ({ tone: ['light'], offers: [createOffer()], ...values }))
	)
	return selectCandidates(recommender.titles, recommender.createRanking(createViewer(viewerValues)), {
		mood: 'laugh',
		filters: {},
		count: 8,
		excludedTitleIds: [],
		recentLoserIds: new Set(),
		...query
	})
}

const listCandidateIds = (...parameters) => listCandidates(...parameters).map(title => title.id)

test('candidates are ordered by recommendation score', () => {
	expect(listCandidateIds([6, 9, 7].map(score => ({ scores: [createScore('1', score)] })))).toEqual(['2', '3', '1'])
})

test('a candidate must stream in the viewer’s country', () => {
	expect(listCandidateIds([{ offers: [] }, { offers: [createOffer({ country: 'EG' })] }, {}])).toEqual(['3'])
})

test.each([
	[{ type: 'series' }, { type: 'movie' }, { type: 'series' }],
	[{ underTwoHours: true }, { runtime: 120 }, { runtime: 119 }],
	[{ underTwoHours: true }, { runtime: null }, { runtime: 90 }],
	[
		{ myServicesOnly: true },
		{ offers: [createOffer(), createOffer({ serviceId: 'shahid', country: 'EG' })] },
		{ offers: [createOffer({ serviceId: 'shahid' })] }
	]
])('the filter %j narrows the candidates', (filters, rejected, accepted) => {
	expect(listCandidateIds([rejected, accepted], { filters }, { serviceIds: ['shahid'] })).toEqual(['2'])
})

test('a short mood is filled from the nearest moods, which are reported', () => {
	const candidates = listCandidates([{ tone: ['tense'] }, { tone: ['romantic'] }, { tone: ['warm'] }, {}], { count: 3 })
	expect(candidates.map(title => title.id)).toEqual(['4', '3', '2'])
	expect(listFallbackMoods('laugh', candidates)).toEqual(['family', 'heart'])
})

test('a recent loser ranks behind its mood’s other titles and ahead of other moods', () => {
	const titles = [{ scores: [createScore('1', 10)] }, { tone: ['warm'] }, {}]
	expect(listCandidateIds(titles, { recentLoserIds: new Set(['1']) })).toEqual(['3', '1', '2'])
})

test('a family run never offers a title for adults, even from another mood', () => {
	const property = fc.property(scenarioArbitrary, ({ titles, viewer }) => {
		expect(listCandidates(titles, { mood: 'family' }, viewer).map(title => title.ageRating)).not.toContain('adult')
	})
	fc.assert(property, PROPERTY_OPTIONS)
})

test('seeding pairs the best with the worst and puts the two best in opposite halves', () => {
	expect(seedBracket([1, 2, 3, 4, 5, 6, 7, 8])).toEqual([1, 8, 4, 5, 2, 7, 3, 6])
})

test('only played matches have losers', () => {
	expect(listLoserIds({ candidates: [...'abcdefgh'], picks: [...'adehd'] })).toEqual([...'bcfga'])
})
