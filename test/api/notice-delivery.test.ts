import { randomUUID } from 'node:crypto'
import { noticePageSchema } from '@sahra/contract'
import { beforeEach, describe, expect, test } from 'vitest'
import { JobsService } from '../../server/src/jobs/jobs.service.ts'
import { NOTICE_RETENTION_MS } from '../../server/src/notifications/notices.service.ts'
import { MAX_PUSH_AGE_MS } from '../../server/src/notifications/push-devices.service.ts'
import { createNoticeFixtures, getRiyadhTime } from '../support/notifications.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createNotice, createSubscriber, listNotices } = createNoticeFixtures(server)
beforeEach(() => server.clock.setTime(getRiyadhTime(12)))

const listMessages = async token => (await server.anonymous.post('/push/messages', { token })).body.items

async function registerDevice(client, token = randomUUID()) {
	await client.put('/push/device', { token })
	return token
}

/** Creates a subscriber with a device and one undelivered notice. */
async function createPendingNotice(userValues?) {
	const client = await createSubscriber(userValues)
	const token = await registerDevice(client)
	return { client, token, notice: await createNotice(client) }
}

describe('push messages', () => {
	test('are collected without a session and link to the title', async () => {
		const { token, notice } = await createPendingNotice()
		expect(await listMessages(token)).toMatchObject([{ noticeId: notice.id, path: `title/${notice.titleIds[0]}` }])
	})

	test('use the language that the user has at collection', async () => {
		const { client, token } = await createPendingNotice()
		await client.put('/me', { language: 'ar' })
		expect(await listMessages(token)).toMatchObject([{ language: 'ar', body: 'من قائمتك، ويُعرض الآن في السينما.' }])
	})

	test('are offered until the device confirms them', async () => {
		const { token, notice } = await createPendingNotice()
		await listMessages(token)
		expect(await listMessages(token)).toHaveLength(1)
		await server.anonymous.post('/push/receipts', { token, noticeId: notice.id })
		expect(await listMessages(token)).toEqual([])
	})

	test('reach each of the user’s devices', async () => {
		const { client, token } = await createPendingNotice()
		const secondToken = await registerDevice(await server.createSession(client.user.id))
		const notice = await createNotice(client)
		await server.anonymous.post('/push/receipts', { token, noticeId: notice.id })
		expect(await listMessages(secondToken)).toMatchObject([{ noticeId: notice.id }])
	})

	test('survive a repeated registration', async () => {
		const { client, token } = await createPendingNotice()
		await registerDevice(client, token)
		expect(await listMessages(token)).toHaveLength(1)
	})

	test('become one summary when more than three wait', async () => {
		const { client, token } = await createPendingNotice()
		await createNotice(client)
		await createNotice(client)
		const newestNotice = await createNotice(client)
		expect(await listMessages(token)).toMatchObject([{ noticeId: newestNotice.id, path: 'notices' }])
	})

	test('are held from 22:00 to 09:00', async () => {
		const { token } = await createPendingNotice()
		server.clock.setTime(getRiyadhTime(22))
		expect(await listMessages(token)).toHaveLength(0)
		server.clock.setTime(getRiyadhTime(9, 1))
		expect(await listMessages(token)).toHaveLength(1)
	})

	test.for([
		['the user signs out', ({ client }) => client.post('/auth/sign-out')],
		['the notice is read in the app', ({ client, notice }) => client.put(`/notices/${notice.id}/read`, {})],
		['its kind is turned off', ({ client }) => client.put('/notification-prefs', { cinemaAlerts: false })],
		['the session registers another token', ({ client }) => registerDevice(client)],
		['the notice is three days old', () => server.clock.advanceTime(MAX_PUSH_AGE_MS)]
	])('stop when %s', async ([, act]) => {
		const context = await createPendingNotice()
		await act(context)
		expect(await listMessages(context.token)).toEqual([])
	})

	test('follow the account that registered the token last', async () => {
		const { client: previousUser, token } = await createPendingNotice()
		const nextUser = await createSubscriber()
		await registerDevice(nextUser, token)
		await createNotice(previousUser)
		const notice = await createNotice(nextUser)
		expect(await listMessages(token)).toMatchObject([{ noticeId: notice.id }])
	})

	test('need a token that is stored only as a hash', async () => {
		const { token } = await createPendingNotice()
		expect(JSON.stringify(await server.dataSource.query('SELECT * FROM push_devices'))).not.toContain(token)
	})
})

describe('the list of notices', () => {
	test('is paged, newest first', async () => {
		const { client, notice: olderNotice } = await createPendingNotice()
		const newerNotice = await createNotice(client)
		const firstPage = noticePageSchema.parse((await client.get('/notices?limit=1')).body)
		const secondPage = (await client.get(`/notices?limit=1&cursor=${firstPage.nextCursor}`)).body
		expect(firstPage.items).toMatchObject([{ id: newerNotice.id }])
		expect(secondPage).toMatchObject({ items: [{ id: olderNotice.id }], nextCursor: null })
	})

	test.for([
		[false, [false, true, false]],
		[true, [false, true, true]]
	])('marks the middle of three read with includesOlder %s', async ([includesOlder, expectedFlags]) => {
		const { client } = await createPendingNotice()
		const middleNotice = await createNotice(client)
		await createNotice(client)
		await client.put(`/notices/${middleNotice.id}/read`, { includesOlder })
		expect((await listNotices(client)).map(notice => notice.isRead)).toEqual(expectedFlags)
	})

	test('does not return another user’s notice', async () => {
		const { notice } = await createPendingNotice()
		expect((await (await createSubscriber()).get(`/notices/${notice.id}`)).status).toBe(404)
	})

	test('cannot be marked read by another user', async () => {
		const { client, notice } = await createPendingNotice()
		await (await createSubscriber()).put(`/notices/${notice.id}/read`, { includesOlder: true })
		expect(await listNotices(client)).toMatchObject([{ isRead: false }])
	})

	test('drops notices after the retention period', async () => {
		const { client, notice } = await createPendingNotice()
		await createNotice(client, { createdAt: new Date(server.clock.now() - NOTICE_RETENTION_MS - 1) })
		await server.app.get(JobsService).runCleanups()
		expect(await listNotices(client)).toMatchObject([{ id: notice.id }])
	})
})

describe('PUT /notification-prefs', () => {
	test('keeps the toggles that it does not name', async () => {
		const client = await createSubscriber()
		await client.put('/notification-prefs', { cinemaAlerts: false })
		await client.put('/notification-prefs', { weeklyDigest: false })
		const { body } = await client.put('/notification-prefs', {})
		expect(body).toEqual({ streamingAlerts: true, cinemaAlerts: false, themedNights: true, weeklyDigest: false })
	})

	test('requires Pro', async () => {
		const response = await (await server.createClient()).put('/notification-prefs', { cinemaAlerts: true })
		expect(response).toMatchObject({ status: 403, body: { code: 'tier_required' } })
	})
})
