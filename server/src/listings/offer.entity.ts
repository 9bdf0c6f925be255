import type { Country } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('offers')
export class OfferEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('bigint') titleId!: string
	@Column('text') country!: Country
	@Column('text') serviceId!: string
	@Column('text') serviceName!: string
	@Column('text', { nullable: true }) deepLink!: string | null
	@Column('text', { nullable: true }) webUrl!: string | null
	@Column('date', { nullable: true }) addedAt!: string | null
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
