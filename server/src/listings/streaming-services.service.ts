import { Injectable } from '@nestjs/common'
import type { Country, Page, PageQuery, StreamingService } from '@sahra/contract'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { paginateEntries } from './sorted-entries.ts'

interface ServiceCount {
	service: StreamingService
	titleCount: number
}

/** Counts the titles of each streaming service in each country. */
@Injectable()
export class StreamingServicesService {
	private readonly countsByCountry: Partial<Record<Country, Map<string, ServiceCount>>> = {}

	constructor(catalogue: CatalogueStore) {
		catalogue.addListener(changes => {
			for (const { previous, current } of changes) {
				if (previous) this.countOffers(previous, -1)
				this.countOffers(current, 1)
			}
		})
	}

	/** Lists the services that stream at least one title in `country`, the largest first. */
	listServices(country: Country, query: PageQuery): Page<StreamingService> {
		const entries = Array.from(this.countsByCountry[country]?.values() ?? [])
			.filter(({ titleCount }) => titleCount > 0)
			.sort(
				(first, second) =>
					second.titleCount - first.titleCount || first.service.serviceId.localeCompare(second.service.serviceId)
			)
			.map(({ service }, index) => ({ service, sortKey: [index] }))
		const { items, nextCursor } = paginateEntries(entries, query)
		return { items: items.map(entry => entry.service), nextCursor }
	}

	private countOffers(title: CatalogueTitle, increment: number): void {
		if (title.isRemoved) return
		for (const { country, service } of title.offers) {
			const counts = (this.countsByCountry[country] ??= new Map<string, ServiceCount>())
			counts.set(service.serviceId, {
				service,
				titleCount: (counts.get(service.serviceId)?.titleCount ?? 0) + increment
			})
		}
	}
}
