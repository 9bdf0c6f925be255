import { Injectable } from '@nestjs/common'
import {
	type Arrival,
	type Country,
	type StreamingService,
	WHATS_NEW_DAY_COUNT,
	type WhatsNewPage,
	type WhatsNewQuery
} from '@sahra/contract'
import { maxBy, uniq, uniqBy } from 'es-toolkit/array'
import { range } from 'es-toolkit/math'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueOffer, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { mapTitleSummary } from '../catalogue/title.mapper.ts'
import { Clock, DAY_MS } from '../platform/clock.ts'
import { getLocalDate } from './local-date.ts'
import { paginateEntries, type SortedEntry, sortEntries } from './sorted-entries.ts'

const MIN_SPOTLIGHT_RATING = 7

interface ArrivalEntry extends SortedEntry {
	title: CatalogueTitle
	service: StreamingService
	daysAgo: number
}

interface ArrivalList {
	entries: ArrivalEntry[]
	spotlight?: ArrivalEntry
}

interface CountryArrivals {
	/** The covered dates, indexed by days ago. */
	dates: string[]
	allServicesList: ArrivalList
	listsByServiceId: Map<string, ArrivalList>
	services: StreamingService[]
}

const isArrival = ({ country, addedAt }: CatalogueOffer, listedCountry: Country, dates: string[]): boolean =>
	country === listedCountry && addedAt !== null && addedAt >= dates[dates.length - 1] && addedAt <= dates[0]

const getLatestArrivalTime = ({ offers }: CatalogueTitle): number =>
	Math.max(0, ...offers.map(({ addedAt }) => (addedAt ? Date.parse(addedAt) : 0)))

const createList = (entries: ArrivalEntry[]): ArrivalList => {
	const wellRatedEntries = entries.filter(({ title }) => (title.appRating ?? 0) >= MIN_SPOTLIGHT_RATING)
	return { entries, spotlight: maxBy(wellRatedEntries, ({ title }) => title.appRating ?? 0) }
}

const indexArrivals = (titles: CatalogueTitle[], country: Country, today: string): CountryArrivals => {
	const dates = range(WHATS_NEW_DAY_COUNT).map(daysAgo =>
		new Date(Date.parse(today) - daysAgo * DAY_MS).toISOString().slice(0, 10)
	)
	const entries: ArrivalEntry[] = []
	for (const title of titles) {
		for (const offer of title.offers) {
			if (title.isRemoved || !isArrival(offer, country, dates)) continue
			const daysAgo = dates.findIndex(date => date === offer.addedAt)
			const sortKey = [-Date.parse(dates[daysAgo]), -(title.appRating ?? 0), Number(title.id)]
			entries.push({ title, service: offer.service, daysAgo, sortKey })
		}
	}
	sortEntries(entries)
	const serviceLists = uniq(entries.map(({ service }) => service.serviceId))
		.map(serviceId => createList(entries.filter(({ service }) => service.serviceId === serviceId)))
		.sort((first, second) => second.entries.length - first.entries.length)
	return {
		dates,
		allServicesList: createList(uniqBy(entries, entry => entry.title)),
		listsByServiceId: new Map(serviceLists.map(list => [list.entries[0].service.serviceId, list])),
		services: serviceLists.map(list => list.entries[0].service)
	}
}

/** Serves recent streaming arrivals from an index per country, rebuilt after midnight or a change to an arrival. */
@Injectable()
export class WhatsNewService {
	private readonly arrivalsByCountry = new Map<Country, CountryArrivals>()
	/** Each title's latest `addedAt` in epoch milliseconds, by title index. A rebuild skips the older titles. */
	private readonly latestArrivalTimes: number[] = []

	constructor(
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {
		catalogue.addListener(changes => {
			for (const { current } of changes) this.latestArrivalTimes[current.index] = getLatestArrivalTime(current)
			for (const [country, { dates }] of this.arrivalsByCountry) {
				const hasArrival = (title?: CatalogueTitle): boolean =>
					title?.offers.some(offer => isArrival(offer, country, dates)) ?? false
				if (changes.some(({ previous, current }) => hasArrival(previous) || hasArrival(current))) {
					this.arrivalsByCountry.delete(country)
				}
			}
		})
	}

	/** Lists the arrivals newest first, and within a day best-rated first. */
	listArrivals(country: Country, query: WhatsNewQuery): WhatsNewPage {
		const { dates, allServicesList, listsByServiceId, services } = this.getArrivals(country)
		const list = query.service ? listsByServiceId.get(query.service) : allServicesList
		const { items, nextCursor } = paginateEntries(list?.entries ?? [], query)
		const mapArrival = ({ title, service, daysAgo }: ArrivalEntry): Arrival => ({
			title: mapTitleSummary(title, country),
			serviceId: service.serviceId,
			serviceName: service.serviceName,
			addedAt: dates[daysAgo],
			daysAgo
		})
		const spotlight = list?.spotlight ? mapArrival(list.spotlight) : null
		return { items: items.map(mapArrival), nextCursor, services, spotlight }
	}

	private getArrivals(country: Country): CountryArrivals {
		const today = getLocalDate(this.clock.now(), country)
		let arrivals = this.arrivalsByCountry.get(country)
		if (arrivals?.dates[0] !== today) {
			const cutoffTime = Date.parse(today) - WHATS_NEW_DAY_COUNT * DAY_MS
			const recentTitles = this.catalogue.titles.filter((_title, index) => this.latestArrivalTimes[index] > cutoffTime)
			arrivals = indexArrivals(recentTitles, country, today)
			this.arrivalsByCountry.set(country, arrivals)
		}
		return arrivals
	}
}
