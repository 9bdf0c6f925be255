import type { BillingStatus, PlanId, StoreId, Tier } from '@sahra/contract'
import type { ApiClient } from './api'

export interface PlanPrice {
	/** Formatted by the store, in the currency of the user's storefront. */
	displayPrice: string
	amount: number
}

/** A plan that the storefront does not sell is absent. */
export type PlanPrices = Partial<Record<PlanId, PlanPrice>>

/** `pending`: the store awaits a payment or a parent's approval, and `onChange` reports the completion. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled'

/** The device's app store. Every purchase is submitted to the API, which alone decides the tier. */
export interface SubscriptionService {
	store: StoreId
	getTier: () => Promise<Tier>
	getPrices: () => Promise<PlanPrices>
	/** Buys `planId`, or changes the current subscription to it. */
	purchase: (planId: PlanId) => Promise<PurchaseOutcome>
	/** Submits the store account's active purchases. */
	restore: () => Promise<void>
	/** Submits the purchases that were paid for but never reached the API. */
	submitUnfinishedPurchases: () => Promise<void>
	/** Opens the store's page for cancelling or changing the payment method. */
	openManagement: () => Promise<void>
	/** Calls `listener` whenever the API accepts a purchase. */
	onChange: (listener: () => void) => void
}

interface BillingClient extends Pick<SubscriptionService, 'store' | 'getTier' | 'onChange'> {
	submitPurchase: (purchaseToken: string) => Promise<void>
}

/** The part of a SubscriptionService that calls the API. */
export const createBillingClient = (api: ApiClient, store: StoreId): BillingClient => {
	const listeners: (() => void)[] = []
	return {
		store,
		getTier: async () => (await api.sendRequest<BillingStatus>({ url: '/billing/status' })).tier,
		submitPurchase: async purchaseToken => {
			await api.sendRequest({ method: 'POST', url: '/billing/purchases', body: { store, purchaseToken } })
			for (const listener of listeners) listener()
		},
		onChange: listener => {
			listeners.push(listener)
		}
	}
}
