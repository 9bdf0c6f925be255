// The mocks that the libraries publish.
import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import 'react-native-unistyles/mocks'
import '../../../node_modules/@react-native-documents/picker/jest/build/jest/setup'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-community/netinfo', () =>
	jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'))
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default
)

// These libraries publish no mock.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn(), captureException: jest.fn() }))
jest.mock('react-native-background-fetch', () => ({
	configure: jest.fn().mockResolvedValue(2),
	registerHeadlessTask: jest.fn(),
	finish: jest.fn()
}))
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn().mockResolvedValue(undefined) }))
jest.mock('react-native-config', () => ({
	API_URL: jest.requireActual('./backend').apiUrl,
	PRIVACY_POLICY_URL: 'https://sahra.example/privacy',
	TERMS_URL: 'https://sahra.example/terms',
	SENTRY_DSN: ''
}))
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/caches', writeFile: jest.fn(), unlink: jest.fn() }))
jest.mock('react-native-iap', () => ({
	// The real module imports itself, so requiring it while this factory runs would re-enter the factory.
	get ErrorCode() {
		return jest.requireActual('react-native-iap').ErrorCode
	},
	isUserCancelledError: error => jest.requireActual('react-native-iap').isUserCancelledError(error),
	initConnection: jest.fn().mockResolvedValue(true),
	fetchProducts: jest.fn(async ({ skus }) => skus.map(jest.requireActual('./store-products').createStoreProduct)),
	getAvailablePurchases: jest.fn().mockResolvedValue([]),
	getPendingTransactionsIOS: jest.fn().mockResolvedValue([]),
	requestPurchase: jest.fn().mockResolvedValue(null),
	restorePurchases: jest.fn().mockResolvedValue(undefined),
	finishTransaction: jest.fn(),
	purchaseUpdatedListener: jest.fn(),
	purchaseErrorListener: jest.fn()
}))
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

// These libraries run their own JavaScript over a mocked native module.
const { NativeModules, Platform } = jest.requireActual('react-native')
const keychainItems = new Map()

NativeModules.RNKeychainManager = {
	getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
	resetGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.delete(service)),
	setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
		keychainItems.set(service, { username, password })
	})
}
if (Platform.OS === 'ios') {
	NativeModules.RNAppleAuthModule = {
		isSupported: true,
		performRequest: jest.fn(),
		addListener: jest.fn(),
		removeListeners: jest.fn()
	}
}
