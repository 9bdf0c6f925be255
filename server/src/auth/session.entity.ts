import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm'

@Entity('sessions')
export class SessionEntity {
	@PrimaryGeneratedColumn('uuid') id!: string
	@Column('uuid') userId!: string
	@Column('text') sessionTokenHash!: string
	@Column('timestamptz') sessionExpiresAt!: Date
	@Column('text') refreshTokenHash!: string
	/** Remains valid until the rotated pair is first used, in case the refresh response was lost. */
	@Column('text', { nullable: true }) previousRefreshTokenHash!: string | null
	@Column('timestamptz') refreshExpiresAt!: Date
}
