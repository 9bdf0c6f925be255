import { serialize } from 'node:v8'
import { workerData } from 'node:worker_threads'
import pg from 'pg'
import type { RatingSequence } from './taste-model.ts'
import { trainTasteModel } from './train-taste-model.ts'

export interface TrainingRequest {
	databaseUrl: string
	startedAt: Date
}

/** A critic's scores out of 10 count as one person's ratings out of 5. */
const SEQUENCES_QUERY = `
	SELECT json_agg(title_id ORDER BY occurred_at, title_id) AS "titleIds",
		json_agg(rating ORDER BY occurred_at, title_id) AS ratings, false AS "isCritic"
	FROM taste_signals WHERE rating IS NOT NULL GROUP BY user_id
	UNION ALL
	SELECT json_agg(title_id ORDER BY published_at, title_id), json_agg(score / 2 ORDER BY published_at, title_id), true
	FROM title_scores GROUP BY critic_id`

const STORE_MODEL_QUERY = `
	INSERT INTO taste_models (version, trained_at, data) VALUES (gen_random_uuid(), $1, $2)
	ON CONFLICT (id) DO UPDATE SET version = excluded.version, trained_at = excluded.trained_at, data = excluded.data`

const { databaseUrl, startedAt } = workerData as TrainingRequest
const client = new pg.Client(databaseUrl)
await client.connect()
try {
	const { rows: sequences } = await client.query<RatingSequence>(SEQUENCES_QUERY)
	await client.query(STORE_MODEL_QUERY, [startedAt, serialize(trainTasteModel(sequences))])
} finally {
	await client.end()
}
