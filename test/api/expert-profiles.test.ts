import { describe, expect, test } from 'vitest'
import { createExpertFixtures } from '../support/experts.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createExpert, setHidden, setVerified } = createExpertFixtures(server)

const COMMENT = 'The ending is a dream.'
const REQUEST = { message: 'Ten years of reviews.', linkUrl: 'https://blog.example/reviews' }

/** Creates an Expert's comment and a viewer who follows its author. */
async function createFollowedComment() {
	const title = await server.fixtures.createTitle()
	const expert = await createExpert({ expertVerified: true })
	const { body: score } = await expert.post('/expert-scores', { titleId: title.id, score: 8, comment: COMMENT })
	const viewer = await server.createClient()
	await viewer.put(`/follows/${expert.criticId}`)
	return { title, expert, score, viewer }
}

/** Lists the comment texts that the viewer gets on Title Detail, on the profile and in the followed feed. */
async function listVisibleComments({ title, expert, viewer }) {
	const detail = await viewer.get(`/titles/${title.id}`)
	const profile = await viewer.get(`/critics/${expert.criticId}`)
	const feed = await viewer.get('/feed?followed=true')
	return [...detail.body.expertScores, ...profile.body.items, ...feed.body.items].map(item => item.expertScore.comment)
}

describe('profile', () => {
	test('publishes the name and bio', async () => {
		const expert = await createExpert()
		await expert.put('/expert-profile', { displayName: 'Laila', bio: 'Festival programmer' })
		const { body } = await expert.get(`/critics/${expert.criticId}`)
		expect(body.critic).toMatchObject({ nameEn: 'Laila', bioEn: 'Festival programmer', isExpertUser: true })
	})

	test('follows a name changed with PUT /me', async () => {
		const expert = await createExpert()
		await expert.put('/me', { displayName: 'Renamed' })
		await expect
			.poll(async () => (await expert.get(`/critics/${expert.criticId}`)).body.critic.nameAr, { timeout: 10_000 })
			.toBe('Renamed')
	})

	test('shows a comment on the title, the profile and the followed feed', async () => {
		expect(await listVisibleComments(await createFollowedComment())).toEqual([COMMENT, COMMENT, COMMENT])
	})

	test('keeps Expert scores out of the feed of all critics', async () => {
		const { viewer, score } = await createFollowedComment()
		expect((await viewer.get('/feed')).body.items.map(item => item.id)).not.toContain(score.id)
	})

	test('pages through reviews and scores of one instant without gaps or repeats', async () => {
		const [expert, critic, viewer] = await Promise.all([
			createExpert(),
			server.fixtures.createCritic(),
			server.createClient()
		])
		await viewer.put(`/follows/${expert.criticId}`)
		await viewer.put(`/follows/${critic.id}`)
		const instant = new Date('2025-01-01T00:00:00Z')
		const expectedIds = []
		for (let index = 0; index < 4; index++) {
			const { id: titleId } = await server.fixtures.createTitle()
			const review = await server.fixtures.createReview({ titleId, criticId: critic.id, publishedAt: instant })
			const score = await server.fixtures.insertRow('expert_scores', {
				titleId,
				userId: expert.user.id,
				score: 7,
				createdAt: instant
			})
			expectedIds.unshift(score.id, review.id)
		}

		const ids = []
		for (let cursor = ''; cursor !== null;) {
			const { body } = await viewer.get(`/feed?followed=true&limit=3&cursor=${cursor}`)
			ids.push(...body.items.map(item => item.id))
			cursor = body.nextCursor
		}
		expect(ids).toEqual(expectedIds)
	})
})

describe('verification', () => {
	const getStatus = async expert => (await expert.get('/expert-profile')).body.verificationStatus

	test('is pending after a request', async () => {
		const expert = await createExpert()
		expect(await getStatus(expert)).toBe('none')
		await expert.post('/expert-profile/verification', REQUEST)
		expect(await getStatus(expert)).toBe('pending')
	})

	test.for([
		[true, 'verified'],
		[false, 'declined']
	])('after the decision %s is %s', async ([isVerified, expectedStatus]) => {
		const expert = await createExpert()
		await expert.post('/expert-profile/verification', REQUEST)
		await setVerified(expert, isVerified)
		expect(await getStatus(expert)).toBe(expectedStatus)
	})

	test('can be requested again after a refusal', async () => {
		const expert = await createExpert()
		await expert.post('/expert-profile/verification', REQUEST)
		await setVerified(expert, false)
		await expert.post('/expert-profile/verification', { message: 'More work.' })
		expect(await getStatus(expert)).toBe('pending')
	})

	test.for([{ message: ' ' }, { linkUrl: 'javascript:alert(1)' }])('refuses %j', async values => {
		const expert = await createExpert()
		expect((await expert.post('/expert-profile/verification', { ...REQUEST, ...values })).status).toBe(422)
	})
})

