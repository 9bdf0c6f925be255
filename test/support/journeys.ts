import { randomUUID } from 'node:crypto'
import { getNextPair, MATCH_COUNT } from '@sahra/contract'

export const startRun = (client, values = {}) =>
	client.post('/journeys', { id: randomUUID(), mood: 'laugh', ...values })

/** Returns the picks of a user who always chooses the first title of a pair. */
export function createPicks(candidates, pickCount = MATCH_COUNT) {
	const picks = []
	while (picks.length < pickCount) picks.push(getNextPair(candidates, picks)[0])
	return picks
}

/** Creates `count` titles that each have one offer, and returns their ids. */
export async function createStreamingTitles(fixtures, count, titleValues = {}, offerValues = {}) {
	const titleIds = []
	while (titleIds.length < count) {
		const { id } = await fixtures.createTitle({ tone: ['light'], ...titleValues })
		await fixtures.createOffer({ titleId: id, ...offerValues })
		titleIds.push(id)
	}
	return titleIds
}
