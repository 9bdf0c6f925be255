import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { createEditor } from '../support/console-api.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const editor = await createEditor(server)
const viewer = await server.createClient()

/** Creates an Expert with a profile and one score of 9. */
async function createScoringExpert(userValues = {}) {
	const user = await fixtures.createUser({ tier: 'expert', ...userValues })
	const { id: titleId } = await fixtures.createTitle()
	await fixtures.createCritic({ userId: user.id })
	const score = await fixtures.insertRow('expert_scores', { userId: user.id, titleId, score: 9, comment: randomUUID() })
	return { user, score }
}

const getTitleDetail = async titleId => (await viewer.get(`/titles/${titleId}`)).body

describe('verification', () => {
	const requestVerification = userId =>
		fixtures.insertRow('verification_requests', { userId, message: 'I run a film club.', createdAt: new Date() })

	test('waiting requests are listed first', async () => {
		await createScoringExpert({ expertVerified: true })
		const { user } = await createScoringExpert()
		await requestVerification(user.id)
		expect((await editor.listRecords('experts'))[0]).toMatchObject({
			id: user.id,
			status: 'pending',
			message: 'I run a film club.',
			scoreCount: 1
		})
	})

	test('the app rating follows a grant and a revocation at once', async () => {
		const { user, score } = await createScoringExpert()
		await editor.put(`experts/${user.id}`, { isVerified: true })
		expect((await getTitleDetail(score.titleId)).appRating).toBe(9)
		await editor.put(`experts/${user.id}`, { isVerified: false })
		expect((await getTitleDetail(score.titleId)).appRating).toBeNull()
	})

	test('a declined request stops waiting', async () => {
		const { user } = await createScoringExpert()
		await requestVerification(user.id)
		await editor.put(`experts/${user.id}`, { isVerified: false })
		expect(await editor.listRecords('experts', { q: user.email })).toMatchObject([{ status: 'declined' }])
	})

	test("the audit entry is deleted with the Expert's account", async () => {
		const { user } = await createScoringExpert()
		await editor.put(`experts/${user.id}`, { isVerified: true })
		expect(await editor.listRecords('audit-entries', { recordId: user.id })).toMatchObject([{ action: 'grant' }])
		await server.dataSource.query('DELETE FROM users WHERE id = $1', [user.id])
		expect(await editor.listRecords('audit-entries', { recordId: user.id })).toEqual([])
	})
})

describe('comments', () => {
	async function createReportedScore() {
		const { score } = await createScoringExpert({ expertVerified: true })
		const { id: reporterId } = await fixtures.createUser()
		await fixtures.insertRow('comment_reports', {
			expertScoreId: score.id,
			reporterId,
			reason: 'spam',
			comment: score.comment,
			createdAt: new Date()
		})
		return score
	}

	test('a reported comment is listed first, with its reports', async () => {
		const score = await createReportedScore()
		await createScoringExpert()
		expect((await editor.listRecords('comments'))[0]).toMatchObject({
			id: score.id,
			status: 'reported',
			reports: [{ reason: 'spam', count: 1 }]
		})
	})

	test.for([
		{ isHidden: true, status: 'hidden' },
		{ isHidden: false, status: 'visible' }
	])('the decision isHidden=$isHidden closes the reports and makes it $status', async ({ isHidden, status }) => {
		const score = await createReportedScore()
		await editor.put(`comments/${score.id}`, { isHidden })
		expect(await editor.listRecords('comments', { q: score.comment })).toMatchObject([{ status, reports: [] }])
	})
})

describe('themed nights', () => {
	async function createNightInput(values = {}) {
		const { id } = await fixtures.createTitle()
		return {
			nameAr: 'سهرة',
			nameEn: '',
			messageAr: '',
			messageEn: '',
			titleIds: [id],
			countries: ['EG'],
			sendAt: '2099-01-01T18:00:00.000Z',
			...values
		}
	}

	test('a night is stored as unsent', async () => {
		const input = await createNightInput()
		expect(await editor.createRecord('themed-nights', input)).toMatchObject({ ...input, sentCountries: [] })
	})

	test.for([{ sendAt: '2020-01-01T18:00:00Z' }, { titleIds: ['999999'] }, { countries: [] }])(
		'%o is refused',
		async values => {
			expect((await editor.post('themed-nights', await createNightInput(values))).status).toBe(422)
		}
	)

	test('a sent night cannot be changed', async () => {
		const { id } = await fixtures.insertRow('themed_nights', await createNightInput({ sentCountries: ['EG'] }))
		const { body } = await editor.updateRecord('themed-nights', await editor.getRecord('themed-nights', id), {
			nameEn: 'Late'
		})
		expect(body.code).toBe('already_sent')
	})
})