describe('reports', () => {
	const reportComment = ({ viewer, score }) => viewer.post(`/expert-scores/${score.id}/reports`, { reason: 'spoiler' })
	const listReports = ({ score }) =>
		server.dataSource.query('SELECT comment, is_open FROM comment_reports WHERE expert_score_id = $1', [score.id])

	test('remove the comment everywhere for the reporter', async () => {
		const context = await createFollowedComment()
		await reportComment(context)
		expect(await listVisibleComments(context)).toEqual(['', '', ''])
	})

	test('leave the comment visible to other users', async () => {
		const context = await createFollowedComment()
		await reportComment({ ...context, viewer: await server.createClient() })
		expect(await listVisibleComments(context)).toEqual([COMMENT, COMMENT, COMMENT])
	})

	test('count once per user and keep the reported text', async () => {
		const context = await createFollowedComment()
		await reportComment(context)
		await context.expert.post('/expert-scores', { titleId: context.title.id, score: 8, comment: 'Edited.' })
		await reportComment(context)
		expect(await listReports(context)).toEqual([{ comment: COMMENT, is_open: true }])
	})

	test('close when an editor keeps the comment', async () => {
		const context = await createFollowedComment()
		await reportComment(context)
		await setHidden(context.score.id, false)
		expect(await listReports(context)).toMatchObject([{ is_open: false }])
	})
})

describe('a hidden comment', () => {
	test('is removed everywhere', async () => {
		const context = await createFollowedComment()
		await setHidden(context.score.id, true)
		expect(await listVisibleComments(context)).toEqual(['', '', ''])
	})

	test('stays hidden when its author edits it', async () => {
		const context = await createFollowedComment()
		await setHidden(context.score.id, true)
		await context.expert.post('/expert-scores', { titleId: context.title.id, score: 8, comment: `${COMMENT}!` })
		expect(await listVisibleComments(context)).toEqual(['', '', ''])
	})

	test('is shown to its author as hidden', async () => {
		const { title, expert, score } = await createFollowedComment()
		await setHidden(score.id, true)
		const { body } = await expert.get(`/titles/${title.id}`)
		expect(body.expertScores[0].expertScore).toMatchObject({ comment: COMMENT, isHidden: true, isOwn: true })
	})
})

describe('blocking', () => {
	test('removes the Expert’s scores everywhere, even if they are followed again', async () => {
		const context = await createFollowedComment()
		await context.viewer.put(`/blocks/${context.expert.criticId}`)
		await context.viewer.put(`/follows/${context.expert.criticId}`)
		expect(await listVisibleComments(context)).toEqual([])
	})

	test('unfollows the Expert', async () => {
		const { viewer, expert } = await createFollowedComment()
		await viewer.put(`/blocks/${expert.criticId}`)
		expect((await viewer.get(`/critics/${expert.criticId}`)).body.critic.followed).toBe(false)
	})

	test('lists an Expert once when repeated', async () => {
		const { viewer, expert } = await createFollowedComment()
		await viewer.put(`/blocks/${expert.criticId}`)
		expect((await viewer.put(`/blocks/${expert.criticId}`)).status).toBe(204)
		expect((await viewer.get('/blocks')).body.items).toMatchObject([{ id: expert.criticId }])
	})

	test('is undone by DELETE', async () => {
		const { title, viewer, expert } = await createFollowedComment()
		await viewer.put(`/blocks/${expert.criticId}`)
		await viewer.delete(`/blocks/${expert.criticId}`)
		expect((await viewer.get(`/titles/${title.id}`)).body.expertScores).toHaveLength(1)
	})

	test('refuses the user’s own profile', async () => {
		const expert = await createExpert()
		expect((await expert.put(`/blocks/${expert.criticId}`)).status).toBe(404)
	})
})
