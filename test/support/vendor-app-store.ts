// @peculiar/x509 requires the Reflect metadata polyfill.
import 'reflect-metadata'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { jwtVerify, SignJWT } from 'jose'
import { BUNDLE_ID, createKeyPair, getBearerToken, startVendorServer } from './vendor-server.ts'

const APP_ID = 1234567890
const ISSUER_ID = 'test-issuer'
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const LEAF_OID = '1.2.840.113635.100.6.11.1'
const ASN1_NULL = new Uint8Array([5, 0])
const ENVIRONMENTS_BY_HOST = { 'api.storekit.apple.com': 'Production', 'api.storekit-sandbox.apple.com': 'Sandbox' }
const STATUS_CODES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 }
const TRANSACTION_ID_NOT_FOUND = 4040010

async function createCertificate(subject, extensions, issuer?) {
	const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, ['sign', 'verify'])
	const certificate = await X509CertificateGenerator.create({
		subject,
		issuer: issuer?.subject ?? subject,
		publicKey: keys.publicKey,
		signingKey: (issuer ?? keys).privateKey,
		signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
		extensions
	})
	return { subject, privateKey: keys.privateKey, base64: certificate.toString('base64') }
}

/** Creates a certificate chain with the extensions of Apple's, and a function that signs a payload with its leaf. */
export async function createCertificateChain() {
	const authority = new BasicConstraintsExtension(true)
	const root = await createCertificate('CN=Test Root', [authority])
	const intermediateExtensions = [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)]
	const intermediate = await createCertificate('CN=Test Intermediate', intermediateExtensions, root)
	const leaf = await createCertificate('CN=Test Leaf', [new Extension(LEAF_OID, false, ASN1_NULL)], intermediate)
	const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] }
	return {
		rootCertificate: root.base64,
		signPayload: payload =>
			new SignJWT({ signedDate: Date.now(), ...payload }).setProtectedHeader(header).sign(leaf.privateKey)
	}
}

/** Stands in for the App Store Server API. Its routes start with the host name that the client addressed. */
export async function startAppStore() {
	const appleChain = await createCertificateChain()
	const apiKeys = createKeyPair('ec')
	const subscriptions = new Map()

	const signTransaction = (subscription, overrides = {}, chain = appleChain) =>
		chain.signPayload({
			bundleId: BUNDLE_ID,
			environment: subscription.environment,
			originalTransactionId: subscription.id,
			productId: subscription.productId,
			expiresDate: subscription.expiryTime,
			appAccountToken: subscription.accountId,
			...overrides
		})

	const getSignedState = async subscription => ({
		status: STATUS_CODES[subscription.state],
		signedTransactionInfo: await signTransaction(subscription),
		signedRenewalInfo: await appleChain.signPayload({
			environment: subscription.environment,
			autoRenewStatus: subscription.state === 'cancelled' ? 0 : 1,
			autoRenewProductId: subscription.nextProductId ?? subscription.productId,
			gracePeriodExpiresDate: subscription.graceExpiryTime
		})
	})

	const server = await startVendorServer(routes =>
		routes.get('/:host/inApps/v1/subscriptions/:id', async (request, reply) => {
			await jwtVerify(getBearerToken(request), apiKeys.publicKey, { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' })
			const subscription = subscriptions.get(request.params.id)
			if (subscription?.environment !== ENVIRONMENTS_BY_HOST[request.params.host]) {
				return reply.code(404).send({ errorCode: TRANSACTION_ID_NOT_FOUND })
			}
			const lastTransaction = { originalTransactionId: subscription.id, ...(await getSignedState(subscription)) }
			return { data: [{ lastTransactions: [lastTransaction] }] }
		})
	)

	async function createSubscription(values) {
		const subscription = { id: String(2_000_000 + subscriptions.size), environment: 'Production', ...values }
		subscriptions.set(subscription.id, subscription)
		return Object.assign(subscription, { purchaseToken: await signTransaction(subscription) })
	}

	async function createNotification(subscription, chain = appleChain) {
		const app = { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: subscription.environment }
		const data = { ...app, ...(await getSignedState(subscription)) }
		return { body: { signedPayload: await chain.signPayload({ notificationType: 'DID_RENEW', data }) } }
	}

	const environment = {
		APP_STORE_BUNDLE_ID: BUNDLE_ID,
		APP_STORE_APP_ID: String(APP_ID),
		APP_STORE_ISSUER_ID: ISSUER_ID,
		APP_STORE_KEY_ID: 'KEY1234567',
		APP_STORE_PRIVATE_KEY: apiKeys.privatePem,
		APP_STORE_ROOT_CERTIFICATE: appleChain.rootCertificate
	}
	return { ...server, environment, createSubscription, createNotification, signTransaction }
}
