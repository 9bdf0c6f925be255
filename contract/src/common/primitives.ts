import { z } from 'zod'
import { COUNTRIES, LANGUAGES } from '../vocabulary/index.ts'

/** A PostgreSQL bigint key, serialized as a string. */
export const idSchema = z.string().regex(/^[1-9]\d{0,14}$/)
export const idParamsSchema = z.object({ id: idSchema })
export type IdParams = z.infer<typeof idParamsSchema>
export const uuidParamsSchema = z.object({ id: z.uuid() })

/** ISO 8601 permits year 0000, which PostgreSQL rejects. */
const SUPPORTED_YEAR_PATTERN = /^[12]/
/** PostgreSQL also rejects an offset of 16 hours or more, and a very long fraction of a second. */
const SUPPORTED_TIME_PATTERN = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/
export const timestampSchema = z.iso
	.datetime({ offset: true })
	.refine(value => SUPPORTED_YEAR_PATTERN.test(value) && SUPPORTED_TIME_PATTERN.test(value))
export const dateSchema = z.iso.date().refine(value => SUPPORTED_YEAR_PATTERN.test(value))

export const languageSchema = z.enum(LANGUAGES)
export const countrySchema = z.enum(COUNTRIES)
export const serviceIdSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,39}$/)

/** Wraps the schema of an optional query parameter so that `?name=` is equivalent to omitting it. */
export const createOptionalParamSchema = <Schema extends z.ZodType>(
	schema: Schema
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
	z.preprocess(value => (value === '' ? undefined : value), schema.optional()).optional()
