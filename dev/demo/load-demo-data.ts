import type { ImportKind } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import { importFile } from '../../server/src/importer/import-file.ts'
import { type DemoRow, readDemoCritics, readDemoTitles } from './data-files.ts'
import { createDemoOffers, createDemoShowtimes } from './listings.ts'
import { createDemoReviews } from './reviews.ts'
import { runOnce } from './run-once.ts'

export { createTestLogins, TEST_LOGINS } from './test-logins.ts'

/** In dependency order. */
const DEMO_IMPORTS: { kind: ImportKind; createRows: (now: Date) => DemoRow[] }[] = [
	{ kind: 'titles', createRows: readDemoTitles },
	{ kind: 'critics', createRows: readDemoCritics },
	{ kind: 'reviews', createRows: createDemoReviews },
	{ kind: 'offers', createRows: createDemoOffers },
	{ kind: 'showtimes', createRows: createDemoShowtimes }
]

/** Imports `rows` and throws if the importer drops any row, value or column. */
async function importRows(dataSource: DataSource, kind: ImportKind, rows: DemoRow[], now: Date): Promise<void> {
	const content = Buffer.from(JSON.stringify(rows))
	const report = await importFile(dataSource, { kind, fileName: `${kind}.json`, content, now })
	const errorMessages = [
		...[...report.badRows, ...report.warnings].map(issue => `row ${issue.line}: ${issue.message.en}`),
		...report.ignoredColumns.map(column => `unknown column: ${column}`)
	]
	if (errorMessages.length > 0) throw new Error(`Invalid demo ${kind}:\n${errorMessages.join('\n')}`)
}

/** Loads each kind of demo data once per database, so later calls preserve an editor's changes. */
export async function loadDemoCatalogue(dataSource: DataSource): Promise<void> {
	const now = new Date()
	for (const { kind, createRows } of DEMO_IMPORTS) {
		await runOnce(dataSource, kind, () => importRows(dataSource, kind, createRows(now), now))
	}
}
