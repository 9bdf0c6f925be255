import type { Language } from '@sahra/contract'

export type Direction = 'rtl' | 'ltr'

const FIRST_STRONG_ISOLATE = '\u2068'
const POP_DIRECTIONAL_ISOLATE = '\u2069'
/** Keeps the plus sign of a phone number on its left in an Arabic line. */
export const LEFT_TO_RIGHT_MARK = '\u200E'
const RIGHT_TO_LEFT_MARK = '\u200F'
const DIRECTION_MARKS: Record<Language, string> = { ar: RIGHT_TO_LEFT_MARK, en: LEFT_TO_RIGHT_MARK }
const OPPOSITE_SCRIPT_PATTERNS: Record<Language, RegExp> = { ar: /[A-Za-z]/, en: /[\u0621-\u064A]/ }

export const getDirection = (language: Language): Direction => (language === 'ar' ? 'rtl' : 'ltr')

/**
 * Prepares `text` for embedding in a line of `language`: text in the opposite script is isolated so that it does
 * not reorder its neighbours. The leading mark fixes the paragraph direction when `text` starts the line.
 */
export const isolateText = (text: string, language: Language): string =>
	OPPOSITE_SCRIPT_PATTERNS[language].test(text)
		? `${DIRECTION_MARKS[language]}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
		: text
