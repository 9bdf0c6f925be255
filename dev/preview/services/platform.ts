import { isWebUrl } from '@sahra/contract'
import type { CrashReporter, DeviceService, LinkOpener, NetworkMonitor, SharingService } from '@services'
import { captureRef } from 'react-native-view-shot'

const downloadFile = (name: string, url: string): void =>
	Object.assign(document.createElement('a'), { download: name, href: url }).click()

export const browserNetwork: NetworkMonitor = {
	onConnectivityChange: listener => {
		listener(navigator.onLine)
		for (const eventName of ['online', 'offline']) window.addEventListener(eventName, () => listener(navigator.onLine))
	}
}

export const browserDevice: DeviceService = {
	getLocale: () => {
		const { language, region } = new Intl.Locale(navigator.language)
		return { languageCode: language, countryCode: region ?? '' }
	},
	hideSplashScreen: () => undefined,
	onForeground: listener =>
		document.addEventListener('visibilitychange', () => {
			if (!document.hidden) listener()
		})
}

/** Behaves as a phone with no streaming app installed: only web addresses open. */
export const browserLinks: LinkOpener = {
	openUrl: url => {
		if (!isWebUrl(url)) return Promise.reject(new Error(`No application handles ${url}`))
		window.open(url, '_blank', 'noopener')
		return Promise.resolve()
	}
}

export const browserSharing: SharingService = {
	shareViewImage: async view => downloadFile('sahra.png', await captureRef(view, { result: 'data-uri' })),
	shareTextFile: ({ name, mimeType, content }) =>
		Promise.resolve(downloadFile(name, URL.createObjectURL(new Blob([content], { type: mimeType }))))
}

export const browserCrashReporter: CrashReporter = {
	setUserId: () => undefined,
	captureError: error => console.error(error)
}
