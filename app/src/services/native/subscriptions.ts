import type { StoreId, User } from '@sahra/contract'
import { Linking, Platform } from 'react-native'
import {
	ErrorCode,
	finishTransaction,
	getAvailablePurchases,
	getPendingTransactionsIOS,
	initConnection,
	isUserCancelledError,
	type Purchase,
	type PurchaseAndroid,
	purchaseErrorListener,
	purchaseUpdatedListener,
	requestPurchase,
	restorePurchases
} from 'react-native-iap'
import type { ApiClient } from '../api'
import { createBillingClient, type PurchaseOutcome, type SubscriptionService } from '../subscriptions'
import { createPurchaseRequest, fetchPlanPrices } from './storeProducts'

const MANAGEMENT_URLS: Record<StoreId, string> = {
	apple: 'https://apps.apple.com/account/subscriptions',
	google: 'https://play.google.com/store/account/subscriptions'
}
const PENDING_ERROR_CODES: unknown[] = [ErrorCode.DeferredPayment, ErrorCode.Pending]

/** The library reports a cancellation and a wait for approval as errors. */
const getErrorOutcome = (error: { code?: unknown; message: string }): Promise<PurchaseOutcome> => {
	if (isUserCancelledError(error)) return Promise.resolve('cancelled')
	if (PENDING_ERROR_CODES.includes(error.code)) return Promise.resolve('pending')
	return Promise.reject(new Error(`Purchase failed with code ${String(error.code)}: ${error.message}`))
}

const listUnfinishedPurchases = async (): Promise<Purchase[]> =>
	Platform.OS === 'ios'
		? getPendingTransactionsIOS()
		: (await getAvailablePurchases()).filter(purchase => !(purchase as PurchaseAndroid).isAcknowledgedAndroid)

export const createNativeSubscriptions = (api: ApiClient): SubscriptionService => {
	const { submitPurchase, ...billing } = createBillingClient(api, Platform.OS === 'ios' ? 'apple' : 'google')
	let connection: Promise<void> | null = null
	/** Settles the promise of the purchase in progress. The library reports outcomes only as events. */
	let settlePurchase: ((outcome: Promise<PurchaseOutcome>) => void) | null = null

	const openConnection = async (): Promise<void> => {
		if (!(await initConnection())) throw new Error('initConnection returned false')
	}
	const connectToStore = (): Promise<void> =>
		(connection ??= openConnection().catch((error: unknown) => {
			connection = null
			throw error
		}))

	/** A transaction is finished only after the API has accepted it. On Android the server acknowledges it. */
	const deliverPurchase = async (purchase: Purchase): Promise<PurchaseOutcome> => {
		if (purchase.purchaseState === 'pending') return 'pending'
		if (!purchase.purchaseToken) throw new Error(`The purchase of ${purchase.productId} has no purchaseToken`)
		await submitPurchase(purchase.purchaseToken)
		if (Platform.OS === 'ios') await finishTransaction({ purchase, isConsumable: false })
		return 'purchased'
	}

	const reportOutcome = (outcome: Promise<PurchaseOutcome>): void => {
		// Outside a purchase, a failed delivery stays unfinished and submitUnfinishedPurchases retries it.
		if (settlePurchase) settlePurchase(outcome)
		else outcome.catch(() => undefined)
		settlePurchase = null
	}

	// A downgrade on iOS completes with the current transaction, which deduplication would drop.
	purchaseUpdatedListener(purchase => reportOutcome(deliverPurchase(purchase)), { dedupeTransactionIOS: false })
	purchaseErrorListener(error => reportOutcome(getErrorOutcome(error)))

	return {
		...billing,
		getPrices: async () => {
			await connectToStore()
			return fetchPlanPrices()
		},
		purchase: async planId => {
			await connectToStore()
			const user = await api.sendRequest<User>({ url: '/me' })
			const request = await createPurchaseRequest(planId, user.id)
			return new Promise(resolve => {
				settlePurchase = resolve
				requestPurchase({ type: 'subs', request }).catch((error: Error) => reportOutcome(getErrorOutcome(error)))
			})
		},
		restore: async () => {
			await connectToStore()
			// When the user dismisses Apple's password prompt, the purchases already on the device are still submitted.
			await restorePurchases().catch((error: unknown) => {
				if (!isUserCancelledError(error)) throw error
			})
			await Promise.all((await getAvailablePurchases()).map(deliverPurchase))
		},
		submitUnfinishedPurchases: async () => {
			await connectToStore()
			await Promise.all((await listUnfinishedPurchases()).map(deliverPurchase))
		},
		openManagement: () => Linking.openURL(MANAGEMENT_URLS[billing.store])
	}
}
