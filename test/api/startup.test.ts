import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { request } from 'node:http'
import { createServer } from 'node:net'
import { json } from 'node:stream/consumers'
import { describe, expect, inject, onTestFinished, test } from 'vitest'
import { DEV_ENVIRONMENT, startDevServer } from '../../dev/dev-server.ts'
import { runWithDatabase } from '../../server/src/database/data-source.ts'
import { parseEnvironment, settingsSchema } from '../../server/src/settings/settings.ts'
import { startDatabaseRelay } from '../support/database-relay.ts'
import { spawnServerProcess } from '../support/server-process.ts'
import { createTemporaryDatabase } from '../support/temporary-database.ts'
import { createHttpClient, startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const ENVIRONMENT = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.inbox.smtpUrl }

function spawnProcess(overrides?) {
	const serverProcess = spawnServerProcess({ ...ENVIRONMENT, ...overrides })
	onTestFinished(() => void serverProcess.sendSignal('SIGKILL'))
	return serverProcess
}

async function startProcess(overrides?) {
	const serverProcess = spawnProcess(overrides)
	const [, url] = await serverProcess.waitForLog(/Listening on (http:[^"]+)/)
	return { ...serverProcess, url }
}

function createExportForm() {
	const form = new FormData()
	form.append('files', new Blob(['Name,Year\nTheeb,2014\n']), 'watched.csv')
	return form
}

/** Returns the port of a loopback listener that closes every connection. */
async function occupyPort() {
	const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1')
	await once(listener, 'listening')
	onTestFinished(() => void listener.close())
	return listener.address().port
}

describe('a failed start exits with code 1 and one line', () => {
	test('for a missing secret', async () => {
		expect(await spawnProcess({ AUTH_SECRET: '' }).exit).toEqual({
			exitCode: 1,
			errorOutput: 'Invalid settings: AUTH_SECRET is not set\n'
		})
	})

	test('for an unreachable database, without its password', async () => {
		const address = `127.0.0.1:${await occupyPort()}/sahra`
		const { exitCode, errorOutput } = await spawnProcess({ DATABASE_URL: `postgres://sahra:s3cret@${address}` }).exit
		expect(exitCode).toBe(1)
		expect(errorOutput).toMatch(new RegExp(`^Cannot connect to PostgreSQL at ${address} .* Check DATABASE_URL.\n$`))
		expect(errorOutput).not.toContain('s3cret')
	})

	test('for pending migrations', async () => {
		expect(await spawnProcess({ DATABASE_URL: await createTemporaryDatabase() }).exit).toEqual({
			exitCode: 1,
			errorOutput: 'The database has pending migrations. Run: npm run migrate\n'
		})
	})

	test('for a port in use', async () => {
		const port = await occupyPort()
		expect(await spawnProcess({ PORT: String(port) }).exit).toEqual({
			exitCode: 1,
			errorOutput: `Cannot listen on 127.0.0.1:${port} (the port is in use). Check HOST and PORT.\n`
		})
	})
})

describe('settings', () => {
	const parseSettings = overrides =>
		parseEnvironment(settingsSchema, { ...DEV_ENVIRONMENT, ...ENVIRONMENT, ...overrides })

	test.each(['true', 'proxy.example.com', '10.0.0.0/33', '0.0.0.0/0', 'loopback,'])(
		'reject TRUSTED_PROXIES=%s',
		value => expect(() => parseSettings({ TRUSTED_PROXIES: value })).toThrow(/^Invalid settings: TRUSTED_PROXIES must/)
	)

	test('accept addresses, ranges and named ranges in TRUSTED_PROXIES', () => {
		const { TRUSTED_PROXIES } = parseSettings({ TRUSTED_PROXIES: 'loopback, 192.0.2.1,2001:db8::/32' })
		expect(TRUSTED_PROXIES).toEqual(['loopback', '192.0.2.1', '2001:db8::/32'])
	})

	test('are all listed in .env.example', async () => {
		const names = (await readFile('.env.example', 'utf8')).match(/(?<=^(# )?)[A-Z_]+(?==)/gm)
		expect(names.toSorted()).toEqual(Object.keys(settingsSchema.shape).toSorted())
	})
})

test('the log is JSON without codes, tokens, addresses or search text', async () => {
	const { url, logLines, waitForLog } = await startProcess()
	const anonymous = createHttpClient(url)
	const email = 'layla@example.com'
	await anonymous.post('/auth/email', { email }, { 'x-forwarded-for': '192.0.2.7' })
	const code = server.readSignInCode(email)
	const { sessionToken, refreshToken } = (await anonymous.post('/auth/email', { email, code })).body
	await createHttpClient(url, sessionToken).get('/search?q=wadjda')
	// A failed query carries its parameters and the rejected row, both of which hold the address.
	await server.dataSource.query(`ALTER TABLE users ADD CHECK (display_name <> 'rejected')`)
	await createHttpClient(url, sessionToken).put('/me', { displayName: 'rejected' })
	await waitForLog(/"status":500/)

	const log = JSON.stringify(logLines.map(line => ({ ...JSON.parse(line), time: null, pid: null })))
	const secrets = [DEV_ENVIRONMENT.AUTH_SECRET, server.databaseUrl, code, sessionToken, refreshToken]
	expect([...secrets, email, '192.0.2.7', 'wadjda'].filter(value => log.includes(value))).toEqual([])
})

test('SIGTERM lets an upload in flight finish and enqueue its job, then exits with code 0', async () => {
	const { url, exit, sendSignal, waitForLog } = await startProcess()
	const client = await server.createClient()
	const encodedForm = new Response(createExportForm())
	const upload = request(`${url}/imports`, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${client.sessionToken}`,
			'content-type': encodedForm.headers.get('content-type'),
			expect: '100-continue'
		}
	})
	await once(upload, 'continue')

	sendSignal('SIGTERM')
	await waitForLog(/Job workers stopped/)
	upload.end(await encodedForm.text())
	const [response] = await once(upload, 'response')
	const importJob = await json(response)

	expect(await exit).toEqual({ exitCode: 0, errorOutput: '' })
	await expect.poll(async () => (await client.get(`/imports/${importJob.id}`)).body.state).toBe('done')
})

test('the server survives a database outage that interrupts a job', async () => {
	const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseName'))
	const relay = await startDatabaseRelay(databaseUrl)
	const { url, waitForLog } = await startProcess({ DATABASE_URL: relay.databaseUrl })
	const getHealthStatus = async () => (await createHttpClient(url).get('/health')).status

	// A new title starts the rematch job, which then waits for the locked table.
	await runWithDatabase(databaseUrl, dataSource =>
		dataSource.transaction(async manager => {
			await manager.query('LOCK letterboxd_unmatched_items')
			await dataSource.query(`INSERT INTO titles (type, title_en) VALUES ('movie', 'Theeb')`)
			const listBlockedSessions = () =>
				manager.query('SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))')
			await expect.poll(listBlockedSessions).not.toEqual([])
			relay.setAvailable(false)
		})
	)
	await waitForLog(/"context":"jobs","err"/)
	expect(await getHealthStatus()).toBe(503)

	relay.setAvailable(true)
	await expect.poll(getHealthStatus).toBe(200)
})

test('several servers start at once on a database that no server has used', async () => {
	const environment = { ...ENVIRONMENT, DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseName')) }
	const results = await Promise.allSettled([1, 2, 3].map(() => startDevServer(environment)))
	await Promise.all(results.map(result => result.value?.close()))
	expect(results.flatMap(result => result.reason ?? [])).toEqual([])
})
