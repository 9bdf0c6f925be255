import { randomUUID } from 'node:crypto'
import {
	convertEditToChange,
	EMPTY_LIBRARY_STATE,
	libraryEditSchema,
	mergeLibraryChange,
	titleSummarySchema
} from '@sahra/contract'
import { NETWORK_FAILURE_STATUS } from '../../app/src/services/api.ts'
import { addActionRoutes, addCatalogueRoutes, createError, createFakeCatalogue } from './fake-routes.ts'

/** The code that signs in any e-mail address. */
export const SIGN_IN_CODE = '123456'

const createNetworkError = () => createError(NETWORK_FAILURE_STATUS, '')

/** How a request behaves. Each behaviour receives a function that delivers the request and returns the response. */
export const BEHAVIOURS = {
	succeed: deliverRequest => deliverRequest(),
	dropRequest: () => {
		throw createNetworkError()
	},
	dropResponse: deliverRequest => {
		deliverRequest()
		throw createNetworkError()
	},
	duplicateRequest: deliverRequest => {
		deliverRequest()
		return deliverRequest()
	}
}

export const createRefusal =
	(status, message = 'Refused.', code?) =>
	() => {
		throw createError(status, message, code)
	}

/** Delays the request until `promise` resolves. */
export const createDelay = promise => deliverRequest => promise.then(deliverRequest)

/** An in-memory server for the API's main routes. `addRoute` adds others, and the rest respond 404. */
export function createFakeApi() {
	const catalogue = createFakeCatalogue()
	const usersByToken = new Map()
	const librariesByUserId = new Map()
	const routes = []
	let version = 0

	/** `handleRequest({user, id, params, body})` returns the response. `pattern` may contain one `:id`. */
	function addRoute(pattern, handleRequest) {
		routes.unshift({ expression: new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`), handleRequest })
	}

	function routeRequest(user, { method = 'GET', url, params = {}, body }) {
		if (!user && !url.startsWith('/auth/')) throw createError(401, 'Sign in to continue.')
		for (const { expression, handleRequest } of routes) {
			const match = expression.exec(`${method} ${url}`)
			if (match) return structuredClone(handleRequest({ user, id: match[1], params, body }))
		}
		throw createError(404, 'We could not find that.')
	}

	function createUser(values) {
		const profile = { id: randomUUID(), email: null, phone: null, displayName: '', language: 'en', country: 'SA' }
		const access = { tier: 'free', expertVerified: false, isEditor: false }
		const user = { ...profile, ...access, serviceIds: [], createdAt: new Date().toISOString(), ...values }
		librariesByUserId.set(user.id, new Map())
		return user
	}

	/** One value serves as both tokens. */
	function createSession(user, isNewUser = false) {
		const token = randomUUID()
		usersByToken.set(token, user)
		return { sessionToken: token, refreshToken: token, user: { ...user }, isNewUser }
	}

	function signInUser(email, { language, country }) {
		const existingUser = [...usersByToken.values()].find(user => user.email === email)
		return createSession(existingUser ?? createUser({ email, language, country }), !existingUser)
	}

	addRoute('POST /auth/email', ({ body }) => {
		if (body.code === undefined) return { expiresInSeconds: 600 }
		if (body.code !== SIGN_IN_CODE) throw createError(422, 'That code is not right.')
		return signInUser(body.email, body)
	})
	addRoute('POST /auth/apple', ({ body }) => signInUser(`${body.identityToken}@apple.example`, body))
	addRoute('POST /auth/refresh', ({ body }) => {
		if (!usersByToken.has(body.refreshToken)) throw createError(401, 'Sign in to continue.')
		return createSession(usersByToken.get(body.refreshToken))
	})

	addRoute('GET /me', ({ user }) => user)
	addRoute('PUT /me', ({ user, body }) => Object.assign(user, body))
	addRoute('DELETE /me', ({ user }) => {
		librariesByUserId.delete(user.id)
		for (const [token, tokenUser] of usersByToken) if (tokenUser === user) usersByToken.delete(token)
	})

	addCatalogueRoutes(addRoute, catalogue)
	addActionRoutes(addRoute, catalogue)

	addRoute('PUT /library/:id', ({ user, id, body }) => {
		const title = titleSummarySchema.parse(catalogue.requireTitle(id))
		const library = librariesByUserId.get(user.id)
		const emptyEntry = { ...EMPTY_LIBRARY_STATE, userId: user.id, titleId: id, source: 'app', title }
		const change = convertEditToChange(libraryEditSchema.parse(body))
		const entry = mergeLibraryChange(library.get(id)?.entry ?? emptyEntry, change)
		library.set(id, { entry, version: ++version })
		return entry
	})

	addRoute('GET /library', ({ user, params: { since, cursor, limit } }) => {
		const rows = [...librariesByUserId.get(user.id).values()]
			.filter(row => row.version > Number(cursor ?? since ?? 0))
			.sort((first, second) => first.version - second.version)
		const isLastPage = rows.length <= limit
		return {
			items: rows.slice(0, limit).map(row => row.entry),
			nextCursor: isLastPage ? null : String(rows[limit - 1].version),
			syncToken: isLastPage ? String(version) : null,
			isIncremental: since !== undefined
		}
	})

	return {
		addRoute,
		getEntry: (userId, titleId) => librariesByUserId.get(userId).get(titleId)?.entry,
		/** Handles `request` as if it came from another device of `account`. */
		sendRequest: (account, request) => routeRequest(usersByToken.get(account.sessionToken), request),

		createTitle: catalogue.createTitle,
		createReview: catalogue.createReview,
		/** Returns the SignInResult of a new account. */
		createAccount: (values?) => createSession(createUser(values)),

		/** Returns an ApiClient that authenticates with `tokenVault` and records its `requests`. */
		createClient(tokenVault) {
			const expiryListeners = []
			const requests = []
			let currentBehaviour = BEHAVIOURS.succeed
			return {
				requests,
				setBehaviour: behaviour => void (currentBehaviour = behaviour),
				expireSession: () => expiryListeners.forEach(listener => listener()),
				onSessionExpired: listener => void expiryListeners.push(listener),
				async sendRequest(request) {
					requests.push(request)
					const user = usersByToken.get((await tokenVault.readTokens())?.sessionToken)
					return currentBehaviour(() => routeRequest(user, request), request)
				}
			}
		}
	}
}
