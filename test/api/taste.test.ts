import { describe, expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server

/** Returns the taste of a new user whose library holds the given `[titleValues, entryValues]` pairs. */
async function getTaste(entries) {
	const client = await server.createClient()
	for (const [titleValues, entryValues] of entries) {
		const title = await fixtures.createTitle(titleValues)
		await fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, ...entryValues })
	}
	return (await client.get('/taste')).body
}

describe('GET /taste', () => {
	test('weights a rating as rating / 5 and an unrated watch as 0.6', async () => {
		const taste = await getTaste([
			[{ genres: ['comedy', 'drama'] }, { watched: true, rating: 4.5 }],
			[{ genres: ['drama'] }, { watched: true }]
		])
		expect(taste.genres).toEqual([
			{ genre: 'drama', weight: 1.5, titleCount: 2 },
			{ genre: 'comedy', weight: 0.9, titleCount: 1 }
		])
	})

	test('counts only rated or watched titles', async () => {
		const entryValues = [{ rating: 3 }, { watched: true }, { liked: true }, { onWatchlist: true }]
		expect((await getTaste(entryValues.map(values => [{}, values]))).titleCount).toBe(2)
	})

	test('groups years into decades and skips unknown years', async () => {
		const taste = await getTaste([1950, 1959, 1960, null].map(year => [{ year }, { rating: 5 }]))
		expect(taste.decades).toMatchObject([
			{ decade: 1950, weight: 2 },
			{ decade: 1960, weight: 1 }
		])
	})

	test('lists the five directors with the most weight', async () => {
		const taste = await getTaste([0.5, 1, 2, 3, 4, 5].map(rating => [{ directors: [`Rated ${rating}`] }, { rating }]))
		expect(taste.directors.map(person => person.name)).toEqual(['Rated 5', 'Rated 4', 'Rated 3', 'Rated 2', 'Rated 1'])
	})

	test('lists the best-rated titles and omits disliked ones', async () => {
		const taste = await getTaste([1, 4, 5].map(rating => [{ titleEn: `Rated ${rating}` }, { rating }]))
		expect(taste.topTitles.map(title => title.titleEn)).toEqual(['Rated 5', 'Rated 4'])
	})

	test('takes an Arabic name from any title that has it', async () => {
		const taste = await getTaste([
			[{ cast: ['Faten Hamama'] }, { rating: 5 }],
			[{ cast: ['Omar Sharif', 'Faten Hamama'], castAr: ['عمر الشريف', 'فاتن حمامة'] }, { rating: 5 }]
		])
		expect(taste.actors[0]).toMatchObject({ name: 'Faten Hamama', nameAr: 'فاتن حمامة' })
	})
})

describe('GET /taste/deck', () => {
	const listDeckIds = async client => (await client.get('/taste/deck')).body.items.map(title => title.id)

	test('starts with the best-known Arabic-language title, then the best-known other title', async () => {
		await fixtures.createTitle({ originalLanguage: 'ar' })
		const titles = [await fixtures.createTitle({ originalLanguage: 'ar' }), await fixtures.createTitle()]
		for (const critic of [await fixtures.createCritic(), await fixtures.createCritic()]) {
			for (const title of titles) await fixtures.createReview({ titleId: title.id, criticId: critic.id })
		}
		const deckIds = await listDeckIds(await server.createClient())
		expect(deckIds.slice(0, 2)).toEqual(titles.map(title => title.id))
	})

	test.each([{ watched: true }, { rating: 3 }, { notInterested: true }])('omits a title with %j', async values => {
		const [client, title] = await Promise.all([server.createClient(), fixtures.createTitle()])
		expect(await listDeckIds(client)).toContain(title.id)
		await fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, ...values })
		expect(await listDeckIds(client)).not.toContain(title.id)
	})
})
