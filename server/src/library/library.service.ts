import { Injectable } from '@nestjs/common'
import {
	convertEditToChange,
	EMPTY_LIBRARY_STATE,
	LIBRARY_FIELDS,
	type LibraryChange,
	type LibraryEdit,
	type LibraryEntry,
	type LibraryState,
	mergeLibraryChange
} from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import { mapValues } from 'es-toolkit/object'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock } from '../platform/clock.ts'
import { type LibraryRow, SELECT_LIBRARY_ROWS, upsertLibraryRows, type VersionedLibraryRow } from './library-rows.ts'

/** Bounds the time that one batch occupies the event loop and holds the user's row lock. */
const WRITE_BATCH_SIZE = 1000

export type TitleLibraryChange = LibraryChange & { titleId: string }
type LibrarySource = LibraryEntry['source']

const clampEditTimes = (change: LibraryChange, nowMs: number): LibraryChange => ({
	...change,
	editTimes: mapValues(change.editTimes, editTime => editTime && Math.min(editTime, nowMs))
})

const isSameState = (first: LibraryState, second: LibraryState): boolean =>
	LIBRARY_FIELDS.every(field => first[field] === second[field] && first.editTimes[field] === second.editTimes[field])

@Injectable()
export class LibraryService {
	constructor(
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	async editEntry(user: AuthenticatedUser, titleId: string, edit: LibraryEdit): Promise<LibraryEntry> {
		const [row] = await this.writeBatch(user.id, [{ ...convertEditToChange(edit), titleId }], 'app')
		return { ...row, title: mapTitleSummary(await this.catalogue.requireTitle(row.titleId), user.country) }
	}

	/** Merges `changes` without implied fields. Batches commit separately, and repeating a call writes nothing. */
	async applyChanges(userId: string, changes: TitleLibraryChange[], source: LibrarySource): Promise<void> {
		for (const batch of chunk(changes, WRITE_BATCH_SIZE)) await this.writeBatch(userId, batch, source)
	}

	/** Reads, merges and writes with optimistic locking. Returns the resulting row of each title. */
	private async writeBatch(
		userId: string,
		changes: TitleLibraryChange[],
		source: LibrarySource
	): Promise<LibraryRow[]> {
		const titleIds: string[] = []
		for (const change of changes) titleIds.push((await this.catalogue.requireTitle(change.titleId)).id)
		const { storedRows, maxVersion } = await this.readRows(userId, titleIds)

		const nowMs = this.clock.now().getTime()
		const mergedRows = new Map(storedRows)
		for (const [index, titleId] of titleIds.entries()) {
			const row = mergedRows.get(titleId) ?? { userId, titleId, source, ...EMPTY_LIBRARY_STATE }
			mergedRows.set(titleId, mergeLibraryChange(row, clampEditTimes(changes[index], nowMs)))
		}

		const rows = [...mergedRows.values()]
		const changedRows = rows.filter(row => !isSameState(row, storedRows.get(row.titleId) ?? EMPTY_LIBRARY_STATE))
		const writtenRowCount = await upsertLibraryRows(this.statements, changedRows, maxVersion)
		if (writtenRowCount === changedRows.length) return rows

		// Another writer changed an entry or merged a title after the read. The merge is idempotent, so it is repeated.
		await this.catalogue.applyChanges()
		return this.writeBatch(userId, changes, source)
	}

	/** Versions increase per user, so a row that is written after this read has a version above `maxVersion`. */
	private async readRows(
		userId: string,
		titleIds: string[]
	): Promise<{ storedRows: Map<string, LibraryRow>; maxVersion: number }> {
		const rows = await this.statements.query<VersionedLibraryRow[]>(
			`${SELECT_LIBRARY_ROWS} WHERE user_id = $1 AND title_id = ANY($2)`,
			[userId, titleIds]
		)
		const storedRows = new Map<string, LibraryRow>()
		let maxVersion = 0
		for (const { version, ...row } of rows) {
			storedRows.set(row.titleId, row)
			maxVersion = Math.max(maxVersion, version)
		}
		return { storedRows, maxVersion }
	}
}
