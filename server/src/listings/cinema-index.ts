import { type CinemaListing, type City, foldText, type ShowtimeStatus } from '@sahra/contract'
import { groupBy } from 'es-toolkit/array'
import { sumBy } from 'es-toolkit/math'
import { type SortedEntry, sortEntries } from './sorted-entries.ts'

interface ListingEntry extends SortedEntry {
	listing: CinemaListing
}

type EntriesByStatus = Record<ShowtimeStatus, ListingEntry[]>

interface CityGroup extends City {
	listings: CinemaListing[]
	entries?: EntriesByStatus
}

const countNames = ({ city, cityAr }: City): number => (cityAr === '' || cityAr === city ? 1 : 2)

const countShowtimes = (listings: CinemaListing[]): number => sumBy(listings, listing => listing.cinemaCount)

/** Films now showing are ordered by rating, and upcoming ones by release date. */
const getSortKey = ({ status, releaseDate, title, cinemaCount }: CinemaListing): number[] => {
	const releaseTime = releaseDate ? Date.parse(releaseDate) : Number.MAX_SAFE_INTEGER
	return [status === 'now' ? -(title.appRating ?? 0) : releaseTime, -cinemaCount, Number(title.id)]
}

/** Combines the `listings` of each title into its first one. */
const createEntries = (listings: CinemaListing[]): EntriesByStatus => {
	const entries: EntriesByStatus = { now: [], soon: [] }
	for (const group of Object.values(groupBy(listings, ({ status, titleId }) => `${status}:${titleId}`))) {
		const listing = { ...group[0], cinemaCount: countShowtimes(group) }
		entries[listing.status].push({ listing, sortKey: getSortKey(listing) })
	}
	return { now: sortEntries(entries.now), soon: sortEntries(entries.soon) }
}

/** One country's cinema listings by city and status. A listing without a city belongs to every city. */
export class CinemaIndex {
	readonly cities: City[]

	private readonly groupsByFoldedName = new Map<string, CityGroup>()
	private readonly nationwideListings: CinemaListing[]
	private readonly countryEntries: EntriesByStatus
	private readonly nationwideEntries: EntriesByStatus

	/** `listings` has one element per title, status and spelling of a city. */
	constructor(listings: CinemaListing[]) {
		this.nationwideListings = listings.filter(({ city }) => city === '')
		const cityListings = listings.filter(({ city }) => city !== '')
		const spellingGroups = Object.values(groupBy(cityListings, ({ city, cityAr }) => `${city}|${cityAr}`))
		// Spellings with both names go first, because they link the spellings that have only one.
		spellingGroups.sort(([first], [second]) => countNames(second) - countNames(first))
		for (const spellingGroup of spellingGroups) this.addToCity(spellingGroup)

		const groups = [...new Set(this.groupsByFoldedName.values())].sort(
			(first, second) => countShowtimes(second.listings) - countShowtimes(first.listings)
		)
		this.cities = groups.map(({ city, cityAr }) => ({ city, cityAr }))
		this.countryEntries = createEntries([...groups.flatMap(group => group.listings), ...this.nationwideListings])
		this.nationwideEntries = createEntries(this.nationwideListings)
	}

	listEntries(status: ShowtimeStatus, cityName: string | undefined): ListingEntry[] {
		if (cityName === undefined) return this.countryEntries[status]
		const group = this.groupsByFoldedName.get(foldText(cityName))
		if (!group) return this.nationwideEntries[status]
		group.entries ??= createEntries([...group.listings, ...this.nationwideListings])
		return group.entries[status]
	}

	private addToCity(listings: CinemaListing[]): void {
		const [{ city, cityAr }] = listings
		const foldedNames = [city, cityAr].filter(Boolean).map(name => foldText(name))
		const existingGroup = foldedNames.map(name => this.groupsByFoldedName.get(name)).find(Boolean)
		const group = existingGroup ?? { city, cityAr, listings: [] }
		group.listings = group.listings.concat(listings)
		for (const name of foldedNames) {
			if (!this.groupsByFoldedName.has(name)) this.groupsByFoldedName.set(name, group)
		}
	}
}
