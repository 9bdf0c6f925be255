import { randomUUID } from 'node:crypto'
import { COUNTRIES, MOODS } from '@sahra/contract'
import { describe, expect, test, vi } from 'vitest'
import { readDemoCritics, readDemoReviews, readDemoTitles } from '../../dev/demo/data-files.ts'
import { createDemoOffers, createDemoShowtimes } from '../../dev/demo/listings.ts'
import { createTestLogins, loadDemoCatalogue, TEST_LOGINS } from '../../dev/demo/load-demo-data.ts'
import { runOnce } from '../../dev/demo/run-once.ts'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const emptyServer = await startTestServer()
const { dataSource } = server

async function loadDemoData() {
	await loadDemoCatalogue(dataSource)
	await createTestLogins(dataSource)
	await server.app.get(CatalogueStore).applyChanges()
}
await loadDemoData()

const selectColumn = async (sql, parameters?) =>
	(await dataSource.query(sql, parameters)).map(row => Object.values(row)[0])
const selectNumber = async (sql, parameters?) => Number((await selectColumn(sql, parameters))[0])
const countRows = (source, parameters?) => selectNumber(`SELECT count(*) FROM ${source}`, parameters)

const FEATURED_TITLE_IDS = ['demo-cairo-station-1958', 'demo-theeb-2014', 'demo-wadjda-2012']

describe('titles', () => {
	test('number 330 or more', async () => {
		expect(await countRows('titles')).toBeGreaterThanOrEqual(330)
	})

	test('are at least 60% Arabic-language', async () => {
		expect(await selectNumber("SELECT avg((original_language = 'ar')::int) FROM titles")).toBeGreaterThanOrEqual(0.6)
	})

	test('fill every column except aliases', () => {
		const hasEmptyCell = title => Object.entries(title).some(([column, value]) => column !== 'aliases' && value === '')
		expect(readDemoTitles().filter(hasEmptyCell)).toEqual([])
	})

	test('give each person exactly one Arabic name', async () => {
		const inconsistentNames = await selectColumn(`
			SELECT name_en FROM titles, unnest(directors || "cast", directors_ar || cast_ar) AS people(name_en, name_ar)
			GROUP BY name_en HAVING count(DISTINCT name_ar) <> 1`)
		expect(inconsistentNames).toEqual([])
	})

	test('give each mood 40 or more candidates in each country', async () => {
		const candidateCounts = await selectColumn(`
			SELECT count(DISTINCT title_id)::int FROM offers JOIN titles ON titles.id = title_id, unnest(tone) AS mood_tone
			WHERE age_rating <> 'adult' GROUP BY country, mood_tone`)
		expect(candidateCounts).toHaveLength(COUNTRIES.length * MOODS.length)
		expect(Math.min(...candidateCounts)).toBeGreaterThanOrEqual(40)
	})

	test.each(MOODS)('fill a bracket for the %s mood', async mood => {
		const client = await server.createClient({ country: 'OM' })
		const { body } = await client.post('/journeys', { id: randomUUID(), mood })
		expect(new Set(body.candidates).size).toBe(8)
	})
})

describe('reviews', () => {
	test('number 750 or more', async () => {
		expect(await countRows('reviews')).toBeGreaterThanOrEqual(750)
	})

	test('come from twelve critics', async () => {
		expect(await selectNumber('SELECT count(DISTINCT critic_id) FROM reviews')).toBe(12)
	})

	test('have scores from 2 to 10', async () => {
		expect(await dataSource.query('SELECT min(score), max(score) FROM reviews')).toEqual([{ min: 2, max: 10 }])
	})

	test.each(['one_liner_ar', 'one_liner_en'])('have a distinct, non-empty %s each', async column => {
		const distinctCount = await selectNumber(`SELECT count(DISTINCT nullif(${column}, '')) FROM reviews`)
		expect(distinctCount).toBe(await countRows('reviews'))
	})

	test('include several from the last 12 hours', async () => {
		const recentCount = await countRows("reviews WHERE published_at BETWEEN now() - interval '12 hours' AND now()")
		expect(recentCount).toBeGreaterThanOrEqual(3)
	})

	test.each(FEATURED_TITLE_IDS)('number five or more for %s', externalId => {
		expect(readDemoReviews().filter(review => review.externalId === externalId).length).toBeGreaterThanOrEqual(5)
	})

	test.each(readDemoCritics())('give a follower of $nameEn several hidden gems', async ({ id }) => {
		const client = await server.createClient({ country: 'JO' })
		const [criticId] = await selectColumn('SELECT id FROM critics WHERE external_id = $1', [id])
		await server.fixtures.createFollow({ userId: client.user.id, criticId })
		const { body } = await client.get('/recommendations')
		expect(body.hiddenGems.length).toBeGreaterThanOrEqual(3)
	})
})

