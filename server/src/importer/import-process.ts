import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import { runWithDatabase } from '../database/data-source.ts'
import { TableError } from '../tables/index.ts'
import { IMPORT_TASKS, type TaskName, type TaskReply, type TaskRequest } from './import-tasks.ts'

interface TaskMessage<Name extends TaskName> {
	databaseUrl: string
	name: Name
	/** Its `content` arrives on standard input instead. */
	request: TaskRequest<Name>
}

const runTask = async <Name extends TaskName>(message: TaskMessage<Name>): Promise<TaskReply<Name>> => {
	const request = { ...message.request, content: await buffer(process.stdin) }
	const task = IMPORT_TASKS[message.name]
	try {
		return { result: await runWithDatabase(message.databaseUrl, dataSource => task(dataSource, request)) }
	} catch (error) {
		if (error instanceof TableError) return { tableError: error.definition }
		// The properties of a database error hold the query's parameters, which must stay out of the server's log.
		console.error((error as Error).stack)
		process.exit(1)
	}
}

// ImportRunner forks this module. Exiting with the server rolls the import back.
process.once('disconnect', () => process.exit(1))
const [message] = (await once(process, 'message')) as [TaskMessage<TaskName>]
process.send?.(await runTask(message), () => process.exit(0))
