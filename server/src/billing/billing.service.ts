import { Injectable, Logger } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import {
	type BillingStatus,
	type PurchaseSubmission,
	STORE_IDS,
	type StoreId,
	type Subscription
} from '@sahra/contract'
import { forEachAsync } from 'es-toolkit/array'
import { LessThanOrEqual, Repository } from 'typeorm'
import { ApiError } from '../http/api-error.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { addMilliseconds, Clock, HOUR_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { UsersService } from '../users/users.service.ts'
import {
	INVALID_PURCHASE,
	PURCHASE_OF_ANOTHER_ACCOUNT,
	PURCHASES_UNAVAILABLE,
	STORE_UNREACHABLE
} from './billing-errors.ts'
import { findGrantingSubscription, getNextCheckTime, RETRY_INTERVAL_MS } from './entitlement.ts'
import { EntitlementsService } from './entitlements.service.ts'
import { StoreBilling, type StoreClient, type StoreNotification } from './store-billing.ts'
import { SubscriptionEntity, type SubscriptionKey } from './subscription.entity.ts'

const SUBMISSIONS_PER_USER: RateLimit = { name: 'purchase-submissions', maxCount: 60, windowMs: HOUR_MS }
const CHECKS_PER_RUN = 200
const CHECK_CONCURRENCY = 4

const mapSubscription = ({ store, planId, renewalPlanId, state, expiresAt }: SubscriptionEntity): Subscription => ({
	store,
	planId,
	renewalPlanId,
	state,
	expiresAt: expiresAt.toISOString()
})

/**
 * A purchase, a notification and a scheduled check only name a subscription. Its state is always read from the
 * store, so repeated and reordered notifications have no effect of their own.
 */
@Injectable()
export class BillingService {
	private readonly logger = new Logger(BillingService.name)

	constructor(
		@InjectRepository(SubscriptionEntity) private readonly subscriptions: Repository<SubscriptionEntity>,
		private readonly stores: StoreBilling,
		private readonly entitlements: EntitlementsService,
		private readonly users: UsersService,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerJob({
			name: 'check-subscriptions',
			cron: '* * * * *',
			queueOptions: { policy: 'stately', retryLimit: 0 },
			handler: () => this.checkDueSubscriptions()
		})
		for (const store of STORE_IDS) {
			if (!stores[store]) this.logger.log(`Purchases are unavailable for store "${store}": its settings are not set`)
		}
	}

	async getStatus(userId: string): Promise<BillingStatus> {
		const subscriptions = await this.subscriptions.findBy({ userId })
		const subscription =
			findGrantingSubscription(subscriptions, this.clock.now()) ??
			subscriptions.find(({ state }) => state === 'suspended')
		return {
			tier: (await this.users.getUser(userId)).tier,
			subscription: subscription ? mapSubscription(subscription) : null,
			availableStores: STORE_IDS.filter(store => this.stores[store])
		}
	}

	async submitPurchase(userId: string, { store, purchaseToken }: PurchaseSubmission): Promise<BillingStatus> {
		await this.rateLimiter.countEvent(SUBMISSIONS_PER_USER, userId)
		const reference = await this.getClient(store).getPurchaseReference(purchaseToken)
		const ownerId = await this.checkSubscription({ store, reference }, userId)
		if (ownerId === null) throw new ApiError(INVALID_PURCHASE)
		if (ownerId !== userId) throw new ApiError(PURCHASE_OF_ANOTHER_ACCOUNT)
		return this.getStatus(userId)
	}

	async handleNotification(store: StoreId, notification: StoreNotification): Promise<void> {
		const reference = await this.getClient(store).getNotificationReference(notification)
		if (reference) await this.checkSubscription({ store, reference })
	}

	async checkDueSubscriptions(): Promise<void> {
		const now = this.clock.now()
		const dueSubscriptions = await this.subscriptions.find({
			where: { nextCheckAt: LessThanOrEqual(now) },
			order: { nextCheckAt: 'ASC' },
			take: CHECKS_PER_RUN
		})
		const recheckSubscription = async (subscription: SubscriptionEntity): Promise<void> => {
			const { store, reference, checkNumber } = subscription
			// Rescheduling first keeps a subscription whose check fails from blocking the others.
			const nextCheckAt = getNextCheckTime(subscription, now)
			await this.subscriptions.update({ store, reference, checkNumber }, { nextCheckAt })
			await this.checkSubscription({ store, reference }).catch((error: unknown) => {
				if (!(error instanceof ApiError)) this.logger.error(error)
			})
		}
		await forEachAsync(dueSubscriptions, recheckSubscription, { concurrency: CHECK_CONCURRENCY })
		await this.entitlements.downgradeExpiredUsers()
	}

	/** Stores the subscription's current state. Returns its owner's id, or null when it is unknown or has no owner. */
	private async checkSubscription(key: SubscriptionKey, claimantId?: string): Promise<string | null> {
		const client = this.getClient(key.store)
		const [{ checkNumber }] = await this.subscriptions.query<[{ checkNumber: string }]>(
			`SELECT nextval('subscription_check_numbers') AS "checkNumber"`
		)
		const subscription = await client.fetchSubscription(key.reference).catch((error: unknown) => {
			this.logStoreFailure('Subscription lookup', key, error)
			throw new ApiError(STORE_UNREACHABLE)
		})
		const ownerId = subscription && (await this.entitlements.saveCheck({ key, checkNumber, subscription, claimantId }))
		if (!ownerId) return null

		try {
			await subscription.acknowledgePurchase?.()
		} catch (error) {
			this.logStoreFailure('Purchase acknowledgement', key, error)
			await this.subscriptions.update(key, { nextCheckAt: addMilliseconds(this.clock.now(), RETRY_INTERVAL_MS) })
		}
		return ownerId
	}

	private getClient(store: StoreId): StoreClient {
		const client = this.stores[store]
		if (!client) throw new ApiError(PURCHASES_UNAVAILABLE)
		return client
	}

	/** An HTTP client's message can quote the request URL, which contains the purchase token. */
	private logStoreFailure(operation: string, { store, reference }: SubscriptionKey, error: unknown): void {
		this.logger.warn(`${operation} failed for store "${store}": ${String(error).replaceAll(reference, '[reference]')}`)
	}
}
