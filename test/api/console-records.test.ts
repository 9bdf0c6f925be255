import { afterEach, describe, expect, test } from 'vitest'
import { createEditor } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const editor = await createEditor(server)
const viewer = await server.createClient()
afterEach(server.clock.resetTime)

const createTitle = (values = {}) => editor.createRecord('titles', { type: 'movie', titleEn: 'Test Film', ...values })

async function createReviewInput(values = {}) {
	const [title, critic] = [await fixtures.createTitle(), await fixtures.createCritic()]
	return { titleId: title.id, criticId: critic.id, score: 8, oneLinerEn: 'Good.', ...values }
}
const createReview = async values => editor.createRecord('reviews', await createReviewInput(values))
const getAppRating = async titleId => (await viewer.get(`/titles/${titleId}`)).body.appRating
const listFeedIds = async () => (await viewer.get('/feed')).body.items.map(review => review.id)

describe('lists', () => {
	test('filter, sort and page on the server', async () => {
		for (const year of [2003, 2001, 2002, null]) await createTitle({ type: 'series', year })
		const { body } = await editor.get('titles?type=series&sort=year&order=DESC&offset=1&limit=2')
		expect(body).toMatchObject({ total: 4, items: [{ year: 2002 }, { year: 2001 }] })
	})

	test('rank the best matching title first, regardless of spelling', async () => {
		const title = await createTitle({ titleAr: 'الأرض' })
		await createTitle({ titleAr: 'الأرض الطيبة' })
		expect((await editor.listRecords('titles', { q: 'الارض' }))[0].id).toBe(title.id)
	})

	test('apply the filters to every search field', async () => {
		await createTitle({ externalId: 'only-a-film' })
		expect(await editor.listRecords('titles', { q: 'only-a-film', view: 'removed' })).toEqual([])
	})

	test("find reviews by the critic's name without its hamza", async () => {
		const critic = await fixtures.createCritic({ nameAr: 'عدسة أمينة' })
		const review = await createReview({ criticId: critic.id })
		expect(await editor.listRecords('reviews', { q: 'امينه' })).toEqual([review])
	})

	test('treat a percent sign as text', async () => {
		const { id: titleId } = await createTitle()
		await fixtures.createShowtime({ titleId, cinemaName: 'Plain' })
		await fixtures.createShowtime({ titleId, cinemaName: '100% Cinema' })
		expect(await editor.listRecords('showtimes', { q: '%' })).toMatchObject([{ cinemaName: '100% Cinema' }])
	})

	test.for(['sort=version', 'order=up', 'limit=101', 'offset=-1', 'ids=1,x', 'view=constructor', 'q=%00'])(
		'refuse %s',
		async query => {
			expect((await editor.get(`titles?${query}`)).status).toBe(422)
		}
	)
})

describe('concurrent edits', () => {
	test('exactly one of five saves of the same version succeeds', async () => {
		const title = await createTitle()
		const responses = await Promise.all(
			[1991, 1992, 1993, 1994, 1995].map(year => editor.updateRecord('titles', title, { year }))
		)
		expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409, 409])
	})

	test('a deletion of an outdated version is refused', async () => {
		const review = await createReview()
		await editor.updateRecord('reviews', review, { score: 3 })
		expect((await editor.deleteRecord('reviews', review)).body.code).toBe('version_conflict')
	})

	test('a save without changes keeps the version', async () => {
		const review = await createReview({ score: 7.3 })
		expect((await editor.updateRecord('reviews', review, {})).body.version).toBe(review.version)
	})
})

