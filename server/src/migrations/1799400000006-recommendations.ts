import type { MigrationInterface } from 'typeorm'

export class Recommendations1799400000006 implements MigrationInterface {
	async up(): Promise<void> {}

	async down(): Promise<void> {}
}
