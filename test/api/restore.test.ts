import { expect, test } from 'vitest'
import { createHttpClient, startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures, dataSource } = server

async function createLibrary() {
	const client = await server.createClient()
	const title = await fixtures.createTitle()
	await fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, liked: true })
	return { client, titleId: title.id }
}

/** Writes the migration rows anew, as pg_restore does, and returns `client` on a server started afterwards. */
async function simulateRestore(client) {
	await dataSource.query('UPDATE migrations SET name = name')
	return createHttpClient((await server.startInstance()).url, client.sessionToken)
}

test('a sync token from before a restore gets a full listing, even when its version is current', async () => {
	const { client, titleId } = await createLibrary()
	const { syncToken } = (await client.get('/library')).body
	const restoredClient = await simulateRestore(client)
	const { body } = await restoredClient.get(`/library?since=${syncToken}`)
	expect(body).toMatchObject({ isIncremental: false, items: [{ titleId }] })
})

test('the transaction ids of the old cluster do not make every sync list the whole library', async () => {
	const { client } = await createLibrary()
	await dataSource.query(`UPDATE title_revisions SET transaction_id = '1000000000000'`)
	const restoredClient = await simulateRestore(client)
	const { syncToken } = (await restoredClient.get('/library')).body
	const { body } = await restoredClient.get(`/library?since=${syncToken}`)
	expect(body).toMatchObject({ isIncremental: true, items: [] })
})
