export const LANGUAGES = ['ar', 'en'] as const
export type Language = (typeof LANGUAGES)[number]
export type LocalizedText = Record<Language, string>

export const COUNTRIES = ['EG', 'SA', 'AE', 'QA', 'BH', 'KW', 'JO', 'LB', 'OM'] as const
export type Country = (typeof COUNTRIES)[number]

export const COUNTRY_LABELS: Record<Country, LocalizedText> = {
	EG: { ar: 'مصر', en: 'Egypt' },
	SA: { ar: 'السعودية', en: 'Saudi Arabia' },
	AE: { ar: 'الإمارات', en: 'UAE' },
	QA: { ar: 'قطر', en: 'Qatar' },
	BH: { ar: 'البحرين', en: 'Bahrain' },
	KW: { ar: 'الكويت', en: 'Kuwait' },
	JO: { ar: 'الأردن', en: 'Jordan' },
	LB: { ar: 'لبنان', en: 'Lebanon' },
	OM: { ar: 'عُمان', en: 'Oman' }
}

export const COUNTRY_TIME_ZONES: Record<Country, string> = {
	EG: 'Africa/Cairo',
	SA: 'Asia/Riyadh',
	AE: 'Asia/Dubai',
	QA: 'Asia/Qatar',
	BH: 'Asia/Bahrain',
	KW: 'Asia/Kuwait',
	JO: 'Asia/Amman',
	LB: 'Asia/Beirut',
	OM: 'Asia/Muscat'
}

/** Returns the text in `language`, or in the other language when that one is empty. */
export const selectText = (text: LocalizedText, language: Language): string => text[language] || text.ar || text.en
