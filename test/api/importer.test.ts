import { beforeEach, describe, expect, test } from 'vitest'
import { importFile } from '../../server/src/importer/import-file.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { dataSource } = server
const NOW = new Date('2026-03-10T22:00:00Z')

const importCsv = (kind, lines, options = {}) =>
	importFile(dataSource, { kind, fileName: 'file.csv', content: Buffer.from(lines.join('\n')), now: NOW, ...options })
const listRows = table => dataSource.query(`SELECT * FROM ${table} ORDER BY id`)
const findTitle = async externalId => (await listRows('titles')).find(title => title.external_id === externalId)
const listArrivalDates = async () =>
	(await dataSource.query('SELECT added_at::text FROM offers ORDER BY id')).map(offer => offer.added_at)

const TITLE_LINES = [
	'externalId,type,titleAr,titleEn,year,genres,cast,castAr',
	't1,movie,باب الحديد,Cairo Station,1958,Drama|Crime,Youssef Chahine|Hind Rostom,يوسف شاهين|هند رستم',
	't2,series,,Paranormal,2020,,,'
]

beforeEach(async () => {
	for (const table of ['offers', 'showtimes', 'title_arrivals', 'critics', 'titles']) {
		await dataSource.query(`DELETE FROM ${table}`)
	}
	await importCsv('titles', TITLE_LINES)
})

describe('titles', () => {
	test('importing a file again changes nothing', async () => {
		const expectedRows = await listRows('titles')
		expect(await importCsv('titles', TITLE_LINES)).toMatchObject({ newCount: 0, changedCount: 0, unchangedCount: 2 })
		expect(await listRows('titles')).toEqual(expectedRows)
	})

	test('a dry run reports new, changed and bad rows and writes nothing', async () => {
		const expectedRows = await listRows('titles')
		const lines = ['externalId,type,titleEn,year,notes', 't1,,,1959,', 't3,movie,Theeb,2014,', 't4,movie,X,soon,']
		expect(await importCsv('titles', lines, { isDryRun: true })).toMatchObject({
			newRows: [{ line: 3, label: 't3 · Theeb' }],
			changedRows: [{ line: 2, columns: ['year'] }],
			badRows: [
				{ line: 4, column: 'year', message: { ar: 'القيمة «soon» ليست رقمًا.', en: '"soon" is not a number.' } }
			],
			ignoredColumns: ['notes']
		})
		expect(await listRows('titles')).toEqual(expectedRows)
	})

	test('absent columns and empty cells keep the stored values', async () => {
		const storedTitle = await findTitle('t1')
		await importCsv('titles', ['externalId,titleAr,runtime', 't1,,77'])
		expect(await findTitle('t1')).toEqual({ ...storedTitle, runtime: 77, version: 2 })
	})

	test('vocabulary is read by either label', async () => {
		await importCsv('titles', [
			'externalId,type,genres,tone,ageRating,year',
			't1,مسلسل,خيال علمى، اثارة|COMEDY,دافئ,PG-13,١٩٩٩'
		])
		expect(await findTitle('t1')).toMatchObject({
			type: 'series',
			genres: ['sci-fi', 'thriller', 'comedy'],
			tone: ['warm'],
			age_rating: 'teen',
			year: 1999
		})
	})

	test.each([
		['externalId', ',movie,Film,2000,'],
		['type', 't3,podcast,Film,2000,'],
		['type', 't3,,Film,2000,'],
		['titleAr', 't3,movie,,2000,'],
		['titleEn', `t3,movie,${'x'.repeat(301)},2000,`],
		['year', 't3,movie,Film,1492,'],
		['year', 't3,movie,Film,2000.5,'],
		['posterUrl', 't3,movie,Film,2000,javascript:alert(1)'],
		[null, 't3,movie,Film, The,2000,https://posters.example/1'],
		[null, 't9,movie,Repeated,2000,']
	])('a bad %s is reported and the other rows are imported (%#)', async (column, line) => {
		const report = await importCsv('titles', ['externalId,type,titleEn,year,posterUrl', 't9,movie,Good,2000,', line])
		expect(report).toMatchObject({ newCount: 1, badCount: 1, badRows: [{ line: 3, column }] })
		expect(await listRows('titles')).toHaveLength(3)
	})

	test('a dirty list item is left out with a warning', async () => {
		const report = await importCsv('titles', [
			'externalId,genres,cast,castAr',
			't2,Horror|IMAX,104|Ahmed Amin,|أحمد أمين'
		])
		expect(report.warnings.map(warning => warning.column)).toEqual(['genres', 'cast'])
		expect(await findTitle('t2')).toMatchObject({ genres: ['horror'], cast: ['Ahmed Amin'], cast_ar: ['أحمد أمين'] })
	})

	test('stored Arabic names follow their people when the cast changes', async () => {
		await importCsv('titles', ['externalId,cast', 't1,Farid Shawqi|Hind Rostom|Youssef Chahine'])
		expect((await findTitle('t1')).cast_ar).toEqual(['', 'هند رستم', 'يوسف شاهين'])
	})

	test('people with only Arabic names are credited', async () => {
		await importCsv('titles', ['externalId,directorsAr', 't2,عمرو سلامة'])
		expect((await findTitle('t2')).directors).toEqual(['عمرو سلامة'])
	})

	test('markup, formulas and SQL stay text', async () => {
		const text = `=1+1 <script>'); $$ \\ {a}`
		await importCsv('titles', ['externalId,titleEn,aliases', `t2,${text},${text}`])
		expect(await findTitle('t2')).toMatchObject({ title_en: text, aliases: [text] })
	})

	test('concurrent imports of one file create each row once', async () => {
		const lines = ['externalId,type,titleEn', 't3,movie,Theeb']
		const reports = await Promise.all([importCsv('titles', lines), importCsv('titles', lines)])
		expect(reports.map(report => report.newCount).sort()).toEqual([0, 1])
	})
})

