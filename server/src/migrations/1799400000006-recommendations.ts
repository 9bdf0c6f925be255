import type { MigrationInterface, QueryRunner } from 'typeorm'

export class Recommendations1799400000006 implements MigrationInterface {
	async up(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			CREATE TABLE journey_quotas (
				user_id uuid REFERENCES users ON DELETE CASCADE,
				month date CHECK (extract(day FROM month) = 1),
				ends_at timestamptz(3) NOT NULL,
				run_count integer NOT NULL CHECK (run_count > 0),
				PRIMARY KEY (user_id, month)
			);

			CREATE TABLE journey_runs (
				id uuid PRIMARY KEY,
				user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
				mood text NOT NULL CHECK (mood IN ('laugh', 'heart', 'thrill', 'think', 'family', 'escape')),
				filters jsonb NOT NULL DEFAULT '{}',
				candidates bigint[] NOT NULL CHECK (cardinality(candidates) = 8),
				picks bigint[] NOT NULL DEFAULT '{}' CHECK (cardinality(picks) <= 7),
				swapped_title_ids bigint[] NOT NULL DEFAULT '{}',
				started_at timestamptz(3) NOT NULL,
				last_active_at timestamptz(3) NOT NULL,
				sequence_number bigint GENERATED ALWAYS AS IDENTITY
			);
			CREATE INDEX ON journey_runs (user_id, sequence_number);
			CREATE INDEX journey_runs_played ON journey_runs (user_id, started_at) WHERE picks <> '{}';

			-- Library entries as ranking and training read them. A favourite, a like or a watch implies a rating.
			CREATE VIEW taste_signals AS
				SELECT user_id, title_id, not_interested, watched OR rating IS NOT NULL AS is_seen,
					coalesce(rating, CASE
						WHEN not_interested THEN NULL WHEN favourite THEN 5 WHEN liked THEN 4.5 WHEN watched THEN 3::real
					END) AS rating,
					coalesce(rated_at, greatest(watched_at, liked_at)) AS occurred_at
				FROM library_entries;
			-- Covers the view, newest first, so that reading a large library does not visit its scattered rows.
			CREATE INDEX library_entries_history ON library_entries
				(user_id, coalesce(rated_at, greatest(watched_at, liked_at)) DESC NULLS LAST, title_id DESC)
				INCLUDE (rated_at, watched_at, liked_at, rating, watched, liked, favourite, not_interested);

			-- At most one row, which each training replaces.
			CREATE TABLE taste_models (
				id boolean PRIMARY KEY DEFAULT true CHECK (id),
				version uuid NOT NULL,
				trained_at timestamptz(3) NOT NULL,
				data bytea NOT NULL
			);
			-- Uncompressed storage lets substring() read one slice without the bytes before it.
			ALTER TABLE taste_models ALTER data SET STORAGE EXTERNAL;
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			DROP TABLE taste_models, journey_runs, journey_quotas;
			DROP INDEX library_entries_history;
			DROP VIEW taste_signals;
		`)
	}
}
