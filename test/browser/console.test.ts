import { test } from 'vitest'
import { SESSION_TOKEN_TTL_MS } from '../../server/src/auth/sessions.service.ts'
import { setEditorRole } from '../../server/src/console/editor-role.ts'
import { createEditor, createImage } from '../support/console-api.ts'
import { listSeriousViolations } from '../support/accessibility.ts'
import { selectFile, startTestConsole, typeFields } from '../support/console-browser.ts'
import { expect } from '../support/test-browser.ts'
import { playMatches, startBracket } from '../support/tonight.ts'

const { server, browser, openConsole } = await startTestConsole('production')
const { fixtures } = server

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

async function saveForm(page, expectedNotice) {
	await clickButton(page, 'Save')
	await page.getByRole('alert').getByText(expectedNotice).waitFor()
}

async function signIn(page, email) {
	await page.getByLabel('E-mail').fill(email)
	await clickButton(page, 'Send the code')
	await page.getByLabel('Sign-in code').waitFor()
	await page.getByLabel('Sign-in code').fill(server.readSignInCode(email))
	await clickButton(page, 'Sign in')
}

async function importRows(page, tabName, rows) {
	await page.getByRole('tab', { name: tabName }).click()
	await selectFile(page, 'upload.csv', rows.join('\r\n'))
	await clickButton(page, 'Apply the changes')
	await page.getByText('Imported', { exact: true }).waitFor()
}

async function openReviewForm(page) {
	await page.keyboard.press('Alt+KeyN')
	await page.getByRole('heading', { name: 'New review' }).waitFor()
	await expect(page.getByRole('combobox', { name: 'Critic' })).toBeFocused()
}

/** Presses `key` once the searches for the typed critic and title have completed. */
async function submitReview(page, key) {
	for (const name of ['Critic', 'Title']) await expect(page.getByRole('combobox', { name })).not.toHaveValue('')
	await page.keyboard.press(key)
}

test('from an empty database, an editor fills Sahra and a viewer reads the review and plays a journey', async () => {
	const numbers = [1, 2, 3, 4, 5, 6, 7, 8]
	await setEditorRole(server.dataSource, 'grant', 'first@example.com')
	const { page } = await openConsole()
	await signIn(page, 'first@example.com')
	await page.getByRole('main').getByRole('link', { name: 'Import a file' }).click()
	await importRows(page, 'Titles', [
		'externalId,type,titleAr,titleEn,genres',
		...numbers.map(number => `t${number},movie,ضحكة ${number},Laugh ${number},comedy`)
	])
	await importRows(page, 'Streaming offers', [
		'externalId,country,serviceId,webUrl',
		...numbers.map(number => `t${number},SA,shahid,https://stream.example/${number}`)
	])
	await page.getByRole('link', { name: 'Critics', exact: true }).click()
	await page.getByRole('link', { name: 'New critic' }).click()
	await page.getByLabel('English name').fill('Balcony Voice')
	await saveForm(page, 'Added')
	await openReviewForm(page)
	await typeFields(page, [
		'bal',
		'https://video.example/1',
		'laugh 3',
		'9',
		'ضحك حتى آخر مشهد',
		'Funny to the last scene'
	])
	await submitReview(page, 'Enter')
	await page.getByRole('cell', { name: 'Funny to the last scene' }).waitFor()

	const viewer = await browser.openApp({ client: await server.createClient(), path: '/feed' })
	await expect(viewer.page.getByText('Funny to the last scene')).toBeVisible()
	await viewer.page.goto('/tonight')
	await startBracket(viewer)
	await playMatches(viewer)
	await expect(viewer.page.getByText(viewer.t('tonight:winner'))).toBeVisible()
})

test('a viewer who signs in is told that the account is not an editor', async () => {
	const { page } = await openConsole()
	await signIn(page, 'viewer@example.com')
	await expect(page.getByText("This account is not an editor's")).toBeVisible()
})

