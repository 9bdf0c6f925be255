import type { Settings } from '../settings/settings.ts'
import { appStoreSettingsSchema, googlePlaySettingsSchema } from '../settings/vendor-settings.ts'
import { createAppStoreClient } from './app-store.client.ts'
import { createGooglePlayClient } from './google-play.client.ts'
import type { StoreBilling } from './store-billing.ts'

/** Creates a client for each store whose settings are present. Every request goes through `fetchImplementation`. */
export const createStoreBilling = (settings: Settings, fetchImplementation: typeof fetch = fetch): StoreBilling => {
	const appStoreSettings = appStoreSettingsSchema.safeParse(settings).data
	const googlePlaySettings = googlePlaySettingsSchema.safeParse(settings).data
	const pushEndpointUrl = `${settings.PUBLIC_URL}/billing/notifications/google`
	return {
		apple: appStoreSettings && createAppStoreClient(appStoreSettings, fetchImplementation),
		google: googlePlaySettings && createGooglePlayClient(googlePlaySettings, pushEndpointUrl, fetchImplementation)
	}
}
