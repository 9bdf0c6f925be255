import { Injectable } from '@nestjs/common'
import type { Country, Offer, Showtime } from '@sahra/contract'
import { PreparedStatements } from '../database/prepared-statements.ts'

/** Selects a row of showtimes as the contract's Showtime. */
export const SHOWTIME_COLUMNS_SQL = `title_id AS "titleId", country, city, city_ar AS "cityAr",
	cinema_name AS "cinemaName", cinema_name_ar AS "cinemaNameAr", status, release_date::text AS "releaseDate", times,
	booking_url AS "bookingUrl", to_char(fetched_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "fetchedAt"`

/** Where titles stream and screen in one country. */
@Injectable()
export class AvailabilityService {
	constructor(private readonly statements: PreparedStatements) {}

	/** Lists the offers of `titleIds`, with `preferredServiceIds` first. */
	listOffers(titleIds: string[], country: Country, preferredServiceIds: string[]): Promise<Offer[]> {
		return this.statements.query<Offer[]>(
			`SELECT title_id AS "titleId", country, service_id AS "serviceId", service_name AS "serviceName",
				deep_link AS "deepLink", web_url AS "webUrl", added_at::text AS "addedAt"
			FROM offers WHERE title_id = ANY($1) AND country = $2
			ORDER BY service_id = ANY($3) DESC, service_id`,
			[titleIds, country, preferredServiceIds]
		)
	}

	listShowtimes(titleId: string, country: Country): Promise<Showtime[]> {
		return this.statements.query<Showtime[]>(
			`SELECT ${SHOWTIME_COLUMNS_SQL} FROM showtimes WHERE title_id = $1 AND country = $2
			ORDER BY status, city, cinema_name`,
			[titleId, country]
		)
	}
}
