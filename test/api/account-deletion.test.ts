import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { startTestServer } from '../support/test-server.ts'
import { startAppleId } from '../support/vendor-apple-id.ts'

const appleId = await startAppleId()
const server = await startTestServer({ environment: appleId.environment })
const { dataSource, fixtures } = server

/** Lists the tables, including the job queue's, in which any row matches the regular expression `pattern`. */
async function listTablesMatching(pattern) {
	const tables = await dataSource.query(
		`SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
		WHERE schemaname IN ('public', 'pgboss')`
	)
	const matchingNames = []
	for (const { name } of tables) {
		const rows = await dataSource.query(`SELECT 1 FROM ${name} AS stored_row WHERE stored_row::text ~* $1`, [pattern])
		if (rows.length > 0) matchingNames.push(name)
	}
	return matchingNames
}

const createVerifiedExpert = values =>
	server.createClient({ tier: 'expert', expertVerified: true, displayName: 'Expert', ...values })

/** Uses every feature as `client`, with `marker` in each free-text field. */
async function createActivity(client, marker) {
	const { id: userId, email } = client.user
	const { id: titleId } = await fixtures.createTitle()
	const now = new Date()
	await server.anonymous.post('/auth/email', { email })
	await server.anonymous.post(
		'/auth/apple',
		await appleId.issueCredential({ sub: marker, email, email_verified: true })
	)
	await client.put(`/follows/${(await fixtures.createCritic()).id}`, {})
	await client.put(`/library/${titleId}`, { liked: true, editedAt: now })
	await client.post('/expert-scores', { titleId, score: 9, comment: marker })
	await client.post('/billing/purchases', { store: 'apple', purchaseToken: `${marker}.sahra_expert_monthly` })
	await fixtures.insertRow('verification_requests', { userId, message: marker, createdAt: now })
	await fixtures.insertRow('letterboxd_unmatched_items', { userId, filmKey: marker, name: marker, foldedName: marker })
	await fixtures.insertRow('notification_prefs', { userId })
	await fixtures.insertRow('notices', { userId, kind: 'cinema', titleIds: [titleId], createdAt: now })
	const run = { id: randomUUID(), mood: 'laugh', candidates: Array(8).fill(titleId), startedAt: now, lastActiveAt: now }
	await fixtures.insertRow('journey_runs', { userId, ...run })
}

test('no table keeps the id, address, number or text of a deleted user', async () => {
	const client = await createVerifiedExpert({
		email: 'zubaida@example.com',
		phone: '+962790123456',
		displayName: 'Zubaida'
	})
	const personalDataPattern = `${client.user.id}|zubaida|790123456`
	await createActivity(client, 'zubaida')
	expect(await listTablesMatching(personalDataPattern)).toEqual(
		expect.arrayContaining([
			'apple_identities',
			'critics',
			'expert_scores',
			'follows',
			'library_entries',
			'subscriptions'
		])
	)

	await client.delete('/me')
	expect(await listTablesMatching(personalDataPattern)).toEqual([])
})

test('every column that holds a user or session id is cleared with the row it references', async () => {
	const uncoveredColumns = await dataSource.query(`
		SELECT table_name, column_name FROM information_schema.columns
		JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND data_type = 'uuid' AND column_name ~ '_(id|by)$'
			AND NOT EXISTS (
				SELECT 1 FROM pg_constraint
				WHERE conrelid = to_regclass(table_name) AND ordinal_position = ANY (conkey) AND confdeltype IN ('c', 'n')
			)`)
	expect(uncoveredColumns).toEqual([])
})

test('deletion ends the sessions of other devices', async () => {
	const client = await server.createClient()
	const otherDevice = await server.createSession(client.user.id)
	await client.delete('/me')
	expect((await otherDevice.get('/me')).status).toBe(401)
	expect((await server.anonymous.post('/auth/refresh', { refreshToken: otherDevice.refreshToken })).status).toBe(401)
})

test("deletion removes an Expert's score from the app rating at once", async () => {
	const [expert, viewer] = [await createVerifiedExpert({}), await server.createClient()]
	const { id: titleId } = await fixtures.createTitle()
	const getAppRating = async () => (await viewer.get(`/titles/${titleId}`)).body.appRating
	await expert.post('/expert-scores', { titleId, score: 9, comment: '' })
	expect(await getAppRating()).toBe(9)

	await expert.delete('/me')
	expect(await getAppRating()).toBeNull()
})

test('the address of a deleted account starts a new account', async () => {
	const client = await server.createClient({ tier: 'pro' })
	const { email } = client.user
	await client.delete('/me')
	await server.anonymous.post('/auth/email', { email })
	const { body } = await server.anonymous.post('/auth/email', { email, code: server.readSignInCode(email) })
	expect(body).toMatchObject({ isNewUser: true, user: { tier: 'free' } })
})
