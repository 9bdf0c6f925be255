import type { PlanId, StoreId, SubscriptionState } from '@sahra/contract'
import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('subscriptions')
export class SubscriptionEntity {
	@PrimaryColumn('text') store!: StoreId
	@PrimaryColumn('text') reference!: string
	@Column('uuid') userId!: string
	@Column('text') planId!: PlanId
	@Column('text', { nullable: true }) renewalPlanId!: PlanId | null
	@Column('text') state!: SubscriptionState
	@Column('timestamptz') expiresAt!: Date
	/** Drawn from a sequence before the store is queried, so that a slow response cannot overwrite a later one. */
	@Column('bigint') checkNumber!: string
	@Column('timestamptz', { nullable: true }) nextCheckAt!: Date | null
}

export type SubscriptionKey = Pick<SubscriptionEntity, 'store' | 'reference'>
