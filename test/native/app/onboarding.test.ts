import notifee from '@notifee/react-native'
import { COUNTRY_LABELS } from '@sahra/contract'
import { fireEvent, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'
import BootSplash from 'react-native-bootsplash'
import { fetchSignInCode } from '../support/backend'
import { expectValidScreen, findHeading, launchApp, pressControl, t } from '../support/launch-app'

const getRootView = () => screen.UNSAFE_root.find(node => node.type === 'View' && node.props.onLayout !== undefined)

test('the entry point registers the background handlers', async () => {
	await launchApp()

	expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1)
	expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1)
})

test('the splash screen stays until the first layout', async () => {
	await launchApp()
	expect(BootSplash.hide).not.toHaveBeenCalled()

	fireEvent(getRootView(), 'layout')

	expect(BootSplash.hide).toHaveBeenCalled()
})

test.each([
	['en', 'ltr'],
	['ar', 'rtl']
])('choosing %s sets the root direction to %s without a restart', async (language, direction) => {
	await launchApp()

	await pressControl('button', t(`onboarding:languageNames.${language}`))

	expect(getRootView()).toHaveStyle({ direction })
})

test('a new user passes onboarding in Arabic and reaches Home', async () => {
	const email = `${crypto.randomUUID()}@example.com`
	await launchApp()
	await expectValidScreen()

	await pressControl('button', t('onboarding:languageNames.ar'))
	await pressControl('radio', COUNTRY_LABELS.JO.ar)
	await pressControl('button', t('continue'))
	await expectValidScreen()

	fireEvent.changeText(await screen.findByLabelText(t('account:emailLabel')), email)
	await pressControl('button', t('account:sendCode'))
	const codeField = await screen.findByLabelText(t('account:codeLabel'))
	await expectValidScreen()

	fireEvent.changeText(codeField, await fetchSignInCode(email))
	await findHeading(t('onboarding:criticsTitle'))
	await expectValidScreen()

	await pressControl('button', t('onboarding:skip'))
	await screen.findByRole('tab', { name: t('tabs.home'), selected: true })
	await expectValidScreen()
	expect(NativeModules.RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledTimes(1)
})
