import type { Country, Language, Tier } from '@sahra/contract'
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('users')
export class UserEntity {
	@PrimaryGeneratedColumn('uuid') id!: string
	@Column('text', { nullable: true }) email!: string | null
	@Column('text', { nullable: true }) phone!: string | null
	@Column('text') displayName!: string
	@Column('text') language!: Language
	@Column('text') country!: Country
	@Column('text') tier!: Tier
	/** Null when `tier` does not expire. */
	@Column('timestamptz', { nullable: true }) tierExpiresAt!: Date | null
	@Column('boolean') expertVerified!: boolean
	@Column('boolean') isEditor!: boolean
	@Column('text', { array: true }) serviceIds!: string[]
	@Column('bigint') libraryVersion!: string
	@Column('timestamptz') createdAt!: Date
}
