import type { TitlePair } from '@sahra/contract'
import { toCamelCaseKeys } from 'es-toolkit/object'
import type { EntityManager } from 'typeorm'

/** `uniqueKey` completes the table's unique key with title_id. Of two colliding rows, the first by `priority` stays. */
const TITLE_TABLES = {
	reviews: { uniqueKey: 'critic_id', priority: `status = 'published' DESC, published_at DESC` },
	expert_scores: { uniqueKey: 'user_id', priority: 'created_at DESC' },
	// An unknown arrival date predates every known one, so the merge does not announce the title as new.
	offers: { uniqueKey: 'country, service_id', priority: 'added_at NULLS FIRST' },
	showtimes: { uniqueKey: 'country, city, cinema_name', priority: 'fetched_at DESC' }
}

/** Moves the duplicate's rows in `table` to the survivor, and returns the colliding rows that were deleted. */
export const moveTitleRows = async (
	manager: EntityManager,
	table: keyof typeof TITLE_TABLES,
	{ survivorId, duplicateId }: TitlePair
): Promise<{ id: string }[]> => {
	const { uniqueKey, priority } = TITLE_TABLES[table]
	const [deletedRows] = await manager.query<[{ id: string }[], number]>(
		`DELETE FROM ${table} WHERE title_id IN ($1, $2) AND id NOT IN (
			SELECT DISTINCT ON (${uniqueKey}) id FROM ${table} WHERE title_id IN ($1, $2)
			ORDER BY ${uniqueKey}, ${priority}, title_id = $1 DESC
		) RETURNING *`,
		[survivorId, duplicateId]
	)
	await manager.query(`UPDATE ${table} SET title_id = $1 WHERE title_id = $2`, [survivorId, duplicateId])
	return toCamelCaseKeys(deletedRows)
}
