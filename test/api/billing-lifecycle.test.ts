import { describe, expect, test, vi } from 'vitest'
import { UNCONFIRMED_RENEWAL_MS } from '../../server/src/billing/entitlement.ts'
import { StoreBilling } from '../../server/src/billing/store-billing.ts'
import { DAY_MS } from '../../server/src/platform/clock.ts'
import { PERIOD_MS, startBillingServer } from '../support/billing.ts'

const { server, createStoreHelpers, getStatus, getTier, runScheduledCheck } = await startBillingServer()

const readStoredTier = async client =>
	(await server.dataSource.query('SELECT tier FROM users WHERE id = $1', [client.user.id]))[0].tier

describe.each(['apple', 'google'])('a subscription from %s', storeId => {
	const { store, buySubscription, submitPurchase, createSubscriber, sendNotification, notifyChange } =
		createStoreHelpers(storeId)

	test('grants the tier of its plan', async () => {
		const { client, subscription, response } = await createSubscriber({ productId: 'sahra_expert_yearly' })
		expect((await client.get('/me')).body.tier).toBe('expert')
		expect(response.body.subscription).toEqual({
			store: storeId,
			planId: 'sahra_expert_yearly',
			renewalPlanId: 'sahra_expert_yearly',
			state: 'active',
			expiresAt: new Date(subscription.expiryTime).toISOString()
		})
	})

	test('is granted by its notification when the app never submits it', async () => {
		const client = await server.createClient()
		await notifyChange(await buySubscription(client))
		expect(await getTier(client)).toBe('pro')
	})

	test('grants nothing once expired', async () => {
		const { response } = await createSubscriber({ state: 'expired', expiryTime: Date.now() - DAY_MS })
		expect(response.body).toMatchObject({ tier: 'free', subscription: null })
	})

	test('is refused for a product that is not a plan', async () => {
		const { response } = await createSubscriber({ productId: 'another_product' })
		expect(response.body.code).toBe('invalid_purchase')
	})

	test('is refused for another user, even before its buyer submits it', async () => {
		const otherClient = await server.createClient()
		const response = await submitPurchase(otherClient, await buySubscription(await server.createClient()))
		expect(response.body.code).toBe('purchase_of_another_account')
		expect(await getTier(otherClient)).toBe('free')
	})

	test('binds to one account when it names none and several submit it at once', async () => {
		const clients = await Promise.all([1, 2, 3, 4].map(() => server.createClient()))
		const subscription = await buySubscription(clients[0], { accountId: undefined })
		await Promise.all(clients.map(client => submitPurchase(client, subscription)))
		expect((await Promise.all(clients.map(getTier))).sort()).toEqual(['free', 'free', 'free', 'pro'])
	})

	test('can be restored on a new account after its account is deleted', async () => {
		const { client, subscription } = await createSubscriber()
		await client.delete('/me')
		expect((await submitPurchase(await server.createClient(), subscription)).body.tier).toBe('pro')
	})

	test('has its notifications accepted after its account is deleted', async () => {
		const { client, subscription } = await createSubscriber()
		await client.delete('/me')
		expect((await notifyChange(subscription)).status).toBe(204)
	})

	test('is extended by a renewal', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { expiryTime: subscription.expiryTime + PERIOD_MS })
		server.clock.setTime(subscription.expiryTime - DAY_MS)
		expect(await getTier(client)).toBe('pro')
	})

	test('is extended by the scheduled check when the renewal notification is lost', async () => {
		const { client, subscription } = await createSubscriber()
		server.clock.setTime(subscription.expiryTime)
		subscription.expiryTime += PERIOD_MS
		await runScheduledCheck()
		server.clock.setTime(subscription.expiryTime - DAY_MS)
		expect(await getTier(client)).toBe('pro')
	})

	test('lasts exactly until the end of the paid period once cancelled', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { state: 'cancelled' })
		server.clock.setTime(subscription.expiryTime - 1)
		expect(await getTier(client)).toBe('pro')
		server.clock.setTime(subscription.expiryTime)
		expect(await getTier(client)).toBe('free')
	})

	test('keeps its tier through the grace period', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { state: 'grace', graceExpiryTime: subscription.expiryTime + 16 * DAY_MS })
		server.clock.setTime(subscription.graceExpiryTime - 1)
		expect(await getStatus(client)).toMatchObject({ tier: 'pro', subscription: { state: 'grace' } })
	})

	test('loses its tier while on hold', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { state: 'onHold' })
		expect(await getStatus(client)).toMatchObject({ tier: 'free', subscription: { state: 'suspended' } })
	})

	test('keeps the higher tier until a scheduled downgrade starts', async () => {
		const { client, subscription } = await createSubscriber({ productId: 'sahra_expert_monthly' })
		await notifyChange(subscription, { nextProductId: 'sahra_pro_monthly' })
		expect(await getStatus(client)).toMatchObject({
			tier: 'expert',
			subscription: { renewalPlanId: 'sahra_pro_monthly' }
		})
	})

	test('ends at once on a refund', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { state: 'refunded' })
		expect(await readStoredTier(client)).toBe('free')
	})

	test('ends within a day of a refund whose notification is lost', async () => {
		const { client, subscription } = await createSubscriber()
		subscription.state = 'refunded'
		server.clock.advanceTime(DAY_MS)
		await runScheduledCheck()
		expect(await readStoredTier(client)).toBe('free')
	})

	test('stays refunded when its purchase token is replayed', async () => {
		const { client, subscription } = await createSubscriber()
		await notifyChange(subscription, { state: 'refunded' })
		expect((await submitPurchase(client, subscription)).body.tier).toBe('free')
	})

	test('stays refunded when an earlier notification arrives again', async () => {
		const { client, subscription } = await createSubscriber()
		const earlierNotification = await store.createNotification(subscription)
		await sendNotification(earlierNotification)
		await notifyChange(subscription, { state: 'refunded' })
		expect((await sendNotification(earlierNotification)).status).toBe(204)
		expect(await getTier(client)).toBe('free')
	})

	test('stays refunded when an earlier lookup finishes after the refund', async () => {
		const { client, subscription } = await createSubscriber()
		const storeClient = server.app.get(StoreBilling)[storeId]
		const { fetchSubscription } = storeClient
		vi.spyOn(storeClient, 'fetchSubscription').mockImplementationOnce(async reference => {
			const staleState = await fetchSubscription(reference)
			await notifyChange(subscription, { state: 'refunded' })
			return staleState
		})
		expect((await submitPurchase(client, subscription)).body.tier).toBe('free')
	})

	test('expires without removing library entries', async () => {
		const { client, subscription } = await createSubscriber()
		const title = await server.fixtures.createTitle()
		await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, liked: true })
		subscription.state = 'expired'
		server.clock.setTime(subscription.expiryTime)
		await runScheduledCheck()
		const library = await (await server.createSession(client.user.id)).get('/library')
		expect(await readStoredTier(client)).toBe('free')
		expect(library.body.items).toMatchObject([{ titleId: title.id, liked: true }])
	})

	test('keeps its tier past the renewal date during a store outage', async () => {
		const { client, subscription } = await createSubscriber()
		server.clock.setTime(subscription.expiryTime + UNCONFIRMED_RENEWAL_MS - 1)
		await store.runDuringOutage(runScheduledCheck)
		expect(await getTier(client)).toBe('pro')
	})

	test('has its notification refused with 503 during a store outage, so that the store retries', async () => {
		const { subscription } = await createSubscriber()
		const response = await store.runDuringOutage(() => notifyChange(subscription))
		expect(response.status).toBe(503)
	})

	test('is reported as unreachable, not invalid, when submitted during a store outage', async () => {
		const { response } = await store.runDuringOutage(createSubscriber)
		expect(response.body.code).toBe('store_unreachable')
	})
})

test('a Pro subscription takes over when an Expert subscription from the other store ends', async () => {
	const [apple, google] = ['apple', 'google'].map(createStoreHelpers)
	const { client, subscription } = await apple.createSubscriber({ productId: 'sahra_expert_monthly' })
	expect((await google.submitPurchase(client, google.buySubscription(client))).body.tier).toBe('expert')
	await apple.notifyChange(subscription, { state: 'expired' })
	expect(await getTier(client)).toBe('pro')
})

test('the scheduled check stores the free tier for an expired user who has no subscription', async () => {
	const client = await server.createClient({ tier: 'expert', tierExpiresAt: new Date(Date.now() - 1) })
	await runScheduledCheck()
	expect(await readStoredTier(client)).toBe('free')
})
