import { beforeEach, expect, test } from 'vitest'
import { createEditor, createFileBody } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const editor = await createEditor(server)

let survivor, duplicate
beforeEach(async () => {
	survivor = await fixtures.createTitle({ titleEn: 'Cairo Station', year: 1958 })
	duplicate = await fixtures.createTitle({ titleAr: 'باب الحديد', titleEn: 'The Iron Gate', year: 1959, runtime: 77 })
})

const mergeTitles = (survivorId = survivor.id, duplicateId = duplicate.id) =>
	editor.post('duplicates/merge', { survivorId, duplicateId })

test("keeps every user's entries", async () => {
	const [firstViewer, secondViewer] = [await server.createClient(), await server.createClient()]
	const editedAt = new Date()
	await firstViewer.put(`/library/${duplicate.id}`, { onWatchlist: true, editedAt })
	await secondViewer.put(`/library/${duplicate.id}`, { rating: 4.5, editedAt })
	await secondViewer.put(`/library/${survivor.id}`, { liked: true, editedAt })
	await mergeTitles()
	expect((await firstViewer.get('/library')).body.items).toMatchObject([{ titleId: survivor.id, onWatchlist: true }])
	expect((await secondViewer.get('/library')).body.items).toMatchObject([
		{ titleId: survivor.id, rating: 4.5, liked: true }
	])
})

test("fills the survivor's empty fields and keeps other names as aliases", async () => {
	await mergeTitles()
	expect(await editor.getRecord('titles', survivor.id)).toMatchObject({
		titleAr: 'باب الحديد',
		titleEn: 'Cairo Station',
		aliases: ['The Iron Gate'],
		year: 1958,
		runtime: 77
	})
})

test('moves reviews and Expert scores into the app rating', async () => {
	const expert = await fixtures.createUser({ tier: 'expert', expertVerified: true })
	await fixtures.createCritic({ userId: expert.id })
	await fixtures.insertRow('expert_scores', { userId: expert.id, titleId: duplicate.id, score: 6 })
	await fixtures.createReview({ criticId: (await fixtures.createCritic()).id, titleId: duplicate.id, score: 9 })
	await mergeTitles()
	expect((await editor.getRecord('titles', survivor.id)).appRating).toBe(8)
})

test("keeps a critic's published review over their draft, and audits the draft", async () => {
	const { id: criticId } = await fixtures.createCritic()
	const draft = await fixtures.createReview({ criticId, titleId: survivor.id, status: 'draft', oneLinerEn: 'Draft.' })
	const published = await fixtures.createReview({ criticId, titleId: duplicate.id, publishedAt: '2020-01-01' })
	await mergeTitles()
	expect(await editor.listRecords('reviews', { criticId })).toMatchObject([{ id: published.id, titleId: survivor.id }])
	const [entry] = await editor.listRecords('audit-entries', { resource: 'reviews', recordId: draft.id })
	expect(entry.changes).toContainEqual({ field: 'oneLinerEn', before: 'Draft.', after: null })
})

test('moves offers and keeps the earlier arrival on a shared service', async () => {
	await fixtures.createOffer({ titleId: survivor.id, addedAt: '2026-05-01' })
	await fixtures.createOffer({ titleId: duplicate.id, addedAt: '2025-01-01' })
	await fixtures.createOffer({ titleId: duplicate.id, country: 'EG' })
	await mergeTitles()
	expect(await editor.listRecords('offers', { titleId: survivor.id })).toMatchObject([
		{ country: 'EG' },
		{ country: 'SA', addedAt: '2025-01-01' }
	])
})

test('moves showtimes', async () => {
	const showtime = await fixtures.createShowtime({ titleId: duplicate.id })
	await mergeTitles()
	expect(await editor.listRecords('showtimes', { titleId: survivor.id })).toMatchObject([{ id: showtime.id }])
})

test("a later import of the duplicate's external id does not bring it back", async () => {
	await mergeTitles()
	const file = `externalId,type,titleEn\n${duplicate.externalId},movie,The Iron Gate`
	const { body: report } = await editor.post('imports?kind=titles&mode=apply', createFileBody(file))
	expect(report.newCount).toBe(0)
	expect(await editor.getRecord('titles', duplicate.id)).toMatchObject({ mergedIntoId: survivor.id })
})

test('a review saved for the duplicate after the merge belongs to the survivor', async () => {
	await mergeTitles()
	const input = { criticId: (await fixtures.createCritic()).id, titleId: duplicate.id, score: 7, oneLinerEn: 'Late.' }
	expect((await editor.createRecord('reviews', input)).titleId).toBe(survivor.id)
})

test('a second merge redirects the first duplicate to the final survivor', async () => {
	const finalSurvivor = await fixtures.createTitle()
	await mergeTitles()
	await mergeTitles(finalSurvivor.id, survivor.id)
	expect((await editor.getRecord('titles', duplicate.id)).mergedIntoId).toBe(finalSurvivor.id)
})

test('only one of two opposite merges succeeds', async () => {
	const responses = await Promise.all([mergeTitles(), mergeTitles(duplicate.id, survivor.id)])
	expect(responses.map(response => response.status).sort()).toEqual([204, 409])
})

test('a merged title cannot be restored', async () => {
	await mergeTitles()
	const { id, version } = await editor.getRecord('titles', duplicate.id)
	expect((await editor.post(`titles/${id}/restore?version=${version}`)).body.code).toBe('title_merged')
})

test('a title cannot be merged into itself', async () => {
	expect((await mergeTitles(survivor.id, survivor.id)).status).toBe(422)
})
