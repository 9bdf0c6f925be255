import { COUNTRIES, MOODS, slateSchema } from '@sahra/contract'
import { difference, intersection } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { loadDemoCatalogue } from '../../dev/demo/load-demo-data.ts'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { TasteModelService } from '../../server/src/recommendations/model/taste-model.service.ts'
import { createPicks, startRun } from '../support/journeys.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const catalogue = server.app.get(CatalogueStore)
await loadDemoCatalogue(server.dataSource)
await catalogue.applyChanges()
await server.app.get(TasteModelService).trainModel()
const criticIds = [...catalogue.criticsById.keys()]

const getSlate = async client => (await client.get('/recommendations')).body
const listIds = titles => titles.map(title => title.id)
const listSlateIds = slate => listIds([...slate.forYou, ...slate.newOnStreaming, ...slate.hiddenGems])
const editEntry = (client, titleId, fields) => client.put(`/library/${titleId}`, { ...fields, editedAt: new Date() })
const rateCairoStation = client =>
	editEntry(client, catalogue.titles.find(title => title.externalId === 'demo-cairo-station-1958').id, { rating: 5 })

describe('Home', () => {
	test('leads a new user with reviewed titles that stream in their country', async () => {
		await server.fixtures.createTitle({ year: new Date().getFullYear() + 1 })
		const { forYou } = slateSchema.parse(await getSlate(await server.createClient()))
		expect(forYou.filter(title => title.ratingCount > 0 && title.services.length > 0)).toHaveLength(12)
	})

	test('following a different critic replaces at least a third of For you', async () => {
		const listForYouIds = async criticId => {
			const client = await server.createClient()
			await rateCairoStation(client)
			await client.put(`/follows/${criticId}`)
			return listIds((await getSlate(client)).forYou)
		}
		const replacedIds = difference(await listForYouIds(criticIds[0]), await listForYouIds(criticIds[1]))
		expect(replacedIds.length).toBeGreaterThanOrEqual(4)
	})

	test('reflects a new rating at once', async () => {
		const client = await server.createClient()
		await getSlate(client)
		await rateCairoStation(client)
		expect((await getSlate(client)).forYou.map(title => title.reason.titleName?.en)).toContain('Cairo Station')
	})

	test.each([{ watched: true }, { notInterested: true }, { rating: 1 }])('drops a title marked %j', async fields => {
		const client = await server.createClient()
		const [titleId] = listSlateIds(await getSlate(client))
		await editEntry(client, titleId, fields)
		expect(listSlateIds(await getSlate(client))).not.toContain(titleId)
	})

	test('restores a title whose watched mark is removed', async () => {
		const client = await server.createClient()
		await rateCairoStation(client)
		const expected = await getSlate(client)
		await editEntry(client, expected.forYou[0].id, { watched: true })
		await getSlate(client)
		await editEntry(client, expected.forYou[0].id, { watched: false })
		expect(await getSlate(client)).toEqual(expected)
	})

	test('keeps a title that is added to the watchlist', async () => {
		const client = await server.createClient()
		const expected = listSlateIds(await getSlate(client))
		await editEntry(client, expected[0], { onWatchlist: true })
		expect(listSlateIds(await getSlate(client))).toEqual(expected)
	})

	test('never says that the user watched a title that they only liked', async () => {
		const client = await server.createClient()
		await editEntry(client, listSlateIds(await getSlate(client))[0], { liked: true })
		expect((await getSlate(client)).forYou.filter(title => title.reason.titleName)).toEqual([])
	})
})

describe('Tonight', () => {
	test.each(COUNTRIES)('every mood fills a bracket of its own in %s', async country => {
		const client = await server.createClient({ country, tier: 'pro' })
		for (const mood of MOODS) expect(await startRun(client, { mood })).toMatchObject({ body: { fallbackMoods: [] } })
	})

	test.each([{ watched: true }, { notInterested: true }])('leaves out a title marked %j', async fields => {
		const client = await server.createClient()
		const [titleId] = (await startRun(client)).body.candidates
		await editEntry(client, titleId, fields)
		expect((await startRun(client)).body.candidates).not.toContain(titleId)
	})

	async function playRun(client) {
		const { body: run } = await startRun(client)
		return (await client.put(`/journeys/${run.id}/picks`, { picks: createPicks(run.candidates) })).body
	}

	test('only the winner of a run returns in the next one', async () => {
		const client = await server.createClient()
		const run = await playRun(client)
		expect(intersection(run.candidates, (await startRun(client)).body.candidates)).toEqual([run.winnerId])
	})

	test('losers return after seven days', async () => {
		const client = await server.createClient()
		const run = await playRun(client)
		await server.dataSource.query(
			`UPDATE journey_runs SET started_at = started_at - interval '168 hours' WHERE id = $1`,
			[run.id]
		)
		expect((await startRun(client)).body.candidates).toEqual(run.candidates)
	})
})
