import { LIBRARY_FIELDS, type LibraryEntry, LIST_DATE_FIELDS } from '@sahra/contract'
import { snakeCase } from 'es-toolkit/string'
import type { PreparedStatements } from '../database/prepared-statements.ts'

export type LibraryRow = Omit<LibraryEntry, 'title'>
export type VersionedLibraryRow = LibraryRow & { version: number }

const STATE_FIELDS = [...LIBRARY_FIELDS, 'editTimes']
const STATE_COLUMNS = STATE_FIELDS.map(field => snakeCase(field))
const DATE_FIELDS: string[] = Object.values(LIST_DATE_FIELDS)

const formatSelectItem = (field: string): string =>
	DATE_FIELDS.includes(field)
		? `to_char(${snakeCase(field)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
		: `${snakeCase(field)} AS "${field}"`

/** Selects VersionedLibraryRow objects. Callers append a WHERE clause. */
export const SELECT_LIBRARY_ROWS = `
	SELECT user_id AS "userId", title_id AS "titleId", source, version::float8,
		${STATE_FIELDS.map(formatSelectItem).join()}
	FROM library_entries AS entry`

/** The title locks make the statement wait for a title merge in progress, and then skip the merged title. */
const UPSERT_ROWS = `
	INSERT INTO library_entries AS existing (user_id, title_id, source, ${STATE_COLUMNS.join()})
	SELECT "userId", "titleId", source, ${STATE_FIELDS.map(field => `"${field}"`).join()}
	FROM json_to_recordset($1) AS input(
		"userId" uuid, "titleId" bigint, source text, watched boolean, "watchedAt" timestamptz, rating real,
		"ratedAt" timestamptz, liked boolean, "likedAt" timestamptz, "onWatchlist" boolean, "watchlistedAt" timestamptz,
		favourite boolean, "notInterested" boolean, "editTimes" jsonb
	)
	WHERE "titleId" = ANY(ARRAY(SELECT id FROM titles WHERE id = ANY($2) AND merged_into_id IS NULL FOR KEY SHARE))
	ON CONFLICT (user_id, title_id) DO UPDATE SET ${STATE_COLUMNS.map(column => `${column} = excluded.${column}`).join()}
	WHERE existing.version <= $3
	RETURNING title_id`

/**
 * Writes `rows` in one statement and returns the number of rows written. A row is skipped when its title has
 * been merged, or when the stored row's version exceeds `maxVersion`.
 */
export const upsertLibraryRows = async (
	executor: Pick<PreparedStatements, 'query'>,
	rows: LibraryRow[],
	maxVersion = Number.MAX_SAFE_INTEGER
): Promise<number> => {
	if (rows.length === 0) return 0
	const titleIds = rows.map(row => row.titleId)
	const writtenRows = await executor.query<unknown[]>(UPSERT_ROWS, [JSON.stringify(rows), titleIds, maxVersion])
	return writtenRows.length
}
