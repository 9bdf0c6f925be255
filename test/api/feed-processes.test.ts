import PgBoss from 'pg-boss'
import { expect, onTestFinished, test } from 'vitest'
import { startServerProcess } from '../../bench/support/server-process.ts'
import { runWithDatabase } from '../../server/src/database/data-source.ts'
import { createFeedHelpers, formatOffersFeed } from '../support/feeds.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const runQuery = sql => runWithDatabase(server.databaseUrl, dataSource => dataSource.query(sql))

test('two server processes run one refresh once', async () => {
	const { createSource, createTitles } = createFeedHelpers(server)
	await createTitles(1)
	const source = await createSource()
	source.setResponse(formatOffersFeed(['t1']))
	await server.stop()
	const environment = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.inbox.smtpUrl }
	const processes = await Promise.all([startServerProcess({ environment }), startServerProcess({ environment })])
	for (const { stopProcess } of processes) onTestFinished(() => stopProcess())

	await runQuery('UPDATE feed_sources SET is_enabled = true')
	const boss = await new PgBoss({ connectionString: server.databaseUrl, supervise: false, schedule: false }).start()
	// One scheduled check for each process.
	await boss.insert([{ name: 'schedule-feeds' }, { name: 'schedule-feeds' }])
	await boss.stop({ graceful: false })

	await expect
		.poll(() => runQuery(`SELECT name FROM pgboss.job WHERE name LIKE '%feed%' AND state <> 'completed'`))
		.toEqual([])
	expect(source.requests).toHaveLength(1)
	expect(await runQuery('SELECT id FROM offers')).toHaveLength(1)
})
