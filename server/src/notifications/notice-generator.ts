import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { COUNTRY_TIME_ZONES } from '@sahra/contract'
import { Repository } from 'typeorm'
import { JobsService } from '../jobs/jobs.service.ts'
import { Clock } from '../platform/clock.ts'
import { insertNotices } from './insert-notices.ts'
import { getLocalTime, listDaytimeCountries } from './notice-schedule.ts'
import { TitleArrivalEntity } from './title-arrival.entity.ts'

/**
 * Claims the pending arrivals of country $1 and inserts one notice per user and kind, at time $2. $3 is the local date
 * and $4 the time zone. A title that was already streaming is announced only to users who have the new service.
 */
const WATCHLIST_ALERTS_QUERY = `
	WITH claimed AS (
		UPDATE title_arrivals SET is_pending = false WHERE is_pending AND country = $1 AND added_on <= $3 RETURNING *
	), arrivals AS MATERIALIZED (
		SELECT 'streaming' AS kind, title_id, service_id,
			least(recorded_at, (added_on + 1)::timestamp AT TIME ZONE $4) AS arrived_at,
			NOT EXISTS (
				SELECT FROM offers AS other
				WHERE other.title_id = claimed.title_id AND other.country = $1 AND (other.added_at <= $3) IS NOT FALSE
					AND (other.title_id, other.service_id) NOT IN (SELECT title_id, service_id FROM claimed)
			) AS is_first
		FROM claimed JOIN offers USING (title_id, country, service_id)
		UNION ALL
		SELECT 'cinema', title_id, service_id, recorded_at, true FROM claimed
		WHERE service_id = '' AND title_id IN (SELECT title_id FROM showtimes WHERE country = $1 AND status = 'now')
	)
	INSERT INTO notices (user_id, kind, title_ids, service_ids, created_at)
	SELECT user_id, kind, array_agg(DISTINCT title_id), array_remove(array_agg(DISTINCT service_id), ''), $2
	FROM arrivals
		JOIN titles ON titles.id = title_id AND removed_at IS NULL
		JOIN library_entries USING (title_id)
		JOIN LATERAL list_notice_recipients(kind, $2) AS recipient USING (user_id)
	WHERE recipient.country = $1 AND on_watchlist AND (watchlisted_at <= arrived_at) IS NOT FALSE
		AND (is_first OR service_id = ANY(recipient.service_ids))
	GROUP BY user_id, kind`

/** Claims the nights that are due in country $1 at time $2 and inserts one notice per night and subscriber. */
const THEMED_NIGHTS_QUERY = `
	WITH claimed AS (
		UPDATE themed_nights SET sent_countries = array_append(sent_countries, $1::text)
		WHERE $1 = ANY(countries) AND $1 <> ALL(sent_countries)
			AND send_at BETWEEN $2::timestamptz - interval '24 hours' AND $2
		RETURNING id, title_ids
	)
	INSERT INTO notices (user_id, kind, title_ids, themed_night_id, created_at)
	SELECT user_id, 'themedNight', title_ids, id, $2
	FROM claimed, list_notice_recipients('themedNight', $2) WHERE country = $1 AND EXISTS (SELECT FROM claimed)
	ON CONFLICT DO NOTHING`

/** After 60 days a title's return to a service is announced again. A cinema run is one arrival however long it is. */
const OLD_ARRIVALS_QUERY = `
	DELETE FROM title_arrivals AS arrival WHERE added_on < $1::timestamptz - interval '60 days'
		AND (service_id <> '' OR NOT EXISTS (
			SELECT FROM showtimes WHERE title_id = arrival.title_id AND country = arrival.country AND status = 'now'
		))`

/** Creates watchlist alerts and themed-night notices. Whatever arrives overnight is bundled in the morning. */
@Injectable()
export class NoticeGenerator {
	constructor(
		@InjectRepository(TitleArrivalEntity) private readonly arrivals: Repository<TitleArrivalEntity>,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerJob({ name: 'generate-notices', cron: '* * * * *', handler: () => this.generateNotices() })
		jobs.registerCleanup(() => arrivals.query(OLD_ARRIVALS_QUERY, [clock.now()]))
	}

	async generateNotices(): Promise<void> {
		const { manager } = this.arrivals
		const now = this.clock.now()
		for (const country of listDaytimeCountries(now)) {
			const localDate = getLocalTime(now, country).toISODate()
			await insertNotices(manager, WATCHLIST_ALERTS_QUERY, [country, now, localDate, COUNTRY_TIME_ZONES[country]])
			await insertNotices(manager, THEMED_NIGHTS_QUERY, [country, now])
		}
	}
}
