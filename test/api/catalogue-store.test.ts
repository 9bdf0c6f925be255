import { expect, test } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const catalogue = server.app.get(CatalogueStore)

const renameTitle = (queryable, title, name) =>
	queryable.query('UPDATE titles SET title_en = $2 WHERE id = $1', [title.id, name])

test('a write becomes visible on another server without a request', async () => {
	const secondCatalogue = (await server.startInstance()).app.get(CatalogueStore)
	const title = await server.fixtures.createTitle({ titleEn: 'Theeb' })
	await expect.poll(() => secondCatalogue.findTitle(title.id)?.titleEn).toBe('Theeb')
})

test('a transaction that commits after a later one is not missed', async () => {
	const [firstTitle, secondTitle] = [await server.fixtures.createTitle(), await server.fixtures.createTitle()]
	await server.dataSource.transaction(async manager => {
		await renameTitle(manager, firstTitle, 'Committed last')
		await renameTitle(server.dataSource, secondTitle, 'Committed first')
		await catalogue.applyChanges()
	})
	await catalogue.applyChanges()
	expect(catalogue.findTitle(firstTitle.id).titleEn).toBe('Committed last')
})

test('deleting a critic removes their score from the app rating', async () => {
	const title = await server.fixtures.createTitle()
	const critic = await server.fixtures.createCritic()
	await server.fixtures.createReview({ titleId: title.id, criticId: critic.id })
	await server.dataSource.query('DELETE FROM critics WHERE id = $1', [critic.id])
	await catalogue.applyChanges()
	expect(catalogue.findTitle(title.id).appRating).toBeNull()
})
