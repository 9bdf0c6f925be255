import {
	APIError,
	APIException,
	AppStoreServerAPIClient,
	AutoRenewStatus,
	Environment,
	type LastTransactionsItem,
	SignedDataVerifier,
	Status,
	VerificationException
} from '@apple/app-store-server-library'
import { findPlanId } from '@sahra/contract'
import { z } from 'zod'
import { ApiError, UNAUTHORIZED } from '../http/api-error.ts'
import { parseInput } from '../http/validation.pipe.ts'
import type { AppStoreSettings } from '../settings/vendor-settings.ts'
import { INVALID_PURCHASE } from './billing-errors.ts'
import { STORE_TIMEOUT_MS, type StoreClient, type StoreSubscription } from './store-billing.ts'

/**
 * App Review buys in the sandbox against the production server, so both are accepted.
 * Xcode and LocalTesting must never be listed: the library skips signature verification for them.
 */
const SIGNED_ENVIRONMENTS = [
	{ name: Environment.PRODUCTION, apiUrl: 'https://api.storekit.apple.com' },
	{ name: Environment.SANDBOX, apiUrl: 'https://api.storekit-sandbox.apple.com' }
]

const STATES: Record<Status, StoreSubscription['state']> = {
	[Status.ACTIVE]: 'active',
	[Status.BILLING_GRACE_PERIOD]: 'grace',
	[Status.BILLING_RETRY]: 'suspended',
	[Status.EXPIRED]: 'ended',
	[Status.REVOKED]: 'ended'
}

const NOT_FOUND_ERRORS: unknown[] = [APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND]

const notificationBodySchema = z.object({ signedPayload: z.string() })

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>

interface EnvironmentClient {
	/** Transaction ids are unique only within an environment, so a reference starts with its name. */
	referencePrefix: string
	verifier: SignedDataVerifier
	api: AppStoreServerAPIClient
}

const createEnvironmentClients = (settings: AppStoreSettings, fetchImplementation: typeof fetch): EnvironmentClient[] =>
	SIGNED_ENVIRONMENTS.map(({ name, apiUrl }) => {
		/** The library's own transport has no timeout. */
		class ApiClient extends AppStoreServerAPIClient {
			protected override makeFetchRequest(
				path: string,
				query: URLSearchParams,
				method: string,
				body: string | undefined,
				headers: Record<string, string>
			): LibraryResponse {
				const options = { method, body, headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) }
				return fetchImplementation(`${apiUrl}${path}?${query.toString()}`, options) as unknown as LibraryResponse
			}
		}
		const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId } = settings
		const rootCertificate = Buffer.from(settings.APP_STORE_ROOT_CERTIFICATE, 'base64')
		// Signed input only names a subscription, whose state is then read from Apple's API, so OCSP is not needed.
		const enableOnlineChecks = false
		const appId = Number(settings.APP_STORE_APP_ID)
		return {
			referencePrefix: `${name}:`,
			verifier: new SignedDataVerifier([rootCertificate], enableOnlineChecks, name, bundleId, appId),
			api: new ApiClient(settings.APP_STORE_PRIVATE_KEY, keyId, issuerId, bundleId, name)
		}
	})

const mapSubscription = async (
	verifier: SignedDataVerifier,
	{ status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem
): Promise<StoreSubscription | null> => {
	const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo)
	const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
	const planId = findPlanId(transaction.productId)
	const state = STATES[z.enum(Status).parse(status)]
	const expiryTime = state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate
	if (!planId || !expiryTime) return null
	return {
		planId,
		renewalPlanId: renewal.autoRenewStatus === AutoRenewStatus.ON ? findPlanId(renewal.autoRenewProductId) : null,
		state,
		expiresAt: new Date(expiryTime),
		accountId: transaction.appAccountToken
	}
}

export const createAppStoreClient = (settings: AppStoreSettings, fetchImplementation: typeof fetch): StoreClient => {
	const environments = createEnvironmentClients(settings, fetchImplementation)

	/** Returns the payload from the first environment in which `decode` succeeds, or null. */
	const verifyPayload = async <Payload>(
		decode: (verifier: SignedDataVerifier) => Promise<Payload>
	): Promise<Payload | null> => {
		for (const { verifier } of environments) {
			try {
				return await decode(verifier)
			} catch (error) {
				if (!(error instanceof VerificationException)) throw error
			}
		}
		return null
	}

	const getPurchaseReference = async (signedTransaction: string): Promise<string> => {
		const transaction = await verifyPayload(verifier => verifier.verifyAndDecodeTransaction(signedTransaction))
		if (!transaction) throw new ApiError(INVALID_PURCHASE)
		return `${transaction.environment}:${transaction.originalTransactionId}`
	}

	return {
		getPurchaseReference,

		getNotificationReference: async ({ body }) => {
			const { signedPayload } = parseInput(notificationBodySchema, body)
			const notification = await verifyPayload(verifier => verifier.verifyAndDecodeNotification(signedPayload))
			if (!notification) throw new ApiError(UNAUTHORIZED)
			const signedTransaction = notification.data?.signedTransactionInfo
			return signedTransaction ? getPurchaseReference(signedTransaction) : null
		},

		fetchSubscription: async reference => {
			const environment = environments.find(({ referencePrefix }) => reference.startsWith(referencePrefix))
			if (!environment) return null
			const originalTransactionId = reference.slice(environment.referencePrefix.length)
			try {
				const { data: groups = [] } = await environment.api.getAllSubscriptionStatuses(originalTransactionId)
				const lastTransaction = groups
					.flatMap(group => group.lastTransactions ?? [])
					.find(item => item.originalTransactionId === originalTransactionId)
				return lastTransaction ? await mapSubscription(environment.verifier, lastTransaction) : null
			} catch (error) {
				if (!(error instanceof APIException)) throw error
				if (NOT_FOUND_ERRORS.includes(error.apiError)) return null
				throw new Error(`HTTP status ${error.httpStatusCode}, error code ${error.apiError}`, { cause: error })
			}
		}
	}
}
