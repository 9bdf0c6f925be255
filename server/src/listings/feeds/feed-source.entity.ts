import type { Country, FeedFailure, FeedKind, FeedResult } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('feed_sources')
export class FeedSourceEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('text') name!: string
	@Column('text') kind!: FeedKind
	@Column('text') country!: Country
	/** May contain credentials, so it must not appear in logs or error messages. */
	@Column('text') url!: string
	@Column('boolean') isEnabled!: boolean
	/** The UTC date for which the daily refresh was last enqueued. */
	@Column('date', { nullable: true, select: false }) lastScheduledOn?: string | null
	@Column('timestamptz', { nullable: true }) lastRunAt!: Date | null
	@Column('timestamptz', { nullable: true }) lastSuccessAt!: Date | null
	@Column('jsonb', { nullable: true }) lastError!: FeedFailure | null
	@Column('jsonb', { nullable: true }) lastResult!: FeedResult | null
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
