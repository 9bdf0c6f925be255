import { randomUUID } from 'node:crypto'
import { decodeJwt, UnsecuredJWT } from 'jose'
import { expect, test } from 'vitest'
import { createHttpClient, startTestServer } from '../support/test-server.ts'
import { startAppleId } from '../support/vendor-apple-id.ts'
import { createKeyPair } from '../support/vendor-server.ts'

const appleId = await startAppleId()
const server = await startTestServer({ environment: { ...appleId.environment, LOG_LEVEL: 'silent' } })

const submitCredential = async credential => (await server.anonymous.post('/auth/apple', credential)).body
const signIn = async claims => submitCredential(await appleId.issueCredential(claims))

test('creates an account with the onboarding language and country', async () => {
	const credential = await appleId.issueCredential({ email: 'New@Example.com', email_verified: true })
	const { sessionToken, isNewUser } = await submitCredential({ ...credential, language: 'en', country: 'JO' })
	const me = await createHttpClient(server.url, sessionToken).get('/me')
	expect(isNewUser).toBe(true)
	expect(me.body).toMatchObject({ email: 'new@example.com', language: 'en', country: 'JO' })
})

test('finds the account by sub after the address changes to that of another account', async () => {
	const sub = randomUUID()
	const otherUser = await server.fixtures.createUser()
	const { user } = await signIn({ sub, email: 'first@example.com', email_verified: true })
	const result = await signIn({ sub, email: otherUser.email, email_verified: true })
	expect(result).toMatchObject({ isNewUser: false, user: { id: user.id } })
})

test.for([true, 'true'])('links to the e-mail account when email_verified is %j', async isVerified => {
	const { id, email } = await server.fixtures.createUser()
	expect((await signIn({ email, email_verified: isVerified })).user.id).toBe(id)
})

test.for([false, 'false', undefined])('creates a separate account when email_verified is %j', async isVerified => {
	const { email } = await server.fixtures.createUser()
	expect(await signIn({ email, email_verified: isVerified })).toMatchObject({ isNewUser: true, user: { email: null } })
})

test.for([
	['signed with another key', {}, createKeyPair('rsa').privateKey],
	['from another issuer', { iss: 'https://other.example' }],
	['for another app', { aud: 'app.other' }],
	['that has expired', { exp: Math.floor(Date.now() / 1000) - 1 }],
	['without an expiry', { exp: undefined }],
	['with another nonce', { nonce: 'another-nonce' }],
	['without a nonce', { nonce: undefined }]
])('refuses a token %s', async ([, claims, signingKey]) => {
	const result = await submitCredential(await appleId.issueCredential(claims, signingKey))
	expect(result.code).toBe('invalid_apple_credential')
})

test.for([
	['without a signature', token => new UnsecuredJWT(decodeJwt(token)).encode()],
	['that is not a JWT', () => 'plain text']
])('refuses a token %s', async ([, rewriteToken]) => {
	const credential = await appleId.issueCredential()
	const result = await submitCredential({ ...credential, identityToken: rewriteToken(credential.identityToken) })
	expect(result.code).toBe('invalid_apple_credential')
})

test('refuses the nonce hash from the token in place of the nonce', async () => {
	const credential = await appleId.issueCredential()
	const result = await submitCredential({ ...credential, nonce: decodeJwt(credential.identityToken).nonce })
	expect(result.code).toBe('invalid_apple_credential')
})

test('refuses a replayed token even with an unused authorization code', async () => {
	const sub = randomUUID()
	const credential = await appleId.issueCredential({ sub })
	await submitCredential(credential)
	const { authorizationCode } = await appleId.issueCredential({ sub })
	expect((await submitCredential({ ...credential, authorizationCode })).code).toBe('invalid_apple_credential')
})

test('refuses the authorization code of another user', async () => {
	const { authorizationCode } = await appleId.issueCredential()
	const result = await submitCredential({ ...(await appleId.issueCredential()), authorizationCode })
	expect(result.code).toBe('invalid_apple_credential')
})

test('refuses an authorization code that Apple does not know', async () => {
	const result = await submitCredential({ ...(await appleId.issueCredential()), authorizationCode: 'unknown' })
	expect(result.code).toBe('invalid_apple_credential')
})

test('reports an outage at Apple as unreachable', async () => {
	expect((await appleId.runDuringOutage(signIn)).code).toBe('apple_unreachable')
})

test('does not store the refresh token in plain text', async () => {
	const sub = randomUUID()
	await signIn({ sub })
	const rows = await server.dataSource.query('SELECT * FROM apple_identities WHERE subject = $1', [sub])
	expect(rows).toHaveLength(1)
	expect(JSON.stringify(rows)).not.toContain(`refresh-${sub}`)
})

test('revokes the refresh token when the account is deleted', async () => {
	const sub = randomUUID()
	await createHttpClient(server.url, (await signIn({ sub })).sessionToken).delete('/me')
	await expect.poll(() => appleId.revokedTokens).toContain(`refresh-${sub}`)
})

test('deletes the account during an outage at Apple and revokes the token afterwards', async () => {
	const sub = randomUUID()
	const client = createHttpClient(server.url, (await signIn({ sub })).sessionToken)
	const listRetries = () =>
		server.dataSource.query(`SELECT id FROM pgboss.job WHERE name = 'revoke-apple-token' AND state = 'retry'`)
	await appleId.runDuringOutage(async () => {
		expect((await client.delete('/me')).status).toBe(204)
		await expect.poll(listRetries).toHaveLength(1)
	})
	await expect.poll(() => appleId.revokedTokens).toContain(`refresh-${sub}`)
})
