import type { LocalizedText, Reason } from '@sahra/contract'
import { maxBy } from 'es-toolkit/array'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { findNewOffer } from './new-offer.ts'
import { LEAD_ACTOR_COUNT } from './ranking/feature-index.ts'
import type { ReasonContext } from './reason-context.ts'

const MIN_PRAISE_SCORE = 7
/** Added to a kind's cost for each earlier card of the row that has it, and once more if the previous card has it. */
const REPEAT_COST = 1
const ADJACENT_REPEAT_COST = 4
/** Replaces the base cost of the kind that defines a row. */
const PREFERRED_KIND_COST = -2

interface ReasonRule {
	kind: Reason['kind']
	/** Lower for reasons that are more personal and more specific. */
	baseCost: number
	/** Returns the reason only if it is true of `title`. */
	findReason: (title: CatalogueTitle, context: ReasonContext) => Reason | undefined
}
type ReasonFinder = ReasonRule['findReason']

/** A rule and its current cost in one row. */
interface ReasonOption {
	findReason: ReasonFinder
	cost: number
}

const getTitleNames = (title: CatalogueTitle): LocalizedText => ({ ar: title.titleAr, en: title.titleEn })

const findCriticReason: ReasonFinder = (title, { viewer, criticsById }) => {
	const followedScores = title.scores.filter(({ criticId }) => viewer.followedCriticIds.includes(criticId))
	const best = maxBy(followedScores, ({ score }) => score)
	const critic = best && criticsById.get(best.criticId)?.summary
	if (!critic || best.score < MIN_PRAISE_SCORE) return undefined
	return { kind: 'followedCritic', score: best.score, criticName: { ar: critic.nameAr, en: critic.nameEn } }
}

const findDirectorReason: ReasonFinder = (title, { seenTitlesByDirector }) => {
	const seenTitles = title.directors.map(director => seenTitlesByDirector.get(director))
	const seenTitle = seenTitles.find(other => other && other.id !== title.id)
	return seenTitle && { kind: 'director', titleName: getTitleNames(seenTitle) }
}

/** Requires a shared genre, because users read "because you watched" as a claim that the titles are alike. */
const findSimilarReason: ReasonFinder = (title, { findSimilarSeenTitle }) => {
	const seenTitle = findSimilarSeenTitle(title)
	if (!seenTitle?.genres.some(genre => title.genres.includes(genre))) return undefined
	return { kind: 'similar', titleName: getTitleNames(seenTitle) }
}

const findActorReason: ReasonFinder = ({ cast, castAr }, { seenActors }) => {
	const position = cast.slice(0, LEAD_ACTOR_COUNT).findIndex(actor => seenActors.has(actor))
	if (position < 0) return undefined
	return { kind: 'actor', personName: { ar: castAr[position] || cast[position], en: cast[position] } }
}

const findArrivalReason: ReasonFinder = (title, { viewer }) => {
	const offer = findNewOffer(title, viewer)
	return offer && { kind: 'newOnService', service: offer.service, addedAt: offer.addedAt }
}

const findAcclaimReason: ReasonFinder = ({ appRating }) =>
	appRating !== null && appRating >= MIN_PRAISE_SCORE ? { kind: 'acclaimed', appRating } : undefined

const findGenreReason: ReasonFinder = (title, { topGenres }) => {
	const genre = topGenres.find(topGenre => title.genres.includes(topGenre))
	return genre && { kind: 'genre', genre }
}

const findPopularReason: ReasonFinder = (title, { isPopular }) => (isPopular(title) ? { kind: 'popular' } : undefined)

const findStreamingReason: ReasonFinder = (title, { viewer }) => {
	const services = title.offers.filter(offer => offer.country === viewer.country).map(offer => offer.service)
	const service = services.find(({ serviceId }) => viewer.serviceIds.includes(serviceId)) ?? services.at(0)
	return service && { kind: 'streaming', service }
}

const REASON_RULES: ReasonRule[] = [
	{ kind: 'followedCritic', baseCost: 0, findReason: findCriticReason },
	{ kind: 'director', baseCost: 0, findReason: findDirectorReason },
	{ kind: 'similar', baseCost: 1, findReason: findSimilarReason },
	{ kind: 'actor', baseCost: 1, findReason: findActorReason },
	{ kind: 'acclaimed', baseCost: 3, findReason: findAcclaimReason },
	{ kind: 'genre', baseCost: 3, findReason: findGenreReason },
	{ kind: 'newOnService', baseCost: 4, findReason: findArrivalReason },
	{ kind: 'popular', baseCost: 5, findReason: findPopularReason },
	{ kind: 'streaming', baseCost: 8, findReason: findStreamingReason }
]

/** Returns the cheapest true reason for each of `titles`. Repeating a kind raises its cost, so a row varies. */
export const selectReasons = (
	titles: CatalogueTitle[],
	context: ReasonContext,
	preferredKind?: Reason['kind']
): Reason[] => {
	const options = REASON_RULES.map(({ kind, baseCost, findReason }) => ({
		findReason,
		cost: kind === preferredKind ? PREFERRED_KIND_COST : baseCost
	}))
	let previousOption: ReasonOption | undefined
	const getCost = (option: ReasonOption): number => option.cost + (option === previousOption ? ADJACENT_REPEAT_COST : 0)

	return titles.map(title => {
		for (const option of options.toSorted((left, right) => getCost(left) - getCost(right))) {
			const reason = option.findReason(title, context)
			if (!reason) continue
			option.cost += REPEAT_COST
			previousOption = option
			return reason
		}
		return { kind: 'discover' }
	})
}
