import { test } from 'vitest'
import { signInThroughScreen } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'
import { createStreamingComedies, playMatches, startBracket } from '../support/tonight.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const [reviewedTitle] = await createStreamingComedies(server, 8, 'JO')
const critic = await server.fixtures.createCritic({ nameAr: 'بومة السينما', nameEn: 'The Cinema Owl' })
await server.fixtures.createReview({
	titleId: reviewedTitle.id,
	criticId: critic.id,
	score: 9,
	oneLinerEn: 'A perfect evening.'
})

test('a new user goes from first launch to tonight’s film in Arabic', async () => {
	const device = await browser.openApp({ locale: 'ar', reducedMotion: 'reduce' })
	const { page, t, openedUrls } = device
	await page.getByRole('button', { name: 'العربية' }).click()
	await page.getByRole('radio', { name: 'الأردن' }).click()
	await page.getByRole('button', { name: 'متابعة' }).click()
	await signInThroughScreen({ page, t, server, email: 'first-launch@example.com' })
	await page.getByRole('checkbox', { name: 'متابعة بومة السينما' }).click()
	await page.getByRole('button', { name: 'متابعة' }).click()
	await expect(page.getByText('9/10 من بومة السينما')).toBeVisible()
	await page.getByRole('button', { name: 'اختر فيلم الليلة' }).click()
	await startBracket(device)
	await playMatches(device)
	await page.getByRole('button', { name: 'ابدأ على نتفليكس' }).click()
	await expect.poll(() => openedUrls).toEqual([expect.stringContaining('https://netflix.example/title/')])
})

test('switching language flips the layout at once and keeps the navigation stack', async () => {
	const { page } = await browser.openApp({ client: await server.createClient(), path: '/settings' })
	expect((await page.getByRole('button', { name: 'Back' }).boundingBox()).x).toBeLessThan(50)
	await page.getByRole('radio', { name: 'العربية' }).click()
	expect((await page.getByRole('button', { name: 'رجوع' }).boundingBox()).x).toBeGreaterThan(300)
	await page.getByRole('button', { name: 'رجوع' }).click()
	await expect(page.getByRole('heading', { name: 'ماذا نشاهد الليلة؟' })).toBeVisible()
})

test('changing country refreshes Home', async () => {
	const title = await server.fixtures.createTitle({ titleEn: 'New in Oman' })
	await server.fixtures.createOffer({ titleId: title.id, country: 'OM', addedAt: new Date(Date.now() - 86_400_000) })
	const { page } = await browser.openApp({ client: await server.createClient({ country: 'JO' }) })
	const rail = page.getByRole('region', { name: 'New on streaming' })
	await expect(rail).toContainText('Nothing new for you')
	await page.getByRole('button', { name: 'Settings' }).click()
	await page.getByRole('button', { name: 'Country' }).click()
	await page.getByRole('radio', { name: 'Oman' }).click()
	await page.getByRole('tab', { name: 'Home' }).click()
	await expect(rail).toContainText('New in Oman')
})

test.for([
	['Home', '/', 'What do we watch tonight?'],
	['the feed', '/feed', 'A perfect evening.']
])(
	'a cold start renders %s from storage with "Last updated" while the API does not respond',
	async ([, path, expectedText]) => {
		const { page } = await browser.openApp({ client: await server.createClient({ country: 'JO' }), path })
		await expect(page.getByText(expectedText)).toBeVisible()
		await page.waitForLoadState('networkidle')
		await page.route('**/api/**', () => undefined)
		await page.reload()
		await expect(page.getByText(expectedText)).toBeVisible()
		await expect(page.getByText('Last updated just now')).toBeVisible()
	}
)

test('a refused refresh returns to sign-in', async () => {
	const client = await server.createClient()
	await client.post('/auth/sign-out')
	const { page } = await browser.openApp({ client })
	await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible()
	await expect(page.getByRole('textbox')).toBeVisible()
})
