import type { LocalizedText, Reason } from '@sahra/contract'
import { maxBy, minBy } from 'es-toolkit/array'
import type { CatalogueCritic, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { findNewOffer } from './new-offer.ts'
import type { Viewer } from './ranking/viewer.ts'

const MIN_PRAISE_SCORE = 7

export interface ReasonContext {
	viewer: Viewer
	criticsById: ReadonlyMap<string, CatalogueCritic>
	seedTitles: CatalogueTitle[]
}

type ReasonFinder = (title: CatalogueTitle, context: ReasonContext) => Reason | undefined

const getTitleNames = (title: CatalogueTitle): LocalizedText => ({ ar: title.titleAr, en: title.titleEn })

const REASON_FINDERS: ReasonFinder[] = [
	(title, { viewer, criticsById }) => {
		const followedScores = title.scores.filter(({ criticId }) => viewer.followedCriticIds.includes(criticId))
		const best = maxBy(followedScores, ({ score }) => score)
		const critic = best && criticsById.get(best.criticId)?.summary
		if (!critic || best.score < MIN_PRAISE_SCORE) return undefined
		return { kind: 'followedCritic', score: best.score, criticName: { ar: critic.nameAr, en: critic.nameEn } }
	},
	(title, { seedTitles }) => {
		const seed = seedTitles.find(({ directors }) => directors.some(name => title.directors.includes(name)))
		return seed && { kind: 'director', titleName: getTitleNames(seed) }
	},
	(title, { viewer }) => {
		const offer = findNewOffer(title, viewer)
		return offer && { kind: 'newOnService', service: offer.service, addedAt: offer.addedAt }
	},
	({ appRating }) =>
		appRating !== null && appRating >= MIN_PRAISE_SCORE ? { kind: 'acclaimed', appRating } : undefined,
	(title, { viewer }) => {
		const offer = title.offers.find(({ country }) => country === viewer.country)
		return offer && { kind: 'streaming', service: offer.service }
	}
]

/** Returns one true reason for each of `titles`, varying the kinds along the row. */
export const selectReasons = (titles: CatalogueTitle[], context: ReasonContext): Reason[] => {
	const reasons: Reason[] = []
	for (const title of titles) {
		const options = REASON_FINDERS.flatMap(findReason => findReason(title, context) ?? [])
		const getCost = (option: Reason): number =>
			options.indexOf(option) + reasons.filter(({ kind }) => kind === option.kind).length
		reasons.push(minBy(options, getCost) ?? { kind: 'discover' })
	}
	return reasons
}
