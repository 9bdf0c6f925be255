import { once } from 'node:events'
import { createServer } from 'node:net'
import { StartupError } from '../server/src/platform/startup-error.ts'
import { LOOPBACK_HOST } from './inbox.ts'

/** Throws a StartupError that names the first of `portsByService` that cannot be bound on loopback. */
export const assertPortsFree = async (portsByService: Record<string, number>): Promise<void> => {
	for (const [service, port] of Object.entries(portsByService)) {
		const server = createServer().listen(port, LOOPBACK_HOST)
		await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
			throw new StartupError(`Cannot listen on the ${service} port ${port} (${code}). Stop the process that uses it.`)
		})
		await once(server.close(), 'close')
	}
}
