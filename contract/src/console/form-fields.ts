import { z } from 'zod'
import { normalizeDigits } from '../text/index.ts'

const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === ''

/** Trimmed text. A cleared form field, which is null, becomes the empty string. */
export const createTextField = (maxLength: number): z.ZodType<string> =>
	z.preprocess(value => value ?? '', z.string().trim().max(maxLength)).default('')

/** Makes `schema` optional: a blank or absent value becomes null. */
export const createOptionalField = <Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> =>
	z.preprocess(value => (typeof value === 'string' ? value.trim() || null : value), schema.nullable()).prefault(null)

/** Also accepts the number as typed text, with Arabic-Indic digits and any of the separators "." "," "،" "٫". */
export const createNumberField = (schema: z.ZodNumber): z.ZodType<number> =>
	z.preprocess(value => {
		if (isBlank(value)) return null
		return typeof value === 'string' ? Number(normalizeDigits(value).replace(/[,،٫]/, '.')) : value
	}, schema)

/** A list whose repeated items are dropped. */
export const createSetField = <Item>(itemSchema: z.ZodType<Item>, maxCount: number): z.ZodType<Item[]> =>
	z
		.array(itemSchema)
		.max(maxCount)
		.overwrite(items => [...new Set(items)])
		.default([])
