import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { DEV_ENVIRONMENT } from '../../dev/dev-server.ts'

const NODE_ARGUMENTS = ['--conditions=sahra-source', '--import=@swc-node/register/esm-register', 'server/src/main.ts']

/** Runs the production entry point in a child process. `exit` resolves to `{exitCode, errorOutput}`. */
export function spawnServerProcess(environment) {
	const child = spawn(process.execPath, NODE_ARGUMENTS, {
		env: { ...DEV_ENVIRONMENT, LOG_LEVEL: 'debug', ...environment }
	})
	const logLines = []
	createInterface(child.stdout).on('line', line => logLines.push(line))
	const exit = Promise.all([text(child.stderr), once(child, 'close')]).then(([errorOutput, [exitCode]]) => ({
		exitCode,
		errorOutput
	}))

	return {
		logLines,
		exit,
		sendSignal: signal => child.kill(signal),
		/** Resolves to the first match of `pattern` in the log. Rejects when the process exits without one. */
		async waitForLog(pattern) {
			while (!pattern.test(logLines.join('\n'))) {
				if (child.stdout.closed) throw new Error(`The server exited: ${(await exit).errorOutput}`)
				await Promise.race([once(child.stdout, 'data'), exit])
			}
			return pattern.exec(logLines.join('\n'))
		}
	}
}
