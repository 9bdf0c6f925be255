import { zodResolver } from '@hookform/resolvers/zod'
import type { LocalizedText } from '@sahra/contract'
import { upperFirst } from 'es-toolkit/string'
import { useTranslate } from 'react-admin'
import type { FieldValues, Resolver } from 'react-hook-form'
import type { z } from 'zod'
import { usePreferences } from '../../preferences'

export type FormSchema = z.ZodType<FieldValues, FieldValues>

const MAXIMUM_MESSAGES: Partial<Record<string, string>> = { string: 'ra.validation.maxLength', array: 'form.maxCount' }

/** Validates a form with the schema that the server applies, with messages in the editor's language. */
export const useSchemaResolver = (schema: FormSchema): Resolver => {
	const translate = useTranslate()
	const { language } = usePreferences()

	const formatIssue = (issue: z.core.$ZodRawIssue): string => {
		if (issue.code === 'custom' && issue.params) return upperFirst((issue.params as LocalizedText)[language])
		if ((issue.input ?? '') === '') return translate('ra.validation.required')
		switch (issue.code) {
			case 'too_big':
				return translate(MAXIMUM_MESSAGES[issue.origin] ?? 'ra.validation.maxValue', { max: issue.maximum })
			case 'too_small':
				return translate(issue.origin === 'number' ? 'ra.validation.minValue' : 'ra.validation.required', {
					min: issue.minimum
				})
			default:
				return translate(Number.isNaN(issue.input) ? 'ra.validation.number' : 'form.invalid')
		}
	}

	// `raw` submits the values as typed, together with the record's `version`.
	return zodResolver(schema, { error: formatIssue }, { raw: true })
}
