import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { ApiRequestError, NETWORK_FAILURE_STATUS } from '@services'
import { Linking, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'
import { createNativePush, registerBackgroundPush } from '../../../app/src/services/native/push'

const MESSAGE = {
	noticeId: '7',
	path: 'title/3',
	kind: 'streaming',
	language: 'en',
	heading: 'Tom & Jerry',
	body: 'New'
}
const storage = createAsyncStorage('test')
const api = { sendRequest: jest.fn() }
const crashReporter = { captureError: jest.fn() }
const push = createNativePush(api, storage)

const setAuthorizationStatus = authorizationStatus =>
	notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus })

const runHeadlessTask = (timeout = false) =>
	BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task', timeout })

beforeEach(async () => {
	jest.clearAllMocks()
	setAuthorizationStatus(AuthorizationStatus.AUTHORIZED)
	api.sendRequest.mockResolvedValue({ items: [MESSAGE] })
	await storage.clear()
	await push.getToken()
	registerBackgroundPush({ push, crashReporter })
})

test('the permission is undetermined before the first request', async () => {
	setAuthorizationStatus(
		Platform.select({ android: AuthorizationStatus.DENIED, ios: AuthorizationStatus.NOT_DETERMINED })
	)

	expect(await push.getPermission()).toBe('undetermined')
})

test('the permission is denied after a refused request', async () => {
	setAuthorizationStatus(AuthorizationStatus.DENIED)

	expect(await push.requestPermission()).toBe('denied')
})

test("opens the platform's notification settings", async () => {
	await push.openSettings()

	expect(Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings })).toHaveBeenCalled()
})

test('a background task displays a waiting message as plain text', async () => {
	await runHeadlessTask()

	const title = Platform.select({ android: 'Tom &amp; Jerry', ios: 'Tom & Jerry' })
	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		title,
		android: { smallIcon: 'ic_notification' }
	})
})

test('a background task finishes without a crash report when the API is unreachable', async () => {
	api.sendRequest.mockRejectedValue(new ApiRequestError({ status: NETWORK_FAILURE_STATUS }))

	await runHeadlessTask()

	expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
	expect(crashReporter.captureError).not.toHaveBeenCalled()
})

test('a timed-out background task finishes without a request', async () => {
	await runHeadlessTask(true)

	expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
	expect(api.sendRequest).not.toHaveBeenCalled()
})

test('a press that precedes the subscription is delivered on subscription', async () => {
	const target = { noticeId: MESSAGE.noticeId, path: MESSAGE.path }
	const listener = jest.fn()
	await notifee.onBackgroundEvent.mock.lastCall[0]({
		type: EventType.PRESS,
		detail: { notification: { data: target } }
	})

	push.onMessagePress(listener)

	expect(listener.mock.calls).toEqual([[target]])
})
