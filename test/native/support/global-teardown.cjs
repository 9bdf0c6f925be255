const { once } = require('node:events')

module.exports = async function stopBackends() {
	for (const backendProcess of globalThis.backendProcesses) {
		backendProcess.disconnect()
		await once(backendProcess, 'exit')
	}
}
