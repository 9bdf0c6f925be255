import { addImpliedFields } from '@sahra/contract'
import { omit } from 'es-toolkit/object'
import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { BEHAVIOURS, createFakeApi, createRefusal } from '../support/fake-api.ts'
import { libraryFieldsArbitrary } from '../support/library-arbitraries.ts'
import { startDevice } from '../support/library-device.ts'

const TITLE_COUNT = 3
const NETWORK_BEHAVIOURS = { ...BEHAVIOURS, failWithServerError: createRefusal(503) }

const stepArbitrary = fc.record({
	type: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'restart', 'redeliver'),
	deviceIndex: fc.nat(1),
	behaviourName: fc.constantFrom(...Object.keys(NETWORK_BEHAVIOURS)),
	titleIndex: fc.nat(TITLE_COUNT - 1),
	fields: libraryFieldsArbitrary
})

async function runSteps(steps) {
	vi.clearAllTimers()
	const api = createFakeApi()
	const account = api.createAccount()
	const titles = Array.from({ length: TITLE_COUNT }, () => api.createTitle())
	const devices = [await startDevice(api, { account }), await startDevice(api, { account })]

	for (const { type, deviceIndex, behaviourName, titleIndex, fields } of steps) {
		vi.setSystemTime(Date.now() + 1000)
		const device = devices[deviceIndex]
		const behaviour = NETWORK_BEHAVIOURS[behaviourName]
		const oldestEditRequest = device.api.requests.find(request => request.url === `/library/${titles[titleIndex].id}`)
		device.api.setBehaviour(behaviour)
		if (type === 'edit') await device.editEntry(titles[titleIndex], fields)
		if (type === 'sync') await device.syncLibrary()
		if (type === 'restart') devices[deviceIndex] = await device.restartApp(behaviour)
		if (type === 'redeliver' && oldestEditRequest) api.sendRequest(account, oldestEditRequest)
	}

	for (const device of [...devices, devices[0]]) {
		device.api.setBehaviour(BEHAVIOURS.succeed)
		await device.syncLibrary()
	}
	return { devices, titles, serverEntries: titles.map(title => api.getEntry(account.user.id, title.id)) }
}

afterEach(() => vi.useRealTimers())

test('two devices converge on the last edit of every field despite drops, duplicates and restarts', async () => {
	vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] })
	const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async steps => {
		const { devices, titles, serverEntries } = await runSteps(steps)

		expect(devices.flatMap(device => device.capturedErrors)).toEqual([])
		expect(devices.map(device => device.countPendingEdits())).toEqual([0, 0])
		for (const [titleIndex, title] of titles.entries()) {
			const edits = steps.filter(step => step.type === 'edit' && step.titleIndex === titleIndex)
			if (edits.length === 0) continue
			const expectedFields = Object.assign({}, ...edits.map(step => addImpliedFields(step.fields)))
			const serverEntry = omit(serverEntries[titleIndex], ['userId', 'source'])
			expect(serverEntry).toMatchObject(expectedFields)
			expect(devices.map(device => device.getEntry(title))).toEqual([serverEntry, serverEntry])
		}
	})
	await fc.assert(property, { seed: 4, numRuns: 100 })
})
