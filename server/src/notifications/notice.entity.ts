import type { NoticeKind } from '@sahra/contract'
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm'
import { ThemedNightEntity } from './themed-night.entity.ts'

/** A notice stores only its subject. The text is composed on read, so it follows a change of language. */
@Entity('notices')
export class NoticeEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('uuid') userId!: string
	@Column('text') kind!: NoticeKind
	@Column('bigint', { array: true }) titleIds!: string[]
	/** The services that the titles of a streaming alert arrived on. */
	@Column('text', { array: true }) serviceIds!: string[]
	@ManyToOne(() => ThemedNightEntity) @JoinColumn({ name: 'themed_night_id' }) themedNight!: ThemedNightEntity | null
	/** The Thursday of a digest's week. */
	@Column('date', { nullable: true }) digestDate!: string | null
	/** Set while a digest's e-mail is waiting to be sent. */
	@Column('timestamptz', { nullable: true }) mailDueAt!: Date | null
	@Column('boolean') isRead!: boolean
	@Column('timestamptz') createdAt!: Date
}
