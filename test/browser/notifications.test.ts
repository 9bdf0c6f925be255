import { test } from 'vitest'
import { createNoticeFixtures, getRiyadhTime, setNotificationPermission } from '../support/notifications.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const { createNotice, createSubscriber } = createNoticeFixtures(server)
server.clock.setTime(getRiyadhTime(12))

const returnToForeground = page => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

const openSettings = (client, permission) =>
	browser.openApp({
		client,
		path: '/settings/notifications',
		beforeLoad: page => setNotificationPermission(page, permission)
	})

/** Exposes the latest notification as `window.lastNotification`, because a test cannot press the system's banner. */
const recordNotifications = page =>
	page.addInitScript(() => {
		window.Notification = class extends Notification {
			constructor(...parameters) {
				super(...parameters)
				window.lastNotification = this
			}
		}
	})

test('acceptance check 12: denied permission disables the toggles and links to system settings', async () => {
	const { page } = await openSettings(await createSubscriber(), 'denied')
	await expect(page.getByRole('switch', { disabled: true })).toHaveCount(4)

	const dialogMessages = []
	page.on('dialog', dialog => {
		dialogMessages.push(dialog.message())
		return dialog.dismiss()
	})
	await page.getByRole('link', { name: 'Open system settings' }).click()
	await expect.poll(() => dialogMessages[0]).toContain('system settings')
})

test('the permission is read again when the app returns to the foreground', async () => {
	const { page } = await openSettings(await createSubscriber(), 'denied')
	await expect(page.getByRole('switch', { disabled: true })).toHaveCount(4)
	await setNotificationPermission(page, 'granted')
	await returnToForeground(page)
	await expect(page.getByRole('switch', { disabled: false })).toHaveCount(4)
})

test('a toggle is saved on the server', async () => {
	const client = await createSubscriber()
	const { page } = await openSettings(client, 'granted')
	await page.getByRole('switch', { name: 'Cinema alerts' }).click()
	await expect.poll(async () => (await client.get('/notification-prefs')).body.cinemaAlerts).toBe(false)
})

test('a toggle reverts when saving fails', async () => {
	const { page } = await openSettings(await createSubscriber(), 'granted')
	const toggle = page.getByRole('switch', { name: 'Cinema alerts' })
	await toggle.waitFor()
	await page.route('**/api/notification-prefs', route => route.abort())
	await toggle.click()
	await expect(page.getByRole('alert')).toContainText('Check your internet connection')
	await expect(toggle).toBeChecked()
})

test('a Free user’s toggle opens the upgrade sheet', async () => {
	const { page, t } = await openSettings(await server.createClient(), 'granted')
	await page.getByRole('switch', { name: 'Streaming alerts' }).click()
	await expect(page.getByRole('button', { name: t('subscription:seePlans') })).toBeVisible()
})

test('pressing a notification opens its title', async () => {
	const client = await createSubscriber()
	const title = await server.fixtures.createTitle({ titleEn: 'Theeb' })
	const { page } = await browser.openApp({ client, permissions: ['notifications'], beforeLoad: recordNotifications })
	const deviceQuery = 'SELECT FROM push_devices JOIN sessions ON id = session_id WHERE user_id = $1'
	await expect.poll(() => server.dataSource.query(deviceQuery, [client.user.id])).toHaveLength(1)

	await createNotice(client, { titleIds: [title.id] })
	await returnToForeground(page)
	await page.waitForFunction(() => window.lastNotification?.title === 'Theeb')
	await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')))
	await expect(page.getByRole('heading', { name: 'Theeb' })).toBeVisible()
})

test('visiting the list clears the unread badge on Home', async () => {
	const client = await createSubscriber()
	await createNotice(client)
	const { page } = await browser.openApp({ client })
	await page.getByRole('button', { name: 'Notifications, some unread' }).click()
	await expect(page.getByText('From your watchlist, now in cinemas.')).toBeVisible()
	await page.getByRole('button', { name: 'Back' }).click()
	await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible()
})
