import { decodeJwt, UnsecuredJWT } from 'jose'
import { describe, expect, test } from 'vitest'
import { RETRY_INTERVAL_MS } from '../../server/src/billing/entitlement.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { startBillingServer } from '../support/billing.ts'
import { createCertificateChain } from '../support/vendor-app-store.ts'
import { createKeyPair } from '../support/vendor-server.ts'

const { server, createStoreHelpers, getTier, runScheduledCheck } = await startBillingServer()
const untrustedChain = await createCertificateChain()

describe('the App Store client', () => {
	const { store, buySubscription, submitPurchase, createSubscriber, sendNotification, notifyChange } =
		createStoreHelpers('apple')

	const editPayload = ({ purchaseToken }) => {
		const payload = { ...decodeJwt(purchaseToken), productId: 'sahra_expert_yearly' }
		return purchaseToken
			.split('.')
			.with(1, Buffer.from(JSON.stringify(payload)).toString('base64url'))
			.join('.')
	}

	test.for([
		['signed under another root', subscription => store.signTransaction(subscription, {}, untrustedChain)],
		['with an edited payload', editPayload],
		['without a signature', ({ purchaseToken }) => new UnsecuredJWT(decodeJwt(purchaseToken)).encode()],
		['of another app', subscription => store.signTransaction(subscription, { bundleId: 'app.other' })],
		[
			'signed with an expired certificate',
			subscription => store.signTransaction(subscription, { signedDate: Date.now() + 800 * DAY_MS })
		],
		['that Apple does not know', subscription => store.signTransaction(subscription, { originalTransactionId: '1' })],
		['that is not a JWS', () => 'plain-text']
	])('refuses a transaction %s', async ([, createToken]) => {
		const client = await server.createClient()
		const response = await submitPurchase(client, { purchaseToken: await createToken(await buySubscription(client)) })
		expect(response.body.code).toBe('invalid_purchase')
		expect(await getTier(client)).toBe('free')
	})

	test.for(['Xcode', 'LocalTesting'])('refuses the %s environment', async environment => {
		const { response } = await createSubscriber({ environment })
		expect(response.body.code).toBe('invalid_purchase')
	})

	test('accepts the signed sandbox that App Review uses', async () => {
		const { response } = await createSubscriber({ environment: 'Sandbox' })
		expect(response.body.tier).toBe('pro')
	})

	test('refuses a notification signed under another root', async () => {
		const subscription = await buySubscription(await server.createClient())
		const response = await sendNotification(await store.createNotification(subscription, untrustedChain))
		expect(response.status).toBe(401)
	})

	test('refuses a notification without a payload', async () => {
		expect((await sendNotification({ body: {} })).status).toBe(422)
	})

	test('applies an upgrade at once', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { productId: 'sahra_expert_monthly' })
		expect(await getTier(client)).toBe('expert')
	})

	test('moves a subscription to the account that pays for it again', async () => {
		const { client, subscription } = await createSubscriber()
		const secondClient = await server.createClient()
		await notifyChange(subscription, { accountId: secondClient.user.id })
		expect([await getTier(client), await getTier(secondClient)]).toEqual(['free', 'pro'])
	})
})

describe('the Google Play client', () => {
	const { store, buySubscription, submitPurchase, createSubscriber, sendNotification, notifyChange } =
		createStoreHelpers('google')

	test('refuses a token that Google does not know', async () => {
		const response = await submitPurchase(await server.createClient(), { purchaseToken: 'unknown-token' })
		expect(response.body.code).toBe('invalid_purchase')
	})

	test.for(['', '..', 'a/b', 'a b'])('refuses the malformed token "%s"', async purchaseToken => {
		const response = await submitPurchase(await server.createClient(), { purchaseToken })
		expect(response.body.code).toBe('invalid_input')
	})

	test('binds a purchase whose account id is not a UUID to its submitter', async () => {
		const { response } = await createSubscriber({ accountId: 'not-a-uuid' })
		expect(response.body.tier).toBe('pro')
	})

	test('acknowledges a purchase', async () => {
		const { subscription } = await createSubscriber()
		expect(subscription.isAcknowledged).toBe(true)
	})

	test('grants the tier and acknowledges later when the acknowledgement fails', async () => {
		const { subscription, response } = await createSubscriber({ failsAcknowledgement: true })
		subscription.failsAcknowledgement = false
		server.clock.advanceTime(RETRY_INTERVAL_MS)
		await runScheduledCheck()
		expect(response.body.tier).toBe('pro')
		expect(subscription.isAcknowledged).toBe(true)
	})

	test('neither grants nor acknowledges a purchase that awaits payment', async () => {
		const { client, subscription } = await createSubscriber({ state: 'pending' })
		expect(await getTier(client)).toBe('free')
		expect(subscription.isAcknowledged).toBe(false)
	})

	test('grants nothing for a token that a plan change has replaced', async () => {
		const { client, subscription } = await createSubscriber({ productId: 'sahra_expert_monthly' })
		await notifyChange(buySubscription(client, { linkedPurchaseToken: subscription.purchaseToken }))
		expect((await submitPurchase(client, subscription)).body.tier).toBe('pro')
	})

	test('gives a replacement without an account id to the owner of the replaced token', async () => {
		const { client, subscription } = await createSubscriber()
		const values = { productId: 'sahra_expert_monthly', linkedPurchaseToken: subscription.purchaseToken }
		await notifyChange(buySubscription(client, { ...values, accountId: undefined }))
		expect(await getTier(client)).toBe('expert')
	})

	test.for([
		['signed with another key', {}, createKeyPair('rsa').privateKey],
		['from another service account', { email: 'other@project.example' }],
		['for another audience', { aud: 'https://other.example/push' }],
		['from another issuer', { iss: 'https://other.example' }],
		['whose token has expired', { iat: 1_000_000_000, exp: 1_000_003_600 }]
	])('refuses a push %s', async ([, claims, signingKey]) => {
		const subscription = buySubscription(await server.createClient())
		const response = await sendNotification(await store.createNotification(subscription, claims, signingKey))
		expect(response.status).toBe(401)
	})

	test('refuses a push without a token', async () => {
		const { body } = await store.createNotification({ purchaseToken: 'any' })
		expect((await sendNotification({ body })).status).toBe(401)
	})

	test.for([
		['a test notification', '{"testNotification":{"version":"1.0"}}', 204],
		['data that is not JSON', 'plain text', 422]
	])('answers an authentic push with %s', async ([, data, expectedStatus]) => {
		const { headers } = await store.createNotification({ purchaseToken: 'any' })
		const response = await sendNotification({ headers, body: { message: { data: btoa(data) } } })
		expect(response.status).toBe(expectedStatus)
	})
})
