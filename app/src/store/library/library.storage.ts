import type { Services } from '@services'
import { parseStoredValue, serializeStoredValue } from '@store'
import { compact, sortBy } from 'es-toolkit/array'
import { z } from 'zod'
import { EMPTY_SHARDS, upsertEntries } from './library.shards'
import {
	type Checkpoint,
	checkpointSchema,
	localEntrySchema,
	type QueuedEdit,
	queuedEditSchema,
	type Shard,
	type StoredLibrary
} from './library.types'

const shardRowSchema = z.array(localEntrySchema)

/** One account's library on the device: a storage row per queued edit, a row per shard, and the checkpoint. */
export class LibraryStorage {
	private readonly keyPrefix: string

	constructor(
		private readonly services: Services,
		userId: string
	) {
		this.keyPrefix = `library:${userId}:`
	}

	async readLibrary(): Promise<StoredLibrary> {
		const [queuedEdits, shardRows, [checkpoint = null]] = await Promise.all([
			this.readRows('edit:', queuedEditSchema),
			this.readRows('shard:', shardRowSchema),
			this.readRows('checkpoint', checkpointSchema)
		])
		return {
			shards: upsertEntries(EMPTY_SHARDS, compact(shardRows).flat()),
			queue: sortBy(compact(queuedEdits), [({ edit }) => edit.editedAt]),
			// Without a checkpoint the next sync fetches every entry, which replaces an unreadable shard.
			checkpoint: shardRows.includes(null) ? null : checkpoint
		}
	}

	writeEdit(queuedEdit: QueuedEdit): Promise<void> {
		return this.services.storage.setItem(`${this.keyPrefix}edit:${queuedEdit.id}`, serializeStoredValue(queuedEdit))
	}

	deleteEdit(queuedEdit: QueuedEdit): Promise<void> {
		return this.services.storage.removeItem(`${this.keyPrefix}edit:${queuedEdit.id}`)
	}

	/** Writes the shards at `indexes`, and `checkpoint` when it is given, in one transaction. */
	writeShards(shards: Shard[], indexes: number[], checkpoint?: Checkpoint): Promise<void> {
		const rows: Record<string, string> = {}
		for (const index of indexes) {
			rows[`${this.keyPrefix}shard:${index}`] = serializeStoredValue(Object.values(shards[index]))
		}
		if (checkpoint) rows[`${this.keyPrefix}checkpoint`] = serializeStoredValue(checkpoint)
		return this.services.storage.setMany(rows)
	}

	/** The checkpoint is deleted first, so that an interruption cannot leave one without its shards. */
	async deleteEntries(): Promise<void> {
		await this.deleteRows('checkpoint')
		await this.deleteRows('shard:')
	}

	deleteLibrary(): Promise<void> {
		return this.deleteRows('')
	}

	private async listKeys(rowPrefix: string): Promise<string[]> {
		return (await this.services.storage.getAllKeys()).filter(key => key.startsWith(this.keyPrefix + rowPrefix))
	}

	private async deleteRows(rowPrefix: string): Promise<void> {
		await this.services.storage.removeMany(await this.listKeys(rowPrefix))
	}

	/** Reads one row at a time so that parsing never blocks rendering for long. A corrupt row yields null. */
	private async readRows<Value>(rowPrefix: string, schema: z.ZodType<Value>): Promise<(Value | null)[]> {
		const values: (Value | null)[] = []
		for (const key of await this.listKeys(rowPrefix)) {
			const text = await this.services.storage.getItem(key)
			try {
				if (text !== null) values.push(parseStoredValue(schema, text))
			} catch (error) {
				this.services.crashReporter.captureError(error)
				values.push(null)
			}
		}
		return values
	}
}
