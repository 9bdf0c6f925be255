import { randomUUID } from 'node:crypto'
import { errorBodySchema } from '@sahra/contract'
import { describe, expect, onTestFinished, test } from 'vitest'
import { createNoticeFixtures, getRiyadhTime } from '../support/notifications.ts'
import { listMutations } from '../support/route-mutations.ts'
import { createConsoleRequestFactories } from '../support/route-requests-console.ts'
import { createAppRequestFactories } from '../support/route-requests.ts'
import { listRoutes, sendRouteRequest } from '../support/route-table.ts'
import { startTestServer } from '../support/test-server.ts'
import { startAppleId } from '../support/vendor-apple-id.ts'

/** Every other route is for editors when it is under /console, and otherwise for any signed-in user. */
const ROUTE_NAMES_BY_ACCESS = {
	public: [
		'GET /health',
		'GET /auth/methods',
		'POST /auth/email',
		'POST /auth/phone',
		'POST /auth/apple',
		'POST /auth/refresh',
		'POST /billing/notifications/{store}',
		'GET /digest/titles/{id}',
		'GET /digest/unsubscribe/{userId}/{signature}',
		'POST /digest/unsubscribe/{userId}/{signature}',
		'POST /push/messages',
		'POST /push/receipts',
		'GET /images/{id}'
	],
	pro: ['GET /titles/{id}/breakdown', 'POST /journeys/{id}/swap', 'PUT /notification-prefs'],
	expert: ['GET /expert-profile', 'PUT /expert-profile', 'POST /expert-profile/verification', 'POST /expert-scores'],
	verifiedExpert: ['PUT /expert-scores/{id}/pin']
}

/** The routes whose valid request names a record that only its owner may use. */
const FOREIGN_RECORD_STATUSES = {
	'POST /billing/purchases': 409,
	'GET /imports/{id}': 404,
	'PUT /imports/unmatched/{id}': 404,
	'POST /journeys': 409,
	'GET /journeys/{id}': 404,
	'PUT /journeys/{id}/picks': 404,
	'POST /journeys/{id}/swap': 404,
	'DELETE /expert-scores/{id}': 404,
	'PUT /expert-scores/{id}/pin': 404,
	'DELETE /expert-scores/{id}/pin': 404,
	'GET /notices/{id}': 404
}
const PERSONAL_LIST_NAMES = ['GET /library', 'GET /imports/unmatched', 'GET /blocks', 'GET /notices']

const VERIFIED_EXPERT = { tier: 'expert', expertVerified: true, displayName: 'Test Expert' }
const EXPIRED_EXPERT = { ...VERIFIED_EXPERT, tierExpiresAt: new Date(0) }

const appleId = await startAppleId()
const server = await startTestServer({
	environment: { ...appleId.environment, SMS_GATEWAY_ADDRESS: '{number}@sms.example', CONSOLE_DIRECTORY: 'missing' }
})
const routes = await listRoutes(server)
const requestFactories = {
	...(await createAppRequestFactories(server, appleId)),
	...(await createConsoleRequestFactories(server))
}

const sendRequest = (route, request) => sendRouteRequest(server, route, request)
const createOwner = () => server.createClient({ ...VERIFIED_EXPERT, isEditor: true })
const listCases = (predicate = () => true) => routes.filter(predicate).map(route => [route.name, route])

/** The request to a paginated route asks for its second page. */
async function createValidRequest(route, client) {
	const request = { sessionToken: client.sessionToken, ...(await requestFactories[route.name]?.(client)) }
	if (!route.parameters.some(({ name }) => name === 'cursor')) return request
	const firstPage = await sendRequest(route, { ...request, query: { ...request.query, limit: 1 } })
	return { ...request, query: { ...request.query, cursor: firstPage.body.nextCursor } }
}

describe('OpenAPI', () => {
	test('lists every route of the router but its own', () => {
		const routeTree = server.app.getHttpAdapter().getInstance().printRoutes()
		expect(routeTree.match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)).toHaveLength(routes.length + 1)
	})

	test.each(listCases())('describes a valid request to %s', async (_name, route) => {
		const request = await createValidRequest(route, await createOwner())
		const listKeys = object => Object.keys(object ?? {}).toSorted()
		const listParameters = location => route.parameters.filter(item => item.in === location).map(item => item.name)

		expect(route.summary).toBeTruthy()
		expect(listParameters('path').toSorted()).toEqual(listKeys(request.params))
		expect(listParameters('query')).toEqual(expect.arrayContaining(listKeys(request.query)))
		expect(listKeys(route.jsonSchema?.properties)).toEqual(listKeys(request.body))
		expect(listKeys(route.formSchema?.properties)).toEqual(request.file ? [request.file.field] : [])
		const { status, text } = await sendRequest(route, request)
		expect(status, text).toBeOneOf(request.expectedStatus ? [request.expectedStatus] : [200, 204])
	})
})

