const respondWith = (pattern, json) => page => page.route(pattern, route => route.fulfill({ json }))

export default [
	{ name: 'cinemas-now', path: '/cinemas' },
	{
		name: 'cinemas-soon',
		path: '/cinemas',
		act: ({ page, t }) => page.getByRole('tab', { name: t('listings:cinemas.statuses.soon') }).click()
	},
	{
		name: 'cinemas-empty',
		path: '/cinemas',
		beforeLoad: respondWith('**/api/cinemas*', { items: [], nextCursor: null, cities: [] })
	},
	{
		name: 'cinemas-offline',
		path: '/cinemas',
		act: async ({ page, context, t }) => {
			await page.getByRole('checkbox', { name: t('listings:cinemas.allCities') }).waitFor()
			await page.evaluate(() => document.fonts.ready)
			await context.setOffline(true)
		}
	},
	{ name: 'whats-new-arrivals', path: '/whats-new' },
	{ name: 'whats-new-loading', path: '/whats-new', api: 'loading' },
	{ name: 'whats-new-error', path: '/whats-new', api: 'error' },
	{
		name: 'whats-new-empty',
		path: '/whats-new',
		beforeLoad: respondWith('**/api/whats-new*', { items: [], nextCursor: null, services: [], spotlight: null })
	}
]
