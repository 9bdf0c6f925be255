import { Injectable } from '@nestjs/common'
import { type Country, type CriticSummary, resolveTones, type StreamingService } from '@sahra/contract'
import { DataSource } from 'typeorm'
import { PreparedStatements } from '../database/prepared-statements.ts'
import { StringTable } from '../indexing/string-table.ts'
import { computeMeanScore } from './app-rating.ts'
import type { CatalogueCritic, CatalogueOffer, CatalogueScore, CatalogueTitle } from './catalogue.types.ts'
import { InternPool } from './intern-pool.ts'

const TITLES_QUERY = `
	SELECT json_agg(title ORDER BY title.id::bigint) AS rows FROM (
		SELECT id::text, external_id AS "externalId", type, title_ar AS "titleAr", title_en AS "titleEn", aliases, year,
			genres, tone, directors, directors_ar AS "directorsAr", "cast", cast_ar AS "castAr",
			poster_url AS "posterUrl", letterboxd_slug AS "letterboxdSlug", runtime, age_rating AS "ageRating",
			original_language AS "originalLanguage", removed_at IS NOT NULL AS "isRemoved",
			merged_into_id::text AS "mergedIntoId",
			(SELECT min(release_date) FROM showtimes WHERE title_id = titles.id) AS "releaseDate",
			ARRAY(SELECT DISTINCT country FROM showtimes WHERE title_id = titles.id) AS "showtimeCountries",
			coalesce(scores, '[]') AS scores, (last_scored_at AT TIME ZONE 'UTC')::date - date 'epoch' AS "lastScoreDay",
			ARRAY(
				SELECT json_build_array(country, service_id, service_name, added_at)
				FROM offers WHERE title_id = titles.id ORDER BY country, service_id
			) AS offers
		FROM titles, LATERAL (
			SELECT json_agg(json_build_object('criticId', critic_id::text, 'score', score, 'weight', weight)) AS scores,
				max(published_at) AS last_scored_at
			FROM title_scores WHERE title_id = titles.id
		) AS score_summary
		WHERE id = ANY($1)
	) AS title`

/** Selects the changes committed after the snapshot $1, which is exact regardless of commit order. */
const CHANGES_QUERY = `
	WITH changes AS (
		SELECT title_ids FROM catalogue_changes
		WHERE transaction_id >= pg_snapshot_xmin($1) AND NOT pg_visible_in_snapshot(transaction_id, $1)
			AND pg_visible_in_snapshot(transaction_id, pg_current_snapshot())
	)
	SELECT pg_current_snapshot()::text AS snapshot,
		to_json(ARRAY(SELECT DISTINCT unnest(title_ids) FROM changes ORDER BY 1)) AS "titleIds",
		EXISTS(SELECT FROM changes WHERE title_ids IS NULL) AS "hasCriticChanges"`

type OfferRow = [country: Country, serviceId: string, serviceName: string, addedAt: string | null]
type TitleRow = Omit<CatalogueTitle, 'index' | 'appRating' | 'offers'> & { offers: OfferRow[] }
type CriticRow = CriticSummary & Omit<CatalogueCritic, 'summary'>

export interface CatalogueChanges {
	snapshot: string
	titleIds: number[]
	hasCriticChanges: boolean
}

const EMPTY_LIST: never[] = []

/** Like Array.map, except that all empty results are one array. */
const mapList = <Item, Result>(items: Item[], mapItem: (item: Item) => Result): Result[] =>
	items.length === 0 ? EMPTY_LIST : items.map(mapItem)

/** The SQL behind CatalogueStore. Values that repeat between titles are interned. */
@Injectable()
export class CatalogueLoader {
	private readonly names = new StringTable()
	private readonly codeLists = new InternPool<string[]>(codes => codes.join())
	private readonly scores = new InternPool<CatalogueScore>(({ criticId, score, weight }) =>
		[criticId, score, weight].join()
	)
	private readonly services = new InternPool<StreamingService>(({ serviceId, serviceName }) =>
		[serviceId, serviceName].join()
	)
	/** Each list has one offer per country. */
	private readonly offersByServiceAndDate = new Map<string, CatalogueOffer[]>()

	constructor(
		private readonly dataSource: DataSource,
		private readonly statements: PreparedStatements
	) {}

	/** Lists what changed after `snapshot`. A null `snapshot` lists the entire catalogue. */
	async listChanges(snapshot: string | null): Promise<CatalogueChanges> {
		const [changes] = await (snapshot
			? this.dataSource.query<[CatalogueChanges]>(CHANGES_QUERY, [snapshot])
			: this.dataSource.query<[CatalogueChanges]>(
					`SELECT pg_current_snapshot()::text AS snapshot,
						to_json(ARRAY(SELECT id FROM titles ORDER BY id)) AS "titleIds", true AS "hasCriticChanges"`
				))
		return changes
	}

	async loadTitles(titleIds: number[], getIndex: (titleId: string) => number): Promise<CatalogueTitle[]> {
		const [{ rows }] = await this.statements.query<[{ rows: TitleRow[] | null }]>(TITLES_QUERY, [titleIds])
		return (rows ?? []).map(row => this.createTitle(row, getIndex(row.id)))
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

	/** Lists every property, because V8 gives an object built by spreading a larger and slower layout. */
	private createTitle(row: TitleRow, index: number): CatalogueTitle {
		return {
			index,
			id: row.id,
			externalId: row.externalId,
			type: row.type,
			titleAr: row.titleAr,
			titleEn: row.titleEn,
			aliases: this.internNames(row.aliases),
			year: row.year,
			genres: this.internCodes(row.genres),
			tone: this.internCodes(resolveTones(row.tone, row.genres)),
			directors: this.internNames(row.directors),
			directorsAr: this.internNames(row.directorsAr),
			cast: this.internNames(row.cast),
			castAr: this.internNames(row.castAr),
			posterUrl: row.posterUrl,
			letterboxdSlug: row.letterboxdSlug,
			runtime: row.runtime,
			ageRating: row.ageRating,
			originalLanguage: row.originalLanguage,
			isRemoved: row.isRemoved,
			mergedIntoId: row.mergedIntoId,
			releaseDate: row.releaseDate,
			showtimeCountries: this.internCodes(row.showtimeCountries),
			appRating: computeMeanScore(row.scores),
			scores: mapList(row.scores, score => this.scores.internValue(score)),
			lastScoreDay: row.lastScoreDay,
			offers: mapList(row.offers, offerRow => this.internOffer(offerRow))
		}
	}

	private internCodes<Code extends string>(codes: Code[]): Code[] {
		return this.codeLists.internValue(codes) as Code[]
	}

	private internNames(names: string[]): string[] {
		return mapList(names, name => this.names.strings[this.names.assignId(name)])
	}

	private internOffer([country, serviceId, serviceName, addedAt]: OfferRow): CatalogueOffer {
		const key = [addedAt, serviceId, serviceName].join()
		const offers = this.offersByServiceAndDate.get(key) ?? []
		const knownOffer = offers.find(offer => offer.country === country)
		if (knownOffer) return knownOffer
		const offer = { country, service: this.services.internValue({ serviceId, serviceName }), addedAt }
		this.offersByServiceAndDate.set(key, offers.concat(offer))
		return offer
	}
}
