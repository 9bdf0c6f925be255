import { randomUUID } from 'node:crypto'
import { onTestFinished } from 'vitest'
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database.ts'

/** Returns the address of a database that is dropped after the current test. It is empty without `templateName`. */
export async function createTemporaryDatabase(templateName?) {
	const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `sahra_test_${randomUUID().slice(0, 8)}`)
	await createDatabaseIfMissing(databaseUrl, templateName)
	onTestFinished(() => dropDatabase(databaseUrl))
	return databaseUrl
}
