import type { Country, ShowtimeStatus } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('showtimes')
export class ShowtimeEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('bigint') titleId!: string
	@Column('text') country!: Country
	@Column('text') city!: string
	@Column('text') cityAr!: string
	@Column('text') cinemaName!: string
	@Column('text') cinemaNameAr!: string
	@Column('text') status!: ShowtimeStatus
	@Column('date', { nullable: true }) releaseDate!: string | null
	@Column('text', { array: true }) times!: string[]
	@Column('text', { nullable: true }) bookingUrl!: string | null
	@Column('timestamptz') fetchedAt!: Date
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
