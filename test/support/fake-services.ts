import { createPollingPush } from '../../app/src/services/push.ts'
import { createBillingClient } from '../../app/src/services/subscriptions.ts'

const TOKENS_KEY = 'keychain:tokens'
const DENIED_NOTIFICATIONS = {
	getPermission: async () => 'denied',
	requestPermission: async () => 'denied',
	removeMessages: async () => undefined,
	onMessagePress: () => () => undefined
}

function createMemoryStorage(rows) {
	return {
		getItem: async key => rows.get(key) ?? null,
		setItem: async (key, value) => void rows.set(key, value),
		removeItem: async key => void rows.delete(key),
		getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
		setMany: async entries => Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
		removeMany: async keys => keys.forEach(key => rows.delete(key)),
		getAllKeys: async () => [...rows.keys()],
		clear: async () => rows.clear()
	}
}

/**
 * The services that the store needs, in memory, for one run of the app against `fakeApi`.
 * To restart the app, pass a copy of the previous run's `storedRows`.
 */
export function createFakeServices(fakeApi, storedRows = new Map()) {
	const connectivityListeners = []
	const capturedErrors = []
	const tokenVault = {
		readTokens: async () => storedRows.get(TOKENS_KEY) ?? null,
		writeTokens: async tokens => void storedRows.set(TOKENS_KEY, tokens),
		clearTokens: async () => void storedRows.delete(TOKENS_KEY)
	}
	const storage = createMemoryStorage(storedRows)
	const api = fakeApi.createClient(tokenVault)

	return {
		storedRows,
		capturedErrors,
		api,
		tokenVault,
		storage,
		network: {
			onConnectivityChange: listener => void connectivityListeners.push(listener),
			setOnline: isOnline => connectivityListeners.forEach(listener => listener(isOnline))
		},
		device: {
			getLocale: () => ({ languageCode: 'en', countryCode: 'SA' }),
			hideSplashScreen: () => undefined,
			onForeground: () => undefined
		},
		push: createPollingPush(api, storage, DENIED_NOTIFICATIONS),
		subscriptions: { ...createBillingClient(api, 'apple'), submitUnfinishedPurchases: async () => undefined },
		crashReporter: { setUserId: () => undefined, captureError: error => void capturedErrors.push(error) }
	}
}
