import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('critics')
export class CriticEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('text', { nullable: true }) externalId!: string | null
	@Column('text') nameAr!: string
	@Column('text') nameEn!: string
	@Column('text') bioAr!: string
	@Column('text') bioEn!: string
	@Column('text', { nullable: true }) channelUrl!: string | null
	@Column('text', { nullable: true }) avatarUrl!: string | null
	/** Set on the profile of a Cinema Expert user. */
	@Column('uuid', { nullable: true }) userId!: string | null
	@Column({ type: 'integer', insert: false, update: false }) version!: number
}
