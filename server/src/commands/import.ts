import { readFile, stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import { IMPORT_KINDS, importKindSchema, type ImportReport, type RowIssue } from '@sahra/contract'
import { assertDatabaseMigrated, runWithDatabase } from '../database/data-source.ts'
import { importFile } from '../importer/import-file.ts'
import type { ImportProgress } from '../importer/stage-import.ts'
import { systemClock } from '../platform/clock.ts'
import { runEntryPoint, StartupError } from '../platform/startup-error.ts'
import { databaseSettingsSchema, parseEnvironment } from '../settings/settings.ts'
import { createTooLargeError, MAX_TABLE_BYTES, TableError } from '../tables/index.ts'

const DRY_RUN_FLAG = '--dry-run'
const USAGE = `Usage: npm run import -- ${IMPORT_KINDS.join('|')} FILE [${DRY_RUN_FLAG}]`
const PROGRESS_STEP_COUNT = 5

const readContent = async (fileName: string): Promise<Buffer> => {
	// npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
	const path = resolve(process.env.INIT_CWD ?? '', fileName)
	const throwReadError = (error: Error): never => {
		throw new StartupError(`Cannot read ${fileName} (${error.message}).`)
	}
	const { size } = await stat(path).catch(throwReadError)
	if (size > MAX_TABLE_BYTES) throw createTooLargeError(MAX_TABLE_BYTES)
	return readFile(path).catch(throwReadError)
}

const createProgressPrinter = (): ((progress: ImportProgress) => void) => {
	let printedStep = 0
	return ({ processedCount, totalCount }) => {
		const step = Math.floor((processedCount / totalCount) * PROGRESS_STEP_COUNT)
		if (step > printedStep) console.log(`Checked ${processedCount} of ${totalCount} rows`)
		printedStep = step
	}
}

const formatIssue = ({ line, column, message }: RowIssue): string =>
	`line ${line}${column ? `, ${column}` : ''}: ${message.en}`

const printReport = (report: ImportReport, isDryRun: boolean): void => {
	if (report.ignoredColumns.length > 0) console.warn(`Ignored columns: ${report.ignoredColumns.join(', ')}`)
	for (const warning of report.warnings) console.warn(`Warning, ${formatIssue(warning)}`)
	for (const badRow of report.badRows) console.warn(`Skipped ${formatIssue(badRow)}`)
	console.log(
		`${isDryRun ? 'Dry run, nothing saved' : 'Imported'}: ${report.newCount} new, ${report.changedCount} changed, ` +
			`${report.unchangedCount} unchanged, ${report.badCount} bad.`
	)
}

await runEntryPoint(async () => {
	const isDryRun = process.argv.includes(DRY_RUN_FLAG)
	const positionals = process.argv.slice(2).filter(argument => argument !== DRY_RUN_FLAG)
	const kind = importKindSchema.safeParse(positionals[0]).data
	if (!kind || positionals.length !== 2) throw new StartupError(USAGE)
	const fileName = positionals[1]
	const { DATABASE_URL } = parseEnvironment(databaseSettingsSchema, process.env)

	try {
		const content = await readContent(fileName)
		const report = await runWithDatabase(DATABASE_URL, async dataSource => {
			await assertDatabaseMigrated(dataSource)
			const options = { isDryRun, maxListedIssues: Infinity, onProgress: createProgressPrinter() }
			return importFile(dataSource, { kind, fileName, content, now: systemClock.now(), ...options })
		})
		printReport(report, isDryRun)
		if (report.newCount + report.changedCount + report.unchangedCount === 0) {
			throw new StartupError(`${fileName} has no valid rows.`)
		}
	} catch (error) {
		throw error instanceof TableError ? new StartupError(`${fileName}: ${error.definition.message.en}`) : error
	}
})
