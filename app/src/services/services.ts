import { createContext, use } from 'react'
import type { ApiClient } from './api'
import type { AppleSignInService } from './appleSignIn'
import type { CrashReporter } from './crashReporter'
import type { FilePicker } from './filePicker'
import type { DeviceService, KeyValueStorage, LinkOpener, NetworkMonitor, SharingService, TokenVault } from './platform'
import type { PushService } from './push'
import type { SubscriptionService } from './subscriptions'

/** Every boundary between the app and the outside world. The entry point supplies the implementations. */
export interface Services {
	api: ApiClient
	tokenVault: TokenVault
	storage: KeyValueStorage
	network: NetworkMonitor
	device: DeviceService
	links: LinkOpener
	sharing: SharingService
	filePicker: FilePicker
	subscriptions: SubscriptionService
	push: PushService
	appleSignIn: AppleSignInService
	crashReporter: CrashReporter
	/** The operator's policy pages, from the build settings. */
	legalUrls: { privacyPolicy: string; terms: string }
}

export const ServicesContext = createContext<Services | null>(null)

export const useServices = (): Services => {
	const services = use(ServicesContext)
	if (!services) throw new Error('useServices was called outside ServicesContext')
	return services
}
