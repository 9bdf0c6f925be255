import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { afterAll, afterEach } from 'vitest'
import { NETWORK_FAILURE_STATUS } from '../../app/src/services/api.ts'
import { LOOPBACK_HOST } from '../../dev/inbox.ts'
import { BEHAVIOURS } from './fake-api.ts'

const sendJson = (response, status, body) =>
	response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))

/**
 * Serves `fakeApi` on loopback, so that the app reaches it through its real HTTP client.
 * Await it at the top level of a test file. `requests` and the behaviours are cleared after each test.
 */
export async function serveFakeApi(fakeApi) {
	const behavioursByPath = new Map()
	const requests = []

	const server = createServer(async (httpRequest, response) => {
		const { method, headers } = httpRequest
		const { pathname, searchParams } = new URL(httpRequest.url, `http://${LOOPBACK_HOST}`)
		const body = headers['content-type'] === 'application/json' ? await json(httpRequest) : undefined
		const request = { method, url: pathname, params: Object.fromEntries(searchParams), body }
		const account = { sessionToken: headers.authorization?.replace('Bearer ', '') }
		const behaviour = behavioursByPath.get(pathname) ?? BEHAVIOURS.succeed
		requests.push(request)
		try {
			sendJson(response, 200, await behaviour(() => fakeApi.sendRequest(account, request), request))
		} catch (error) {
			if (!error.failure) throw error
			if (error.failure.status === NETWORK_FAILURE_STATUS) response.destroy()
			else sendJson(response, error.failure.status, error.failure)
		}
	})
	await once(server.listen(0, LOOPBACK_HOST), 'listening')

	afterEach(() => {
		behavioursByPath.clear()
		requests.splice(0)
	})
	afterAll(() => server.close().closeAllConnections())

	return {
		url: `http://${LOOPBACK_HOST}:${server.address().port}`,
		requests,
		setBehaviour: (path, behaviour) => void behavioursByPath.set(path, behaviour)
	}
}
