import { Injectable } from '@nestjs/common'
import { countrySchema, idSchema, type LibraryEntry, type LibraryPage, type LibraryQuery } from '@sahra/contract'
import { omit } from 'es-toolkit/object'
import { DataSource } from 'typeorm'
import { z } from 'zod'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { createPage, decodeCursor, encodeCursor } from '../http/cursor.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { SELECT_LIBRARY_ROWS, type VersionedLibraryRow } from './library-rows.ts'

/** What a device has received: entries up to `version`, with title summaries as of `horizon` in `country`. */
const checkpointSchema = z.object({ version: z.int().min(0), horizon: z.int().min(0), country: countrySchema })
type Checkpoint = z.infer<typeof checkpointSchema>

/** `checkpoint` is taken on the first page, so the next listing covers whatever changes between pages. */
const positionSchema = z.object({ version: z.int().min(0), titleId: idSchema, checkpoint: checkpointSchema })
type Position = z.infer<typeof positionSchema>

const createPageQuery = (condition: string): string => `
	${SELECT_LIBRARY_ROWS} WHERE user_id = $1 AND (version, title_id) > ($2, $3) AND (${condition})
	ORDER BY entry.version, title_id LIMIT $4`

const NON_EMPTY_ROWS_QUERY = createPageQuery(
	'watched OR rating IS NOT NULL OR liked OR on_watchlist OR favourite OR not_interested'
)
const CHANGED_ROWS_QUERY = createPageQuery(
	'version > $5 OR EXISTS(SELECT FROM title_revisions WHERE title_id = entry.title_id AND transaction_id >= $6)'
)

const DELETE_SUPERSEDED_REVISIONS = `
	DELETE FROM title_revisions AS revision WHERE EXISTS(
		SELECT FROM title_revisions WHERE title_id = revision.title_id AND transaction_id > revision.transaction_id
	)`

@Injectable()
export class LibrarySyncService {
	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => dataSource.query(DELETE_SUPERSEDED_REVISIONS))
	}

	async listEntries(user: AuthenticatedUser, query: LibraryQuery): Promise<LibraryPage> {
		const position = query.cursor ? decodeCursor(positionSchema, query.cursor) : null
		const checkpoint = await this.createCheckpoint(user, position?.checkpoint)
		const rows = await this.readRows(user, query, position)
		const page = createPage(rows, query.limit, ({ version, titleId }): Position => ({ version, titleId, checkpoint }))

		const items: LibraryEntry[] = []
		for (const row of page.items) {
			const title = await this.catalogue.requireTitle(row.titleId)
			items.push({ ...omit(row, ['version']), title: mapTitleSummary(title, user.country) })
		}
		return { items, nextCursor: page.nextCursor, syncToken: page.nextCursor ? null : encodeCursor(checkpoint) }
	}

	/** Pages may be served by different processes, so the checkpoint keeps the lowest catalogue horizon. */
	private async createCheckpoint(user: AuthenticatedUser, previous: Checkpoint | undefined): Promise<Checkpoint> {
		const [{ horizon }] = await this.dataSource.query<[{ horizon: number }]>(
			'SELECT pg_snapshot_xmin(pg_current_snapshot())::text::float8 AS horizon'
		)
		await this.catalogue.applyChanges()
		return previous
			? { ...previous, horizon: Math.min(previous.horizon, horizon) }
			: { version: Number(user.libraryVersion), horizon, country: user.country }
	}

	private readRows(
		user: AuthenticatedUser,
		{ since, limit }: LibraryQuery,
		position: Position | null
	): Promise<VersionedLibraryRow[]> {
		const parameters = [user.id, position?.version ?? 0, position?.titleId ?? 0, limit + 1]
		if (!since) return this.dataSource.query(NON_EMPTY_ROWS_QUERY, parameters)
		const { version, horizon, country } = decodeCursor(checkpointSchema, since)
		// A summary lists the services of one country, so a change of country changes every entry.
		return this.dataSource.query(CHANGED_ROWS_QUERY, [...parameters, country === user.country ? version : 0, horizon])
	}
}
