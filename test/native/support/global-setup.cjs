const { fork } = require('node:child_process')
const path = require('node:path')

const PLATFORMS = ['android', 'ios']

function startBackend() {
	const backendProcess = fork(path.join(__dirname, 'backend-process.ts'), {
		execArgv: ['--conditions=sahra-source', '--import', '@swc-node/register/esm-register']
	})
	globalThis.backendProcesses.push(backendProcess)
	return new Promise((resolve, reject) => {
		backendProcess.once('message', resolve)
		backendProcess.once('exit', code => reject(new Error(`The backend process exited with code ${code}`)))
	})
}

/** Starts the real server once for each platform, because both change the demo Expert's data. */
module.exports = async function startBackends() {
	globalThis.backendProcesses = []
	const entries = await Promise.all(PLATFORMS.map(async platform => [platform, await startBackend()]))
	process.env.TEST_BACKENDS = JSON.stringify(Object.fromEntries(entries))
}
