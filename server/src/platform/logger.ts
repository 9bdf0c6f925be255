import type { LoggerService } from '@nestjs/common'
import { destination, type Logger, pino } from 'pino'
import type { Settings } from '../settings/settings.ts'

/** Database and HTTP client errors carry query parameters and headers, so only these properties are logged. */
const serializeError = (error: Error): object => ({ type: error.name, message: error.message, stack: error.stack })

/** Writes asynchronously, so that a slow disk or pipe does not block requests. pino flushes when the process exits. */
export const createLogger = (settings: Settings): Logger =>
	pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } }, destination({ sync: false }))

/** Routes the output of Nest's `Logger` to pino. Nest passes the logger's context as the last argument. */
export const createNestLogger = (logger: Logger): LoggerService => {
	const createMethod =
		(level: 'info' | 'warn' | 'error') =>
		(message: unknown, ...details: unknown[]): void => {
			const context = details.at(-1)
			if (message instanceof Error) logger[level]({ context, err: message }, message.message)
			else logger[level]({ context }, String(message))
		}
	return { log: createMethod('info'), warn: createMethod('warn'), error: createMethod('error') }
}
