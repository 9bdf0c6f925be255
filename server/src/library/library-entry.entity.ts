import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('library_entries')
export class LibraryEntryEntity {
	@PrimaryColumn('uuid') userId!: string
	@PrimaryColumn('bigint') titleId!: string
	@Column('boolean') watched!: boolean
	@Column('timestamptz', { nullable: true }) watchedAt!: Date | null
	@Column('real', { nullable: true }) rating!: number | null
	@Column('boolean') liked!: boolean
	@Column('boolean') onWatchlist!: boolean
	@Column('boolean') favourite!: boolean
	@Column('boolean') notInterested!: boolean
	@Column('text') source!: 'app' | 'letterboxd'
}
