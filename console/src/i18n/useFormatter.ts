import {
	type CriticRecord,
	getCriticName,
	getTitleName,
	type Language,
	type LocalizedText,
	selectText,
	type TitleRecord
} from '@sahra/contract'
import { usePreferences } from '../preferences'

/** Western digits and the Gregorian calendar in both languages. */
const LOCALES: Record<Language, string> = { ar: 'ar-EG-u-nu-latn-ca-gregory', en: 'en-GB' }

interface Formatter {
	formatCount: (count: number) => string
	/** Formats a YYYY-MM-DD date. */
	formatDate: (date: string) => string
	/** Formats an ISO timestamp in the browser's time zone. */
	formatTimestamp: (timestamp: string) => string
	formatList: (items: string[]) => string
	formatText: (text: LocalizedText) => string
	formatPeople: (names: string[], arabicNames: string[]) => string
	formatTitle: (title: TitleRecord) => string
	formatTitleWithYear: (title: TitleRecord) => string
	formatCritic: (critic: CriticRecord) => string
}

const createFormatter = (language: Language): Formatter => {
	const locale = LOCALES[language]
	const dateFormat = new Intl.DateTimeFormat(locale, {
		day: 'numeric',
		month: 'short',
		year: 'numeric',
		timeZone: 'UTC'
	})
	const timestampFormat = new Intl.DateTimeFormat(locale, {
		day: 'numeric',
		month: 'short',
		year: 'numeric',
		hour: 'numeric',
		minute: '2-digit'
	})
	const formatList = (items: string[]): string => items.join(language === 'ar' ? '، ' : ', ')
	return {
		formatCount: count => count.toLocaleString(locale),
		formatDate: date => dateFormat.format(new Date(date)),
		formatTimestamp: timestamp => timestampFormat.format(new Date(timestamp)),
		formatList,
		formatPeople: (names, arabicNames) =>
			formatList(names.map((en, index) => selectText({ ar: arabicNames[index] ?? '', en }, language))),
		formatText: text => selectText(text, language),
		formatTitle: title => getTitleName(title, language),
		formatTitleWithYear: title => [getTitleName(title, language), title.year].filter(Boolean).join(' · '),
		formatCritic: critic => getCriticName(critic, language)
	}
}

const FORMATTERS = { ar: createFormatter('ar'), en: createFormatter('en') }

export const useFormatter = (): Formatter => FORMATTERS[usePreferences().language]
