import { randomUUID } from 'node:crypto'
import { JOURNEY_IDLE_TIMEOUT_MS, journeyRunSchema } from '@sahra/contract'
import { afterEach, describe, expect, test } from 'vitest'
import { createPicks, createStreamingTitles, startRun } from '../support/journeys.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
/** These score equally, so they rank in creation order. */
const titleIds = await createStreamingTitles(server.fixtures, 10, { synopsisEn: 'A long night.' })

afterEach(() => server.clock.resetTime())

async function startJourney(tier = 'pro') {
	let client = await server.createClient({ tier })
	const { body: run } = await startRun(client)
	return {
		client,
		run,
		getRun: async () => (await client.get(`/journeys/${run.id}`)).body,
		getActiveRunId: async () => (await client.get('/recommendations')).body.journey.activeRunId,
		savePicks: picks => client.put(`/journeys/${run.id}/picks`, { picks }),
		swapTitle: titleId => client.post(`/journeys/${run.id}/swap`, { titleId }),
		/** Also renews the session, which expires sooner than a run. */
		advanceTime: async milliseconds => {
			server.clock.advanceTime(milliseconds)
			client = await server.createSession(run.userId)
		}
	}
}

describe('a new run', () => {
	test('carries its titles in candidate order, with synopsis and offers', async () => {
		const { run } = await startJourney()
		expect(journeyRunSchema.parse(run)).toMatchObject({ state: 'started', swaps: 0, winnerId: null, picks: [] })
		expect(run.titles).toMatchObject(
			run.candidates.map(id => ({ id, synopsisEn: 'A long night.', offers: [{ titleId: id, country: 'SA' }] }))
		)
	})

	test('can be resumed from Home', async () => {
		const { run, getRun, getActiveRunId } = await startJourney()
		expect(await getActiveRunId()).toBe(run.id)
		expect(await getRun()).toEqual(run)
	})

	test('supersedes an earlier unfinished run', async () => {
		const { client, getActiveRunId } = await startJourney()
		const { body: laterRun } = await startRun(client)
		await client.put(`/journeys/${laterRun.id}/picks`, { picks: createPicks(laterRun.candidates) })
		expect(await getActiveRunId()).toBeNull()
	})

	test('is invisible to other users', async () => {
		const { run } = await startJourney()
		const other = await server.createClient({ tier: 'pro' })
		const responses = await Promise.all([
			other.get(`/journeys/${run.id}`),
			other.put(`/journeys/${run.id}/picks`, { picks: [run.candidates[0]] }),
			other.post(`/journeys/${run.id}/swap`, { titleId: run.candidates[0] })
		])
		expect(responses.map(response => response.status)).toEqual([404, 404, 404])
	})

	test.each([{ id: 'run-1' }, { mood: 'sleepy' }, { type: 'short' }, { id: randomUUID(), underTwoHours: 'yes' }])(
		'is refused for malformed input %#',
		async values => {
			expect((await startRun(await server.createClient(), values)).status).toBe(422)
		}
	)
})

describe('picks', () => {
	test('the seventh pick completes the run', async () => {
		const { run, savePicks } = await startJourney()
		const picks = createPicks(run.candidates)
		expect((await savePicks(picks.slice(0, 6))).body).toMatchObject({ state: 'started', winnerId: null })
		expect((await savePicks(picks)).body).toMatchObject({ state: 'completed', winnerId: picks[6] })
	})

	test('repeated and reordered requests leave the longest list', async () => {
		const { run, savePicks, getRun } = await startJourney()
		const picks = createPicks(run.candidates)
		const responses = await Promise.all([3, 7, 1, 7, 0, 5].map(pickCount => savePicks(picks.slice(0, pickCount))))
		expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200, 200])
		expect(await getRun()).toMatchObject({ state: 'completed', picks })
	})

	test('a title outside the pair is refused', async () => {
		const { run, savePicks } = await startJourney()
		expect(await savePicks([run.candidates[2]])).toMatchObject({ status: 422, body: { code: 'invalid_pick' } })
	})

	test('a played pair cannot be decided again', async () => {
		const { run, savePicks } = await startJourney()
		await savePicks([run.candidates[0]])
		expect(await savePicks([run.candidates[1]])).toMatchObject({ status: 409, body: { code: 'picks_conflict' } })
	})
})

describe('idle timeout', () => {
	test('a run idle for 30 minutes is abandoned and accepts no change', async () => {
		const { run, savePicks, swapTitle, getRun, advanceTime } = await startJourney()
		await advanceTime(JOURNEY_IDLE_TIMEOUT_MS)
		const expected = { status: 409, body: { code: 'journey_ended' } }
		expect(await savePicks([run.candidates[0]])).toMatchObject(expected)
		expect(await swapTitle(run.candidates[0])).toMatchObject(expected)
		expect((await getRun()).state).toBe('abandoned')
	})

	test('a pick restarts the timeout', async () => {
		const { run, savePicks, getRun, advanceTime } = await startJourney()
		await advanceTime(JOURNEY_IDLE_TIMEOUT_MS * 0.75)
		await savePicks([run.candidates[0]])
		await advanceTime(JOURNEY_IDLE_TIMEOUT_MS * 0.75)
		expect((await getRun()).state).toBe('started')
	})
})

describe('swap', () => {
	test('replaces the candidate with the next-ranked title that is not watched', async () => {
		const { run, swapTitle } = await startJourney()
		await server.fixtures.createLibraryEntry({ userId: run.userId, titleId: titleIds[8], watched: true })
		const { body } = await swapTitle(run.candidates[3])
		expect(body).toMatchObject({ swaps: 1, candidates: run.candidates.with(3, titleIds[9]) })
		expect(body.titles[3].id).toBe(titleIds[9])
	})

	test('never brings back a title that was swapped out', async () => {
		const { run, swapTitle } = await startJourney()
		await swapTitle(run.candidates[0])
		await swapTitle(run.candidates[1])
		expect(await swapTitle(run.candidates[2])).toMatchObject({ status: 422, body: { code: 'not_enough_candidates' } })
	})

	test('simultaneous swaps get different titles', async () => {
		const { run, swapTitle, getRun } = await startJourney()
		await Promise.all([swapTitle(run.candidates[0]), swapTitle(run.candidates[1])])
		expect((await getRun()).candidates.slice(0, 2).toSorted()).toEqual(titleIds.slice(8).toSorted())
	})

	test('a repeated request swaps once', async () => {
		const { run, swapTitle } = await startJourney()
		const { body: swappedRun } = await swapTitle(run.candidates[0])
		expect((await swapTitle(run.candidates[0])).body).toEqual(swappedRun)
	})

	test('is refused once the candidate’s pair is played', async () => {
		const { run, savePicks, swapTitle } = await startJourney()
		await savePicks([run.candidates[0]])
		expect(await swapTitle(run.candidates[0])).toMatchObject({ status: 422, body: { code: 'not_swappable' } })
	})

	test('requires Pro', async () => {
		const { run, swapTitle } = await startJourney('free')
		expect(await swapTitle(run.candidates[0])).toMatchObject({ status: 403, body: { code: 'tier_required' } })
	})
})