describe('access', () => {
	test('each route has its intended access level', () => {
		const getExpectedAccess = ({ name, path }) =>
			Object.keys(ROUTE_NAMES_BY_ACCESS).find(access => ROUTE_NAMES_BY_ACCESS[access].includes(name)) ??
			(path.startsWith('/console/') ? 'editor' : 'user')
		expect(routes.filter(route => route.access !== getExpectedAccess(route)).map(route => route.name)).toEqual([])
	})

	test.each(listCases(route => route.access !== 'public'))(
		'%s is a 401 without a valid token',
		async (_name, route) => {
			for (const sessionToken of [undefined, 'unknown-token']) {
				const response = await sendRequest(route, { sessionToken })
				expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } })
			}
		}
	)

	test.each([
		['pro', 'a Free editor', { isEditor: true }, 'tier_required'],
		['pro', 'an expired Expert', EXPIRED_EXPERT, 'tier_required'],
		['expert', 'a Pro user', { tier: 'pro' }, 'tier_required'],
		['verifiedExpert', 'an expired Expert', EXPIRED_EXPERT, 'tier_required'],
		['verifiedExpert', 'an unverified Expert', { tier: 'expert' }, 'verification_required'],
		['editor', 'a verified Expert', VERIFIED_EXPERT, 'editor_required']
	])('every %s route is a 403 for %s', async (access, _description, userValues, code) => {
		const { sessionToken } = await server.createClient(userValues)
		for (const route of routes.filter(candidate => candidate.access === access)) {
			expect(await sendRequest(route, { sessionToken }), route.name).toMatchObject({ status: 403, body: { code } })
		}
	})
})

describe(`a request with another user's ids`, async () => {
	const tables = await server.dataSource.query(
		`SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'`
	)
	// Submitting a purchase rechecks it with its store, whoever submits it.
	const ownedRowSql = `to_jsonb(owned) - 'check_number' - 'next_check_at'`
	const userRowsQuery = [
		'SELECT to_jsonb(users) FROM users WHERE id = $1',
		...tables.map(table => `SELECT ${ownedRowSql} FROM ${table.table_name} AS owned WHERE user_id = $1`)
	].join(' UNION ALL ')
	const listUserRows = ({ user }) => server.dataSource.query(userRowsQuery, [user.id])

	async function createForeignRequest(route) {
		const owner = await createOwner()
		const { sessionToken } = await server.createClient(VERIFIED_EXPERT)
		return { owner, request: { ...(await createValidRequest(route, owner)), sessionToken } }
	}

	test.each(listCases(route => route.access !== 'public' && route.access !== 'editor'))(
		'to %s neither reveals nor changes their data',
		async (_name, route) => {
			const { owner, request } = await createForeignRequest(route)
			const rowsBefore = await listUserRows(owner)
			const { status, text } = await sendRequest(route, request)
			expect(status).toBeOneOf([FOREIGN_RECORD_STATUSES[route.name] ?? [200, 204]].flat())
			expect(text).not.toMatch(new RegExp(`${owner.user.id}|${owner.user.email}`))
			expect(await listUserRows(owner)).toEqual(expect.arrayContaining(rowsBefore))
		}
	)

	test.each(listCases(route => PERSONAL_LIST_NAMES.includes(route.name)))(
		'to %s lists nothing after their cursor',
		async (_name, route) => {
			const { request } = await createForeignRequest(route)
			expect((await sendRequest(route, request)).body.items).toEqual([])
		}
	)

	test('to register their device token receives none of their notices', async () => {
		server.clock.setTime(getRiyadhTime(12).toJSDate())
		onTestFinished(server.clock.resetTime)
		const [owner, otherClient] = [await createOwner(), await createOwner()]
		const device = { token: randomUUID() }
		const listMessages = async () => (await server.anonymous.post('/push/messages', device)).body.items
		await owner.put('/push/device', device)
		await createNoticeFixtures(server).createNotice(owner)
		expect(await listMessages()).not.toEqual([])

		await otherClient.put('/push/device', device)
		expect(await listMessages()).toEqual([])
	})
})

describe('malformed input', () => {
	const isClearRejection = ({ status, body }) =>
		status >= 400 && status < 500 && errorBodySchema.strict().safeParse(body).success

	test.concurrent.each(listCases())('to %s is a 4xx with a code and a message', async (_name, route) => {
		let client = await createOwner()
		let validRequest = await createValidRequest(route, client)
		const failures = []
		for (const { label, isInvalid, apply } of listMutations(route, validRequest)) {
			const response = await sendRequest(route, apply(validRequest))
			const isAccepted = response.status < 300
			if (isAccepted ? isInvalid : !isClearRejection(response)) {
				failures.push(`${label}: ${response.status} ${response.text.slice(0, 100)}`)
			}
			// An accepted write can consume a code, a version, a unique key or the session.
			if (isAccepted && route.method !== 'GET') {
				if (route.access !== 'editor') client = await createOwner()
				validRequest = await createValidRequest(route, client)
			}
		}
		expect(failures).toEqual([])
	})
})
