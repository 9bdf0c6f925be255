import type { PlanId, SubscriptionState } from '@sahra/contract'

export const STORE_TIMEOUT_MS = 10_000

/** A subscription as its store reports it now. */
export interface StoreSubscription {
	planId: PlanId
	renewalPlanId: PlanId | null
	state: Exclude<SubscriptionState, 'replaced'>
	/** The end of the paid period, or of the grace period when `state` is 'grace'. */
	expiresAt: Date
	/** The user id that the app attached to the purchase. A modified app can attach any text. */
	accountId?: string
	/** The subscription that this one replaces or continues. */
	previousReference?: string
	/** Present until the purchase is acknowledged. Google refunds a purchase that is unacknowledged for 3 days. */
	acknowledgePurchase?: () => Promise<unknown>
}

export interface StoreNotification {
	body: unknown
	authorization: string | undefined
}

/**
 * One store's server API. A reference is the store's stable id of a subscription.
 * Methods reject with an ApiError for input that fails verification. Any other rejection is an outage.
 */
export interface StoreClient {
	getPurchaseReference: (purchaseToken: string) => Promise<string>
	/** Resolves with null for an authentic notification that concerns no subscription. */
	getNotificationReference: (notification: StoreNotification) => Promise<string | null>
	/** Resolves with null when the store has no paid subscription to a Sahra plan under `reference`. */
	fetchSubscription: (reference: string) => Promise<StoreSubscription | null>
}

/** The clients of the configured stores. Abstract so that it also serves as an injection token. */
export abstract class StoreBilling {
	abstract apple?: StoreClient
	abstract google?: StoreClient
}
