import { Logger } from '@nestjs/common'
import { createStoreBilling } from './billing/create-store-billing.ts'
import { handleJobConnectionErrors } from './jobs/jobs-database.ts'
import { createSmtpMailSender } from './mail/smtp-mail-sender.ts'
import { systemClock } from './platform/clock.ts'
import { runEntryPoint } from './platform/startup-error.ts'
import { parseEnvironment, settingsSchema } from './settings/settings.ts'
import { startServer } from './start-server.ts'

const logger = new Logger('main')

handleJobConnectionErrors()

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
