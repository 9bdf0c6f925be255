import type { Country } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('themed_nights')
export class ThemedNightEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('text') nameAr!: string
	@Column('text') nameEn!: string
	@Column('text') messageAr!: string
	@Column('text') messageEn!: string
	@Column('bigint', { array: true }) titleIds!: string[]
	@Column('text', { array: true }) countries!: Country[]
	@Column('timestamptz') sendAt!: Date
	/** The countries whose subscribers have been notified. Each country is notified once. */
	@Column('text', { array: true }) sentCountries!: Country[]
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
