import { Injectable } from '@nestjs/common'
import { compact, uniq } from 'es-toolkit/array'
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm'
import { z } from 'zod'
import { Clock } from '../platform/clock.ts'
import { UserEntity } from '../users/user.entity.ts'
import { computeEntitlement, getNextCheckTime } from './entitlement.ts'
import type { StoreSubscription } from './store-billing.ts'
import { SubscriptionEntity, type SubscriptionKey } from './subscription.entity.ts'

interface StoreCheck {
	key: SubscriptionKey
	checkNumber: string
	subscription: StoreSubscription
	/** The signed-in user who submitted the purchase, if any. */
	claimantId?: string
}

/** Records what the stores report and derives `users.tier` from it. */
@Injectable()
export class EntitlementsService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly clock: Clock
	) {}

	/**
	 * Returns the id of the subscription's owner, or null when it has none and was not stored. The owner is the account
	 * that paid, else the recorded owner, else the claimant, who can thus restore a deleted account's purchase.
	 */
	saveCheck({ key, checkNumber, subscription, claimantId }: StoreCheck): Promise<string | null> {
		const { planId, renewalPlanId, state, expiresAt, accountId, previousReference } = subscription
		return this.dataSource.transaction(async manager => {
			// A row lock would not serialize two first submissions of one purchase.
			await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`subscription:${key.reference}`])
			const subscriptions = manager.getRepository(SubscriptionEntity)
			const stored = await subscriptions.findOne({ where: key, lock: { mode: 'pessimistic_write' } })
			if (stored && (stored.state === 'replaced' || BigInt(stored.checkNumber) > BigInt(checkNumber))) {
				return stored.userId
			}

			const previous = previousReference
				? await subscriptions.findOneBy({ ...key, reference: previousReference })
				: null
			const userId = (await this.findPayerId(manager, accountId)) ?? stored?.userId ?? previous?.userId ?? claimantId
			if (!userId) return null

			const nextCheckAt = getNextCheckTime(subscription, this.clock.now())
			const row = { ...key, userId, planId, renewalPlanId, state, expiresAt, checkNumber, nextCheckAt }
			await subscriptions.upsert(row, ['store', 'reference'])
			if (previous) {
				await subscriptions.update({ ...key, reference: previous.reference }, { state: 'replaced', nextCheckAt: null })
			}
			const affectedUserIds = uniq(compact([userId, stored?.userId, previous?.userId])).sort()
			for (const affectedUserId of affectedUserIds) await this.updateTier(manager, affectedUserId)
			return userId
		})
	}

	/** Requests already treat an expired tier as free. Writing it removes an Expert's scores from app ratings. */
	async downgradeExpiredUsers(): Promise<void> {
		const users = await this.dataSource.manager.find(UserEntity, {
			select: { id: true },
			where: { tierExpiresAt: LessThanOrEqual(this.clock.now()) }
		})
		for (const user of users) await this.dataSource.transaction(manager => this.updateTier(manager, user.id))
	}

	private async findPayerId(manager: EntityManager, accountId: string | undefined): Promise<string | undefined> {
		const id = z.uuid().safeParse(accountId).data
		return id && (await manager.findOneBy(UserEntity, { id }))?.id
	}

	/** The lock on the user serializes concurrent changes to their subscriptions. */
	private async updateTier(manager: EntityManager, userId: string): Promise<void> {
		const user = await manager.findOne(UserEntity, { where: { id: userId }, lock: { mode: 'for_no_key_update' } })
		if (!user) return
		const subscriptions = await manager.findBy(SubscriptionEntity, { userId })
		await manager.update(UserEntity, userId, computeEntitlement(user, subscriptions, this.clock.now()))
	}
}
