import { GENRES, TONES } from '@sahra/contract'
import fc from 'fast-check'
import { createOffer, createScore, createSequence, formatPastDate } from './recommender.ts'

export const TITLE_COUNT = 50
export const PROPERTY_OPTIONS = { seed: 7, numRuns: 50 }

const CRITIC_IDS = ['1', '2', '3', '4']
const PEOPLE = ['Chahine', 'Labaki', 'Diab', 'Hamama', 'Sharif', 'Zaki']

const scoresArbitrary = fc
	.uniqueArray(fc.tuple(fc.constantFrom(...CRITIC_IDS), fc.integer({ min: 4, max: 10 })), {
		selector: ([id]) => id,
		maxLength: 4
	})
	.map(pairs => pairs.map(([criticId, score]) => createScore(criticId, score)))

const offerArbitrary = fc
	.record({
		country: fc.constantFrom('SA', 'EG'),
		serviceId: fc.constantFrom('netflix', 'shahid'),
		addedAt: fc.option(fc.integer({ min: -3, max: 30 }).map(formatPastDate))
	})
	.map(createOffer)

const titleArbitrary = fc.record({
	year: fc.option(fc.integer({ min: 1990, max: 2027 })),
	genres: fc.subarray([...GENRES], { maxLength: 6 }),
	tone: fc.subarray([...TONES], { maxLength: 2 }),
	directors: fc.subarray(PEOPLE, { maxLength: 1 }),
	cast: fc.subarray(PEOPLE),
	ageRating: fc.constantFrom(null, 'all', 'adult'),
	isRemoved: fc.constantFrom(false, false, false, false, true),
	scores: scoresArbitrary,
	offers: fc.array(offerArbitrary, { maxLength: 3 })
})

const ratingsArbitrary = fc.uniqueArray(
	fc.tuple(
		fc.nat(TITLE_COUNT - 1),
		fc.integer({ min: 1, max: 10 }).map(halfStars => halfStars / 2)
	),
	{ selector: ([titleIndex]) => titleIndex, maxLength: 15 }
)

/** The arguments of createRecommender and createViewer. */
export const scenarioArbitrary = fc.record({
	titles: fc.array(titleArbitrary, { minLength: TITLE_COUNT, maxLength: TITLE_COUNT }),
	sequences: fc.array(ratingsArbitrary.map(ratings => createSequence(ratings))),
	viewer: fc.record({ ratings: ratingsArbitrary, followedCriticIds: fc.subarray(CRITIC_IDS) })
})

export const CRITICS_BY_ID = new Map(CRITIC_IDS.map(id => [id, { summary: { id, nameAr: '', nameEn: id } }]))
