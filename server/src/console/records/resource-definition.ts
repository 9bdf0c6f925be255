import type { AuditedResource, LocalizedText, VersionedRecord } from '@sahra/contract'
import type { z } from 'zod'
import type { CatalogueStore } from '../../catalogue/catalogue.store.ts'

export interface ResourceRow extends VersionedRecord {
	/** The user whose personal data the row holds, in tables that have any. */
	userId?: string | null
}

type FieldName<Row> = keyof Row & string

/** 'title' and 'critic' apply to an id field, and match the names of the record that it identifies. */
export type MatchMethod = 'exact' | 'substring' | 'title' | 'critic'

interface WriteContext<Row> {
	/** The locked row on update, and null on create. */
	previous: Row | null
	now: Date
	catalogue: CatalogueStore
}

/** Describes one editable table. createResourceController derives its five routes from this. */
export interface ResourceDefinition<Row extends ResourceRow, Input> {
	name: AuditedResource
	entity: new () => Row
	inputSchema: z.ZodType<Input>
	recordSchema: z.ZodType
	sortFields: FieldName<Row>[]
	/** The field by which an unsorted list puts the newest row first. Defaults to `id`. */
	recencyField?: FieldName<Row>
	/** The fields that a list can be filtered by, with the schema of each value. */
	filterSchemas?: Partial<Record<FieldName<Row>, z.ZodType<string>>>
	/** SQL conditions selected by `?view=`. A list without that parameter uses `default`. */
	views?: Record<string, string>
	/** A row matches `?q=` when any of these fields does. */
	searchFields: Partial<Record<FieldName<Row>, MatchMethod>>
	/** The message for a violation of the table's unique key. */
	duplicateMessage?: LocalizedText
	/** The audit log records that these fields changed, without their values. */
	redactedFields?: FieldName<Row>[]
	/** Names the row in the audit log. */
	getLabel: (row: Row, catalogue: CatalogueStore) => LocalizedText
	/** Enforces the rules that depend on stored state, and returns the columns to write. */
	getValues: (input: Input, context: WriteContext<Row>) => Partial<Row>
	assertDeletable?: (row: Row) => void
	/** When present, a deletion writes these columns and keeps the row. */
	getRemovalValues?: (now: Date) => Partial<Row>
	getDerivedFields?: (row: Row, catalogue: CatalogueStore) => object
}
