import fc from 'fast-check'
import { DateTime } from 'luxon'
import { expect, test } from 'vitest'
import {
	CellError,
	detectDateOrder,
	parseDate,
	parseNumber,
	parseTime,
	parseTimestamp
} from '../../server/src/tables/index.ts'

test.each(['8.5', '8,5', '٨٫٥', '۸.۵', '８.５', '8.5E+00'])('parseNumber reads %s', text => {
	expect(parseNumber(text)).toBe(8.5)
})

test.each(['NaN', 'Infinity', '#DIV/0!', 'about 8', '0x10', '1,000.5'])('parseNumber rejects %s', text => {
	expect(() => parseNumber(text)).toThrow(CellError)
})

test.each([
	'2025-01-31',
	'2025/1/31',
	'31/01/2025',
	'1/31/2025',
	'31.01.2025',
	'٣١/٠١/٢٠٢٥',
	'31 Jan 2025',
	'31-Jan-25',
	'January 31, 2025',
	'٣١ يناير ٢٠٢٥',
	'31 كانون الثاني 2025',
	'45688',
	'31/01/2025 11:30 PM',
	'2025-01-31T01:00:00+03:00'
])('parseDate reads %s', text => {
	expect(parseDate(text, 'unknown')).toBe('2025-01-31')
})

test.each(['2025-02-30', '1446/07/01', '2025', 'soon', '0000-01-01', '13/13/2025'])('parseDate rejects %s', text => {
	expect(() => parseDate(text, 'dayFirst')).toThrow('is not a valid date')
})

test('parseDate does not guess an ambiguous date', () => {
	expect(() => parseDate('03/02/2025', 'unknown')).toThrow('day/month or month/day')
})

test('parseDate inverts formatting in a known order', () => {
	const date = fc.date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
	const spelling = fc.constantFrom(['dayFirst', 'd/M/yyyy'], ['monthFirst', 'MM/dd/yyyy'], ['unknown', 'd MMM yyyy'])
	const property = fc.property(date, spelling, (value, [order, format]) => {
		const expected = DateTime.fromJSDate(value, { zone: 'utc' }).setLocale('en-US')
		expect(parseDate(expected.toFormat(format), order)).toBe(expected.toISODate())
	})
	fc.assert(property, { seed: 1 })
})

test.each([
	['dayFirst', ['03/02/2025', '24/03/2025']],
	['monthFirst', ['3/2/2025', '3/24/2025 10:00']],
	['unknown', ['03/02/2025', '2025-03-24']],
	['unknown', ['24/03/2025', '03/24/2025']]
])('detectDateOrder returns %s for %j', (expected, texts) => {
	expect(detectDateOrder(texts)).toBe(expected)
})

test('parseTimestamp converts an offset to UTC', () => {
	expect(parseTimestamp('2025-01-31T01:00:00+03:00', 'unknown')).toBe('2025-01-30T22:00:00.000Z')
})

test.each([
	['9:05', '09:05'],
	['19:30:00', '19:30'],
	['7pm', '19:00'],
	['12:15 AM', '00:15'],
	['١٢:٣٠ م', '12:30']
])('parseTime reads %s as %s', (text, expected) => {
	expect(parseTime(text)).toBe(expected)
})

test.each(['7', '25:00', '19:60', '13 pm', 'evening'])('parseTime rejects %s', text => {
	expect(() => parseTime(text)).toThrow(CellError)
})
