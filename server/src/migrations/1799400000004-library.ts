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
				liked boolean NOT NULL DEFAULT false,
				on_watchlist boolean NOT NULL DEFAULT false,
				favourite boolean NOT NULL DEFAULT false,
				not_interested boolean NOT NULL DEFAULT false,
				source text NOT NULL DEFAULT 'app' CHECK (source IN ('app', 'letterboxd')),
				PRIMARY KEY (user_id, title_id)
			);
			CREATE INDEX ON library_entries (title_id);
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query('DROP TABLE library_entries')
	}
}
