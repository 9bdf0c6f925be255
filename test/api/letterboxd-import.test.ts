import { randomBytes } from 'node:crypto'
import { range } from 'es-toolkit/math'
import { mapKeys, mapValues, omit } from 'es-toolkit/object'
import { afterEach, describe, expect, test } from 'vitest'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { IMPORT_RATE_LIMIT } from '../../server/src/letterboxd/imports.service.ts'
import {
	createCsv,
	createZip,
	DIARY_HEADER,
	EXPORT_COUNTS,
	EXPORT_FILES,
	EXPORT_TITLES,
	FILM_HEADER,
	importFiles,
	RATINGS_HEADER,
	uploadFiles
} from '../support/letterboxd-export.ts'
import { startTestServer } from '../support/test-server.ts'

const MEGABYTE = 1024 * 1024
const EXPORT_ZIP = { 'letterboxd-viewer.zip': createZip(EXPORT_FILES) }

const server = await startTestServer()
const titles = {}
for (const title of EXPORT_TITLES) titles[title.titleEn] = await server.fixtures.createTitle(title)
afterEach(server.clock.resetTime)

const listEntries = async client => (await client.get('/library?limit=100')).body.items
const findEntry = async (client, name) => (await listEntries(client)).find(entry => entry.titleId === titles[name].id)
const editEntry = (client, name, edit) => client.put(`/library/${titles[name].id}`, edit)
const createImportedClient = async () => {
	const client = await server.createClient()
	await importFiles(client, EXPORT_ZIP)
	return client
}

describe('accepted uploads', () => {
	const looseFiles = mapKeys(omit(EXPORT_FILES, ['deleted/diary.csv']), (_content, path) => path.split('/').at(-1))
	const saveWithSpreadsheet = content =>
		'\ufeff' +
		content
			.replace(/,(?! )/g, ';')
			.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1')
			.replace('4.5', '4,5')

	test.for([
		['the ZIP as downloaded', EXPORT_ZIP],
		[
			'a ZIP with a wrapping directory and macOS metadata',
			{
				'Archive.zip': createZip({
					...mapKeys(EXPORT_FILES, (_content, path) => `my export/${path}`),
					'__MACOSX/my export/._watched.csv': '\0\x05'
				})
			}
		],
		['loose files with their paths', EXPORT_FILES],
		['loose files', looseFiles],
		['renamed copies', mapKeys(looseFiles, (_content, name) => name.toUpperCase().replace('.', ' (1).'))],
		['files saved again by a spreadsheet', mapValues(looseFiles, saveWithSpreadsheet)]
	])('imports %s', async ([, files]) => {
		const job = await importFiles(await server.createClient(), files)
		expect(job).toMatchObject({ state: 'done', progress: 1, counts: EXPORT_COUNTS, problems: [] })
	})

	test('takes the rating from the latest viewing when there is only a diary', async () => {
		const client = await server.createClient()
		await importFiles(client, { 'diary.csv': EXPORT_FILES['diary.csv'] })
		expect(await findEntry(client, 'The Land')).toMatchObject({ watched: true, rating: 4 })
	})
})

describe('imported entries', async () => {
	const client = await createImportedClient()

	test('keep the current rating and the latest watch date of the diary', async () => {
		expect(await findEntry(client, 'The Land')).toMatchObject({
			rating: 4.5,
			watchedAt: '2023-12-31T12:00:00.000Z',
			source: 'letterboxd'
		})
	})

	test('keep a watched film on the watchlist', async () => {
		expect(await findEntry(client, '678')).toMatchObject({ watched: true, onWatchlist: true })
	})

	test('leave a liked film unwatched', async () => {
		expect(await findEntry(client, 'Caramel')).toMatchObject({ liked: true, favourite: true, watched: false })
	})

	test('exclude deleted diary entries and the other films of a list', async () => {
		expect(await findEntry(client, 'Omar')).toBeUndefined()
	})
})

describe('merging', () => {
	test('a repeated import writes no entry', async () => {
		const client = await createImportedClient()
		const readVersion = () =>
			server.dataSource.query('SELECT library_version FROM users WHERE id = $1', [client.user.id])
		const version = await readVersion()
		const job = await importFiles(client, EXPORT_ZIP)
		expect(job.counts).toEqual(EXPORT_COUNTS)
		expect(await readVersion()).toEqual(version)
	})

	test.for([
		['newer', '2024-05-22T00:00:00Z', 2],
		['older', '2024-05-20T00:00:00Z', 4.5]
	])('an existing rating that is %s (%s) ends as %d', async ([, editedAt, expectedRating]) => {
		const client = await server.createClient()
		await editEntry(client, 'The Land', { rating: 2, editedAt })
		await importFiles(client, EXPORT_ZIP)
		expect((await findEntry(client, 'The Land')).rating).toBe(expectedRating)
	})

	test('a repeated import does not restore what the user removed', async () => {
		const client = await createImportedClient()
		await editEntry(client, 'The Land', { favourite: false, rating: null, editedAt: new Date().toISOString() })
		await importFiles(client, EXPORT_ZIP)
		expect(await findEntry(client, 'The Land')).toMatchObject({ favourite: false, rating: null })
	})

	test('an undated rating does not replace one made in the app', async () => {
		const client = await server.createClient()
		await editEntry(client, 'Omar', { rating: 2, editedAt: new Date().toISOString() })
		await importFiles(client, { 'ratings.csv': createCsv('Name,Year,Rating', 'Omar,2013,5') })
		expect((await findEntry(client, 'Omar')).rating).toBe(2)
	})

	test('watched.csv alone does not replace a diary date', async () => {
		const client = await createImportedClient()
		await importFiles(client, { 'watched.csv': EXPORT_FILES['watched.csv'].replaceAll('2024', '2025') })
		expect((await findEntry(client, 'The Land')).watchedAt).toBe('2023-12-31T12:00:00.000Z')
	})
})

