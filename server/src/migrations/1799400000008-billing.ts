import type { MigrationInterface, QueryRunner } from 'typeorm'

export class Billing1799400000008 implements MigrationInterface {
	async up(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query(`
			CREATE TABLE subscriptions (
				store text CHECK (store IN ('apple', 'google')),
				reference text,
				user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
				plan_id text NOT NULL,
				renewal_plan_id text,
				state text NOT NULL CHECK (state IN ('active', 'grace', 'suspended', 'ended', 'replaced')),
				expires_at timestamptz(3) NOT NULL,
				check_number bigint NOT NULL,
				next_check_at timestamptz(3),
				PRIMARY KEY (store, reference)
			);
			CREATE SEQUENCE subscription_check_numbers OWNED BY subscriptions.check_number;
			CREATE INDEX ON subscriptions (user_id);
			CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;
			CREATE INDEX users_tier_expiry ON users (tier_expires_at) WHERE tier_expires_at IS NOT NULL;

			CREATE TABLE apple_identities (
				subject text PRIMARY KEY,
				user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
				encrypted_refresh_token text NOT NULL
			);
			CREATE INDEX ON apple_identities (user_id);

			CREATE TABLE apple_nonces (
				nonce_hash text PRIMARY KEY,
				expires_at timestamptz(3) NOT NULL
			);
		`)
	}

	async down(queryRunner: QueryRunner): Promise<void> {
		await queryRunner.query('DROP TABLE apple_nonces, apple_identities, subscriptions; DROP INDEX users_tier_expiry')
	}
}
