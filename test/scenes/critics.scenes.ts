const createTitlePath =
	externalId =>
	async ({ server }) => {
		const [{ id }] = await server.dataSource.query('SELECT id FROM titles WHERE external_id = $1', [externalId])
		return `/title/${id}`
	}

const createScrollAction =
	key =>
	({ page, t }) =>
		page
			.getByText(t(key), { exact: true })
			.first()
			.evaluate(element => element.scrollIntoView({ block: 'center' }))

export default [
	{ name: 'feed', login: 'pro', path: '/feed' },
	{ name: 'feed-empty', path: '/feed', act: ({ page }) => page.getByRole('checkbox').click() },
	{ name: 'feed-loading', path: '/feed', api: 'loading' },
	{ name: 'feed-offline', path: '/feed', api: 'unreachable' },
	{ name: 'critics', login: 'pro', path: '/critics' },
	{ name: 'critic-profile', login: 'pro', path: '/critic/1' },
	{ name: 'title', login: 'pro', path: createTitlePath('demo-cairo-station-1958') },
	{
		name: 'title-availability',
		login: 'pro',
		path: createTitlePath('demo-theeb-2014'),
		act: createScrollAction('title:streaming')
	},
	{
		name: 'title-locked-breakdown',
		login: 'free',
		path: createTitlePath('demo-wadjda-2012'),
		act: createScrollAction('title:about')
	},
	{
		name: 'title-empty',
		path: async ({ server }) => {
			const title = await server.fixtures.createTitle({
				titleAr: 'زيارة إلى دار السينما القديمة في آخر شارع الميناء',
				titleEn: '',
				year: 1932
			})
			return `/title/${title.id}`
		}
	},
	{ name: 'title-not-found', path: '/title/999999' }
]
