import { test } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { startSwipe } from '../support/library-gestures.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { openApp } = await startTestBrowser(server)
const title = await server.fixtures.createTitle({ titleEn: 'Theeb', titleAr: 'ذيب', year: 2014 })
await server.dataSource.query(
	`INSERT INTO titles (type, title_en, year, genres)
	SELECT 'movie', 'Film ' || number, 1990, '{comedy}' FROM generate_series(1, 9999) AS number`
)
await server.app.get(CatalogueStore).applyChanges()

const getTitleRow = page => page.getByRole('button', { name: /Theeb.*2014/ })
const listEntries = async client => (await client.get('/library')).body.items

async function openLibrary(entryValues, { language = 'en', ...contextOptions } = {}) {
	const client = await server.createClient({ language })
	await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, ...entryValues })
	const device = await openApp({ client, path: '/library', ...contextOptions })
	await expect(getTitleRow(device.page)).toBeVisible()
	return { ...device, client }
}

/** Syncs run one at a time, so the request of a new sync shows that the previous one has been stored. */
async function waitForStoredLibrary(page) {
	const incrementalRequest = page.waitForRequest(/\/library\?since=/)
	await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
	await incrementalRequest
}

test('acceptance check 5: Taste asks for more ratings when the library is empty', async () => {
	const { page } = await openApp({ client: await server.createClient(), path: '/library' })
	await page.getByRole('button', { name: 'Taste' }).click()
	await expect(page.getByRole('heading', { name: 'Rate a few more films' })).toBeVisible()
})

test('acceptance check 10: a film marked watched offline reaches a second device', async () => {
	const client = await server.createClient()
	const { page, context } = await openApp({ client, path: `/title/${title.id}` })
	const watchedToggle = page.getByRole('checkbox', { name: 'Watched' })
	await watchedToggle.waitFor()
	await context.setOffline(true)
	await watchedToggle.click()
	await expect(page.getByText('1 edit waiting')).toBeVisible()

	await context.setOffline(false)
	await expect.poll(() => listEntries(client)).toHaveLength(1)
	const secondDevice = await openApp({ client: await server.createSession(client.user.id), path: '/library' })
	await expect(getTitleRow(secondDevice.page)).toBeVisible()
})

test('acceptance check 11: a liked film is in the Liked tab until it is unliked', async () => {
	const { page } = await openApp({ client: await server.createClient(), path: `/title/${title.id}` })
	await page.getByRole('checkbox', { name: 'Like' }).click()
	await page.getByRole('tab', { name: 'Library' }).click()
	await page.getByRole('tab', { name: 'Liked' }).click()
	await getTitleRow(page).click()
	await page.getByRole('checkbox', { name: 'Like', checked: true }).click()
	await page.getByRole('button', { name: 'Back' }).click()
	await expect(page.getByText('Nothing liked yet')).toBeVisible()
})

test.each([
	['en', -200],
	['ar', 200]
])('a swipe in %s removes the title from that tab only', async (language, distance) => {
	const { page, client } = await openLibrary({ watched: true, liked: true }, { language, hasTouch: true })
	const endSwipe = await startSwipe(getTitleRow(page), distance)
	await endSwipe()
	await expect(getTitleRow(page)).toBeHidden()
	await expect.poll(() => listEntries(client)).toMatchObject([{ watched: false, liked: true }])
})

test('a short drag neither removes nor opens the title, and the next press opens it', async () => {
	const { page } = await openLibrary({ watched: true })
	const positions = { sourcePosition: { x: 200, y: 50 }, targetPosition: { x: 170, y: 50 } }
	await getTitleRow(page).dragTo(getTitleRow(page), { ...positions, steps: 10 })
	await getTitleRow(page).click()
	await expect(page.getByRole('checkbox', { name: 'Watched' })).toBeChecked()
})

test('a removal from the options sheet can be undone', async () => {
	const { page } = await openLibrary({ watched: true })
	await page.getByRole('button', { name: 'Options for Theeb' }).click()
	await page.getByRole('button', { name: 'Remove from Watched' }).click()
	await expect(page.getByText('A library starts with one film')).toBeVisible()
	await page.getByRole('button', { name: 'Undo' }).click()
	await expect(getTitleRow(page)).toBeVisible()
})

test('a second tap on a star gives a half star', async () => {
	const client = await server.createClient()
	const { page } = await openApp({ client, path: `/title/${title.id}` })
	await page.getByRole('button', { name: 'Rate 4 out of 5' }).dblclick()
	await expect.poll(() => listEntries(client)).toMatchObject([{ rating: 3.5 }])
})

test('a title marked Not interested can be restored', async () => {
	const client = await server.createClient()
	await server.fixtures.createLibraryEntry({ userId: client.user.id, titleId: title.id, notInterested: true })
	const { page } = await openApp({ client, path: '/settings/not-interested' })
	await page.getByRole('button', { name: 'Restore Theeb' }).click()
	await expect.poll(() => listEntries(client)).toEqual([])
})

test.each([
	['unreachable', route => route.abort()],
	['slow', () => undefined]
])('a cold start shows the stored library and "Last updated" when the API is %s', async (_name, handleRoute) => {
	const { page } = await openLibrary({ watched: true })
	await waitForStoredLibrary(page)
	await page.route('**/api/**', handleRoute)
	await page.reload()
	await expect(getTitleRow(page)).toBeVisible()
	await expect(page.getByText('Last updated')).toBeVisible()
})

test('ten ratings in the quick-rate deck unlock the charts', async () => {
	const { page } = await openApp({ client: await server.createClient(), path: '/taste' })
	await page.getByRole('button', { name: 'Rate titles you know' }).click()
	for (let index = 0; index < 10; index++) await page.getByRole('button', { name: 'Rate 4 out of 5' }).click()
	await page.getByRole('button', { name: 'See your taste' }).click()
	await expect(page.getByRole('heading', { name: 'Here for the laughs' })).toBeVisible()
})

test('a library of 10,000 entries renders only the rows near the viewport', async () => {
	const client = await server.createClient()
	await server.dataSource.query(
		'INSERT INTO library_entries (user_id, title_id, watched) SELECT $1, id, true FROM titles',
		[client.user.id]
	)
	const { page } = await openApp({ client, path: '/library' })
	await expect(page.getByText('10000 titles')).toBeVisible()
	await expect(page.getByRole('button', { name: 'Options for Film 9999' })).toBeVisible()
	expect(await page.getByRole('button', { name: /^Options for/ }).count()).toBeLessThan(30)
})
