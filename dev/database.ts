import pg from 'pg'
import { runWithDatabase } from '../server/src/database/data-source.ts'
import { databaseSettingsSchema, parseEnvironment } from '../server/src/settings/settings.ts'

export const getDevDatabaseUrl = (): string => {
	process.loadEnvFile(new URL('../.env.defaults', import.meta.url))
	return parseEnvironment(databaseSettingsSchema, process.env).DATABASE_URL
}

export const getDatabaseName = (databaseUrl: string): string =>
	decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

/** Returns the address of the database `name` on the same server as `databaseUrl`. */
export const replaceDatabaseName = (databaseUrl: string, name: string): string =>
	Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href

const runAdminQuery = (databaseUrl: string, sql: string, parameters?: string[]): Promise<unknown[]> =>
	runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), dataSource =>
		dataSource.query<unknown[]>(sql, parameters)
	)

export const createDatabaseIfMissing = async (databaseUrl: string, templateName = 'template0'): Promise<void> => {
	const name = getDatabaseName(databaseUrl)
	const rows = await runAdminQuery(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name])
	if (rows.length > 0) return
	await runAdminQuery(
		databaseUrl,
		`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`
	)
}

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
	await runAdminQuery(
		databaseUrl,
		`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`
	)
}
