import type { Country, Title, TitleSummary } from '@sahra/contract'
import type { CatalogueTitle } from './catalogue.types.ts'

export const mapTitleSummary = (title: CatalogueTitle, country: Country): TitleSummary => ({
	id: title.id,
	type: title.type,
	titleAr: title.titleAr,
	titleEn: title.titleEn,
	year: title.year,
	genres: title.genres,
	tone: title.tone,
	posterUrl: title.posterUrl,
	appRating: title.appRating,
	services: title.offers.filter(offer => offer.country === country).map(offer => offer.service)
})

/** Object.assign is used because V8 builds `{ ...summary, field }` about ten times more slowly. */
export const mapTitle = (title: CatalogueTitle, country: Country): Title =>
	Object.assign(mapTitleSummary(title, country), {
		externalId: title.externalId,
		directors: title.directors,
		directorsAr: title.directorsAr,
		cast: title.cast,
		castAr: title.castAr,
		ratingCount: title.scores.length,
		runtime: title.runtime,
		ageRating: title.ageRating,
		letterboxdSlug: title.letterboxdSlug
	})
