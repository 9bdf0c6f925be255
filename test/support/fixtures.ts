import { randomUUID } from 'node:crypto'
import { snakeCase } from 'es-toolkit/string'
import { DataSource } from 'typeorm'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'

/** Row factories. Each takes camelCase column overrides and resolves once the running server sees the row. */
export function createFixtures(app) {
	async function insertRow(table, values) {
		const columns = Object.keys(values).map(name => `"${snakeCase(name)}"`)
		const placeholders = columns.map((_name, index) => `$${index + 1}`)
		const [row] = await app
			.get(DataSource)
			.query(`INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING *`, Object.values(values))
		await app.get(CatalogueStore).applyChanges()
		return { id: row.id, ...values }
	}

	return {
		insertRow,
		createUser: values =>
			insertRow('users', { email: `${randomUUID()}@example.com`, language: 'en', country: 'SA', ...values }),
		createTitle: values =>
			insertRow('titles', { externalId: randomUUID(), type: 'movie', titleEn: 'Test Film', year: 2000, ...values }),
		createCritic: values => insertRow('critics', { nameEn: 'Test Critic', ...values }),
		createReview: values => insertRow('reviews', { score: 8, oneLinerEn: 'Worth the evening.', ...values }),
		createOffer: values =>
			insertRow('offers', {
				country: 'SA',
				serviceId: 'netflix',
				serviceName: 'Netflix',
				deepLink: `nflx://title/${values.titleId}`,
				webUrl: `https://netflix.example/title/${values.titleId}`,
				...values
			}),
		createShowtime: values =>
			insertRow('showtimes', { country: 'SA', city: 'Riyadh', cinemaName: 'Test Cinema', status: 'now', ...values }),
		createFollow: values => insertRow('follows', values),
		createLibraryEntry: values => insertRow('library_entries', values)
	}
}
