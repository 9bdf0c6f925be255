import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { onTestFinished } from 'vitest'

/** Forwards a loopback port to the test database, so that the current test can interrupt a server's connections. */
export async function startDatabaseRelay(databaseUrl) {
	const { hostname, port } = new URL(databaseUrl)
	const sockets = new Set()
	let isAvailable = true

	const listener = createServer(socket => {
		if (!isAvailable) return socket.destroy()
		sockets.add(socket)
		pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket))
	})
	await once(listener.listen(0, '127.0.0.1'), 'listening')
	onTestFinished(() => void listener.close())

	return {
		databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
		setAvailable(value) {
			isAvailable = value
			if (!isAvailable) sockets.forEach(socket => socket.destroy())
		}
	}
}
