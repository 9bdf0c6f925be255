import { z } from 'zod'
import { createOptionalParamSchema } from './primitives.ts'

export const DEFAULT_PAGE_SIZE = 20
export const MAX_PAGE_SIZE = 1000

export interface Page<Item> {
	items: Item[]
	nextCursor: string | null
}

export const createPageSchema = <Item extends z.ZodType>(
	itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
	z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })

export const pageQuerySchema = z.object({
	cursor: createOptionalParamSchema(z.string().max(400)),
	limit: z
		.preprocess(value => (value === '' ? DEFAULT_PAGE_SIZE : value), z.coerce.number().int().min(1).max(MAX_PAGE_SIZE))
		.default(DEFAULT_PAGE_SIZE)
})
export type PageQuery = z.infer<typeof pageQuerySchema>
