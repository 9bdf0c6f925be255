import type { LocalizedText } from './locale.ts'

export const TITLE_TYPES = ['movie', 'series'] as const
export type TitleType = (typeof TITLE_TYPES)[number]

export const TITLE_TYPE_LABELS: Record<TitleType, LocalizedText> = {
	movie: { ar: 'فيلم', en: 'Film' },
	series: { ar: 'مسلسل', en: 'Series' }
}

export const AGE_RATINGS = ['all', 'teen', 'adult'] as const
export type AgeRating = (typeof AGE_RATINGS)[number]

export const AGE_RATING_LABELS: Record<AgeRating, LocalizedText> = {
	all: { ar: 'لكل الأعمار', en: 'All ages' },
	teen: { ar: 'من 13 سنة', en: 'Ages 13+' },
	adult: { ar: 'للكبار فقط', en: 'Adults only' }
}
