import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { COUNTRIES, COUNTRY_LABELS, FEED_KINDS } from '@sahra/contract'
import type { DataSource } from 'typeorm'
import { createDemoOffers, createDemoShowtimes } from './demo/listings.ts'
import { LOOPBACK_HOST } from './inbox.ts'

const ROW_FACTORIES = { offers: createDemoOffers, showtimes: createDemoShowtimes }

const SAMPLE_FEEDS = FEED_KINDS.flatMap(kind =>
	COUNTRIES.map(country => ({
		kind,
		country,
		name: `Sample ${kind}: ${COUNTRY_LABELS[country].en}`,
		path: `/sample-feeds/${kind}/${country}.json`
	}))
)

/** Adds the sources that are missing, and points the others at `origin`, whose port differs on each start. */
const registerSources = async (dataSource: DataSource, origin: string): Promise<void> => {
	for (const { name, kind, country, path } of SAMPLE_FEEDS) {
		await dataSource.query(
			`WITH updated AS (UPDATE feed_sources SET url = $4 WHERE url LIKE $5 RETURNING id)
			INSERT INTO feed_sources (name, kind, country, url) SELECT $1, $2, $3, $4 WHERE NOT EXISTS (SELECT FROM updated)`,
			[name, kind, country, origin + path, `http://${LOOPBACK_HOST}:%${path}`]
		)
	}
}

/** Serves today's demo offers and showtimes on loopback, one feed per kind and country, and registers the sources. */
export const startSampleFeeds = async (dataSource: DataSource): Promise<Server> => {
	const server = createServer((request, response) => {
		const feed = SAMPLE_FEEDS.find(({ path }) => path === request.url)
		if (!feed) {
			response.writeHead(404).end()
			return
		}
		const rows = ROW_FACTORIES[feed.kind](new Date()).filter(row => row.country === feed.country)
		response.writeHead(200, { 'content-type': 'application/json; charset=utf-8' }).end(JSON.stringify(rows))
	})
	await once(server.listen(0, LOOPBACK_HOST), 'listening')
	await registerSources(dataSource, `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`)
	return server
}
