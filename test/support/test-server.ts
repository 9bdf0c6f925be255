import { randomUUID } from 'node:crypto'
import { DataSource } from 'typeorm'
import { afterAll, inject } from 'vitest'
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database.ts'
import { startDevServer } from '../../dev/dev-server.ts'
import { startInbox } from '../../dev/inbox.ts'
import { SessionsService } from '../../server/src/auth/sessions.service.ts'
import { createFixtures } from './fixtures.ts'

/** A clock that follows real time until a test sets it. */
function createTestClock() {
	let fixedTimeMs = null
	const now = () => new Date(fixedTimeMs ?? Date.now())
	return {
		now,
		setTime: time => void (fixedTimeMs = new Date(time).getTime()),
		advanceTime: milliseconds => void (fixedTimeMs = now().getTime() + milliseconds),
		resetTime: () => void (fixedTimeMs = null)
	}
}

/** Returns `{get, post, put, delete}`, each resolving to `{status, body, headers}`. A FormData body is sent as is. */
export function createHttpClient(baseUrl, sessionToken?) {
	const createMethod =
		method =>
		async (path, body?, headers = {}) => {
			const isJson = body !== undefined && !(body instanceof FormData)
			const response = await fetch(baseUrl + path, {
				method,
				body: isJson ? JSON.stringify(body) : body,
				headers: {
					...(isJson && { 'content-type': 'application/json' }),
					...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
					...headers
				}
			})
			const isJsonResponse = response.headers.get('content-type')?.includes('json')
			return {
				status: response.status,
				headers: response.headers,
				body: await (isJsonResponse ? response.json() : response.text())
			}
		}
	return {
		get: createMethod('GET'),
		post: createMethod('POST'),
		put: createMethod('PUT'),
		delete: createMethod('DELETE')
	}
}

/**
 * Starts the real server on its own database and loopback SMTP inbox. Await it at the top level of a test file;
 * everything is stopped after the file's tests.
 */
export async function startTestServer({ environment = {}, dependencies = {} } = {}) {
	const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `sahra_test_${randomUUID().slice(0, 8)}`)
	await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseName'))
	const inbox = await startInbox()
	const clock = createTestClock()
	const runningApps = new Set()

	/** Starts another server on the same database, as a second process would. */
	async function startInstance() {
		const app = await startDevServer(
			{ DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl, LOG_LEVEL: 'error', ...environment },
			{ clock, ...dependencies }
		)
		runningApps.add(app)
		const stop = async () => {
			runningApps.delete(app)
			await app.close()
		}
		return { app, url: await app.getUrl(), stop }
	}

	const { app, url, stop } = await startInstance()
	const fixtures = createFixtures(app)

	afterAll(async () => {
		await Promise.all([...runningApps].map(runningApp => runningApp.close()))
		await inbox.close()
		await dropDatabase(databaseUrl)
	})

	/** Returns an HTTP client with a new session for `userId`, plus `user`, `sessionToken` and `refreshToken`. */
	async function createSession(userId) {
		const session = await app.get(SessionsService).createSession({ userId, isNewUser: false }, {})
		return { ...session, ...createHttpClient(url, session.sessionToken) }
	}

	return {
		app,
		url,
		stop,
		databaseUrl,
		inbox,
		clock,
		fixtures,
		startInstance,
		createSession,
		dataSource: app.get(DataSource),
		anonymous: createHttpClient(url),
		/** Creates a user (English, Saudi Arabia, Free unless overridden) and signs them in. */
		createClient: async (userValues?) => createSession((await fixtures.createUser(userValues)).id),
		readSignInCode: address => inbox.listMessages(address)[0]?.text.match(/\d{6}/)?.[0]
	}
}
