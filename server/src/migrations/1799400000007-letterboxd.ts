import type { MigrationInterface } from 'typeorm'

export class Letterboxd1799400000007 implements MigrationInterface {
	async up(): Promise<void> {}

	async down(): Promise<void> {}
}
