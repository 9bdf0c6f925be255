import { randomUUID } from 'node:crypto'
import { convertEditToChange, EMPTY_LIBRARY_STATE, libraryEditSchema, mergeLibraryChange } from '@sahra/contract'
import { ApiRequestError, NETWORK_FAILURE_STATUS } from '../../app/src/services/api.ts'

const createError = (status, message) => new ApiRequestError({ status, code: `status_${status}`, message })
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
	(status, message = 'Refused.') =>
	() => {
		throw createError(status, message)
	}

/** Delays the request until `promise` resolves. */
export const createDelay = promise => deliverRequest => promise.then(deliverRequest)

/** An in-memory server for the account and library routes. `addRoute` adds others, and the rest respond 404. */
export function createFakeApi() {
	const titles = new Map()
	const librariesByUserId = new Map()
	const routes = []
	let version = 0

	/** `handleRequest({user, id, params, body})` returns the response. `pattern` may contain one `:id`. */
	function addRoute(pattern, handleRequest) {
		routes.unshift({ expression: new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`), handleRequest })
	}

	function routeRequest(user, { method = 'GET', url, params = {}, body }) {
		if (!user) throw createError(401, 'Sign in to continue.')
		for (const { expression, handleRequest } of routes) {
			const match = expression.exec(`${method} ${url}`)
			if (match) return structuredClone(handleRequest({ user, id: match[1], params, body }))
		}
		throw createError(404, 'We could not find that.')
	}

	addRoute('GET /me', ({ user }) => user)
	addRoute('PUT /me', ({ user, body }) => Object.assign(user, body))

	addRoute('PUT /library/:id', ({ user, id, body }) => {
		if (!titles.has(id)) throw createError(404, 'We could not find that.')
		const library = librariesByUserId.get(user.id)
		const emptyEntry = { ...EMPTY_LIBRARY_STATE, userId: user.id, titleId: id, source: 'app', title: titles.get(id) }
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

	const usersByToken = new Map()

	return {
		addRoute,
		getEntry: (userId, titleId) => librariesByUserId.get(userId).get(titleId)?.entry,
		/** Handles `request` as if it came from another device of `account`. */
		sendRequest: (account, request) => routeRequest(usersByToken.get(account.sessionToken), request),

		createTitle(values?) {
			const id = String(titles.size + 1)
			const defaults = { type: 'movie', titleAr: '', titleEn: `Film ${id}`, year: 2000, genres: [], tone: [] }
			titles.set(id, { id, ...defaults, posterUrl: null, appRating: null, services: [], ...values })
			return titles.get(id)
		},

		/** Returns the SignInResult of a new account. */
		createAccount(values?) {
			const profile = { id: randomUUID(), email: null, phone: null, displayName: '', language: 'en', country: 'SA' }
			const access = { tier: 'free', expertVerified: false, isEditor: false }
			const user = { ...profile, ...access, serviceIds: [], createdAt: new Date().toISOString(), ...values }
			const sessionToken = randomUUID()
			usersByToken.set(sessionToken, { ...user })
			librariesByUserId.set(user.id, new Map())
			return { sessionToken, refreshToken: randomUUID(), user, isNewUser: false }
		},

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
