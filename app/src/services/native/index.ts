import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createHttpApiClient } from '../httpApiClient'
import type { Services } from '../services'
import { nativeAppleSignIn } from './appleSignIn'
import { readBuildSettings } from './buildSettings'
import { createSentryCrashReporter } from './crashReporter'
import { nativeFilePicker } from './filePicker'
import { createNativeNetworkMonitor, nativeDevice, nativeLinks } from './platform'
import { createNativePush } from './push'
import { nativeSharing } from './sharing'
import { createNativeSubscriptions } from './subscriptions'
import { createKeychainTokenVault } from './tokenVault'

export { registerBackgroundPush } from './push'

const STORAGE_DATABASE_NAME = 'sahra'

export const createNativeServices = (): Services => {
	const settings = readBuildSettings()
	// Sentry starts first, so that it reports a failure in any other adapter.
	const crashReporter = createSentryCrashReporter(settings.SENTRY_DSN)
	const storage = createAsyncStorage(STORAGE_DATABASE_NAME)
	const tokenVault = createKeychainTokenVault(storage, crashReporter)
	const api = createHttpApiClient(settings.API_URL, tokenVault)
	return {
		api,
		tokenVault,
		storage,
		network: createNativeNetworkMonitor(),
		device: nativeDevice,
		links: nativeLinks,
		sharing: nativeSharing,
		filePicker: nativeFilePicker,
		subscriptions: createNativeSubscriptions(api),
		push: createNativePush(api, storage),
		appleSignIn: nativeAppleSignIn,
		crashReporter,
		legalUrls: { privacyPolicy: settings.PRIVACY_POLICY_URL, terms: settings.TERMS_URL }
	}
}
