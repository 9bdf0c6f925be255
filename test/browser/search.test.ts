import { test } from 'vitest'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const comedy = await server.fixtures.createTitle({ titleAr: 'عسل أسود', titleEn: '', year: 2010, genres: ['comedy'] })
await server.fixtures.createOffer({ titleId: comedy.id })
await server.fixtures.createTitle({ titleEn: 'Cairo Station', genres: ['drama'] })
await server.fixtures.createTitle({ titleEn: 'Grand Hotel', type: 'series', genres: ['drama'] })

async function openSearch() {
	const device = await browser.openApp({ client: await server.createClient(), path: '/search' })
	const getButton = name => device.page.getByRole('button', { name })
	return { ...device, field: device.page.getByRole('searchbox'), getButton }
}

test('typing Arabizi finds a title that has only an Arabic name', async () => {
	const { field, getButton } = await openSearch()
	await field.pressSequentially('3asal eswed')
	await expect(getButton('عسل أسود')).toContainText(/2010.*Netflix/)
})

test('a late response does not replace a newer one', async () => {
	const { page, field, getButton } = await openSearch()
	const heldRoutes = []
	await page.route('**/api/search?q=cairo*', route => void heldRoutes.push(route))
	await field.fill('cairo')
	await expect.poll(() => heldRoutes.length).toBe(1)
	await field.fill('grand')
	await getButton('Grand Hotel').waitFor()

	await Promise.all([page.waitForEvent('requestfinished'), heldRoutes[0].continue()])
	await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)))
	await expect(getButton(/Cairo Station|Grand Hotel/)).toContainText(['Grand Hotel'])
})

test('a genre and a type filter without text', async () => {
	const { page, getButton } = await openSearch()
	await getButton('Drama').click()
	await getButton('Cairo Station').waitFor()
	await page.getByRole('checkbox', { name: 'Series' }).click()
	await expect(getButton(/Cairo Station|Grand Hotel/)).toHaveText([/Grand Hotel/])
})

test('a search that opened a title is offered again after a restart', async () => {
	const { page, field, getButton } = await openSearch()
	await field.fill('cairo')
	await getButton('Cairo Station').click()
	await page.getByRole('heading', { name: 'Cairo Station' }).waitFor()
	await page.goto('/search')
	await getButton(/^cairo$/).click()
	await expect(getButton('Cairo Station')).toBeVisible()
})

test('a search shows the banner while offline and runs when the connection returns', async () => {
	const { page, context, field, getButton, t } = await openSearch()
	await field.waitFor()
	await context.setOffline(true)
	await Promise.all([page.waitForEvent('requestfailed'), field.fill('cairo')])
	await expect(page.getByText(t('search:offline'))).toBeVisible()
	await context.setOffline(false)
	await expect(getButton('Cairo Station')).toBeVisible()
})
