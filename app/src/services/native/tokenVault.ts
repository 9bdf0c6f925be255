import type { TokenPair } from '@sahra/contract'
import { limitAsync } from 'es-toolkit/promise'
import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	type SetOptions,
	STORAGE_TYPE
} from 'react-native-keychain'
import type { CrashReporter } from '../crashReporter'
import type { KeyValueStorage, TokenVault } from '../platform'

const KEYCHAIN_ITEM = { service: 'app.sahra.session' }
const KEYCHAIN_USERNAME = 'tokens'
/** A background fetch reads the tokens while the phone is locked. They are never restored to another device. */
const WRITE_OPTIONS: SetOptions = {
	...KEYCHAIN_ITEM,
	accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	storage: STORAGE_TYPE.AES_GCM_NO_AUTH
}
/** An uninstall on iOS deletes the storage but not the keychain, so tokens without this marker are a former install's. */
const INSTALL_MARKER_KEY = 'tokenVault:isInitialized'

/** Keeps the tokens in the keychain, with a copy in memory because every API request reads them. */
export const createKeychainTokenVault = (storage: KeyValueStorage, crashReporter: CrashReporter): TokenVault => {
	const runExclusively = limitAsync(<Result>(operation: () => Promise<Result>) => operation(), 1)
	/** Undefined until the keychain has been read or written. */
	let cachedTokens: TokenPair | null | undefined

	const loadTokens = async (): Promise<TokenPair | null> => {
		if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
			await resetGenericPassword(KEYCHAIN_ITEM)
			return null
		}
		const item = await getGenericPassword(KEYCHAIN_ITEM)
		return item ? (JSON.parse(item.password) as TokenPair) : null
	}

	const readTokens = async (): Promise<TokenPair | null> => {
		try {
			if (cachedTokens === undefined) cachedTokens = await loadTokens()
			return cachedTokens
		} catch (error) {
			// A rejection would also fail the sign-in request, which is what replaces an undecryptable item.
			crashReporter.captureError(error)
			return null
		}
	}

	const writeTokens = async (tokens: TokenPair): Promise<void> => {
		cachedTokens = tokens
		await setGenericPassword(KEYCHAIN_USERNAME, JSON.stringify(tokens), WRITE_OPTIONS)
		await storage.setItem(INSTALL_MARKER_KEY, 'true')
	}

	const clearTokens = async (): Promise<void> => {
		cachedTokens = null
		await resetGenericPassword(KEYCHAIN_ITEM)
	}

	return {
		readTokens: () => runExclusively(readTokens),
		writeTokens: tokens => runExclusively(() => writeTokens(tokens)),
		clearTokens: () => runExclusively(clearTokens)
	}
}
