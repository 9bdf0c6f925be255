import { Logger } from '@nestjs/common'
import type pg from 'pg'
import type PgBoss from 'pg-boss'
import { isConnectionError } from '../database/database-errors.ts'

/** pg-boss reads a result without `rows` as "no job affected", whereas an empty `rows` makes it throw. */
const SKIPPED_QUERY_RESULT = {} as pg.QueryResult

/** A worker can report its job after `pool` has ended. The report is skipped, so that job expires and is retried. */
export const createJobsDatabase = (pool: pg.Pool): PgBoss.Db => ({
	executeSql: async (text, values) => (pool.ending ? SKIPPED_QUERY_RESULT : pool.query(text, values))
})

/**
 * pg-boss does not await the query that stores a job's outcome, so a database outage would end the process with an
 * unhandled rejection. Every entry point that starts a server calls this once.
 */
export const handleJobConnectionErrors = (): void => {
	process.on('unhandledRejection', error => {
		if (!isConnectionError(error)) throw error
		new Logger('jobs').warn(error)
	})
}
