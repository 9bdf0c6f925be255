import { randomUUID } from 'node:crypto'
import { jwtVerify, SignJWT } from 'jose'
import { DEV_ENVIRONMENT } from '../../dev/dev-server.ts'
import { BUNDLE_ID, createKeyPair, getBearerToken, startVendorServer } from './vendor-server.ts'

const CLIENT_EMAIL = 'billing@project.example'
const PUSH_EMAIL = 'push@project.example'
const SIGNING_KEY_ID = 'google-key'
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`
const STATE_NAMES = {
	pending: 'PENDING',
	active: 'ACTIVE',
	cancelled: 'CANCELED',
	grace: 'IN_GRACE_PERIOD',
	onHold: 'ON_HOLD',
	expired: 'EXPIRED',
	refunded: 'EXPIRED'
}

function getLineItems({ state, productId, nextProductId, expiryTime, graceExpiryTime }) {
	const item = { productId, expiryTime: new Date(graceExpiryTime ?? expiryTime).toISOString() }
	const autoRenewingPlan = { autoRenewEnabled: state !== 'cancelled' }
	if (!nextProductId) return [{ ...item, autoRenewingPlan }]
	return [
		{ productId: nextProductId, autoRenewingPlan },
		{ ...item, autoRenewingPlan: {}, deferredItemReplacement: { productId: nextProductId } }
	]
}

/** Stands in for Google's OAuth and Play Developer APIs. Its routes start with the host name that was addressed. */
export async function startGooglePlay() {
	const serviceAccountKeys = createKeyPair('rsa')
	const signingKeys = createKeyPair('rsa')
	const accessToken = randomUUID()
	const subscriptions = new Map()

	const requireAccessToken = async (request, reply) =>
		getBearerToken(request) === accessToken ? undefined : reply.code(401).send()

	const server = await startVendorServer(routes => {
		routes.post('/oauth2.googleapis.com/token', async ({ body }) => {
			await jwtVerify(body.assertion, serviceAccountKeys.publicKey, { issuer: CLIENT_EMAIL })
			return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 }
		})
		routes.get('/www.googleapis.com/oauth2/v1/certs', () => ({
			[SIGNING_KEY_ID]: signingKeys.publicKey.export({ type: 'spki', format: 'pem' })
		}))
		routes.get(
			`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
			{ preHandler: requireAccessToken },
			async (request, reply) => {
				const subscription = subscriptions.get(request.params.token)
				if (!subscription) return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } })
				return {
					subscriptionState: `SUBSCRIPTION_STATE_${STATE_NAMES[subscription.state]}`,
					acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
					externalAccountIdentifiers: subscription.accountId && { obfuscatedExternalAccountId: subscription.accountId },
					linkedPurchaseToken: subscription.linkedPurchaseToken,
					lineItems: getLineItems(subscription)
				}
			}
		)
		routes.post(
			`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`,
			{ preHandler: requireAccessToken },
			async (request, reply) => {
				const subscription = subscriptions.get(request.params.action.replace(':acknowledge', ''))
				if (subscription.failsAcknowledgement) return reply.code(503).send()
				subscription.isAcknowledged = true
				return reply.code(204).send()
			}
		)
	})

	function createSubscription(values) {
		const subscription = { purchaseToken: randomUUID(), isAcknowledged: false, ...values }
		subscriptions.set(subscription.purchaseToken, subscription)
		return subscription
	}

	/** Returns a Pub/Sub push request. `claims` override those of its OpenID token. */
	async function createNotification({ purchaseToken }, claims = {}, signingKey = signingKeys.privateKey) {
		const issuedAt = Math.floor(Date.now() / 1000)
		const idToken = await new SignJWT({
			iss: 'https://accounts.google.com',
			aud: `${DEV_ENVIRONMENT.PUBLIC_URL}/billing/notifications/google`,
			email: PUSH_EMAIL,
			email_verified: true,
			iat: issuedAt,
			exp: issuedAt + 3600,
			...claims
		})
			.setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
			.sign(signingKey)
		const data = btoa(JSON.stringify({ packageName: BUNDLE_ID, subscriptionNotification: { purchaseToken } }))
		return { body: { message: { data } }, headers: { authorization: `Bearer ${idToken}` } }
	}

	const environment = {
		GOOGLE_PLAY_PACKAGE_NAME: BUNDLE_ID,
		GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
		GOOGLE_PLAY_PRIVATE_KEY: serviceAccountKeys.privatePem.replaceAll('\n', '\\n'),
		GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL
	}
	return { ...server, environment, createSubscription, createNotification }
}
