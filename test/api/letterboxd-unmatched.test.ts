import { expect, test } from 'vitest'
import { createCsv, FILM_HEADER, importFiles, RATINGS_HEADER } from '../support/letterboxd-export.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createTitle } = server.fixtures

/** Each film is "name,year". */
const createRatingsFile = (...films) => ({
	'ratings.csv': createCsv(
		RATINGS_HEADER,
		...films.map((film, index) => `2024-05-20,${film},https://boxd.it/${index},4`)
	)
})
const getOverview = async (client, query = '') => (await client.get(`/imports/unmatched?${query}`)).body
const listEntries = async client => (await client.get('/library')).body.items

async function createUnmatchedItem(film) {
	const client = await server.createClient()
	await importFiles(client, createRatingsFile(film))
	return { client, item: (await getOverview(client)).items[0] }
}

test('lists each unmatched film with its reason', async () => {
	await createTitle({ titleEn: 'Twins', year: 2018 })
	await createTitle({ titleEn: 'Twins', year: 2018 })
	const client = await server.createClient()
	const job = await importFiles(client, createRatingsFile('Unknown,2001', 'Untitled,', 'Twins,2018'))
	expect(await getOverview(client)).toMatchObject({
		latestJob: job,
		unmatchedCount: 3,
		items: [
			{ name: 'Unknown', year: 2001, reason: 'unknown' },
			{ name: 'Untitled', year: null, reason: 'noYear' },
			{ name: 'Twins', year: 2018, reason: 'ambiguous' }
		]
	})
})

test('pages through unmatched films', async () => {
	const client = await server.createClient()
	await importFiles(client, createRatingsFile('First,2001', 'Second,2002', 'Third,2003'))
	const { nextCursor } = await getOverview(client, 'limit=2')
	expect(await getOverview(client, `cursor=${nextCursor}`)).toMatchObject({
		items: [{ name: 'Third' }],
		nextCursor: null
	})
})

test('leaves two different films with one name and year unmatched', async () => {
	await createTitle({ titleEn: 'Home', year: 2015 })
	const job = await importFiles(await server.createClient(), createRatingsFile('Home,2015', 'Home,2015'))
	expect(job.counts).toMatchObject({ ratings: 0, unmatched: 2 })
})

test('a chosen title receives the film’s rating', async () => {
	const title = await createTitle()
	const { client, item } = await createUnmatchedItem('Other Name,2001')
	await client.put(`/imports/unmatched/${item.id}`, { titleId: title.id })
	expect(await listEntries(client)).toMatchObject([{ titleId: title.id, rating: 4, watched: true }])
	expect((await getOverview(client)).items).toEqual([])
})

test('a later import reuses the chosen title', async () => {
	const { client, item } = await createUnmatchedItem('Other Name,2001')
	await client.put(`/imports/unmatched/${item.id}`, { titleId: (await createTitle()).id })
	const job = await importFiles(client, createRatingsFile('Other Name,2001'))
	expect(job.counts).toMatchObject({ ratings: 1, unmatched: 0 })
})

test('another user cannot match an item', async () => {
	const { item } = await createUnmatchedItem('Other Name,2001')
	const otherClient = await server.createClient()
	const response = await otherClient.put(`/imports/unmatched/${item.id}`, { titleId: (await createTitle()).id })
	expect(response.status).toBe(404)
})

test('a film is imported when the catalogue gains its title', async () => {
	const { client } = await createUnmatchedItem('Late Arrival,2001')
	const title = await createTitle({ titleEn: 'Late Arrival', year: 2001 })
	await expect.poll(async () => (await getOverview(client)).items).toEqual([])
	expect(await listEntries(client)).toMatchObject([{ titleId: title.id, rating: 4 }])
})

test('a film is imported when a title gains its name as an alias', async () => {
	const title = await createTitle({ year: 2001 })
	const { client } = await createUnmatchedItem('Working Name,2001')
	await server.dataSource.query(`UPDATE titles SET aliases = '{Working Name}' WHERE id = $1`, [title.id])
	await expect.poll(() => listEntries(client)).toMatchObject([{ titleId: title.id }])
})

test('an unmatched film keeps the data of separate uploads', async () => {
	const { client, item } = await createUnmatchedItem('Two Uploads,2001')
	await importFiles(client, { 'films.csv': createCsv(FILM_HEADER, '2024-05-20,Two Uploads,2001,https://boxd.it/0') })
	await client.put(`/imports/unmatched/${item.id}`, { titleId: (await createTitle()).id })
	expect(await listEntries(client)).toMatchObject([{ rating: 4, liked: true }])
})
