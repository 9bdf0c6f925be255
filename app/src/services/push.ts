import type { Page, PushMessage, PushTarget } from '@sahra/contract'
import { Mutex } from 'es-toolkit/promise'
import { v4 as createUuid } from 'uuid'
import type { ApiClient } from './api'
import type { KeyValueStorage } from './platform'

export type PushPermission = 'granted' | 'denied' | 'undetermined'

/** The operating system's notifications. */
export interface SystemNotifications {
	getPermission: () => Promise<PushPermission>
	/** Shows the system prompt if the permission is undetermined. */
	requestPermission: () => Promise<PushPermission>
	openSettings: () => Promise<void>
	displayMessage: (message: PushMessage) => Promise<void>
	removeMessages: () => Promise<void>
	/** Calls `listener` for each press, including the one that launched the app. Returns the unsubscribe function. */
	onMessagePress: (listener: (target: PushTarget) => void) => () => void
}

export interface PushService extends Omit<SystemNotifications, 'displayMessage' | 'removeMessages'> {
	/** Returns this install's random token, creating it on first use. */
	getToken: () => Promise<string>
	/** Stops collection and removes the displayed messages. It needs no connection. */
	deleteToken: () => Promise<void>
	/** Fetches and displays the waiting messages. Does nothing without a token or permission. */
	collectMessages: () => Promise<void>
	onMessage: (listener: (message: PushMessage) => void) => void
}

const TOKEN_KEY = 'push:token'

/** Creates a PushService that polls the API for messages and displays them with `system`. */
export const createPollingPush = (
	api: ApiClient,
	storage: KeyValueStorage,
	{ displayMessage, removeMessages, ...system }: SystemNotifications
): PushService => {
	const listeners: ((message: PushMessage) => void)[] = []
	const mutex = new Mutex()

	/** Serializes the uses of the token, so that no message is displayed twice or after the token's deletion. */
	const runExclusively = async <Result>(operation: () => Promise<Result>): Promise<Result> => {
		await mutex.acquire()
		return operation().finally(() => mutex.release())
	}

	const getToken = async (): Promise<string> => {
		const token = (await storage.getItem(TOKEN_KEY)) ?? createUuid()
		await storage.setItem(TOKEN_KEY, token)
		return token
	}

	const deleteToken = async (): Promise<void> => {
		await storage.removeItem(TOKEN_KEY)
		await removeMessages()
	}

	const collectMessages = async (): Promise<void> => {
		const token = await storage.getItem(TOKEN_KEY)
		if (token === null || (await system.getPermission()) !== 'granted') return
		const messages = await api.sendRequest<Page<PushMessage>>({
			method: 'POST',
			url: '/push/messages',
			body: { token }
		})
		for (const message of messages.items) {
			await displayMessage(message)
			await api.sendRequest({ method: 'POST', url: '/push/receipts', body: { token, noticeId: message.noticeId } })
			for (const listener of listeners) listener(message)
		}
	}

	return {
		...system,
		getToken: () => runExclusively(getToken),
		deleteToken: () => runExclusively(deleteToken),
		collectMessages: () => runExclusively(collectMessages),
		onMessage: listener => {
			listeners.push(listener)
		}
	}
}
