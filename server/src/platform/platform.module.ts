import { type DynamicModule, Module } from '@nestjs/common'
import { StoreBilling } from '../billing/store-billing.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { MailSender } from '../mail/mail-sender.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { Clock } from './clock.ts'
import { HealthController } from './health.controller.ts'
import { RateLimiter } from './rate-limiter.ts'

/** The boundaries to the outside world. Each entry point supplies its own implementations. */
export interface ServerDependencies {
	settings: Settings
	clock: Clock
	mail: MailSender
	storeBilling: StoreBilling
}

@Module({})
export class PlatformModule {
	static register({ settings, clock, mail, storeBilling }: ServerDependencies): DynamicModule {
		const providers = [
			{ provide: SETTINGS, useValue: settings },
			{ provide: Clock, useValue: clock },
			{ provide: MailSender, useValue: mail },
			{ provide: StoreBilling, useValue: storeBilling },
			PreparedStatements,
			JobsService,
			RateLimiter
		]
		return { module: PlatformModule, global: true, controllers: [HealthController], providers, exports: providers }
	}
}
