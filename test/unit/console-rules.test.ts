import { formatVideoTime, getVideoStart, parseVideoTime, setVideoStart, titleFormSchema } from '@sahra/contract'
import { flattenObject } from 'es-toolkit/object'
import fc from 'fast-check'
import englishMessages from 'ra-language-english'
import { describe, expect, test } from 'vitest'
import { REACT_ADMIN_ARABIC } from '../../console/src/i18n/reactAdminArabic.ts'
import { findLikelyDuplicates } from '../../server/src/console/titles/find-duplicates.ts'

const PROPERTY_OPTIONS = { seed: 5 }
const secondsArbitrary = fc.nat(86_399)

describe('video links', () => {
	test.for([
		['https://youtu.be/abc?si=x&t=754', 754],
		['https://www.youtube.com/watch?v=abc&t=1h2m3s&list=1', 3723],
		['https://vimeo.com/1#t=2m', 120],
		['https://www.youtube.com/embed/abc?start=30', 30],
		['https://x.example/status/1?t=4aBc&s=19', null],
		['https://www.youtube.com/watch?v=abc&list=12', null]
	])('%s starts at %s', ([url, expectedSeconds]) => {
		expect(getVideoStart(url)).toBe(expectedSeconds)
	})

	test.for([
		['https://www.youtube.com/watch?t=5s&v=abc', 'https://www.youtube.com/watch?v=abc&t=90'],
		['https://youtu.be/abc?t=5', 'https://youtu.be/abc?t=90'],
		['https://vimeo.com/1', 'https://vimeo.com/1#t=90s'],
		['https://www.dailymotion.com/video/x1', 'https://www.dailymotion.com/video/x1?start=90']
	])('%s at 90 seconds is %s', ([url, expectedUrl]) => {
		expect(setVideoStart(url, 90)).toBe(expectedUrl)
	})

	test('setting and clearing a start time restores the link', () => {
		const urlArbitrary = fc.constantFrom(
			'https://youtu.be/abc',
			'https://a.example/watch?v=1#comments',
			'https://vimeo.com/1?share=copy'
		)
		fc.assert(
			fc.property(
				urlArbitrary,
				secondsArbitrary,
				(url, seconds) => setVideoStart(setVideoStart(url, seconds), null) === url
			),
			PROPERTY_OPTIONS
		)
	})

	test('a formatted time parses to the same seconds', () => {
		fc.assert(
			fc.property(secondsArbitrary, seconds => parseVideoTime(formatVideoTime(seconds)) === seconds),
			PROPERTY_OPTIONS
		)
	})
})

test('people keep their two names aligned when a row is empty or has one spelling', () => {
	const title = titleFormSchema.parse({
		type: 'movie',
		titleAr: 'فيلم',
		cast: ['', '', 'Hind Rostom'],
		castAr: ['', 'فريد شوقي', 'هند رستم']
	})
	expect(title).toMatchObject({ cast: ['فريد شوقي', 'Hind Rostom'], castAr: ['', 'هند رستم'] })
})

describe('likely duplicates', () => {
	const title = { id: '1', type: 'movie', titleAr: 'الأرض', titleEn: '', aliases: [], year: 1970 }

	test.for([
		[{ titleAr: 'ارض' }, 1],
		[{ year: 1969 }, 1],
		[{ year: null }, 1],
		[{ titleAr: '', titleEn: 'The Land', aliases: ['الأرض'] }, 1],
		[{ year: 1972 }, 0],
		[{ type: 'series' }, 0],
		[{ titleAr: 'الاختيار' }, 0]
	])('a second title that differs by %o gives %i pairs', async ([differences, expectedCount]) => {
		expect(await findLikelyDuplicates([title, { ...title, id: '2', ...differences }])).toHaveLength(expectedCount)
	})
})

test('every react-admin message has an Arabic translation', () => {
	expect(Object.keys(flattenObject(REACT_ADMIN_ARABIC)).sort()).toEqual(
		Object.keys(flattenObject(englishMessages)).sort()
	)
})
