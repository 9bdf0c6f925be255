import { COUNTRIES, type Country, TITLE_TYPES, TONES } from '@sahra/contract'
import type { CatalogueTitle } from '../../catalogue/catalogue.types.ts'
import { ensureLength } from '../../indexing/typed-arrays.ts'
import { computeFallbackCriticTerm, getEpochDay } from './formula.ts'

/** A country as a flag means that the title streams there. */
const TITLE_FLAGS = ['listed', 'notAdult', 'underTwoHours', ...TITLE_TYPES, ...TONES, ...COUNTRIES] as const
export type TitleFlag = (typeof TITLE_FLAGS)[number]

const TWO_HOURS_IN_MINUTES = 120
/** An unknown date is stored as 1970-01-01, whose recency is 0. */
const UNKNOWN_DAY = 0

export const createFlagMask = (flags: TitleFlag[]): number =>
	flags.reduce((mask, flag) => mask | (1 << TITLE_FLAGS.indexOf(flag)), 0)

const listFlags = (title: CatalogueTitle): TitleFlag[] => {
	if (title.isRemoved) return []
	const flags: TitleFlag[] = ['listed', title.type, ...title.tone, ...title.offers.map(offer => offer.country)]
	if (title.ageRating !== 'adult') flags.push('notAdult')
	if (title.runtime !== null && title.runtime < TWO_HOURS_IN_MINUTES) flags.push('underTwoHours')
	return flags
}

/** A title without a cinema release date counts as released on 1 January of its year. */
const getReleaseDay = ({ releaseDate, year }: CatalogueTitle): number => {
	if (releaseDate) return getEpochDay(Date.parse(releaseDate))
	return year ? getEpochDay(Date.UTC(year, 0)) : UNKNOWN_DAY
}

/** The title attributes that ranking scans, as typed arrays positioned by CatalogueTitle.index. */
export class TitleColumns {
	flagMasks = new Int32Array(0)
	fallbackCriticTerms = new Float32Array(0)
	/** The epoch day of the release or of the newest review, whichever is later. */
	activityDays = new Int32Array(0)

	private arrivalDaysByCountry = COUNTRIES.map(() => new Int32Array(0))

	setTitle(title: CatalogueTitle): void {
		const { index } = title
		this.flagMasks = ensureLength(this.flagMasks, index + 1)
		this.fallbackCriticTerms = ensureLength(this.fallbackCriticTerms, index + 1)
		this.activityDays = ensureLength(this.activityDays, index + 1)
		this.arrivalDaysByCountry = this.arrivalDaysByCountry.map(arrivalDays => ensureLength(arrivalDays, index + 1))

		this.flagMasks[index] = createFlagMask(listFlags(title))
		this.fallbackCriticTerms[index] = computeFallbackCriticTerm(title.appRating)
		this.activityDays[index] = Math.max(getReleaseDay(title), title.lastScoreDay ?? UNKNOWN_DAY)

		for (const arrivalDays of this.arrivalDaysByCountry) arrivalDays[index] = UNKNOWN_DAY
		for (const { country, addedAt } of title.offers) {
			const arrivalDays = this.getArrivalDays(country)
			if (addedAt) arrivalDays[index] = Math.max(arrivalDays[index], getEpochDay(Date.parse(addedAt)))
		}
	}

	/** Returns the epoch day of each title's latest arrival on a streaming service in `country`. */
	getArrivalDays(country: Country): Int32Array {
		return this.arrivalDaysByCountry[COUNTRIES.indexOf(country)]
	}

	hasFlags(index: number, flagMask: number): boolean {
		return (this.flagMasks[index] & flagMask) === flagMask
	}

	countTitles(flags: TitleFlag[]): number {
		const flagMask = createFlagMask(flags)
		let titleCount = 0
		for (let index = 0; index < this.flagMasks.length; index++) if (this.hasFlags(index, flagMask)) titleCount++
		return titleCount
	}
}
