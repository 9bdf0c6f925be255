import type { LocalizedText } from './locale.ts'
import type { Tone } from './tones.ts'

export const GENRES = [
	'drama',
	'comedy',
	'action',
	'romance',
	'thriller',
	'crime',
	'family',
	'documentary',
	'horror',
	'mystery',
	'adventure',
	'sci-fi',
	'fantasy',
	'animation',
	'musical',
	'history',
	'war',
	'biography',
	'sport',
	'western'
] as const
export type Genre = (typeof GENRES)[number]

export const GENRE_LABELS: Record<Genre, LocalizedText> = {
	drama: { ar: 'دراما', en: 'Drama' },
	comedy: { ar: 'كوميديا', en: 'Comedy' },
	action: { ar: 'أكشن', en: 'Action' },
	romance: { ar: 'رومانسي', en: 'Romance' },
	thriller: { ar: 'إثارة', en: 'Thriller' },
	crime: { ar: 'جريمة', en: 'Crime' },
	family: { ar: 'عائلي', en: 'Family' },
	documentary: { ar: 'وثائقي', en: 'Documentary' },
	horror: { ar: 'رعب', en: 'Horror' },
	mystery: { ar: 'غموض', en: 'Mystery' },
	adventure: { ar: 'مغامرة', en: 'Adventure' },
	'sci-fi': { ar: 'خيال علمي', en: 'Sci-Fi' },
	fantasy: { ar: 'فانتازيا', en: 'Fantasy' },
	animation: { ar: 'رسوم متحركة', en: 'Animation' },
	musical: { ar: 'غنائي', en: 'Musical' },
	history: { ar: 'تاريخي', en: 'History' },
	war: { ar: 'حربي', en: 'War' },
	biography: { ar: 'سيرة', en: 'Biography' },
	sport: { ar: 'رياضي', en: 'Sport' },
	western: { ar: 'غرب أمريكي', en: 'Western' }
}

const GENRE_TONES: Record<Genre, Tone> = {
	drama: 'thoughtful',
	comedy: 'light',
	action: 'tense',
	romance: 'romantic',
	thriller: 'tense',
	crime: 'tense',
	family: 'warm',
	documentary: 'thoughtful',
	horror: 'tense',
	mystery: 'tense',
	adventure: 'epic',
	'sci-fi': 'epic',
	fantasy: 'epic',
	// Animation alone does not imply a family audience.
	animation: 'epic',
	musical: 'light',
	history: 'epic',
	war: 'epic',
	biography: 'thoughtful',
	sport: 'epic',
	western: 'epic'
}

/** Returns `explicitTones`, or the tones implied by `genres` when a title has none. */
export const resolveTones = (explicitTones: Tone[], genres: Genre[]): Tone[] =>
	explicitTones.length > 0 ? explicitTones : [...new Set(genres.map(genre => GENRE_TONES[genre]))]
