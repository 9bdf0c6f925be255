import { DateTime } from 'luxon'
import { NoticeGenerator } from '../../server/src/notifications/notice-generator.ts'

/** Returns `hour` o'clock in Riyadh, `dayOffset` days from the real date, by which the database filters arrivals. */
export const getRiyadhTime = (hour, dayOffset = 0) =>
	DateTime.now().setZone('Asia/Riyadh').plus({ days: dayOffset }).set({ hour }).startOf('hour')

export const removeBidiControls = text => text.replace(/\p{Cf}/gu, '')

/** Subscribers and their notices on a server from startTestServer. */
export function createNoticeFixtures(server) {
	return {
		createSubscriber: (userValues?) => server.createClient({ tier: 'pro', ...userValues }),
		generateNotices: (app = server.app) => app.get(NoticeGenerator).generateNotices(),
		/** Inserts a cinema alert about a new title unless `values` say otherwise. */
		async createNotice(client, values = {}) {
			const titleIds = values.titleIds ?? [(await server.fixtures.createTitle()).id]
			const notice = { userId: client.user.id, kind: 'cinema', createdAt: server.clock.now(), titleIds, ...values }
			return server.fixtures.insertRow('notices', notice)
		},
		/** Uses a new session, because a test may have moved the clock past the expiry of the client's token. */
		async listNotices(client) {
			const session = await server.createSession(client.user.id)
			return (await session.get('/notices')).body.items
		}
	}
}

/** Sets Chromium's notification permission for the page's origin to 'granted', 'denied' or 'prompt'. */
export async function setNotificationPermission(page, setting) {
	const session = await page.context().newCDPSession(page)
	const { targetInfo } = await session.send('Target.getTargetInfo')
	await session.send('Browser.setPermission', {
		permission: { name: 'notifications' },
		setting,
		origin: new URL(page.url()).origin,
		browserContextId: targetInfo.browserContextId
	})
}
