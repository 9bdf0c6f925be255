import { gzipSync } from 'node:zlib'
import { MAX_IMPORT_UPLOAD_BYTES } from '@sahra/contract'
import { range } from 'es-toolkit/math'
import { beforeEach, expect, test, vi } from 'vitest'
import { createFeedHelpers, formatOffersFeed, startFeedServer } from '../support/feeds.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { createSource, createTitles, deleteListings, listOffers } = createFeedHelpers(server)
await createTitles(60)

const GOOD_FEED = formatOffersFeed(['t1', 't2', 't3'])
const NEXT_FEED = formatOffersFeed(['t4', 't5'])
const FULL_FEED = formatOffersFeed(range(1, 61).map(number => `t${number}`))

const redirectTo = location => response => response.writeHead(302, { location }).end()
const addCredentials = url => `${url.replace('//', '//sahra:s%40cret@')}?key=s3cret`

beforeEach(deleteListings)

test.each([
	['a dropped connection', 'feed_unreachable', response => response.destroy()],
	['HTTP 500', 'feed_http_status', response => response.writeHead(500).end(NEXT_FEED)],
	['HTTP 206', 'feed_http_status', response => response.writeHead(206).end(NEXT_FEED)],
	['a redirect loop', 'feed_redirect', redirectTo('/feed')],
	[
		'a body shorter than its Content-Length',
		'feed_cut_off',
		response => response.writeHead(200, { 'content-length': 9999 }).write(NEXT_FEED, () => response.socket.end())
	],
	[
		'a chunked body without its last chunk',
		'feed_cut_off',
		response => response.write(NEXT_FEED, () => response.socket.end())
	],
	[
		'an unframed body that ends inside a cell',
		'feed_cut_off',
		response => response.socket.end(`HTTP/1.0 200 OK\r\n\r\n${NEXT_FEED.slice(0, -3)}`)
	],
	['a CSV file that ends inside a row', 'feed_cut_off', `${NEXT_FEED}t6,netf`],
	['a JSON file that ends early', 'malformed_json', '[{"externalId":"t4","serviceId":"osn"},{"exter'],
	['an empty body', 'empty_file', ''],
	['an empty JSON array', 'empty_file', '[]'],
	['a header without rows', 'empty_file', formatOffersFeed([])],
	['rows for another country only', 'empty_file', 'externalId,country,serviceId\nt4,EG,osn\n'],
	['an HTML page', 'missing_columns', '<!doctype html>\n<title>Maintenance</title>\n'],
	['Windows-1256 text', 'not_utf8', Buffer.from(`${NEXT_FEED}t6,\xd4\xc7\xe5\xcf,,\n`, 'latin1')],
	['mostly bad rows', 'feed_bad_rows', `${formatOffersFeed(['t4', 't5'], 'someday')}t6,netflix,,\n`],
	['unknown titles only', 'feed_bad_rows', formatOffersFeed(['x1', 'x2'])],
	[
		'a body that decompresses past the size limit',
		'file_too_large',
		response =>
			response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(MAX_IMPORT_UPLOAD_BYTES + 1)))
	]
])('%s keeps the last good data and records %s', async (_name, expectedCode, response) => {
	const { runFeed } = await createSource()
	const { lastSuccessAt, lastResult } = await runFeed(GOOD_FEED)
	const expectedOffers = await listOffers()

	expect(await runFeed(response)).toMatchObject({ lastError: { code: expectedCode }, lastSuccessAt, lastResult })
	expect(expectedOffers).toHaveLength(3)
	expect(await listOffers()).toEqual(expectedOffers)
})

test('a download that stalls past the timeout keeps the last good data', async () => {
	const { runFeed } = await createSource()
	await runFeed(GOOD_FEED)
	const timeout = new AbortController()
	vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal)

	const source = await runFeed(response => response.write(NEXT_FEED, () => timeout.abort()))
	expect(source.lastError.code).toBe('feed_timeout')
	expect(await listOffers()).toHaveLength(3)
})

test('a feed that lost most of its rows is applied only when an editor accepts it', async () => {
	const { runFeed } = await createSource()
	await runFeed(FULL_FEED)
	expect((await runFeed(GOOD_FEED)).lastError.code).toBe('feed_shrunk')
	expect(await listOffers()).toHaveLength(60)
	expect((await runFeed(GOOD_FEED, { isShrinkAccepted: true })).lastError).toBeNull()
	expect(await listOffers()).toHaveLength(3)
})

test('a redirect within the origin is followed', async () => {
	const { runFeed } = await createSource()
	await runFeed((response, request) => (request.url === '/v2' ? response.end(GOOD_FEED) : redirectTo('/v2')(response)))
	expect(await listOffers()).toHaveLength(3)
})

test('a redirect to another origin without https is not followed', async () => {
	const otherServer = await startFeedServer()
	const source = await (await createSource()).runFeed(redirectTo(otherServer.url))
	expect(source.lastError.code).toBe('feed_redirect')
	expect(otherServer.requests).toEqual([])
})

test('credentials in the address are sent as Basic authentication', async () => {
	const { runFeed, requests } = await createSource({}, addCredentials)
	await runFeed(GOOD_FEED)
	expect(requests[0].headers.authorization).toBe(`Basic ${btoa('sahra:s@cret')}`)
	expect(requests[0].url).toBe('/feed?key=s3cret')
})

test('a recorded error does not contain the credentials', async () => {
	const { lastError } = await (await createSource({}, addCredentials)).runFeed(response => response.destroy())
	expect(lastError.code).toBe('feed_unreachable')
	expect(JSON.stringify(lastError)).not.toContain('cret')
})
