import { Column, Entity, PrimaryColumn } from 'typeorm'

@Entity('apple_identities')
export class AppleIdentityEntity {
	/** The identity token's `sub` claim. */
	@PrimaryColumn('text') subject!: string
	@Column('uuid') userId!: string
	/** Kept only so that it can be revoked when the account is deleted. */
	@Column('text') encryptedRefreshToken!: string
}
