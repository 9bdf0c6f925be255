import { fork } from 'node:child_process'
import { once } from 'node:events'
import { extname } from 'node:path'
import type { Readable, Writable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { Inject, Injectable } from '@nestjs/common'
import { DataSource } from 'typeorm'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { TableError } from '../tables/index.ts'
import { IMPORT_TASKS, type TaskName, type TaskReply, type TaskRequest, type TaskResult } from './import-tasks.ts'

/** A smaller file is imported in less time than a process takes to start. */
export const MAX_IN_PROCESS_IMPORT_BYTES = 512 * 1024
/** A .ts file in the source tree and a .js file in the build, like this module. */
const PROCESS_MODULE_URL = new URL(`import-process${extname(import.meta.url)}`, import.meta.url)

/** Runs imports for the server. A large file goes to a child process, because its rows take many times its size. */
@Injectable()
export class ImportRunner {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly dataSource: DataSource
	) {}

	runTask<Name extends TaskName>(name: Name, request: TaskRequest<Name>): Promise<TaskResult<Name>> {
		return request.content.length <= MAX_IN_PROCESS_IMPORT_BYTES
			? IMPORT_TASKS[name](this.dataSource, request)
			: this.runInChildProcess(name, request)
	}

	private async runInChildProcess<Name extends TaskName>(
		name: Name,
		{ content, ...request }: TaskRequest<Name>
	): Promise<TaskResult<Name>> {
		const child = fork(PROCESS_MODULE_URL, { serialization: 'advanced', stdio: ['pipe', 'ignore', 'pipe', 'ipc'] })
		let reply: TaskReply<Name> | undefined
		child.once('message', (message: TaskReply<Name>) => (reply = message))
		child.send({ databaseUrl: this.settings.DATABASE_URL, name, request })
		const [errorOutput] = await Promise.all([
			text(child.stderr as Readable),
			pipeline([content], child.stdin as Writable),
			once(child, 'close')
		])
		if (!reply) throw new Error(`Task ${name} ended with ${child.signalCode ?? child.exitCode}: ${errorOutput}`)
		if ('tableError' in reply) throw new TableError(reply.tableError.code, reply.tableError.message)
		return reply.result
	}
}
