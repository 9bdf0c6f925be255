import { range } from 'es-toolkit'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { trainTasteModel } from '../../server/src/recommendations/model/train-taste-model.ts'
import { PROPERTY_OPTIONS, scenarioArbitrary } from '../support/recommender-arbitraries.ts'
import { createSequence } from '../support/recommender.ts'

/** Creates `personCount` sequences that each give 5 stars to `titleIds`, in that order. */
const createLovedSequences = (personCount, titleIds) =>
	range(personCount).map(() => createSequence(titleIds.map(titleId => [titleId, 5])))

/** Trains on `sequences` and returns every element of the watched-next matrix. */
function trainPairs(sequences) {
	const { titleIds, watchedNext } = trainTasteModel(sequences)
	const { rowOffsets, neighbourRows, neighbourWeights } = watchedNext
	return [...titleIds].flatMap((sourceId, row) =>
		range(rowOffsets[row], rowOffsets[row + 1]).map(position => ({
			sourceId,
			targetId: titleIds[neighbourRows[position]],
			weight: neighbourWeights[position]
		}))
	)
}

const getWeight = (pairs, sourceId, targetId) =>
	pairs.find(pair => pair.sourceId === sourceId && pair.targetId === targetId).weight

test('titles that are always rated together share the weight of the title that follows them', () => {
	const soleWeight = getWeight(trainPairs(createLovedSequences(1000, [0, 9])), 0, 9)
	const sharedWeight = getWeight(trainPairs(createLovedSequences(1000, [4, 3, 2, 1, 0, 9])), 0, 9)
	expect(sharedWeight).toBeLessThan(0.75 * soleWeight)
})

test('a pair that one person rated weighs less than a pair that many people rated', () => {
	const pairs = trainPairs([...createLovedSequences(1, [0, 1]), ...createLovedSequences(50, [2, 3])])
	expect(getWeight(pairs, 0, 1)).toBeLessThan(getWeight(pairs, 2, 3) / 4)
})

test('every title has neighbours when there are more titles than the joint regression covers', () => {
	const titleCount = 600
	const sequences = range(0, titleCount, 2).flatMap(titleId => createLovedSequences(1, [titleId, titleId + 1]))
	expect(new Set(trainPairs(sequences).map(pair => pair.sourceId)).size).toBe(titleCount)
})

test('every weight is positive and finite', () => {
	const property = fc.property(scenarioArbitrary, ({ sequences }) => {
		expect(trainPairs(sequences).filter(({ weight }) => !(weight > 0 && Number.isFinite(weight)))).toEqual([])
	})
	fc.assert(property, PROPERTY_OPTIONS)
})

test('every neighbour was liked by a person who rated the title', () => {
	const property = fc.property(scenarioArbitrary, ({ sequences }) => {
		const isObserved = ({ sourceId, targetId }) =>
			sequences.some(({ titleIds, ratings }) => titleIds.includes(sourceId) && ratings[titleIds.indexOf(targetId)] >= 3)
		expect(trainPairs(sequences).filter(pair => !isObserved(pair))).toEqual([])
	})
	fc.assert(property, PROPERTY_OPTIONS)
})
