import type { MigrationInterface, QueryRunner } from 'typeorm'

export class Library1799400000004 implements MigrationInterface {
	async up(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			CREATE TABLE library_entries (
				user_id uuid REFERENCES users ON DELETE CASCADE,
				title_id bigint REFERENCES titles,
				watched boolean NOT NULL DEFAULT false,
				watched_at timestamptz(3),
				rating real CHECK (rating BETWEEN 0.5 AND 5 AND rating * 2 = round(rating * 2)),
				rated_at timestamptz(3),
				liked boolean NOT NULL DEFAULT false,
				liked_at timestamptz(3),
				on_watchlist boolean NOT NULL DEFAULT false,
				watchlisted_at timestamptz(3),
				favourite boolean NOT NULL DEFAULT false,
				not_interested boolean NOT NULL DEFAULT false,
				source text NOT NULL DEFAULT 'app' CHECK (source IN ('app', 'letterboxd')),
				edit_times jsonb NOT NULL DEFAULT '{}',
				version bigint NOT NULL,
				PRIMARY KEY (user_id, title_id)
			);
			CREATE INDEX ON library_entries (title_id);
			CREATE INDEX library_entries_sync ON library_entries (user_id, version, title_id);

			-- The lock on the user's row makes versions commit in ascending order. The rows of one statement share a
			-- version and the user's row is updated once per statement, which keeps bulk writes linear.
			CREATE FUNCTION assign_entry_version() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				NEW.version := 1 + coalesce((SELECT library_version FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE), 0);
				RETURN NEW;
			END $$;
			CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON library_entries
				FOR EACH ROW EXECUTE FUNCTION assign_entry_version();

			CREATE FUNCTION advance_library_version() RETURNS trigger LANGUAGE plpgsql AS $$
			DECLARE
				written record;
			BEGIN
				FOR written IN SELECT user_id, max(version) AS version FROM new_rows GROUP BY user_id LOOP
					UPDATE users SET library_version = written.version WHERE id = written.user_id;
				END LOOP;
				RETURN NULL;
			END $$;
			CREATE TRIGGER advance_version_on_insert AFTER INSERT ON library_entries REFERENCING NEW TABLE AS new_rows
				EXECUTE FUNCTION advance_library_version();
			CREATE TRIGGER advance_version_on_update AFTER UPDATE ON library_entries REFERENCING NEW TABLE AS new_rows
				EXECUTE FUNCTION advance_library_version();

			-- The transactions that changed each title. Unlike catalogue_changes, the latest row of a title never expires.
			-- Rows are appended instead of updated so that catalogue writers do not block one another.
			CREATE TABLE title_revisions (title_id bigint NOT NULL, transaction_id xid8 NOT NULL);
			CREATE INDEX ON title_revisions (title_id, transaction_id);
			CREATE INDEX ON title_revisions (transaction_id);

			CREATE FUNCTION log_title_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				INSERT INTO title_revisions SELECT unnest(NEW.title_ids), NEW.transaction_id;
				RETURN NULL;
			END $$;
			CREATE TRIGGER log_revisions AFTER INSERT ON catalogue_changes
				FOR EACH ROW EXECUTE FUNCTION log_title_revisions();
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			DROP FUNCTION log_title_revisions, advance_library_version, assign_entry_version CASCADE;
			DROP TABLE title_revisions, library_entries;
		`)
	}
}
