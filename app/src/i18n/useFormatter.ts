import { useTranslation } from 'react-i18next'
import { type Formatter, FORMATTERS } from './formatter'
import { getCurrentLanguage } from './i18n'

/** Returns the current language's formatter and re-renders the component when the language changes. */
export const useFormatter = (): Formatter => {
	useTranslation()
	return FORMATTERS[getCurrentLanguage()]
}
