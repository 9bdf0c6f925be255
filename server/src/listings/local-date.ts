import { type Country, COUNTRY_TIME_ZONES } from '@sahra/contract'
import { DateTime } from 'luxon'

/** Returns the calendar date of `instant` in `country`, as YYYY-MM-DD. */
export const getLocalDate = (instant: Date, country: Country): string =>
	DateTime.fromJSDate(instant, { zone: COUNTRY_TIME_ZONES[country] }).toISODate() as string
