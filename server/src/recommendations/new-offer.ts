import { WHATS_NEW_DAY_COUNT } from '@sahra/contract'
import { maxBy } from 'es-toolkit/array'
import type { CatalogueOffer, CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { getEpochDay } from './ranking/formula.ts'
import type { Viewer } from './ranking/viewer.ts'

type DatedOffer = CatalogueOffer & { addedAt: string }

/** Returns the latest offer of `title` that arrived in the viewer's country within WHATS_NEW_DAY_COUNT days. */
export const findNewOffer = (title: CatalogueTitle, { country, today }: Viewer): DatedOffer | undefined => {
	const newOffers = title.offers.filter((offer): offer is DatedOffer => {
		if (offer.country !== country || offer.addedAt === null) return false
		const ageDays = today - getEpochDay(Date.parse(offer.addedAt))
		return ageDays >= 0 && ageDays < WHATS_NEW_DAY_COUNT
	})
	return maxBy(newOffers, offer => Date.parse(offer.addedAt))
}
