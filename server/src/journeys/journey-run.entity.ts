import type { JourneyFilters, Mood } from '@sahra/contract'
import { Column, Entity, PrimaryColumn } from 'typeorm'

/** A run's state, winner and swap count are derived from these columns. */
@Entity('journey_runs')
export class JourneyRunEntity {
	@PrimaryColumn('uuid') id!: string
	@Column('uuid') userId!: string
	@Column('text') mood!: Mood
	@Column('jsonb') filters!: JourneyFilters
	@Column('bigint', { array: true }) candidates!: string[]
	/** The winner of each match played, in match order. */
	@Column('bigint', { array: true }) picks!: string[]
	/** The titles that were swapped out of the run. */
	@Column('bigint', { array: true }) swappedTitleIds!: string[]
	@Column('timestamptz') startedAt!: Date
	@Column('timestamptz') lastActiveAt!: Date
}
