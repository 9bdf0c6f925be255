import type { LocalizedText } from '@sahra/contract'
import type { EntityManager } from 'typeorm'
import type { CellError, DateOrder } from '../tables/index.ts'

export type FieldValue = string | number | string[] | undefined
/** A row's parsed cells by field name. An empty cell is undefined. */
export type FieldValues = Record<string, FieldValue>

export interface CellContext {
	dateOrder: DateOrder
	/** Reports a list item that is omitted while the rest of the row is imported. */
	addWarning: (warning: CellError) => void
}

/** Parses the text of a non-empty cell, or throws a CellError. */
export type CellParser<Value extends FieldValue = FieldValue> = (text: string, context: CellContext) => Value

/** A foreign key that files express by external id. */
export interface Reference {
	findIds: (manager: EntityManager, externalIds: string[]) => Promise<{ externalId: string; id: string }[]>
	notFoundReason: LocalizedText
}

/** One column of a file. SQL expressions name the file's row `staged` and the database's row `stored`. */
export interface Field {
	name: string
	aliases?: string[]
	databaseColumn: string
	parse: CellParser
	/** The key fields together identify a stored row. */
	isKey?: boolean
	/** Every row must have a value, in this field's cell or in its fallback's. */
	isRequired?: boolean
	/** The name of the field whose cell is read when this field's cell is empty. */
	fallbackName?: string
	/** The column's values count towards detecting the file's date order. */
	isDate?: boolean
	/** By default an empty cell keeps the stored value. */
	isClearedWhenEmpty?: boolean
	/** A difference in this field alone does not make a row changed. */
	isMetadata?: boolean
	reference?: Reference
	/** The value of an empty cell in a new or cleared row. NULL by default. */
	defaultSql?: string
	/** Replaces the default rule for the value that an existing row receives. */
	updateSql?: string
}

/** Rejects the staged rows that match `conditionSql`. A new row has a null `stored_id`. */
export interface RowConstraint {
	conditionSql: string
	column: string
	message: LocalizedText
}

/** How one kind of file maps to a table. */
export interface ImportDefinition {
	tableName: string
	fields: Field[]
	constraints: RowConstraint[]
	/** The fields whose cells describe a row in the report. */
	labelFields: string[]
	/** Adjusts, in place, the `values` of a valid row that depend on each other. */
	normalizeValues?: (values: FieldValues) => void
}
