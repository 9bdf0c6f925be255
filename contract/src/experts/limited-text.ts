import { z } from 'zod'

/** Counts the Unicode code points of `text` after trimming, which equals char_length of the stored value. */
export const countCharacters = (text: string): number => [...text.trim()].length

export const createLimitedTextSchema = (maxLength: number): z.ZodString =>
	z
		.string()
		.trim()
		.refine(text => countCharacters(text) <= maxLength, {
			params: { ar: `الحدّ الأقصى ${maxLength} حرف`, en: `must have at most ${maxLength} characters` }
		})
