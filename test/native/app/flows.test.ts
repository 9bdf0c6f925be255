import notifee, { EventType } from '@notifee/react-native'
import NetInfo from '@react-native-community/netinfo'
import { MATCH_COUNT, MOOD_LABELS } from '@sahra/contract'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, DeviceEventEmitter } from 'react-native'
import Share from 'react-native-share'
import { expertApi } from '../support/backend'
import {
	expectCurrentRoute,
	expectValidScreen,
	findHeading,
	launchApp,
	pressControl,
	storeExpertSession,
	t
} from '../support/launch-app'
import { describePlatform } from '../support/platform-tests'

beforeAll(storeExpertSession)

test('a Tonight bracket ends on a result card that can be shared', async () => {
	const candidateLabel = new RegExp(`^${t('tonight:choose', { name: '' })}`)
	await launchApp('sahra://tonight')
	await pressControl('radio', new RegExp(MOOD_LABELS.laugh.ar))
	await pressControl('button', t('tonight:begin'))
	await findHeading(t('tonight:question'))
	await expectValidScreen()

	for (let matchIndex = 0; matchIndex < MATCH_COUNT; matchIndex++) await pressControl('button', candidateLabel)
	await pressControl('button', t('tonight:share'))

	await expectValidScreen()
	expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ type: 'image/png' }))
})

test('typing in Search lists the matching titles', async () => {
	await launchApp('sahra://search')

	fireEvent.changeText(screen.getByDisplayValue(''), 'الكيت')

	await screen.findAllByText(/الكيت كات/)
	await expectValidScreen()
})

test('pressing a notification opens its screen', async () => {
	const [notice] = (await expertApi.get('/notices')).data.items
	const notification = { data: { noticeId: notice.id, path: 'whats-new' } }
	await launchApp()

	await act(async () => notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } }))

	await expectCurrentRoute('WhatsNew')
})

describe('a sheet', () => {
	const queryCloseButton = () => screen.queryByRole('button', { name: t('close') })

	beforeEach(async () => {
		await launchApp('sahra://search')
		await pressControl('button', t('search:genre'))
		await screen.findByRole('button', { name: t('close') })
	})

	test('renders without a native fault', expectValidScreen)

	test("closes on the system's close request", async () => {
		fireEvent(queryCloseButton(), 'requestClose')

		await waitFor(() => expect(queryCloseButton()).not.toBeOnTheScreen())
	})
})

describePlatform('android', () => {
	const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))

	test.each(['sahra://tonight', 'sahra://library'])('the back button leads from %s to Home', async url => {
		await launchApp(url)

		await pressBackButton()

		await expectCurrentRoute('Home')
	})

	test('the back button leaves the app from Home', async () => {
		const exitApp = jest.spyOn(BackHandler, 'exitApp')
		await launchApp()

		await pressBackButton()

		expect(exitApp).toHaveBeenCalledTimes(1)
	})

	test('a recreated activity reuses the store, so that only one writes to storage', async () => {
		await launchApp()
		screen.unmount()

		await launchApp()

		expect(NetInfo.addEventListener).toHaveBeenCalledTimes(1)
	})
})
