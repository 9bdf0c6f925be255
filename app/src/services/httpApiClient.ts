import { errorBodySchema, type TokenPair } from '@sahra/contract'
import axios, {
	type AxiosError,
	type AxiosInstance,
	type AxiosResponse,
	type InternalAxiosRequestConfig,
	isAxiosError
} from 'axios'
import { type ApiClient, type ApiFailure, type ApiRequest, ApiRequestError, NETWORK_FAILURE_STATUS } from './api'
import type { TokenVault } from './platform'

const DEFAULT_TIMEOUT_MS = 15_000
const NETWORK_FAILURE: ApiFailure = { status: NETWORK_FAILURE_STATUS, code: 'network_failure', message: '' }

interface AuthorizedConfig extends InternalAxiosRequestConfig {
	/** The token pair that the request was sent with. */
	tokens?: TokenPair | null
	isRetry?: boolean
}

/** A response without the API's error body comes from a proxy or captive portal, so it counts as a network failure. */
const getFailure = ({ response }: AxiosError): ApiFailure => {
	const body = errorBodySchema.safeParse(response?.data)
	return response && body.success ? { status: response.status, ...body.data } : NETWORK_FAILURE
}

const isUnauthorized = (error: unknown): error is AxiosError => isAxiosError(error) && getFailure(error).status === 401

/** A captive portal answers any request with 200 and an HTML page. */
const rejectHtmlResponse = (response: AxiosResponse): AxiosResponse => {
	const contentType = response.headers['content-type']
	if (typeof contentType === 'string' && contentType.startsWith('text/html')) throw new ApiRequestError(NETWORK_FAILURE)
	return response
}

const createAxiosInstance = (baseUrl: string): AxiosInstance => {
	const instance = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS })
	instance.interceptors.response.use(rejectHtmlResponse)
	return instance
}

export const createHttpApiClient = (baseUrl: string, tokenVault: TokenVault): ApiClient => {
	const client = createAxiosInstance(baseUrl)
	const refreshClient = createAxiosInstance(baseUrl)
	const expiryListeners: (() => void)[] = []
	let latestRefresh: { refreshToken: string; result: Promise<TokenPair> } | null = null

	const isStored = async (tokens: TokenPair | null): Promise<boolean> =>
		(await tokenVault.readTokens())?.refreshToken === tokens?.refreshToken

	/** Does nothing when the user has signed out or in since `refusedTokens` were read. */
	const expireSession = async (refusedTokens: TokenPair | null): Promise<void> => {
		if (!(await isStored(refusedTokens))) return
		await tokenVault.clearTokens()
		for (const listener of expiryListeners) listener()
	}

	const requestNewTokens = async (tokens: TokenPair): Promise<TokenPair> => {
		try {
			const { data } = await refreshClient.post<TokenPair>('/auth/refresh', { refreshToken: tokens.refreshToken })
			if (await isStored(tokens)) await tokenVault.writeTokens(data)
			return data
		} catch (error) {
			latestRefresh = null
			if (isUnauthorized(error)) await expireSession(tokens)
			throw error
		}
	}

	/** All requests that were refused with the same pair share one refresh, whenever their responses arrive. */
	const refreshTokens = (tokens: TokenPair): Promise<TokenPair> => {
		if (latestRefresh?.refreshToken !== tokens.refreshToken) {
			latestRefresh = { refreshToken: tokens.refreshToken, result: requestNewTokens(tokens) }
		}
		return latestRefresh.result
	}

	client.interceptors.request.use(async (config: AuthorizedConfig) => {
		if (!config.isRetry) config.tokens = await tokenVault.readTokens()
		if (config.tokens) config.headers.Authorization = `Bearer ${config.tokens.sessionToken}`
		return config
	})

	// The retry uses the successor of the request's own tokens, so it is never sent under another account.
	client.interceptors.response.use(undefined, async (error: unknown) => {
		if (!isUnauthorized(error)) throw error
		const config = error.config as AuthorizedConfig
		if (config.isRetry || !config.tokens) {
			await expireSession(config.tokens ?? null)
			throw error
		}
		const retryConfig: AuthorizedConfig = { ...config, isRetry: true, tokens: await refreshTokens(config.tokens) }
		return client.request(retryConfig)
	})

	return {
		sendRequest: async <Result>({ body, language, timeoutMs, ...request }: ApiRequest): Promise<Result> => {
			try {
				const headers = { 'Accept-Language': language }
				const data = body ?? (request.method === 'POST' || request.method === 'PUT' ? {} : undefined)
				const response = await client.request<Result>({ ...request, data, headers, timeout: timeoutMs })
				return response.data
			} catch (error) {
				throw isAxiosError(error) ? new ApiRequestError(getFailure(error)) : error
			}
		},
		onSessionExpired: listener => {
			expiryListeners.push(listener)
		}
	}
}
