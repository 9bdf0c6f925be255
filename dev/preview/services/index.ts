import { createHttpApiClient, type Services } from '@services'
import { createBrowserAppleSignIn } from './appleSignIn'
import { browserFilePicker } from './filePicker'
import { browserCrashReporter, browserDevice, browserLinks, browserNetwork, browserSharing } from './platform'
import { createBrowserPush } from './push'
import { browserStorage, browserTokenVault } from './storage'
import { createBrowserSubscriptions } from './subscriptions'

export const createBrowserServices = (): Services => {
	// Vite proxies /api to the server.
	const api = createHttpApiClient('/api', browserTokenVault)
	return {
		api,
		tokenVault: browserTokenVault,
		storage: browserStorage,
		network: browserNetwork,
		device: browserDevice,
		links: browserLinks,
		sharing: browserSharing,
		filePicker: browserFilePicker,
		subscriptions: createBrowserSubscriptions(api),
		push: createBrowserPush(api),
		appleSignIn: createBrowserAppleSignIn(),
		crashReporter: browserCrashReporter,
		legalUrls: { privacyPolicy: 'https://sahra.example/privacy', terms: 'https://sahra.example/terms' }
	}
}
