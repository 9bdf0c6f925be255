import { randomUUID } from 'node:crypto'
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database.ts'
import { migrateDatabase } from '../../server/src/database/data-source.ts'

/** Migrates one template database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
	const templateName = `sahra_template_${randomUUID().slice(0, 8)}`
	const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), templateName)
	await createDatabaseIfMissing(templateUrl)
	await migrateDatabase(templateUrl)
	project.provide('templateDatabaseName', templateName)
	return () => dropDatabase(templateUrl)
}
