import { readFile } from 'node:fs/promises'
import { test } from 'vitest'
import { chooseExportFile, EXPORT_FILES, EXPORT_TITLES, importFiles } from '../support/letterboxd-export.ts'
import { expect, startTestBrowser } from '../support/test-browser.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const browser = await startTestBrowser(server)
for (const title of EXPORT_TITLES) await server.fixtures.createTitle(title)

async function openImportScreen(importedFiles?) {
	const client = await server.createClient()
	if (importedFiles) await importFiles(client, importedFiles)
	return browser.openApp({ client, path: '/settings/letterboxd' })
}

test('acceptance check 8: an export with 3 favourites and 1 unknown title shows both counts', async () => {
	const device = await openImportScreen()
	await chooseExportFile(device, EXPORT_FILES)
	await expect(device.page.getByRole('listitem')).toHaveText([
		'3Watched',
		'1Ratings',
		'1Watchlist',
		'1Likes',
		'3Favourites',
		'1Unmatched'
	])
	await expect(device.page.getByRole('button', { name: 'The Lost Reel' })).toBeVisible()
})

test('an unmatched film is fixed by search and appears in the library', async () => {
	const { page, t } = await openImportScreen(EXPORT_FILES)
	await page.getByRole('button', { name: 'The Lost Reel' }).click()
	await page.getByRole('searchbox').fill('omar')
	await page.getByRole('button', { name: 'Omar' }).click()
	await page.getByRole('button', { name: t('letterboxd:confirmMatch') }).click()
	await page.getByRole('button', { name: t('letterboxd:openLibrary') }).click()
	await page.getByRole('tab', { name: t('library:lists.rating') }).click()
	await expect(page.getByRole('button', { name: 'Omar' }).first()).toBeVisible()
})

test('the library is exported as CSV', async () => {
	const { page, t } = await openImportScreen(EXPORT_FILES)
	await page.getByRole('tab', { name: t('letterboxd:tabs.export') }).click()
	const download = page.waitForEvent('download')
	await page.getByRole('button', { name: t('letterboxd:exportLists.watched') }).click()
	expect(await readFile(await (await download).path(), 'utf8')).toContain('The Land,1970,,,4.5,2023-12-31')
})
