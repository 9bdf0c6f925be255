import { COUNTRIES, type Country, getServiceLabel } from '@sahra/contract'
import { type DemoRow, type DemoTitleRow, readDemoTitles } from './data-files.ts'
import { addDays, formatIsoDate } from './dates.ts'
import { hashToFraction, hashToInteger, shuffleByHash } from './sampling.ts'

/** The offers are invented, so their links open a service's home page instead of a title. */
const SERVICE_LINKS = {
	shahid: { deepLink: 'shahid://home', webUrl: 'https://shahid.mbc.net/' },
	netflix: { deepLink: 'nflx://www.netflix.com/browse', webUrl: 'https://www.netflix.com/' },
	prime: { deepLink: 'aiv://aiv/home', webUrl: 'https://www.primevideo.com/' },
	osn: { deepLink: 'osnplus://home', webUrl: 'https://osnplus.com/' },
	watchit: { deepLink: 'watchit://home', webUrl: 'https://www.watchit.com/' },
	starzplay: { deepLink: 'starzplay://home', webUrl: 'https://starzplay.com/' },
	disney: { deepLink: 'disneyplus://home', webUrl: 'https://www.disneyplus.com/' },
	tod: { deepLink: 'tod://home', webUrl: 'https://www.tod.tv/' },
	appletv: { deepLink: 'videos://tv.apple.com/', webUrl: 'https://tv.apple.com/' },
	yango: { deepLink: 'yangoplay://home', webUrl: 'https://play.yango.com/' },
	youtube: { deepLink: 'youtube://www.youtube.com/', webUrl: 'https://www.youtube.com/' }
}
type ServiceId = keyof typeof SERVICE_LINKS

/** Titles that tests and screenshots open by externalId. They stream in every country. */
const FEATURED_TITLE_IDS = ['demo-cairo-station-1958', 'demo-theeb-2014', 'demo-wadjda-2012']
const FEATURED_SERVICE_IDS: ServiceId[] = ['netflix', 'shahid']
/** These services have no recent arrivals, so What's New hides their chips. */
const SERVICE_IDS_WITHOUT_ARRIVALS: ServiceId[] = ['prime', 'youtube']

const LAST_CLASSIC_YEAR = 1989
const SERVICES_PER_TITLE = { min: 1, max: 2 }
const AVAILABILITY_PROBABILITY = 0.9
const RECENT_ARRIVAL_PROBABILITY = 0.08
const RECENT_AGE_DAYS = { min: 0, max: 12 }
const BACK_CATALOGUE_AGE_DAYS = { min: 20, max: 720 }

function listEligibleServiceIds(title: DemoTitleRow): ServiceId[] {
	if (title.originalLanguage === 'ar') {
		const isClassic = Number(title.year) <= LAST_CLASSIC_YEAR
		return isClassic ? ['shahid', 'watchit', 'youtube'] : ['shahid', 'netflix', 'watchit', 'yango', 'tod']
	}
	return title.genres.includes('family') ? ['disney', 'osn'] : ['netflix', 'prime', 'osn', 'starzplay', 'appletv']
}

function selectServiceIds(title: DemoTitleRow, country: Country): ServiceId[] {
	const { externalId } = title
	if (FEATURED_TITLE_IDS.includes(externalId)) return FEATURED_SERVICE_IDS
	return shuffleByHash(listEligibleServiceIds(title), serviceId => `${externalId} ${serviceId}`)
		.slice(0, hashToInteger(`${externalId} service count`, SERVICES_PER_TITLE))
		.filter(serviceId => hashToFraction(`${externalId} ${serviceId} ${country}`) < AVAILABILITY_PROBABILITY)
}

function selectAgeDays(serviceId: ServiceId, seed: string): number {
	const isRecent =
		!SERVICE_IDS_WITHOUT_ARRIVALS.includes(serviceId) && hashToFraction(`${seed} recent`) < RECENT_ARRIVAL_PROBABILITY
	return hashToInteger(`${seed} age`, isRecent ? RECENT_AGE_DAYS : BACK_CATALOGUE_AGE_DAYS)
}

function createOffer(externalId: string, country: Country, serviceId: ServiceId, today: Date): DemoRow {
	const ageDays = selectAgeDays(serviceId, `${externalId} ${serviceId} ${country}`)
	return {
		externalId,
		country,
		serviceId,
		serviceName: getServiceLabel({ serviceId, serviceName: serviceId }, 'en'),
		...SERVICE_LINKS[serviceId],
		addedAt: formatIsoDate(addDays(today, -ageDays))
	}
}

/** Returns the rows of a sample offers feed for all countries, dated relative to `today`. */
export const createDemoOffers = (today: Date): DemoRow[] =>
	readDemoTitles().flatMap(title =>
		COUNTRIES.flatMap(country =>
			selectServiceIds(title, country).map(serviceId => createOffer(title.externalId, country, serviceId, today))
		)
	)
