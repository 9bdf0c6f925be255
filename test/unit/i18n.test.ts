import { flattenObject } from 'es-toolkit/object'
import { describe, expect, test, vi } from 'vitest'

// Hermes has neither, so the app's modules are loaded without them.
delete Intl.PluralRules
delete Intl.RelativeTimeFormat
const { FORMATTERS, i18n, isolateText } = await import('../../app/src/i18n')
const { resources } = await import('../../app/src/i18n/resources')

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/
const strings = { ar: flattenObject(resources.ar), en: flattenObject(resources.en) }
const listBaseKeys = language =>
	[...new Set(Object.keys(strings[language]).map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')))].sort()

describe('strings', () => {
	test('both languages have the same keys', () => {
		expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'))
	})

	test('every Arabic plural has all six forms', () => {
		const pluralKeys = Object.keys(strings.en).filter(key => key.endsWith('_other'))
		const expectedKeys = pluralKeys.flatMap(key =>
			['zero', 'one', 'two', 'few', 'many', 'other'].map(form => key.replace(/other$/, form))
		)
		expect(expectedKeys.filter(key => !strings.ar[key])).toEqual([])
	})

	test('Arabic strings use Western digits', () => {
		expect(Object.values(strings.ar).filter(text => /[٠-٩]/.test(text))).toEqual([])
	})

	test.for([
		[0, 'لا مراجعات بعد'],
		[1, 'مراجعة واحدة'],
		[2, 'مراجعتان'],
		[7, '7 مراجعات'],
		[11, '11 مراجعة'],
		[103, '103 مراجعات']
	])('the Arabic plural of %i is selected without the engine’s Intl.PluralRules', ([count, expected]) => {
		expect(i18n.t('critics:reviewCount', { lng: 'ar', count })).toBe(expected)
	})
})

describe('bidi isolation', () => {
	test('isolates a Latin name inside an Arabic string', () => {
		expect(i18n.t('home:reasons.actor', { lng: 'ar', name: 'Tom Hanks' })).toBe('مع \u200F\u2068Tom Hanks\u2069')
	})

	test('leaves a name in the line’s own script unchanged', () => {
		expect(isolateText('باب الحديد', 'ar')).toBe('باب الحديد')
	})

	test('does not evaluate placeholders in a value', () => {
		expect(i18n.t('home:reasons.actor', { lng: 'ar', name: '$t(common:appName) {{name}}' })).toContain(
			'$t(common:appName) {{name}}'
		)
	})
})

describe('formatter', () => {
	test('falls back to the other language when a title has one name', () => {
		expect(FORMATTERS.en.getTitleName({ titleAr: 'الأرض', titleEn: '' })).toBe('الأرض')
		expect(FORMATTERS.ar.getTitleName({ titleAr: '', titleEn: 'Heat' })).toBe('Heat')
	})

	test('formats Arabic dates in the Gregorian calendar with Western digits', () => {
		expect(FORMATTERS.ar.formatDate('2025-12-31')).toBe('31 ديسمبر 2025')
	})

	test.for([
		['00:15', '12:15 am'],
		['12:00', '12:00 pm'],
		['21:30', '9:30 pm']
	])('formats the clock time %s as %s', ([time, expected]) => {
		expect(FORMATTERS.en.formatClockTime(time)).toBe(expected)
	})

	test('formats a relative time with the Arabic dual', () => {
		vi.setSystemTime('2027-01-08T20:00:00Z')
		expect(FORMATTERS.ar.formatRelativeTime('2027-01-08T17:30:00Z')).toBe('قبل ساعتين')
		vi.useRealTimers()
	})
})
