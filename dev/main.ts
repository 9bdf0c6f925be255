import { parseArgs } from 'node:util'
import { DataSource } from 'typeorm'
import { createServer as createViteServer } from 'vite'
import { CatalogueStore } from '../server/src/catalogue/catalogue.store.ts'
import { migrateDatabase } from '../server/src/database/data-source.ts'
import { handleJobConnectionErrors } from '../server/src/jobs/jobs-database.ts'
import { FeedsService } from '../server/src/listings/feeds/feeds.service.ts'
import { runEntryPoint, StartupError } from '../server/src/platform/startup-error.ts'
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database.ts'
import { createTestLogins, loadDemoCatalogue, TEST_LOGINS } from './demo/load-demo-data.ts'
import { startDevServer } from './dev-server.ts'
import { LOOPBACK_HOST, serveInbox, startInbox } from './inbox.ts'
import { assertPortsFree } from './ports.ts'
import { createApiProxy, createPreviewConfig } from './preview-config.ts'
import { startSampleFeeds } from './sample-feeds.ts'

const PORTS = { api: 3000, preview: 5173, console: 5174, inbox: 8025 }

const formatUrl = (port: number): string => `http://${LOOPBACK_HOST}:${port}`

const parseOptions = (): { empty?: boolean } => {
	try {
		return parseArgs({ options: { empty: { type: 'boolean' } } }).values
	} catch {
		throw new StartupError('Usage: npm run dev [-- --empty]')
	}
}

// Vite and Babel read the shell's NODE_ENV: 'test' disables the Unistyles plugin, and 'production' hot reloading.
process.env.NODE_ENV = 'development'

handleJobConnectionErrors()

await runEntryPoint(async () => {
	const options = parseOptions()
	await assertPortsFree(PORTS)
	const databaseUrl = getDevDatabaseUrl()
	await createDatabaseIfMissing(databaseUrl)
	await migrateDatabase(databaseUrl)

	const inbox = await startInbox(({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`))
	await serveInbox(inbox, PORTS.inbox)
	const app = await startDevServer({
		DATABASE_URL: databaseUrl,
		SMTP_URL: inbox.smtpUrl,
		PORT: String(PORTS.api),
		SMS_GATEWAY_ADDRESS: '{number}@sms.sahra.example'
	})

	const dataSource = app.get(DataSource)
	if (!options.empty) {
		await loadDemoCatalogue(dataSource)
		await startSampleFeeds(dataSource)
	}
	await createTestLogins(dataSource)
	await app.get(CatalogueStore).applyChanges()
	await app.get(FeedsService).enqueueDueSources()

	const preview = await createViteServer({
		...createPreviewConfig('development'),
		server: {
			host: LOOPBACK_HOST,
			port: PORTS.preview,
			strictPort: true,
			proxy: createApiProxy(formatUrl(PORTS.api)),
			warmup: { clientFiles: ['main.tsx'] }
		}
	})
	await preview.listen()
	const editorConsole = await createViteServer({ configFile: 'console/vite.config.ts', logLevel: 'warn' })
	await editorConsole.listen()

	console.log(`
Sahra is running.
  App      ${formatUrl(PORTS.preview)}  (in a phone frame: ${formatUrl(PORTS.preview)}/phone.html)
  Console  ${formatUrl(PORTS.console)}/console/
  API      ${formatUrl(PORTS.api)}  (described at ${formatUrl(PORTS.api)}/openapi.json)
  Inbox    ${formatUrl(PORTS.inbox)}

Sign in with any e-mail address. The code is printed here and shown in the inbox.
Test logins: ${TEST_LOGINS.map(login => login.email).join(', ')}
`)
})
