import { Injectable } from '@nestjs/common'
import type { CinemaListing, CinemasPage, CinemasQuery, Country } from '@sahra/contract'
import { memoize } from 'es-toolkit/function'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import { SHOWTIME_COLUMNS_SQL } from './availability.service.ts'
import { CinemaIndex } from './cinema-index.ts'
import { paginateEntries } from './sorted-entries.ts'

/** Selects, for each title, status and city, the cinema with the most screenings and the number of cinemas. */
const LISTINGS_QUERY = `
	SELECT DISTINCT ON (title_id, status, city) ${SHOWTIME_COLUMNS_SQL},
		(count(*) FILTER (WHERE cinema_name <> '') OVER (PARTITION BY title_id, status, city))::int AS "cinemaCount"
	FROM showtimes WHERE country = $1
	ORDER BY title_id, status, city, cinema_name = '', cardinality(times) DESC, cinema_name`

/** Serves cinema listings from an index per country, rebuilt after a change to a title that screens there. */
@Injectable()
export class CinemasService {
	private readonly indexesByCountry = new Map<Country, Promise<CinemaIndex>>()

	constructor(
		private readonly dataSource: DataSource,
		private readonly catalogue: CatalogueStore
	) {
		catalogue.addListener(changes => {
			for (const { previous, current } of changes) {
				const countries = current.showtimeCountries.concat(previous?.showtimeCountries ?? [])
				for (const country of countries) this.indexesByCountry.delete(country)
			}
		})
	}

	async listCinemas(userCountry: Country, query: CinemasQuery): Promise<CinemasPage> {
		const index = await this.getIndex(query.country ?? userCountry)
		const { items, nextCursor } = paginateEntries(index.listEntries(query.status ?? 'now', query.city), query)
		return { items: items.map(entry => entry.listing), nextCursor, cities: index.cities }
	}

	private getIndex(country: Country): Promise<CinemaIndex> {
		let index = this.indexesByCountry.get(country)
		if (!index) {
			index = this.loadIndex(country)
			this.indexesByCountry.set(country, index)
			index.catch(() => this.indexesByCountry.delete(country))
		}
		return index
	}

	private async loadIndex(country: Country): Promise<CinemaIndex> {
		const rows = await this.dataSource.query<Omit<CinemaListing, 'title'>[]>(LISTINGS_QUERY, [country])
		const mapTitleOnce = memoize((title: CatalogueTitle) => mapTitle(title, country))
		return new CinemaIndex(
			rows.flatMap(row => {
				const title = this.catalogue.findTitle(row.titleId)
				return title && !title.isRemoved ? { ...row, titleId: title.id, title: mapTitleOnce(title) } : []
			})
		)
	}
}
