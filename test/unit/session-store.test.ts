import { catalogueApi } from '@store/catalogue'
import { clearSession, completeSignIn, languageSelected, refreshUser, selectCountry } from '@store/session'
import { beforeEach, expect, test } from 'vitest'
import { BEHAVIOURS, createDelay, createFakeApi } from '../support/fake-api.ts'
import { startDevice, waitForIdle } from '../support/library-device.ts'

const { getSlate } = catalogueApi.endpoints

let api, account, device

const getStoredSlate = () => getSlate.select()(device.store.getState()).data

beforeEach(async () => {
	api = createFakeApi()
	account = api.createAccount()
	device = await startDevice(api, { account })
})

test('an upgrade on a device that uses the other language refreshes Home', async () => {
	await device.dispatch(getSlate.initiate())
	api.addRoute('GET /me', ({ user }) => Object.assign(user, { tier: 'pro', language: 'ar' }))
	await device.dispatch(refreshUser())
	expect(getStoredSlate().journey.runsLeft).toBeNull()
})

test('switching language does not refetch Home', async () => {
	await device.dispatch(getSlate.initiate())
	await device.dispatch(languageSelected('ar'))
	expect(device.api.requests.filter(request => request.url === '/recommendations')).toHaveLength(1)
})

test('a response that arrives after its user signed out is not shown to the next account', async () => {
	let releaseResponse
	device.api.setBehaviour(createDelay(new Promise(resolve => (releaseResponse = resolve))))
	device.store.dispatch(getSlate.initiate())
	await waitForIdle()
	device.api.setBehaviour(BEHAVIOURS.succeed)
	await device.dispatch(clearSession('requested'))
	await device.dispatch(completeSignIn(api.createAccount()))
	releaseResponse()
	await waitForIdle()
	expect(getStoredSlate()).toBeUndefined()
})

test.each([
	['requested', null],
	['accountDeleted', null],
	['sessionExpired', 'SA']
])('a sign-out with reason %s leaves the country as %s', async (reason, expectedCountry) => {
	await device.dispatch(clearSession(reason))
	expect(selectCountry(device.store.getState())).toBe(expectedCountry)
})
