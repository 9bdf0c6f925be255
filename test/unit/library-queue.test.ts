import { clearSession, completeSignIn, sessionApi } from '@store/session'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { BEHAVIOURS, createDelay, createFakeApi, createRefusal } from '../support/fake-api.ts'
import { startDevice, waitForIdle } from '../support/library-device.ts'

let api, account, title, device

beforeEach(async () => {
	vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] })
	api = createFakeApi()
	account = api.createAccount()
	title = api.createTitle()
	device = await startDevice(api, { account })
})
afterEach(() => vi.useRealTimers())

const getServerEntry = () => api.getEntry(account.user.id, title.id)
const listLibraryKeys = () => [...device.storedRows.keys()].filter(key => key.startsWith('library:'))

async function queueEdit(fields, editedTitle = title) {
	device.api.setBehaviour(BEHAVIOURS.dropRequest)
	await device.editEntry(editedTitle, fields)
	device.api.setBehaviour(BEHAVIOURS.succeed)
}

describe('the edit queue', () => {
	test('shows an edit while its request is pending', async () => {
		device.api.setBehaviour(createDelay(new Promise(() => undefined)))
		await device.editEntry(title, { rating: 4 })
		expect(device.getEntry(title)).toMatchObject({ rating: 4, watched: true })
	})

	test('shows a queued edit after an offline restart', async () => {
		await queueEdit({ liked: true })
		device = await device.restartApp(BEHAVIOURS.dropRequest)
		expect(device.getEntry(title).liked).toBe(true)
	})

	test('replays edits of the same millisecond in order after a restart', async () => {
		for (const rating of [3, 1, 5, 2]) await queueEdit({ rating })
		device = await device.restartApp()
		const edits = device.api.requests.filter(request => request.url === `/library/${title.id}`)
		expect(edits.map(request => request.body.rating)).toEqual([3, 1, 5, 2])
	})

	test('is sent when the connection returns', async () => {
		device.network.setOnline(false)
		await queueEdit({ liked: true })
		device.network.setOnline(true)
		await waitForIdle()
		expect(getServerEntry().liked).toBe(true)
	})

	test.each([401, 429, 500, 503])('retries an edit that failed with status %i', async status => {
		device.api.setBehaviour(createRefusal(status))
		await device.editEntry(title, { liked: true })
		device.api.setBehaviour(BEHAVIOURS.succeed)
		await vi.advanceTimersByTimeAsync(60_000)
		expect(getServerEntry().liked).toBe(true)
	})

	test('reverts and reports a refused edit', async () => {
		device.api.setBehaviour(createRefusal(422, 'That rating is invalid.'))
		await device.editEntry(title, { rating: 4 })
		expect(device.getEntry(title)).toBeUndefined()
		expect(device.store.getState().ui.toast.message).toBe(
			'Your change to Film 1 was not saved. That rating is invalid.'
		)
	})

	test('sends the edits behind a refused one', async () => {
		await queueEdit({ liked: true }, { ...title, id: '404' })
		await queueEdit({ liked: true })
		await device.syncLibrary()
		expect(getServerEntry().liked).toBe(true)
		expect(device.countPendingEdits()).toBe(0)
	})

	test('sends an edit that could not be stored', async () => {
		vi.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'))
		await device.editEntry(title, { liked: true })
		expect(getServerEntry().liked).toBe(true)
	})

	test('overrides a displayed value when the device clock is behind', async () => {
		await device.editEntry(title, { rating: 1 })
		vi.setSystemTime(Date.now() - 3_600_000)
		await device.editEntry(title, { rating: 5 })
		expect(getServerEntry().rating).toBe(5)
	})
})

describe('accounts', () => {
	test('the queue is sent after an expired session is renewed', async () => {
		await queueEdit({ liked: true })
		device.api.expireSession()
		await device.dispatch(completeSignIn(account))
		expect(getServerEntry().liked).toBe(true)
	})

	test('the queue is neither shown to nor sent under another account', async () => {
		const otherAccount = api.createAccount()
		await queueEdit({ liked: true })
		await device.dispatch(clearSession('requested'))
		await device.dispatch(completeSignIn(otherAccount))
		expect(device.getEntry(title)).toBeUndefined()
		expect(api.getEntry(otherAccount.user.id, title.id)).toBeUndefined()
	})

	test('a replay in progress stops when the account changes', async () => {
		const otherAccount = api.createAccount()
		const secondTitle = api.createTitle()
		await queueEdit({ liked: true })
		let releaseRequests
		device.api.setBehaviour(createDelay(new Promise(resolve => (releaseRequests = resolve))))
		await device.editEntry(secondTitle, { liked: true })

		await device.dispatch(clearSession('requested'))
		await device.dispatch(completeSignIn(otherAccount))
		releaseRequests()
		await waitForIdle()

		expect(device.getEntry(title)).toBeUndefined()
		expect(api.getEntry(otherAccount.user.id, secondTitle.id)).toBeUndefined()
	})

	test('an ended session leaves only the queued edits on the device', async () => {
		await device.editEntry(title, { watched: true })
		await queueEdit({ liked: true })
		await device.dispatch(clearSession('sessionExpired'))
		await expect.poll(listLibraryKeys).toEqual([expect.stringContaining(':edit:')])
	})

	test('deleting the account erases the stored library and queue', async () => {
		await device.editEntry(title, { watched: true })
		await queueEdit({ liked: true })
		await device.dispatch(clearSession('accountDeleted'))
		expect(listLibraryKeys()).toEqual([])
	})

	test('a change of country starts a sync', async () => {
		device.api.requests.length = 0
		await device.dispatch(sessionApi.endpoints.updateMe.initiate({ country: 'EG' }))
		expect(device.api.requests.map(request => request.url)).toContain('/library')
	})
})

describe('storage', () => {
	function addServerEntry(entryTitle) {
		const body = { rating: 4, editedAt: new Date().toISOString() }
		api.sendRequest(account, { method: 'PUT', url: `/library/${entryTitle.id}`, body })
	}

	test('a restart fetches only what changed', async () => {
		addServerEntry(title)
		await device.syncLibrary()
		device = await device.restartApp()
		expect(device.api.requests.find(request => request.url === '/library').params.since).toBe('1')
	})

	test('a like rewrites under 1% of a 10,000-entry library', async () => {
		for (let index = 0; index < 10_000; index++) addServerEntry(api.createTitle())
		await device.syncLibrary()
		const previousRows = new Map(device.storedRows)
		await device.editEntry(title, { liked: true })

		const countCharacters = keys => keys.map(key => device.storedRows.get(key)).join('').length
		const changedKeys = listLibraryKeys().filter(key => device.storedRows.get(key) !== previousRows.get(key))
		expect(changedKeys).toHaveLength(1)
		expect(countCharacters(changedKeys)).toBeLessThan(countCharacters(listLibraryKeys()) / 100)
	})

	test('a corrupt shard is fetched again', async () => {
		addServerEntry(title)
		await device.syncLibrary()
		const shardKey = listLibraryKeys().find(key => key.includes(':shard:'))
		device.storedRows.set(shardKey, '{"version":')
		device = await device.restartApp()
		expect(device.getEntry(title).rating).toBe(4)
	})

	test('changes that could not be stored are stored by the next sync', async () => {
		addServerEntry(title)
		vi.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'))
		await device.syncLibrary()
		await device.syncLibrary()
		device = await device.restartApp(BEHAVIOURS.dropRequest)
		expect(device.getEntry(title).rating).toBe(4)
	})
})
