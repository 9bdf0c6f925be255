export default [
	{ name: 'settings', login: 'expert', path: '/settings' },
	{ name: 'settings-country', path: '/settings/country' },
	{ name: 'settings-services', login: 'pro', path: '/settings/services' },
	{
		name: 'settings-sign-out',
		login: 'free',
		path: '/settings',
		act: ({ page, t }) => page.getByRole('button', { name: t('settings:signOut') }).click()
	}
]
