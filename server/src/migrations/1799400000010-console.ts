import type { MigrationInterface } from 'typeorm'

export class Console1799400000010 implements MigrationInterface {
	async up(): Promise<void> {}

	async down(): Promise<void> {}
}
