import type { DataSource } from 'typeorm'

/**
 * Runs `step` unless this database has already completed `stepName`. An interrupted step runs again on the next call.
 * The log has its own schema, which keeps it apart from the product's migrations.
 */
export async function runOnce(dataSource: DataSource, stepName: string, step: () => Promise<void>): Promise<void> {
	await dataSource.query(
		'CREATE SCHEMA IF NOT EXISTS demo; CREATE TABLE IF NOT EXISTS demo.completed_steps (name text PRIMARY KEY)'
	)
	const completedSteps = await dataSource.query<unknown[]>('SELECT 1 FROM demo.completed_steps WHERE name = $1', [
		stepName
	])
	if (completedSteps.length > 0) return
	await step()
	await dataSource.query('INSERT INTO demo.completed_steps (name) VALUES ($1)', [stepName])
}
