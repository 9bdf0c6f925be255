import { uniq } from 'es-toolkit/array'
import { hashText } from '../indexing/hash-text.ts'
import type { AnalyzedText, Script } from './analyze-text.ts'
import { listSoundSkeletons } from './sound-skeleton.ts'

/** Terms are hashed instead of stored. A collision only adds a candidate, which scoring then rejects. */
const NAMESPACES = { spelling: 0, prefix: 1, arabic: 2, latin: 3 }
const TRIGRAM_LENGTH = 3
const PREFIX_LENGTHS = [1, 2, 3]
/** One typo leaves a query of this length so few trigrams that its first letter is looked up as well. */
const MAX_SHORT_QUERY_LENGTH = 6

const addTrigramTerms = (terms: number[], text: string, namespace: number): void => {
	const paddedText = ` ${text} `
	for (let index = 0; index < text.length; index++) {
		terms.push(hashText(paddedText, namespace, index, index + TRIGRAM_LENGTH))
	}
}

const getPrefixTerm = (text: string, length: number): number => hashText(text.slice(0, length), NAMESPACES.prefix)

const getWholeTextTerm = (text: string, namespace: number): number => hashText(`=${text}=`, namespace)

/** The terms that names and queries have in common. Whole-text terms survive any change of spacing. */
const listSpellingTerms = ({ joined, stems, joinedStems }: AnalyzedText): number[] => {
	const terms = [getWholeTextTerm(joined, NAMESPACES.spelling), getWholeTextTerm(joinedStems, NAMESPACES.spelling)]
	for (const stem of stems) addTrigramTerms(terms, stem, NAMESPACES.spelling)
	return terms
}

/** `nameScript` is the script of the names that the terms index or look up. */
const listSoundTerms = (text: AnalyzedText, nameScript: Script): number[] => {
	const terms: number[] = []
	for (const skeleton of listSoundSkeletons(text)) {
		terms.push(getWholeTextTerm(skeleton, NAMESPACES[nameScript]))
		addTrigramTerms(terms, skeleton, NAMESPACES[nameScript])
	}
	return terms
}

export const listNameTerms = (name: AnalyzedText): number[] => {
	const terms = listSpellingTerms(name).concat(listSoundTerms(name, name.script))
	for (const length of PREFIX_LENGTHS) {
		terms.push(getPrefixTerm(name.joined, length), getPrefixTerm(name.joinedStems, length))
	}
	return uniq(terms)
}

export const listSpellingQueryTerms = (query: AnalyzedText): number[] => {
	const terms = [...listSpellingTerms(query), getPrefixTerm(query.joined, TRIGRAM_LENGTH)]
	if (query.joinedStems.length <= MAX_SHORT_QUERY_LENGTH) terms.push(getPrefixTerm(query.joinedStems, 1))
	return uniq(terms)
}

export const listSoundQueryTerms = (query: AnalyzedText): number[] =>
	uniq(listSoundTerms(query, query.script === 'latin' ? 'arabic' : 'latin'))
