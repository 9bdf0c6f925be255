import { describe, expect, test } from 'vitest'
import { CatalogueStore } from '../../server/src/catalogue/catalogue.store.ts'
import { SearchService } from '../../server/src/search/search.service.ts'
import { startTestServer } from '../support/test-server.ts'

const server = await startTestServer()
const { fixtures } = server
const client = await server.createClient({ country: 'SA' })

const film = await fixtures.createTitle({
	titleAr: 'باب الحديد',
	titleEn: 'Cairo Station',
	aliases: ['The Iron Gate'],
	genres: ['drama'],
	directors: ['Youssef Chahine'],
	castAr: ['هند رستم'],
	cast: ['Hind Rostom']
})
const series = await fixtures.createTitle({ titleEn: 'Cairo Nights', type: 'series', genres: ['comedy'] })
const followedCritic = await fixtures.createCritic()
const otherCritic = await fixtures.createCritic()
await fixtures.createFollow({ userId: client.user.id, criticId: followedCritic.id })
await fixtures.createReview({ criticId: followedCritic.id, titleId: film.id, score: 9 })
await fixtures.createReview({ criticId: otherCritic.id, titleId: series.id, score: 6 })
await fixtures.createOffer({ titleId: film.id, country: 'SA' })
await fixtures.createOffer({ titleId: film.id, country: 'EG', serviceId: 'shahid', serviceName: 'Shahid' })

const requestSearch = parameters => client.get(`/search?${new URLSearchParams(parameters)}`)
const searchIds = async parameters => (await requestSearch(parameters)).body.items.map(item => item.id)

test('a result has both names, the rating and the services in the user’s country', async () => {
	expect((await requestSearch({ q: 'باب الحديد' })).body.items).toMatchObject([
		{
			externalId: film.externalId,
			titleEn: 'Cairo Station',
			appRating: 9,
			services: [{ serviceId: 'netflix' }],
			matchedName: null
		}
	])
})

test.for([
	['iron gate', { kind: 'alias', name: 'The Iron Gate' }],
	['chahine', { kind: 'director', name: 'Youssef Chahine' }],
	['هند رستم', { kind: 'actor', name: 'هند رستم' }]
])('a search for %s reports the name that matched', async ([q, matchedName]) => {
	expect((await requestSearch({ q })).body.items).toMatchObject([{ id: film.id, matchedName }])
})

describe('filters', () => {
	test.for(['', 'q=%20%20', 'q=&genre=&type=&followed=', 'followed=false', 'q=%25'])(
		'"%s" returns nothing',
		async query => {
			expect((await requestSearch(query)).body).toEqual({ items: [], nextCursor: null })
		}
	)

	test.for([
		['genre=comedy', series],
		['genre=Drama', film],
		['type=series', series],
		['followed=true', film]
	])('%s selects the same title alone and with text', async ([filter, expectedTitle]) => {
		expect(await searchIds(filter)).toEqual([expectedTitle.id])
		expect(await searchIds(`q=cairo&${filter}`)).toEqual([expectedTitle.id])
	})
})

test('a title that is added between pages does not repeat or hide another', async () => {
	const oldTitle = await fixtures.createTitle({ genres: ['western'], year: 1950 })
	await fixtures.createTitle({ genres: ['western'], year: 1960 })
	const { nextCursor } = (await requestSearch({ genre: 'western', limit: 1 })).body
	await fixtures.createTitle({ genres: ['western'], year: 1970 })
	expect(await searchIds({ genre: 'western', cursor: nextCursor })).toEqual([oldTitle.id])
})

test('a removed title is found only by editors', async () => {
	const title = await fixtures.createTitle({ titleEn: 'Withdrawn' })
	await server.dataSource.query('UPDATE titles SET removed_at = now() WHERE id = $1', [title.id])
	await server.app.get(CatalogueStore).applyChanges()
	expect(await searchIds({ q: 'withdrawn' })).toEqual([])
	expect(server.app.get(SearchService).rankTitleIds('withdrawn', { includeRemoved: true })).toEqual([title.id])
})

test.for([`q=${'a'.repeat(201)}`, 'q=a&q=b', 'q=%00', 'genre=unknown', 'q=a&cursor=broken', 'q=a&limit=0'])(
	'responds 422 to invalid query %#',
	async query => {
		expect((await requestSearch(query)).status).toBe(422)
	}
)
