import { once } from 'node:events'
import { request as createHttpRequest } from 'node:http'
import { text } from 'node:stream/consumers'

/** Text that is sent verbatim in a URL or a JSON body, for values that encoding would repair or cannot produce. */
export class RawText {
	constructor(text) {
		this.text = text
	}
}

/** Lists the routes of the server's OpenAPI document. A route's `name` is its method and path pattern. */
export async function listRoutes(server) {
	const { paths } = (await server.anonymous.get('/openapi.json')).body
	return Object.entries(paths).flatMap(([path, operations]) =>
		Object.entries(operations).map(([method, operation]) => ({
			name: `${method.toUpperCase()} ${path}`,
			method: method.toUpperCase(),
			path,
			summary: operation.summary,
			access: operation['x-access'],
			parameters: operation.parameters,
			jsonSchema: operation.requestBody?.content['application/json']?.schema,
			formSchema: operation.requestBody?.content['multipart/form-data']?.schema
		}))
	)
}

const encodeUrlValue = value => (value instanceof RawText ? value.text : encodeURIComponent(value))

export function encodeJson(value) {
	if (value instanceof RawText) return value.text
	if (Array.isArray(value)) return `[${value.map(encodeJson).join()}]`
	if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null)
	const entries = Object.entries(value).filter(([, item]) => item !== undefined)
	return `{${entries.map(([key, item]) => `"${key}":${encodeJson(item)}`).join()}}`
}

export const encodeMultipart = ({ field, name, content }) => ({
	contentType: 'multipart/form-data; boundary=BOUNDARY',
	content: Buffer.concat([
		Buffer.from(`--BOUNDARY\r\nContent-Disposition: form-data; name="${field}"; filename="${name}"\r\n\r\n`),
		Buffer.from(content),
		Buffer.from('\r\n--BOUNDARY--\r\n')
	])
})

function encodePayload({ body, file }) {
	if (file) return encodeMultipart(file)
	return body && { contentType: 'application/json', content: encodeJson(body) }
}

/**
 * Sends `{sessionToken, params, query}` to `route` with a JSON `body`, a `file` or an encoded `payload`. A list in
 * `query` repeats its key. This uses node:http, because fetch normalizes malformed URLs.
 */
export async function sendRouteRequest(server, route, request) {
	const { sessionToken, params, query = {}, payload = encodePayload(request) } = request
	const pathname = route.path.replace(/\{(\w+)\}/g, (_match, name) => encodeUrlValue(params?.[name] ?? '1'))
	const queryPairs = Object.entries(query).flatMap(([name, values]) =>
		[values].flat().map(value => `${name}=${encodeUrlValue(value)}`)
	)
	const httpRequest = createHttpRequest(server.url, {
		method: route.method,
		path: `${pathname}?${queryPairs.join('&')}`,
		headers: {
			...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
			...(payload && { 'content-type': payload.contentType, 'content-length': Buffer.byteLength(payload.content) })
		}
	})
	const [response] = await once(httpRequest.end(payload?.content), 'response')
	const responseText = await text(response)
	const isJson = response.headers['content-type']?.includes('json')
	return { status: response.statusCode, text: responseText, body: isJson ? JSON.parse(responseText) : null }
}
