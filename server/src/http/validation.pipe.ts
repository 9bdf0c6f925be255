import type { ArgumentMetadata, PipeTransform } from '@nestjs/common'
import type { Language, LocalizedText } from '@sahra/contract'
import { z } from 'zod'
import { ApiError } from './api-error.ts'
import { formatArabicIssue } from './arabic-issue-messages.ts'

const LOCALE_ERROR_MAPS = { ar: formatArabicIssue, en: z.locales.en().localeError }

export const createValidationError = (message: LocalizedText): ApiError =>
	new ApiError({ status: 422, code: 'invalid_input', message })

/** PostgreSQL rejects NUL in text and unpaired surrogates in JSON. */
const containsUnstorableText = (value: unknown): boolean => {
	if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed()
	return typeof value === 'object' && value !== null && Object.values(value).some(containsUnstorableText)
}

/** A refinement supplies its own translations as `params: {ar, en}`. */
const formatFirstIssue = (schema: z.ZodType, input: unknown, language: Language): string => {
	const [issue] = schema.safeParse(input, { error: LOCALE_ERROR_MAPS[language] }).error?.issues ?? []
	const translations = issue.code === 'custom' ? (issue.params as LocalizedText | undefined) : undefined
	return [issue.path.join('.'), translations?.[language] ?? issue.message].filter(Boolean).join(': ')
}

/** Parses `input` with `schema`, or throws a 422 that names the first invalid field. */
export const parseInput = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
	const result = schema.safeParse(input)
	if (!result.success) {
		throw createValidationError({
			ar: formatFirstIssue(schema, input, 'ar'),
			en: formatFirstIssue(schema, input, 'en')
		})
	}
	if (containsUnstorableText(result.data)) {
		throw createValidationError({ ar: 'النص يحتوي على رموز غير صالحة.', en: 'The text contains invalid characters.' })
	}
	return result.data
}

/** Validates every `@Body({schema})`, `@Query({schema})` and `@Param({schema})` argument. */
export class ValidationPipe implements PipeTransform {
	transform(value: unknown, { schema }: ArgumentMetadata): unknown {
		return schema ? parseInput(schema as z.ZodType, value) : value
	}
}
