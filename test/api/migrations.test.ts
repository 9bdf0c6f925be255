import { expect, test } from 'vitest'
import { migrateDatabase, runWithDatabase } from '../../server/src/database/data-source.ts'
import { MIGRATIONS } from '../../server/src/migrations/index.ts'
import { createTemporaryDatabase } from '../support/temporary-database.ts'
import { startTestServer } from '../support/test-server.ts'

const MIGRATION_NAMES = MIGRATIONS.map(migration => migration.name)

/** Every table, view, sequence, domain and routine depends on its schema. */
const SCHEMA_OBJECTS_QUERY = `
	SELECT pg_describe_object(classid, objid, 0) AS name FROM pg_depend
	WHERE refclassid = 'pg_namespace'::regclass AND refobjid = 'public'::regnamespace ORDER BY 1`

const server = await startTestServer()

const listSchemaObjects = databaseUrl =>
	runWithDatabase(databaseUrl, async dataSource => (await dataSource.query(SCHEMA_OBJECTS_QUERY)).map(row => row.name))

const revertMigrations = databaseUrl =>
	runWithDatabase(databaseUrl, async dataSource => {
		for (let count = 0; count < MIGRATIONS.length; count++) await dataSource.undoLastMigration()
	})

test('migrations go up, down to an empty schema, and up again', async () => {
	const databaseUrl = await createTemporaryDatabase()
	await migrateDatabase(databaseUrl)
	const migratedObjects = await listSchemaObjects(databaseUrl)

	await revertMigrations(databaseUrl)
	expect(await listSchemaObjects(databaseUrl)).toEqual(['sequence migrations_id_seq', 'table migrations'])

	expect(await migrateDatabase(databaseUrl)).toEqual(MIGRATION_NAMES)
	expect(await listSchemaObjects(databaseUrl)).toEqual(migratedObjects)
})

test('concurrent runs apply each migration once', async () => {
	const databaseUrl = await createTemporaryDatabase()
	const appliedNames = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)])
	expect(appliedNames.flat()).toEqual(MIGRATION_NAMES)
})

test('every column of every entity exists, with the same nullability', async () => {
	const formatColumn = (tableName, columnName, isNullable) => `${tableName}.${columnName}, nullable: ${isNullable}`
	const rows = await server.dataSource.query(`SELECT * FROM information_schema.columns WHERE table_schema = 'public'`)
	const databaseColumns = rows.map(row => formatColumn(row.table_name, row.column_name, row.is_nullable === 'YES'))
	const entityColumns = server.dataSource.entityMetadatas.flatMap(({ tableName, columns }) =>
		columns
			.filter(column => !column.isVirtualProperty)
			.map(column => formatColumn(tableName, column.databaseName, column.isNullable))
	)
	expect(entityColumns).toContain('users.email, nullable: true')
	expect(entityColumns.filter(column => !databaseColumns.includes(column))).toEqual([])
})
