import { test } from 'vitest'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const { createCritic, createOffer, createReview, createTitle } = server.fixtures

const openTitle = async title =>
	browser.openApp({ client: await server.createClient({ country: 'SA' }), path: `/title/${title.id}` })

test('acceptance check 4: "Followed only" shows only the two followed critics', async () => {
	const title = await createTitle()
	for (const nameEn of ['Owl', 'Falcon', 'Heron']) {
		await createReview({
			titleId: title.id,
			criticId: (await createCritic({ nameEn })).id,
			oneLinerEn: `Verdict of ${nameEn}`
		})
	}
	const { page } = await browser.openApp({ client: await server.createClient(), path: '/feed' })
	await expect(page.getByText('Verdict of Heron')).toBeVisible()
	await page.getByRole('button', { name: 'Critics' }).click()
	await page.getByRole('checkbox', { name: 'Follow Owl' }).click()
	await page.getByRole('checkbox', { name: 'Follow Falcon' }).click()
	await page.getByRole('button', { name: 'Back' }).click()
	await page.getByRole('checkbox', { name: 'Followed only' }).click()
	await expect
		.poll(async () => (await page.getByText(/^Verdict of/).allTextContents()).sort())
		.toEqual(['Verdict of Falcon', 'Verdict of Owl'])
})

test('acceptance check 6: a Netflix offer opens its web URL when the app is not installed', async () => {
	const title = await createTitle()
	const offer = await createOffer({ titleId: title.id, country: 'SA' })
	const { page, openedUrls } = await openTitle(title)
	await page.getByRole('button', { name: 'Open in Netflix' }).click()
	await expect.poll(() => openedUrls).toEqual([offer.webUrl])
})

test('an offer with no usable link shows "Not available to open"', async () => {
	const title = await createTitle()
	await createOffer({ titleId: title.id, webUrl: null })
	const { page } = await openTitle(title)
	await page.getByRole('button', { name: 'Open in Netflix' }).click()
	await expect(page.getByRole('alert')).toHaveText('Not available to open')
})

test('a review’s video opens with one tap and keeps its start time', async () => {
	const title = await createTitle()
	const videoUrl = 'https://video.example/watch?v=1&t=95'
	await createReview({ titleId: title.id, criticId: (await createCritic()).id, videoUrl })
	const { page, openedUrls } = await openTitle(title)
	await page.getByRole('button', { name: /^Watch review/ }).click()
	await expect.poll(() => openedUrls).toEqual([videoUrl])
})
