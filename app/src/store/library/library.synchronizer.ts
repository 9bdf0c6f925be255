import { getCurrentLanguage, i18n } from '@i18n'
import { getTitleName, type LibraryEntry, type LibraryPage } from '@sahra/contract'
import { type ApiRequest, ApiRequestError } from '@services'
import type { FeatureContext } from '@store'
import { toastShown } from '@store/ui'
import { uniq } from 'es-toolkit/array'
import { Mutex } from 'es-toolkit/promise'
import { EMPTY_SHARDS, getShardIndex, upsertEntries } from './library.shards'
import {
	checkpointStored,
	editSettled,
	entriesReceived,
	libraryRestored,
	syncFailed,
	syncStarted,
	syncSucceeded
} from './library.slice'
import type { LibraryStorage } from './library.storage'
import type { LocalEntry, QueuedEdit } from './library.types'
import { tasteApi } from './taste.api'

const PAGE_SIZE = 500
/** The statuses with which the server refuses the edit itself. Any other failure is retried. */
const REFUSAL_STATUSES = [400, 403, 404, 413, 422]

interface Listing {
	entries: LocalEntry[]
	syncToken: string
	isIncremental: boolean
}

const isRefusal = (error: unknown): error is ApiRequestError =>
	error instanceof ApiRequestError && REFUSAL_STATUSES.includes(error.failure.status)

const mapLocalEntry = ({ userId, source, ...entry }: LibraryEntry): LocalEntry => entry

/** Synchronizes one account's library between storage, the store and the server, from sign-in until `stop`. */
export class LibrarySynchronizer {
	/** Operations run one at a time, so a response is never older than the entries that it replaces. */
	private readonly mutex = new Mutex()
	private isStopped = false

	constructor(
		private readonly context: FeatureContext,
		readonly storage: LibraryStorage
	) {}

	stop(): void {
		this.isStopped = true
	}

	flushQueue(): Promise<void> {
		return this.runOperation(() => this.pushEdits())
	}

	syncLibrary(): Promise<void> {
		return this.runOperation(async () => {
			await this.pushEdits()
			await this.pullChanges()
		})
	}

	private async runOperation(operation: () => Promise<void>): Promise<void> {
		const { dispatch, getState, services } = this.context
		await this.mutex.acquire()
		try {
			this.assertRunning()
			dispatch(syncStarted())
			if (!getState().library.isRestored) await this.restoreLibrary()
			await operation()
			this.assertRunning()
			dispatch(syncSucceeded())
		} catch (error) {
			if (this.isStopped) return
			if (!(error instanceof ApiRequestError)) services.crashReporter.captureError(error)
			dispatch(syncFailed())
		} finally {
			this.mutex.release()
		}
	}

	/** Must follow every await: after a sign-out, the store and the API client may belong to another account. */
	private assertRunning(): void {
		if (this.isStopped) throw new Error('LibrarySynchronizer was stopped')
	}

	private async sendRequest<Result>(request: ApiRequest): Promise<Result> {
		this.assertRunning()
		try {
			return await this.context.services.api.sendRequest<Result>(request)
		} finally {
			this.assertRunning()
		}
	}

	private async restoreLibrary(): Promise<void> {
		const library = await this.storage.readLibrary()
		this.assertRunning()
		this.context.dispatch(libraryRestored(library))
	}

	private async pushEdits(): Promise<void> {
		const { queue } = this.context.getState().library
		for (const queuedEdit of queue) await this.pushEdit(queuedEdit)
		if (queue.length > 0) this.invalidateQueries()
	}

	/** The stored edit is deleted last, so a process that is killed earlier sends it again. */
	private async pushEdit(queuedEdit: QueuedEdit): Promise<void> {
		const { dispatch, getState } = this.context
		const { title, edit } = queuedEdit
		try {
			const entry = await this.sendRequest<LibraryEntry>({ method: 'PUT', url: `/library/${title.id}`, body: edit })
			const shards = upsertEntries(getState().library.shards, [mapLocalEntry(entry)])
			dispatch(editSettled(shards))
			await this.storage.writeShards(shards, [getShardIndex(entry.titleId)])
		} catch (error) {
			if (!isRefusal(error)) throw error
			const name = getTitleName(title, getCurrentLanguage())
			dispatch(editSettled(getState().library.shards))
			dispatch(toastShown({ message: i18n.t('library:editRefused', { name, reason: error.failure.message }) }))
		}
		await this.storage.deleteEdit(queuedEdit)
	}

	private async pullChanges(): Promise<void> {
		const { dispatch, getState } = this.context
		const { entries, syncToken, isIncremental } = await this.fetchChanges(getState().library.checkpoint?.syncToken)

		// A full listing omits emptied entries, so it replaces the library instead of updating it.
		if (!isIncremental) await this.storage.deleteEntries()
		this.assertRunning()
		const previousShards = isIncremental ? getState().library.shards : EMPTY_SHARDS
		const shards = upsertEntries(previousShards, entries)
		dispatch(entriesReceived(shards))
		if (isIncremental && shards !== previousShards) this.invalidateQueries()

		const checkpoint = { syncToken, syncedAt: Date.now() }
		await this.storage.writeShards(shards, uniq(entries.map(entry => getShardIndex(entry.titleId))), checkpoint)
		this.assertRunning()
		dispatch(checkpointStored(checkpoint))
	}

	private async fetchChanges(since: string | undefined): Promise<Listing> {
		const entries: LocalEntry[] = []
		let cursor: string | null = null
		for (;;) {
			const page: LibraryPage = await this.sendRequest({ url: '/library', params: { since, cursor, limit: PAGE_SIZE } })
			entries.push(...page.items.map(mapLocalEntry))
			if (page.syncToken !== null) return { entries, syncToken: page.syncToken, isIncremental: page.isIncremental }
			cursor = page.nextCursor
		}
	}

	private invalidateQueries(): void {
		this.context.dispatch(tasteApi.util.invalidateTags(['Slate', 'Critic', 'Taste']))
	}
}
