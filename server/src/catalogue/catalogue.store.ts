import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common'
import { chunk } from 'es-toolkit/array'
import { isEqual } from 'es-toolkit/predicate'
import { Mutex } from 'es-toolkit/promise'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { HOUR_MS } from '../platform/clock.ts'
import { CatalogueLoader } from './catalogue.loader.ts'
import type { CatalogueCritic, CatalogueTitle, TitleChange } from './catalogue.types.ts'

const POLL_INTERVAL_MS = 500
/** Bounds the time that one batch occupies the event loop. */
const LOAD_BATCH_SIZE = 100
/** The change log is retained for a day, so a process that has not synchronized for this long reloads everything. */
const MAX_SNAPSHOT_AGE_MS = 12 * HOUR_MS

/** Keeps the previous instance of each unchanged value, so that a bulk reload does not copy the catalogue's heap. */
const reuseUnchangedValues = ({ previous, current }: TitleChange): void => {
	for (const [key, value] of Object.entries(previous ?? {})) {
		if (isEqual(value, Reflect.get(current, key))) Reflect.set(current, key, value)
	}
}

/**
 * An in-memory replica of titles, scores, offers and critics. Database triggers append every write to
 * catalogue_changes, which each process polls, so writes by any process or command become visible everywhere.
 */
@Injectable()
export class CatalogueStore implements OnModuleInit, OnModuleDestroy {
	/** Every title, including removed ones, positioned by CatalogueTitle.index. */
	readonly titles: CatalogueTitle[] = []
	criticsById: ReadonlyMap<string, CatalogueCritic> = new Map()

	private readonly logger = new Logger(CatalogueStore.name)
	/** Ids are nearly consecutive, so an array is smaller and faster than a map. */
	private readonly indexesByTitleId: (number | undefined)[] = []
	private assignedIndexCount = 0
	private readonly listeners: ((changes: TitleChange[]) => void)[] = []
	private readonly mutex = new Mutex()
	private snapshot: string | null = null
	private synchronizedAtMs = 0
	private pollTimer?: NodeJS.Timeout

	constructor(
		private readonly loader: CatalogueLoader,
		jobs: JobsService
	) {
		jobs.registerCleanup(() => loader.deleteOldChanges())
	}

	async onModuleInit(): Promise<void> {
		await this.applyChanges()
		this.pollTimer = setInterval(() => {
			if (this.mutex.isLocked) return
			this.applyChanges().catch((error: Error) =>
				this.logger.warn(`Catalogue synchronization failed: ${error.message}`)
			)
		}, POLL_INTERVAL_MS)
	}

	async onModuleDestroy(): Promise<void> {
		clearInterval(this.pollTimer)
		// Waits for a synchronization in progress.
		await this.mutex.acquire()
		this.mutex.release()
	}

	/** Call from a constructor: `listener` then receives the initial load and every later change, in batches. */
	addListener(listener: (changes: TitleChange[]) => void): void {
		this.listeners.push(listener)
	}

	/** Returns the title with `titleId`, or the title that it was merged into. */
	findTitle(titleId: string): CatalogueTitle | undefined {
		const index = this.indexesByTitleId[Number(titleId)]
		const title = index === undefined ? undefined : this.titles[index]
		return title?.mergedIntoId ? this.findTitle(title.mergedIntoId) : title
	}

	/** Like findTitle, but also finds a title that another process has just created. Throws a 404. */
	async requireTitle(titleId: string): Promise<CatalogueTitle> {
		return this.requireRecord(() => this.findTitle(titleId))
	}

	/** Returns the CatalogueTitle.index of each of `titleIds` without reading the titles, so merges are not followed. */
	async requireTitleIndexes(titleIds: number[]): Promise<number[]> {
		return this.requireRecord(() => {
			const indexes = titleIds.map(titleId => this.indexesByTitleId[titleId])
			return indexes.every(index => index !== undefined) ? indexes : undefined
		})
	}

	async requireCritic(criticId: string): Promise<CatalogueCritic> {
		return this.requireRecord(() => this.criticsById.get(criticId))
	}

	/** Returns the xmin of the current snapshot: every change by a transaction with a lower id has been applied. */
	getTransactionHorizon(): number {
		return Number(this.snapshot?.split(':')[0] ?? 0)
	}

	/** Applies every change committed before this call. Await it after a write to read that write. */
	async applyChanges(): Promise<void> {
		await this.mutex.acquire()
		try {
			const isSnapshotUsable = Date.now() - this.synchronizedAtMs < MAX_SNAPSHOT_AGE_MS
			const changes = await this.loader.listChanges(isSnapshotUsable ? this.snapshot : null)
			if (changes.hasCriticChanges) {
				const critics = await this.loader.loadCritics()
				this.criticsById = new Map(critics.map(critic => [critic.summary.id, critic]))
			}
			for (const titleIds of chunk(changes.titleIds, LOAD_BATCH_SIZE)) await this.reloadTitles(titleIds)
			this.snapshot = changes.snapshot
			this.synchronizedAtMs = Date.now()
		} finally {
			this.mutex.release()
		}
	}

	private async requireRecord<Value>(findRecord: () => Value | undefined): Promise<Value> {
		const loadedRecord = findRecord()
		if (loadedRecord) return loadedRecord
		await this.applyChanges()
		const record = findRecord()
		if (!record) throw new ApiError(NOT_FOUND)
		return record
	}

	private async reloadTitles(titleIds: number[]): Promise<void> {
		const loadedTitles = await this.loader.loadTitles(titleIds, titleId => this.assignIndex(titleId))
		const changes = loadedTitles.map(current => ({ previous: this.titles.at(current.index), current }))
		changes.forEach(reuseUnchangedValues)
		for (const title of loadedTitles) this.titles[title.index] = title
		for (const listener of this.listeners) listener(changes)
	}

	private assignIndex(titleId: string): number {
		return (this.indexesByTitleId[Number(titleId)] ??= this.assignedIndexCount++)
	}
}
