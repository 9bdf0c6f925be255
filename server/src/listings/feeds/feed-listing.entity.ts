import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

/** Records that a source lists an offer or a showtime. Deleting a listing's last such row deletes the listing. */
@Entity('feed_listings')
export class FeedListingEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('bigint') sourceId!: string
	@Column('bigint', { nullable: true }) offerId!: string | null
	@Column('bigint', { nullable: true }) showtimeId!: string | null
}
