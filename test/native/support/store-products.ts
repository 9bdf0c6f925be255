import { Platform } from 'react-native'

const RECURRING_PHASE = { formattedPrice: 'SAR 14.99', priceAmountMicros: '14990000' }
const TRIAL_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0' }

const createPlayOffer = (offerTokenAndroid, pricingPhaseList) => ({
	offerTokenAndroid,
	pricingPhasesAndroid: { pricingPhaseList }
})

/** Returns a subscription that renews at SAR 14.99, as react-native-iap describes it on the current platform. */
export const createStoreProduct = id =>
	Platform.select({
		ios: { id, platform: 'ios', displayPrice: 'SAR 14.99', price: 14.99 },
		android: {
			id,
			platform: 'android',
			displayPrice: 'Free',
			subscriptionOffers: [
				createPlayOffer('trial-offer', [TRIAL_PHASE, RECURRING_PHASE]),
				createPlayOffer('base-plan', [RECURRING_PHASE])
			]
		}
	})
