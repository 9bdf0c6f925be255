import type { Country } from '@sahra/contract'
import { Column, Entity, PrimaryColumn } from 'typeorm'

/** A title's arrival on a service or in cinemas. Triggers on `offers` and `showtimes` insert the rows. */
@Entity('title_arrivals')
export class TitleArrivalEntity {
	@PrimaryColumn('bigint') titleId!: string
	@PrimaryColumn('text') country!: Country
	/** Empty for an arrival in cinemas. */
	@PrimaryColumn('text') serviceId!: string
	@Column('date') addedOn!: string
	@Column('timestamptz') recordedAt!: Date
	/** True until the users who have the title on their watchlist have been notified. */
	@Column('boolean') isPending!: boolean
}
