import type { Country } from '@sahra/contract'
import { findCountry } from '../../importer/fields.ts'
import type { ImportDefinition } from '../../importer/importer.types.ts'
import { createTableLayout } from '../../importer/stage-import.ts'
import { readTable, type Table } from '../../tables/index.ts'
import { downloadFeed } from './download-feed.ts'
import { createCutOffError, createEmptyFeedError } from './feed-errors.ts'
import type { FeedSourceEntity } from './feed-source.entity.ts'

const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i

/** Text that names no country at all is not another country: the importer reports it as a bad row. */
const isOtherCountry = (text: string, country: Country): boolean => {
	const namedCountry = findCountry(text)
	return namedCountry ? namedCountry !== country : COUNTRY_CODE_PATTERN.test(text)
}

/** Downloads the feed of `source` and returns the rows for its country. A row without a country belongs to it. */
export const readFeed = async (source: FeedSourceEntity, definition: ImportDefinition): Promise<Table<string>> => {
	const layout = createTableLayout(definition)
	const requiredColumns = layout.requiredColumns.filter(column => column !== 'country')
	const table = await readTable(await downloadFeed(source.url), { ...layout, requiredColumns })

	const hasPartialLastRow = table.rows.at(-1)?.issue?.column === null
	if (hasPartialLastRow) throw createCutOffError()
	for (const { cells } of table.rows) cells.country ||= source.country
	const rows = table.rows.filter(row => !isOtherCountry(row.cells.country, source.country))
	if (rows.length === 0) throw createEmptyFeedError(source.country)
	return { ...table, rows }
}
