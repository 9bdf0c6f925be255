import { randomUUID } from 'node:crypto'
import { BRACKET_SIZE, FREE_RUNS_PER_MONTH, MATCH_COUNT, TIER_REQUIRED } from '@sahra/contract'
import { ApiRequestError } from '../../app/src/services/api.ts'

const TITLE_DEFAULTS = {
	externalId: null,
	type: 'movie',
	titleAr: '',
	year: 2000,
	genres: [],
	tone: [],
	directors: [],
	directorsAr: [],
	cast: [],
	castAr: [],
	posterUrl: null,
	appRating: null,
	ratingCount: 0,
	runtime: null,
	ageRating: null,
	letterboxdSlug: null,
	services: []
}
const EMPTY_DETAILS = { synopsisAr: '', synopsisEn: '', offers: [], showtimes: [], expertScores: [], breakdown: null }
const EMPTY_IMPORT_COUNTS = { watched: 0, ratings: 0, watchlist: 0, likes: 0, favourites: 0, unmatched: 0 }

export const createError = (status, message, code = `status_${status}`) =>
	new ApiRequestError({ status, code, message })

const createPage = items => ({ items, nextCursor: null })
const addReason = title => ({ ...title, reason: { kind: 'discover' } })

/** The data behind the fake API's catalogue and journey routes. */
export function createFakeCatalogue() {
	const titles = []
	const reviews = []
	const runs = []

	return {
		titles,
		reviews,
		runs,
		createTitle(values?) {
			const id = String(titles.length + 1)
			titles.push({ id, titleEn: `Film ${id}`, ...TITLE_DEFAULTS, ...values })
			return titles.at(-1)
		},
		requireTitle(titleId) {
			const title = titles.find(({ id }) => id === titleId)
			if (!title) throw createError(404, 'We could not find that.')
			return title
		},
		/** Each review has its own critic, who shares its id. */
		createReview(title, oneLinerEn) {
			const id = String(reviews.length + 1)
			const names = { nameAr: '', nameEn: `Critic ${id}` }
			const critic = { id, ...names, avatarUrl: null, isExpertUser: false, isVerifiedExpert: false }
			const content = { score: 8, oneLinerAr: '', oneLinerEn, videoUrl: null, expertScore: null }
			const publishedAt = new Date().toISOString()
			reviews.unshift({ id, criticId: id, critic, titleId: title.id, title, publishedAt, ...content })
			return reviews[0]
		},
		getQuota(user) {
			const runCount = runs.filter(run => run.userId === user.id).length
			return { runsLeft: user.tier === 'free' ? FREE_RUNS_PER_MONTH - runCount : null, resetsOn: '2100-01-01' }
		}
	}
}

export function addCatalogueRoutes(addRoute, { titles, reviews, requireTitle, getQuota }) {
	const followKeys = new Set()
	const listReviews = user =>
		reviews.map(review => ({ ...review, followed: followKeys.has(`${user.id}:${review.criticId}`) }))

	addRoute('PUT /follows/:id', ({ user, id }) => void followKeys.add(`${user.id}:${id}`))
	addRoute('DELETE /follows/:id', ({ user, id }) => void followKeys.delete(`${user.id}:${id}`))
	addRoute('GET /feed', ({ user, params }) =>
		createPage(listReviews(user).filter(review => review.followed || String(params.followed) !== 'true'))
	)
	addRoute('GET /search', ({ params }) =>
		createPage(titles.filter(title => params.q && title.titleEn.includes(params.q)))
	)
	addRoute('GET /titles/:id', ({ user, id }) => ({
		...requireTitle(id),
		...EMPTY_DETAILS,
		reviews: listReviews(user).filter(review => review.titleId === id)
	}))
	addRoute('GET /recommendations', ({ user }) => ({
		forYou: titles.map(addReason),
		newOnStreaming: [],
		hiddenGems: [],
		followedCriticCount: listReviews(user).filter(review => review.followed).length,
		journey: { ...getQuota(user), activeRunId: null }
	}))
}

/** Adds the routes of journeys, imports and Expert scores. */
export function addActionRoutes(addRoute, { titles, runs, requireTitle, getQuota }) {
	addRoute('POST /journeys', ({ user, body }) => {
		if (getQuota(user).runsLeft === 0) throw createError(403, 'No journeys are left.', TIER_REQUIRED)
		if (titles.length < BRACKET_SIZE) throw createError(422, 'There are too few titles for a journey.')
		const candidates = titles.slice(0, BRACKET_SIZE)
		runs.push({
			id: body.id,
			userId: user.id,
			mood: body.mood,
			candidates: candidates.map(title => title.id),
			titles: candidates.map(title => ({ ...addReason(title), ...EMPTY_DETAILS, reviews: [] })),
			picks: [],
			swaps: 0,
			winnerId: null,
			state: 'started',
			startedAt: new Date().toISOString(),
			fallbackMoods: []
		})
		return { ...runs.at(-1), quota: getQuota(user) }
	})
	addRoute('PUT /journeys/:id/picks', ({ user, id, body: { picks } }) => {
		const run = runs.find(storedRun => storedRun.id === id)
		const winnerId = picks.at(MATCH_COUNT - 1) ?? null
		Object.assign(run, { picks, winnerId, state: winnerId ? 'completed' : 'started' })
		return { ...run, quota: getQuota(user) }
	})

	// An import reads no file, and is done by the time it is first polled.
	const createImportJob = (user, values) => ({
		userId: user.id,
		counts: EMPTY_IMPORT_COUNTS,
		problemCount: 0,
		problems: [],
		createdAt: new Date().toISOString(),
		...values
	})
	addRoute('POST /imports', ({ user }) => createImportJob(user, { id: randomUUID(), state: 'parsing', progress: 0 }))
	addRoute('GET /imports/:id', ({ user, id }) => createImportJob(user, { id, state: 'done', progress: 1 }))

	addRoute('POST /expert-scores', ({ user, body: { titleId, score, comment } }) => {
		if (user.tier !== 'expert') throw createError(403, 'Only an Expert can score a title.', TIER_REQUIRED)
		const { id } = requireTitle(titleId)
		const createdAt = new Date().toISOString()
		return { id, userId: user.id, titleId, score, comment, pinned: false, isHidden: false, createdAt }
	})
}
