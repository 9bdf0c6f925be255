import { expect, test } from 'vitest'
import { runWithDeployment } from '../../bench/support/deployment.ts'
import { IMPORT_JOB_NAME } from '../../server/src/letterboxd/import.job.ts'
import { EXPORT_FILES, uploadFiles, waitForImport } from '../support/letterboxd-export.ts'
import { createHttpClient } from '../support/test-server.ts'

test('an import finishes on another process after its own is killed', { timeout: 180_000 }, () =>
	runWithDeployment(async ({ dataSource, startServer, signInUser }) => {
		await dataSource.query(`INSERT INTO titles (type, title_en, year) VALUES ('movie', 'The Land', 1969)`)
		const firstServer = await startServer()
		const { sessionToken } = await signInUser(firstServer)
		const firstClient = createHttpClient(firstServer.url, sessionToken)

		// The lock blocks the job between its library writes and its last write.
		const importId = await dataSource.transaction(async manager => {
			await manager.query('LOCK letterboxd_unmatched_items IN SHARE MODE')
			const { body: job } = await uploadFiles(firstClient, EXPORT_FILES)
			await expect.poll(() => dataSource.query('SELECT FROM library_entries')).toHaveLength(1)
			await firstServer.stopProcess('SIGKILL')
			return job.id
		})
		// Backdating the job replaces the wait for its timeout.
		await dataSource.query(`UPDATE pgboss.job SET started_on = now() - interval '1 minute' WHERE name = $1`, [
			IMPORT_JOB_NAME
		])

		const secondClient = createHttpClient((await startServer()).url, sessionToken)
		expect(await waitForImport(secondClient, importId)).toMatchObject({
			state: 'done',
			counts: { watched: 1, ratings: 1, favourites: 1, unmatched: 5 }
		})
	})
)
