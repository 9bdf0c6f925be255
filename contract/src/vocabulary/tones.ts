import type { LocalizedText } from './locale.ts'

export const TONES = ['light', 'romantic', 'tense', 'thoughtful', 'warm', 'epic'] as const
export type Tone = (typeof TONES)[number]

export const TONE_LABELS: Record<Tone, LocalizedText> = {
	light: { ar: 'خفيف', en: 'Light' },
	romantic: { ar: 'عاطفي', en: 'Romantic' },
	tense: { ar: 'مشوّق', en: 'Tense' },
	thoughtful: { ar: 'تأمّلي', en: 'Thoughtful' },
	warm: { ar: 'دافئ', en: 'Warm' },
	epic: { ar: 'ملحمي', en: 'Epic' }
}

export const MOODS = ['laugh', 'heart', 'thrill', 'think', 'family', 'escape'] as const
export type Mood = (typeof MOODS)[number]

export const MOOD_LABELS: Record<Mood, LocalizedText> = {
	laugh: { ar: 'ضحك من القلب', en: 'A good laugh' },
	heart: { ar: 'حكاية حب', en: 'A love story' },
	thrill: { ar: 'حبس أنفاس', en: 'Edge of the seat' },
	think: { ar: 'شيء يشغل البال', en: 'Food for thought' },
	family: { ar: 'لمّة العائلة', en: 'Family night' },
	escape: { ar: 'عالم آخر', en: 'Another world' }
}

export const MOOD_TONES: Record<Mood, Tone> = {
	laugh: 'light',
	heart: 'romantic',
	thrill: 'tense',
	think: 'thoughtful',
	family: 'warm',
	escape: 'epic'
}
