import { errorBodySchema, type TokenPair } from '@sahra/contract'
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios'
import { HttpError } from 'react-admin'
import { readTokens, writeTokens } from './tokenStorage'

const REQUEST_TIMEOUT_MS = 300_000

let pendingRefresh: Promise<void> | null = null

export const isUnauthorized = (error: unknown): boolean => error instanceof HttpError && error.status === 401

export const hasErrorCode = (error: unknown, code: string): boolean =>
	error instanceof HttpError && errorBodySchema.safeParse(error.body).data?.code === code

/** Sends one request. Rejects with an HttpError whose message is the server's text or a translation key. */
export const sendWithTokens = async <Result>(config: AxiosRequestConfig, tokens: TokenPair | null): Promise<Result> => {
	const headers = {
		'Accept-Language': document.documentElement.lang,
		Authorization: tokens && `Bearer ${tokens.sessionToken}`
	}
	try {
		const response = await axios.request<Result>({ ...config, headers, timeout: REQUEST_TIMEOUT_MS })
		return response.data
	} catch (error) {
		if (!isAxiosError(error)) throw error
		const { data: body } = errorBodySchema.safeParse(error.response?.data)
		throw body ? new HttpError(body.message, error.status, body) : new HttpError('ra.notification.http_error', 0)
	}
}

const refreshTokens = async ({ refreshToken }: TokenPair): Promise<void> => {
	// Another request or tab may have rotated the pair, or signed out.
	const isPairStored = (): boolean => readTokens()?.refreshToken === refreshToken
	if (!isPairStored()) return
	try {
		const tokens = await sendWithTokens<TokenPair>(
			{ method: 'POST', url: '/auth/refresh', data: { refreshToken } },
			null
		)
		if (isPairStored()) writeTokens(tokens)
	} catch (error) {
		if (isPairStored()) throw error
	}
}

/** Sends a request as the signed-in editor. Concurrent 401 responses share one token refresh. */
export const sendRequest = async <Result>(config: AxiosRequestConfig): Promise<Result> => {
	const consoleConfig = { baseURL: '/console/api', ...config }
	const tokens = readTokens()
	if (!tokens) throw new HttpError('ra.auth.auth_check_error', 401)
	try {
		return await sendWithTokens<Result>(consoleConfig, tokens)
	} catch (error) {
		if (!isUnauthorized(error)) throw error
		pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null))
		await pendingRefresh
		return sendWithTokens<Result>(consoleConfig, readTokens())
	}
}

export const uploadFile = async <Result>(url: string, file: File, maxBytes: number): Promise<Result> => {
	if (file.size > maxBytes) throw new HttpError('common.fileTooLarge', 413)
	const data = new FormData()
	data.append('file', file)
	return sendRequest<Result>({ method: 'POST', url, data })
}
