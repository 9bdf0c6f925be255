import type { RecordList, RecordQuery } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import { createContainsPattern } from '../records/like-pattern.ts'

interface ModerationList {
	/** Must select `id` and `status`. */
	sql: string
	searchColumns: string
	defaultOrder: string
}

/** Current and former Experts: pending requests first, oldest first. */
export const EXPERT_ACCOUNTS: ModerationList = {
	sql: `
		SELECT id, display_name AS "displayName", coalesce(email, phone) AS contact, tier,
			(SELECT count(*) FROM expert_scores WHERE user_id = users.id) AS "scoreCount",
			CASE
				WHEN expert_verified THEN 'verified'
				WHEN request.user_id IS NULL THEN 'none'
				WHEN decided_at IS NULL THEN 'pending'
				ELSE 'declined'
			END AS status,
			message, link_url AS "linkUrl", request.created_at AS "requestedAt"
		FROM users LEFT JOIN verification_requests AS request ON request.user_id = users.id
		WHERE tier = 'expert' OR expert_verified OR request.user_id IS NOT NULL`,
	searchColumns: '"displayName", contact',
	defaultOrder: `status = 'pending' DESC, "requestedAt"`
}

/** Experts' comments: reported ones first, then newest first. */
export const MODERATED_COMMENTS: ModerationList = {
	sql: `
		SELECT scores.id::text, display_name AS "displayName", title_id::text AS "titleId", comment,
			scores.created_at AS "createdAt",
			CASE
				WHEN is_hidden THEN 'hidden'
				WHEN scores.id IN (SELECT expert_score_id FROM comment_reports WHERE is_open) THEN 'reported'
				ELSE 'visible'
			END AS status,
			ARRAY(
				SELECT json_build_object('reason', reason, 'comment', report.comment, 'count', count(*))
				FROM comment_reports AS report WHERE expert_score_id = scores.id AND is_open
				GROUP BY reason, report.comment ORDER BY count(*) DESC, reason
			) AS reports
		FROM expert_scores AS scores JOIN users ON users.id = user_id
		WHERE comment <> ''`,
	searchColumns: '"displayName", comment',
	defaultOrder: `status = 'reported' DESC, "createdAt" DESC`
}

/** `query.sort` is interpolated into the SQL, so the route's schema must restrict it to column names. */
export const queryModerationList = async <Item>(
	dataSource: DataSource,
	list: ModerationList,
	{ q = '', status, sort, order, offset, limit }: RecordQuery & { status?: string; sort?: string }
): Promise<RecordList<Item>> => {
	const orderBy = sort ? `"${sort}" ${order} NULLS LAST` : list.defaultOrder
	const [page] = await dataSource.query<[RecordList<Item>]>(
		`WITH matches AS NOT MATERIALIZED (
			SELECT * FROM (${list.sql}) AS source
			WHERE ($1::text IS NULL OR status = $1) AND concat_ws(' ', ${list.searchColumns}) ILIKE $2
		), page AS (SELECT * FROM matches ORDER BY ${orderBy}, id OFFSET $3 LIMIT $4)
		SELECT (SELECT count(*)::int FROM matches) AS total, ARRAY(SELECT to_json(page) FROM page) AS items`,
		[status ?? null, createContainsPattern(q), offset, limit]
	)
	return page
}
