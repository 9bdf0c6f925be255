import { chooseExportFile, EXPORT_COUNTS, EXPORT_FILES, importFiles } from '../support/letterboxd-export.ts'

const PATH = '/settings/letterboxd'
const EXTRA_ROWS = '2024-05-19,Cairo,1963,https://boxd.it/y\r\n2024-05-19,Wadjda,soon,https://boxd.it/x\r\n'
const FILES_WITH_BAD_ROW = { ...EXPORT_FILES, 'watchlist.csv': EXPORT_FILES['watchlist.csv'] + EXTRA_ROWS }

const createImportedPath =
	files =>
	async ({ client }) => {
		await importFiles(client, files)
		return PATH
	}

export default [
	{ name: 'letterboxd-start', path: PATH },
	{
		name: 'letterboxd-export',
		path: PATH,
		act: ({ page, t }) => page.getByRole('tab', { name: t('letterboxd:tabs.export') }).click()
	},
	{
		name: 'letterboxd-refused',
		path: PATH,
		act: async device => {
			await chooseExportFile(device, { 'photo.jpg': '' })
			await device.page.getByRole('alert').waitFor()
		}
	},
	{
		name: 'letterboxd-progress',
		path: async ({ server, client }) => {
			const values = { userId: client.user.id, state: 'matching', progress: 0.64, counts: EXPORT_COUNTS }
			await server.fixtures.insertRow('letterboxd_imports', values)
			return PATH
		}
	},
	{ name: 'letterboxd-summary', path: createImportedPath(FILES_WITH_BAD_ROW) },
	{
		name: 'letterboxd-problems',
		path: createImportedPath(FILES_WITH_BAD_ROW),
		act: ({ page, t }) => page.getByRole('button', { name: t('letterboxd:problems', { total: 1 }) }).click()
	},
	{ name: 'letterboxd-failed', path: createImportedPath({ 'watched.csv': 'Film,Seen\r\nOmar,yes\r\n' }) },
	{
		name: 'letterboxd-match',
		path: createImportedPath(FILES_WITH_BAD_ROW),
		act: async ({ page }) => {
			await page.getByRole('button', { name: 'Cairo' }).click()
			await page.getByRole('button', { name: 'Cairo Station' }).click()
		}
	}
]
