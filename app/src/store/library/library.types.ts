import { libraryEditSchema, libraryEntrySchema, titleSummarySchema } from '@sahra/contract'
import { z } from 'zod'

export const localEntrySchema = libraryEntrySchema.omit({ userId: true, source: true })
export type LocalEntry = z.infer<typeof localEntrySchema>

/** An edit that the server has not acknowledged. `title` lets the library list it without a connection. */
export const queuedEditSchema = z.object({ id: z.string(), title: titleSummarySchema, edit: libraryEditSchema })
export type QueuedEdit = z.infer<typeof queuedEditSchema>

/** The last completed sync. `syncedAt` is in epoch milliseconds. */
export const checkpointSchema = z.object({ syncToken: z.string(), syncedAt: z.number() })
export type Checkpoint = z.infer<typeof checkpointSchema>

/** Entries by title id. */
export type Shard = Record<string, LocalEntry>

export interface StoredLibrary {
	/** The server's entries, partitioned so that a change copies and stores only one small part of them. */
	shards: Shard[]
	/** Ordered by `editedAt`. */
	queue: QueuedEdit[]
	checkpoint: Checkpoint | null
}
