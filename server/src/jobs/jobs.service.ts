import {
	type BeforeApplicationShutdown,
	Inject,
	Injectable,
	Logger,
	type OnApplicationBootstrap,
	type OnApplicationShutdown
} from '@nestjs/common'
import pg from 'pg'
import PgBoss from 'pg-boss'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { createJobsDatabase } from './jobs-database.ts'

export interface JobDefinition<Payload> {
	name: string
	/** A cron expression in UTC. pg-boss enqueues each occurrence once across all server processes. */
	cron?: string
	queueOptions?: Omit<PgBoss.Queue, 'name'>
	handler: (payload: Payload) => Promise<unknown>
}

const SHUTDOWN_TIMEOUT_MS = 20_000
const SETUP_LOCK_NAME = 'sahra:job-setup'

/** Background jobs and schedules on pg-boss. Register jobs in a constructor; workers start after initialization. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, BeforeApplicationShutdown, OnApplicationShutdown {
	private readonly logger = new Logger(JobsService.name)
	/** Outlives the workers, so that a request in flight during shutdown can still enqueue its job. */
	private readonly pool: pg.Pool
	private readonly boss: PgBoss
	private readonly definitions: JobDefinition<never>[] = []
	private readonly cleanups: (() => Promise<unknown>)[] = []
	private readonly workerIdsByJobName = new Map<string, string>()

	constructor(@Inject(SETTINGS) settings: Settings) {
		const logError = (error: Error): void => this.logger.warn(`pg-boss: ${error.message}`)
		this.pool = new pg.Pool({ connectionString: settings.DATABASE_URL, max: 3 }).on('error', logError)
		// Maintenance requeues the expired jobs of a process that died.
		this.boss = new PgBoss({ db: createJobsDatabase(this.pool), maintenanceIntervalSeconds: 15 })
		this.boss.on('error', logError)
		this.registerJob({ name: 'cleanup', cron: '17 * * * *', handler: () => this.runCleanups() })
	}

	registerJob<Payload>(definition: JobDefinition<Payload>): void {
		this.definitions.push(definition)
	}

	/** Adds a deletion of expired rows to the hourly cleanup job. */
	registerCleanup(cleanup: () => Promise<unknown>): void {
		this.cleanups.push(cleanup)
	}

	async runCleanups(): Promise<void> {
		for (const cleanup of this.cleanups) await cleanup()
	}

	/** Enqueues a job and signals this process's worker, so that the job starts before the next polling interval. */
	async enqueueJob(name: string, payload: object = {}, options: PgBoss.SendOptions = {}): Promise<void> {
		const workerId = this.workerIdsByJobName.get(name)
		if (!workerId) throw new Error(`Job "${name}" is not registered`)
		await this.boss.send(name, payload, options)
		this.boss.notifyWorker(workerId)
	}

	async onApplicationBootstrap(): Promise<void> {
		await this.setUpQueues()
		for (const definition of this.definitions) {
			const workerId = await this.boss.work<never>(definition.name, ([job]) => this.runJob(definition, job.data))
			this.workerIdsByJobName.set(definition.name, workerId)
		}
	}

	async beforeApplicationShutdown(): Promise<void> {
		await this.boss.stop({ graceful: true, wait: true, timeout: SHUTDOWN_TIMEOUT_MS })
		this.logger.log('Job workers stopped')
	}

	async onApplicationShutdown(): Promise<void> {
		await this.pool.end()
	}

	/** Concurrent createQueue calls deadlock, so an advisory lock serializes the processes that start together. */
	private async setUpQueues(): Promise<void> {
		const lockClient = await this.pool.connect()
		try {
			await lockClient.query('SELECT pg_advisory_lock(hashtext($1))', [SETUP_LOCK_NAME])
			await this.boss.start()
			for (const { name, cron, queueOptions } of this.definitions) {
				await this.boss.createQueue(name, { name, ...queueOptions })
				if (cron) await this.boss.schedule(name, cron, {})
			}
		} finally {
			// Destroying the connection releases the lock.
			lockClient.release(true)
		}
	}

	private async runJob<Payload>(definition: JobDefinition<Payload>, payload: Payload): Promise<void> {
		try {
			await definition.handler(payload)
		} catch (error) {
			new Logger(`job:${definition.name}`).error(error)
			throw error
		}
	}
}
