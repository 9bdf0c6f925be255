import NetInfo from '@react-native-community/netinfo'
import { AppState, Linking } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { getCountry, getLocales } from 'react-native-localize'
import type { DeviceService, LinkOpener, NetworkMonitor } from '../platform'

export const createNativeNetworkMonitor = (): NetworkMonitor => {
	// By default NetInfo polls a Google address on iOS. A failed API request already reveals an unreachable network.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	return {
		onConnectivityChange: listener => {
			// `isConnected` is null while the state is unknown.
			NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
		}
	}
}

export const nativeDevice: DeviceService = {
	getLocale: () => ({ languageCode: getLocales()[0].languageCode, countryCode: getCountry() }),
	hideSplashScreen: () => void BootSplash.hide({ fade: true }),
	onForeground: listener => {
		AppState.addEventListener('change', state => {
			if (state === 'active') listener()
		})
	}
}

export const nativeLinks: LinkOpener = {
	openUrl: async url => {
		await Linking.openURL(url)
	}
}
