import { type FeedKind, type FeedResult, type FeedRunInput, WHATS_NEW_DAY_COUNT } from '@sahra/contract'
import type { EntityManager } from 'typeorm'
import type { ImportDefinition } from '../../importer/importer.types.ts'
import { defineImport } from '../../importer/kinds/index.ts'
import { stageImport } from '../../importer/stage-import.ts'
import { buildKeyMatchSql } from '../../importer/staging-table.ts'
import type { Table } from '../../tables/index.ts'
import { getLocalDate } from '../local-date.ts'
import { createBadRowsError, createShrunkError } from './feed-errors.ts'
import type { FeedSourceEntity } from './feed-source.entity.ts'

const LISTING_COLUMNS: Record<FeedKind, string> = { offers: 'offer_id', showtimes: 'showtime_id' }
const MAX_RECORDED_BAD_ROWS = 50
/** Below this number of rows, halving or doubling is an ordinary change. */
const MIN_BULK_ROW_COUNT = 50

export interface FeedRun extends FeedRunInput {
	source: FeedSourceEntity
	definition: ImportDefinition
	table: Table<string>
	now: Date
}

/** A feed never changes a stored `addedAt`, and assignArrivalDates sets it for new offers. */
export const defineFeedImport = (kind: FeedKind, now: Date): ImportDefinition => {
	const definition = defineImport(kind, now)
	const fields = definition.fields.map(field =>
		field.name === 'addedAt' ? { ...field, defaultSql: 'NULL', updateSql: 'stored.added_at' } : field
	)
	return { ...definition, fields }
}

const countListedRows = async (manager: EntityManager, { source, definition }: FeedRun): Promise<number> => {
	const [{ count }] = await manager.query<[{ count: number }]>(
		`SELECT count(*)::int FROM feed_listings
		JOIN ${definition.tableName} AS stored ON stored.id = ${LISTING_COLUMNS[source.kind]}
		WHERE source_id = $1 AND country = $2`,
		[source.id, source.country]
	)
	return count
}

/**
 * An undated new offer arrived today, unless the run loads a back catalogue. A back catalogue in which most offers
 * claim a recent date is stamped with its export date, so those dates are discarded.
 */
const assignArrivalDates = async (manager: EntityManager, run: FeedRun, isBackCatalogue: boolean): Promise<void> => {
	const isRecentSql = `added_at > $1::date - ${WHATS_NEW_DAY_COUNT}`
	await manager.query(
		isBackCatalogue
			? `UPDATE staged SET added_at = NULL WHERE ${isRecentSql}
				AND (SELECT count(*) FILTER (WHERE ${isRecentSql}) * 2 > count(*) FROM staged WHERE stored_id IS NULL)`
			: 'UPDATE staged SET added_at = $1 WHERE added_at IS NULL AND stored_id IS NULL',
		[getLocalDate(run.now, run.source.country)]
	)
}

/** Makes the staged rows the source's listings, and returns the number of rows that it no longer lists. */
const replaceListings = async (manager: EntityManager, { source, definition }: FeedRun): Promise<number> => {
	const listingColumn = LISTING_COLUMNS[source.kind]
	const [, removedCount] = await manager.query<[unknown[], number]>(
		`DELETE FROM feed_listings WHERE source_id = $1 AND NOT EXISTS (SELECT FROM staged WHERE stored_id = ${listingColumn})`,
		[source.id]
	)
	await manager.query(
		`INSERT INTO feed_listings (source_id, ${listingColumn})
		SELECT $1, stored.id FROM staged JOIN ${definition.tableName} AS stored ON ${buildKeyMatchSql(definition)}
		ON CONFLICT DO NOTHING`,
		[source.id]
	)
	return removedCount
}

/** Applies a downloaded feed within the transaction of `manager`, or throws a TableError when it looks broken. */
export const applyFeed = async (manager: EntityManager, run: FeedRun): Promise<FeedResult> => {
	const { stagingTable, report, malformedCount } = await stageImport(manager, run.definition, run.table, {
		maxListedIssues: MAX_RECORDED_BAD_ROWS
	})
	const { newCount, changedCount, unchangedCount, badCount, badRows } = report
	const rowCount = run.table.rows.length
	const validCount = rowCount - badCount
	if (validCount === 0 || malformedCount > rowCount / 2) throw createBadRowsError(report, rowCount)

	const previousCount = await countListedRows(manager, run)
	const hasShrunk = previousCount >= MIN_BULK_ROW_COUNT && validCount < previousCount / 2
	if (hasShrunk && !run.isShrinkAccepted) throw createShrunkError(validCount, previousCount)

	if (run.source.kind === 'offers') {
		const hasDoubled = newCount >= MIN_BULK_ROW_COUNT && newCount > previousCount
		await assignArrivalDates(manager, run, previousCount === 0 || hasDoubled)
	} else {
		await manager.query('UPDATE showtimes SET fetched_at = $1 FROM staged WHERE id = stored_id AND is_valid', [run.now])
	}
	await stagingTable.applyChanges()
	const removedCount = await replaceListings(manager, run)
	return { newCount, changedCount, unchangedCount, removedCount, badCount, badRows }
}
