import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { LOOPBACK_HOST } from '../../dev/inbox.ts'
import { assertPortsFree } from '../../dev/ports.ts'
import { StartupError } from '../../server/src/platform/startup-error.ts'

test('a busy port is a startup error that names the port', async () => {
	const server = createServer().listen(0, LOOPBACK_HOST)
	onTestFinished(() => void server.close())
	await once(server, 'listening')
	const { port } = server.address()
	await expect(assertPortsFree({ api: 0, inbox: port })).rejects.toEqual(
		new StartupError(`Cannot listen on the inbox port ${port} (EADDRINUSE). Stop the process that uses it.`)
	)
})
