import { Injectable, type OnModuleInit } from '@nestjs/common'
import {
	type Country,
	countrySchema,
	idSchema,
	type LibraryEntry,
	type LibraryPage,
	type LibraryQuery
} from '@sahra/contract'
import { DataSource } from 'typeorm'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor, encodeCursor } from '../http/cursor.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { SELECT_LIBRARY_ROWS, type VersionedLibraryRow } from './library-rows.ts'

/** What a device has received: entries up to `version`, with title summaries as of `horizon` in `country`. */
const checkpointSchema = z.object({
	databaseId: z.string(),
	version: z.int().min(0),
	horizon: z.int().min(0),
	country: countrySchema
})
type Checkpoint = z.infer<typeof checkpointSchema>

/** `checkpoint` is taken on the first page, so the next listing covers whatever changes between pages. */
const positionSchema = z.object({ version: z.int().min(0), titleId: idSchema, checkpoint: checkpointSchema })
type Position = z.infer<typeof positionSchema>

/**
 * Returns the checkpoint that `syncToken` encodes, or null when the device needs a full listing: its summaries list
 * another country's services, or the database has since been restored from a backup.
 */
const decodeBaseline = (syncToken: string | undefined, current: Checkpoint): Checkpoint | null => {
	if (!syncToken) return null
	const baseline = decodeCursor(checkpointSchema, syncToken)
	const isRestored = baseline.databaseId !== current.databaseId || baseline.version > current.version
	return baseline.country === current.country && !isRestored ? baseline : null
}

const createPageQuery = (condition: string): string => `
	${SELECT_LIBRARY_ROWS} WHERE user_id = $1 AND (version, title_id) > ($2, $3) AND (${condition})
	ORDER BY entry.version, title_id LIMIT $4`

const NON_EMPTY_ROWS_QUERY = createPageQuery(
	'watched OR rating IS NOT NULL OR liked OR on_watchlist OR favourite OR not_interested'
)
const CHANGED_ROWS_QUERY = createPageQuery(`
	version > $5 OR EXISTS(SELECT FROM title_revisions WHERE title_id = entry.title_id AND transaction_id >= $6)`)

const DELETE_SUPERSEDED_REVISIONS = `
	DELETE FROM title_revisions AS revision WHERE EXISTS(
		SELECT FROM title_revisions WHERE title_id = revision.title_id AND transaction_id > revision.transaction_id
	)`

/** pg_restore creates this table and row anew, so each restored copy of the database has another id. */
const DATABASE_ID_QUERY = `SELECT tableoid || '.' || xmin AS id FROM migrations ORDER BY migrations.id LIMIT 1`

/** A backup holds the transaction ids of the cluster that it came from, which can be far ahead of this one's. */
const DELETE_FUTURE_REVISIONS = `
	DELETE FROM title_revisions WHERE transaction_id >= (SELECT pg_snapshot_xmax(pg_current_snapshot()))`

@Injectable()
export class LibrarySyncService implements OnModuleInit {
	private databaseId = ''

	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => dataSource.query(DELETE_SUPERSEDED_REVISIONS))
	}

	async onModuleInit(): Promise<void> {
		const [{ id }] = await this.dataSource.query<[{ id: string }]>(DATABASE_ID_QUERY)
		this.databaseId = id
		await this.dataSource.query(DELETE_FUTURE_REVISIONS)
	}

	async listEntries(user: AuthenticatedUser, { cursor, limit, since }: LibraryQuery): Promise<LibraryPage> {
		const position = cursor ? decodeCursor(positionSchema, cursor) : null
		const checkpoint = this.createCheckpoint(user, position?.checkpoint)
		const baseline = decodeBaseline(since, checkpoint)

		const parameters = [user.id, position?.version ?? 0, position?.titleId ?? 0, limit + 1]
		const rows: VersionedLibraryRow[] = baseline
			? await this.dataSource.query(CHANGED_ROWS_QUERY, [...parameters, baseline.version, baseline.horizon])
			: await this.dataSource.query(NON_EMPTY_ROWS_QUERY, parameters)
		const { items, nextCursor } = createPage(rows, limit, ({ version, titleId }): Position => ({
			version,
			titleId,
			checkpoint
		}))

		return {
			items: await this.mapEntries(items, user.country),
			nextCursor,
			syncToken: nextCursor ? null : encodeCursor(checkpoint),
			isIncremental: baseline !== null
		}
	}

	/** Pages may be served by different processes, so the checkpoint keeps the lowest catalogue horizon. */
	private createCheckpoint(user: AuthenticatedUser, previous: Checkpoint | undefined): Checkpoint {
		const horizon = this.catalogue.getTransactionHorizon()
		return previous
			? { ...previous, horizon: Math.min(previous.horizon, horizon) }
			: { databaseId: this.databaseId, version: Number(user.libraryVersion), horizon, country: user.country }
	}

	private async mapEntries(rows: VersionedLibraryRow[], country: Country): Promise<LibraryEntry[]> {
		const entries: LibraryEntry[] = []
		for (const { version, ...row } of rows) {
			entries.push({ ...row, title: mapTitleSummary(await this.catalogue.requireTitle(row.titleId), country) })
		}
		return entries
	}
}
