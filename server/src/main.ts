import { Logger } from '@nestjs/common'
import { createStoreBilling } from './billing/create-store-billing.ts'
import { isConnectionError } from './database/database-errors.ts'
import { createSmtpMailSender } from './mail/smtp-mail-sender.ts'
import { systemClock } from './platform/clock.ts'
import { runEntryPoint } from './platform/startup-error.ts'
import { parseEnvironment, settingsSchema } from './settings/settings.ts'
import { startServer } from './start-server.ts'

const logger = new Logger('main')

// pg-boss does not await the query that stores a job's outcome, so a database outage would end the process.
process.on('unhandledRejection', error => {
	if (!isConnectionError(error)) throw error
	logger.warn(error)
})

await runEntryPoint(async () => {
	const settings = parseEnvironment(settingsSchema, process.env)
	const app = await startServer({
		settings,
		clock: systemClock,
		mail: createSmtpMailSender(settings),
		storeBilling: createStoreBilling(settings)
	})
	app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true })
	logger.log(`Listening on ${await app.getUrl()}`)
})
