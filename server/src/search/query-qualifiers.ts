import type { TitleType } from '@sahra/contract'

export interface QualifiedQuery {
	/** The query without its qualifiers. */
	text: string
	type?: TitleType
	year?: number
}

const TYPES_BY_WORD = new Map<string | undefined, TitleType>([
	['فيلم', 'movie'],
	['فلم', 'movie'],
	['film', 'movie'],
	['movie', 'movie'],
	['مسلسل', 'series'],
	['series', 'series']
])
const YEAR_PATTERN = /^(18|19|20)\d\d$/

/**
 * Reads a leading type word and a trailing year from folded `words`, as in "فيلم الكيف" and "dune 2021".
 * Returns null when there is no qualifier or nothing else.
 */
export const parseQualifiers = (words: string[]): QualifiedQuery | null => {
	const type = TYPES_BY_WORD.get(words.at(0))
	const year = YEAR_PATTERN.test(words.at(-1) ?? '') ? Number(words.at(-1)) : undefined
	const otherWords = words.slice(type ? 1 : 0, year ? -1 : undefined)
	const isQualified = otherWords.length > 0 && otherWords.length < words.length
	return isQualified ? { text: otherWords.join(' '), type, year } : null
}
