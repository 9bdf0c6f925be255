import { randomInt, randomUUID } from 'node:crypto'
import { once } from 'es-toolkit/function'
import { DigestSubscriptionService } from '../../server/src/notifications/digest/digest-subscription.service.ts'
import { createExpertFixtures } from './experts.ts'
import { createPicks, createStreamingTitles, startRun } from './journeys.ts'
import { createNoticeFixtures } from './notifications.ts'

const LOCALE = { language: 'en', country: 'SA' }

/** Fills every shared list with more than one page of one item. */
async function createCatalogue({ fixtures }) {
	const addedAt = new Date().toISOString().slice(0, 10)
	const titleIds = await createStreamingTitles(fixtures, 10, { runtime: 90 }, { addedAt })
	const critics = [await fixtures.createCritic(), await fixtures.createCritic()]
	for (const titleId of titleIds.slice(0, 2)) {
		await fixtures.createReview({ titleId, criticId: critics[0].id })
		await fixtures.createOffer({ titleId, serviceId: 'shahid', serviceName: 'Shahid' })
		await fixtures.createShowtime({ titleId })
	}
	return { titleIds, criticId: critics[0].id }
}

/**
 * Returns, by route name, a function that prepares the records of `client` and returns a valid request with every
 * body field. A route without required input needs no entry.
 */
