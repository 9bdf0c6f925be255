import { Column, Entity, PrimaryColumn, VirtualColumn } from 'typeorm'

@Entity('taste_models')
export class TasteModelEntity {
	/** Always true, which limits the table to one row. */
	@PrimaryColumn('boolean') id!: boolean
	@Column('uuid') version!: string
	@Column('timestamptz') trainedAt!: Date
	/** The result of serializeModel. */
	@Column('bytea', { select: false }) data!: Buffer
	@VirtualColumn('integer', { query: alias => `octet_length(${alias}.data)` }) byteCount!: number
}
