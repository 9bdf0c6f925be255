import type { Country, CriticSummary, StreamingService, Title } from '@sahra/contract'

/** A published review (weight 1) or a verified Expert's score (weight 0.5). */
export interface CatalogueScore {
	criticId: string
	score: number
	weight: number
}

export interface CatalogueOffer {
	country: Country
	service: StreamingService
	/** YYYY-MM-DD, or null when unknown. */
	addedAt: string | null
}

/** An immutable snapshot of a title. A change replaces the object and keeps its `index`. */
export interface CatalogueTitle extends Omit<Title, 'services' | 'ratingCount'> {
	/** The position in CatalogueStore.titles. It is specific to one process and must not be stored. */
	index: number
	aliases: string[]
	originalLanguage: string | null
	/** The earliest cinema release date among the title's showtimes, as YYYY-MM-DD. */
	releaseDate: string | null
	showtimeCountries: Country[]
	isRemoved: boolean
	mergedIntoId: string | null
	scores: CatalogueScore[]
	/** The epoch day on which the newest of `scores` was published. */
	lastScoreDay: number | null
	offers: CatalogueOffer[]
}

export interface CatalogueCritic {
	summary: CriticSummary
	bioAr: string
	bioEn: string
	channelUrl: string | null
	userId: string | null
}

export interface TitleChange {
	/** Undefined when the title is loaded for the first time. */
	previous: CatalogueTitle | undefined
	current: CatalogueTitle
}
