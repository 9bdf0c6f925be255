import { expect, test, vi } from 'vitest'
import { createPollingPush } from '../../app/src/services/push.ts'

const MESSAGE = {
	noticeId: '7',
	path: 'title/1',
	kind: 'cinema',
	language: 'en',
	heading: 'Theeb',
	body: 'In cinemas.'
}

/** Creates a PushService whose API offers MESSAGE until it receives a receipt. */
function createPush({ permission = 'granted' } = {}) {
	let pendingMessages = [MESSAGE]
	const api = {
		async sendRequest({ url }) {
			if (url === '/push/receipts') pendingMessages = []
			return { items: pendingMessages }
		}
	}
	const values = new Map()
	const storage = {
		getItem: async key => values.get(key) ?? null,
		setItem: async (key, value) => values.set(key, value),
		removeItem: async key => values.delete(key)
	}
	const displayMessage = vi.fn()
	const system = { getPermission: async () => permission, displayMessage, removeMessages: vi.fn() }
	return { push: createPollingPush(api, storage, system), displayMessage }
}

test('concurrent calls get the same token', async () => {
	const { push } = createPush()
	const [firstToken, secondToken] = await Promise.all([push.getToken(), push.getToken()])
	expect(firstToken).toBe(secondToken)
})

test('concurrent collections display a message once', async () => {
	const { push, displayMessage } = createPush()
	await push.getToken()
	await Promise.all([push.collectMessages(), push.collectMessages()])
	expect(displayMessage.mock.calls).toEqual([[MESSAGE]])
})

test('a message that failed to display is collected again', async () => {
	const { push, displayMessage } = createPush()
	await push.getToken()
	displayMessage.mockRejectedValueOnce(new Error('Notification service unavailable'))
	await expect(push.collectMessages()).rejects.toThrow()
	await push.collectMessages()
	expect(displayMessage).toHaveBeenCalledTimes(2)
})

test('nothing is collected after the token is deleted', async () => {
	const { push, displayMessage } = createPush()
	await push.getToken()
	await push.deleteToken()
	await push.collectMessages()
	expect(displayMessage).not.toHaveBeenCalled()
})

test('nothing is collected without permission', async () => {
	const { push, displayMessage } = createPush({ permission: 'denied' })
	await push.getToken()
	await push.collectMessages()
	expect(displayMessage).not.toHaveBeenCalled()
})
