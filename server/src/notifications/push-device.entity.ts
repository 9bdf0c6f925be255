import { Column, Entity, PrimaryColumn } from 'typeorm'

/** An installation of the app. The row is deleted with its session. */
@Entity('push_devices')
export class PushDeviceEntity {
	@PrimaryColumn('text') tokenHash!: string
	@Column('uuid') sessionId!: string
	/** Notices up to this id have been displayed on the device or precede its registration. */
	@Column('bigint') lastNoticeId!: string
}
