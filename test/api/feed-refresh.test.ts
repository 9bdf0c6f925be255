import { range } from 'es-toolkit/math'
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest'
import { loadDemoCatalogue } from '../../dev/demo/load-demo-data.ts'
import { startSampleFeeds } from '../../dev/sample-feeds.ts'
import { FeedsService } from '../../server/src/listings/feeds/feeds.service.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { createFeedHelpers, formatOffersFeed } from '../support/feeds.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createSource, createTitles, deleteListings, listOffers } = createFeedHelpers(server)
await createTitles(60)

const listOfferIds = async () => (await listOffers()).map(offer => offer.externalId)
const listArrivalDates = async () => (await listOffers()).map(offer => offer.addedAt)

beforeEach(async () => {
	server.clock.setTime('2026-03-10T22:00:00Z')
	await deleteListings()
})

describe('offers', () => {
	test('a run records its counts', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1', 't2']))
		expect(await runFeed(formatOffersFeed(['t2', 't3', 'unknown']))).toMatchObject({
			lastError: null,
			lastSuccessAt: '2026-03-10T22:00:00.000Z',
			lastResult: { newCount: 1, changedCount: 0, unchangedCount: 1, removedCount: 1, badCount: 1 },
			version: 1
		})
	})

	test('an offer that left the feed is deleted', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1', 't2']))
		await runFeed(formatOffersFeed(['t2', 't3']))
		expect(await listOfferIds()).toEqual(['t2', 't3'])
	})

	test('an offer that an editor entered is kept', async () => {
		await server.fixtures.createOffer({ titleId: 5 })
		await (await createSource()).runFeed(formatOffersFeed(['t1']))
		expect(await listOfferIds()).toEqual(['t1', 't5'])
	})

	test('an offer in two feeds is deleted only when both have dropped it', async () => {
		const [first, second] = [await createSource(), await createSource()]
		await first.runFeed(formatOffersFeed(['t1', 't2']))
		await second.runFeed(formatOffersFeed(['t1', 't3']))
		await first.runFeed(formatOffersFeed(['t2']))
		expect(await listOfferIds()).toEqual(['t1', 't2', 't3'])
		await second.runFeed(formatOffersFeed(['t3']))
		expect(await listOfferIds()).toEqual(['t2', 't3'])
	})

	test('deleting a source deletes the offers that only it listed', async () => {
		const [first, second] = [await createSource(), await createSource()]
		await first.runFeed(formatOffersFeed(['t1', 't2']))
		await second.runFeed(formatOffersFeed(['t1']))
		await server.dataSource.query('DELETE FROM feed_sources WHERE id = $1', [first.id])
		expect(await listOfferIds()).toEqual(['t1'])
	})

	test('rows for other countries are skipped', async () => {
		const { runFeed } = await createSource({ country: 'JO' })
		const source = await runFeed('externalId,country,serviceId\nt1,EG,osn\nt2,الأردن,osn\nt3,US,osn\n')
		expect(source.lastResult.badCount).toBe(0)
		expect(await listOffers()).toMatchObject([{ externalId: 't2', country: 'JO' }])
	})

	test.each(['javascript:alert(1)', 'file:///films/1'])('a row with the link %s keeps the stored offer', async link => {
		const { runFeed } = await createSource()
		const feed = formatOffersFeed(['t1', 't2'])
		await runFeed(feed)
		const source = await runFeed(feed.replace('https://tv.example/t1', link))
		expect(source.lastResult.badRows).toMatchObject([{ line: 2, column: 'webUrl' }])
		expect((await listOffers())[0]).toMatchObject({ externalId: 't1', webUrl: 'https://tv.example/t1' })
	})

	test('titles outside the catalogue do not fail a feed', async () => {
		await (await createSource()).runFeed(formatOffersFeed(['t1', 'x1', 'x2', 'x3']))
		expect(await listOfferIds()).toEqual(['t1'])
	})
})

describe('addedAt', () => {
	test('is unknown on the first load, and the local date for a later offer', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1']))
		await runFeed(formatOffersFeed(['t1', 't2']))
		expect(await listArrivalDates()).toEqual([null, '2026-03-11'])
	})

	test('is not reset by a later run', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1'], '2025-06-01'))
		await runFeed(formatOffersFeed(['t1'], '2026-03-10').replace('tv.example', 'new.example'))
		expect(await listArrivalDates()).toEqual(['2025-06-01'])
	})

	test('stays unknown when a feed stamps every row with its export date', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1', 't2'], '2026-03-10'))
		await runFeed(formatOffersFeed(['t1', 't2'], '2026-03-11'))
		expect(await listArrivalDates()).toEqual([null, null])
	})

	test('is kept from a first load that has real dates', async () => {
		const { runFeed } = await createSource()
		await runFeed(`${formatOffersFeed(['t1', 't2'], '2024-01-01')}t3,netflix,2026-03-09,\n`)
		expect(await listArrivalDates()).toEqual(['2024-01-01', '2024-01-01', '2026-03-09'])
	})

	test('is unknown when a trial feed grows into the full catalogue', async () => {
		const { runFeed } = await createSource()
		await runFeed(formatOffersFeed(['t1']))
		await runFeed(formatOffersFeed(range(1, 61).map(number => `t${number}`)))
		expect(await listArrivalDates()).toEqual(Array(60).fill(null))
	})
})

describe('showtimes', () => {
	const createShowtime = externalId => ({
		externalId,
		city: 'Riyadh',
		cinemaName: 'Palm',
		status: 'now',
		times: ['19:30']
	})

	test('a JSON feed replaces the listings that Cinemas serves', async () => {
		const client = await server.createClient()
		const { runFeed } = await createSource({ kind: 'showtimes' })
		await runFeed(JSON.stringify([createShowtime('t1')]))
		await client.get('/cinemas')
		await runFeed(JSON.stringify({ items: [createShowtime('t2')] }))
		expect((await client.get('/cinemas')).body.items).toMatchObject([{ title: { externalId: 't2' }, times: ['19:30'] }])
	})

	test('an unchanged row advances fetchedAt and keeps its version', async () => {
		const { runFeed } = await createSource({ kind: 'showtimes' })
		await runFeed(JSON.stringify([createShowtime('t1')]))
		server.clock.advanceTime(DAY_MS)
		await runFeed(JSON.stringify([createShowtime('t1')]))
		const rows = await server.dataSource.query('SELECT fetched_at, version FROM showtimes')
		expect(rows).toEqual([{ fetched_at: server.clock.now(), version: 1 }])
	})
})

test('every sample feed loads without a bad row', async () => {
	server.clock.resetTime()
	await loadDemoCatalogue(server.dataSource)
	// The second start must repoint the sources, as a restart of the development server does.
	;(await startSampleFeeds(server.dataSource)).close()
	const feedServer = await startSampleFeeds(server.dataSource)
	onTestFinished(() => feedServer.close())
	const sources = await server.dataSource.query('SELECT id FROM feed_sources')
	expect(sources).toHaveLength(18)
	for (const { id } of sources) {
		const source = await server.app.get(FeedsService).runSource(id)
		expect(source).toMatchObject({ lastError: null, lastResult: { badCount: 0 } })
	}
})