test('a review typed ahead of the search results gets the best matching critic and title', async () => {
	const critic = await fixtures.createCritic({ nameEn: 'Matinee Notes' })
	const title = await fixtures.createTitle({ titleAr: 'باب الحديد', titleEn: 'Cairo Station' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await openReviewForm(page)
	const pendingSearches = []
	await page.route(/api\/(titles|critics)\?/, route => pendingSearches.push(route))
	await typeFields(page, ['mat', 'https://video.example/watch?v=2&t=95', 'باب ال', '٨٫٥', 'تحفة', 'A masterpiece'])
	for (const route of pendingSearches) await route.continue()
	await expect(page.getByRole('combobox', { name: 'Title' })).toHaveValue(/Cairo Station/)
	await expect(page.getByRole('combobox', { name: 'Critic' })).toHaveValue('Matinee Notes')
	await saveForm(page, 'Added')
	expect(await editor.listRecords('reviews', { criticId: critic.id })).toMatchObject([
		{ titleId: title.id, score: 8.5, oneLinerAr: 'تحفة', videoUrl: 'https://video.example/watch?v=2&t=95' }
	])
})

test('Ctrl+Enter starts another review from the same video with its own start time', async () => {
	const critic = await fixtures.createCritic({ nameEn: 'Double Bill' })
	await fixtures.createTitle({ titleEn: 'Wadjda' })
	await fixtures.createTitle({ titleEn: 'Theeb' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await openReviewForm(page)
	await typeFields(page, ['dou', 'https://video.example/3?t=30', 'wadj', '8', 'الأول', 'The first of two'])
	await submitReview(page, 'Control+Enter')
	await expect(page.getByRole('combobox', { name: 'Title' })).toBeFocused()
	await typeFields(page, ['thee', '7', 'الثاني', 'The second of two', '12:30'])
	await submitReview(page, 'Enter')
	await page.getByRole('cell', { name: 'The second of two' }).waitFor()
	const reviews = await editor.listRecords('reviews', { criticId: critic.id })
	expect(reviews.map(review => review.videoUrl)).toEqual([
		'https://video.example/3?t=750',
		'https://video.example/3?t=30'
	])
})

test("a conflicting save shows the other editor's change and then keeps both edits", async () => {
	const editor = await createEditor(server)
	const title = await editor.createRecord('titles', { type: 'movie', titleEn: 'Contested' })
	const { page } = await openConsole({ editor, route: `/titles/${title.id}` })
	await page.getByLabel('Year').fill('1999')
	await editor.updateRecord('titles', title, { titleAr: 'اسم من محرّر آخر' })
	await saveForm(page, 'اسم من محرّر آخر')
	expect(await listSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Combine with my edits')
	await saveForm(page, 'Saved')
	expect(await editor.getRecord('titles', title.id)).toMatchObject({ year: 1999, titleAr: 'اسم من محرّر آخر' })
})

test('a title is entered with people, tones, aliases and an uploaded poster', async () => {
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor, route: '/titles/create' })
	await page.getByLabel('Arabic title').fill('المومياء')
	await page.getByLabel('Aliases').fill('The Night of Counting the Years')
	await page.getByLabel('Thoughtful').check()
	await clickButton(page, 'Add a director')
	await typeFields(page, ['شادي عبد السلام', 'Shadi Abdel Salam'])
	await selectFile(page, 'poster.png', await createImage())
	await expect(page.locator('main img')).toHaveJSProperty('naturalWidth', 600)
	await saveForm(page, 'Added')
	expect((await editor.listRecords('titles'))[0]).toMatchObject({
		aliases: ['The Night of Counting the Years'],
		tone: ['thoughtful'],
		directors: ['Shadi Abdel Salam'],
		directorsAr: ['شادي عبد السلام'],
		posterUrl: expect.stringContaining('/images/')
	})
})

test('a themed night is scheduled in the time zone of the browser', async () => {
	const title = await fixtures.createTitle({ titleEn: 'Caramel' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor, route: '/themed-nights/create', timezoneId: 'Asia/Riyadh' })
	await page.getByLabel('English name').fill('Beirut night')
	await page.getByRole('combobox', { name: 'Titles' }).fill('Caramel')
	await page.getByRole('option', { name: 'Caramel' }).click()
	await page.getByLabel('Send at').fill('2099-03-05T20:00')
	await saveForm(page, 'Added')
	expect(await editor.listRecords('themed-nights')).toMatchObject([
		{ titleIds: [title.id], sendAt: '2099-03-05T17:00:00.000Z' }
	])
})

test('an offer is entered for a service that Sahra has no label for', async () => {
	const title = await fixtures.createTitle({ titleEn: 'Papicha' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor, route: '/offers/create' })
	await page.getByRole('combobox', { name: 'Title' }).fill('Papicha')
	await page.getByRole('option', { name: 'Papicha' }).click()
	for (const [field, option] of [
		['Country', 'Oman'],
		['Service', 'Another service']
	]) {
		await page.getByRole('combobox', { name: field }).click()
		await page.getByRole('option', { name: option }).click()
	}
	await page.getByLabel('Service name').fill('Today Films')
	await page.getByLabel('Service id').pressSequentially('today')
	await saveForm(page, 'Added')
	expect(await editor.listRecords('offers', { titleId: title.id })).toMatchObject([
		{ country: 'OM', serviceId: 'today', serviceName: 'Today Films' }
	])
})

test('likely duplicates are merged from the dashboard', async () => {
	const survivor = await fixtures.createTitle({ titleEn: 'The Land' })
	const duplicate = await fixtures.createTitle({ titleEn: 'Land' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await page.getByRole('link', { name: 'Compare' }).click()
	await expect(page.getByRole('combobox', { name: 'Title to keep' })).toHaveValue(/The Land/)
	await clickButton(page, 'Merge')
	await clickButton(page, 'Confirm')
	await page.getByText('No likely duplicates').waitFor()
	expect(await editor.getRecord('titles', duplicate.id)).toMatchObject({ mergedIntoId: survivor.id })
})

test('markup and formulas stay text in the console and in the app', async () => {
	const text = '=1+1<script>console.error(1)</script><img src=x onerror=console.error(2)> %{name} $&'
	const editor = await createEditor(server)
	const title = await editor.createRecord('titles', { type: 'movie', titleEn: text })
	const critic = await editor.createRecord('critics', { nameEn: text })
	await editor.createRecord('reviews', { titleId: title.id, criticId: critic.id, score: 5, oneLinerEn: text })
	const { page } = await openConsole({ editor, route: '/reviews' })
	await expect(page.getByRole('cell').getByText(text)).toHaveCount(3)
	await page.getByRole('link', { name: 'Audit log' }).click()
	await expect(page.getByRole('region', { name: 'Audit log' }).getByText(text)).toHaveCount(3)
	const viewer = await browser.openApp({ client: await server.createClient(), path: '/feed' })
	await expect(viewer.page.getByText(text).last()).toBeVisible()
})

test('switching to Arabic mirrors the page and keeps the typed text and the direction of each field', async () => {
	const { page } = await openConsole({ editor: await createEditor(server), route: '/critics/create' })
	await page.getByLabel('English name').fill('Unsaved')
	await clickButton(page, 'العربية')
	await expect(page.getByRole('main')).toHaveCSS('direction', 'rtl')
	await expect(page.getByLabel('الاسم بالإنجليزية')).toHaveValue('Unsaved')
	await expect(page.getByLabel('الاسم بالإنجليزية')).toHaveCSS('direction', 'ltr')
})

test('a save that fails offline is reported and succeeds after reconnecting', async () => {
	const editor = await createEditor(server)
	const { page, context } = await openConsole({ editor, route: '/critics/create' })
	await page.getByLabel('English name').fill('Offline Draft')
	await context.setOffline(true)
	await saveForm(page, 'Could not reach the server')
	await context.setOffline(false)
	await saveForm(page, 'Added')
	expect(await editor.listRecords('critics', { q: 'offline' })).toHaveLength(1)
})

test('leaving a form with typed text asks first', async () => {
	const { page } = await openConsole({ editor: await createEditor(server), route: '/critics/create' })
	await page.getByLabel('English name').fill('Unsaved')
	await page.getByRole('link', { name: 'Audit log' }).click()
	await clickButton(page, 'Cancel')
	await expect(page.getByLabel('English name')).toHaveValue('Unsaved')
})

test('a record is deleted after a confirmation', async () => {
	const critic = await fixtures.createCritic()
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor, route: `/critics/${critic.id}` })
	await clickButton(page, 'Delete')
	await clickButton(page, 'Confirm')
	await page.getByRole('heading', { name: 'Critics' }).waitFor()
	expect((await editor.get(`critics/${critic.id}`)).status).toBe(404)
})

test('a list is searched, and shows its rows again when the filters are cleared', async () => {
	await fixtures.createCritic({ nameEn: 'Night Owl' })
	const { page } = await openConsole({ editor: await createEditor(server), route: '/critics' })
	await page.getByLabel('Search').fill('nobody')
	await clickButton(page, 'Clear filters')
	await expect(page.getByRole('cell', { name: 'Night Owl' })).toBeVisible()
	await expect(page.getByLabel('Search')).toHaveValue('')
})

test('a draft is reached from the dashboard and published', async () => {
	const [critic, title] = [await fixtures.createCritic(), await fixtures.createTitle()]
	const draft = await fixtures.createReview({ criticId: critic.id, titleId: title.id, status: 'draft' })
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await page.getByRole('link', { name: 'Draft reviews' }).click()
	await page.getByRole('link', { name: 'Edit', exact: true }).click()
	await page.getByRole('radio', { name: 'Published' }).check()
	await saveForm(page, 'Saved')
	expect((await editor.getRecord('reviews', draft.id)).status).toBe('published')
})

test('signing out ends the session on the server', async () => {
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await clickButton(page, 'Sign out')
	await page.getByLabel('E-mail').waitFor()
	expect((await editor.get('titles')).status).toBe(401)
})

test('an editor whose role is revoked returns to the sign-in page', async () => {
	const editor = await createEditor(server)
	const { page } = await openConsole({ editor })
	await setEditorRole(server.dataSource, 'revoke', editor.client.user.email)
	await page.goto('#/titles')
	await expect(page.getByRole('button', { name: 'Send the code' })).toBeVisible()
})

test('an expired session token is refreshed without a new sign-in', async ({ onTestFinished }) => {
	onTestFinished(server.clock.resetTime)
	const editor = await createEditor(server)
	server.clock.advanceTime(SESSION_TOKEN_TTL_MS + 1)
	const { page } = await openConsole({ editor })
	await expect(page.getByText('Draft reviews')).toBeVisible()
})