export async function createAppRequestFactories(server, appleId) {
	const { fixtures } = server
	const { titleIds, criticId } = await createCatalogue(server)
	const [titleId] = titleIds
	const { createExpert } = createExpertFixtures(server)
	const experts = [await createExpert(), await createExpert()]
	const now = new Date().toISOString()
	const scoreBody = { titleId, score: 8, comment: 'Sharp.', displayName: 'Layla' }

	const selectRecord = ({ id }, body?) => ({ params: { id }, body })
	const selectTitle = () => selectRecord({ id: titleId })
	const selectExpert = () => selectRecord({ id: experts[0].criticId })
	const createScore = async client => (await client.post('/expert-scores', scoreBody)).body
	const getReportableScore = once(() => createScore(experts[0]))
	const selectOwnScore = async client => selectRecord(await createScore(client))
	const createRun = async client => (await startRun(client)).body
	const createNotice = client => createNoticeFixtures(server).createNotice(client, { titleIds })
	const createUnmatchedItem = ({ user }) =>
		fixtures.insertRow('letterboxd_unmatched_items', {
			userId: user.id,
			filmKey: randomUUID(),
			name: 'Unknown',
			foldedName: 'unknown'
		})
	const prepareTwoRows = createRow => async client => {
		for (const index of [0, 1]) await createRow(client, index)
		return {}
	}
	const selectUnsubscribeLink = ({ user }) => {
		const signature = server.app.get(DigestSubscriptionService).getUnsubscribeUrl(user.id).split('/').at(-1)
		return { params: { userId: user.id, signature } }
	}

	return {
		'POST /auth/email': async () => {
			const email = `${randomUUID()}@example.com`
			await server.anonymous.post('/auth/email', { email })
			return { body: { ...LOCALE, email, code: server.readSignInCode(email) } }
		},
		'POST /auth/phone': async () => {
			const number = `96279${randomInt(1_000_000, 9_999_999)}`
			await server.anonymous.post('/auth/phone', { phone: `+${number}` })
			return { body: { ...LOCALE, phone: `+${number}`, code: server.readSignInCode(`${number}@sms.example`) } }
		},
		'POST /auth/apple': async () => ({ body: { ...LOCALE, ...(await appleId.issueCredential()) } }),
		'POST /auth/refresh': ({ refreshToken }) => ({ body: { refreshToken } }),
		'PUT /me': () => ({ body: { ...LOCALE, displayName: 'Layla', serviceIds: ['netflix'] } }),
		'POST /billing/purchases': async client => {
			const body = { store: 'google', purchaseToken: `${randomUUID()}.sahra_pro_monthly` }
			await client.post('/billing/purchases', body)
			return { body }
		},
		// The local store billing authenticates no notification.
		'POST /billing/notifications/{store}': () => ({ params: { store: 'apple' }, expectedStatus: 401 }),

		'GET /titles/{id}': selectTitle,
		'GET /titles/{id}/breakdown': selectTitle,
		'GET /titles/{id}/offers': selectTitle,
		'GET /search': () => ({ query: { q: 'test' } }),
		'GET /critics/{id}': () => selectRecord({ id: criticId }),
		'PUT /follows/{criticId}': () => ({ params: { criticId } }),
		'DELETE /follows/{criticId}': async client => {
			await client.put(`/follows/${criticId}`)
			return { params: { criticId } }
		},

		'GET /library': async client => {
			const since = (await client.get('/library')).body.syncToken
			const edit = { liked: true, editedAt: new Date().toISOString() }
			for (const id of titleIds.slice(0, 2)) await client.put(`/library/${id}`, edit)
			return { query: { since } }
		},
		'PUT /library/{titleId}': () => {
			const flags = { watched: true, liked: true, onWatchlist: true, favourite: true, notInterested: false }
			const dates = { watchedAt: now, ratedAt: now, likedAt: now, watchlistedAt: now }
			return { params: { titleId }, body: { ...flags, ...dates, rating: 4, editedAt: new Date().toISOString() } }
		},
		'POST /imports': () => ({ file: { field: 'files', name: 'watched.csv', content: 'Name,Year\nTest Film,2000\n' } }),
		'GET /imports/{id}': async ({ user }) =>
			selectRecord(await fixtures.insertRow('letterboxd_imports', { userId: user.id, state: 'done', counts: {} })),
		'GET /imports/unmatched': prepareTwoRows(createUnmatchedItem),
		'PUT /imports/unmatched/{id}': async client => selectRecord(await createUnmatchedItem(client), { titleId }),

		'POST /journeys': async client => {
			const { id, mood } = await createRun(client)
			return { body: { id, mood, type: 'movie', myServicesOnly: true, underTwoHours: true } }
		},
		'GET /journeys/{id}': async client => selectRecord(await createRun(client)),
		'PUT /journeys/{id}/picks': async client => {
			const run = await createRun(client)
			return selectRecord(run, { picks: createPicks(run.candidates, 1) })
		},
		'POST /journeys/{id}/swap': async client => {
			const run = await createRun(client)
			return selectRecord(run, { titleId: run.candidates[0] })
		},

		'GET /blocks': prepareTwoRows((client, index) => client.put(`/blocks/${experts[index].criticId}`)),
		'PUT /blocks/{id}': selectExpert,
		'DELETE /blocks/{id}': async client => {
			await client.put(`/blocks/${experts[0].criticId}`)
			return selectExpert()
		},
		'PUT /expert-profile': () => ({ body: { displayName: 'Layla', bio: 'Editor.' } }),
		'POST /expert-profile/verification': () => ({ body: { message: 'A critic.', linkUrl: 'https://work.example' } }),
		'POST /expert-scores': () => ({ body: scoreBody }),
		'DELETE /expert-scores/{id}': selectOwnScore,
		'PUT /expert-scores/{id}/pin': selectOwnScore,
		'DELETE /expert-scores/{id}/pin': selectOwnScore,
		'POST /expert-scores/{id}/reports': async () => selectRecord(await getReportableScore(), { reason: 'spam' }),

		'GET /digest/titles/{id}': selectTitle,
		'GET /digest/unsubscribe/{userId}/{signature}': selectUnsubscribeLink,
		'POST /digest/unsubscribe/{userId}/{signature}': selectUnsubscribeLink,
		'GET /notices': prepareTwoRows(createNotice),
		'GET /notices/{id}': async client => selectRecord(await createNotice(client)),
		'PUT /notices/{id}/read': async client => selectRecord(await createNotice(client), { includesOlder: true }),
		'PUT /notification-prefs': () => ({
			body: { streamingAlerts: false, cinemaAlerts: false, themedNights: false, weeklyDigest: false }
		}),
		'PUT /push/device': () => ({ body: { token: randomUUID() } }),
		'POST /push/messages': () => ({ body: { token: randomUUID() } }),
		'POST /push/receipts': () => ({ body: { token: randomUUID(), noticeId: '1' } })
	}
}
