import {
	type CriticSummary,
	GENRE_LABELS,
	getCriticName,
	getServiceLabel,
	getTitleName,
	type Language,
	type LocalizedText,
	selectText,
	type StreamingService,
	TITLE_TYPE_LABELS,
	type TitleSummary
} from '@sahra/contract'
import { type Direction, getDirection, isolateText } from './bidi'
import { i18n } from './i18n'

const MINUTE_MS = 60_000
const MAX_RELATIVE_DAYS = 14
const NO_BREAK_SPACE = '\u00A0'

export interface Formatter {
	language: Language
	direction: Direction
	selectText: (text: LocalizedText) => string
	getTitleName: (title: Pick<TitleSummary, 'titleAr' | 'titleEn'>) => string
	/** Returns the name in the other language, or an empty string when the title has only one name. */
	getAlternateTitleName: (title: Pick<TitleSummary, 'titleAr' | 'titleEn'>) => string
	getCriticName: (critic: Pick<CriticSummary, 'nameAr' | 'nameEn'>) => string
	getServiceName: (service: StreamingService) => string
	/** Joins the non-empty `parts` with a middle dot, isolating each. */
	joinDetails: (parts: (string | number | null | undefined | false)[]) => string
	joinNames: (names: string[]) => string
	formatPeople: (names: string[], arabicNames: string[]) => string
	/** Formats the year, the type for a series, and the first `genreCount` genres. */
	formatTitleDetails: (title: TitleSummary, genreCount?: number) => string
	formatScore: (score: number) => string
	formatRuntime: (minutes: number) => string
	/** Formats a timestamp or a YYYY-MM-DD date. The year is omitted when it is the current one. */
	formatDate: (value: string | number) => string
	/** Formats an HH:mm time on the 12-hour clock. */
	formatClockTime: (time: string) => string
	formatRelativeTime: (value: string | number) => string
}

/** `new Date('YYYY-MM-DD')` is midnight UTC, which is the previous day west of Greenwich. */
const parseLocalDate = (value: string | number): Date =>
	new Date(typeof value === 'string' && !value.includes('T') ? `${value}T12:00:00` : value)

/** Dates are composed from translations, because Intl's Arabic locales vary in digits and calendar by platform. */
const createFormatter = (language: Language): Formatter => {
	const t = i18n.getFixedT(language, 'common')
	const formatter: Formatter = {
		language,
		direction: getDirection(language),
		selectText: text => selectText(text, language),
		getTitleName: title => getTitleName(title, language),
		getAlternateTitleName: title => {
			const alternateName = language === 'ar' ? title.titleEn : title.titleAr
			return alternateName === getTitleName(title, language) ? '' : alternateName
		},
		getCriticName: critic => getCriticName(critic, language),
		getServiceName: service => getServiceLabel(service, language),
		joinDetails: parts =>
			parts
				.filter(Boolean)
				.map(part => isolateText(String(part), language))
				.join(' · '),
		joinNames: names => names.map(name => isolateText(name, language)).join(t('listSeparator')),
		formatPeople: (names, arabicNames) =>
			formatter.joinNames(
				names.map((name, index) => selectText({ ar: arabicNames.at(index) ?? '', en: name }, language))
			),
		formatTitleDetails: (title, genreCount = 2) =>
			formatter.joinDetails([
				title.year,
				title.type === 'series' && TITLE_TYPE_LABELS.series[language],
				...title.genres.slice(0, genreCount).map(genre => GENRE_LABELS[genre][language])
			]),
		formatScore: score => String(Math.round(score * 10) / 10),
		formatRuntime: totalMinutes => {
			const hours = Math.floor(totalMinutes / 60)
			const minutes = totalMinutes % 60
			return [hours > 0 && t('runtimeHours', { hours }), minutes > 0 && t('runtimeMinutes', { minutes })]
				.filter(Boolean)
				.join(' ')
				.replaceAll(' ', NO_BREAK_SPACE)
		},
		formatDate: value => {
			const date = parseLocalDate(value)
			const dayAndMonth = `${date.getDate()} ${t('months', { returnObjects: true })[date.getMonth()]}`
			return date.getFullYear() === new Date().getFullYear() ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`
		},
		formatClockTime: time => {
			const [hours, minutes] = time.split(':')
			return `${Number(hours) % 12 || 12}:${minutes} ${t(Number(hours) < 12 ? 'beforeNoon' : 'afterNoon')}`
		},
		formatRelativeTime: value => {
			const minutes = Math.floor((Date.now() - new Date(value).getTime()) / MINUTE_MS)
			const hours = Math.floor(minutes / 60)
			const days = Math.floor(hours / 24)
			if (minutes < 1) return t('justNow')
			if (hours < 1) return t('minutesAgo', { count: minutes })
			if (days < 1) return t('hoursAgo', { count: hours })
			return days <= MAX_RELATIVE_DAYS ? t('daysAgo', { count: days }) : formatter.formatDate(value)
		}
	}
	return formatter
}

export const FORMATTERS: Record<Language, Formatter> = { ar: createFormatter('ar'), en: createFormatter('en') }
