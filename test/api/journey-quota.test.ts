import { randomUUID } from 'node:crypto'
import { JOURNEY_IDLE_TIMEOUT_MS } from '@sahra/contract'
import { countBy, range } from 'es-toolkit'
import { afterEach, expect, test } from 'vitest'
import { createStreamingTitles, startRun } from '../support/journeys.ts'
import { createHttpClient, startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
for (const country of ['SA', 'EG', 'OM']) await createStreamingTitles(server.fixtures, 8, {}, { country })

afterEach(() => server.clock.resetTime())

const getStatus = async client => (await client.get('/recommendations')).body.journey
const startRuns = (client, count, values?) => Promise.all(range(count).map(() => startRun(client, values)))

test('twenty simultaneous starts over two servers give a Free user exactly five runs', async () => {
	const client = await server.createClient()
	const secondServer = await server.startInstance()
	const secondClient = createHttpClient(secondServer.url, client.sessionToken)

	const responses = (await Promise.all([startRuns(client, 10), startRuns(secondClient, 10)])).flat()
	await secondServer.stop()

	expect(countBy(responses, response => response.status)).toEqual({ 200: 5, 403: 15 })
	expect(await server.dataSource.query('SELECT FROM journey_runs WHERE user_id = $1', [client.user.id])).toHaveLength(5)
})

test('the sixth start asks for an upgrade', async () => {
	const client = await server.createClient()
	await startRuns(client, 5)
	expect(await startRun(client)).toMatchObject({ status: 403, body: { code: 'tier_required' } })
	expect(await getStatus(client)).toMatchObject({ runsLeft: 0 })
})

test('simultaneous starts with one id give one run and cost one', async () => {
	const client = await server.createClient()
	const id = randomUUID()
	for (const response of await startRuns(client, 8, { id }))
		expect(response).toMatchObject({ status: 200, body: { id, quota: { runsLeft: 4 } } })
})

test('a retry of the fifth start returns its run', async () => {
	const client = await server.createClient()
	await startRuns(client, 4)
	const { body: run } = await startRun(client)
	expect((await startRun(client, { id: run.id })).body).toEqual(run)
})

test('the id of another user’s run is refused without a charge', async () => {
	const { body: run } = await startRun(await server.createClient())
	const client = await server.createClient()
	expect(await startRun(client, { id: run.id })).toMatchObject({ status: 409, body: { code: 'journey_id_conflict' } })
	expect(await getStatus(client)).toMatchObject({ runsLeft: 5 })
})

test('a start with too few titles is refused without a charge', async () => {
	const client = await server.createClient({ country: 'JO' })
	expect(await startRun(client)).toMatchObject({ status: 422, body: { code: 'not_enough_candidates' } })
	expect(await getStatus(client)).toMatchObject({ runsLeft: 5, activeRunId: null })
})

test('an abandoned run still counts', async () => {
	const { user, ...client } = await server.createClient()
	server.clock.setTime('2026-03-10T12:00:00Z')
	await startRun(client)
	server.clock.advanceTime(JOURNEY_IDLE_TIMEOUT_MS)
	expect(await getStatus(await server.createSession(user.id))).toMatchObject({ runsLeft: 4, activeRunId: null })
})

test.each(['pro', 'expert'])('the %s tier has no limit', async tier => {
	for (const response of await startRuns(await server.createClient({ tier }), 7))
		expect(response).toMatchObject({ status: 200, body: { quota: { runsLeft: null } } })
})

test.each([
	['Cairo in winter', 'EG', '2026-01-31T22:00:00Z', '2026-02-01', '2026-03-01'],
	['Cairo in summer', 'EG', '2026-07-31T21:00:00Z', '2026-08-01', '2026-09-01'],
	['Muscat', 'OM', '2026-12-31T20:00:00Z', '2027-01-01', '2027-02-01']
])('the month turns at local midnight in %s', async (_name, country, midnight, resetsOn, nextResetsOn) => {
	server.clock.setTime(Date.parse(midnight) - 1)
	const client = await server.createClient({ country })
	await startRuns(client, 5)
	expect(await getStatus(client)).toMatchObject({ runsLeft: 0, resetsOn })

	server.clock.advanceTime(1)
	expect((await startRun(client)).body.quota).toEqual({ runsLeft: 4, resetsOn: nextResetsOn })
})

test.each([
	['EG', 'OM'],
	['OM', 'EG']
])('moving from %s to %s while their months differ grants no run', async (country, nextCountry) => {
	server.clock.setTime('2026-01-31T21:00:00Z')
	const client = await server.createClient({ country })
	await startRuns(client, 5)
	await client.put('/me', { country: nextCountry })
	expect((await startRun(client)).status).toBe(403)
})
