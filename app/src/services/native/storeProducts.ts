import { findPlanId, hasTier, PLAN_IDS, type PlanId, PLANS } from '@sahra/contract'
import { Platform } from 'react-native'
import {
	fetchProducts,
	getAvailablePurchases,
	type ProductSubscription,
	type RequestSubscriptionAndroidProps,
	type RequestSubscriptionPropsByPlatforms,
	type SubscriptionOffer
} from 'react-native-iap'
import type { PlanPrice, PlanPrices } from '../subscriptions'

const MICROS_PER_UNIT = 1_000_000

const fetchSubscriptionProducts = async (skus: PlanId[]): Promise<ProductSubscription[]> =>
	((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[]

/** Play lists the base plan among the offers, as the one without an introductory phase. */
const findBasePlan = (product: ProductSubscription | undefined): SubscriptionOffer | undefined =>
	product?.subscriptionOffers?.find(offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)

const getRecurringPrice = (product: ProductSubscription): PlanPrice | undefined => {
	if (product.platform === 'ios') return { displayPrice: product.displayPrice, amount: product.price ?? 0 }
	const phase = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0]
	return phase && { displayPrice: phase.formattedPrice, amount: Number(phase.priceAmountMicros) / MICROS_PER_UNIT }
}

export const fetchPlanPrices = async (): Promise<PlanPrices> => {
	const products = await fetchSubscriptionProducts([...PLAN_IDS])
	return Object.fromEntries(products.map(product => [product.id, getRecurringPrice(product)]))
}

/** Without these parameters Play would sell a second subscription. Only an upgrade takes effect at once. */
const getReplacementParams = async (planId: PlanId): Promise<Partial<RequestSubscriptionAndroidProps>> => {
	const currentPurchase = (await getAvailablePurchases()).find(
		({ productId, purchaseState }) => purchaseState === 'purchased' && productId !== planId
	)
	const currentPlanId = findPlanId(currentPurchase?.productId)
	if (!currentPurchase || !currentPlanId) return {}
	const isUpgrade = !hasTier(PLANS[currentPlanId].tier, PLANS[planId].tier)
	return {
		purchaseToken: currentPurchase.purchaseToken,
		subscriptionProductReplacementParams: {
			oldProductId: currentPlanId,
			replacementMode: isUpgrade ? 'with-time-proration' : 'deferred'
		}
	}
}

/** The store records `userId` with the purchase, which lets the server bind it to the account. */
export const createPurchaseRequest = async (
	planId: PlanId,
	userId: string
): Promise<RequestSubscriptionPropsByPlatforms> => {
	if (Platform.OS === 'ios') return { apple: { sku: planId, appAccountToken: userId } }
	const [product] = await fetchSubscriptionProducts([planId])
	const offerToken = findBasePlan(product)?.offerTokenAndroid
	if (!offerToken) throw new Error(`Google Play has no base plan for product ${planId}`)
	return {
		google: {
			skus: [planId],
			subscriptionOffers: [{ sku: planId, offerToken }],
			obfuscatedAccountId: userId,
			...(await getReplacementParams(planId))
		}
	}
}
