import { type TokenPair, tokenPairSchema } from '@sahra/contract'

const STORAGE_KEY = 'sahra.console.tokens'

/** Reads the storage on every call, because another tab may have rotated the tokens. */
export const readTokens = (): TokenPair | null => {
	try {
		return tokenPairSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? ''))
	} catch {
		return null
	}
}

export const writeTokens = ({ sessionToken, refreshToken }: TokenPair): void =>
	localStorage.setItem(STORAGE_KEY, JSON.stringify({ sessionToken, refreshToken }))

export const clearTokens = (): void => localStorage.removeItem(STORAGE_KEY)
