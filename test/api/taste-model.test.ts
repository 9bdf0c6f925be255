import { expect, test } from 'vitest'
import { TasteModelService } from '../../server/src/recommendations/model/taste-model.service.ts'
import { createStreamingTitles } from '../support/journeys.ts'
import { createHttpClient, startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server

/** Creates three alike titles and a user who loved the first. Only a trained model can put the last one on top. */
async function createScenario(country) {
	const [lovedId, , relatedId] = await createStreamingTitles(fixtures, 3, {}, { country })
	const client = await server.createClient({ country })
	await fixtures.createLibraryEntry({ userId: client.user.id, titleId: lovedId, watched: true, rating: 5 })
	const getTopTitleId = async serverUrl =>
		(await createHttpClient(serverUrl, client.sessionToken).get('/recommendations')).body.forYou[0].id
	return { lovedId, relatedId, getTopTitleId }
}

test('a server that starts without a model trains one from the critics’ scores', async () => {
	const { lovedId, relatedId, getTopTitleId } = await createScenario('SA')
	const critic = await fixtures.createCritic()
	for (const titleId of [lovedId, relatedId]) await fixtures.createReview({ criticId: critic.id, titleId, score: 8 })
	const [acclaimedId] = await createStreamingTitles(fixtures, 1)
	await fixtures.createReview({ criticId: (await fixtures.createCritic()).id, titleId: acclaimedId, score: 10 })
	expect(await getTopTitleId(server.url)).toBe(acclaimedId)

	const secondServer = await server.startInstance()
	await expect.poll(() => server.dataSource.query('SELECT FROM taste_models'), { timeout: 60_000 }).toHaveLength(1)
	await secondServer.app.get(TasteModelService).synchronizeModel()

	expect(await getTopTitleId(secondServer.url)).toBe(relatedId)
})

test('a model trained by one server is served by another', async () => {
	const { lovedId, relatedId, getTopTitleId } = await createScenario('JO')
	const otherUser = await fixtures.createUser()
	for (const titleId of [lovedId, relatedId])
		await fixtures.createLibraryEntry({ userId: otherUser.id, titleId, rating: 5 })
	expect(await getTopTitleId(server.url)).not.toBe(relatedId)

	const secondServer = await server.startInstance()
	await secondServer.app.get(TasteModelService).trainModel()
	await server.app.get(TasteModelService).synchronizeModel()

	expect(await getTopTitleId(server.url)).toBe(relatedId)
})
