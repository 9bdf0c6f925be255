import { i18n } from '@i18n'
import notifee, {
	AndroidStyle,
	AuthorizationStatus,
	type Event,
	EventType,
	type Notification
} from '@notifee/react-native'
import { type PushMessage, type PushTarget, pushTargetSchema } from '@sahra/contract'
import { escape } from 'es-toolkit/string'
import { Linking, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'
import { type ApiClient, ApiRequestError } from '../api'
import type { KeyValueStorage } from '../platform'
import { createPollingPush, type PushPermission, type PushService } from '../push'
import type { Services } from '../services'

const PERMISSION_REQUESTED_KEY = 'push:permissionRequested'
/** The name of a monochrome Android drawable. */
const SMALL_ICON_NAME = 'ic_notification'
/** The minimum that both operating systems allow. */
const FETCH_INTERVAL_MINUTES = 15

let pressListener: ((target: PushTarget) => void) | null = null
/** A press that occurred before the navigation container was mounted. */
let pendingTarget: PushTarget | null = null

const flushPendingPress = (): void => {
	if (!pressListener || !pendingTarget) return
	pressListener(pendingTarget)
	pendingTarget = null
}

const handlePress = (notification: Notification | undefined): void => {
	pendingTarget = pushTargetSchema.safeParse(notification?.data).data ?? pendingTarget
	flushPendingPress()
}

const handleEvent = ({ type, detail }: Event): void => {
	if (type === EventType.PRESS) handlePress(detail.notification)
}

const subscribeToPresses = (listener: (target: PushTarget) => void): (() => void) => {
	pressListener = listener
	flushPendingPress()
	// iOS delivers the press that launched the app as a foreground event instead.
	if (Platform.OS === 'android') void notifee.getInitialNotification().then(launch => handlePress(launch?.notification))
	return () => {
		pressListener = null
	}
}

/** Notifee parses titles and bodies as HTML on Android. */
const formatPlainText = (text: string): string => (Platform.OS === 'android' ? escape(text) : text)

const displayMessage = async ({ noticeId, path, kind, language, heading, body }: PushMessage): Promise<void> => {
	// Creating an existing channel renames it, so the name follows the user's language.
	const name = i18n.t(`notifications:kinds.${kind}.label`, { lng: language })
	await notifee.createChannel({ id: kind, name })
	await notifee.displayNotification({
		id: noticeId,
		title: formatPlainText(heading),
		body: formatPlainText(body),
		data: { noticeId, path },
		android: {
			channelId: kind,
			smallIcon: SMALL_ICON_NAME,
			onlyAlertOnce: true,
			pressAction: { id: 'default' },
			style: { type: AndroidStyle.BIGTEXT, text: formatPlainText(body) }
		},
		ios: { threadId: kind }
	})
}

const removeMessages = (): Promise<void> => {
	pendingTarget = null
	return notifee.cancelDisplayedNotifications()
}

export const createNativePush = (api: ApiClient, storage: KeyValueStorage): PushService => {
	const getPermission = async (): Promise<PushPermission> => {
		const { authorizationStatus } = await notifee.getNotificationSettings()
		if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
		if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted'
		// Android also reports DENIED before the first request.
		const isRequestable = Platform.OS === 'android' && (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
		return isRequestable ? 'undetermined' : 'denied'
	}

	notifee.onForegroundEvent(handleEvent)
	return createPollingPush(api, storage, {
		getPermission,
		requestPermission: async () => {
			await notifee.requestPermission()
			await storage.setItem(PERMISSION_REQUESTED_KEY, 'true')
			return getPermission()
		},
		// Notifee's method does nothing on iOS.
		openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
		displayMessage,
		removeMessages,
		onMessagePress: subscribeToPresses
	})
}

/** Call at the top level of the entry file, because Android runs these handlers without mounting the app. */
export const registerBackgroundPush = ({ push, crashReporter }: Pick<Services, 'push' | 'crashReporter'>): void => {
	const runFetchTask = async (taskId: string): Promise<void> => {
		try {
			await push.collectMessages()
		} catch (error) {
			// The next task repeats a failed request.
			if (!(error instanceof ApiRequestError)) crashReporter.captureError(error)
		} finally {
			BackgroundFetch.finish(taskId)
		}
	}

	notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)))
	BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
		if (timeout) BackgroundFetch.finish(taskId)
		else await runFetchTask(taskId)
	})
	BackgroundFetch.configure(
		{
			minimumFetchInterval: FETCH_INTERVAL_MINUTES,
			requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
			stopOnTerminate: false,
			startOnBoot: true,
			enableHeadless: true
		},
		taskId => void runFetchTask(taskId),
		taskId => BackgroundFetch.finish(taskId)
	).catch(error => {
		// iOS rejects with a status when the user has turned Background App Refresh off, which is not a fault.
		if (Platform.OS === 'android') crashReporter.captureError(error)
	})
}
