import { Column, Entity, PrimaryColumn } from 'typeorm'

/** The nonce of an identity token that has been used, kept until that token expires. */
@Entity('apple_nonces')
export class AppleNonceEntity {
	@PrimaryColumn('text') nonceHash!: string
	@Column('timestamptz') expiresAt!: Date
}
