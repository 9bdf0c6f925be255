import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher'
import { findPlanId } from '@sahra/contract'
import { maxBy } from 'es-toolkit/array'
import { attempt } from 'es-toolkit/util'
import { z } from 'zod'
import { ApiError, UNAUTHORIZED } from '../http/api-error.ts'
import { parseInput } from '../http/validation.pipe.ts'
import type { GooglePlaySettings } from '../settings/vendor-settings.ts'
import { STORE_UNREACHABLE } from './billing-errors.ts'
import { STORE_TIMEOUT_MS, type StoreClient, type StoreSubscription } from './store-billing.ts'

/** The pending states are absent, because nothing has been paid in them. */
const STATES: Partial<Record<string, StoreSubscription['state']>> = {
	SUBSCRIPTION_STATE_ACTIVE: 'active',
	SUBSCRIPTION_STATE_CANCELED: 'active',
	SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
	SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
	SUBSCRIPTION_STATE_PAUSED: 'suspended',
	SUBSCRIPTION_STATE_EXPIRED: 'ended'
}

/** The responses to a malformed token, another app's token, and a token that expired over 60 days ago. */
const unknownTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) })

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional()
const pushBodySchema = z.object({
	message: z.object({
		data: z
			.base64()
			.transform(data => attempt((): unknown => JSON.parse(Buffer.from(data, 'base64').toString()))[1])
			.pipe(
				z.object({ subscriptionNotification: purchaseEventSchema, voidedPurchaseNotification: purchaseEventSchema })
			)
	})
})

const mapSubscription = (purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2): StoreSubscription | null => {
	// After a deferred plan change both plans are listed, and the new one has no expiry until it starts.
	const startedItems = (purchase.lineItems ?? []).flatMap(item =>
		item.expiryTime ? [{ ...item, expiresAt: new Date(item.expiryTime) }] : []
	)
	const currentItem = maxBy(startedItems, item => item.expiresAt.getTime())
	const planId = findPlanId(currentItem?.productId)
	const state = STATES[purchase.subscriptionState ?? '']
	if (!currentItem || !planId || !state) return null

	const willRenew = purchase.lineItems?.some(item => item.autoRenewingPlan?.autoRenewEnabled)
	// A resubscription from the Play Store carries no account id of its own.
	const resubscription = purchase.outOfAppPurchaseContext
	const accountIds = purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers
	return {
		planId,
		renewalPlanId: willRenew ? (findPlanId(currentItem.deferredItemReplacement?.productId) ?? planId) : null,
		state,
		expiresAt: currentItem.expiresAt,
		accountId: accountIds?.obfuscatedExternalAccountId ?? undefined,
		previousReference: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? undefined
	}
}

export const createGooglePlayClient = (
	settings: GooglePlaySettings,
	pushEndpointUrl: string,
	fetchImplementation: typeof fetch
): StoreClient => {
	const packageName = settings.GOOGLE_PLAY_PACKAGE_NAME
	const authClient = new auth.JWT({
		email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
		key: settings.GOOGLE_PLAY_PRIVATE_KEY,
		scopes: 'https://www.googleapis.com/auth/androidpublisher',
		transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS }
	})
	// The app, Pub/Sub and the scheduled check each retry on their own.
	const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false })

	const isPushAuthentic = async (authorization = ''): Promise<boolean> => {
		const idToken = authorization.replace(/^Bearer /, '')
		// The certificates are cached. Loading them first distinguishes an outage from an invalid token.
		await authClient.getFederatedSignonCertsAsync().catch(() => {
			throw new ApiError(STORE_UNREACHABLE)
		})
		// The library's error messages quote the token, so they are discarded.
		const ticket = await authClient.verifyIdToken({ idToken, audience: pushEndpointUrl }).catch(() => null)
		const claims = ticket?.getPayload()
		return claims?.email_verified === true && claims.email === settings.GOOGLE_PLAY_PUSH_EMAIL
	}

	return {
		getPurchaseReference: purchaseToken => Promise.resolve(purchaseToken),

		getNotificationReference: async ({ body, authorization }) => {
			if (!(await isPushAuthentic(authorization))) throw new ApiError(UNAUTHORIZED)
			const { data } = parseInput(pushBodySchema, body).message
			return (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken ?? null
		},

		fetchSubscription: async token => {
			const response = await purchases.subscriptionsv2.get({ packageName, token }).catch((error: unknown) => {
				if (unknownTokenErrorSchema.safeParse(error).success) return null
				throw error
			})
			const subscription = response && mapSubscription(response.data)
			if (!subscription) return null
			const isUnacknowledged = response.data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
			if (!isUnacknowledged || subscription.state !== 'active') return subscription
			const parameters = { packageName, token, subscriptionId: subscription.planId, requestBody: {} }
			return { ...subscription, acknowledgePurchase: () => purchases.subscriptions.acknowledge(parameters) }
		}
	}
}
