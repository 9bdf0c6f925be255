import { normalizeNumerals } from './cell-text.ts'
import { CellError } from './table-errors.ts'

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i
const DECIMAL_SEPARATOR_PATTERN = /[,٫،]/

/** Parses a number with a decimal point, comma or Arabic decimal separator. Digit grouping is not supported. */
export const parseNumber = (text: string): number => {
	const normalized = normalizeNumerals(text).replace(DECIMAL_SEPARATOR_PATTERN, '.')
	if (!NUMBER_PATTERN.test(normalized)) throw new CellError(text, { ar: 'ليست رقمًا.', en: 'is not a number.' })
	return Number(normalized)
}
