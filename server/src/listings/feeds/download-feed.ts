import { unescape } from 'node:querystring'
import { MAX_IMPORT_UPLOAD_BYTES } from '@sahra/contract'
import { getErrorCode } from '../../database/database-errors.ts'
import { SECOND_MS } from '../../platform/clock.ts'
import { createTooLargeError, TableError, type TableFile } from '../../tables/index.ts'
import {
	createCutOffError,
	createHttpStatusError,
	createRedirectError,
	createTimeoutError,
	createUnreachableError
} from './feed-errors.ts'

const TIMEOUT_SECONDS = 60
const MAX_REDIRECT_COUNT = 5
const REDIRECT_STATUSES = [301, 302, 303, 307, 308]
const COMPLETE_ENDING_PATTERN = /[\r\n\]}]/

/** fetch rejects a URL with credentials, so they are sent as Basic authentication, and only to their own origin. */
const sendRequest = (url: URL, sourceUrl: URL, signal: AbortSignal): Promise<Response> => {
	const headers = new Headers({ accept: 'text/csv, application/json, */*', 'user-agent': 'Sahra' })
	if (url.origin === sourceUrl.origin && (sourceUrl.username || sourceUrl.password)) {
		const credentials = Buffer.from(unescape(`${sourceUrl.username}:${sourceUrl.password}`))
		headers.set('authorization', `Basic ${credentials.toString('base64')}`)
	}
	return fetch(url.origin + url.pathname + url.search, { headers, redirect: 'manual', signal })
}

/** Another origin must use https, so that a provider cannot direct the request to an internal HTTP service. */
const followRedirects = async (sourceUrl: URL, signal: AbortSignal): Promise<Response> => {
	let url = sourceUrl
	for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
		const response = await sendRequest(url, sourceUrl, signal)
		if (response.status === 200) return response
		await response.body?.cancel()
		const location = response.headers.get('location')
		if (!location || !REDIRECT_STATUSES.includes(response.status)) throw createHttpStatusError(response.status)
		url = new URL(location, url)
		if (url.origin !== sourceUrl.origin && url.protocol !== 'https:') break
	}
	throw createRedirectError()
}

/** The size limit applies to the decompressed body. */
const readBody = async (response: Response): Promise<Buffer> => {
	const chunks: Uint8Array[] = []
	let byteCount = 0
	for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
		byteCount += chunk.length
		if (byteCount > MAX_IMPORT_UPLOAD_BYTES) throw createTooLargeError(MAX_IMPORT_UPLOAD_BYTES)
		chunks.push(chunk)
	}
	const content = Buffer.concat(chunks)
	// Without a length or chunked encoding, HTTP cannot tell a dropped connection from the end of the body.
	const isFramed = response.headers.has('content-length') || response.headers.has('transfer-encoding')
	if (!isFramed && !COMPLETE_ENDING_PATTERN.test(content.subarray(-1).toString())) throw createCutOffError()
	return content
}

/** Downloads a feed, or throws a TableError. No error contains `address`, which may hold credentials. */
export const downloadFeed = async (address: string): Promise<TableFile> => {
	const signal = AbortSignal.timeout(TIMEOUT_SECONDS * SECOND_MS)
	let response: Response | undefined
	try {
		const url = new URL(address)
		response = await followRedirects(url, signal)
		return { fileName: url.pathname, content: await readBody(response) }
	} catch (error) {
		if (error instanceof TableError) throw error
		if (signal.aborted) throw createTimeoutError(TIMEOUT_SECONDS)
		if (response) throw createCutOffError()
		throw createUnreachableError(getErrorCode((error as Error).cause ?? error) || 'ERR_FETCH')
	}
}
