import { once } from 'node:events'
import { createServer } from 'node:http'
import { onTestFinished } from 'vitest'
import { LOOPBACK_HOST } from '../../dev/inbox.ts'
import { FeedsService } from '../../server/src/listings/feeds/feeds.service.ts'

/** Starts an HTTP server on loopback for the current test. `setResponse` takes a body or a request handler. */
export async function startFeedServer() {
	const requests = []
	let currentResponse
	const server = createServer((request, response) => {
		requests.push(request)
		if (typeof currentResponse === 'function') currentResponse(response, request)
		else response.end(currentResponse)
	})
	await once(server.listen(0, LOOPBACK_HOST), 'listening')
	onTestFinished(() => {
		server.closeAllConnections()
		server.close()
	})
	return {
		url: `http://${LOOPBACK_HOST}:${server.address().port}/feed`,
		requests,
		setResponse: response => void (currentResponse = response)
	}
}

/** Returns helpers that create and run feed sources on the test `server`. */
export function createFeedHelpers(server) {
	/** Creates a source, disabled by default so that the hourly schedule cannot run it during a test. */
	async function createSource(values = {}, formatUrl = url => url) {
		const feed = await startFeedServer()
		const { id } = await server.fixtures.insertRow('feed_sources', {
			name: 'Test feed',
			kind: 'offers',
			country: 'SA',
			url: formatUrl(feed.url),
			isEnabled: false,
			...values
		})
		const runFeed = (response, options?) => {
			feed.setResponse(response)
			return server.app.get(FeedsService).runSource(id, options)
		}
		return { ...feed, id, runFeed }
	}

	return {
		createSource,
		/** Creates the titles t1 to t`count`. */
		createTitles: count =>
			server.dataSource.query(
				`INSERT INTO titles (external_id, type, title_en)
				SELECT 't' || number, 'movie', 'Film ' || number FROM generate_series(1, $1) AS number`,
				[count]
			),
		deleteListings: () =>
			server.dataSource.query('DELETE FROM feed_sources; DELETE FROM offers; DELETE FROM showtimes'),
		listOffers: () =>
			server.dataSource.query(
				`SELECT external_id AS "externalId", country, web_url AS "webUrl", added_at::text AS "addedAt"
				FROM offers JOIN titles ON titles.id = title_id ORDER BY title_id, country`
			)
	}
}

/** Formats a CSV feed with one Netflix offer per external id. */
export const formatOffersFeed = (externalIds, addedAt = '') =>
	[
		'externalId,serviceId,addedAt,webUrl',
		...externalIds.map(id => `${id},netflix,${addedAt},https://tv.example/${id}`),
		''
	].join('\n')
