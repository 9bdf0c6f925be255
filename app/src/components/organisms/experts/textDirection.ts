import type { Direction } from '@i18n'

/** Returns the direction of the first Latin or Arabic letter in `text`, or undefined when it has none. */
export const detectTextDirection = (text: string): Direction | undefined => {
	const firstLetter = /[A-Za-z\u0621-\u064A]/.exec(text)?.[0]
	if (firstLetter === undefined) return undefined
	return /[A-Za-z]/.test(firstLetter) ? 'ltr' : 'rtl'
}
