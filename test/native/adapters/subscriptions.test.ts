import { PLAN_IDS, PLANS } from '@sahra/contract'
import { Platform } from 'react-native'
import * as store from 'react-native-iap'
import { createNativeSubscriptions } from '../../../app/src/services/native/subscriptions'
import { describePlatform } from '../support/platform-tests'

const USER_ID = '0b0e7c1e-5d0a-4c58-9d54-0c6f1f0a7a11'
const PRO_PLAN_ID = PLAN_IDS.find(planId => PLANS[planId].tier === 'pro')
const EXPERT_PLAN_ID = PLAN_IDS.find(planId => PLANS[planId].tier === 'expert')
const PURCHASE = { productId: PRO_PLAN_ID, purchaseState: 'purchased', purchaseToken: 'purchase-token' }

const submitPurchase = jest.fn()
const api = { sendRequest: async ({ url, body }) => (url === '/me' ? { id: USER_ID } : submitPurchase(body)) }
const subscriptions = createNativeSubscriptions(api)
const [emitPurchase] = store.purchaseUpdatedListener.mock.lastCall
const [emitError] = store.purchaseErrorListener.mock.lastCall

function purchasePlan(planId, emitOutcome = () => emitPurchase(PURCHASE)) {
	store.requestPurchase.mockImplementationOnce(async () => emitOutcome())
	return subscriptions.purchase(planId)
}

const getPurchaseRequest = () => store.requestPurchase.mock.lastCall[0].request

beforeEach(() => jest.clearAllMocks())

test('a plan shows its recurring price and not a trial price', async () => {
	const prices = await subscriptions.getPrices()

	expect(prices[PRO_PLAN_ID]).toEqual({ displayPrice: 'SAR 14.99', amount: 14.99 })
})

test('a completed purchase is submitted to the API', async () => {
	expect(await purchasePlan(PRO_PLAN_ID)).toBe('purchased')

	const storeId = Platform.select({ ios: 'apple', android: 'google' })
	expect(submitPurchase).toHaveBeenCalledWith({ store: storeId, purchaseToken: 'purchase-token' })
})

test('the store receives the user id', async () => {
	await purchasePlan(PRO_PLAN_ID)

	expect(getPurchaseRequest()).toMatchObject(
		Platform.select({
			ios: { apple: { appAccountToken: USER_ID } },
			android: { google: { obfuscatedAccountId: USER_ID } }
		})
	)
})

test('the app finishes an accepted transaction only on iOS', async () => {
	await purchasePlan(PRO_PLAN_ID)

	expect(store.finishTransaction).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }))
})

test('a transaction stays unfinished when the API request fails', async () => {
	submitPurchase.mockRejectedValueOnce(new Error('API unreachable'))

	await expect(purchasePlan(PRO_PLAN_ID)).rejects.toThrow('API unreachable')

	expect(store.finishTransaction).not.toHaveBeenCalled()
})

test.each([
	['a cancellation', 'cancelled', () => emitError({ code: store.ErrorCode.UserCancelled })],
	['a wait for approval', 'pending', () => emitError({ code: store.ErrorCode.DeferredPayment })],
	['an unpaid purchase', 'pending', () => emitPurchase({ ...PURCHASE, purchaseState: 'pending' })]
])('%s resolves as %s and submits nothing', async (_name, expected, emitOutcome) => {
	expect(await purchasePlan(PRO_PLAN_ID, emitOutcome)).toBe(expected)
	expect(submitPurchase).not.toHaveBeenCalled()
})

test("restore submits the store account's purchases", async () => {
	store.getAvailablePurchases.mockResolvedValueOnce([PURCHASE])

	await subscriptions.restore()

	expect(submitPurchase).toHaveBeenCalledWith(expect.objectContaining({ purchaseToken: 'purchase-token' }))
})

describePlatform('android', () => {
	test.each([
		[PRO_PLAN_ID, EXPERT_PLAN_ID, 'with-time-proration'],
		[EXPERT_PLAN_ID, PRO_PLAN_ID, 'deferred']
	])('a change from %s to %s replaces the subscription in mode %s', async (oldProductId, planId, replacementMode) => {
		store.getAvailablePurchases.mockResolvedValueOnce([{ ...PURCHASE, productId: oldProductId }])

		await purchasePlan(planId)

		expect(getPurchaseRequest().google).toMatchObject({
			purchaseToken: 'purchase-token',
			subscriptionProductReplacementParams: { oldProductId, replacementMode }
		})
	})
})
