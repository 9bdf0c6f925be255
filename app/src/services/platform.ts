import type { AsyncStorage } from '@react-native-async-storage/async-storage'
import type { TokenPair } from '@sahra/contract'
import type { View } from 'react-native'

export interface TokenVault {
	readTokens: () => Promise<TokenPair | null>
	writeTokens: (tokens: TokenPair) => Promise<void>
	clearTokens: () => Promise<void>
}

export type KeyValueStorage = AsyncStorage

export interface NetworkMonitor {
	/** Calls `listener` with the current state and on every change. */
	onConnectivityChange: (listener: (isOnline: boolean) => void) => void
}

export interface DeviceService {
	/** The device's preferred ISO 639-1 language and ISO 3166-1 country. */
	getLocale: () => { languageCode: string; countryCode: string }
	hideSplashScreen: () => void
	onForeground: (listener: () => void) => void
}

export interface LinkOpener {
	/** Rejects when no installed app handles `url`. */
	openUrl: (url: string) => Promise<void>
}

export interface SharingService {
	/** Captures `view` as an image and opens the share sheet. Resolves also when the user cancels. */
	shareViewImage: (view: View, message: string) => Promise<void>
	shareTextFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>
}
