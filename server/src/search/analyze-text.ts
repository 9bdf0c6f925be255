import { foldText } from '@sahra/contract'

export type Script = 'arabic' | 'latin'

/** The forms in which a query and a name are compared. */
export interface AnalyzedText {
	folded: string
	words: string[]
	/** `folded` without spaces, so that joined and split spellings are equal. */
	joined: string
	/** `words` without definite articles. */
	stems: string[]
	joinedStems: string
	/** 'latin' stands for any text without Arabic letters. */
	script: Script
}

const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/
/** Arabizi writes غ as 3' and خ as 7'. Folding would drop the apostrophe. An English "3's" is not Arabizi. */
const DOTTED_DIGIT_PATTERN = /([37])['’](?!s\b)/g
const ARTICLE_WORDS = new Set(['ال', 'the', 'el', 'al'])
const MIN_STEM_LENGTH = 2

const spellDottedDigits = (text: string): string =>
	text.replace(DOTTED_DIGIT_PATTERN, (_match, digit) => (digit === '3' ? 'gh' : 'kh'))

const removeArticle = (word: string): string[] => {
	if (ARTICLE_WORDS.has(word)) return []
	if (word.startsWith('ال') && word.length >= 2 + MIN_STEM_LENGTH) return [word.slice(2)]
	if (word.startsWith('وال') && word.length >= 3 + MIN_STEM_LENGTH) return ['و', word.slice(3)]
	return [word]
}

export const analyzeText = (text: string): AnalyzedText => {
	const folded = foldText(spellDottedDigits(text))
	const words = folded === '' ? [] : folded.split(' ')
	const stems: string[] = []
	for (const word of words) stems.push(...removeArticle(word))
	// A text that consists of articles is searched as typed.
	if (stems.length === 0) stems.push(...words)
	return {
		folded,
		words,
		joined: words.join(''),
		stems,
		joinedStems: stems.join(''),
		script: ARABIC_LETTER_PATTERN.test(folded) ? 'arabic' : 'latin'
	}
}
