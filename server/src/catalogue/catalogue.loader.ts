import { Injectable } from '@nestjs/common'
import { type Country, type CriticSummary, resolveTones } from '@sahra/contract'
import { DataSource } from 'typeorm'
import { computeMeanScore } from './app-rating.ts'
import type { CatalogueCritic, CatalogueOffer, CatalogueTitle } from './catalogue.types.ts'

const TITLES_QUERY = `
	SELECT json_agg(title ORDER BY title.id::bigint) AS rows FROM (
		SELECT id::text, external_id AS "externalId", type, title_ar AS "titleAr", title_en AS "titleEn", aliases, year,
			genres, tone, directors, directors_ar AS "directorsAr", "cast", cast_ar AS "castAr",
			poster_url AS "posterUrl", letterboxd_slug AS "letterboxdSlug", runtime, age_rating AS "ageRating",
			original_language AS "originalLanguage", removed_at IS NOT NULL AS "isRemoved",
			merged_into_id::text AS "mergedIntoId",
			(SELECT min(release_date) FROM showtimes WHERE title_id = titles.id) AS "releaseDate",
			ARRAY(SELECT DISTINCT country FROM showtimes WHERE title_id = titles.id) AS "showtimeCountries",
			ARRAY(
				SELECT json_build_object('criticId', critic_id::text, 'score', score, 'weight', weight,
					'publishedAtMs', extract(epoch FROM published_at) * 1000)
				FROM title_scores WHERE title_id = titles.id
			) AS scores,
			ARRAY(
				SELECT json_build_array(country, service_id, service_name, added_at)
				FROM offers WHERE title_id = titles.id ORDER BY country, service_id
			) AS offers
		FROM titles WHERE id = ANY($1)
	) AS title`

/** Selects the changes committed after the snapshot $1, which is exact regardless of commit order. */
const CHANGES_QUERY = `
	WITH changes AS (
		SELECT title_ids FROM catalogue_changes
		WHERE transaction_id >= pg_snapshot_xmin($1) AND NOT pg_visible_in_snapshot(transaction_id, $1)
			AND pg_visible_in_snapshot(transaction_id, pg_current_snapshot())
	)
	SELECT pg_current_snapshot()::text AS snapshot,
		ARRAY(SELECT DISTINCT unnest(title_ids) FROM changes ORDER BY 1) AS "titleIds",
		EXISTS(SELECT FROM changes WHERE title_ids IS NULL) AS "hasCriticChanges"`

type OfferRow = [country: Country, serviceId: string, serviceName: string, addedAt: string | null]
type TitleRow = Omit<CatalogueTitle, 'index' | 'appRating' | 'offers'> & { offers: OfferRow[] }
type CriticRow = CriticSummary & Omit<CatalogueCritic, 'summary'>

export interface CatalogueChanges {
	snapshot: string
	titleIds: string[]
	hasCriticChanges: boolean
}

/** The SQL behind CatalogueStore. */
@Injectable()
export class CatalogueLoader {
	/** Equal offers are shared between titles, which bounds memory by countries x services x dates. */
	private readonly offersByKey = new Map<string, CatalogueOffer>()

	constructor(private readonly dataSource: DataSource) {}

	/** Lists what changed after `snapshot`. A null `snapshot` lists the entire catalogue. */
	async listChanges(snapshot: string | null): Promise<CatalogueChanges> {
		const [changes] = await (snapshot
			? this.dataSource.query<[CatalogueChanges]>(CHANGES_QUERY, [snapshot])
			: this.dataSource.query<[CatalogueChanges]>(
					`SELECT pg_current_snapshot()::text AS snapshot,
						ARRAY(SELECT id FROM titles ORDER BY id) AS "titleIds", true AS "hasCriticChanges"`
				))
		return changes
	}

	async loadTitles(titleIds: string[], getIndex: (titleId: string) => number): Promise<CatalogueTitle[]> {
		const [{ rows }] = await this.dataSource.query<[{ rows: TitleRow[] | null }]>(TITLES_QUERY, [titleIds])
		return (rows ?? []).map(row => ({
			...row,
			index: getIndex(row.id),
			tone: resolveTones(row.tone, row.genres),
			appRating: computeMeanScore(row.scores),
			offers: row.offers.map(offer => this.internOffer(offer))
		}))
	}

	async loadCritics(): Promise<CatalogueCritic[]> {
		const rows = await this.dataSource.query<CriticRow[]>(
			`SELECT critics.id, name_ar AS "nameAr", name_en AS "nameEn", bio_ar AS "bioAr", bio_en AS "bioEn",
				channel_url AS "channelUrl", avatar_url AS "avatarUrl", user_id AS "userId",
				user_id IS NOT NULL AS "isExpertUser",
				critics.id IN (SELECT critic_id FROM verified_experts) AS "isVerifiedExpert"
			FROM critics ORDER BY critics.id`
		)
		return rows.map(({ bioAr, bioEn, channelUrl, userId, ...summary }) => ({
			summary,
			bioAr,
			bioEn,
			channelUrl,
			userId
		}))
	}

	async deleteOldChanges(): Promise<void> {
		await this.dataSource.query(`DELETE FROM catalogue_changes WHERE created_at < now() - interval '1 day'`)
	}

	private internOffer(row: OfferRow): CatalogueOffer {
		const key = row.join('|')
		let offer = this.offersByKey.get(key)
		if (!offer) {
			const [country, serviceId, serviceName, addedAt] = row
			offer = { country, service: { serviceId, serviceName }, addedAt }
			this.offersByKey.set(key, offer)
		}
		return offer
	}
}
