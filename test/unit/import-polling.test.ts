import { letterboxdApi } from '@store/letterboxd'
import { clearSession } from '@store/session'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createFakeApi, createRefusal } from '../support/fake-api.ts'
import { startDevice } from '../support/library-device.ts'

let api, account, device

const startImport = () => device.dispatch(letterboxdApi.endpoints.startImport.initiate(new FormData()))

beforeEach(async () => {
	vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
	api = createFakeApi()
	account = api.createAccount()
	device = await startDevice(api, { account })
})
afterEach(() => void vi.useRealTimers())

test('imported films reach the library while no screen shows the import', async () => {
	const title = api.createTitle()
	const body = { watched: true, editedAt: new Date().toISOString() }
	api.sendRequest(account, { method: 'PUT', url: `/library/${title.id}`, body })
	await startImport()
	expect(device.getEntry(title)).toMatchObject({ watched: true })
})

test('a failed poll is retried', async () => {
	const handlePoll = vi.fn(createRefusal(503))
	api.addRoute('GET /imports/:id', handlePoll)
	await startImport()
	await vi.advanceTimersByTimeAsync(5000)
	expect(handlePoll).toHaveBeenCalledTimes(2)
})

test('polling stops at sign-out', async () => {
	api.addRoute('GET /imports/:id', createRefusal(503))
	await startImport()
	await device.dispatch(clearSession('requested'))
	const requestCount = device.api.requests.length
	await vi.advanceTimersByTimeAsync(60_000)
	expect(device.api.requests).toHaveLength(requestCount)
})
