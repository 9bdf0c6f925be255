// Hermes has no Intl.PluralRules, and without it i18next silently uses only the "one" and "other" forms.
import 'intl-pluralrules'
import type { Language } from '@sahra/contract'
import { createInstance } from 'i18next'
import { isolateText } from './bidi'
import { resources } from './resources'

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common'
		resources: (typeof resources)['en']
	}
}

export const i18n = createInstance()

export const getCurrentLanguage = (): Language => i18n.language as Language

void i18n.init({
	resources,
	lng: 'ar',
	fallbackLng: false,
	defaultNS: 'common',
	initAsync: false,
	// React Native renders no markup, so the escape hook is free to isolate every interpolated value instead.
	interpolation: { escapeValue: true, escape: value => isolateText(String(value), getCurrentLanguage()) }
})
