import { Entity, PrimaryColumn } from 'typeorm'

/** Two similar titles that an editor has confirmed to be different works. */
@Entity('distinct_title_pairs')
export class DistinctTitlePairEntity {
	@PrimaryColumn('bigint') lowerTitleId!: string
	@PrimaryColumn('bigint') higherTitleId!: string
}
