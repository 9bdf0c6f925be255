import pg from 'pg'
import { serializeModel } from './model-format.ts'
import type { RatingSequence } from './taste-model.ts'
import { trainTasteModel } from './train-taste-model.ts'

const OLDEST_FIRST = 'ORDER BY occurred_at NULLS FIRST, title_id'

/** `source` has the columns rater_id, title_id, rating and occurred_at. */
const selectSequences = (source: string, isCritic: boolean): string => `
	SELECT json_agg(title_id ${OLDEST_FIRST}) AS "titleIds", json_agg(rating ${OLDEST_FIRST}) AS ratings,
		json_agg(occurred_at::date - date 'epoch' ${OLDEST_FIRST}) AS days, ${isCritic} AS "isCritic"
	FROM (${source}) AS source GROUP BY rater_id`

/** A future date, such as a mistyped year, would move everyone's trend periods. Unlike least(), CASE keeps nulls. */
const USER_RATINGS = `
	SELECT user_id AS rater_id, title_id, rating, CASE WHEN occurred_at > $1 THEN $1 ELSE occurred_at END AS occurred_at
	FROM taste_signals WHERE rating > 0`
/** A critic's scores out of 10 count as one person's ratings out of 5. $1 is the current time. */
const CRITIC_RATINGS = `
	SELECT critic_id AS rater_id, title_id, score / 2 AS rating, least(published_at, $1) AS occurred_at FROM title_scores`

const SEQUENCES_QUERY = `${selectSequences(USER_RATINGS, false)} UNION ALL ${selectSequences(CRITIC_RATINGS, true)}`

const STORE_MODEL_QUERY = `
	INSERT INTO taste_models (version, trained_at, data) VALUES (gen_random_uuid(), $1, $2)
	ON CONFLICT (id) DO UPDATE SET version = excluded.version, trained_at = excluded.trained_at, data = excluded.data`

// TasteModelService forks this module with the current time as its argument.
const [startedAt] = process.argv.slice(2)
const client = new pg.Client(process.env.DATABASE_URL)
await client.connect()
try {
	const { rows: sequences } = await client.query<RatingSequence>(SEQUENCES_QUERY, [startedAt])
	await client.query(STORE_MODEL_QUERY, [startedAt, serializeModel(trainTasteModel(sequences))])
} finally {
	await client.end()
}
