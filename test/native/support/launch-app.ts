import { i18n } from '@i18n'
import { captureException } from '@sentry/react-native'
import { serializeStoredValue } from '@store/persistence'
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { createElement } from 'react'
import { AppRegistry, Linking } from 'react-native'
import { ROUTE_NAMES, ROUTES } from '../../../app/src/navigation/routes'
import { createNativeServices } from '../../../app/src/services/native'
import { expertSession } from './backend'
import { findNativeProblems } from './host-tree'

configure({ asyncUtilTimeout: 30_000 })

/** A real server's responses arrive outside `act`, and react-native-modal imports the deprecated InteractionManager. */
const EXPECTED_LOG_PATTERN = /was not wrapped in act|^InteractionManager has been deprecated/

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
const consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method).mockImplementation())

afterEach(() => {
	const reports = [captureException, ...consoleSpies].flatMap(reporter => reporter.mock.calls.splice(0))
	expect(reports.filter(([message]) => !EXPECTED_LOG_PATTERN.test(message))).toEqual([])
})

// The store lasts as long as the process, so its cache timers would keep Jest from exiting.
const scheduleTimeout = globalThis.setTimeout
const timeouts = []
globalThis.setTimeout = (...parameters) => {
	timeouts.push(scheduleTimeout(...parameters))
	return timeouts.at(-1)
}
afterAll(() => timeouts.forEach(timeout => clearTimeout(timeout)))

export const t = (key, values?) => i18n.t(key, values)

/** Stores what the app stores after a sign-in. Call it before the first launch. */
export async function storeExpertSession() {
	const { sessionToken, refreshToken, user } = expertSession
	const { storage, tokenVault } = createNativeServices()
	const session = { language: user.language, country: user.country, user, isCriticPickerPending: false }
	await tokenVault.writeTokens({ sessionToken, refreshToken })
	await storage.setItem('session', serializeStoredValue(session))
}

/** Renders the component that app/index.js registers, as a launch from the link `url` would. */
export async function launchApp(url?) {
	Linking.getInitialURL.mockResolvedValue(url)
	jest.requireActual('../../../app/index.js')
	const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Sahra')
	render(createElement(getRootComponent()))
	await screen.findAllByRole(/button|tab/)
}

export const openLink = url => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }))

export const findHeading = name => screen.findByRole('heading', { name })

export async function pressControl(role, name) {
	const [control] = await screen.findAllByRole(role, { name, disabled: false })
	await act(async () => fireEvent.press(control))
}

/** Waits until no request is loading, then fails on an error state or on any fault that only a phone shows. */
export async function expectValidScreen() {
	await waitFor(() => expect(screen.queryAllByLabelText(t('loading')).length).toBe(0))
	for (const key of ['errorTitle', 'offlineTitle', 'title:notFoundHint'])
		expect(screen.queryByText(t(key))).not.toBeOnTheScreen()
	expect(findNativeProblems(screen.toJSON())).toEqual([])
}

/** The screens beneath the current one stay mounted, but text queries skip them because they are hidden. */
const isRouteVisible = name =>
	screen.UNSAFE_queryAllByType(ROUTES[name].component).some(route => within(route).queryAllByText(/./).length > 0)

export const expectCurrentRoute = name => waitFor(() => expect(ROUTE_NAMES.filter(isRouteVisible)).toEqual([name]))
