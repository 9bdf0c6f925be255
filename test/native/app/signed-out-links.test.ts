import { COUNTRY_LABELS } from '@sahra/contract'
import { fireEvent, screen } from '@testing-library/react-native'
import { fetchSignInCode } from '../support/backend'
import { expectCurrentRoute, launchApp, openLink, pressControl, t } from '../support/launch-app'

async function completeOnboarding() {
	const email = `${crypto.randomUUID()}@example.com`
	await pressControl('button', t('onboarding:languageNames.en'))
	await pressControl('radio', COUNTRY_LABELS.JO.en)
	await pressControl('button', t('continue'))
	fireEvent.changeText(await screen.findByLabelText(t('account:emailLabel')), email)
	await pressControl('button', t('account:sendCode'))
	fireEvent.changeText(await screen.findByLabelText(t('account:codeLabel')), await fetchSignInCode(email))
	await pressControl('button', t('onboarding:skip'))
}

test('a sahra:// link received while signed out opens after onboarding', async () => {
	await launchApp()
	await openLink('sahra://tonight')

	await completeOnboarding()

	await expectCurrentRoute('Tonight')
})
