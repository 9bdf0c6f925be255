import { COUNTRIES } from '@sahra/contract'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { getDueDigestDate, isDaytime } from '../../server/src/notifications/notice-schedule.ts'

test.for([
	['2027-01-07T06:59:59Z', 'EG', false],
	['2027-01-07T07:00:00Z', 'EG', true],
	['2027-07-07T06:00:00Z', 'EG', true],
	['2027-01-07T17:59:59Z', 'AE', true],
	['2027-01-07T18:00:00Z', 'AE', false]
])('isDaytime(%s, %s) is %s', ([time, country, expected]) => {
	expect(isDaytime(new Date(time), country)).toBe(expected)
})

test.for([
	['2027-01-07T16:59:59+03:00', null],
	['2027-01-07T17:00:00+03:00', '2027-01-07'],
	['2027-01-07T23:00:00+03:00', null],
	['2027-01-09T16:59:59+03:00', '2027-01-07'],
	['2027-01-09T17:00:00+03:00', null],
	['2027-01-01T12:00:00+03:00', '2026-12-31']
])('the digest due in Saudi Arabia at %s is %s', ([time, expectedDate]) => {
	expect(getDueDigestDate(new Date(time), 'SA')).toBe(expectedDate)
})

test('a due digest is always dated on a Thursday', () => {
	const times = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
	const property = fc.property(times, fc.constantFrom(...COUNTRIES), (time, country) => {
		const date = getDueDigestDate(time, country)
		fc.pre(date !== null)
		expect(new Date(date).getUTCDay()).toBe(4)
	})
	fc.assert(property, { seed: 6 })
})
