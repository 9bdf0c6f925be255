import { z } from 'zod'
import { timestampSchema } from '../common/index.ts'
import { TIERS } from '../users/index.ts'

export const STORE_IDS = ['apple', 'google'] as const
export type StoreId = (typeof STORE_IDS)[number]

export const PAID_TIERS = ['pro', 'expert'] as const
export type PaidTier = (typeof PAID_TIERS)[number]

export const BILLING_PERIODS = ['monthly', 'yearly'] as const
export type BillingPeriod = (typeof BILLING_PERIODS)[number]

/** The product ids in both stores. */
export const PLAN_IDS = [
	'sahra_pro_monthly',
	'sahra_pro_yearly',
	'sahra_expert_monthly',
	'sahra_expert_yearly'
] as const
export type PlanId = (typeof PLAN_IDS)[number]

export const PLANS: Record<PlanId, { tier: PaidTier; period: BillingPeriod }> = {
	sahra_pro_monthly: { tier: 'pro', period: 'monthly' },
	sahra_pro_yearly: { tier: 'pro', period: 'yearly' },
	sahra_expert_monthly: { tier: 'expert', period: 'monthly' },
	sahra_expert_yearly: { tier: 'expert', period: 'yearly' }
}

export const getPlanId = (tier: PaidTier, period: BillingPeriod): PlanId => `sahra_${tier}_${period}`

export const findPlanId = (productId: string | null | undefined): PlanId | null =>
	PLAN_IDS.find(planId => planId === productId) ?? null

/**
 * `grace`: a renewal payment failed and access continues. `suspended`: unpaid or paused, and may resume.
 * `ended`: expired or refunded. `replaced`: superseded by another Play purchase token, permanently.
 */
export const SUBSCRIPTION_STATES = ['active', 'grace', 'suspended', 'ended', 'replaced'] as const
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number]

export const subscriptionSchema = z.object({
	store: z.enum(STORE_IDS),
	planId: z.enum(PLAN_IDS),
	/** The plan of the next period, or null when the subscription does not renew. */
	renewalPlanId: z.enum(PLAN_IDS).nullable(),
	state: z.enum(SUBSCRIPTION_STATES),
	expiresAt: timestampSchema
})
export type Subscription = z.infer<typeof subscriptionSchema>

export const billingStatusSchema = z.object({
	tier: z.enum(TIERS),
	/** The subscription that grants `tier`, or else one that may resume. */
	subscription: subscriptionSchema.nullable(),
	/** The stores whose purchases this server can verify. */
	availableStores: z.array(z.enum(STORE_IDS))
})
export type BillingStatus = z.infer<typeof billingStatusSchema>

export const storeParamsSchema = z.object({ store: z.enum(STORE_IDS) })
export type StoreParams = z.infer<typeof storeParamsSchema>

export const purchaseSubmissionSchema = storeParamsSchema.extend({
	/** Apple's signed transaction, or Google's purchase token. */
	purchaseToken: z
		.string()
		.max(20_000)
		.regex(/^\w[\w.-]*$/)
})
export type PurchaseSubmission = z.infer<typeof purchaseSubmissionSchema>
