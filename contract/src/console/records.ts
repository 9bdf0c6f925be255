import { z } from 'zod'
import { createOptionalParamSchema, idSchema } from '../common/index.ts'

export const MAX_CONSOLE_PAGE_SIZE = 100
export const MAX_CONSOLE_SEARCH_LENGTH = 200
const MAX_OFFSET = 10_000_000

/** 409 code: the record changed after the editor loaded it. */
export const VERSION_CONFLICT = 'version_conflict'

/** The version that the editor loaded. Every write to the row increments it. */
export const recordVersionSchema = z.object({ version: z.coerce.number().int().min(1) })
export type RecordVersion = z.infer<typeof recordVersionSchema>

export const versionedRecordSchema = z.object({ id: idSchema, version: z.int() })
export type VersionedRecord = z.infer<typeof versionedRecordSchema>

/** The parameters of every console list. */
export const recordQuerySchema = z.object({
	q: createOptionalParamSchema(z.string().trim().max(MAX_CONSOLE_SEARCH_LENGTH)),
	order: z.enum(['ASC', 'DESC']).default('DESC'),
	offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
	limit: z.coerce.number().int().min(1).max(MAX_CONSOLE_PAGE_SIZE).default(25)
})
export type RecordQuery = z.infer<typeof recordQuerySchema>

/** The console's tables have numbered pages, so its lists carry a total instead of a cursor. */
export interface RecordList<Item> {
	items: Item[]
	total: number
}

export const createRecordListSchema = <Item>(itemSchema: z.ZodType<Item>): z.ZodType<RecordList<Item>> =>
	z.object({ items: z.array(itemSchema), total: z.int() })
