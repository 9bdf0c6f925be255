import { Column, Entity, PrimaryColumn } from 'typeorm'

/** A user without a row has every kind of notice turned on. */
@Entity('notification_prefs')
export class NotificationPrefEntity {
	@PrimaryColumn('uuid') userId!: string
	@Column('boolean') streamingAlerts!: boolean
	@Column('boolean') cinemaAlerts!: boolean
	@Column('boolean') themedNights!: boolean
	@Column('boolean') weeklyDigest!: boolean
}
