import { Column, Entity, PrimaryColumn } from 'typeorm'

/** An uploaded poster or avatar, re-encoded as JPEG. */
@Entity('images')
export class ImageEntity {
	/** The hexadecimal SHA-256 of `content`. */
	@PrimaryColumn('text') id!: string
	@Column('bytea') content!: Buffer
	@Column('timestamptz') uploadedAt!: Date
}
