import { foldText, isSafeDeepLink, isWebUrl, type LocalizedText } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import { CellError, parseNumber } from '../tables/index.ts'
import type { CellParser } from './importer.types.ts'

const MAX_LIST_LENGTH = 100
const MAX_NAME_LENGTH = 300
/** Vocabulary items and times never contain these characters, so any of them may separate a list. */
export const ANY_LIST_SEPARATOR = /[|,;،؛]/

export const createTextParser =
	(maxLength: number) =>
	(text: string): string => {
		if (text.length <= maxLength) return text
		throw new CellError(text, { ar: `أطول من ${maxLength} حرف.`, en: `is longer than ${maxLength} characters.` })
	}

export const parseName = createTextParser(MAX_NAME_LENGTH)

export const createNumberParser =
	(min: number, max: number) =>
	(text: string): number => {
		const value = parseNumber(text)
		if (value >= min && value <= max) return value
		throw new CellError(text, { ar: `ليست بين ${min} و${max}.`, en: `is not between ${min} and ${max}.` })
	}

export const createIntegerParser = (min: number, max: number): CellParser<number> => {
	const parseInRange = createNumberParser(min, max)
	return text => {
		const value = parseInRange(text)
		if (Number.isInteger(value)) return value
		throw new CellError(text, { ar: 'ليست عددًا صحيحًا.', en: 'is not a whole number.' })
	}
}

export const parseWebUrl: CellParser<string> = text => {
	if (isWebUrl(text)) return text
	throw new CellError(text, { ar: 'ليست رابطًا يبدأ بـ https أو http.', en: 'is not an https:// or http:// address.' })
}

export const parseDeepLink: CellParser<string> = text => {
	if (isSafeDeepLink(text)) return text
	throw new CellError(text, {
		ar: 'ليست رابط تطبيق أو موقع.',
		en: 'is not an app link such as nflx://title/1, or a web address.'
	})
}

/** Splits a list, keeping empty items. */
export const splitList = (text: string, separator: string | RegExp = '|'): string[] => {
	const items = text.split(separator, MAX_LIST_LENGTH + 1).map(item => item.trim())
	if (items.length <= MAX_LIST_LENGTH) return items
	throw new CellError(text, {
		ar: `فيها أكثر من ${MAX_LIST_LENGTH} عنصر.`,
		en: `has more than ${MAX_LIST_LENGTH} items.`
	})
}

/** Creates a parser of distinct items. `parseItem` returns undefined to omit an item. */
export const createListParser =
	(parseItem: CellParser<string | undefined>, separator?: RegExp): CellParser<string[] | undefined> =>
	(text, context) => {
		const items = splitList(text, separator).flatMap(item => (item && parseItem(item, context)) || [])
		return items.length > 0 ? uniq(items) : undefined
	}

/** Creates a lookup of a vocabulary key by the key itself, either label or a synonym, in any case or spelling. */
export const createKeyLookup = <Key extends string>(
	labels: Record<Key, LocalizedText>,
	synonyms: Partial<Record<NoInfer<Key>, string[]>> = {}
): ((text: string) => Key | undefined) => {
	const keysByName = new Map<string, Key>()
	for (const key of Object.keys(labels) as Key[]) {
		for (const name of [key, labels[key].ar, labels[key].en, ...(synonyms[key] ?? [])]) {
			keysByName.set(name, key).set(foldText(name), key)
		}
	}
	return text => keysByName.get(text) ?? keysByName.get(foldText(text))
}

/** Like createKeyLookup, but an unknown value is an error that lists the keys. */
export const createKeyParser = <Key extends string>(
	labels: Record<Key, LocalizedText>,
	synonyms?: Partial<Record<NoInfer<Key>, string[]>>
): CellParser<Key> => {
	const findKey = createKeyLookup(labels, synonyms)
	const keyList = Object.keys(labels).join(', ')
	return text => {
		const key = findKey(text)
		if (key) return key
		throw new CellError(text, { ar: `ليست من القيم المقبولة: ${keyList}`, en: `is not one of: ${keyList}` })
	}
}
