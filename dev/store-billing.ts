import { findPlanId, PLANS } from '@sahra/contract'
import { INVALID_PURCHASE } from '../server/src/billing/billing-errors.ts'
import type { StoreBilling, StoreClient, StoreSubscription } from '../server/src/billing/store-billing.ts'
import { ApiError, UNAUTHORIZED } from '../server/src/http/api-error.ts'
import { addMilliseconds, type Clock, DAY_MS } from '../server/src/platform/clock.ts'

const PERIOD_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS }

/** An in-memory store that sells every plan without payment. A purchase token is `reference.planId`. */
export const createLocalStoreBilling = (clock: Clock): StoreBilling => {
	const subscriptions = new Map<string, StoreSubscription>()
	const client: StoreClient = {
		getPurchaseReference: purchaseToken => {
			const [reference, productId] = purchaseToken.split('.')
			const planId = findPlanId(productId)
			if (!planId) return Promise.reject(new ApiError(INVALID_PURCHASE))
			if (subscriptions.get(reference)?.planId !== planId) {
				const expiresAt = addMilliseconds(clock.now(), PERIOD_DURATIONS_MS[PLANS[planId].period])
				subscriptions.set(reference, { planId, renewalPlanId: planId, state: 'active', expiresAt })
			}
			return Promise.resolve(reference)
		},
		getNotificationReference: () => Promise.reject(new ApiError(UNAUTHORIZED)),
		fetchSubscription: reference => Promise.resolve(subscriptions.get(reference) ?? null)
	}
	return { apple: client, google: client }
}
