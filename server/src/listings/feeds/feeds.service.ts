import { Injectable, Logger } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { FeedRunInput, FeedSource } from '@sahra/contract'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { ApiError, INTERNAL_ERROR, NOT_FOUND } from '../../http/api-error.ts'
import { ImportRunner } from '../../importer/import-runner.ts'
import { JobsService } from '../../jobs/jobs.service.ts'
import { Clock } from '../../platform/clock.ts'
import { TableError } from '../../tables/index.ts'
import { downloadFeed } from './download-feed.ts'
import { FeedSourceEntity } from './feed-source.entity.ts'

const REFRESH_JOB_NAME = 'refresh-feed'

/** Refreshes offers and showtimes from the operator's feeds. */
@Injectable()
export class FeedsService {
	private readonly logger = new Logger(FeedsService.name)

	constructor(
		@InjectRepository(FeedSourceEntity) private readonly sources: Repository<FeedSourceEntity>,
		private readonly importRunner: ImportRunner,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock,
		private readonly jobs: JobsService
	) {
		// pg-boss skips an occurrence during which no server runs, so the daily refresh is checked every hour.
		jobs.registerJob({ name: 'schedule-feeds', cron: '5 * * * *', handler: () => this.enqueueDueSources() })
		jobs.registerJob({
			name: REFRESH_JOB_NAME,
			queueOptions: { retryLimit: 4, retryDelay: 300, retryBackoff: true, expireInSeconds: 600 },
			handler: ({ sourceId }: { sourceId: string }) => this.runScheduledRefresh(sourceId)
		})
	}

	/** Enqueues each enabled source once per UTC day, however many processes call it. */
	async enqueueDueSources(): Promise<void> {
		await this.sources.manager.transaction(async manager => {
			const [dueSources] = await manager.query<[{ id: string }[], number]>(
				`UPDATE feed_sources SET last_scheduled_on = $1
				WHERE is_enabled AND last_scheduled_on IS DISTINCT FROM $1 RETURNING id`,
				[this.clock.now().toISOString().slice(0, 10)]
			)
			for (const { id } of dueSources) await this.jobs.enqueueJob(REFRESH_JOB_NAME, { sourceId: id })
		})
	}

	/** Refreshes a source now and returns its new state. A failure keeps the stored listings and sets `lastError`. */
	async runSource(sourceId: string, options: FeedRunInput = {}): Promise<FeedSource> {
		const source = await this.requireSource(sourceId)
		const now = this.clock.now()
		try {
			const file = await downloadFeed(source.url)
			await this.importRunner.runTask('importFeed', { source, options, now, ...file })
		} catch (error) {
			if (!(error instanceof TableError)) this.logger.error(error)
			const { code, message } = error instanceof TableError ? error.definition : INTERNAL_ERROR
			await this.sources.update(sourceId, { lastRunAt: now, lastError: { code, message } })
		}
		await this.catalogue.applyChanges()
		const { lastRunAt, lastSuccessAt, ...state } = await this.requireSource(sourceId)
		return {
			...state,
			lastRunAt: lastRunAt?.toISOString() ?? null,
			lastSuccessAt: lastSuccessAt?.toISOString() ?? null
		}
	}

	private async requireSource(sourceId: string): Promise<FeedSourceEntity> {
		const source = await this.sources.findOneBy({ id: sourceId })
		if (!source) throw new ApiError(NOT_FOUND)
		return source
	}

	/** Throws after a failed run, which makes pg-boss retry it. */
	private async runScheduledRefresh(sourceId: string): Promise<void> {
		if (!(await this.sources.existsBy({ id: sourceId, isEnabled: true }))) return
		const { lastError } = await this.runSource(sourceId)
		if (lastError) throw new Error(`Feed source ${sourceId} failed with ${lastError.code}`)
	}
}
