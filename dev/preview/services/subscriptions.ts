import type { PlanId } from '@sahra/contract'
import { type ApiClient, createBillingClient, type SubscriptionService } from '@services'
import { mapValues } from 'es-toolkit/object'
import { browserLinks } from './platform'

const SAMPLE_AMOUNTS: Record<PlanId, number> = {
	sahra_pro_monthly: 2.99,
	sahra_pro_yearly: 23.99,
	sahra_expert_monthly: 5.99,
	sahra_expert_yearly: 49.99
}

/** A store that charges nothing, paired with dev/store-billing.ts. Its store account lasts until the page reloads. */
export const createBrowserSubscriptions = (api: ApiClient): SubscriptionService => {
	const { submitPurchase, ...billing } = createBillingClient(api, 'apple')
	const reference = crypto.randomUUID()
	let purchaseToken: string | null = null

	return {
		...billing,
		getPrices: () => Promise.resolve(mapValues(SAMPLE_AMOUNTS, amount => ({ amount, displayPrice: `$${amount}` }))),
		purchase: async planId => {
			purchaseToken = `${reference}.${planId}`
			await submitPurchase(purchaseToken)
			return 'purchased'
		},
		restore: async () => {
			if (purchaseToken) await submitPurchase(purchaseToken)
		},
		submitUnfinishedPurchases: () => Promise.resolve(),
		openManagement: () => browserLinks.openUrl('https://apps.apple.com/account/subscriptions')
	}
}
