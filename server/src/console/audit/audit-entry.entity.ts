import type { AuditAction, AuditedResource, FieldChange } from '@sahra/contract'
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm'
import { UserEntity } from '../../users/user.entity.ts'

@Entity('audit_entries')
export class AuditEntryEntity {
	@PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string
	@Column('uuid', { nullable: true }) editorId!: string | null
	@ManyToOne(() => UserEntity) @JoinColumn({ name: 'editor_id' }) editor!: UserEntity | null
	/** The user whose personal data the entry contains. Deleting that account deletes the entry. */
	@Column('uuid', { nullable: true }) subjectUserId!: string | null
	@Column('text') action!: AuditAction
	@Column('text') resource!: AuditedResource
	@Column('text', { nullable: true }) recordId!: string | null
	@Column('text') labelAr!: string
	@Column('text') labelEn!: string
	@Column('jsonb') changes!: FieldChange[]
	@Column('timestamptz') createdAt!: Date
}
