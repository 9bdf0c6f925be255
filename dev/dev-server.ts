import type { NestFastifyApplication } from '@nestjs/platform-fastify'
import { createSmtpMailSender } from '../server/src/mail/smtp-mail-sender.ts'
import { systemClock } from '../server/src/platform/clock.ts'
import type { ServerDependencies } from '../server/src/platform/platform.module.ts'
import { parseEnvironment, settingsSchema } from '../server/src/settings/settings.ts'
import { startServer } from '../server/src/start-server.ts'
import { LOOPBACK_HOST } from './inbox.ts'
import { createLocalStoreBilling } from './store-billing.ts'

export const DEV_ENVIRONMENT = {
	AUTH_SECRET: 'sahra-development-secret-not-for-production',
	PUBLIC_URL: 'http://127.0.0.1:3000',
	MAIL_FROM: 'Sahra <hello@sahra.example>',
	HOST: LOOPBACK_HOST,
	PORT: '0',
	LOG_LEVEL: 'warn'
}

/** Starts the real server with development settings and the local store billing. */
export const startDevServer = (
	environment: Record<string, string | undefined>,
	overrides: Partial<ServerDependencies> = {}
): Promise<NestFastifyApplication> => {
	const settings = parseEnvironment(settingsSchema, { ...DEV_ENVIRONMENT, ...environment })
	const clock = overrides.clock ?? systemClock
	return startServer({
		settings,
		clock,
		mail: createSmtpMailSender(settings),
		storeBilling: createLocalStoreBilling(clock),
		...overrides
	})
}
