import type { Page } from '@sahra/contract'
import type { z } from 'zod'
import { createValidationError, parseInput } from './validation.pipe.ts'

export const encodeCursor = (position: unknown): string => Buffer.from(JSON.stringify(position)).toString('base64url')

/** Decodes a cursor produced by encodeCursor, or throws a 422. */
export const decodeCursor = <Position>(schema: z.ZodType<Position>, cursor: string): Position => {
	try {
		return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()))
	} catch {
		throw createValidationError({ ar: 'cursor: مؤشّر الصفحة غير صالح', en: 'cursor: not a valid page cursor' })
	}
}

/** Builds a page from `rows`, which were fetched with `LIMIT limit + 1`. */
export const createPage = <Row>(rows: Row[], limit: number, getPosition: (row: Row) => unknown): Page<Row> => ({
	items: rows.slice(0, limit),
	nextCursor: rows.length > limit ? encodeCursor(getPosition(rows[limit - 1])) : null
})
