import { type Country, COUNTRY_TIME_ZONES } from '@sahra/contract'
import { DateTime } from 'luxon'
import { getEpochDay } from './ranking/formula.ts'

/** A calendar day in one country. */
export interface LocalDate {
	epochDay: number
	/** The first day of its month, as YYYY-MM-DD. */
	month: string
	monthEndsAt: Date
	startsAtMs: number
	endsAtMs: number
}

/** Time zone arithmetic costs about as much as ranking the catalogue, so it runs once per country and day. */
const localDatesByCountry = new Map<Country, LocalDate>()

export const getLocalDate = (now: Date, country: Country): LocalDate => {
	const cached = localDatesByCountry.get(country)
	if (cached && cached.startsAtMs <= now.getTime() && now.getTime() <= cached.endsAtMs) return cached

	const localTime = DateTime.fromJSDate(now, { zone: COUNTRY_TIME_ZONES[country] })
	const localDate = {
		epochDay: getEpochDay(Date.UTC(localTime.year, localTime.month - 1, localTime.day)),
		month: localTime.toFormat('yyyy-MM-01', { locale: 'en' }),
		monthEndsAt: localTime.plus({ months: 1 }).startOf('month').toJSDate(),
		startsAtMs: localTime.startOf('day').toMillis(),
		endsAtMs: localTime.endOf('day').toMillis()
	}
	localDatesByCountry.set(country, localDate)
	return localDate
}
