import { hasTier, PLANS, TIERS } from '@sahra/contract'
import { sortBy } from 'es-toolkit/array'
import { clamp } from 'es-toolkit/math'
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../platform/clock.ts'
import type { UserEntity } from '../users/user.entity.ts'
import type { SubscriptionEntity } from './subscription.entity.ts'

/** How long a subscription that is set to renew keeps its tier while the store has not reported the outcome. */
export const UNCONFIRMED_RENEWAL_MS = 7 * DAY_MS
export const RETRY_INTERVAL_MS = 10 * MINUTE_MS
const CHECK_INTERVAL_MS = DAY_MS
/** Longer than Apple's billing retry (60 days) and Google's longest pause (3 months). */
const MAX_SUSPENSION_MS = 120 * DAY_MS

type SubscriptionTerms = Pick<SubscriptionEntity, 'planId' | 'renewalPlanId' | 'state' | 'expiresAt'>
type Entitlement = Pick<UserEntity, 'tier' | 'tierExpiresAt'>

const getAccessEnd = ({ expiresAt, renewalPlanId }: SubscriptionTerms): Date =>
	addMilliseconds(expiresAt, renewalPlanId ? UNCONFIRMED_RENEWAL_MS : 0)

const grantsAccess = (subscription: SubscriptionTerms, now: Date): boolean =>
	(subscription.state === 'active' || subscription.state === 'grace') && getAccessEnd(subscription) > now

/** Returns the subscription that grants the highest tier for the longest time. */
export const findGrantingSubscription = <Terms extends SubscriptionTerms>(
	subscriptions: Terms[],
	now: Date
): Terms | undefined =>
	sortBy(
		subscriptions.filter(subscription => grantsAccess(subscription, now)),
		[({ planId }) => TIERS.indexOf(PLANS[planId].tier), subscription => getAccessEnd(subscription).getTime()]
	).at(-1)

/** A `current` tier without an expiry was granted by the operator, and only a higher purchase replaces it. */
export const computeEntitlement = (
	current: Entitlement,
	subscriptions: SubscriptionTerms[],
	now: Date
): Entitlement => {
	const subscription = findGrantingSubscription(subscriptions, now)
	const tier = subscription ? PLANS[subscription.planId].tier : 'free'
	if (current.tierExpiresAt === null && hasTier(current.tier, tier)) return { tier: current.tier, tierExpiresAt: null }
	return { tier, tierExpiresAt: subscription ? getAccessEnd(subscription) : null }
}

/** The daily check finds refunds and renewals whose notification was lost. Returns null when no check is needed. */
export const getNextCheckTime = (subscription: SubscriptionTerms, now: Date): Date | null => {
	const remainingMs = subscription.expiresAt.getTime() - now.getTime()
	if (subscription.state === 'ended' || subscription.state === 'replaced' || remainingMs < -MAX_SUSPENSION_MS) {
		return null
	}
	if (!grantsAccess(subscription, now)) return addMilliseconds(now, CHECK_INTERVAL_MS)
	return addMilliseconds(now, clamp(remainingMs, RETRY_INTERVAL_MS, CHECK_INTERVAL_MS))
}
