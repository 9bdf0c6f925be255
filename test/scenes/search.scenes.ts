const typeText = ({ page }, text) => page.getByRole('searchbox').fill(text)

export default [
	{
		name: 'search-idle',
		path: '/search',
		act: async ({ page }) => {
			for (const text of ['يوسف شاهين', 'bab el 7adid']) {
				await typeText({ page }, text)
				await page.keyboard.press('Enter')
			}
			await typeText({ page }, '')
		}
	},
	{
		name: 'search-results',
		path: '/search',
		act: async device => {
			await typeText(device, device.t.lng === 'ar' ? 'عمر' : 'omar')
			await device.page.getByText('2013').first().waitFor()
		}
	},
	{
		name: 'search-genre-sheet',
		path: '/search',
		act: ({ page, t }) => page.getByRole('button', { name: t('search:genre'), exact: true }).click()
	},
	{
		name: 'search-empty',
		path: '/search',
		act: async ({ page, t }) => {
			await page.getByRole('checkbox', { name: t('search:followed') }).click()
			await page.getByText(t('search:emptyTitle')).waitFor()
		}
	},
	{
		name: 'search-offline',
		path: '/search',
		act: async ({ page, context, t }) => {
			await page.evaluate(() => document.fonts.ready)
			await context.setOffline(true)
			await page.getByText(t('search:offline')).waitFor()
		}
	}
]
