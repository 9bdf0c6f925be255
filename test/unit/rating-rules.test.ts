import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { computeMeanScore } from '../../server/src/catalogue/app-rating.ts'
import { computeAgreement } from '../../server/src/critics/agreement.ts'

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 }
const scoreArbitrary = fc.integer({ min: 0, max: 20 }).map(halfPoints => halfPoints / 2)
const starsArbitrary = fc.integer({ min: 1, max: 10 }).map(halfStars => halfStars / 2)

describe('app rating', () => {
	test('is null without scores', () => {
		expect(computeMeanScore([])).toBeNull()
	})

	test('weights an Expert at half a critic', () => {
		expect(
			computeMeanScore([
				{ score: 6, weight: 1 },
				{ score: 9, weight: 0.5 }
			])
		).toBe(7)
	})

	test('lies between the lowest and the highest score', () => {
		const scoresArbitrary = fc.array(fc.record({ score: scoreArbitrary, weight: fc.constantFrom(0.5, 1) }), {
			minLength: 1
		})
		const property = fc.property(scoresArbitrary, scores => {
			const values = scores.map(({ score }) => score)
			expect(computeMeanScore(scores)).toBeGreaterThanOrEqual(Math.min(...values))
			expect(computeMeanScore(scores)).toBeLessThanOrEqual(Math.max(...values))
		})
		fc.assert(property, PROPERTY_OPTIONS)
	})
})

describe('agreement', () => {
	test('is unknown below three shared titles', () => {
		expect(computeAgreement(Array(2).fill({ score: 8, stars: 4 }))).toEqual({ percent: null, sharedCount: 2 })
	})

	test('is 100 when every score is twice the stars', () => {
		const property = fc.property(fc.array(starsArbitrary, { minLength: 3 }), ratings => {
			expect(computeAgreement(ratings.map(stars => ({ stars, score: 2 * stars }))).percent).toBe(100)
		})
		fc.assert(property, PROPERTY_OPTIONS)
	})
})
