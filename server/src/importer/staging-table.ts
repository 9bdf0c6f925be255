import type { ImportReport, RowIssue } from '@sahra/contract'
import type { EntityManager } from 'typeorm'
import type { Field, ImportDefinition } from './importer.types.ts'
import type { ParsedRow } from './parse-rows.ts'

type ChangeSummary = Pick<ImportReport, 'newCount' | 'changedCount' | 'unchangedCount' | 'newRows' | 'changedRows'>

const MIN_ROW_COUNT_FOR_ANALYZE = 1000
const IS_NEW_SQL = 'is_valid AND stored_id IS NULL'
const IS_CHANGED_SQL = `is_valid AND changed_fields <> '{}'`

const quoteColumn = (field: Field): string => `"${field.databaseColumn}"`

const buildInsertValueSql = (field: Field): string =>
	`COALESCE(staged.${quoteColumn(field)}, ${field.defaultSql ?? 'NULL'})`

/** Builds the condition that joins the `staged` and `stored` rows with the same key. */
export const buildKeyMatchSql = ({ fields }: ImportDefinition): string =>
	fields
		.filter(field => field.isKey)
		.map(field => `stored.${quoteColumn(field)} = staged.${quoteColumn(field)}`)
		.join(' AND ')

/**
 * The temporary table `staged`, which holds a file's rows until the end of the transaction of `manager`.
 * A bad row with a readable key is staged with `is_valid` false, so that a feed does not count it as removed.
 */
export class StagingTable {
	private readonly columnsSql: string
	private readonly valueFields: Field[]

	constructor(
		private readonly manager: EntityManager,
		private readonly definition: ImportDefinition,
		private readonly fileColumns: string[]
	) {
		this.columnsSql = definition.fields.map(quoteColumn).join(', ')
		this.valueFields = definition.fields.filter(field => !field.isKey)
	}

	async createTable(): Promise<void> {
		await this.manager.query(
			`CREATE TEMPORARY TABLE staged ON COMMIT DROP AS
			SELECT 0 AS line, '' AS label, true AS is_valid, id AS stored_id, '{}'::text[] AS changed_fields, ${this.columnsSql}
			FROM ${this.definition.tableName} WITH NO DATA`
		)
	}

	async insertRows(rows: ParsedRow[]): Promise<void> {
		const records = rows.map(({ line, label, issue, values }) => {
			const record: Record<string, unknown> = { line, label, is_valid: !issue }
			for (const field of this.definition.fields) record[field.databaseColumn] = values[field.name]
			return record
		})
		await this.manager.query('INSERT INTO staged SELECT * FROM json_populate_recordset(NULL::staged, $1)', [
			JSON.stringify(records)
		])
	}

	/** Records, for each staged row, the stored row with the same key and the fields that would change. */
	async compareRows(): Promise<void> {
		const changedNamesSql = this.valueFields
			.filter(field => !field.isMetadata)
			.map(
				field =>
					`CASE WHEN ${this.buildUpdateValueSql(field)} IS DISTINCT FROM stored.${quoteColumn(field)} THEN '${field.name}' END`
			)
		// Autovacuum does not analyze temporary tables.
		await this.manager.query('ANALYZE staged (line, is_valid, stored_id)')
		await this.manager.query(
			`UPDATE staged SET stored_id = stored.id, changed_fields = array_remove(ARRAY[${changedNamesSql.join(', ')}], NULL)
			FROM ${this.definition.tableName} AS stored WHERE ${buildKeyMatchSql(this.definition)}`
		)
	}

	/** Marks the rows that violate a constraint of the definition as invalid, and returns their issues. */
	async checkConstraints(): Promise<RowIssue[]> {
		const issues: RowIssue[] = []
		for (const { conditionSql, column, message } of this.definition.constraints) {
			const [rows] = await this.manager.query<[{ line: number }[], number]>(
				`UPDATE staged SET is_valid = false WHERE is_valid AND (${conditionSql}) RETURNING line`
			)
			for (const { line } of rows) issues.push({ line, column, message })
		}
		return issues
	}

	async summarizeChanges(maxListedRows: number): Promise<ChangeSummary> {
		const [summary] = await this.manager.query<[ChangeSummary]>(
			`SELECT count(*) FILTER (WHERE ${IS_NEW_SQL})::int AS "newCount",
				count(*) FILTER (WHERE ${IS_CHANGED_SQL})::int AS "changedCount",
				count(*) FILTER (WHERE is_valid AND changed_fields = '{}')::int AS "unchangedCount",
				ARRAY(SELECT to_json(listed) FROM (
					SELECT line, label FROM staged WHERE ${IS_NEW_SQL} ORDER BY line LIMIT $1
				) AS listed) AS "newRows",
				ARRAY(SELECT to_json(listed) FROM (
					SELECT line, label, changed_fields AS columns FROM staged WHERE ${IS_CHANGED_SQL} ORDER BY line LIMIT $1
				) AS listed) AS "changedRows"
			FROM staged`,
			[maxListedRows]
		)
		return summary
	}

	/** Writes the changed and new rows to the definition's table. Unchanged rows keep their version. */
	async applyChanges(): Promise<void> {
		const { tableName, fields } = this.definition
		const assignmentsSql = this.valueFields.map(field => `${quoteColumn(field)} = ${this.buildUpdateValueSql(field)}`)
		await this.manager.query(
			`UPDATE ${tableName} AS stored SET ${assignmentsSql.join(', ')}
			FROM staged WHERE stored.id = stored_id AND ${IS_CHANGED_SQL}`
		)
		// A conflict means that an editor created the same row after compareRows.
		const [{ insertedCount }] = await this.manager.query<[{ insertedCount: number }]>(
			`WITH inserted AS (
				INSERT INTO ${tableName} (${this.columnsSql})
				SELECT ${fields.map(buildInsertValueSql).join(', ')} FROM staged WHERE ${IS_NEW_SQL} ORDER BY line
				ON CONFLICT DO NOTHING RETURNING id
			) SELECT count(*)::int AS "insertedCount" FROM inserted`
		)
		// Servers reload the new rows before autovacuum runs, and stale statistics make that several times slower.
		if (insertedCount >= MIN_ROW_COUNT_FOR_ANALYZE) {
			const keyColumns = fields.filter(field => field.isKey).map(quoteColumn)
			await this.manager.query(`ANALYZE (SKIP_LOCKED) ${tableName} (${keyColumns.join(', ')})`)
		}
	}

	private buildUpdateValueSql(field: Field): string {
		if (field.updateSql) return field.updateSql
		const isReplaced = field.isMetadata || (field.isClearedWhenEmpty && this.fileColumns.includes(field.name))
		return isReplaced
			? buildInsertValueSql(field)
			: `COALESCE(staged.${quoteColumn(field)}, stored.${quoteColumn(field)})`
	}
}
