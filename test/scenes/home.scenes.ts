import { playMatches, startBracket } from '../support/tonight.ts'

export default [
	{ name: 'home', login: 'free' },
	{
		name: 'home-no-follows',
		act: ({ page, t }) => page.getByRole('button', { name: t('critics:feed.findCritics') }).scrollIntoViewIfNeeded()
	},
	{ name: 'home-loading', api: 'loading' },
	{ name: 'home-error', api: 'error' },
	{
		name: 'home-offline',
		login: 'pro',
		act: async ({ page, context, t }) => {
			await page.getByText(t('home:question')).waitFor()
			await context.setOffline(true)
		}
	},
	{ name: 'tonight-moods', path: '/tonight?mood=thrill' },
	{ name: 'tonight-offline', path: '/tonight', act: ({ context }) => context.setOffline(true) },
	{
		name: 'tonight-bracket',
		user: { tier: 'pro' },
		path: '/tonight',
		act: async device => {
			await startBracket(device)
			await playMatches(device, 2)
		}
	},
	{
		name: 'tonight-result',
		path: '/tonight',
		act: async device => {
			await startBracket(device)
			await playMatches(device)
		}
	}
]
