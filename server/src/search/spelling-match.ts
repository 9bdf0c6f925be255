import { distance } from 'fastest-levenshtein'
import type { AnalyzedText } from './analyze-text.ts'

export const MAX_SPELLING_SCORE = 100
/** The base score of each kind of match. */
const SCORES = {
	sameWords: MAX_SPELLING_SCORE,
	sameLetters: 97,
	omittedArticle: 92,
	prefix: 80,
	containedWords: 66,
	oneTypo: 62
}
/** The most that a partial match gains for the share of the name that the query covers. */
const COVERAGE_BONUS = 6
const WHOLE_WORD_BONUS = 2
const UNFINISHED_WORD_PENALTY = 6
const TYPO_PENALTY = 16
const MIN_LENGTH_FOR_ONE_TYPO = 4
const MIN_LENGTH_FOR_TWO_TYPOS = 8

/** Tests for at most one insertion, deletion, substitution or transposition of adjacent letters. */
const isWithinOneEdit = (first: string, second: string): boolean => {
	const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first]
	if (longer.length - shorter.length > 1) return false
	let index = 0
	while (index < shorter.length && shorter[index] === longer[index]) index++
	if (shorter.length < longer.length) return longer.endsWith(shorter.slice(index))
	const isTransposition = shorter[index] === longer[index + 1] && shorter[index + 1] === longer[index]
	return longer.endsWith(shorter.slice(index + (isTransposition ? 2 : 1)))
}

/** Returns the number of typos between two different strings, or Infinity when it is too high for their length. */
const countTypos = (typed: string, expected: string): number => {
	const length = Math.max(typed.length, expected.length)
	if (length >= MIN_LENGTH_FOR_ONE_TYPO && isWithinOneEdit(typed, expected)) return 1
	const allowsTwoTypos = length >= MIN_LENGTH_FOR_TWO_TYPOS && Math.abs(typed.length - expected.length) <= 2
	return allowsTwoTypos && distance(typed, expected) === 2 ? 2 : Infinity
}

const getWordPenalty = (queryWord: string, nameWord: string, isLastWord: boolean): number => {
	if (nameWord === queryWord || nameWord === `و${queryWord}`) return 0
	if (isLastWord && nameWord.startsWith(queryWord)) return UNFINISHED_WORD_PENALTY
	const penalty = countTypos(queryWord, nameWord) * TYPO_PENALTY
	const isMistypedPrefix =
		isLastWord &&
		queryWord.length > MIN_LENGTH_FOR_ONE_TYPO &&
		isWithinOneEdit(queryWord, nameWord.slice(0, queryWord.length))
	return isMistypedPrefix ? Math.min(penalty, TYPO_PENALTY + UNFINISHED_WORD_PENALTY) : penalty
}

/** Pairs each query word with its closest unused word of the name, in any order. Returns Infinity when one has none. */
const sumWordPenalties = (queryWords: string[], nameWords: string[]): number => {
	const unusedWords = [...nameWords]
	let totalPenalty = 0
	for (const [index, queryWord] of queryWords.entries()) {
		const penalties = unusedWords.map(nameWord => getWordPenalty(queryWord, nameWord, index === queryWords.length - 1))
		const lowestPenalty = Math.min(...penalties)
		if (lowestPenalty === Infinity) return Infinity
		unusedWords.splice(penalties.indexOf(lowestPenalty), 1)
		totalPenalty += lowestPenalty
	}
	return totalPenalty
}

/** Tests whether `offset` into the joined `words` lies between two words or at either end. */
const isWordBoundary = (words: string[], offset: number): boolean => {
	let boundary = 0
	for (const word of words) if (boundary < offset) boundary += word.length
	return boundary === offset
}

/** Finds the query in the name from the start of a word, however either is spaced. Returns Infinity when absent. */
const getPhrasePenalty = (query: AnalyzedText, name: AnalyzedText): number => {
	const offset = name.joined.indexOf(query.joined)
	if (!isWordBoundary(name.words, offset)) return Infinity
	return isWordBoundary(name.words, offset + query.joined.length) ? 0 : UNFINISHED_WORD_PENALTY
}

/** Scores how well `query` spells `name`, up to 100. A score of 0 or less means no match. */
export const scoreSpelling = (query: AnalyzedText, name: AnalyzedText): number => {
	if (query.joined === name.joined) return query.folded === name.folded ? SCORES.sameWords : SCORES.sameLetters
	if (query.joinedStems === name.joinedStems && query.joined.length < name.joined.length) return SCORES.omittedArticle

	const coverageBonus = COVERAGE_BONUS * Math.min(1, query.joinedStems.length / name.joinedStems.length)
	if (name.joined.startsWith(query.joined)) {
		return SCORES.prefix + coverageBonus + (isWordBoundary(name.words, query.joined.length) ? WHOLE_WORD_BONUS : 0)
	}
	if (name.joinedStems.startsWith(query.joined)) return SCORES.prefix + coverageBonus - WHOLE_WORD_BONUS

	const penalty = Math.min(getPhrasePenalty(query, name), sumWordPenalties(query.stems, name.stems))
	const typoScore = SCORES.oneTypo - (countTypos(query.joined, name.joined) - 1) * TYPO_PENALTY
	return Math.max(SCORES.containedWords + coverageBonus - penalty, typoScore)
}
