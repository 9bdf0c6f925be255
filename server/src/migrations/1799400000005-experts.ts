import type { MigrationInterface, QueryRunner } from 'typeorm'

export class Experts1799400000005 implements MigrationInterface {
	async up(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			CREATE TABLE expert_scores (
				-- The feed merges reviews and Expert scores, so their ids come from one sequence.
				id bigint PRIMARY KEY DEFAULT nextval('reviews_id_seq'),
				user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
				title_id bigint NOT NULL REFERENCES titles,
				score real NOT NULL CHECK (score BETWEEN 0 AND 10 AND score * 2 = round(score * 2)),
				comment text NOT NULL DEFAULT '' CHECK (char_length(comment) <= 500),
				pinned boolean NOT NULL DEFAULT false,
				is_hidden boolean NOT NULL DEFAULT false,
				created_at timestamptz(3) NOT NULL DEFAULT now(),
				UNIQUE (title_id, user_id)
			);
			CREATE INDEX ON expert_scores (user_id, created_at, id);
			CALL track_title_changes('expert_scores', 'title_id');

			CREATE TABLE verification_requests (
				user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
				message text NOT NULL,
				link_url web_url,
				created_at timestamptz(3) NOT NULL,
				decided_at timestamptz(3)
			);

			CREATE TABLE comment_reports (
				expert_score_id bigint REFERENCES expert_scores ON DELETE CASCADE,
				reporter_id uuid REFERENCES users ON DELETE CASCADE,
				reason text NOT NULL CHECK (reason IN ('offensive', 'spoiler', 'spam', 'other')),
				comment text NOT NULL,
				created_at timestamptz(3) NOT NULL,
				is_open boolean NOT NULL DEFAULT true,
				PRIMARY KEY (expert_score_id, reporter_id)
			);
			CREATE INDEX ON comment_reports (reporter_id);

			CREATE TABLE expert_blocks (
				user_id uuid REFERENCES users ON DELETE CASCADE,
				critic_id bigint REFERENCES critics ON DELETE CASCADE,
				PRIMARY KEY (user_id, critic_id)
			);
			CREATE INDEX ON expert_blocks (critic_id);

			-- Every score that counts toward the app rating, with its weight.
			CREATE VIEW title_scores AS
				SELECT title_id, critic_id, score, 1.0 AS weight, published_at FROM reviews WHERE status = 'published'
				UNION ALL
				SELECT title_id, critic_id, score, 0.5, created_at FROM expert_scores JOIN verified_experts USING (user_id);

			CREATE FUNCTION log_expert_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				INSERT INTO catalogue_changes (title_ids)
				VALUES (NULL), (ARRAY(SELECT title_id FROM expert_scores WHERE user_id = NEW.id));
				RETURN NULL;
			END $$;
			CREATE TRIGGER log_expert_status_change AFTER UPDATE OF tier, expert_verified ON users FOR EACH ROW
				WHEN ((OLD.tier = 'expert' AND OLD.expert_verified) <> (NEW.tier = 'expert' AND NEW.expert_verified))
				EXECUTE FUNCTION log_expert_status_change();

			CREATE FUNCTION rename_expert_profile() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				UPDATE critics SET name_ar = NEW.display_name, name_en = NEW.display_name WHERE user_id = NEW.id;
				RETURN NULL;
			END $$;
			CREATE TRIGGER rename_expert_profile AFTER UPDATE OF display_name ON users FOR EACH ROW
				WHEN (NEW.display_name NOT IN ('', OLD.display_name)) EXECUTE FUNCTION rename_expert_profile();
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			DROP FUNCTION rename_expert_profile, log_expert_status_change CASCADE;
			DROP VIEW title_scores;
			DROP TABLE expert_blocks, comment_reports, verification_requests, expert_scores;
		`)
	}
}
