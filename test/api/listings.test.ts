import { cinemasPageSchema, whatsNewPageSchema } from '@sahra/contract'
import { range } from 'es-toolkit/math'
import { beforeEach, describe, expect, test } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
let client

async function runStatement(sql, parameters?) {
	await server.dataSource.query(sql, parameters)
	await server.app.get(CatalogueStore).applyChanges()
}

async function createScreenedTitle(titleEn, ...showtimes) {
	const { id } = await fixtures.createTitle({ titleEn })
	for (const showtime of showtimes) await fixtures.createShowtime({ titleId: id, ...showtime })
	return id
}

async function createStreamedTitle(titleEn, ...offers) {
	const { id } = await fixtures.createTitle({ titleEn })
	for (const offer of offers) await fixtures.createOffer({ titleId: id, ...offer })
	return id
}

const rateTitle = async (titleId, score) =>
	fixtures.createReview({ titleId, score, criticId: (await fixtures.createCritic()).id })
const listNames = async path => (await client.get(path)).body.items.map(item => item.title.titleEn)

beforeEach(async () => {
	server.clock.setTime('2026-03-20T20:58:00Z')
	client = await server.createClient({ country: 'SA' })
	await runStatement('DELETE FROM offers; DELETE FROM showtimes')
})

describe('GET /cinemas', () => {
	test("defaults to what is showing now in the user's country", async () => {
		await createScreenedTitle('Now', {})
		await createScreenedTitle('Soon', { status: 'soon' })
		await createScreenedTitle('Abroad', { country: 'JO', city: 'Amman' })
		expect(await listNames('/cinemas?country=&status=&city=')).toEqual(['Now'])
	})

	test('serves the requested country', async () => {
		await createScreenedTitle('Home', {})
		await createScreenedTitle('Abroad', { country: 'JO', city: 'Amman' })
		expect(await listNames('/cinemas?country=JO')).toEqual(['Abroad'])
	})

	test('lists a title once, with its cinema count and the cities', async () => {
		const jeddah = { city: 'Jeddah', cityAr: 'جدة' }
		await createScreenedTitle(
			'Wide',
			{},
			{ ...jeddah, cinemaName: 'A' },
			{ ...jeddah, cinemaName: 'B', times: ['19:00'] }
		)
		expect(cinemasPageSchema.parse((await client.get('/cinemas')).body)).toMatchObject({
			items: [{ cinemaCount: 3, cinemaName: 'B', times: ['19:00'] }],
			cities: [jeddah, { city: 'Riyadh' }]
		})
	})

	test.each(['Jeddah', 'jeddah', 'جده'])('city=%s matches every spelling of the city', async city => {
		await createScreenedTitle('Both names', { city: 'Jeddah', cityAr: 'جدة' })
		await createScreenedTitle('Arabic name', { city: 'جدة' })
		await createScreenedTitle('Elsewhere', {})
		expect(await listNames(`/cinemas?city=${city}`)).toEqual(['Both names', 'Arabic name'])
	})

	test('an upcoming title without a city is listed in every city', async () => {
		await createScreenedTitle('Now', {})
		await createScreenedTitle('Nationwide', { status: 'soon', city: '', cinemaName: '' })
		expect(await listNames('/cinemas?status=soon&city=Riyadh')).toEqual(['Nationwide'])
	})

	test('orders upcoming titles by release date, undated last', async () => {
		await createScreenedTitle('Undated', { status: 'soon' })
		await createScreenedTitle('May', { status: 'soon', releaseDate: '2026-05-01' })
		await createScreenedTitle('April', { status: 'soon', releaseDate: '2026-04-01' })
		expect(await listNames('/cinemas?status=soon')).toEqual(['April', 'May', 'Undated'])
	})

	test('reorders current titles when a rating changes', async () => {
		await createScreenedTitle('Unrated', {})
		const titleId = await createScreenedTitle('Acclaimed', {})
		await client.get('/cinemas')
		await rateTitle(titleId, 9)
		expect(await listNames('/cinemas')).toEqual(['Acclaimed', 'Unrated'])
	})
})

