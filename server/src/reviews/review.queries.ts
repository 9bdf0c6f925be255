const MAX_EXPERT_SCORES_PER_TITLE = 50

const PUBLISHED_REVIEWS = `
	SELECT id, critic_id AS "criticId", title_id AS "titleId", score, one_liner_ar AS "oneLinerAr",
		one_liner_en AS "oneLinerEn", video_url::text AS "videoUrl", published_at AS "publishedAt",
		NULL::json AS "expertScore"
	FROM reviews WHERE status = 'published'`

/**
 * Selects the Expert scores that a user may see, with the columns of PUBLISHED_REVIEWS. Authors always see their own.
 * For others, blocked and lapsed Experts are excluded, and a comment that is hidden or that they reported is empty.
 */
const selectVisibleExpertScores = (userIdParameter: string): string => `
	SELECT scores.id, critics.id AS "criticId", title_id AS "titleId", score, '' AS "oneLinerAr",
		'' AS "oneLinerEn", NULL AS "videoUrl", scores.created_at AS "publishedAt",
		json_build_object(
			'comment', visible.comment,
			'pinned', pinned AND expert_verified AND visible.comment <> '',
			'isHidden', is_hidden,
			'isOwn', users.id = ${userIdParameter}
		) AS "expertScore"
	FROM expert_scores AS scores JOIN critics USING (user_id) JOIN users ON users.id = user_id,
		LATERAL (
			SELECT CASE
				WHEN users.id = ${userIdParameter} THEN scores.comment
				WHEN is_hidden THEN ''
				WHEN scores.id IN (SELECT expert_score_id FROM comment_reports WHERE reporter_id = ${userIdParameter}) THEN ''
				ELSE scores.comment
			END AS comment
		) AS visible
	WHERE (tier = 'expert' OR users.id = ${userIdParameter})
		AND critics.id NOT IN (SELECT critic_id FROM expert_blocks WHERE user_id = ${userIdParameter})`

/** Selects up to $3 rows of `source` after the position ($1, $2). */
const selectPage = (source: string, condition = 'true'): string => `
	SELECT * FROM (${source}) AS source
	WHERE ${condition} AND ("publishedAt", id) < ($1, $2)
		AND "titleId" NOT IN (SELECT id FROM titles WHERE removed_at IS NOT NULL)
	ORDER BY "publishedAt" DESC, id DESC LIMIT $3`

/** Reads one page per critic from the index, so that the cost is independent of the page depth. */
const selectPagePerCritic = (source: string, criticIdsParameter: string): string => `
	SELECT page.* FROM unnest(${criticIdsParameter}::bigint[]) AS selected(critic_id),
		LATERAL (${selectPage(source, '"criticId" = selected.critic_id')}) AS page`

export const ALL_CRITICS_PAGE_QUERY = selectPage(PUBLISHED_REVIEWS)

/** $4 is the critic ids. */
export const CRITICS_PAGE_QUERY = `
	${selectPagePerCritic(PUBLISHED_REVIEWS, '$4')}
	ORDER BY "publishedAt" DESC, id DESC LIMIT $3`

/** $4 is the critic ids, $5 those of them that are Experts, and $6 the user id. */
export const CRITICS_AND_EXPERTS_PAGE_QUERY = `
	${selectPagePerCritic(selectVisibleExpertScores('$6'), '$5')} UNION ALL ${CRITICS_PAGE_QUERY}`

/** $1 is the title ids, $2 the followed critic ids and $3 the maximum count per title, or null for all. */
export const TITLE_REVIEWS_QUERY = `
	SELECT review.* FROM unnest($1::bigint[]) AS selected(id), LATERAL (
		${PUBLISHED_REVIEWS} AND title_id = selected.id
		ORDER BY critic_id = ANY($2) DESC, published_at DESC, id DESC LIMIT $3
	) AS review`

/** $1 is the title id, $2 the followed critic ids and $3 the user id. */
export const TITLE_EXPERT_SCORES_QUERY = `
	${selectVisibleExpertScores('$3')} AND title_id = $1
	ORDER BY users.id = $3 DESC, (pinned AND expert_verified AND visible.comment <> '') DESC,
		critics.id = ANY($2) DESC, expert_verified DESC, scores.created_at DESC, scores.id DESC
	LIMIT ${MAX_EXPERT_SCORES_PER_TITLE}`
