import { type Genre, GENRES, TITLE_TYPES, type TitleType } from '@sahra/contract'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'

export interface TitleFilter {
	genre?: Genre
	type?: TitleType
	/** Accepts only the titles that one of these critics has scored. */
	criticIds?: ReadonlySet<string>
	includeRemoved?: boolean
}

/** Each facet is one bit of a 32-bit mask. */
const FACETS = ['unmerged', 'listed', 'scored', ...TITLE_TYPES, ...GENRES] as const
type Facet = (typeof FACETS)[number]

const createMask = (facets: (Facet | false | undefined)[]): number =>
	facets.reduce((mask, facet) => (facet ? mask | (1 << FACETS.indexOf(facet)) : mask), 0)

export const getTitleMask = (title: CatalogueTitle): number =>
	createMask([
		title.mergedIntoId === null && 'unmerged',
		!title.isRemoved && 'listed',
		title.scores.length > 0 && 'scored',
		title.type,
		...title.genres
	])

/** Returns the facets that a title needs to pass `filter`. */
export const getFilterMask = (filter: TitleFilter): number =>
	createMask(['unmerged', !filter.includeRemoved && 'listed', filter.criticIds && 'scored', filter.type, filter.genre])

export const MAX_PROMINENCE = 1_000_000
const PROMINENCE_WEIGHTS = { acclaim: 0.8, availability: 0.15, recency: 0.05 }
/** The number of scores at which a title's rating counts for half. */
const HALF_CONFIDENCE_SCORE_COUNT = 1
const YEAR_RANGE = { min: 1870, max: 2100 }

/** Estimates how likely a title is to be the one sought, as an integer up to MAX_PROMINENCE. */
export const computeProminence = ({ appRating, scores, offers, showtimeCountries, year }: CatalogueTitle): number => {
	const acclaim = ((appRating ?? 0) / 10) * (scores.length / (scores.length + HALF_CONFIDENCE_SCORE_COUNT))
	const availability = offers.length + showtimeCountries.length > 0 ? 1 : 0
	const recency = ((year ?? YEAR_RANGE.min) - YEAR_RANGE.min) / (YEAR_RANGE.max - YEAR_RANGE.min)
	const prominence =
		PROMINENCE_WEIGHTS.acclaim * acclaim +
		PROMINENCE_WEIGHTS.availability * availability +
		PROMINENCE_WEIGHTS.recency * recency
	return Math.round(prominence * MAX_PROMINENCE)
}
