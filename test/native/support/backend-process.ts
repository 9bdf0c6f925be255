// Serves the demo data from a temporary database until the parent process disconnects.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { DataSource } from 'typeorm'
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../../dev/database.ts'
import { createTestLogins, loadDemoCatalogue } from '../../../dev/demo/load-demo-data.ts'
import { startDevServer } from '../../../dev/dev-server.ts'
import { LOOPBACK_HOST, serveInbox, startInbox } from '../../../dev/inbox.ts'
import { SessionsService } from '../../../server/src/auth/sessions.service.ts'
import { CatalogueStore } from '../../../server/src/catalogue/catalogue.store.ts'
import { migrateDatabase } from '../../../server/src/database/data-source.ts'
import { UserEntity } from '../../../server/src/users/user.entity.ts'

async function serveDemoData(databaseUrl) {
	await migrateDatabase(databaseUrl)
	const inbox = await startInbox()
	const inboxServer = await serveInbox(inbox, 0)
	const app = await startDevServer({ DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl, LOG_LEVEL: 'error' })
	const dataSource = app.get(DataSource)
	await loadDemoCatalogue(dataSource)
	await createTestLogins(dataSource)
	await app.get(CatalogueStore).applyChanges()
	const expert = await dataSource.manager.findOneByOrFail(UserEntity, { email: 'expert@sahra.example' })

	process.send({
		apiUrl: await app.getUrl(),
		inboxUrl: `http://${LOOPBACK_HOST}:${inboxServer.address().port}`,
		expertSession: await app.get(SessionsService).createSession({ userId: expert.id, isNewUser: false }, {})
	})
	await once(process, 'disconnect')

	inboxServer.close()
	await Promise.all([app.close(), inbox.close()])
}

const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `sahra_native_${randomUUID().slice(0, 8)}`)
await createDatabaseIfMissing(databaseUrl)
await serveDemoData(databaseUrl).finally(() => dropDatabase(databaseUrl))
