import { foldText } from '@sahra/contract'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.for([
	['hamza forms', 'أ إ آ ٱ ؤ ئ سماء', 'ا ا ا ا و ي سما'],
	['ta marbuta and alef maqsura', 'ليلة مصطفى', 'ليله مصطفي'],
	['vowel marks and tatweel', 'سُكَّـــر', 'سكر'],
	['presentation forms', '\uFEB3\uFE76\uFEFC\uFEE1', 'سلام'],
	['Persian letters', 'ڤیلا کبیر', 'فيلا كبير'],
	['Arabic-Indic digits', '٦٧٨ ۱۲', '678 12'],
	['invisible characters', '\u200Fعس\u200Cل\u200E', 'عسل'],
	['Latin accents and ligatures', 'Amélie Æon Łódź', 'amelie aeon lodz'],
	['apostrophes', 'Ocean’s Ocean´s', 'oceans oceans'],
	['dashes and no-break spaces', ' Impossible\u00a0– Fallout! ', 'impossible fallout'],
	['fractions and superscripts', '8½ Alien³', '8 1 2 alien 3'],
	['an ampersand', 'Fast&Furious', 'fast and furious']
])('folds %s', ([, text, expected]) => {
	expect(foldText(text)).toBe(expected)
})

test('folding twice equals folding once', () => {
	const isIdempotent = text => foldText(foldText(text)) === foldText(text)
	fc.assert(fc.property(fc.string({ unit: 'grapheme' }), isIdempotent), { seed: 1, numRuns: 2000 })
})
