import { Column, Entity, PrimaryColumn } from 'typeorm'

/** A user's latest request for Expert verification. */
@Entity('verification_requests')
export class VerificationRequestEntity {
	@PrimaryColumn('uuid') userId!: string
	@Column('text') message!: string
	@Column('text', { nullable: true }) linkUrl!: string | null
	@Column('timestamptz') createdAt!: Date
	/** Null while the request is pending. The outcome is users.expert_verified. */
	@Column('timestamptz', { nullable: true }) decidedAt!: Date | null
}
