import { maxBy } from 'es-toolkit/array'
import type { CatalogueOffer, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { getEpochDay } from './ranking/formula.ts'
import { NEW_ARRIVAL_DAYS } from './ranking/recommender.ts'
import type { Viewer } from './ranking/viewer.ts'

type DatedOffer = CatalogueOffer & { addedAt: string }

/** Returns the latest offer of `title` that arrived in the viewer's country within NEW_ARRIVAL_DAYS. */
export const findNewOffer = (title: CatalogueTitle, { country, today }: Viewer): DatedOffer | undefined => {
	const newOffers = title.offers.filter((offer): offer is DatedOffer => {
		if (offer.country !== country || offer.addedAt === null) return false
		const ageDays = today - getEpochDay(Date.parse(offer.addedAt))
		return ageDays >= 0 && ageDays < NEW_ARRIVAL_DAYS
	})
	return maxBy(newOffers, offer => Date.parse(offer.addedAt))
}
