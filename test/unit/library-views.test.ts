import { createTitleIdsSelector, editEntry, entryEdited } from '@store/library'
import { omit } from 'es-toolkit/object'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createIncrementalSorter } from '../../app/src/store/library/library.sorting.ts'
import { createFakeApi } from '../support/fake-api.ts'
import { libraryFieldsArbitrary } from '../support/library-arbitraries.ts'
import { startDevice } from '../support/library-device.ts'

/** Starts a device whose watchlist holds one title for each element of `titleValues`. */
async function createWatchlist(titleValues) {
	const api = createFakeApi()
	const device = await startDevice(api, { account: api.createAccount() })
	const titles = titleValues.map(values => api.createTitle(values))
	for (const title of titles) await device.editEntry(title, { onWatchlist: true })
	const listTitles = (view, language = 'en') => {
		const titleIds = createTitleIdsSelector({ list: 'onWatchlist', ...view }, language)(device.store.getState())
		return titleIds.map(titleId => titles.find(title => title.id === titleId))
	}
	return { device, titles, listTitles }
}

test('sorts Arabic names alphabetically and before Latin ones in Arabic', async () => {
	const expected = ['إسكندرية ليه', 'أم العروسة', 'باب الحديد', 'وجدة', 'Amélie']
	const { listTitles } = await createWatchlist(expected.map(titleAr => ({ titleAr })))
	expect(listTitles({ sort: 'title' }, 'ar').map(title => title.titleAr)).toEqual(expected)
})

test('sorts English names by number, ignoring case and accents', async () => {
	const expected = ['9 Songs', '12 Angry Men', 'Éclipse', 'mother!', 'Zodiac']
	const { listTitles } = await createWatchlist(expected.map(titleEn => ({ titleEn })))
	expect(listTitles({ sort: 'title' }).map(title => title.titleEn)).toEqual(expected)
})

test('sorts by date with the newest first', async () => {
	const { device, titles, listTitles } = await createWatchlist([{}, {}])
	await device.editEntry(titles[1], { watchlistedAt: '2020-01-01T00:00:00Z' })
	expect(listTitles({ sort: 'date' })).toEqual(titles)
})

test("narrows the watchlist to the user's services", async () => {
	const createServices = serviceId => ({ services: [{ serviceId, serviceName: serviceId }] })
	const { titles, listTitles } = await createWatchlist([createServices('shahid'), createServices('netflix'), {}])
	expect(listTitles({ sort: 'date', serviceIds: ['shahid'] })).toEqual([titles[0]])
})

test('a like changes the identity of its entry, but not of the list or of other entries', async () => {
	const { device, titles } = await createWatchlist([{}, {}])
	const selectTitleIds = createTitleIdsSelector({ list: 'onWatchlist', sort: 'title' }, 'en')
	const selectValues = () => [selectTitleIds(device.store.getState()), ...titles.map(device.getEntry)]
	const previousValues = selectValues()
	await device.editEntry(titles[0], { liked: true })
	expect(selectValues().map((value, index) => value === previousValues[index])).toEqual([true, false, true])
})

test('undoing any edit restores every value and date', async () => {
	const { device, titles } = await createWatchlist([{}])
	const [title] = titles
	const getValues = () => omit(device.getEntry(title), ['editTimes'])
	const property = fc.asyncProperty(libraryFieldsArbitrary, libraryFieldsArbitrary, async (setupFields, fields) => {
		await device.editEntry(title, setupFields)
		const expected = getValues()
		const undoEdit = await device.dispatch(editEntry({ title, fields }))
		await device.dispatch(entryEdited(undoEdit))
		expect(getValues()).toEqual(expected)
	})
	await fc.assert(property, { seed: 4, numRuns: 300 })
})

test('incremental sorting equals sorting from scratch', () => {
	const compareKeys = (first, second) => first.localeCompare(second)
	const itemArbitrary = fc.tuple(fc.nat(99).map(String), fc.constantFrom('a', 'b', 'c'))
	const property = fc.property(fc.array(fc.array(itemArbitrary, { maxLength: 150, size: 'max' })), itemLists => {
		const sortIds = createIncrementalSorter(compareKeys)
		for (const keysById of itemLists.map(items => new Map(items))) {
			const expected = [...keysById].sort((first, second) => compareKeys(first[1], second[1]) || second[0] - first[0])
			expect(sortIds(keysById)).toEqual(expected.map(([id]) => id))
		}
	})
	fc.assert(property, { seed: 4 })
})
