import NetInfo from '@react-native-community/netinfo'
import * as Sentry from '@sentry/react-native'
import { AppState, Linking } from 'react-native'
import Config from 'react-native-config'
import { getCountry, getLocales } from 'react-native-localize'
import { createNativeServices } from '../../../app/src/services/native'

const DEFAULT_SETTINGS = { ...Config }

function createServices(settings = {}) {
	Object.assign(Config, DEFAULT_SETTINGS, settings)
	return createNativeServices()
}

describe('build settings', () => {
	test('the API client calls API_URL', async () => {
		const request = createServices().api.sendRequest({ url: '/me' })

		await expect(request).rejects.toMatchObject({ failure: { status: 401 } })
	})

	test('the legal links come from the settings', () => {
		const { legalUrls } = createServices()

		expect(legalUrls).toEqual({ privacyPolicy: 'https://sahra.example/privacy', terms: 'https://sahra.example/terms' })
	})

	test.each([
		['API_URL', undefined],
		['API_URL', 'api.sahra.example'],
		['TERMS_URL', ''],
		['SENTRY_DSN', 'not a DSN']
	])('the error names %s when it is %p', (name, value) => {
		expect(() => createServices({ [name]: value })).toThrow(`${name} must be an http or https URL`)
	})
})

describe('crash reporter', () => {
	test('is disabled when SENTRY_DSN is empty', () => {
		createServices()

		expect(Sentry.init.mock.lastCall[0]).toMatchObject({ enabled: false })
	})

	test('starts with SENTRY_DSN and without personal data', () => {
		const dsn = 'https://key@sentry.sahra.example/1'

		createServices({ SENTRY_DSN: dsn })

		expect(Sentry.init.mock.lastCall[0]).toMatchObject({ dsn, enabled: true, sendDefaultPii: false })
	})

	test('identifies the user by id only', () => {
		createServices().crashReporter.setUserId('user-1')

		expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' })
	})
})

describe('network monitor', () => {
	test.each([
		[true, true],
		[false, false],
		[null, true]
	])('reports isConnected %p as isOnline %p', (isConnected, expected) => {
		const listener = jest.fn()
		createServices().network.onConnectivityChange(listener)

		NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false })

		expect(listener).toHaveBeenCalledWith(expected)
	})

	test('sends no reachability request to a third party', () => {
		createServices()

		expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
	})
})

describe('device', () => {
	test("combines the first preferred language with the device's region", () => {
		getLocales.mockReturnValueOnce([{ languageCode: 'ar', countryCode: 'EG' }, { languageCode: 'en' }])
		getCountry.mockReturnValueOnce('JO')

		expect(createServices().device.getLocale()).toEqual({ languageCode: 'ar', countryCode: 'JO' })
	})

	test('reports only the active state as a return to the foreground', () => {
		const listener = jest.fn()
		createServices().device.onForeground(listener)

		for (const state of ['inactive', 'background', 'active']) AppState.addEventListener.mock.lastCall[1](state)

		expect(listener).toHaveBeenCalledTimes(1)
	})
})

describe('links', () => {
	test('opens a deep link without canOpenURL, which refuses undeclared schemes', async () => {
		await createServices().links.openUrl('nflx://title/42')

		expect(Linking.openURL).toHaveBeenCalledWith('nflx://title/42')
		expect(Linking.canOpenURL).not.toHaveBeenCalled()
	})

	test('rejects when no app handles the link', async () => {
		Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'))

		await expect(createServices().links.openUrl('nflx://title/42')).rejects.toThrow('Could not open URL')
	})
})
