import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { Logger } from '@nestjs/common'
import { MAX_IMAGE_BYTES, MAX_LETTERBOXD_UPLOAD_BYTES } from '@sahra/contract'
import { noop } from 'es-toolkit/function'
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { REFRESH_TOKEN_TTL_MS } from '../../server/src/auth/sessions.service.ts'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { createFileBody } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const unproxiedServer = await startTestServer({ environment: { TRUSTED_PROXIES: '192.0.2.1' } })
afterEach(server.clock.resetTime)

const countRows = async table => (await server.dataSource.query(`SELECT count(*)::int FROM ${table}`))[0].count

const requestCode = ({ anonymous }, forwardedFor = '198.51.100.1', email = `${randomUUID()}@example.com`) =>
	anonymous.post('/auth/email', { email }, { 'x-forwarded-for': forwardedFor })

describe('headers', () => {
	test.each(['/health', '/me', '/unknown', '/digest/titles/1'])('GET %s has the security headers', async path => {
		const { headers } = await server.anonymous.get(path)
		expect(Object.fromEntries(headers)).toMatchObject({
			'strict-transport-security': expect.stringContaining('max-age=31536000'),
			'content-security-policy': expect.stringContaining(`default-src 'self'`),
			'x-content-type-options': 'nosniff',
			'x-frame-options': 'SAMEORIGIN',
			'referrer-policy': 'no-referrer'
		})
	})

	test('a JSON Content-Type without a body is ignored', async () => {
		const [client, critic] = [await server.createClient(), await server.fixtures.createCritic()]
		const response = await client.put(`/follows/${critic.id}`, undefined, { 'content-type': 'application/json' })
		expect(response.status).toBe(204)
	})

	test('another origin is not allowed to read the API', async () => {
		const { headers } = await server.anonymous.get('/health', undefined, { origin: 'https://other.example' })
		expect(headers.has('access-control-allow-origin')).toBe(false)
	})
})

describe('body limits', () => {
	const sendPadding = kilobytes =>
		server.anonymous.post('/push/messages', { token: randomUUID(), padding: 'x'.repeat(kilobytes * 1024) })

	test('a JSON body under 256 KB is read', async () => {
		expect((await sendPadding(255)).status).toBe(200)
	})

	test('a JSON body over 256 KB is a 413', async () => {
		expect(await sendPadding(256)).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
	})

	test('a file over the limit of its route is a 413', async () => {
		const editor = await server.createClient({ isEditor: true })
		const response = await editor.post('/console/api/images/poster', createFileBody(Buffer.alloc(MAX_IMAGE_BYTES + 1)))
		expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
	})
})

describe('uploads in flight', () => {
	const getUploadErrorCode = async client => (await client.post('/imports', new FormData())).body.code

	/** Starts uploads that declare the maximum size and stall inside their file. Waits for the first response. */
	async function stallUploads(client, count) {
		const headers = {
			authorization: `Bearer ${client.sessionToken}`,
			'content-type': 'multipart/form-data; boundary=BOUNDARY',
			'content-length': MAX_LETTERBOXD_UPLOAD_BYTES
		}
		const uploads = Array.from({ length: count }, () => request(`${server.url}/imports`, { method: 'POST', headers }))
		for (const upload of uploads) {
			upload.on('error', noop)
			upload.write(
				'--BOUNDARY\r\nContent-Disposition: form-data; name="files"; filename="watched.csv"\r\n\r\nName,Year'
			)
		}
		const abortUploads = () => uploads.forEach(upload => upload.destroy())
		onTestFinished(abortUploads)
		const [rejection] = await Promise.race(uploads.map(upload => once(upload, 'response')))
		return { abortUploads, rejection }
	}

	test('are limited to three of the maximum size', async () => {
		const { rejection } = await stallUploads(await server.createClient(), 4)
		expect(rejection.statusCode).toBe(429)
	})

	test('log no server error when their client disconnects', async () => {
		const logError = vi.spyOn(Logger.prototype, 'error')
		onTestFinished(() => logError.mockRestore())
		const client = await server.createClient()
		const { abortUploads } = await stallUploads(client, 4)
		abortUploads()
		await expect.poll(() => getUploadErrorCode(client)).toBe('no_export_files')
		expect(logError).not.toHaveBeenCalled()
	})

	test('stop counting when their client disconnects', async () => {
		const client = await server.createClient()
		const { abortUploads } = await stallUploads(client, 4)
		abortUploads()
		await expect.poll(() => getUploadErrorCode(client)).toBe('no_export_files')
	})
})

describe('the limit per IP address', () => {
	async function exhaustLimit(targetServer, forwardedFor) {
		await requestCode(targetServer, forwardedFor)
		await targetServer.dataSource.query('UPDATE rate_limits SET count = 1000000')
	}
	afterEach(() => server.dataSource.query('DELETE FROM rate_limits'))

	test('is separate for each client of a trusted proxy', async () => {
		await exhaustLimit(server, '203.0.113.1')
		expect((await requestCode(server, '203.0.113.2')).status).toBe(200)
	})

	test('ignores an address that the client prepends to X-Forwarded-For', async () => {
		await exhaustLimit(server, '203.0.113.1')
		expect((await requestCode(server, '203.0.113.2, 203.0.113.1')).status).toBe(429)
	})

	test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
		await exhaustLimit(unproxiedServer, '203.0.113.1')
		expect((await requestCode(unproxiedServer, '203.0.113.2')).status).toBe(429)
	})

	test('stops a client from using up the limit of an e-mail address', async () => {
		await exhaustLimit(server, '203.0.113.1')
		for (let count = 0; count < 6; count++) await requestCode(server, '203.0.113.1', 'layla@example.com')
		expect((await requestCode(server, '203.0.113.2', 'layla@example.com')).status).toBe(200)
	})
})

describe.each(['sign_in_codes', 'rate_limits', 'sessions'])('the cleanup of %s', table => {
	async function runCleanupAfter(milliseconds) {
		await requestCode(server)
		await server.createClient()
		server.clock.advanceTime(milliseconds)
		await server.app.get(JobsService).runCleanups()
	}

	test('keeps current rows', async () => {
		await runCleanupAfter(0)
		expect(await countRows(table)).toBeGreaterThan(0)
	})

	test('deletes expired rows', async () => {
		await runCleanupAfter(REFRESH_TOKEN_TTL_MS)
		expect(await countRows(table)).toBe(0)
	})
})
