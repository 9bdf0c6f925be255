import type { LibraryEntry } from '@sahra/contract'
import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('library_entries')
export class LibraryEntryEntity {
	@PrimaryColumn('uuid') userId!: string
	@PrimaryColumn('bigint') titleId!: string
	@Column('boolean') watched!: boolean
	@Column('timestamptz', { nullable: true }) watchedAt!: Date | null
	@Column('real', { nullable: true }) rating!: number | null
	@Column('timestamptz', { nullable: true }) ratedAt!: Date | null
	@Column('boolean') liked!: boolean
	@Column('timestamptz', { nullable: true }) likedAt!: Date | null
	@Column('boolean') onWatchlist!: boolean
	@Column('timestamptz', { nullable: true }) watchlistedAt!: Date | null
	@Column('boolean') favourite!: boolean
	@Column('boolean') notInterested!: boolean
	@Column('text') source!: LibraryEntry['source']
	@Column('jsonb') editTimes!: LibraryEntry['editTimes']
	/** The user's library version at the last write. A trigger assigns it. */
	@Column({ type: 'bigint', insert: false, update: false }) version!: string
}
