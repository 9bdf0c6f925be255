import { DataSource, type DataSourceOptions } from 'typeorm'
import { MIGRATIONS } from '../migrations/index.ts'
import { StartupError } from '../platform/startup-error.ts'
import { SnakeCaseNamingStrategy } from './snake-case-naming-strategy.ts'

export const CONNECTION_TIMEOUT_MS = 10_000
const MIGRATION_LOCK_NAME = 'sahra:migrations'

export const createDataSourceOptions = (databaseUrl: string): DataSourceOptions => ({
	type: 'postgres',
	url: databaseUrl,
	poolSize: 12,
	connectTimeoutMS: CONNECTION_TIMEOUT_MS,
	installExtensions: false,
	namingStrategy: new SnakeCaseNamingStrategy(),
	migrations: MIGRATIONS
})

/** Formats `databaseUrl` for display, without its credentials. */
const formatDatabaseAddress = (databaseUrl: string): string => {
	const { host, pathname } = new URL(databaseUrl)
	return host + pathname
}

/** Runs `operation` on a data source that has no entities, then closes it. */
export const runWithDatabase = async <Result>(
	databaseUrl: string,
	operation: (dataSource: DataSource) => Promise<Result>
): Promise<Result> => {
	const dataSource = await new DataSource(createDataSourceOptions(databaseUrl))
		.initialize()
		.catch((error: NodeJS.ErrnoException) => {
			// A refused connection to a multi-address host is an AggregateError, whose message is empty.
			const reason = error.message || error.code
			throw new StartupError(
				`Cannot connect to PostgreSQL at ${formatDatabaseAddress(databaseUrl)} (${reason}). Check DATABASE_URL.`
			)
		})
	try {
		return await operation(dataSource)
	} finally {
		await dataSource.destroy()
	}
}

/** Applies the pending migrations and returns their names. An advisory lock serializes concurrent callers. */
export const migrateDatabase = (databaseUrl: string): Promise<string[]> =>
	runWithDatabase(databaseUrl, dataSource =>
		dataSource.transaction(async manager => {
			await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [MIGRATION_LOCK_NAME])
			const migrations = await dataSource.runMigrations()
			return migrations.map(migration => migration.name)
		})
	)

export const assertDatabaseMigrated = async (dataSource: DataSource): Promise<void> => {
	const hasPendingMigrations = await dataSource.showMigrations()
	if (hasPendingMigrations) throw new StartupError('The database has pending migrations. Run: npm run migrate')
}
