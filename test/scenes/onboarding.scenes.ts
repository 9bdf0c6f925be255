import { randomUUID } from 'node:crypto'
import { signInThroughScreen } from '../support/sign-in.ts'

const selectLanguage = ({ page, t }) =>
	page.getByRole('button', { name: t(`onboarding:languageNames.${t.lng}`) }).click()

export default [
	{ name: 'welcome', login: null },
	{ name: 'onboarding-country', login: null, act: selectLanguage },
	{
		name: 'critic-picker',
		login: null,
		act: async ({ page, t, server }) => {
			await selectLanguage({ page, t })
			await page.getByRole('button', { name: t('continue') }).click()
			await signInThroughScreen({ page, t, server, email: `${randomUUID()}@example.com` })
			await page.getByRole('checkbox').first().click()
		}
	}
]
