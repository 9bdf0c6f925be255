import { mapKeys, mapValues } from 'es-toolkit/object'
import { snakeCase } from 'es-toolkit/string'
import type { DataSource } from 'typeorm'
import { type DemoRow, readDemoCritics, readDemoTitles } from './data-files.ts'
import { createDemoOffers, createDemoShowtimes } from './listings.ts'
import { createDemoReviews } from './reviews.ts'
import { runOnce } from './run-once.ts'

export { createTestLogins, TEST_LOGINS } from './test-logins.ts'

const LIST_COLUMNS = ['aliases', 'genres', 'tone', 'directors', 'directors_ar', 'cast', 'cast_ar', 'times']

async function insertRows(dataSource: DataSource, table: string, rows: DemoRow[]): Promise<void> {
	const parents = await dataSource.query<{ id: string; external_id: string }[]>(
		'SELECT id, external_id FROM titles UNION ALL SELECT id, external_id FROM critics'
	)
	const ids = new Map<string | undefined, string>(parents.map(parent => [parent.external_id, parent.id]))
	const records = rows.map(({ id, externalId, criticId, ...values }) => ({
		...(table === 'titles' || table === 'critics'
			? { external_id: id ?? externalId }
			: { title_id: ids.get(externalId) }),
		...(criticId && { critic_id: ids.get(criticId) }),
		...mapValues(
			mapKeys(values, (_value, name) => snakeCase(String(name))),
			(value, name) => {
				if (LIST_COLUMNS.includes(name)) return value.split('|').filter(Boolean)
				return name === 'booking_url' ? value || null : value
			}
		)
	}))
	const columns = Object.keys(records[0] ?? {})
		.map(name => `"${name}"`)
		.join()
	await dataSource.query(
		`INSERT INTO ${table} (${columns}) SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)`,
		[JSON.stringify(records)]
	)
}

/** Loads each kind of demo data once per database, so later calls preserve an editor's changes. */
export async function loadDemoCatalogue(dataSource: DataSource): Promise<void> {
	const now = new Date()
	const steps = [
		{ kind: 'titles', createRows: readDemoTitles },
		{ kind: 'critics', createRows: readDemoCritics },
		{ kind: 'reviews', createRows: createDemoReviews },
		{ kind: 'offers', createRows: createDemoOffers },
		{ kind: 'showtimes', createRows: createDemoShowtimes }
	] as const
	for (const { kind, createRows } of steps) {
		await runOnce(dataSource, kind, () => insertRows(dataSource, kind, createRows(now)))
	}
}
