import { randomUUID } from 'node:crypto'
import { BRACKET_SIZE, getNextPair, MATCH_COUNT } from '@sahra/contract'
import { appForegrounded } from '@store'
import { candidatePicked, journeyApi, selectJourneyRun } from '@store/journey'
import { mergeRun } from '@store/journey/journey.merge'
import { completeSignIn } from '@store/session'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createFakeApi } from '../support/fake-api.ts'
import { startDevice } from '../support/library-device.ts'

const CANDIDATES = ['1', '2', '3', '4', '5', '6', '7', '8']

/** Each of `pairIndexes` selects the first or second title of the next pair. */
function createRun(pairIndexes, swappedIndex = null) {
	const candidates = CANDIDATES.map((titleId, index) => (index === swappedIndex ? '9' : titleId))
	const picks = []
	for (const pairIndex of pairIndexes) picks.push(getNextPair(candidates, picks)[pairIndex])
	return { candidates, picks, swaps: swappedIndex === null ? 0 : 1 }
}

describe('mergeRun', () => {
	test('keeps the picks that the server has not received', () => {
		expect(mergeRun(createRun([0, 1, 0]), createRun([0])).picks).toEqual(['1', '4', '5'])
	})

	test('ignores a response from before a swap', () => {
		expect(mergeRun(createRun([0], 2), createRun([0])).candidates).toContain('9')
	})

	test('never changes a finished run’s result', () => {
		const localRun = createRun(Array(MATCH_COUNT).fill(0))
		expect(mergeRun(localRun, createRun([1], 0))).toEqual(localRun)
	})

	test('returns only picks that belong to their pairs', () => {
		const runArbitrary = fc
			.tuple(fc.array(fc.nat(1), { maxLength: MATCH_COUNT }), fc.option(fc.nat(BRACKET_SIZE - 1)))
			.map(([pairIndexes, swappedIndex]) => createRun(pairIndexes, swappedIndex))
		const property = fc.property(runArbitrary, runArbitrary, (localRun, serverRun) => {
			const { candidates, picks } = mergeRun(localRun, serverRun)
			picks.forEach((pick, index) => expect(getNextPair(candidates, picks.slice(0, index))).toContain(pick))
		})
		fc.assert(property, { seed: 1, numRuns: 500 })
	})
})

describe('the store', () => {
	async function startJourney() {
		const api = createFakeApi()
		for (let index = 0; index < BRACKET_SIZE; index++) api.createTitle()
		const device = await startDevice(api, { account: api.createAccount() })
		await device.dispatch(journeyApi.endpoints.startJourney.initiate({ id: randomUUID(), mood: 'laugh' }))
		return { api, device }
	}

	test('does not resend the picks of a completed run', async () => {
		const { device } = await startJourney()
		for (const titleId of createRun(Array(MATCH_COUNT).fill(0)).picks) {
			await device.dispatch(candidatePicked({ titleId, pickedAt: Date.now() }))
		}
		await device.dispatch(appForegrounded())
		expect(device.api.requests.filter(request => request.url.endsWith('/picks'))).toHaveLength(MATCH_COUNT)
	})

	test('restores an unfinished run after a restart', async () => {
		const { device } = await startJourney()
		const restartedDevice = await device.restartApp()
		expect(selectJourneyRun(restartedDevice.store.getState())).toMatchObject({ candidates: CANDIDATES })
	})

	test('hides a run from the next account when a sign-out was only partly stored', async () => {
		const { api, device } = await startJourney()
		device.storedRows.delete('session')
		const restartedDevice = await device.restartApp()
		await restartedDevice.dispatch(completeSignIn(api.createAccount()))
		expect(selectJourneyRun(restartedDevice.store.getState())).toBeNull()
	})
})
