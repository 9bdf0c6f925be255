import { test } from 'vitest'
import { getLocalDate } from '../../server/src/listings/local-date.ts'
import { signInThroughScreen } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const { createTitle, createShowtime, createOffer } = server.fixtures

const theeb = await createTitle({ titleAr: 'ذيب', titleEn: 'Theeb' })
const alleys = await createTitle({ titleAr: 'الحارة', titleEn: 'The Alleys' })
const farha = await createTitle({ titleAr: 'فرحة', titleEn: 'Farha' })
const wadjda = await createTitle({ titleAr: 'وجدة', titleEn: 'Wadjda' })
await createShowtime({ titleId: theeb.id, country: 'JO', city: 'Amman', cityAr: 'عمّان' })
await createShowtime({ titleId: alleys.id, country: 'JO', city: 'Irbid', cityAr: 'إربد' })
await createShowtime({ titleId: farha.id, country: 'JO', city: '', cinemaName: '', status: 'soon' })
await createShowtime({ titleId: wadjda.id, country: 'SA', city: 'Riyadh', cityAr: 'الرياض' })

const today = getLocalDate(new Date(), 'JO')
await createOffer({ titleId: farha.id, country: 'JO', addedAt: today })
await createOffer({ titleId: wadjda.id, country: 'JO', serviceId: 'shahid', serviceName: 'Shahid', addedAt: today })
await createOffer({
	titleId: theeb.id,
	country: 'JO',
	serviceId: 'prime',
	serviceName: 'Prime Video',
	addedAt: '2020-01-01'
})
await createOffer({ titleId: theeb.id, country: 'SA', serviceId: 'prime', serviceName: 'Prime Video', addedAt: today })

const openInJordan = async path => browser.openApp({ client: await server.createClient({ country: 'JO' }), path })
const getButton = (page, name) => page.getByRole('button', { name })

async function changeCountry(page, countryName) {
	await getButton(page, 'change country').click()
	await page.getByRole('radio', { name: countryName }).click()
	await getButton(page, 'Back').click()
	await getButton(page, `${countryName}, change country`).waitFor()
}

test('acceptance check 1: Arabic and Jordan give a right-to-left app with only Jordan listings', async () => {
	const { page, t: translate } = await browser.openApp()
	const t = key => translate(key, { lng: 'ar' })
	await getButton(page, 'العربية').click()
	await page.getByRole('radio', { name: 'الأردن' }).click()
	await getButton(page, t('continue')).click()
	await signInThroughScreen({ page, t, server, email: 'amman@example.com' })
	await getButton(page, t('onboarding:skip')).click()
	await page.getByRole('tab', { name: t('tabs.cinemas') }).click()

	await expect(getButton(page, 'ذيب')).toBeVisible()
	await expect(getButton(page, 'الحارة')).toBeVisible()
	await expect(getButton(page, 'وجدة')).toHaveCount(0)
	await expect(page.getByRole('checkbox')).toHaveText(['كل المدن', 'عمّان', 'إربد'])
	const firstTab = await page.getByRole('tab', { name: 'يُعرض الآن' }).boundingBox()
	const secondTab = await page.getByRole('tab', { name: 'قريبًا' }).boundingBox()
	expect(firstTab.x).toBeGreaterThan(secondTab.x)
})

test("acceptance check 7: What's New has no Prime Video chip without Prime Video titles", async () => {
	const { page } = await openInJordan('/whats-new')
	await expect(page.getByRole('checkbox')).toHaveText(['All services', 'Netflix', 'Shahid'])
})

test("a service chip filters What's New", async () => {
	const { page } = await openInJordan('/whats-new')
	await page.getByRole('checkbox', { name: 'Shahid' }).click()
	await expect(getButton(page, 'Farha')).toHaveCount(0)
	await expect(getButton(page, 'Wadjda')).toBeVisible()
})

test('the city chips and the tabs filter Cinemas', async () => {
	const { page } = await openInJordan('/cinemas')
	await page.getByRole('checkbox', { name: 'Irbid' }).click()
	await expect(getButton(page, 'Theeb')).toHaveCount(0)
	await expect(getButton(page, 'The Alleys')).toBeVisible()
	await page.getByRole('tab', { name: 'Coming Soon' }).click()
	await expect(getButton(page, 'Farha')).toBeVisible()
})

test('changing the country refreshes Cinemas and clears the city', async () => {
	const { page } = await openInJordan('/cinemas')
	await page.getByRole('checkbox', { name: 'Irbid' }).click()
	await changeCountry(page, 'Saudi Arabia')
	await expect(getButton(page, 'Wadjda')).toBeVisible()
	await expect(page.getByRole('checkbox')).toHaveText(['All cities', 'Riyadh'])
})

test("changing the country refreshes an open What's New", async () => {
	const { page } = await openInJordan('/whats-new')
	await page.getByRole('checkbox', { name: 'Shahid' }).click()
	await page.getByRole('tab', { name: 'Cinemas' }).click()
	await changeCountry(page, 'Saudi Arabia')
	await page.getByRole('tab', { name: 'Home' }).click()
	await expect(page.getByRole('checkbox')).toHaveText(['All services', 'Prime Video'])
	await expect(getButton(page, 'Theeb')).toBeVisible()
})

test('Cinemas opens from its last response when the server is unreachable', async () => {
	const { page } = await openInJordan('/cinemas')
	await getButton(page, 'Theeb').waitFor()
	await page.waitForLoadState('networkidle')
	await page.route('**/api/**', route => route.abort())
	await page.reload()
	await expect(getButton(page, 'Theeb')).toBeVisible()
	await expect(page.getByText('Last updated')).toBeVisible()
})
