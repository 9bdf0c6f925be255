import { migrateDatabase } from '../database/data-source.ts'
import { runEntryPoint } from '../platform/startup-error.ts'
import { databaseSettingsSchema, parseEnvironment } from '../settings/settings.ts'

await runEntryPoint(async () => {
	const { DATABASE_URL } = parseEnvironment(databaseSettingsSchema, process.env)
	const migrationNames = await migrateDatabase(DATABASE_URL)
	console.log(migrationNames.length > 0 ? `Applied: ${migrationNames.join(', ')}` : 'The database is up to date.')
})
