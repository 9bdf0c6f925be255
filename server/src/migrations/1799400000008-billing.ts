import type { MigrationInterface } from 'typeorm'

export class Billing1799400000008 implements MigrationInterface {
	async up(): Promise<void> {}

	async down(): Promise<void> {}
}
