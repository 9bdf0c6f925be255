import { afterEach, describe, expect, test } from 'vitest'
import { REFRESH_TOKEN_TTL_MS, SESSION_TOKEN_TTL_MS } from '../../server/src/auth/sessions.service.ts'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { createHttpClient, startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
afterEach(server.clock.resetTime)

const requestCode = async email => {
	await server.anonymous.post('/auth/email', { email })
	return server.readSignInCode(email)
}
const submitCode = (email, code, locale = {}) => server.anonymous.post('/auth/email', { email, code, ...locale })
const getWrongCode = code => (code === '000000' ? '000001' : '000000')
const refreshSession = refreshToken => server.anonymous.post('/auth/refresh', { refreshToken })

describe('e-mail sign-in', () => {
	test('creates an account with the onboarding language and country', async () => {
		const code = await requestCode('new@example.com')
		const { body } = await submitCode('new@example.com', code, { language: 'ar', country: 'JO' })
		const me = await createHttpClient(server.url, body.sessionToken).get('/me')
		expect(body.isNewUser).toBe(true)
		expect(me.body).toEqual(body.user)
		expect(me.body).toMatchObject({ email: 'new@example.com', language: 'ar', country: 'JO', tier: 'free' })
	})

	test('finds the existing account regardless of letter case', async () => {
		const user = await server.fixtures.createUser({ email: 'known@example.com' })
		const { body } = await submitCode(' Known@Example.com ', await requestCode('KNOWN@example.com'))
		expect(body).toMatchObject({ isNewUser: false, user: { id: user.id } })
	})

	test('accepts a code typed in Arabic-Indic digits', async () => {
		const code = await requestCode('digits@example.com')
		const arabicCode = code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
		expect((await submitCode('digits@example.com', arabicCode)).status).toBe(200)
	})

	test('stores neither the code nor the address in plain text', async () => {
		const code = await requestCode('hashed@example.com')
		const storedRows = JSON.stringify(await server.dataSource.query('SELECT * FROM sign_in_codes, rate_limits'))
		expect(storedRows).not.toMatch(new RegExp(`${code}|hashed@`))
	})

	test('accepts a code once under concurrent submissions', async () => {
		const code = await requestCode('once@example.com')
		const responses = await Promise.all([1, 2, 3].map(() => submitCode('once@example.com', code)))
		expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422])
	})

	test('rejects a code after ten minutes', async () => {
		const code = await requestCode('late@example.com')
		server.clock.advanceTime(10 * 60_000)
		expect((await submitCode('late@example.com', code)).body.code).toBe('invalid_code')
	})

	test('rejects the correct code after five wrong attempts', async () => {
		const code = await requestCode('attempts@example.com')
		for (let attempt = 0; attempt < 5; attempt++) await submitCode('attempts@example.com', getWrongCode(code))
		expect((await submitCode('attempts@example.com', code)).status).toBe(422)
	})

	test('limits sends per address across two servers', async () => {
		const secondServer = createHttpClient((await server.startInstance()).url)
		for (let send = 0; send < 5; send++) await requestCode('limit@example.com')
		expect((await secondServer.post('/auth/email', { email: 'limit@example.com' })).status).toBe(429)
	})

	test('serves many addresses behind one IP address', async () => {
		const emails = Array.from({ length: 60 }, (_value, index) => `carrier${index}@example.com`)
		expect(await Promise.all(emails.map(requestCode))).not.toContain(undefined)
	})
})

describe('sessions', () => {
	test('an expired session token is replaced by a refresh', async () => {
		const client = await server.createClient()
		server.clock.advanceTime(SESSION_TOKEN_TTL_MS)
		expect((await client.get('/me')).status).toBe(401)
		const { body } = await refreshSession(client.refreshToken)
		expect((await createHttpClient(server.url, body.sessionToken).get('/me')).status).toBe(200)
	})

	test('a refresh repeated after a lost response returns the same tokens', async () => {
		const { refreshToken } = await server.createClient()
		const lostResponse = await refreshSession(refreshToken)
		expect(await refreshSession(refreshToken)).toMatchObject({ status: 200, body: lostResponse.body })
	})

	test('a refresh token is rejected once its successor has been used', async () => {
		const { refreshToken } = await server.createClient()
		const { body } = await refreshSession(refreshToken)
		await createHttpClient(server.url, body.sessionToken).get('/me')
		expect((await refreshSession(refreshToken)).status).toBe(401)
	})

	test('signing out invalidates both tokens', async () => {
		const client = await server.createClient()
		await client.post('/auth/sign-out')
		expect((await client.get('/me')).status).toBe(401)
		expect((await refreshSession(client.refreshToken)).status).toBe(401)
	})

	test('the cleanup job deletes expired codes, counters and sessions', async () => {
		await requestCode('cleanup@example.com')
		await server.createClient()
		server.clock.advanceTime(2 * REFRESH_TOKEN_TTL_MS)
		await server.app.get(JobsService).runCleanups()
		const rows = await server.dataSource.query(
			'SELECT 1 FROM sessions UNION SELECT 1 FROM sign_in_codes UNION SELECT 1 FROM rate_limits'
		)
		expect(rows).toEqual([])
	})
})
