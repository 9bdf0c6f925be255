import { once } from 'node:events'
import { createServer } from 'node:http'
import { afterAll, beforeEach, expect, test, vi } from 'vitest'
import { createHttpApiClient, NETWORK_FAILURE_STATUS } from '../../app/src/services'

const EXPIRED_TOKENS = { sessionToken: 'expired', refreshToken: 'refresh-1' }
const ROTATED_TOKENS = { sessionToken: 'valid', refreshToken: 'refresh-2' }
const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'Sign in to continue.' }

const sendJson = (response, status, body) =>
	response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))

let storedTokens, handleRefresh, handleRequest, onSessionExpired, api

const server = createServer((request, response) =>
	(request.url === '/auth/refresh' ? handleRefresh : handleRequest)(request, response)
)
await once(server.listen(0, '127.0.0.1'), 'listening')
afterAll(() => void server.close())

beforeEach(() => {
	storedTokens = EXPIRED_TOKENS
	handleRefresh = vi.fn((_request, response) => sendJson(response, 200, ROTATED_TOKENS))
	handleRequest = vi.fn((request, response) =>
		request.headers.authorization === 'Bearer valid'
			? sendJson(response, 200, { ok: true })
			: sendJson(response, 401, UNAUTHORIZED_BODY)
	)
	onSessionExpired = vi.fn()
	api = createHttpApiClient(`http://127.0.0.1:${server.address().port}`, {
		readTokens: async () => storedTokens,
		writeTokens: async tokens => void (storedTokens = tokens),
		clearTokens: async () => void (storedTokens = null)
	})
	api.onSessionExpired(onSessionExpired)
})

const requestMe = () => api.sendRequest({ url: '/me' })

test('concurrent 401s cause one refresh', async () => {
	const results = await Promise.all(Array.from({ length: 8 }, requestMe))
	expect(results).toEqual(Array(8).fill({ ok: true }))
	expect(handleRefresh).toHaveBeenCalledOnce()
	expect(storedTokens).toEqual(ROTATED_TOKENS)
})

test('a refused refresh ends the session', async () => {
	handleRefresh.mockImplementation((_request, response) => sendJson(response, 401, UNAUTHORIZED_BODY))
	await expect(requestMe()).rejects.toMatchObject({ failure: { status: 401 } })
	expect(onSessionExpired).toHaveBeenCalledOnce()
	expect(storedTokens).toBeNull()
})

test.for([
	['a lost response', request => request.socket.destroy()],
	['a server error', (_request, response) => sendJson(response, 503, { code: 'unavailable', message: '' })],
	['a proxy’s 401 page', (_request, response) => response.writeHead(401).end('Proxy login')],
	['a captive portal', (_request, response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<html>')]
])('%s during a refresh signs nobody out', async ([, failRefresh]) => {
	handleRefresh.mockImplementationOnce(failRefresh)
	await expect(requestMe()).rejects.toThrow('API request failed')
	expect(onSessionExpired).not.toHaveBeenCalled()
	expect(await requestMe()).toEqual({ ok: true })
})

test('a request is never repeated under an account that signed in meanwhile', async () => {
	const otherAccountTokens = { sessionToken: 'other', refreshToken: 'other-refresh' }
	handleRequest.mockImplementationOnce((_request, response) => {
		storedTokens = otherAccountTokens
		sendJson(response, 401, UNAUTHORIZED_BODY)
	})
	await requestMe()
	expect(handleRequest.mock.calls.map(([request]) => request.headers.authorization)).not.toContain('Bearer other')
	expect(storedTokens).toEqual(otherAccountTokens)
})

test('a dropped connection is reported as a network failure', async () => {
	handleRequest.mockImplementation(request => request.socket.destroy())
	await expect(requestMe()).rejects.toMatchObject({ failure: { status: NETWORK_FAILURE_STATUS } })
})
