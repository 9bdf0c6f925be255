import { test } from 'vitest'
import { signInThroughScreen } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const HOUR_MS = 3_600_000

const server = await startTestServer()
const { openApp } = await startTestBrowser(server)
const { fixtures } = server
const title = await fixtures.createTitle({ titleEn: 'Theeb', year: 2014 })
const critic = await fixtures.createCritic({ nameEn: 'The Cinema Owl' })
await fixtures.createReview({ titleId: title.id, criticId: critic.id, oneLinerEn: 'A perfect evening.' })

const pressButton = (page, name) => page.getByRole('button', { name }).first().click()

async function openFeed() {
	const { page } = await openApp({ client: await server.createClient(), path: '/feed' })
	await expect(page.getByText('A perfect evening.')).toBeVisible()
	return page
}

async function openWatchlist() {
	const client = await server.createClient()
	await fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, onWatchlist: true })
	const device = await openApp({ client, path: '/library' })
	await device.page.getByRole('tab', { name: 'Watchlist' }).click()
	await device.page.getByRole('button', { name: 'Options for Theeb' }).waitFor()
	return { ...device, client }
}

test('the feed marks a critic who was followed on another screen', async () => {
	const page = await openFeed()
	await pressButton(page, 'Critics')
	await page.getByRole('checkbox', { name: 'Follow The Cinema Owl' }).click()
	await pressButton(page, 'Back')
	await expect(page.getByRole('button', { name: /The Cinema Owl.*Following/ }).first()).toBeVisible()
})

test('the feed refreshes when the app returns after an hour', async () => {
	const page = await openFeed()
	const newTitle = await fixtures.createTitle()
	await fixtures.createReview({ titleId: newTitle.id, criticId: critic.id, oneLinerEn: 'Published meanwhile.' })
	await page.clock.setSystemTime(Date.now() + HOUR_MS)
	await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
	await expect(page.getByText('Published meanwhile.')).toBeVisible()
})

test('"Show more" retries a page that failed to load', async () => {
	const olderTitle = await fixtures.createTitle()
	const olderReview = { oneLinerEn: 'On a later page.', publishedAt: new Date('2020-01-01') }
	await fixtures.createReview({ titleId: olderTitle.id, criticId: critic.id, ...olderReview })
	let failedRequest
	const { page } = await openApp({
		client: await server.createClient(),
		path: '/feed',
		beforeLoad: async page => {
			await page.route('**/api/feed?*', route => route.continue({ url: `${route.request().url()}&limit=1` }))
			await page.route(/cursor=/, route => route.abort(), { times: 1 })
			failedRequest = page.waitForEvent('requestfailed', request => request.url().includes('cursor='))
		}
	})
	await failedRequest
	await pressButton(page, 'Show more')
	await expect(page.getByText('On a later page.')).toBeVisible()
})

test('a title opened from the library while offline can be marked watched', async () => {
	const { page, context, client } = await openWatchlist()
	await context.setOffline(true)
	await pressButton(page, /Theeb.*2014/)
	await page.getByRole('checkbox', { name: 'Watched' }).click()
	await context.setOffline(false)
	await expect.poll(async () => (await client.get('/library')).body.items).toMatchObject([{ watched: true }])
})

test('a purchase from the upgrade sheet returns to the unlocked screen in the same tab', async () => {
	const { page, t } = await openWatchlist()
	await pressButton(page, /Theeb.*2014/)
	await pressButton(page, t('title:breakdown.title'))
	await pressButton(page, t('subscription:seePlans'))
	await pressButton(page, 'Subscribe')
	await pressButton(page, 'Back')
	await expect(page.getByRole('heading', { name: t('title:breakdown.title') })).toBeVisible()
	await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible()
})

test('after a sign-out, the next account chooses its country and starts on Home', async () => {
	const { email } = await fixtures.createUser({ country: 'OM' })
	const { page, t } = await openApp({ client: await server.createClient(), path: '/settings' })
	await pressButton(page, t('settings:signOut'))
	await pressButton(page.getByRole('dialog'), t('settings:signOut'))
	await pressButton(page, 'English')
	await page.getByRole('radio', { name: 'Oman' }).click()
	await pressButton(page, t('continue'))
	await signInThroughScreen({ page, t, server, email })
	await expect(page.getByRole('button', { name: 'Start Tonight' })).toBeVisible()
})
