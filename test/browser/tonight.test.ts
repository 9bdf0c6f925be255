import sharp from 'sharp'
import { test } from 'vitest'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'
import { createStreamingComedies, getCandidateButtons, playMatches, startBracket } from '../support/tonight.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const titles = await createStreamingComedies(server, 14)

const openTonight = client => browser.openApp({ client, path: '/tonight', reducedMotion: 'reduce' })
const getFirstCandidateName = async device =>
	(await getCandidateButtons(device).first().getAttribute('aria-label')).replace('Choose ', '')
const getJourneyStatus = async client => (await client.get('/recommendations')).body.journey

test('acceptance check 2: the sixth tap on Tonight shows the upgrade sheet and the counter reads 0', async () => {
	const device = await browser.openApp({ client: await server.createClient(), reducedMotion: 'reduce' })
	const { page } = device
	for (let runsLeft = 5; runsLeft > 0; runsLeft--) {
		await expect(page.getByText(new RegExp(`^${runsLeft} journeys? left`))).toBeVisible()
		await page.getByRole('button', { name: 'Start Tonight' }).click()
		await startBracket(device)
		await playMatches(device)
		await expect(page.getByText('Tonight’s pick')).toBeVisible()
		await page.getByRole('button', { name: 'Back' }).click()
	}
	await expect(page.getByText('0 journeys left this month')).toBeVisible()
	await page.getByRole('button', { name: 'Start Tonight' }).click()
	await expect(page.getByRole('dialog')).toContainText(device.t('subscription:upgradeTitle'))
})

test('acceptance check 3: Swap replaces a candidate with a title that is not watched', async () => {
	const client = await server.createClient({ tier: 'pro' })
	const [watchedTitles, unwatchedTitles] = [titles.slice(0, 5), titles.slice(5)]
	for (const title of watchedTitles)
		await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, watched: true })
	const device = await openTonight(client)
	await startBracket(device)
	const originalName = await getFirstCandidateName(device)
	await device.page.getByRole('button', { name: `Swap ${originalName}`, exact: true }).click()
	await expect.poll(() => getFirstCandidateName(device)).not.toBe(originalName)
	expect(unwatchedTitles.map(title => title.titleEn)).toContain(await getFirstCandidateName(device))
})

test('Swap opens the upgrade sheet for a Free user', async () => {
	const device = await openTonight(await server.createClient())
	await startBracket(device)
	await device.page
		.getByRole('button', { name: /^Swap / })
		.first()
		.click()
	await expect(device.page.getByRole('dialog')).toContainText(device.t('subscription:upgradeTitle'))
})

test('a bracket finished offline is completed on the server after reconnecting', async () => {
	const client = await server.createClient()
	const device = await openTonight(client)
	await startBracket(device)
	const { activeRunId } = await getJourneyStatus(client)
	await device.context.setOffline(true)
	await playMatches(device)
	await expect(device.page.getByText('Tonight’s pick')).toBeVisible()
	await device.context.setOffline(false)
	await expect.poll(async () => (await client.get(`/journeys/${activeRunId}`)).body.state).toBe('completed')
})

test('an unfinished run resumes on another device at no cost', async () => {
	const client = await server.createClient()
	const { body: run } = await client.post('/journeys', { id: crypto.randomUUID(), mood: 'laugh' })
	await client.put(`/journeys/${run.id}/picks`, { picks: [run.candidates[0]] })
	const { page } = await browser.openApp({ client })
	await page.getByRole('button', { name: 'Resume Tonight' }).click()
	await expect(page.getByRole('img', { name: 'Pick 2 of 7' })).toBeVisible()
	expect((await getJourneyStatus(client)).runsLeft).toBe(4)
})

test('Share produces the result card as an image', async () => {
	const device = await openTonight(await server.createClient())
	await startBracket(device)
	await playMatches(device)
	const downloadEvent = device.page.waitForEvent('download')
	await device.page.getByRole('button', { name: 'Share' }).click()
	expect(await sharp(await (await downloadEvent).path()).metadata()).toMatchObject({ format: 'png', width: 358 })
})

test('the mood step shows a banner offline', async () => {
	const { page, context } = await openTonight(await server.createClient())
	await page.getByRole('radio').first().click()
	await context.setOffline(true)
	await expect(page.getByText('A journey needs an internet connection.')).toBeVisible()
	await expect(page.getByRole('button', { name: 'Start the bracket' })).toBeDisabled()
})
