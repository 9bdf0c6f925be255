import { type ChildProcess, fork } from 'node:child_process'
import { once } from 'node:events'
import { extname } from 'node:path'
import type { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { setImmediate } from 'node:timers/promises'
import {
	Inject,
	Injectable,
	Logger,
	type OnApplicationBootstrap,
	type OnApplicationShutdown,
	type OnModuleDestroy
} from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { JobsService } from '../../jobs/jobs.service.ts'
import { Clock, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts'
import { type Settings, SETTINGS } from '../../settings/settings.ts'
import { Recommender } from '../ranking/recommender.ts'
import { deserializeModel } from './model-format.ts'
import { TasteModelEntity } from './taste-model.entity.ts'

export const TRAINING_JOB_NAME = 'train-taste-model'
const TRAINING_TIMEOUT_SECONDS = 300
/** A .ts file in the source tree and a .js file in the build, like this module. */
const TRAINING_MODULE_URL = new URL(`training-process${extname(import.meta.url)}`, import.meta.url)
const POLL_INTERVAL_MS = MINUTE_MS
/** These bound the time that loading a model occupies the event loop at once. */
const SLICE_BYTES = 48 * 1024
const TITLES_PER_EVENT_LOOP_TURN = 5000

const SLICE_QUERY = 'SELECT substring(data FROM $2::integer + 1 FOR $3) AS slice FROM taste_models WHERE version = $1'
const HAS_RATINGS_QUERY = `
	SELECT EXISTS(SELECT FROM title_scores) OR EXISTS(SELECT FROM taste_signals WHERE rating IS NOT NULL) AS "hasRatings"`

/** Trains the collaborative model on a schedule and keeps this process on the latest stored one. */
@Injectable()
export class TasteModelService implements OnApplicationBootstrap, OnModuleDestroy, OnApplicationShutdown {
	private readonly logger = new Logger(TasteModelService.name)
	private loadedVersion?: string
	private pollTimer?: NodeJS.Timeout
	private trainingProcess?: ChildProcess

	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		@InjectRepository(TasteModelEntity) private readonly models: Repository<TasteModelEntity>,
		private readonly catalogue: CatalogueStore,
		private readonly recommender: Recommender,
		private readonly jobs: JobsService,
		private readonly clock: Clock
	) {
		jobs.registerJob({
			name: TRAINING_JOB_NAME,
			cron: '41 * * * *',
			// The 'short' policy keeps at most one job waiting.
			queueOptions: { policy: 'short', expireInSeconds: TRAINING_TIMEOUT_SECONDS, retryLimit: 2 },
			handler: () => this.trainModel()
		})
	}

	async onApplicationBootstrap(): Promise<void> {
		await this.synchronizeModel()
		this.pollTimer = setInterval(() => void this.synchronizeModel(), POLL_INTERVAL_MS)
	}

	onModuleDestroy(): void {
		clearInterval(this.pollTimer)
	}

	onApplicationShutdown(): void {
		this.trainingProcess?.kill()
	}

	/**
	 * Trains and stores a model, then serves it. Does nothing while there are no ratings. Training runs in a child
	 * process because a worker thread would add its several hundred megabytes to the server's own memory.
	 */
	async trainModel(): Promise<void> {
		if (!(await this.hasRatings())) return
		const child = fork(TRAINING_MODULE_URL, [this.clock.now().toISOString()], {
			env: { ...process.env, DATABASE_URL: this.settings.DATABASE_URL },
			silent: true,
			timeout: TRAINING_TIMEOUT_SECONDS * SECOND_MS
		})
		this.trainingProcess = child
		const [errorOutput] = await Promise.all([text(child.stderr as Readable), once(child, 'close')])
		if (child.exitCode !== 0)
			throw new Error(`Training ended with ${child.signalCode ?? child.exitCode}: ${errorOutput}`)
		await this.synchronizeModel()
	}

	/** Loads the stored model if it is new, or requests the first training. A failure keeps the current model. */
	async synchronizeModel(): Promise<void> {
		try {
			const stored = await this.models.findOneBy({ id: true })
			if (stored && stored.version !== this.loadedVersion) await this.loadModel(stored)
			if (!stored && (await this.hasRatings())) await this.jobs.enqueueJob(TRAINING_JOB_NAME)
		} catch (error) {
			this.logger.warn(`Taste model synchronization failed: ${(error as Error).message}`)
		}
	}

	private async hasRatings(): Promise<boolean> {
		const [{ hasRatings }] = await this.models.query<[{ hasRatings: boolean }]>(HAS_RATINGS_QUERY)
		return hasRatings
	}

	private async loadModel(stored: TasteModelEntity): Promise<void> {
		const model = deserializeModel(await this.readModelData(stored))
		const titleIndexes = new Int32Array(model.titleIds.length)
		for (const [row, titleId] of model.titleIds.entries()) {
			if (row % TITLES_PER_EVENT_LOOP_TURN === 0) await setImmediate()
			titleIndexes[row] = (await this.catalogue.requireTitle(String(titleId))).index
		}
		this.recommender.setModel({ ...model, titleIndexes })
		this.loadedVersion = stored.version
	}

	private async readModelData({ version, byteCount }: TasteModelEntity): Promise<Buffer> {
		const data = Buffer.alloc(byteCount)
		for (let offset = 0; offset < byteCount; offset += SLICE_BYTES) {
			const [row] = await this.models.query<{ slice: Buffer }[]>(SLICE_QUERY, [version, offset, SLICE_BYTES])
			if (!row) throw new Error(`Version ${version} was replaced while it was being read`)
			row.slice.copy(data, offset)
		}
		return data
	}
}
