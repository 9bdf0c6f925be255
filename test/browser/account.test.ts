import { randomUUID } from 'node:crypto'
import { describe, test } from 'vitest'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)

describe('subscription', () => {
	const openPlans = client => browser.openApp({ client, path: '/settings/subscription' })

	test('a purchase at the store price unlocks its tier throughout the app', async () => {
		const { page } = await openPlans(await server.createClient())
		await page.getByRole('tab', { name: 'Yearly' }).click()
		await page.getByRole('radio', { name: 'Cinema Expert' }).click()
		await page.getByRole('button', { name: 'Subscribe · $49.99 a year' }).click()
		await expect(page.getByText('Renews on')).toBeVisible()
		await page.getByRole('button', { name: 'Back' }).click()
		await page.getByRole('button', { name: 'Settings' }).click()
		await expect(page.getByRole('button', { name: 'Subscription Cinema Expert' })).toBeVisible()
	})

	test('Restore delivers a purchase that never reached the server', async () => {
		const { page, t } = await openPlans(await server.createClient())
		await page.route('**/billing/purchases', route => route.abort(), { times: 1 })
		await page.getByRole('button', { name: 'Subscribe' }).click()
		await expect(page.getByText(t('offlineMessage'))).toBeVisible()
		await page.getByRole('button', { name: t('subscription:restore') }).click()
		await expect(page.getByRole('heading', { name: 'Sahra Pro' })).toBeVisible()
	})

	test('a subscriber from the other store is not offered a second subscription', async () => {
		const client = await server.createClient()
		await client.post('/billing/purchases', { store: 'google', purchaseToken: `${randomUUID()}.sahra_pro_monthly` })
		const { page } = await openPlans(client)
		await expect(page.getByText('You subscribed through Google Play')).toBeVisible()
		await expect(page.getByRole('radio')).toHaveCount(0)
	})

	test('a 403 after the tier expired opens the upgrade sheet, which leads to the plans', async () => {
		const client = await server.createClient({ tier: 'expert', displayName: 'Expert' })
		const title = await server.fixtures.createTitle()
		await client.post('/expert-scores', { titleId: title.id, score: 9, comment: '' })
		const { page, t } = await browser.openApp({ client, path: `/title/${title.id}/score` })
		await page.getByRole('textbox').fill('A fine film.')
		await server.dataSource.query('UPDATE users SET tier_expires_at = now() WHERE id = $1', [client.user.id])
		await page.getByRole('button', { name: t('experts:score.submit') }).click()
		await page.getByRole('button', { name: t('subscription:seePlans') }).click()
		await expect(page.getByRole('heading', { name: 'Free' })).toBeVisible()
	})
})

describe('account deletion', () => {
	async function confirmDeletion({ page, t }) {
		await page.goto('/settings/delete-account')
		await expect(page.getByText(t('account:billingMessage'))).toBeVisible()
		await page.getByRole('button', { name: t('account:deleteAccount') }).click()
		await page.getByRole('button', { name: t('account:confirmDelete') }).click()
	}

	test('leaves nothing personal on the device', async () => {
		const client = await server.createClient({ tier: 'pro' })
		const title = await server.fixtures.createTitle({ titleEn: 'Wadjda' })
		await client.put(`/library/${title.id}`, { watched: true, editedAt: new Date() })
		const { page, context, t } = await browser.openApp({ client, path: '/search' })
		await page.locator('input').fill('Wadjda')
		await page.getByText('Wadjda').last().click()

		const storagePage = await context.newPage()
		await storagePage.goto('/storage.html')
		const readDeviceStorage = () =>
			storagePage.evaluate(async () =>
				JSON.stringify([await window.storage.getMany(await window.storage.getAllKeys()), localStorage])
			)
		await expect.poll(readDeviceStorage).toContain('Wadjda')

		await confirmDeletion({ page, t })
		await expect(page.getByText(t('account:accountDeleted'))).toBeVisible()
		const personalValues = [client.user.id, client.user.email, client.sessionToken, client.refreshToken, 'Wadjda']
		await expect.poll(readDeviceStorage).not.toMatch(new RegExp(personalValues.join('|'), 'i'))
	})

	test('keeps the user signed in and explains a failed request', async () => {
		const { page, t } = await browser.openApp({ client: await server.createClient() })
		await page.route('**/api/me', route => route.abort())
		await confirmDeletion({ page, t })
		await expect(page.getByRole('alert').getByText(t('offlineMessage'))).toBeVisible()
		await expect(page.getByRole('button', { name: t('account:deleteAccount') })).toBeVisible()
	})
})
