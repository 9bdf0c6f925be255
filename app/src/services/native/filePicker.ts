import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker'
import { sumBy } from 'es-toolkit/math'
import { Platform } from 'react-native'
import { unlink } from 'react-native-fs'
import type { FilePicker, PickedFiles } from '../filePicker'

const DEFAULT_MIME_TYPE = 'application/octet-stream'

/** In import mode, iOS hands over a copy in the app's temporary directory. An Android URI is the user's own file. */
const deleteTemporaryCopy = async (uri: string): Promise<void> => {
	if (Platform.OS === 'ios') await unlink(decodeURIComponent(uri))
}

const openPicker = async (fieldName: string): Promise<PickedFiles> => {
	// Document providers report inconsistent types for ZIP and CSV, so a type filter would disable valid files.
	const documents = await pick({ mode: 'import', allowMultiSelection: true })
	const formData = new FormData()
	for (const { uri, name, type } of documents) {
		formData.append(fieldName, { uri, name: name ?? 'file', type: type ?? DEFAULT_MIME_TYPE })
	}
	return {
		formData,
		byteCount: sumBy(documents, ({ size }) => size ?? 0),
		releaseFiles: async () => {
			await Promise.all(documents.map(({ uri }) => deleteTemporaryCopy(uri)))
		}
	}
}

export const nativeFilePicker: FilePicker = {
	pickFiles: async fieldName => {
		try {
			return await openPicker(fieldName)
		} catch (error) {
			if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
			throw error
		}
	}
}
