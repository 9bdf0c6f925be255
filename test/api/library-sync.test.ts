import { describe, expect, test } from 'vitest'
import { moveLibraryEntries } from '../../server/src/library/move-library-entries.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures, dataSource } = server
const JANUARY = '2024-01-01T00:00:00.000Z'
const FEBRUARY = '2024-02-01T00:00:00.000Z'

/** Creates a user with three watchlist entries, inserted with plain SQL, and completes their first sync. */
async function createSyncedLibrary() {
	const client = await server.createClient()
	const titleIds = []
	for (let index = 0; index < 3; index++) {
		const title = await fixtures.createTitle()
		await fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, onWatchlist: true })
		titleIds.push(title.id)
	}
	// An open transaction in any other database holds back the horizon, which would resend the new titles.
	await dataSource.query('DELETE FROM title_revisions')
	const { syncToken } = (await client.get('/library')).body
	const listChanges = async (since = syncToken) => (await client.get(`/library?since=${since}`)).body.items
	return { client, titleIds, listChanges }
}

describe('GET /library', () => {
	test('lists every entry once across pages', async () => {
		const { client, titleIds } = await createSyncedLibrary()
		const firstPage = (await client.get('/library?limit=2')).body
		const lastPage = (await client.get(`/library?limit=2&cursor=${firstPage.nextCursor}`)).body
		expect([...firstPage.items, ...lastPage.items].map(entry => entry.titleId)).toEqual(titleIds)
		expect(lastPage.nextCursor).toBeNull()
	})

	test('lists nothing when nothing changed since the token', async () => {
		const { listChanges } = await createSyncedLibrary()
		expect(await listChanges()).toEqual([])
	})

	test('lists an entry that was emptied since the token', async () => {
		const { client, titleIds, listChanges } = await createSyncedLibrary()
		await client.put(`/library/${titleIds[1]}`, { onWatchlist: false, editedAt: JANUARY })
		expect(await listChanges()).toMatchObject([{ titleId: titleIds[1], onWatchlist: false }])
	})

	test('lists an entry that a plain UPDATE changed', async () => {
		const { titleIds, listChanges } = await createSyncedLibrary()
		await dataSource.query('UPDATE library_entries SET liked = true WHERE title_id = $1', [titleIds[0]])
		expect(await listChanges()).toMatchObject([{ titleId: titleIds[0], liked: true }])
	})

	test('lists an entry that was emptied between two pages of the previous listing', async () => {
		const { client, titleIds, listChanges } = await createSyncedLibrary()
		const { nextCursor } = (await client.get('/library?limit=2')).body
		await client.put(`/library/${titleIds[0]}`, { onWatchlist: false, editedAt: JANUARY })
		const { syncToken } = (await client.get(`/library?limit=2&cursor=${nextCursor}`)).body
		expect(await listChanges(syncToken)).toMatchObject([{ titleId: titleIds[0], onWatchlist: false }])
	})

	test('lists an entry whose title arrived on a streaming service', async () => {
		const { titleIds, listChanges } = await createSyncedLibrary()
		await fixtures.createOffer({ titleId: titleIds[2] })
		expect(await listChanges()).toMatchObject([{ title: { id: titleIds[2], services: [{ serviceId: 'netflix' }] } }])
	})

	test('lists an entry whose app rating changed', async () => {
		const { titleIds, listChanges } = await createSyncedLibrary()
		await fixtures.createReview({ titleId: titleIds[0], criticId: (await fixtures.createCritic()).id, score: 9 })
		expect(await listChanges()).toMatchObject([{ title: { id: titleIds[0], appRating: 9 } }])
	})

	test('lists every entry after a change of country', async () => {
		const { client, listChanges } = await createSyncedLibrary()
		await client.put('/me', { country: 'EG' })
		expect(await listChanges()).toHaveLength(3)
	})

	test('lists every entry when the token is ahead of a restored database', async () => {
		const { client, listChanges } = await createSyncedLibrary()
		await dataSource.query('UPDATE users SET library_version = 1 WHERE id = $1', [client.user.id])
		expect(await listChanges()).toHaveLength(3)
	})

	test.each(['since=abc', 'cursor=abc', 'limit=1001'])('responds 422 to ?%s', async query => {
		const client = await server.createClient()
		expect((await client.get(`/library?${query}`)).status).toBe(422)
	})
})

describe('moveLibraryEntries', () => {
	async function mergeTitles(manager, duplicateId, survivorId) {
		await moveLibraryEntries(manager, duplicateId, survivorId)
		await manager.query('UPDATE titles SET merged_into_id = $2, removed_at = now() WHERE id = $1', [
			duplicateId,
			survivorId
		])
	}

	async function countBlockedStatements() {
		const rows = await dataSource.query(
			`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
		)
		return rows.length
	}

	test('sends devices the emptied duplicate and the surviving entry', async () => {
		const { titleIds, listChanges } = await createSyncedLibrary()
		const survivor = await fixtures.createTitle()
		await dataSource.transaction(manager => mergeTitles(manager, titleIds[0], survivor.id))
		expect(await listChanges()).toMatchObject([
			{ titleId: titleIds[0], onWatchlist: false },
			{ titleId: survivor.id, onWatchlist: true }
		])
	})

	test('keeps the later value of each field when a user has both titles', async () => {
		const { client, titleIds, listChanges } = await createSyncedLibrary()
		const [duplicateId, survivorId] = titleIds
		await client.put(`/library/${duplicateId}`, { rating: 2, liked: true, editedAt: JANUARY })
		await client.put(`/library/${survivorId}`, { rating: 5, editedAt: FEBRUARY })
		await dataSource.transaction(manager => mergeTitles(manager, duplicateId, survivorId))
		expect((await listChanges()).at(-1)).toMatchObject({ titleId: survivorId, rating: 5, liked: true })
	})

	test('redirects an edit that arrives during the merge to the survivor', async () => {
		const { client, titleIds } = await createSyncedLibrary()
		const [duplicateId, survivorId] = titleIds
		let response
		await dataSource.transaction(async manager => {
			await mergeTitles(manager, duplicateId, survivorId)
			response = client.put(`/library/${duplicateId}`, { liked: true, editedAt: JANUARY })
			await expect.poll(countBlockedStatements, { timeout: 10_000 }).toBeGreaterThan(0)
		})
		expect((await response).body).toMatchObject({ titleId: survivorId, liked: true })
	})
})
