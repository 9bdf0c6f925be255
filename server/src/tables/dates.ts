import { once } from 'es-toolkit/function'
import { DateTime } from 'luxon'
import { normalizeNumerals } from './cell-text.ts'
import { CellError } from './table-errors.ts'

/** How a file orders dates such as 03/02/2025. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown'

const ISO_PATTERN = /^\d{4}-\d\d-\d\d([T ]\d\d:[\d:.]+(Z|[+-][\d:]+)?)?$/
const YEAR_FIRST_PATTERN = /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/
const YEAR_LAST_PATTERN = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/
const SERIAL_PATTERN = /^[1-7]\d{4}(\.\d+)?$/
const TIME_PATTERN = /^(\d\d?)(?::([0-5]\d)(?::[0-5]\d)?)? ?(am|pm|ص|م)?$/i
const TIME_SEPARATOR_PATTERN = /,? (?=\d\d?:\d\d)/
const MONTH_NAME_FORMATS = ['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy', 'd MMM yy']
/** Egypt and the Gulf write يناير where the Levant writes كانون الثاني. */
const MONTH_NAME_LOCALES = ['en-US', 'ar-EG', 'ar-JO']
const EXCEL_EPOCH = DateTime.utc(1899, 12, 30)
const MONTH_COUNT = 12
const MIN_YEAR = 1870
const MAX_YEAR = 2100

const splitDateAndTime = (text: string): string[] => normalizeNumerals(text).split(TIME_SEPARATOR_PATTERN)

/** Infers the order from the `texts` that have only one reading, such as 31/01/2025. */
export const detectDateOrder = (texts: string[]): DateOrder => {
	const orders = new Set<DateOrder>()
	for (const text of texts) {
		if (!text || ISO_PATTERN.test(text)) continue
		const [, first, second] = YEAR_LAST_PATTERN.exec(splitDateAndTime(text)[0]) ?? []
		if (Number(first) > MONTH_COUNT) orders.add('dayFirst')
		if (Number(second) > MONTH_COUNT) orders.add('monthFirst')
	}
	return orders.size === 1 ? [...orders][0] : 'unknown'
}

/** Parses a 24-hour or 12-hour time of day to HH:mm. */
export const parseTime = (text: string): string => {
	const [, hourText, minutes, meridiem] = TIME_PATTERN.exec(normalizeNumerals(text)) ?? []
	const clockHour = Number(hourText)
	const isValid = meridiem ? clockHour <= 12 : clockHour <= 23 && minutes !== undefined
	if (!isValid) throw new CellError(text, { ar: 'ليست وقتًا مثل 19:30.', en: 'is not a time such as 19:30.' })
	const hour = meridiem ? (clockHour % 12) + (/pm|م/i.test(meridiem) ? 12 : 0) : clockHour
	return `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`
}

const parseYearLastDate = (match: RegExpExecArray, order: DateOrder): DateTime => {
	const [first, second, year] = match.slice(1).map(Number)
	if (first > MONTH_COUNT || first === second) return DateTime.utc(year, second, first)
	if (second > MONTH_COUNT || order === 'monthFirst') return DateTime.utc(year, first, second)
	if (order === 'dayFirst') return DateTime.utc(year, second, first)
	throw new CellError(match[0], {
		ar: 'لا يتّضح فيها اليوم من الشهر. اكتب التاريخ بصيغة YYYY-MM-DD أو احفظ الملف بصيغة XLSX.',
		en: 'could be day/month or month/day. Write the date as YYYY-MM-DD, or save the file as XLSX.'
	})
}

/** Building a parser loads the locale's month names, so it happens once and only when a file needs it. */
const getMonthNameParsers = once(() =>
	MONTH_NAME_LOCALES.flatMap(locale => {
		const options = { zone: 'utc', locale, numberingSystem: 'latn' }
		return MONTH_NAME_FORMATS.map(format => ({ parser: DateTime.buildFormatParser(format, options), options }))
	})
)

const parseMonthNameDate = (text: string): DateTime | null => {
	const words = text.split(/[-,، ]+/)
	if (words.length < 3) return null
	for (const { parser, options } of getMonthNameParsers()) {
		const date = DateTime.fromFormatParser(words.join(' '), parser, options)
		if (date.isValid) return date
	}
	return null
}

const parseCalendarDate = (text: string, order: DateOrder): DateTime | null => {
	if (SERIAL_PATTERN.test(text)) return EXCEL_EPOCH.plus({ days: Number(text) })
	const yearFirst = YEAR_FIRST_PATTERN.exec(text)
	if (yearFirst) return DateTime.utc(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]))
	const yearLast = YEAR_LAST_PATTERN.exec(text)
	return yearLast ? parseYearLastDate(yearLast, order) : parseMonthNameDate(text)
}

const parseLocalDateTime = (text: string, order: DateOrder): DateTime | undefined => {
	const [dateText, timeText = '00:00'] = splitDateAndTime(text)
	const [hours, minutes] = parseTime(timeText).split(':').map(Number)
	return parseCalendarDate(dateText, order)?.plus({ hours, minutes })
}

const parseDateTime = (text: string, order: DateOrder): DateTime<true> => {
	const normalized = normalizeNumerals(text)
	const dateTime = ISO_PATTERN.test(normalized)
		? DateTime.fromISO(normalized.replace(' ', 'T'), { zone: 'utc', setZone: true })
		: parseLocalDateTime(text, order)
	if (dateTime?.isValid && dateTime.year >= MIN_YEAR && dateTime.year <= MAX_YEAR) return dateTime as DateTime<true>
	throw new CellError(text, {
		ar: 'ليست تاريخًا صالحًا. اكتبه بصيغة YYYY-MM-DD.',
		en: 'is not a valid date. Write it as YYYY-MM-DD.'
	})
}

/** Parses a date in any common spelling, or an Excel serial number, to YYYY-MM-DD. */
export const parseDate = (text: string, order: DateOrder): string => parseDateTime(text, order).toISODate()

/** Like parseDate, but returns an ISO 8601 timestamp. A time without an offset is read as UTC. */
export const parseTimestamp = (text: string, order: DateOrder): string =>
	parseDateTime(text, order).toJSDate().toISOString()
