import { afterEach } from 'vitest'
import { z } from 'zod'
import { DEV_ENVIRONMENT } from '../../dev/dev-server.ts'
import { BillingService } from '../../server/src/billing/billing.service.ts'
import { createStoreBilling } from '../../server/src/billing/create-store-billing.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { vendorSettingsShape } from '../../server/src/settings/vendor-settings.ts'
import { startTestServer } from './test-server.ts'
import { startAppStore } from './vendor-app-store.ts'
import { startGooglePlay } from './vendor-google-play.ts'

export const PERIOD_MS = 30 * DAY_MS

/** Starts a server with the production store clients, whose every request is redirected to a loopback stand-in. */
export async function startBillingServer() {
	const stores = { apple: await startAppStore(), google: await startGooglePlay() }
	const fetchFromLoopback = (url, options) => {
		const { host, pathname, search } = new URL(url)
		const store = host.endsWith('.apple.com') ? stores.apple : stores.google
		return fetch(`${store.url}/${host}${pathname}${search}`, options)
	}
	const settings = z.object(vendorSettingsShape).parse({ ...stores.apple.environment, ...stores.google.environment })
	const storeBilling = createStoreBilling({ ...DEV_ENVIRONMENT, ...settings }, fetchFromLoopback)
	const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' }, dependencies: { storeBilling } })
	afterEach(server.clock.resetTime)

	/** Opens a new session for the request, because tests move the clock past a session's lifetime. */
	const getStatus = async client => (await (await server.createSession(client.user.id)).get('/billing/status')).body

	/** Returns helpers for one store. A test changes a subscription in the store by assigning to its properties. */
	function createStoreHelpers(storeId) {
		const store = stores[storeId]
		const submitPurchase = (client, { purchaseToken }) =>
			client.post('/billing/purchases', { store: storeId, purchaseToken })
		const sendNotification = ({ body, headers }) =>
			server.anonymous.post(`/billing/notifications/${storeId}`, body, headers)
		const buySubscription = (client, values?) =>
			store.createSubscription({
				accountId: client.user.id,
				productId: 'sahra_pro_monthly',
				state: 'active',
				expiryTime: Date.now() + PERIOD_MS,
				...values
			})

		async function createSubscriber(values?) {
			const client = await server.createClient()
			const subscription = await buySubscription(client, values)
			return { client, subscription, response: await submitPurchase(client, subscription) }
		}

		async function notifyChange(subscription, changes?) {
			return sendNotification(await store.createNotification(Object.assign(subscription, changes)))
		}

		return { store, buySubscription, submitPurchase, createSubscriber, sendNotification, notifyChange }
	}

	return {
		server,
		createStoreHelpers,
		getStatus,
		getTier: async client => (await getStatus(client)).tier,
		runScheduledCheck: () => server.app.get(BillingService).checkDueSubscriptions()
	}
}
