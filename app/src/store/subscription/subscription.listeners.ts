import { isAnyOf } from '@reduxjs/toolkit'
import { appForegrounded, appStarted, connectionRestored, type FeatureContext, signedIn } from '@store'
import { refreshUser, selectTier, selectUser } from '@store/session'
import { upgradeSheetOpened } from '@store/ui'
import { subscriptionApi } from './subscription.api'

export const initializeSubscription = ({ dispatch, getState, startListening, services }: FeatureContext): void => {
	const { subscriptions } = services

	subscriptions.onChange(() => {
		dispatch(subscriptionApi.util.invalidateTags(['BillingStatus']))
		void dispatch(refreshUser())
	})
	// A 403 can be the first sign that the subscription has expired.
	startListening({ actionCreator: upgradeSheetOpened, effect: () => dispatch(refreshUser()) })
	startListening({
		matcher: subscriptionApi.endpoints.getBillingStatus.matchFulfilled,
		effect: async ({ payload }) => {
			if (payload.tier !== selectTier(getState())) await dispatch(refreshUser())
		}
	})
	startListening({
		matcher: isAnyOf(appStarted, signedIn, appForegrounded, connectionRestored),
		effect: async () => {
			// A failure is routine offline and on a device without a store. The next of these actions retries.
			if (selectUser(getState())) await subscriptions.submitUnfinishedPurchases().catch(() => undefined)
		}
	})
}
