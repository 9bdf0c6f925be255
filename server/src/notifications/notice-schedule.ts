import { COUNTRIES, type Country, COUNTRY_TIME_ZONES } from '@sahra/contract'
import { DateTime } from 'luxon'

const DAYTIME_START_HOUR = 9
const DAYTIME_END_HOUR = 22
/** Thursday at 17:00. */
const DIGEST_TIME = { weekday: 4, hour: 17 } as const
/** A digest that an outage delayed is still created for this long. */
const DIGEST_WINDOW = { days: 2 }

export const getLocalTime = (now: Date, country: Country): DateTime =>
	DateTime.fromJSDate(now, { zone: COUNTRY_TIME_ZONES[country] })

export const isDaytime = (now: Date, country: Country): boolean => {
	const { hour } = getLocalTime(now, country)
	return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR
}

export const listDaytimeCountries = (now: Date): Country[] => COUNTRIES.filter(country => isDaytime(now, country))

/** Returns the date of the digest that is due in `country` as YYYY-MM-DD, or null when none is due. */
export const getDueDigestDate = (now: Date, country: Country): string | null => {
	const localTime = getLocalTime(now, country)
	const dueTime = localTime.set(DIGEST_TIME).startOf('hour')
	const isDue = localTime >= dueTime && localTime < dueTime.plus(DIGEST_WINDOW) && isDaytime(now, country)
	return isDue ? dueTime.toISODate() : null
}
