import { normalizeDigits } from './digits.ts'

/** Folds `text` to the form in which names are compared: lower case, no marks, one spelling per letter. */
export const foldText = (text: string): string =>
	normalizeDigits(text)
		.normalize('NFKD')
		.toLowerCase()
		.replace(/[\p{M}ـ'’]/gu, '')
		.replace(/ة/g, 'ه')
		.replace(/ى/g, 'ي')
		.replace(/[^\p{L}\p{N}]+/gu, ' ')
		.trim()
