import { hasTier, PLAN_IDS, PLANS, SUBSCRIPTION_STATES } from '@sahra/contract'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { computeEntitlement, getNextCheckTime } from '../../server/src/billing/entitlement.ts'
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../server/src/platform/clock.ts'

fc.configureGlobal({ seed: 6 })

const NOW = new Date('2027-01-08T12:00:00Z')
const FREE_USER = { tier: 'free', tierExpiresAt: null }

const subscriptionArbitrary = fc.record({
	planId: fc.constantFrom(...PLAN_IDS),
	renewalPlanId: fc.constantFrom(null, ...PLAN_IDS),
	state: fc.constantFrom(...SUBSCRIPTION_STATES),
	expiresAt: fc.integer({ min: -20, max: 20 }).map(days => addMilliseconds(NOW, days * DAY_MS))
})
const subscriptionsArbitrary = fc.array(subscriptionArbitrary, { maxLength: 5 })

const createActiveSubscription = (planId, remainingMs = DAY_MS) => ({
	planId,
	renewalPlanId: planId,
	state: 'active',
	expiresAt: addMilliseconds(NOW, remainingMs)
})

test('the entitlement does not depend on the order of subscriptions', () => {
	fc.assert(
		fc.property(subscriptionsArbitrary, subscriptions => {
			const expected = computeEntitlement(FREE_USER, subscriptions, NOW)
			expect(computeEntitlement(FREE_USER, subscriptions.toReversed(), NOW)).toEqual(expected)
		})
	)
})

test('a paid period grants at least its tier, whatever the other subscriptions are', () => {
	fc.assert(
		fc.property(subscriptionsArbitrary, fc.constantFrom(...PLAN_IDS), (others, planId) => {
			const { tier } = computeEntitlement(FREE_USER, [createActiveSubscription(planId), ...others], NOW)
			expect(hasTier(tier, PLANS[planId].tier)).toBe(true)
		})
	)
})

test('a purchased tier always has an expiry in the future', () => {
	fc.assert(
		fc.property(subscriptionsArbitrary, subscriptions => {
			const { tier, tierExpiresAt } = computeEntitlement(FREE_USER, subscriptions, NOW)
			expect(tierExpiresAt > NOW).toBe(tier !== 'free')
		})
	)
})

test('a tier granted without expiry survives a lower purchase', () => {
	const grant = { tier: 'expert', tierExpiresAt: null }
	expect(computeEntitlement(grant, [createActiveSubscription('sahra_pro_monthly')], NOW)).toEqual(grant)
})

test('a subscription in its last day is checked at its expiry', () => {
	const subscription = createActiveSubscription('sahra_pro_monthly', 3 * HOUR_MS)
	expect(getNextCheckTime(subscription, NOW)).toEqual(subscription.expiresAt)
})

test('a subscription that expired a year ago is no longer checked', () => {
	expect(getNextCheckTime(createActiveSubscription('sahra_pro_monthly', -365 * DAY_MS), NOW)).toBeNull()
})
