import { CachesDirectoryPath, writeFile } from 'react-native-fs'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'
import type { SharingService } from '../platform'

interface SharedFile {
	name: string
	mimeType: string
	content: string
	encoding: 'base64' | 'utf8'
}

/**
 * The file stays in the cache directory until the next share of the same `name` replaces it, because on Android the
 * receiving app reads it after `Share.open` has resolved.
 */
const shareFile = async ({ name, mimeType, content, encoding }: SharedFile, message?: string): Promise<void> => {
	const path = `${CachesDirectoryPath}/${name}`
	await writeFile(path, content, encoding)
	await Share.open({ url: `file://${path}`, type: mimeType, message, failOnCancel: false })
}

export const nativeSharing: SharingService = {
	shareViewImage: async (view, message) => {
		// view-shot's own temporary file can be in Android's external cache, which the share provider does not expose.
		const content = await captureRef(view, { format: 'png', result: 'base64' })
		await shareFile({ name: 'sahra.png', mimeType: 'image/png', content, encoding: 'base64' }, message)
	},
	shareTextFile: file => shareFile({ ...file, encoding: 'utf8' })
}
