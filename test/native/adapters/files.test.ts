import { errorCodes, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { unlink, writeFile } from 'react-native-fs'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'
import NativeFormData from 'react-native/Libraries/Network/FormData'
import { nativeFilePicker } from '../../../app/src/services/native/filePicker'
import { nativeSharing } from '../../../app/src/services/native/sharing'

jest.mock('@react-native-documents/picker', () => ({
	...jest.requireActual('@react-native-documents/picker'),
	pick: jest.fn()
}))
globalThis.FormData = NativeFormData

beforeEach(() => jest.clearAllMocks())

describe('file picker', () => {
	const DOCUMENTS = [
		{ uri: 'file:///inbox/my%20export.zip', name: 'export.zip', type: 'application/zip', size: 700 },
		{ uri: 'file:///inbox/ratings.csv', name: 'ratings.csv', type: null, size: 50 }
	]

	beforeEach(() => pick.mockResolvedValue(DOCUMENTS))

	test('gives each part a URI and a content type, which Android requires', async () => {
		const { formData } = await nativeFilePicker.pickFiles('files')

		expect(formData.getParts()).toMatchObject([
			{ fieldName: 'files', uri: DOCUMENTS[0].uri, headers: { 'content-type': 'application/zip' } },
			{ fieldName: 'files', uri: DOCUMENTS[1].uri, headers: { 'content-type': 'application/octet-stream' } }
		])
	})

	test("deletes iOS's temporary copies and never an Android user's own files", async () => {
		const { releaseFiles } = await nativeFilePicker.pickFiles('files')

		await releaseFiles()

		const expected = Platform.select({ ios: ['file:///inbox/my export.zip', 'file:///inbox/ratings.csv'], android: [] })
		expect(unlink.mock.calls.flat()).toEqual(expected)
	})

	test('resolves with null when the user cancels', async () => {
		pick.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: errorCodes.OPERATION_CANCELED }))

		expect(await nativeFilePicker.pickFiles('files')).toBeNull()
	})
})

describe('sharing', () => {
	const CSV_FILE = { name: 'watched.csv', mimeType: 'text/csv', content: 'Title\nباب الحديد\n' }

	test('shares a captured view from the internal cache directory', async () => {
		captureRef.mockResolvedValue('cG5n')

		await nativeSharing.shareViewImage({}, 'سهرتنا الليلة')

		expect(writeFile).toHaveBeenCalledWith('/caches/sahra.png', 'cG5n', 'base64')
		expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///caches/sahra.png', message: 'سهرتنا الليلة' })
	})

	test('shares text as a UTF-8 file with the given name', async () => {
		await nativeSharing.shareTextFile(CSV_FILE)

		expect(writeFile).toHaveBeenCalledWith('/caches/watched.csv', CSV_FILE.content, 'utf8')
		expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///caches/watched.csv', type: 'text/csv' })
	})

	test('does not treat a dismissed share sheet as a failure', async () => {
		await nativeSharing.shareTextFile(CSV_FILE)

		expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false)
	})
})
