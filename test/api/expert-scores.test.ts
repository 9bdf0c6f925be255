import { countCharacters, titleDetailSchema } from '@sahra/contract'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { createExpertFixtures } from '../support/experts.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createExpert, createReviewedTitle, setVerified } = createExpertFixtures(server)
const viewer = await server.createClient()

const getTitle = async (title, client = viewer) => (await client.get(`/titles/${title.id}`)).body
const submitScore = (client, title, values = {}) =>
	client.post('/expert-scores', { titleId: title.id, score: 9, ...values })

/** One critic's 6 and one verified Expert's 9 blend to (6 + 0.5 x 9) / 1.5 = 7. */
async function createBlendedTitle() {
	const title = await createReviewedTitle(6)
	const expert = await createExpert({ expertVerified: true })
	const { body: score } = await submitScore(expert, title, { comment: 'A landmark.' })
	return { title, expert, score }
}

describe('app rating', () => {
	test('weighs a verified score at half of a critic’s', async () => {
		const { title } = await createBlendedTitle()
		expect(await getTitle(title)).toMatchObject({ appRating: 7, ratingCount: 2 })
	})

	test('excludes an unverified score until verification', async () => {
		const title = await createReviewedTitle(6)
		const expert = await createExpert()
		await submitScore(expert, title)
		expect((await getTitle(title)).appRating).toBe(6)
		await setVerified(expert, true)
		expect((await getTitle(title)).appRating).toBe(7)
	})

	test('drops the score when verification is revoked', async () => {
		const { title, expert } = await createBlendedTitle()
		await setVerified(expert, false)
		expect((await getTitle(title)).appRating).toBe(6)
	})

	test('drops the score when the subscription expires', async () => {
		const { title, expert } = await createBlendedTitle()
		await server.dataSource.query(`UPDATE users SET tier_expires_at = '2020-01-01' WHERE id = $1`, [expert.user.id])
		await server.app.get(JobsService).enqueueJob('check-subscriptions')
		await expect.poll(async () => (await getTitle(title)).appRating, { timeout: 20_000 }).toBe(6)
	})

	test('drops a deleted score', async () => {
		const { title, expert, score } = await createBlendedTitle()
		await expert.delete(`/expert-scores/${score.id}`)
		expect((await getTitle(title)).appRating).toBe(6)
	})

	test('counts concurrent submissions by one Expert once', async () => {
		const { title, expert } = await createBlendedTitle()
		await Promise.all([submitScore(expert, title, { score: 0 }), submitScore(expert, title, { score: 0 })])
		expect(await getTitle(title)).toMatchObject({ appRating: 4, ratingCount: 2 })
	})
})

describe('POST /expert-scores', async () => {
	const title = await server.fixtures.createTitle()
	const expert = await createExpert()

	test.for(['free', 'pro'])('refuses the %s tier', async tier => {
		const response = await submitScore(await server.createClient({ tier }), title)
		expect(response).toMatchObject({ status: 403, body: { code: 'tier_required' } })
	})

	test.for([-0.5, 10.5, 7.3, 7.500000000000001, '9', null])('refuses the score %j', async score => {
		expect((await submitScore(expert, title, { score })).status).toBe(422)
	})

	test.for(['a', 'س', '🎬'])('accepts 500 and refuses 501 times "%s"', async character => {
		expect((await submitScore(expert, title, { comment: character.repeat(500) })).status).toBe(200)
		expect((await submitScore(expert, title, { comment: character.repeat(501) })).status).toBe(422)
	})

	test('stores a comment whose char_length equals countCharacters', async () => {
		const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 40 }), async text => {
			const comment = ` ${text}\n`
			const { body } = await submitScore(expert, title, { comment })
			const [row] = await server.dataSource.query('SELECT char_length(comment) FROM expert_scores WHERE id = $1', [
				body.id
			])
			expect(row.char_length).toBe(countCharacters(comment))
		})
		await fc.assert(property, { seed: 6, numRuns: 25 })
	})

	test('answers 404 for an unknown title', async () => {
		expect((await submitScore(expert, { id: '999999' })).status).toBe(404)
	})

	test('requires a public name', async () => {
		const response = await submitScore(await server.createClient({ tier: 'expert' }), title)
		expect(response).toMatchObject({ status: 422, body: { code: 'display_name_required' } })
	})

	test('creates the profile from the name sent with the first score', async () => {
		const newExpert = await server.createClient({ tier: 'expert' })
		await submitScore(newExpert, title, { displayName: 'ليلى' })
		const [ownScore] = (await getTitle(title, newExpert)).expertScores
		expect(ownScore.critic).toMatchObject({ nameAr: 'ليلى', isExpertUser: true, isVerifiedExpert: false })
	})
})

describe('Title Detail', () => {
	test('lists an Expert’s comment apart from the reviews', async () => {
		const { title } = await createBlendedTitle()
		const detail = titleDetailSchema.parse(await getTitle(title))
		expect(detail.reviews).toMatchObject([{ score: 6, expertScore: null }])
		expect(detail.expertScores).toMatchObject([{ score: 9, expertScore: { comment: 'A landmark.', isOwn: false } }])
	})

	test('does not reveal the Expert’s account', async () => {
		const { title, expert } = await createBlendedTitle()
		const text = JSON.stringify(await getTitle(title))
		expect(text).not.toContain(expert.user.id)
		expect(text).not.toContain(expert.user.email)
	})

	test('shows a former Expert’s score only to its author', async () => {
		const { title, expert } = await createBlendedTitle()
		await server.dataSource.query(`UPDATE users SET tier = 'free' WHERE id = $1`, [expert.user.id])
		expect((await getTitle(title)).expertScores).toEqual([])
		expect((await getTitle(title, expert)).expertScores).toHaveLength(1)
	})
})

describe('pinning', () => {
	test('moves the comment above newer ones', async () => {
		const { title, expert, score } = await createBlendedTitle()
		await submitScore(await createExpert({ expertVerified: true }), title, { comment: 'Newer.' })
		await expert.put(`/expert-scores/${score.id}/pin`)
		expect((await getTitle(title)).expertScores[0]).toMatchObject({ id: score.id, expertScore: { pinned: true } })
	})

	test('tells an unverified Expert that verification is missing, not the tier', async () => {
		const expert = await createExpert()
		const { body: score } = await submitScore(expert, await server.fixtures.createTitle())
		const response = await expert.put(`/expert-scores/${score.id}/pin`)
		expect(response).toMatchObject({ status: 403, body: { code: 'verification_required' } })
	})

	test('ends when verification is revoked', async () => {
		const { title, expert, score } = await createBlendedTitle()
		await expert.put(`/expert-scores/${score.id}/pin`)
		await setVerified(expert, false)
		expect((await getTitle(title)).expertScores[0].expertScore.pinned).toBe(false)
	})
})

test.for([
	['put', '/pin'],
	['delete', '/pin'],
	['delete', '']
])('%s /expert-scores/:id%s answers 404 for another Expert’s score', async ([method, suffix]) => {
	const { score } = await createBlendedTitle()
	const otherExpert = await createExpert({ expertVerified: true })
	expect((await otherExpert[method](`/expert-scores/${score.id}${suffix}`)).status).toBe(404)
})
