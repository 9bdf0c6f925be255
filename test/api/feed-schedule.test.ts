import { beforeEach, expect, test } from 'vitest'
import { FeedsService } from '../../server/src/listings/feeds/feeds.service.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { createFeedHelpers, formatOffersFeed } from '../support/feeds.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })
const feeds = server.app.get(FeedsService)
const { createSource, createTitles, deleteListings, listOffers } = createFeedHelpers(server)
await createTitles(1)

async function listJobStates(sourceId) {
	const jobs = await server.dataSource.query(`SELECT state FROM pgboss.job WHERE data->>'sourceId' = $1`, [sourceId])
	return jobs.map(job => job.state)
}

async function createEnabledSource() {
	const source = await createSource({ isEnabled: true })
	source.setResponse(formatOffersFeed(['t1']))
	return source
}

beforeEach(async () => {
	server.clock.setTime('2026-03-10T00:05:00Z')
	await deleteListings()
})

test('concurrent checks enqueue a source once', async () => {
	const source = await createEnabledSource()
	await Promise.all([feeds.enqueueDueSources(), feeds.enqueueDueSources(), feeds.enqueueDueSources()])
	await expect.poll(() => listJobStates(source.id)).toEqual(['completed'])
})

test('pg-boss holds the schedule', async () => {
	const schedules = await server.dataSource.query(`SELECT cron FROM pgboss.schedule WHERE name = 'schedule-feeds'`)
	expect(schedules).toEqual([{ cron: '5 * * * *' }])
})

test('a source is refreshed again on the next day', async () => {
	const source = await createEnabledSource()
	await feeds.enqueueDueSources()
	server.clock.advanceTime(DAY_MS)
	await feeds.enqueueDueSources()
	await expect.poll(() => listJobStates(source.id)).toEqual(['completed', 'completed'])
})

test('a disabled source is not refreshed', async () => {
	const source = await createSource({ isEnabled: false })
	await feeds.enqueueDueSources()
	expect(await listJobStates(source.id)).toEqual([])
})

test('a failed refresh is retried', async () => {
	const source = await createEnabledSource()
	source.setResponse(response => response.writeHead(503).end())
	await feeds.enqueueDueSources()
	await expect.poll(() => listJobStates(source.id)).toEqual(['retry'])

	source.setResponse(formatOffersFeed(['t1']))
	await server.dataSource.query(`UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'`)
	await expect.poll(() => listJobStates(source.id)).toEqual(['completed'])
	expect(await listOffers()).toHaveLength(1)
})
