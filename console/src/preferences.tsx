import { type PaletteMode, useMediaQuery } from '@mui/material'
import { type Language, LANGUAGES } from '@sahra/contract'
import { createContext, type FC, type PropsWithChildren, use, useLayoutEffect, useState } from 'react'

export const DIRECTIONS = { ar: 'rtl', en: 'ltr' } as const
const MODES: PaletteMode[] = ['dark', 'light']

interface Preferences {
	language: Language
	setLanguage: (language: Language) => void
	mode: PaletteMode
	setMode: (mode: PaletteMode) => void
}

const PreferencesContext = createContext<Preferences | null>(null)

const useStoredChoice = <Choice extends string>(
	key: string,
	choices: readonly Choice[],
	defaultChoice: Choice
): [Choice, (choice: Choice) => void] => {
	const [storedChoice, setStoredChoice] = useState(() => choices.find(choice => choice === localStorage.getItem(key)))
	const storeChoice = (choice: Choice): void => {
		localStorage.setItem(key, choice)
		setStoredChoice(choice)
	}
	return [storedChoice ?? defaultChoice, storeChoice]
}

/** Replaces react-admin's locale state, which is cleared at sign-out and remounts open forms when it changes. */
export const PreferencesProvider: FC<PropsWithChildren> = ({ children }) => {
	const systemLanguage = navigator.language.startsWith('en') ? 'en' : 'ar'
	const systemMode = useMediaQuery('(prefers-color-scheme: dark)') ? 'dark' : 'light'
	const [language, setLanguage] = useStoredChoice('sahra.console.language', LANGUAGES, systemLanguage)
	const [mode, setMode] = useStoredChoice('sahra.console.mode', MODES, systemMode)

	useLayoutEffect(() => {
		document.documentElement.lang = language
		document.documentElement.dir = DIRECTIONS[language]
	}, [language])

	return <PreferencesContext value={{ language, setLanguage, mode, setMode }}>{children}</PreferencesContext>
}

export const usePreferences = (): Preferences => {
	const preferences = use(PreferencesContext)
	if (!preferences) throw new Error('usePreferences requires a PreferencesProvider ancestor')
	return preferences
}
