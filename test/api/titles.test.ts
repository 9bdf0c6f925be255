import { titleDetailSchema } from '@sahra/contract'
import { expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createCritic, createTitle, createReview, createOffer, createShowtime } = server.fixtures

const title = await createTitle({ titleAr: 'باب الحديد', titleEn: 'Cairo Station', genres: ['drama', 'crime'] })
const [olderCritic, newerCritic] = [await createCritic(), await createCritic()]
await createReview({ titleId: title.id, criticId: olderCritic.id, score: 9.5, publishedAt: '2026-01-01T00:00:00Z' })
await createReview({ titleId: title.id, criticId: newerCritic.id, score: 7, publishedAt: '2026-02-01T00:00:00Z' })
await createReview({ titleId: title.id, criticId: (await createCritic()).id, score: 1, status: 'draft' })
await createOffer({ titleId: title.id, country: 'SA' })
await createOffer({ titleId: title.id, country: 'SA', serviceId: 'shahid', serviceName: 'Shahid' })
await createOffer({ titleId: title.id, country: 'EG', serviceId: 'watchit', serviceName: 'Watch It' })
await createShowtime({ titleId: title.id, country: 'EG', city: 'Cairo' })

const getDetail = async client => titleDetailSchema.parse((await client.get(`/titles/${title.id}`)).body)

test('the app rating is the mean of the published reviews', async () => {
	expect(await getDetail(await server.createClient())).toMatchObject({ appRating: 8.25, ratingCount: 2 })
})

test('a title without a tone takes it from its genres', async () => {
	expect((await getDetail(await server.createClient())).tone).toEqual(['thoughtful', 'tense'])
})

test('followed critics come first', async () => {
	const client = await server.createClient()
	await client.put(`/follows/${olderCritic.id}`)
	expect((await getDetail(client)).reviews.map(review => review.criticId)).toEqual([olderCritic.id, newerCritic.id])
})

test('the user’s own services come first', async () => {
	const { offers } = await getDetail(await server.createClient({ serviceIds: ['shahid'] }))
	expect(offers.map(offer => offer.serviceId)).toEqual(['shahid', 'netflix'])
})

test('changing country changes the offers and the showtimes', async () => {
	const client = await server.createClient({ country: 'SA' })
	expect((await getDetail(client)).showtimes).toEqual([])
	await client.put('/me', { country: 'EG' })
	expect(await getDetail(client)).toMatchObject({ offers: [{ serviceId: 'watchit' }], showtimes: [{ city: 'Cairo' }] })
})

test('offers can be requested for another country', async () => {
	const client = await server.createClient({ country: 'SA' })
	expect((await client.get(`/titles/${title.id}/offers?country=EG`)).body.items).toMatchObject([
		{ serviceId: 'watchit' }
	])
})

test('the critic breakdown is refused to a Free user', async () => {
	const client = await server.createClient()
	expect((await getDetail(client)).breakdown).toBeNull()
	expect(await client.get(`/titles/${title.id}/breakdown`)).toMatchObject({
		status: 403,
		body: { code: 'tier_required' }
	})
})

test('a Pro user receives the critic breakdown', async () => {
	const { breakdown } = await getDetail(await server.createClient({ tier: 'pro' }))
	expect(breakdown).toMatchObject({ histogram: [0, 0, 0, 0, 0, 0, 0, 1, 0, 1, 0], critics: { mean: 8.25, count: 2 } })
})
