import { Injectable } from '@nestjs/common'
import {
	type AuditAction,
	type FieldChange,
	listFieldChanges,
	VERSION_CONFLICT,
	type VersionedRecord
} from '@sahra/contract'
import { DataSource, type EntityManager, type ObjectLiteral } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { getErrorCode, UNIQUE_VIOLATION } from '../../database/database-errors.ts'
import { ApiError, type ErrorDefinition, NOT_FOUND } from '../../http/api-error.ts'
import { Clock } from '../../platform/clock.ts'
import { AuditService } from '../audit/audit.service.ts'
import { RecordReader } from './record-reader.ts'
import type { ResourceDefinition, ResourceRow } from './resource-definition.ts'

const REDACTED_VALUE = '•••'

const STALE_VERSION: ErrorDefinition = {
	status: 409,
	code: VERSION_CONFLICT,
	message: { ar: 'تغيّر هذا السجل بعد أن فتحته.', en: 'This record changed after you opened it.' }
}

/** Identifies who writes, and the record and version that they loaded. */
interface WriteTarget extends VersionedRecord {
	editorId: string
}

interface RowChange<Row> {
	/** The row as written, or as it was before its deletion. */
	row: Row
	changes: FieldChange[]
}

const lockRow = async <Row extends ResourceRow>(
	manager: EntityManager,
	entity: new () => Row,
	id: string
): Promise<Row> => {
	const row = await manager.createQueryBuilder(entity, 'record').whereInIds(id).setLock('for_no_key_update').getOne()
	if (!row) throw new ApiError(NOT_FOUND)
	return row
}

const redactChanges = (changes: FieldChange[], redactedFields: string[] = []): FieldChange[] =>
	changes.map(change =>
		redactedFields.includes(change.field)
			? { field: change.field, before: REDACTED_VALUE, after: REDACTED_VALUE }
			: change
	)

/** Every editorial write: conflict detection, the audit entry and the catalogue update. */
@Injectable()
export class RecordWriter {
	constructor(
		private readonly dataSource: DataSource,
		private readonly reader: RecordReader,
		private readonly audit: AuditService,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	createRecord<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		editorId: string,
		input: Input
	): Promise<Row> {
		return this.commitChange(resource, editorId, 'create', async manager => {
			const values = resource.getValues(input, { previous: null, now: this.clock.now(), catalogue: this.catalogue })
			const { identifiers } = await manager.insert<ObjectLiteral>(resource.entity, values)
			const row = await lockRow(manager, resource.entity, identifiers[0].id as string)
			return { row, changes: listFieldChanges({}, row) }
		})
	}

	updateRecord<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		target: WriteTarget,
		input: Input
	): Promise<Row> {
		return this.changeRecord(resource, target, 'update', previous =>
			resource.getValues(input, { previous, now: this.clock.now(), catalogue: this.catalogue })
		)
	}

	async deleteRecord<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		target: WriteTarget
	): Promise<void> {
		await this.changeRecord(resource, target, 'delete', previous => {
			resource.assertDeletable?.(previous)
			return resource.getRemovalValues?.(this.clock.now()) ?? null
		})
	}

	/** Writes the columns that `getValues` returns, or deletes the row when it returns null. */
	changeRecord<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		{ editorId, id, version }: WriteTarget,
		action: AuditAction,
		getValues: (previous: Row) => Partial<Row> | null
	): Promise<Row> {
		return this.commitChange(resource, editorId, action, async manager => {
			const before = await lockRow(manager, resource.entity, id)
			if (before.version !== version) throw new ApiError(STALE_VERSION)
			const values = getValues(before)
			if (!values) {
				await manager.delete(resource.entity, id)
				return { row: before, changes: listFieldChanges(before, {}) }
			}
			const changes = listFieldChanges(before, { ...before, ...values })
			// An update without changes would advance the version and give other editors a false conflict.
			if (changes.length > 0) await manager.update<ObjectLiteral>(resource.entity, id, values)
			return { row: await lockRow(manager, resource.entity, id), changes }
		})
	}

	private async commitChange<Row extends ResourceRow, Input>(
		resource: ResourceDefinition<Row, Input>,
		editorId: string,
		action: AuditAction,
		writeRow: (manager: EntityManager) => Promise<RowChange<Row>>
	): Promise<Row> {
		// The input may reference a title or critic that another server process has just written.
		await this.catalogue.applyChanges()
		try {
			const writtenRow = await this.dataSource.transaction(async manager => {
				const { row, changes } = await writeRow(manager)
				const label = resource.getLabel(row, this.catalogue)
				const subject = { resource: resource.name, recordId: row.id, subjectUserId: row.userId, label }
				const entry = { ...subject, editorId, action, changes: redactChanges(changes, resource.redactedFields) }
				if (changes.length > 0) await this.audit.addEntry(entry, manager)
				return row
			})
			await this.catalogue.applyChanges()
			return this.reader.mapRecord(resource, writtenRow)
		} catch (error) {
			if (getErrorCode(error) !== UNIQUE_VIOLATION || !resource.duplicateMessage) throw error
			throw new ApiError({ status: 409, code: 'duplicate_record', message: resource.duplicateMessage })
		}
	}
}