describe('merged titles', () => {
	beforeEach(() =>
		dataSource.query(`UPDATE titles SET removed_at = now(), merged_into_id = (SELECT id FROM titles WHERE external_id = 't1')
			WHERE external_id = 't2'`)
	)

	test("the duplicate's title row is skipped", async () => {
		expect((await importCsv('titles', TITLE_LINES)).badRows).toMatchObject([{ line: 3, column: 'externalId' }])
	})

	test("the duplicate's offers go to the surviving title", async () => {
		await importCsv('offers', ['externalId,country,serviceId', 't2,SA,netflix'])
		expect(await listRows('offers')).toMatchObject([{ title_id: (await findTitle('t1')).id }])
	})
})

describe('reviews', () => {
	beforeEach(() => importCsv('critics', ['id,nameAr,nameEn', 'c1,بومة السينما,Cinema Owl']))

	test.each([
		['criticId', 'c1'],
		['criticExternalId', 'c1'],
		['critic', 'بومة السينما']
	])('the column %s names a critic as %s', async (column, value) => {
		await importCsv('reviews', [`externalId;${column};score`, `t1;${value};8,3`])
		const [critic] = await listRows('critics')
		expect(await listRows('reviews')).toMatchObject([
			{ critic_id: critic.id, score: 8.3, status: 'published', published_at: NOW }
		])
	})

	test('a later import without publishedAt leaves the review unchanged', async () => {
		const lines = ['externalId,criticId,score', 't1,c1,8.3']
		await importCsv('reviews', lines)
		expect(await importCsv('reviews', lines, { now: new Date('2026-04-01') })).toMatchObject({ unchangedCount: 1 })
	})

	test('an unambiguous date fixes the order of the ambiguous ones', async () => {
		await importCsv('reviews', ['externalId,criticId,score,publishedAt', 't1,c1,8,03/02/2025', 't2,c1,8,24/03/2025'])
		expect((await listRows('reviews'))[0].published_at).toEqual(new Date('2025-02-03'))
	})

	test.each([
		['externalId', 'missing,c1,8'],
		['criticId', 't1,missing,8'],
		['score', 't1,c1,11'],
		['score', 't1,c1,']
	])('a bad %s is reported in the row %s', async (column, line) => {
		expect((await importCsv('reviews', ['externalId,criticId,score', line])).badRows).toMatchObject([{ column }])
	})

	test('a score of 0 is imported', async () => {
		await importCsv('reviews', ['externalId,criticId,score', 't1,c1,0'])
		expect(await listRows('reviews')).toMatchObject([{ score: 0 }])
	})
})

describe('offers', () => {
	test.each([
		['Prime Video', 'prime', 'Prime Video'],
		['شاهد', 'shahid', 'Shahid'],
		['Film Box', 'film-box', 'Film Box']
	])('the service %s is stored as %s', async (service, expectedId, expectedName) => {
		await importCsv('offers', ['externalId,country,service', `t1,مصر,${service}`])
		expect(await listRows('offers')).toMatchObject([
			{ country: 'EG', service_id: expectedId, service_name: expectedName }
		])
	})

	test("undated offers count as arrivals only after the service's first file", async () => {
		await importCsv('offers', ['externalId,country,serviceId', 't1,SA,netflix'])
		await importCsv('offers', ['externalId,country,serviceId', 't1,SA,netflix', 't2,SA,netflix'])
		expect(await listArrivalDates()).toEqual([null, '2026-03-11'])
	})

	test('addedAt never moves later', async () => {
		await importCsv('offers', ['externalId,country,serviceId,addedAt', 't1,SA,netflix,2025-01-10'])
		await importCsv('offers', ['externalId,country,serviceId,addedAt', 't1,SA,netflix,2026-03-10'])
		expect(await listArrivalDates()).toEqual(['2025-01-10'])
	})

	test('an empty link cell clears the link, and an absent link column keeps it', async () => {
		await importCsv('offers', ['externalId,country,serviceId,deepLink,webUrl', 't1,SA,osn,osn://1,https://osn.example'])
		await importCsv('offers', ['externalId,country,serviceId,deepLink', 't1,SA,osn,'])
		expect(await listRows('offers')).toMatchObject([{ deep_link: null, web_url: 'https://osn.example' }])
	})

	test.each(['javascript://%0Aalert(1)', 'FILE:///films/1', 'java\u200bscript://x'])(
		'the deep link %s is refused',
		async link => {
			const report = await importCsv('offers', ['externalId,country,serviceId,deepLink', `t1,SA,osn,${link}`])
			expect(report.badRows).toMatchObject([{ column: 'deepLink' }])
		}
	)
})

describe('showtimes', () => {
	const HEADER = 'externalId,country,cityAr,cinemaNameAr,status,times'

	test('an Arabic-only row is imported', async () => {
		await importCsv('showtimes', [HEADER, 't1,الأردن,عمّان,سينما الدرج,يعرض الآن,٧:٣٠ م|22:00'])
		expect(await listRows('showtimes')).toMatchObject([
			{
				country: 'JO',
				city: 'عمّان',
				cinema_name: 'سينما الدرج',
				status: 'now',
				times: ['19:30', '22:00'],
				fetched_at: NOW
			}
		])
	})

	test('only a title that is showing now needs a cinema', async () => {
		const report = await importCsv('showtimes', [HEADER, 't1,JO,,,soon,', 't2,JO,,,now,'])
		expect(report).toMatchObject({ newCount: 1, badRows: [{ line: 3, column: 'cinemaName' }] })
	})
})
