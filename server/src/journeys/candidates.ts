import { type Country, type JourneyFilters, type Mood, MOOD_TONES } from '@sahra/contract'
import type { CatalogueTitle } from '../catalogue/catalogue.types.ts'
import { type Ranking, selectTopTitles } from '../recommendations/ranking/ranking.ts'
import type { TitleFlag } from '../recommendations/ranking/title-columns.ts'
import type { Viewer } from '../recommendations/ranking/viewer.ts'

/** The moods that fill a short bracket, nearest first. A family night is never filled with thrillers. */
const NEAREST_MOODS: Record<Mood, Mood[]> = {
	laugh: ['family', 'heart', 'escape', 'think', 'thrill'],
	heart: ['family', 'laugh', 'think', 'escape', 'thrill'],
	thrill: ['escape', 'think', 'laugh', 'heart', 'family'],
	think: ['heart', 'thrill', 'escape', 'family', 'laugh'],
	family: ['laugh', 'escape', 'heart', 'think'],
	escape: ['thrill', 'family', 'think', 'laugh', 'heart']
}

export interface CandidateQuery {
	mood: Mood
	filters: JourneyFilters
	count: number
	excludedTitleIds: string[]
	/** Within each mood, these rank behind all other titles. */
	recentLoserIds: Set<string>
}

export const listMoodFlags = (mood: Mood, country: Country): TitleFlag[] =>
	mood === 'family' ? [country, MOOD_TONES[mood], 'notAdult'] : [country, MOOD_TONES[mood]]

/** Lists the flags that hold for the whole run, whichever mood a title is taken from. */
const listRunFlags = (mood: Mood, { type, underTwoHours }: JourneyFilters): TitleFlag[] => {
	const flags: TitleFlag[] = type ? [type] : []
	if (underTwoHours) flags.push('underTwoHours')
	if (mood === 'family') flags.push('notAdult')
	return flags
}

/** True for every title when the viewer has chosen no services. */
const isOnViewerServices = (title: CatalogueTitle, { country, serviceIds }: Viewer): boolean =>
	serviceIds.length === 0 ||
	title.offers.some(offer => offer.country === country && serviceIds.includes(offer.service.serviceId))

/** Returns up to `count` of `titles`, best first: those of `mood`, then those of the nearest moods. */
export const selectCandidates = (
	titles: CatalogueTitle[],
	ranking: Ranking,
	{ mood, filters, count, excludedTitleIds, recentLoserIds }: CandidateQuery
): CatalogueTitle[] => {
	const candidates: CatalogueTitle[] = []
	const isAvailable = (title: CatalogueTitle): boolean =>
		!candidates.includes(title) &&
		!excludedTitleIds.includes(title.id) &&
		(!filters.myServicesOnly || isOnViewerServices(title, ranking.viewer))

	for (const sourceMood of [mood, ...NEAREST_MOODS[mood]]) {
		for (const isRecentLoser of [false, true]) {
			const selected = selectTopTitles(ranking, {
				count: count - candidates.length,
				flags: [...listMoodFlags(sourceMood, ranking.viewer.country), ...listRunFlags(mood, filters)],
				isEligible: index => recentLoserIds.has(titles[index].id) === isRecentLoser && isAvailable(titles[index])
			})
			candidates.push(...selected.map(({ index }) => titles[index]))
			if (candidates.length === count) return candidates
		}
	}
	return candidates
}

/** Lists the moods other than `mood` that `candidates` were taken from, nearest first. */
export const listFallbackMoods = (mood: Mood, candidates: Pick<CatalogueTitle, 'tone'>[]): Mood[] => {
	const sourceMoods = candidates.map(({ tone }) =>
		[mood, ...NEAREST_MOODS[mood]].find(sourceMood => tone.includes(MOOD_TONES[sourceMood]))
	)
	return NEAREST_MOODS[mood].filter(nearMood => sourceMoods.includes(nearMood))
}
