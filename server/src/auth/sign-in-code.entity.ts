import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('sign_in_codes')
export class SignInCodeEntity {
	@PrimaryColumn('text') addressHash!: string
	@Column('text') codeHash!: string
	@Column('integer') attemptCount!: number
	@Column('timestamptz') expiresAt!: Date
}
