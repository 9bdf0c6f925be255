import { describe, expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createCritic, createTitle, createReview, createLibraryEntry } = server.fixtures

const createReviewOfNewTitle = async (critic, values = {}, titleValues = {}) =>
	createReview({ criticId: critic.id, titleId: (await createTitle(titleValues)).id, ...values })
const listIds = response => response.body.items.map(item => item.id)

async function createFollower(critic) {
	const client = await server.createClient()
	await client.put(`/follows/${critic.id}`)
	return client
}

describe('feed', () => {
	test('lists the newest review first', async () => {
		const critic = await createCritic()
		const newer = await createReviewOfNewTitle(critic, { publishedAt: '2026-02-01T00:00:00Z' })
		const older = await createReviewOfNewTitle(critic, { publishedAt: '2026-01-01T00:00:00Z' })
		const client = await server.createClient()
		expect(listIds(await client.get('/feed')).filter(id => [older.id, newer.id].includes(id))).toEqual([
			newer.id,
			older.id
		])
	})

	test('pages without gaps or repeats while reviews arrive', async () => {
		const critic = await createCritic()
		const expectedIds = []
		for (let count = 0; count < 12; count++)
			expectedIds.unshift((await createReviewOfNewTitle(critic, { publishedAt: '2026-03-01T00:00:00Z' })).id)
		const client = await createFollower(critic)
		const firstPage = await client.get('/feed?followed=true&limit=6')
		await createReviewOfNewTitle(critic)
		const secondPage = await client.get(`/feed?followed=true&limit=6&cursor=${firstPage.body.nextCursor}`)
		expect([...listIds(firstPage), ...listIds(secondPage)]).toEqual(expectedIds)
		expect(secondPage.body.nextCursor).toBeNull()
	})

	test('omits drafts and reviews of removed titles', async () => {
		const critic = await createCritic()
		await createReviewOfNewTitle(critic, { status: 'draft' })
		await createReviewOfNewTitle(critic, {}, { removedAt: new Date() })
		const client = await createFollower(critic)
		expect(listIds(await client.get('/feed?followed=true'))).toEqual([])
	})

	test('drops a critic from "followed only" after an unfollow', async () => {
		const critic = await createCritic()
		await createReviewOfNewTitle(critic)
		const client = await createFollower(critic)
		await client.delete(`/follows/${critic.id}`)
		expect(listIds(await client.get('/feed?followed=true'))).toEqual([])
	})

	test('rejects a malformed cursor in the user’s language', async () => {
		const client = await server.createClient({ language: 'ar' })
		expect(await client.get('/feed?cursor=abc')).toMatchObject({
			status: 422,
			body: { message: 'cursor: مؤشّر الصفحة غير صالح' }
		})
	})
})

describe('critics', () => {
	test('are ordered by agreement with the user', async () => {
		const [distantCritic, closeCritic] = [await createCritic(), await createCritic()]
		const client = await server.createClient()
		for (const [stars, closeScore, distantScore] of [
			[4, 8, 2],
			[5, 9, 3],
			[2, 6, 10]
		]) {
			const { titleId } = await createReviewOfNewTitle(closeCritic, { score: closeScore })
			await createReview({ criticId: distantCritic.id, titleId, score: distantScore })
			await createLibraryEntry({ userId: client.user.id, titleId, watched: true, rating: stars })
		}
		expect((await client.get('/critics?limit=2')).body.items).toMatchObject([
			{ id: closeCritic.id, reviewCount: 3, agreement: { percent: 90, sharedCount: 3 } },
			{ id: distantCritic.id, reviewCount: 3, agreement: { percent: 37, sharedCount: 3 } }
		])
	})

	test('following twice is the same as following once', async () => {
		const critic = await createCritic()
		const client = await createFollower(critic)
		expect((await client.put(`/follows/${critic.id}`)).status).toBe(204)
		expect((await client.get(`/critics/${critic.id}`)).body.critic.followed).toBe(true)
	})

	test('following an unknown critic is a 404', async () => {
		const client = await server.createClient()
		expect((await client.put('/follows/999999')).status).toBe(404)
	})
})
