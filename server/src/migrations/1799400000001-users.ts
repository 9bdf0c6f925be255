import type { MigrationInterface, QueryRunner } from 'typeorm'

export class Users1799400000001 implements MigrationInterface {
	async up(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			CREATE DOMAIN country_code AS text CHECK (VALUE IN ('EG', 'SA', 'AE', 'QA', 'BH', 'KW', 'JO', 'LB', 'OM'));

			CREATE TABLE users (
				id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
				email text UNIQUE CHECK (email = lower(email)),
				phone text UNIQUE CHECK (phone ~ '^[+][0-9]{8,15}$'),
				display_name text NOT NULL DEFAULT '',
				language text NOT NULL DEFAULT 'ar' CHECK (language IN ('ar', 'en')),
				country country_code NOT NULL DEFAULT 'EG',
				tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'pro', 'expert')),
				tier_expires_at timestamptz(3),
				expert_verified boolean NOT NULL DEFAULT false,
				is_editor boolean NOT NULL DEFAULT false,
				service_ids text[] NOT NULL DEFAULT '{}',
				library_version bigint NOT NULL DEFAULT 0,
				created_at timestamptz(3) NOT NULL DEFAULT now()
			);

			CREATE TABLE sessions (
				id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
				user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
				session_token_hash text NOT NULL UNIQUE,
				session_expires_at timestamptz(3) NOT NULL,
				refresh_token_hash text NOT NULL UNIQUE,
				previous_refresh_token_hash text UNIQUE,
				refresh_expires_at timestamptz(3) NOT NULL
			);
			CREATE INDEX ON sessions (user_id);

			CREATE TABLE sign_in_codes (
				address_hash text PRIMARY KEY,
				code_hash text NOT NULL,
				attempt_count integer NOT NULL CHECK (attempt_count >= 0),
				expires_at timestamptz(3) NOT NULL
			);

			CREATE TABLE rate_limits (
				key text PRIMARY KEY,
				count integer NOT NULL CHECK (count > 0),
				expires_at timestamptz(3) NOT NULL
			);
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query('DROP TABLE rate_limits, sign_in_codes, sessions, users; DROP DOMAIN country_code')
	}
}
