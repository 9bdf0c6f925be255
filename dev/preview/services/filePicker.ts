import type { FilePicker } from '@services'
import { sumBy } from 'es-toolkit/math'

const openFileDialog = (): Promise<File[]> =>
	new Promise(resolve => {
		const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true })
		input.addEventListener('change', () => resolve(Array.from(input.files ?? [])))
		input.addEventListener('cancel', () => resolve([]))
		input.click()
	})

export const browserFilePicker: FilePicker = {
	pickFiles: async fieldName => {
		const files = await openFileDialog()
		if (files.length === 0) return null
		const formData = new FormData()
		for (const file of files) formData.append(fieldName, file)
		return { formData, byteCount: sumBy(files, file => file.size), releaseFiles: () => Promise.resolve() }
	}
}
