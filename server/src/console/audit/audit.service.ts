import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { AuditEntry, AuditQuery, LocalizedText, RecordList } from '@sahra/contract'
import { pickBy } from 'es-toolkit/object'
import { type EntityManager, Repository } from 'typeorm'
import { Clock } from '../../platform/clock.ts'
import { createContainsPattern } from '../records/like-pattern.ts'
import { AuditEntryEntity } from './audit-entry.entity.ts'

interface AuditEvent
	extends
		Pick<AuditEntryEntity, 'editorId' | 'action' | 'resource'>,
		Partial<Pick<AuditEntryEntity, 'recordId' | 'subjectUserId' | 'changes'>> {
	label: LocalizedText
}

@Injectable()
export class AuditService {
	constructor(
		@InjectRepository(AuditEntryEntity) private readonly entries: Repository<AuditEntryEntity>,
		private readonly clock: Clock
	) {}

	/** Pass the `manager` of a transaction to commit the entry together with the change that it describes. */
	async addEntry({ label, ...event }: AuditEvent, manager: EntityManager = this.entries.manager): Promise<void> {
		await manager.save(AuditEntryEntity, {
			...event,
			labelAr: label.ar,
			labelEn: label.en,
			createdAt: this.clock.now()
		})
	}

	async listEntries({ q, order, offset, limit, ...filters }: AuditQuery): Promise<RecordList<AuditEntry>> {
		const builder = this.entries
			.createQueryBuilder('entry')
			.leftJoinAndSelect('entry.editor', 'editor')
			.where(pickBy(filters, Boolean))
		if (q) {
			builder.andWhere(
				'(editor.email ILIKE :pattern OR entry.labelAr ILIKE :pattern OR entry.labelEn ILIKE :pattern)',
				{
					pattern: createContainsPattern(q)
				}
			)
		}
		const [entries, total] = await builder.orderBy('entry.id', order).offset(offset).limit(limit).getManyAndCount()
		const items = entries.map(({ editor, editorId, subjectUserId, createdAt, ...entry }) => ({
			...entry,
			editorEmail: editor?.email ?? null,
			createdAt: createdAt.toISOString()
		}))
		return { items, total }
	}
}
