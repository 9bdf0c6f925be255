import { startSwipe } from '../support/library-gestures.ts'

const getFirstOptionsButton = (page, t) =>
	page.getByRole('button', { name: t('library:options', { name: '' }) }).first()
const selectTab = (page, t, list) => page.getByRole('tab', { name: t(`library:lists.${list}`) }).click()

export default [
	{ name: 'library-watched', login: 'pro', path: '/library' },
	{
		name: 'library-watchlist-offline',
		login: 'pro',
		path: '/library',
		act: async ({ page, context, t }) => {
			await selectTab(page, t, 'onWatchlist')
			await getFirstOptionsButton(page, t).waitFor()
			await context.setOffline(true)
		}
	},
	{
		name: 'library-swipe',
		isMidGesture: true,
		login: 'pro',
		path: '/library',
		act: async ({ page, t, client }) => {
			await selectTab(page, t, 'liked')
			const firstRow = page.getByRole('button', { name: t('library:lists.liked') }).first()
			await startSwipe(firstRow, client.user.language === 'ar' ? 150 : -150)
		}
	},
	{
		name: 'library-options',
		login: 'pro',
		path: '/library',
		act: ({ page, t }) => getFirstOptionsButton(page, t).click()
	},
	{ name: 'library-empty', path: '/library' },
	{ name: 'library-loading', path: '/library', api: 'loading' },
	{ name: 'library-error', path: '/library', api: 'error' },
	{
		name: 'not-interested',
		path: async ({ server, client }) => {
			await server.dataSource.query(
				'INSERT INTO library_entries (user_id, title_id, not_interested) SELECT $1, id, true FROM titles ORDER BY id LIMIT 3',
				[client.user.id]
			)
			return '/settings/not-interested'
		}
	},
	{ name: 'taste-card', login: 'pro', path: '/taste' },
	{
		name: 'taste-charts',
		login: 'pro',
		path: '/taste',
		act: ({ page, t }) =>
			page
				.getByRole('heading', { name: t('taste:decades') })
				.evaluate(heading => heading.parentElement.scrollIntoView())
	},
	{ name: 'taste-prompt', path: '/taste' },
	{ name: 'quick-rate', path: '/quick-rate' }
]
