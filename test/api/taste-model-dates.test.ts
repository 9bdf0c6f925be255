import { expect, test } from 'vitest'
import { deserializeModel } from '../../server/src/recommendations/model/model-format.ts'
import { TasteModelService } from '../../server/src/recommendations/model/taste-model.service.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server

test('a rating dated in the future counts toward the current trend period', async () => {
	server.clock.setTime('2026-03-01T12:00:00Z')
	const user = await fixtures.createUser()
	for (const ratedAt of [server.clock.now(), new Date('2204-01-01')]) {
		const title = await fixtures.createTitle()
		await fixtures.createLibraryEntry({ userId: user.id, titleId: title.id, rating: 5, ratedAt })
	}

	await server.app.get(TasteModelService).trainModel()

	const [{ data }] = await server.dataSource.query('SELECT data FROM taste_models')
	expect(deserializeModel(data).trends.periodCount).toBe(1)
})