describe('reviews', () => {
	test('a critic reviews a title once', async () => {
		const review = await createReview()
		expect(await editor.post('reviews', review)).toMatchObject({ status: 409, body: { code: 'duplicate_record' } })
	})

	test('the app rating follows a creation, a change and a deletion at once', async () => {
		const review = await createReview({ score: 8 })
		expect(await getAppRating(review.titleId)).toBe(8)
		const { body: changedReview } = await editor.updateRecord('reviews', review, { score: 4 })
		expect(await getAppRating(review.titleId)).toBe(4)
		await editor.deleteRecord('reviews', changedReview)
		expect(await getAppRating(review.titleId)).toBeNull()
	})

	test('a draft is absent from the feed and the app rating', async () => {
		const draft = await createReview({ status: 'draft' })
		expect(await listFeedIds()).not.toContain(draft.id)
		expect(await getAppRating(draft.titleId)).toBeNull()
	})

	test('publishing a draft puts it at the top of the feed', async () => {
		const draft = await createReview({ status: 'draft' })
		await createReview()
		server.clock.advanceTime(1000)
		await editor.updateRecord('reviews', draft, { status: 'published' })
		expect((await listFeedIds())[0]).toBe(draft.id)
	})

	test('correcting a published review keeps its date', async () => {
		const review = await createReview()
		server.clock.advanceTime(1000)
		const { body } = await editor.updateRecord('reviews', review, { oneLinerEn: 'Corrected.' })
		expect(body.publishedAt).toBe(review.publishedAt)
	})

	test("an Expert's profile cannot be given a review", async () => {
		const profile = await fixtures.createCritic({ userId: (await fixtures.createUser()).id })
		expect((await editor.post('reviews', await createReviewInput({ criticId: profile.id }))).status).toBe(422)
	})

	test.for([
		{ score: 10.5 },
		{ score: '' },
		{ score: null },
		{ oneLinerEn: ' ' },
		{ videoUrl: 'javascript:alert(1)' },
		{ titleId: '999999' }
	])('%o is refused', async values => {
		expect((await editor.post('reviews', await createReviewInput(values))).status).toBe(422)
	})
})

describe('removal', () => {
	test("a removed title stays in a viewer's library", async () => {
		const title = await createTitle()
		await viewer.put(`/library/${title.id}`, { rating: 4, editedAt: new Date() })
		await editor.deleteRecord('titles', title)
		expect((await viewer.get('/library')).body.items).toMatchObject([{ titleId: title.id, rating: 4 }])
	})

	test('a removed title leaves search until it is restored', async () => {
		const title = await createTitle({ titleEn: 'Zanzibar' })
		await editor.deleteRecord('titles', title)
		expect((await viewer.get('/search?q=Zanzibar')).body.items).toEqual([])
		await editor.post(`titles/${title.id}/restore?version=${title.version + 1}`)
		expect((await viewer.get('/search?q=Zanzibar')).body.items).toMatchObject([{ id: title.id }])
	})

	test("an Expert's profile cannot be deleted", async () => {
		const { id } = await fixtures.createCritic({ userId: (await fixtures.createUser()).id })
		expect((await editor.deleteRecord('critics', { id, version: 1 })).body.code).toBe('expert_profile')
	})
})

describe('listings', () => {
	test('an offer on a known service reaches viewers under its name', async () => {
		const { id: titleId } = await createTitle()
		await editor.post('offers', { titleId, country: 'SA', serviceId: 'prime', addedAt: '2026-01-05' })
		expect((await viewer.get(`/titles/${titleId}`)).body.offers).toMatchObject([
			{ serviceName: 'Prime Video', addedAt: '2026-01-05' }
		])
	})

	test('a showtime accepts Arabic names and digits alone', async () => {
		const { id: titleId } = await createTitle()
		const input = { titleId, country: 'JO', status: 'now', cityAr: 'عمّان', cinemaNameAr: 'الرينبو', times: ['٩:٣٠'] }
		expect(await editor.createRecord('showtimes', input)).toMatchObject({ city: 'عمّان', times: ['09:30'] })
	})

	test('a title now showing needs a cinema', async () => {
		const { id: titleId } = await createTitle()
		expect((await editor.post('showtimes', { titleId, country: 'JO', status: 'now' })).status).toBe(422)
	})
})

describe('the audit log', () => {
	test('records who changed which field from what to what', async () => {
		const title = await createTitle({ year: 1957 })
		const secondEditor = await createEditor(server)
		await secondEditor.updateRecord('titles', title, { year: 1958 })
		expect(await editor.listRecords('audit-entries', { resource: 'titles', recordId: title.id })).toMatchObject([
			{
				action: 'update',
				editorEmail: secondEditor.client.user.email,
				changes: [{ field: 'year', before: 1957, after: 1958 }]
			},
			{ action: 'create', editorEmail: editor.client.user.email }
		])
	})

	test('keeps the values of a deleted record', async () => {
		await editor.deleteRecord('reviews', await createReview({ oneLinerEn: 'Recoverable.' }))
		const [entry] = await editor.listRecords('audit-entries')
		expect(entry.changes).toContainEqual({ field: 'oneLinerEn', before: 'Recoverable.', after: null })
	})

	test("keeps an entry without the address after the editor's account is deleted", async () => {
		const formerEditor = await createEditor(server)
		await formerEditor.post('critics', { nameEn: 'Left Behind' })
		await server.dataSource.query('DELETE FROM users WHERE id = $1', [formerEditor.client.user.id])
		expect(await editor.listRecords('audit-entries', { q: 'left behind' })).toMatchObject([{ editorEmail: null }])
	})
})
