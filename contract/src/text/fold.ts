import { normalizeDigits } from './digits.ts'

/** Spelling variants that Unicode decomposition does not unify. */
const LETTER_REPLACEMENTS: Record<string, string> = {
	ة: 'ه',
	ى: 'ي',
	ٱ: 'ا',
	ء: '',
	ی: 'ي',
	ک: 'ك',
	ھ: 'ه',
	ہ: 'ه',
	پ: 'ب',
	چ: 'ج',
	ڤ: 'ف',
	گ: 'ك',
	æ: 'ae',
	œ: 'oe',
	ß: 'ss',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ð: 'd',
	þ: 'th',
	ı: 'i',
	ς: 'σ',
	'&': ' and '
}
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')
/** The acute accent used as an apostrophe, and the presentation forms of vowel marks. Both decompose to a space. */
const SPACING_MARK_PATTERN = /[´\uFC5E-\uFC63\uFE70-\uFE7F]/g
/** Superscripts and fractions, as in "Alien³" and "8½". */
const ATTACHED_NUMBER_PATTERN = /[¹²³⁰⁴-⁹¼-¾⅐-⅞]+/g
/** Combining marks, invisible format characters, tatweel and apostrophes. */
const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Cf}ـ'‘’`ʻʼʾʿ]/gu
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu

/**
 * Folds `text` to the form in which names are compared: lower case, no marks, one spelling per letter, Western
 * digits, and one space between words.
 */
export const foldText = (text: string): string =>
	normalizeDigits(text)
		.replace(SPACING_MARK_PATTERN, '')
		.replace(ATTACHED_NUMBER_PATTERN, ' $&')
		.normalize('NFKD')
		.toLowerCase()
		.replace(IGNORED_CHARACTER_PATTERN, '')
		.replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
		.replace(SEPARATOR_PATTERN, ' ')
		.trim()
