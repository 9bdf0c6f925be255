import type { ErrorBody, Language } from '@sahra/contract'

export interface ApiRequest {
	url: string
	method?: 'GET' | 'POST' | 'PUT' | 'DELETE'
	params?: Record<string, string | number | boolean | null | undefined>
	body?: unknown
	/** The language of error messages on routes that have no signed-in user. */
	language?: Language
	timeoutMs?: number
	signal?: AbortSignal
}

/** The status of a request that received no response. */
export const NETWORK_FAILURE_STATUS = 0

export interface ApiFailure extends ErrorBody {
	status: number
}

export class ApiRequestError extends Error {
	constructor(readonly failure: ApiFailure) {
		super(`API request failed with status ${failure.status} (${failure.code})`)
	}
}

export interface ApiClient {
	/** Resolves with the response body, or rejects with an ApiRequestError. */
	sendRequest: <Result>(request: ApiRequest) => Promise<Result>
	/** Calls `listener` when the server refuses the refresh token. */
	onSessionExpired: (listener: () => void) => void
}
