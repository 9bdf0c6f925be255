import { randomUUID } from 'node:crypto'
import { createEditor, createFileBody, createImage } from './console-api.ts'
import { createExpertFixtures } from './experts.ts'

const LINK_URL = 'https://link.example/page'

/** Returns, by resource name, a function that returns valid values for every field of a new record. */
function createRecordFactories({ fixtures, url }, criticId) {
	const createTitleId = async () => (await fixtures.createTitle()).id
	const names = { nameAr: 'اسم', nameEn: 'Name' }
	return {
		titles: () => ({
			type: 'movie',
			titleAr: 'ذيب',
			titleEn: 'Theeb',
			aliases: ['Wolf'],
			year: 2014,
			genres: ['drama'],
			tone: ['tense'],
			directors: ['Director'],
			directorsAr: ['مخرج'],
			cast: ['Actor'],
			castAr: ['ممثل'],
			synopsisAr: 'قصة',
			synopsisEn: 'Story',
			runtime: 100,
			ageRating: 'teen',
			originalLanguage: 'ar',
			posterUrl: LINK_URL,
			externalId: randomUUID(),
			letterboxdSlug: 'theeb'
		}),
		critics: () => ({
			...names,
			bioAr: 'نبذة',
			bioEn: 'Bio',
			channelUrl: LINK_URL,
			avatarUrl: LINK_URL,
			externalId: randomUUID()
		}),
		reviews: async () => ({
			criticId,
			titleId: await createTitleId(),
			videoUrl: LINK_URL,
			score: 8,
			oneLinerAr: 'جميل',
			oneLinerEn: 'Fine',
			status: 'published'
		}),
		offers: async () => ({
			titleId: await createTitleId(),
			country: 'JO',
			serviceId: 'local',
			serviceName: 'Local',
			deepLink: 'local://title/1',
			webUrl: LINK_URL,
			addedAt: '2026-01-01'
		}),
		showtimes: async () => ({
			titleId: await createTitleId(),
			country: 'JO',
			status: 'now',
			city: 'Amman',
			cityAr: 'عمّان',
			cinemaName: 'Palm',
			cinemaNameAr: 'النخلة',
			releaseDate: '2026-01-01',
			times: ['21:30'],
			bookingUrl: LINK_URL
		}),
		// Running a source downloads its address, so it points at the test server.
		'feed-sources': () => ({ name: 'Feed', kind: 'offers', country: 'JO', url: `${url}/health`, isEnabled: false }),
		'themed-nights': async () => ({
			...names,
			messageAr: 'رسالة',
			messageEn: 'Message',
			titleIds: [await createTitleId()],
			countries: ['JO'],
			sendAt: '2100-01-01T18:00:00Z'
		})
	}
}

/** Like createAppRequestFactories, for the routes of the console. */
export async function createConsoleRequestFactories(server) {
	const { fixtures } = server
	const editor = await createEditor(server)
	const expert = await createExpertFixtures(server).createExpert()
	const titleId = (await fixtures.createTitle()).id
	const score = (await expert.post('/expert-scores', { titleId, score: 8, comment: 'Sharp.' })).body
	const image = await createImage()
	const imageUrl = (await editor.post('images/avatar', createFileBody(image))).body.url

	const selectVersion = ({ id, version }) => ({ params: { id }, query: { version } })
	const createTitlePair = async () => ({
		body: { survivorId: (await fixtures.createTitle()).id, duplicateId: (await fixtures.createTitle()).id }
	})
	const recordFactories = createRecordFactories(server, (await fixtures.createCritic()).id)
	const createRecord = async resource => editor.createRecord(resource, await recordFactories[resource]())

	const resourceFactories = Object.entries(recordFactories).map(([resource, createValues]) => ({
		[`POST /console/api/${resource}`]: async () => ({ body: await createValues() }),
		[`GET /console/api/${resource}/{id}`]: async () => ({ params: { id: (await createRecord(resource)).id } }),
		[`PUT /console/api/${resource}/{id}`]: async () => {
			const body = await createValues()
			return { ...selectVersion(await editor.createRecord(resource, body)), body }
		},
		[`DELETE /console/api/${resource}/{id}`]: async () => selectVersion(await createRecord(resource))
	}))

	return {
		...Object.assign({}, ...resourceFactories),
		'POST /console/api/titles/{id}/restore': async () => selectVersion(await createRecord('titles')),
		'POST /console/api/duplicates/merge': createTitlePair,
		'POST /console/api/duplicates/dismiss': createTitlePair,
		'POST /console/api/imports': () => ({
			query: { kind: 'critics', mode: 'apply' },
			file: { field: 'file', name: 'critics.csv', content: 'id,nameEn\nc1,Imported Critic\n' }
		}),
		'POST /console/api/feed-sources/{id}/run': async () => ({
			params: { id: (await createRecord('feed-sources')).id },
			body: { isShrinkAccepted: true },
			isBodyOptional: true
		}),
		'POST /console/api/images/{kind}': () => ({
			params: { kind: 'avatar' },
			file: { field: 'file', name: 'avatar.png', content: image }
		}),
		'GET /images/{id}': () => ({ params: { id: imageUrl.split('/').at(-1) } }),
		'PUT /console/api/experts/{id}': () => ({ params: { id: expert.user.id }, body: { isVerified: true } }),
		'PUT /console/api/comments/{id}': () => ({ params: { id: score.id }, body: { isHidden: true } })
	}
}
