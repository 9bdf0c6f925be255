import { parse } from 'csv-parse/sync'
import { expect, test } from 'vitest'
import { importFiles } from '../support/letterboxd-export.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()

/** Creates a user whose library has one entry. */
async function createLibrary(titleValues, entryValues = { watched: true }) {
	const client = await server.createClient({ country: 'SA' })
	const title = await server.fixtures.createTitle(titleValues)
	await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, ...entryValues })
	return client
}
const exportList = async (client, list = 'watched') => (await client.get(`/exports/letterboxd?list=${list}`)).body
const exportRecords = async (client, list?) => parse(await exportList(client, list), { columns: true })

test('exports the importer’s columns, with the date in the user’s time zone', async () => {
	const client = await createLibrary(
		{ titleEn: 'The Land', year: 1970, directors: ['Youssef Chahine'], letterboxdSlug: 'the-land' },
		{ watched: true, rating: 4.5, watchedAt: '2024-05-20T22:30:00Z' }
	)
	expect(await exportList(client)).toBe(
		'Title,Year,Directors,LetterboxdURI,Rating,WatchedDate\n' +
			'The Land,1970,Youssef Chahine,https://letterboxd.com/film/the-land/,4.5,2024-05-21\n'
	)
})

test('exports the watchlist separately', async () => {
	const client = await createLibrary({ titleEn: '', titleAr: 'الكيت كات' }, { onWatchlist: true })
	expect(await exportRecords(client, 'watchlist')).toMatchObject([{ Title: 'الكيت كات' }])
	expect(await exportRecords(client, 'watched')).toEqual([])
})

test('leaves out series', async () => {
	expect(await exportRecords(await createLibrary({ type: 'series' }))).toEqual([])
})

test.for([
	['=1+1', "'=1+1"],
	['+1', "'+1"],
	['-30-', "'-30-"],
	['@home', "'@home"],
	['A;=1+1', "A;'=1+1"],
	['A\\",=1+1', 'A/”,=1+1']
])('writes the name %s as text', async ([titleEn, expectedCell]) => {
	expect(await exportRecords(await createLibrary({ titleEn }))).toMatchObject([{ Title: expectedCell }])
})

test('exports every entry of a library that is larger than one batch', async () => {
	const client = await server.createClient()
	await server.dataSource.query(
		`WITH added AS (
			INSERT INTO titles (type, title_en) SELECT 'movie', 'Film ' || n FROM generate_series(1, 1200) AS n RETURNING id
		) INSERT INTO library_entries (user_id, title_id, watched) SELECT $1, id, true FROM added`,
		[client.user.id]
	)
	expect(new Set((await exportRecords(client)).map(record => record.Title)).size).toBe(1200)
})

test('an exported file imports into another account', async () => {
	const entry = { watched: true, rating: 3.5, watchedAt: '2024-05-20T12:00:00.000Z' }
	const content = await exportList(await createLibrary({ titleEn: '-Round, "Trip"' }, entry))
	const otherClient = await server.createClient()
	await importFiles(otherClient, { 'sahra-watched.csv': content })
	expect((await otherClient.get('/library')).body.items).toMatchObject([entry])
})
