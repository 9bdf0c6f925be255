import { libraryEntrySchema } from '@sahra/contract'
import { afterEach, describe, expect, test } from 'vitest'
import { LibraryService } from '../../server/src/library/library.service.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const JANUARY = '2024-01-01T00:00:00.000Z'
const FEBRUARY = '2024-02-01T00:00:00.000Z'

afterEach(() => server.clock.resetTime())

async function createScenario() {
	const [client, title] = await Promise.all([server.createClient(), fixtures.createTitle()])
	const sendEdit = edit => client.put(`/library/${title.id}`, edit)
	const listEntries = async () => (await client.get('/library')).body.items
	return { client, title, sendEdit, listEntries }
}

describe('PUT /library/:titleId', () => {
	test('responds with the entry that GET /library lists', async () => {
		const { sendEdit, listEntries } = await createScenario()
		const { body } = await sendEdit({ rating: 4.5, editedAt: '2024-01-01T03:00:00+03:00' })
		expect(libraryEntrySchema.strict().parse(body)).toMatchObject({ rating: 4.5, watched: true, watchedAt: JANUARY })
		expect(await listEntries()).toEqual([body])
	})

	test('keeps the later value of a field when an older edit arrives last', async () => {
		const { sendEdit } = await createScenario()
		await sendEdit({ rating: 5, editedAt: FEBRUARY })
		const { body } = await sendEdit({ rating: 1, liked: true, editedAt: JANUARY })
		expect(body).toMatchObject({ rating: 5, liked: true })
	})

	test('keeps a removal when an older addition arrives last', async () => {
		const { sendEdit, listEntries } = await createScenario()
		await sendEdit({ liked: false, editedAt: FEBRUARY })
		await sendEdit({ liked: true, editedAt: JANUARY })
		expect(await listEntries()).toEqual([])
	})

	test('clamps a future edit time to the server time', async () => {
		const { sendEdit } = await createScenario()
		await sendEdit({ liked: true, editedAt: '2999-01-01T00:00:00Z' })
		server.clock.advanceTime(1000)
		const { body } = await sendEdit({ liked: false, editedAt: server.clock.now().toISOString() })
		expect(body.liked).toBe(false)
	})

	test('keeps every field of concurrent edits to one entry', async () => {
		const { sendEdit, listEntries } = await createScenario()
		const expected = { rating: 3, liked: true, favourite: true, notInterested: true }
		await Promise.all(Object.entries(expected).map(([field, value]) => sendEdit({ [field]: value, editedAt: JANUARY })))
		expect(await listEntries()).toMatchObject([expected])
	})

	test("does not change another user's library", async () => {
		const { sendEdit } = await createScenario()
		const otherClient = await server.createClient()
		await sendEdit({ liked: true, userId: otherClient.user.id, editedAt: JANUARY })
		expect((await otherClient.get('/library')).body.items).toEqual([])
	})

	test.each([
		{ rating: 0, editedAt: JANUARY },
		{ rating: 5.5, editedAt: JANUARY },
		{ rating: 3.3, editedAt: JANUARY },
		{ liked: 'yes', editedAt: JANUARY },
		{ watchedAt: '2024-02-30T00:00:00Z', editedAt: JANUARY },
		{ liked: true },
		{ editedAt: JANUARY }
	])('responds 422 to %j', async edit => {
		const { sendEdit } = await createScenario()
		expect((await sendEdit(edit)).status).toBe(422)
	})

	test('responds 404 for an unknown title', async () => {
		const client = await server.createClient()
		expect((await client.put('/library/999999', { liked: true, editedAt: JANUARY })).status).toBe(404)
	})
})

describe('LibraryService.applyChanges', () => {
	function importFields({ client, title }, fields, editedAt) {
		const editTimes = Object.fromEntries(Object.keys(fields).map(field => [field, Date.parse(editedAt)]))
		const changes = [{ titleId: title.id, ...fields, editTimes }]
		return server.app.get(LibraryService).applyChanges(client.user.id, changes, 'letterboxd')
	}

	test('keeps a film both watched and on the watchlist', async () => {
		const scenario = await createScenario()
		await importFields(scenario, { watched: true, onWatchlist: true }, JANUARY)
		expect(await scenario.listEntries()).toMatchObject([{ watched: true, onWatchlist: true, source: 'letterboxd' }])
	})

	test('writes nothing when the same changes are applied again', async () => {
		const scenario = await createScenario()
		const fields = { watched: true, watchedAt: '2020-05-05T12:00:00+03:00', rating: 4 }
		await importFields(scenario, fields, JANUARY)
		await importFields(scenario, fields, JANUARY)
		const rows = await server.dataSource.query('SELECT library_version FROM users WHERE id = $1', [
			scenario.client.user.id
		])
		expect(rows).toEqual([{ library_version: '1' }])
	})

	test('keeps an existing rating that is newer', async () => {
		const scenario = await createScenario()
		await scenario.sendEdit({ rating: 2, editedAt: FEBRUARY })
		await importFields(scenario, { rating: 4 }, JANUARY)
		expect(await scenario.listEntries()).toMatchObject([{ rating: 2 }])
	})
})
