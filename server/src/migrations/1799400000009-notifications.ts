import type { MigrationInterface } from 'typeorm'

export class Notifications1799400000009 implements MigrationInterface {
	async up(): Promise<void> {}

	async down(): Promise<void> {}
}