describe('problems', () => {
	test.for([
		['2024-05-20,Caramel,2007,https://boxd.it/c,9', 'is not a rating'],
		['2024-05-20,Caramel,soon,https://boxd.it/c,4', 'is not a number'],
		['2024-05-20,,2007,https://boxd.it/c,4', 'no film name'],
		['2024-05-20,Caramel', 'Expected 5 cells'],
		[`2024-05-20,${'x'.repeat(501)},2007,https://boxd.it/c,4`, 'longer than 500']
	])('a bad row fails alone: %#', async ([row, expectedText]) => {
		const content = createCsv(RATINGS_HEADER, row, '2024-05-20,Omar,2013,https://boxd.it/f,4')
		expect(await importFiles(await server.createClient(), { 'ratings.csv': content })).toMatchObject({
			state: 'done',
			counts: { ratings: 1 },
			problems: [{ path: 'ratings.csv', line: 2, message: expect.stringContaining(expectedText) }]
		})
	})

	test('an ambiguous date is reported instead of guessed', async () => {
		const client = await server.createClient()
		const job = await importFiles(client, {
			'diary.csv': createCsv(DIARY_HEADER, '2024-05-20,Omar,2013,https://boxd.it/d1,,,,03/02/2024')
		})
		expect(job.problems[0].message).toContain('day/month or month/day')
		expect((await findEntry(client, 'Omar')).watchedAt).toBe('2024-05-20T00:00:00.000Z')
	})

	test('an unreadable file fails alone', async () => {
		const job = await importFiles(await server.createClient(), { ...EXPORT_FILES, 'watchlist.csv': 'a,b\n1,2' })
		expect(job).toMatchObject({
			counts: { ...EXPORT_COUNTS, watchlist: 0 },
			problems: [{ path: 'watchlist.csv', line: null }]
		})
	})

	test('the job fails, in the user’s language, when no file is readable', async () => {
		const job = await importFiles(await server.createClient({ language: 'ar' }), { 'watched.csv': '' })
		expect(job).toMatchObject({ state: 'failed', problems: [{ message: 'الملف فارغ.' }] })
	})

	test('the cleanup fails an import that never got a job', async () => {
		const client = await server.createClient()
		const values = { userId: client.user.id, state: 'parsing', counts: EXPORT_COUNTS, createdAt: '2020-01-01' }
		const { id } = await server.fixtures.insertRow('letterboxd_imports', values)
		await server.app.get(JobsService).runCleanups()
		expect((await client.get(`/imports/${id}`)).body.state).toBe('failed')
	})
})

describe('refused uploads', () => {
	const createEntries = count => Object.fromEntries(range(count).map(index => [`${index}.jpg`, '']))

	test.for([
		['no_export_files', 422, () => ({})],
		['no_export_files', 422, () => ({ 'my films.csv': EXPORT_FILES['watched.csv'] })],
		['unreadable_archive', 422, () => ({ 'export.zip': createZip(EXPORT_FILES).subarray(0, 300) })],
		['upload_too_large', 413, () => ({ 'a.zip': randomBytes(17 * MEGABYTE), 'b.zip': randomBytes(17 * MEGABYTE) })],
		['unpacked_too_large', 413, () => ({ 'export.zip': createZip({ 'watched.csv': 'a'.repeat(49 * MEGABYTE) }) })],
		['too_many_rows', 413, () => ({ 'watched.csv': createCsv(FILM_HEADER) + ',a,,\n'.repeat(150_001) })],
		['too_many_files', 413, () => ({ 'export.zip': createZip(createEntries(10_001)) })]
	])('responds %s with status %d (%#)', async ([code, status, createFiles]) => {
		expect(await uploadFiles(await server.createClient(), createFiles())).toMatchObject({ status, body: { code } })
	})

	test('refuses a JSON body', async () => {
		const client = await server.createClient()
		expect((await client.post('/imports', { files: [] })).body.code).toBe('no_export_files')
	})

	test('limits the number of uploads per hour', async () => {
		const client = await server.createClient()
		await Promise.all(range(IMPORT_RATE_LIMIT.maxCount).map(() => uploadFiles(client, {})))
		expect((await uploadFiles(client, EXPORT_ZIP)).status).toBe(429)
	})
})

describe('privacy', () => {
	test('another user cannot read an import', async () => {
		const job = await importFiles(await server.createClient(), EXPORT_ZIP)
		const otherClient = await server.createClient()
		expect((await otherClient.get(`/imports/${job.id}`)).status).toBe(404)
	})

	test('the uploaded files are deleted when the import ends', async () => {
		const job = await importFiles(await server.createClient(), EXPORT_ZIP)
		const files = await server.dataSource.query('SELECT FROM letterboxd_import_files WHERE import_id = $1', [job.id])
		expect(files).toEqual([])
	})
})
