import pg from 'pg'
import PgBoss from 'pg-boss'
import { expect, test } from 'vitest'
import { createJobsDatabase } from '../../server/src/jobs/jobs-database.ts'

test.for(['complete', 'fail'])('pg-boss can call %s after the pool has ended', async method => {
	const pool = new pg.Pool()
	await pool.end()
	const boss = new PgBoss({ db: createJobsDatabase(pool) })
	expect(await boss[method]('cleanup', crypto.randomUUID())).toMatchObject({ affected: 0 })
})
