import type { AnalyzedText, Script } from './analyze-text.ts'
import { hashText } from './posting-lists.ts'
import { listSoundSkeletons } from './sound-skeleton.ts'

/** Terms are hashed instead of stored. A collision only adds a candidate, which scoring then rejects. */
const TERM_HASH_BITS = 19
const GRAM_LENGTH = 3
const PREFIX_LENGTHS = [1, 2, 3]

const hashTerms = (terms: string[]): number[] => [...new Set(terms.map(term => hashText(term, TERM_HASH_BITS)))]

const listTrigrams = (text: string): string[] => {
	const paddedText = ` ${text} `
	const trigrams: string[] = []
	for (let index = 0; index < text.length; index++) trigrams.push(paddedText.slice(index, index + GRAM_LENGTH))
	return trigrams
}

const getPrefixTerm = (text: string, length: number): string => `^${text.slice(0, length)}`

/** The terms that names and queries have in common. Whole-text terms survive any change of spacing. */
const listSharedTerms = ({ joined, stems, joinedStems }: AnalyzedText): string[] => {
	const terms = [`=${joined}`, `~${joinedStems}`]
	for (const stem of stems) terms.push(...listTrigrams(stem))
	return terms
}

/** `nameScript` is the script of the names that the terms index or look up. */
const listSoundTerms = (text: AnalyzedText, nameScript: Script): string[] => {
	const terms: string[] = []
	for (const skeleton of listSoundSkeletons(text)) terms.push(`=${skeleton}`, ...listTrigrams(skeleton))
	return terms.map(term => `${nameScript}:${term}`)
}

export const listNameTerms = (name: AnalyzedText): number[] =>
	hashTerms([
		...listSharedTerms(name),
		...PREFIX_LENGTHS.map(length => getPrefixTerm(name.joined, length)),
		...PREFIX_LENGTHS.map(length => getPrefixTerm(name.joinedStems, length)),
		...listSoundTerms(name, name.script)
	])

export const listSpellingQueryTerms = (query: AnalyzedText): number[] =>
	hashTerms([...listSharedTerms(query), getPrefixTerm(query.joined, GRAM_LENGTH), getPrefixTerm(query.joinedStems, 1)])

export const listSoundQueryTerms = (query: AnalyzedText): number[] =>
	hashTerms(listSoundTerms(query, query.script === 'latin' ? 'arabic' : 'latin'))
