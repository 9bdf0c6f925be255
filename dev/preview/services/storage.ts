import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { TokenPair } from '@sahra/contract'
import type { KeyValueStorage, TokenVault } from '@services'

const TOKENS_KEY = 'sahra.tokens'

export const browserStorage: KeyValueStorage = createAsyncStorage('sahra')

export const browserTokenVault: TokenVault = {
	readTokens: () => Promise.resolve(JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as TokenPair | null),
	writeTokens: tokens => Promise.resolve(localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))),
	clearTokens: () => Promise.resolve(localStorage.removeItem(TOKENS_KEY))
}