describe('GET /whats-new', () => {
	test("covers the last 14 days in the user's country, newest first", async () => {
		await createStreamedTitle('Oldest', { addedAt: '2026-03-07' })
		await createStreamedTitle('Today', { addedAt: '2026-03-20' })
		await createStreamedTitle('Too old', { addedAt: '2026-03-06' })
		await createStreamedTitle('Tomorrow', { addedAt: '2026-03-21' })
		await createStreamedTitle('Undated', {})
		await createStreamedTitle('Abroad', { addedAt: '2026-03-20', country: 'EG' })
		expect(await listNames('/whats-new')).toEqual(['Today', 'Oldest'])
	})

	test('advances at local midnight', async () => {
		await createStreamedTitle('Oldest', { addedAt: '2026-03-07' })
		await createStreamedTitle('Tomorrow', { addedAt: '2026-03-21' })
		await client.get('/whats-new')
		server.clock.setTime('2026-03-20T21:00:00Z')
		expect(await listNames('/whats-new')).toEqual(['Tomorrow'])
	})

	test('lists only the services that have an arrival', async () => {
		await createStreamedTitle('Film', { addedAt: '2026-03-19' }, { serviceId: 'prime', addedAt: '2025-01-01' })
		const { services } = whatsNewPageSchema.parse((await client.get('/whats-new')).body)
		expect(services).toEqual([{ serviceId: 'netflix', serviceName: 'Netflix' }])
	})

	test('lists a title on two services once, under the filtered service', async () => {
		await createStreamedTitle('Film', { addedAt: '2026-03-19' }, { serviceId: 'osn', addedAt: '2026-03-10' })
		expect((await client.get('/whats-new')).body.items).toMatchObject([{ serviceId: 'netflix', daysAgo: 1 }])
		expect((await client.get('/whats-new?service=osn')).body.items).toMatchObject([{ serviceId: 'osn', daysAgo: 10 }])
	})

	test('spotlights the best-rated arrival of any page', async () => {
		await rateTitle(await createStreamedTitle('Good', { addedAt: '2026-03-20' }), 7.5)
		await rateTitle(await createStreamedTitle('Best', { addedAt: '2026-03-08' }), 9)
		expect((await client.get('/whats-new?limit=1')).body.spotlight.title.titleEn).toBe('Best')
	})

	test('a cursor neither repeats nor skips titles when a newer one arrives', async () => {
		for (const day of range(15, 20)) await createStreamedTitle(`Day ${day}`, { addedAt: `2026-03-${day}` })
		const { nextCursor } = (await client.get('/whats-new?limit=2')).body
		await createStreamedTitle('Day 20', { addedAt: '2026-03-20' })
		expect(await listNames(`/whats-new?cursor=${nextCursor}`)).toEqual(['Day 17', 'Day 16', 'Day 15'])
	})
})

test("GET /services lists the country's services, the largest first", async () => {
	await createStreamedTitle('First', {}, { serviceId: 'shahid' }, { serviceId: 'watchit', country: 'EG' })
	await createStreamedTitle('Second', { serviceId: 'shahid' })
	const { items } = (await client.get('/services')).body
	expect(items.map(service => service.serviceId)).toEqual(['shahid', 'netflix'])
})

test.each(['/cinemas', '/whats-new', '/services'])('%s drops a removed title', async path => {
	const titleId = await createScreenedTitle('Withdrawn', {})
	await fixtures.createOffer({ titleId, addedAt: '2026-03-20' })
	expect((await client.get(path)).body.items).toHaveLength(1)
	await runStatement('UPDATE titles SET removed_at = now() WHERE id = $1', [titleId])
	expect((await client.get(path)).body.items).toEqual([])
})

test.each([
	'/cinemas?country=US',
	'/cinemas?status=later',
	'/cinemas?cursor=x',
	'/whats-new?service=%00',
	'/services?limit=0'
])('%s responds 422', async path => expect((await client.get(path)).status).toBe(422))
