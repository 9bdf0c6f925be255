import { test } from 'vitest'
import { createExpertFixtures } from '../support/experts.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
const { createExpert, createReviewedTitle, setVerified } = createExpertFixtures(server)

const COMMENT = 'The editing says what he cannot.'
const SCORE_TICK_COUNT = 21

const pressButton = (page, name) => page.getByRole('button', { name }).click()

/** Returns the page coordinates of the slider's tick at `tickIndex`, counted from the left. */
async function getTickPosition(page, tickIndex) {
	const box = await page.getByRole('slider').boundingBox()
	return [box.x + (box.width * (tickIndex + 0.5)) / SCORE_TICK_COUNT, box.y + box.height / 2]
}

/** Opens the menu of a new Expert's comment on Title Detail, as its author or as a reader. */
async function openCommentMenu({ isAuthor, expertVerified = true }) {
	const title = await server.fixtures.createTitle()
	const expert = await createExpert({ displayName: 'Laila', expertVerified })
	await expert.post('/expert-scores', { titleId: title.id, score: 9, comment: COMMENT })
	const client = isAuthor ? await server.createSession(expert.user.id) : await server.createClient()
	const { page } = await browser.openApp({ client, path: `/title/${title.id}` })
	await pressButton(page, 'Options for the score by Laila')
	return page
}

async function openScoreScreen(userValues?) {
	const title = await server.fixtures.createTitle()
	return browser.openApp({ client: await createExpert(userValues), path: `/title/${title.id}/score` })
}

test('acceptance check 9: an Expert’s score of 9 changes the rating only after verification', async () => {
	const title = await createReviewedTitle(5)
	await server.fixtures.createReview({
		titleId: title.id,
		criticId: (await server.fixtures.createCritic()).id,
		score: 7
	})
	const client = await server.createClient({ tier: 'expert' })
	const { page } = await browser.openApp({ client, path: `/title/${title.id}` })

	await pressButton(page, 'Add your Expert score')
	await page.mouse.click(...(await getTickPosition(page, 18)))
	await page.getByLabel('Public name').fill('Laila')
	await pressButton(page, 'Publish')
	await expect(page.getByRole('article').filter({ hasText: 'Laila' }).getByLabel('9 out of 10')).toBeVisible()
	await expect(page.getByRole('img', { name: '6 out of 10', exact: true }).first()).toBeVisible()
	await expect(page.getByRole('img', { name: '6.6 out of 10' })).toHaveCount(0)

	await setVerified(client, true)
	await page.reload()
	// (5 + 7 + 0.5 x 9) / 2.5 = 6.6
	await expect(page.getByRole('img', { name: '6.6 out of 10' })).toBeVisible()
})

test('dragging the slider to the left raises the score in Arabic', async () => {
	const { page } = await openScoreScreen({ language: 'ar' })
	await page.mouse.move(...(await getTickPosition(page, 15)))
	await page.mouse.down()
	await page.mouse.move(...(await getTickPosition(page, 3)), { steps: 6 })
	await page.mouse.up()
	await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '8.5 من 10')
})

test('leaving with a typed comment asks first', async () => {
	const { page } = await openScoreScreen()
	await page.getByLabel('Your comment').fill(COMMENT)
	await pressButton(page, 'Back')
	await pressButton(page, 'Cancel')
	await expect(page.getByLabel('Your comment')).toHaveValue(COMMENT)

	await pressButton(page, 'Back')
	await pressButton(page, 'Leave without saving')
	await expect(page.getByLabel('Your comment')).toHaveCount(0)
})

test('a failed save shows the error and keeps the comment', async () => {
	const { page } = await openScoreScreen()
	await page.route('**/api/expert-scores', route => route.abort())
	await pressButton(page, 'Up half a point')
	await page.getByLabel('Your comment').fill(COMMENT)
	await pressButton(page, 'Publish')
	await expect(page.getByRole('alert')).toContainText('Check your internet connection')
	await expect(page.getByLabel('Your comment')).toHaveValue(COMMENT)
})

test('a verified Expert pins their comment', async () => {
	const page = await openCommentMenu({ isAuthor: true })
	await pressButton(page, 'Pin comment')
	await expect(page.getByRole('article').getByText('Pinned')).toBeVisible()
})

test('pinning leads an unverified Expert to a verification request instead of the upgrade sheet', async () => {
	const page = await openCommentMenu({ isAuthor: true, expertVerified: false })
	await pressButton(page, 'Pin comment')
	await expect(page.getByRole('dialog')).toHaveCount(0)
	await page.getByLabel('Tell the editors about your experience').fill('Ten years of reviews.')
	await pressButton(page, 'Request verification')
	await expect(page.getByText('Your request is with the editors')).toBeVisible()
})

test('reporting a comment hides it from the reporter', async () => {
	const page = await openCommentMenu({ isAuthor: false })
	await pressButton(page, 'Report comment')
	await pressButton(page, 'Spoils the story')
	await expect(page.getByText(COMMENT)).toHaveCount(0)
})

test('a blocked Expert disappears from the title and can be unblocked in Settings', async () => {
	const page = await openCommentMenu({ isAuthor: false })
	await pressButton(page, 'Block Laila')
	await expect(page.getByText(COMMENT)).toHaveCount(0)

	await page.goto('/settings/blocked')
	await pressButton(page, 'Unblock Laila')
	await expect(page.getByText('You have not blocked anyone')).toBeVisible()
})
