import { COUNTRIES, type Country } from '@sahra/contract'
import { kebabCase } from 'es-toolkit/string'
import { type DemoCinemaRow, type DemoRow, readDemoCinemas, readDemoTitles } from './data-files.ts'
import { addDays, formatIsoDate } from './dates.ts'
import { hashToInteger, shuffleByHash } from './sampling.ts'

/** A re-release that tests and screenshots open by externalId. It is showing in every country. */
const FEATURED_TITLE_ID = 'demo-theeb-2014'
const FIRST_RELEASE_YEAR = 2022
const NOW_SHOWING_COUNT = 9
const COMING_SOON_COUNT = 6
const CINEMAS_PER_TITLE = { min: 2, max: 4 }
const SCREENINGS_PER_DAY = { min: 2, max: 4 }
const DAYS_SINCE_RELEASE = { min: 1, max: 28 }
const DAYS_UNTIL_RELEASE = { min: 3, max: 60 }
const SCREENING_TIMES = ['12:30', '14:00', '15:45', '17:15', '18:30', '20:00', '21:30', '22:45']

function selectTimes(seed: string): string[] {
	return shuffleByHash(SCREENING_TIMES, time => `${seed} ${time}`)
		.slice(0, hashToInteger(`${seed} screening count`, SCREENINGS_PER_DAY))
		.sort()
}

function createNowShowingRows(externalId: string, countryCinemas: DemoCinemaRow[], today: Date): DemoRow[] {
	return shuffleByHash(countryCinemas, cinema => `${externalId} ${cinema.cinemaName}`)
		.slice(0, hashToInteger(`${externalId} cinema count`, CINEMAS_PER_TITLE))
		.map(cinema => ({
			externalId,
			...cinema,
			status: 'now',
			releaseDate: formatIsoDate(addDays(today, -hashToInteger(`${externalId} release`, DAYS_SINCE_RELEASE))),
			times: selectTimes(`${externalId} ${cinema.cinemaName}`).join('|'),
			bookingUrl: `https://${kebabCase(cinema.cinemaName)}.example/book/${externalId}`
		}))
}

const createComingSoonRow = (externalId: string, country: Country, today: Date): DemoRow => ({
	externalId,
	country,
	city: '',
	cityAr: '',
	cinemaName: '',
	cinemaNameAr: '',
	status: 'soon',
	releaseDate: formatIsoDate(addDays(today, hashToInteger(`${externalId} release`, DAYS_UNTIL_RELEASE))),
	times: '',
	bookingUrl: ''
})

/** Returns the rows of a sample showtimes feed for all countries, dated relative to `today`. */
export function createDemoShowtimes(today: Date): DemoRow[] {
	const cinemas = readDemoCinemas()
	const recentFilmIds = readDemoTitles()
		.filter(title => title.type === 'movie' && Number(title.year) >= FIRST_RELEASE_YEAR)
		.map(title => title.externalId)

	return COUNTRIES.flatMap(country => {
		const countryCinemas = cinemas.filter(cinema => cinema.country === country)
		const filmIds = shuffleByHash(recentFilmIds, externalId => `${externalId} ${country}`)
		const nowShowingIds = [FEATURED_TITLE_ID, ...filmIds.slice(0, NOW_SHOWING_COUNT)]
		const comingSoonIds = filmIds.slice(NOW_SHOWING_COUNT, NOW_SHOWING_COUNT + COMING_SOON_COUNT)
		return [
			...nowShowingIds.flatMap(externalId => createNowShowingRows(externalId, countryCinemas, today)),
			...comingSoonIds.map(externalId => createComingSoonRow(externalId, country, today))
		]
	})
}
