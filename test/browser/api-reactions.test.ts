import { BRACKET_SIZE, TIER_REQUIRED } from '@sahra/contract'
import { test, vi } from 'vitest'
import { serveFakeApi } from '../support/fake-api-server.ts'
import { BEHAVIOURS, createDelay, createFakeApi, createRefusal, SIGN_IN_CODE } from '../support/fake-api.ts'
import { openSignInScreen, requestEmailCode } from '../support/sign-in.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { playMatches, startBracket } from '../support/tonight.ts'

const ONE_LINER = 'A perfect evening.'

const api = createFakeApi()
const server = await serveFakeApi(api)
const { openApp } = await startTestBrowser(server)
const [title] = Array.from({ length: BRACKET_SIZE }, () => api.createTitle())
api.createReview(title, ONE_LINER)

const openFeed = () => openApp({ client: api.createAccount(), path: '/feed' })
const countRefreshes = () => server.requests.filter(request => request.url === '/auth/refresh').length

async function submitExpertScore() {
	const client = api.createAccount({ tier: 'expert', displayName: 'Laila' })
	const { page } = await openApp({ client, path: `/title/${title.id}/score` })
	await page.getByRole('slider').click()
	await page.getByRole('button', { name: 'Publish' }).click()
	return page
}

test('a new user signs in and finishes a journey against the fake API', async () => {
	const device = await openApp({ locale: 'en-SA', reducedMotion: 'reduce' })
	await openSignInScreen(device)
	const codeField = await requestEmailCode({ ...device, email: 'new@example.com' })
	await codeField.fill(SIGN_IN_CODE)
	await device.page.getByRole('button', { name: 'Skip' }).click()
	await device.page.getByRole('button', { name: 'Start Tonight' }).click()
	await startBracket(device)
	await playMatches(device)
	await expect(device.page.getByText('Tonight’s pick')).toBeVisible()
})

test.for([
	['is slow', createDelay(new Promise(() => undefined))],
	['drops the connection', BEHAVIOURS.dropRequest],
	['fails with status 500', createRefusal(500)]
])('the cached feed shows with "Last updated" when the API %s', async ([, behaviour]) => {
	const { page } = await openFeed()
	await expect(page.getByText(ONE_LINER)).toBeVisible()
	await page.waitForLoadState('networkidle')
	server.setBehaviour('/feed', behaviour)
	await page.reload()
	await expect(page.getByText('Last updated')).toBeVisible()
	await expect(page.getByText(ONE_LINER)).toBeVisible()
})

test('a 401 causes one refresh, after which the request succeeds', async () => {
	server.setBehaviour('/feed', vi.fn(BEHAVIOURS.succeed).mockImplementationOnce(createRefusal(401)))
	const { page } = await openFeed()
	await expect(page.getByText(ONE_LINER)).toBeVisible()
	expect(countRefreshes()).toBe(1)
})

test('a 401 that persists after one refresh returns to sign-in', async () => {
	server.setBehaviour('/feed', createRefusal(401))
	const { page, t } = await openFeed()
	await expect(page.getByRole('textbox', { name: t('account:emailLabel') })).toBeVisible()
	expect(countRefreshes()).toBe(1)
})

test('a 403 for a missing tier opens the upgrade sheet', async () => {
	server.setBehaviour('/expert-scores', createRefusal(403, 'This needs Cinema Expert.', TIER_REQUIRED))
	const page = await submitExpertScore()
	await expect(page.getByRole('dialog')).toContainText('This needs Cinema Expert.')
})

test('a 422 shows its validation message', async () => {
	server.setBehaviour('/expert-scores', createRefusal(422, 'That comment is too long.'))
	const page = await submitExpertScore()
	await expect(page.getByRole('alert')).toContainText('That comment is too long.')
})
