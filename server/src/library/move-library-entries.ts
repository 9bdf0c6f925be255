import { EMPTY_LIBRARY_STATE, LIBRARY_FIELDS, type LibraryChange, mergeLibraryChange } from '@sahra/contract'
import { chunk, keyBy, partition } from 'es-toolkit/array'
import type { EntityManager } from 'typeorm'
import { type LibraryRow, SELECT_LIBRARY_ROWS, upsertLibraryRows } from './library-rows.ts'

const USER_BATCH_SIZE = 500

/** A value that was inserted without an edit time counts as older than every edit. */
const convertRowToChange = (row: LibraryRow): LibraryChange => {
	const defaultTimes = Object.fromEntries(LIBRARY_FIELDS.filter(field => row[field]).map(field => [field, 0]))
	return { ...row, editTimes: { ...defaultTimes, ...row.editTimes } }
}

/**
 * Merges every user's entry for `duplicateId` into their entry for `survivorId`, field by field. The duplicate's
 * entries are emptied instead of deleted, so that devices receive the removal. `manager` must be in the transaction
 * that sets the duplicate's merged_into_id.
 */
export const moveLibraryEntries = async (
	manager: EntityManager,
	duplicateId: string,
	survivorId: string
): Promise<void> => {
	// Titles are locked before users, in the same order as in upsertLibraryRows.
	await manager.query('SELECT FROM titles WHERE id = $1 FOR UPDATE', [duplicateId])
	const users = await manager.query<{ id: string }[]>(
		'SELECT id FROM users WHERE id IN (SELECT user_id FROM library_entries WHERE title_id = $1) ORDER BY id FOR NO KEY UPDATE',
		[duplicateId]
	)
	for (const batch of chunk(users, USER_BATCH_SIZE)) {
		const rows = await manager.query<LibraryRow[]>(
			`${SELECT_LIBRARY_ROWS} WHERE user_id = ANY($1) AND title_id IN ($2, $3)`,
			[batch.map(user => user.id), duplicateId, survivorId]
		)
		const [duplicateRows, survivorRows] = partition(rows, row => row.titleId === duplicateId)
		const survivorRowsByUserId = keyBy(survivorRows, row => row.userId)
		const movedRows = duplicateRows.flatMap(row => {
			const emptyRow = { ...row, ...EMPTY_LIBRARY_STATE }
			const survivorRow = survivorRowsByUserId[row.userId] ?? { ...emptyRow, titleId: survivorId }
			return [emptyRow, mergeLibraryChange(survivorRow, convertRowToChange(row))]
		})
		await upsertLibraryRows(manager, movedRows)
	}
}
