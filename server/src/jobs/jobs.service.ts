import { type BeforeApplicationShutdown, Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common'
import PgBoss from 'pg-boss'
import { type Settings, SETTINGS } from '../settings/settings.ts'

export interface JobDefinition<Payload> {
	name: string
	/** A cron expression in UTC. pg-boss enqueues each occurrence once across all server processes. */
	cron?: string
	queueOptions?: Omit<PgBoss.Queue, 'name'>
	handler: (payload: Payload) => Promise<unknown>
}

const SHUTDOWN_TIMEOUT_MS = 20_000

/** Background jobs and schedules on pg-boss. Register jobs in a constructor; workers start after initialization. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, BeforeApplicationShutdown {
	private readonly logger = new Logger(JobsService.name)
	private readonly boss: PgBoss
	private readonly definitions: JobDefinition<never>[] = []
	private readonly cleanups: (() => Promise<unknown>)[] = []
	private readonly workerIdsByJobName = new Map<string, string>()

	constructor(@Inject(SETTINGS) settings: Settings) {
		// Maintenance requeues the expired jobs of a process that died.
		this.boss = new PgBoss({ connectionString: settings.DATABASE_URL, max: 3, maintenanceIntervalSeconds: 15 })
		this.boss.on('error', error => this.logger.warn(`pg-boss: ${error.message}`))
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
		await this.boss.start()
		for (const { name, cron, queueOptions } of this.definitions) {
			await this.boss.createQueue(name, { name, ...queueOptions })
			if (cron) await this.boss.schedule(name, cron, {})
		}
		for (const definition of this.definitions) {
			const workerId = await this.boss.work<never>(definition.name, ([job]) => this.runJob(definition, job.data))
			this.workerIdsByJobName.set(definition.name, workerId)
		}
	}

	async beforeApplicationShutdown(): Promise<void> {
		await this.boss.stop({ graceful: true, wait: true, timeout: SHUTDOWN_TIMEOUT_MS })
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