describe('listings', () => {
	const listCountries = (source, minTitleCount) =>
		selectColumn(`SELECT country FROM ${source} GROUP BY country HAVING count(DISTINCT title_id) >= $1`, [
			minTitleCount
		])

	test('include new streaming titles in every country', async () => {
		const countries = await listCountries('offers WHERE added_at > current_date - 14', 10)
		expect(countries).toHaveLength(COUNTRIES.length)
	})

	test('leave two services without new titles', async () => {
		const serviceIds = await selectColumn(
			'SELECT service_id FROM offers GROUP BY service_id HAVING max(added_at) < current_date - 14 ORDER BY service_id'
		)
		expect(serviceIds).toEqual(['prime', 'youtube'])
	})

	test('include films now showing in every country', async () => {
		const countries = await listCountries("showtimes WHERE status = 'now' AND times <> '{}'", 8)
		expect(countries).toHaveLength(COUNTRIES.length)
	})

	test('include films coming soon in every country', async () => {
		const countries = await listCountries("showtimes WHERE status = 'soon' AND release_date > current_date", 5)
		expect(countries).toHaveLength(COUNTRIES.length)
	})

	test.each(FEATURED_TITLE_IDS)('offer %s in Jordan', externalId => {
		expect(createDemoOffers(new Date())).toContainEqual(expect.objectContaining({ externalId, country: 'JO' }))
	})

	test('screen Theeb in Jordan', () => {
		expect(createDemoShowtimes(new Date())).toContainEqual(
			expect.objectContaining({ externalId: 'demo-theeb-2014', country: 'JO', status: 'now' })
		)
	})

	test.each([
		['offers', createDemoOffers],
		['showtimes', createDemoShowtimes]
	])('have the same %s all day', (_kind, createRows) => {
		expect(createRows(new Date('2030-03-01T01:00Z'))).toEqual(createRows(new Date('2030-03-01T23:00Z')))
	})
})

test('links of fictional critics and cinemas use reserved .example hosts', async () => {
	const urls = await selectColumn(`
		SELECT channel_url FROM critics UNION SELECT video_url FROM reviews UNION SELECT booking_url FROM showtimes`)
	const topLevelDomains = urls.filter(Boolean).map(url => new URL(url).hostname.split('.').at(-1))
	expect(new Set(topLevelDomains)).toEqual(new Set(['example']))
})

describe('test logins', () => {
	const VIEWER_EMAILS = ['free@sahra.example', 'pro@sahra.example', 'expert@sahra.example']
	const LIBRARY_BY_EMAIL = 'library_entries JOIN users ON users.id = user_id WHERE email = $1'

	test.each(TEST_LOGINS)('$email signs in with an e-mail code', async ({ email, tier }) => {
		await server.anonymous.post('/auth/email', { email })
		const { body } = await server.anonymous.post('/auth/email', { email, code: server.readSignInCode(email) })
		expect(body.user).toMatchObject({ email, tier, country: 'JO' })
	})

	test('include a verified expert', async () => {
		const emails = await selectColumn('SELECT email FROM verified_experts JOIN users ON users.id = user_id')
		expect(emails).toContain('expert@sahra.example')
	})

	test('include one editor', async () => {
		expect(await selectColumn('SELECT email FROM users WHERE is_editor')).toEqual(['editor@sahra.example'])
	})

	test.each(VIEWER_EMAILS)('%s has 40 to 60 library entries', async email => {
		const entryCount = await countRows(LIBRARY_BY_EMAIL, [email])
		expect(entryCount).toBeGreaterThanOrEqual(40)
		expect(entryCount).toBeLessThanOrEqual(60)
	})

	test.each(VIEWER_EMAILS)('%s has four favourites', async email => {
		expect(await countRows(`${LIBRARY_BY_EMAIL} AND favourite`, [email])).toBe(4)
	})

	test.each(['expert_scores', 'notices'])('come with sample %s', async table => {
		expect(await countRows(table)).toBeGreaterThan(0)
	})

	test('are created without a catalogue', async () => {
		await createTestLogins(emptyServer.dataSource)
		expect(await emptyServer.dataSource.query('SELECT email FROM users')).toHaveLength(TEST_LOGINS.length)
	})
})

describe('loading', () => {
	test.each([
		['titles', readDemoTitles],
		['reviews', readDemoReviews],
		['offers', createDemoOffers],
		['showtimes', createDemoShowtimes]
	])('stores every row of the %s', async (table, createRows) => {
		expect(await countRows(table)).toBe(createRows(new Date()).length)
	})

	test('changes no row the second time', async () => {
		const tables = [
			'titles',
			'critics',
			'reviews',
			'offers',
			'showtimes',
			'users',
			'follows',
			'library_entries',
			'expert_scores',
			'notices'
		]
		const readTables = () =>
			Promise.all(tables.map(table => selectColumn(`SELECT ${table}::text FROM ${table} ORDER BY 1`)))
		const expectedRows = await readTables()
		await loadDemoData()
		expect(await readTables()).toEqual(expectedRows)
	})

	test("preserves an editor's change", async () => {
		await dataSource.query("UPDATE titles SET runtime = 123 WHERE external_id = 'demo-theeb-2014'")
		await loadDemoData()
		expect(await selectNumber("SELECT runtime FROM titles WHERE external_id = 'demo-theeb-2014'")).toBe(123)
	})

	test('retries a step that failed', async () => {
		const step = vi.fn().mockRejectedValueOnce(new Error('interrupted'))
		await expect(runOnce(dataSource, 'failing step', step)).rejects.toThrow('interrupted')
		await runOnce(dataSource, 'failing step', step)
		expect(step).toHaveBeenCalledTimes(2)
	})
})
