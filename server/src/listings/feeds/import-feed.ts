import type { Country, FeedResult, FeedRunInput } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import { findCountry } from '../../importer/fields.ts'
import type { ImportDefinition } from '../../importer/importer.types.ts'
import { createTableLayout } from '../../importer/stage-import.ts'
import { readTable, type Table, type TableFile } from '../../tables/index.ts'
import { applyFeed, defineFeedImport } from './apply-feed.ts'
import { createCutOffError, createEmptyFeedError } from './feed-errors.ts'
import type { FeedSourceEntity } from './feed-source.entity.ts'

const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i

const RECORD_SUCCESS_QUERY =
	'UPDATE feed_sources SET last_run_at = $2, last_success_at = $2, last_error = NULL WHERE id = $1'

/** The downloaded file of `source`. */
export interface FeedImportRequest extends TableFile {
	source: FeedSourceEntity
	options: FeedRunInput
	now: Date
}

/** Text that names no country at all is not another country: the importer reports it as a bad row. */
const isOtherCountry = (text: string, country: Country): boolean => {
	const namedCountry = findCountry(text)
	return namedCountry ? namedCountry !== country : COUNTRY_CODE_PATTERN.test(text)
}

/** Returns the rows of `file` for `country`. A row without a country belongs to it. */
const readFeed = async (file: TableFile, country: Country, definition: ImportDefinition): Promise<Table<string>> => {
	const layout = createTableLayout(definition)
	const requiredColumns = layout.requiredColumns.filter(column => column !== 'country')
	const table = await readTable(file, { ...layout, requiredColumns })

	const hasPartialLastRow = table.rows.at(-1)?.issue?.column === null
	if (hasPartialLastRow) throw createCutOffError()
	for (const { cells } of table.rows) cells.country ||= country
	const rows = table.rows.filter(row => !isOtherCountry(row.cells.country, country))
	if (rows.length === 0) throw createEmptyFeedError(country)
	return { ...table, rows }
}

/** Replaces the listings of a source and records its success, in one transaction. */
export const importFeed = async (dataSource: DataSource, request: FeedImportRequest): Promise<FeedResult> => {
	const { source, options, now } = request
	const definition = defineFeedImport(source.kind, now)
	const table = await readFeed(request, source.country, definition)
	return dataSource.transaction(async manager => {
		// Updating the source first locks it against deletion until the transaction ends.
		await manager.query(RECORD_SUCCESS_QUERY, [source.id, now])
		const result = await applyFeed(manager, { source, definition, table, now, ...options })
		await manager.query('UPDATE feed_sources SET last_result = $2 WHERE id = $1', [source.id, result])
		return result
	})
}
