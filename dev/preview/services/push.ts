import type { PushTarget } from '@sahra/contract'
import { type ApiClient, createPollingPush, type PushPermission, type PushService } from '@services'
import { browserStorage } from './storage'

const getPermission = async (): Promise<PushPermission> => {
	const { state } = await navigator.permissions.query({ name: 'notifications' })
	return state === 'prompt' ? 'undetermined' : state
}

/** Uses the browser's notifications. Messages are collected when the page loads or becomes visible. */
export const createBrowserPush = (api: ApiClient): PushService => {
	const notifications: Notification[] = []
	const pressListeners = new Set<(target: PushTarget) => void>()

	return createPollingPush(api, browserStorage, {
		getPermission,
		requestPermission: () => Notification.requestPermission().then(getPermission),
		openSettings: () =>
			Promise.resolve(alert('A phone opens its system settings here. In a browser, use the site settings.')),
		displayMessage: message => {
			const notification = new Notification(message.heading, { body: message.body, tag: message.noticeId })
			notification.onclick = () => pressListeners.forEach(listener => listener(message))
			notifications.push(notification)
			return Promise.resolve()
		},
		removeMessages: () => Promise.resolve(notifications.splice(0).forEach(notification => notification.close())),
		onMessagePress: listener => {
			pressListeners.add(listener)
			return () => pressListeners.delete(listener)
		}
	})
}
