import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { afterAll, describe, expect, test } from 'vitest'
import { createEditor } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'sahra-console-'))
await mkdir(path.join(consoleDirectory, 'assets'))
await writeFile(path.join(consoleDirectory, 'index.html'), '<meta nonce="CSP_NONCE">')
await writeFile(path.join(consoleDirectory, 'assets/index.js'), '')
afterAll(() => rm(consoleDirectory, { recursive: true }))

const server = await startTestServer({ environment: { CONSOLE_DIRECTORY: consoleDirectory } })
const { body: openApi } = await server.anonymous.get('/openapi.json')
const consoleRoutes = Object.entries(openApi.paths)
	.filter(([routePath]) => routePath.startsWith('/console'))
	.flatMap(([routePath, operations]) =>
		Object.keys(operations).map(method => ({ method, url: routePath.replace(/\{\w+\}/, '1') }))
	)

/** Lists the console routes that answer `client` with any error code other than `expectedCode`. */
async function listUnexpectedRoutes(client, expectedCode) {
	const responses = await Promise.all(consoleRoutes.map(({ method, url }) => client[method](url)))
	return consoleRoutes.filter((_route, index) => responses[index].body.code !== expectedCode)
}

const runEditorCommand = (...commandArguments) =>
	promisify(execFile)('npm', ['run', '--silent', 'editor', '--', ...commandArguments], {
		env: { ...process.env, DATABASE_URL: server.databaseUrl }
	})

test('a new database has no editor', async () => {
	expect(await server.dataSource.query('SELECT FROM users WHERE is_editor')).toEqual([])
})

describe('the console route table', () => {
	test('includes the generated routes', () => {
		expect(consoleRoutes).toContainEqual({ method: 'delete', url: '/console/api/reviews/1' })
	})

	test('refuses a request without a token on every route', async () => {
		expect(await listUnexpectedRoutes(server.anonymous, 'unauthorized')).toEqual([])
	})

	test.for([{ tier: 'free' }, { tier: 'pro' }, { tier: 'expert', expertVerified: true }])(
		'refuses a $tier user on every route',
		async userValues => {
			expect(await listUnexpectedRoutes(await server.createClient(userValues), 'editor_required')).toEqual([])
		}
	)

	test('answers an empty request from an editor without a server error on every route', async () => {
		const { client } = await createEditor(server)
		const responses = await Promise.all(consoleRoutes.map(({ method, url }) => client[method](url)))
		expect(consoleRoutes.filter((_route, index) => responses[index].status >= 500)).toEqual([])
	})
})

describe('npm run editor', () => {
	test('grant creates an account that signs in as an editor', async () => {
		const email = 'granted@example.com'
		await runEditorCommand('grant', 'Granted@Example.com')
		await server.anonymous.post('/auth/email', { email })
		const { body } = await server.anonymous.post('/auth/email', { email, code: server.readSignInCode(email) })
		expect(body.user.isEditor).toBe(true)
	})

	test('revoke takes effect in an open session', async () => {
		const editor = await createEditor(server)
		await runEditorCommand('revoke', editor.client.user.email)
		expect((await editor.get('titles')).status).toBe(403)
	})

	test('revoke fails for an address that is not an editor', async () => {
		await expect(runEditorCommand('revoke', 'typo@example.com')).rejects.toThrow('typo@example.com is not an editor')
	})
})

describe('the built console', () => {
	test('is served with a policy whose nonce is in the page', async () => {
		const { body, headers } = await server.anonymous.get('/console')
		const [, nonce] = body.match(/nonce="(.+)"/)
		expect(headers.get('content-security-policy')).toContain(
			`default-src 'none'; script-src 'self'; style-src 'self' 'nonce-${nonce}';`
		)
	})

	test('has immutable assets', async () => {
		const { headers } = await server.anonymous.get('/console/assets/index.js')
		expect(headers.get('cache-control')).toContain('immutable')
	})
})
