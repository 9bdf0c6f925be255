export default [
	{ name: 'settings', path: '/settings' },
	{
		name: 'settings-sign-out',
		path: '/settings',
		act: ({ page, t }) => page.getByRole('button', { name: t('settings:signOut') }).click()
	},
	{ name: 'tonight-moods', path: '/tonight?mood=thrill' },
	{ name: 'home-loading', api: 'loading' }
]
