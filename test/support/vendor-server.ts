import { generateKeyPairSync } from 'node:crypto'
import fastify from 'fastify'
import { afterAll } from 'vitest'
import { LOOPBACK_HOST } from '../../dev/inbox.ts'

export const BUNDLE_ID = 'app.sahra'

export function createKeyPair(type) {
	const keys = generateKeyPairSync(type, type === 'ec' ? { namedCurve: 'P-256' } : { modulusLength: 2048 })
	return { ...keys, privatePem: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }) }
}

export const getBearerToken = request => request.headers.authorization.replace('Bearer ', '')

/** Starts a loopback HTTP server that stands in for a vendor. It responds 503 during `runDuringOutage(operation)`. */
export async function startVendorServer(registerRoutes) {
	const server = fastify({ forceCloseConnections: true })
	let isDown = false
	server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
		Object.fromEntries(new URLSearchParams(body))
	)
	server.addHook('onRequest', async (_request, reply) => (isDown ? reply.code(503).send('Unavailable') : undefined))
	registerRoutes(server)
	const url = await server.listen({ host: LOOPBACK_HOST, port: 0 })
	afterAll(() => server.close())

	async function runDuringOutage(operation) {
		isDown = true
		try {
			return await operation()
		} finally {
			isDown = false
		}
	}

	return { url, runDuringOutage }
}
