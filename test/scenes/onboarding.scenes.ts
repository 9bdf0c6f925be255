export default [
	{ name: 'welcome', login: null },
	{
		name: 'onboarding-country',
		login: null,
		act: ({ page, t }) => page.getByRole('button', { name: t(`onboarding:languageNames.${t.lng}`) }).click()
	}
]
