import { StyleSheet } from 'react-native-unistyles'
import { darkTheme, lightTheme, type Theme } from './themes'

declare module 'react-native-unistyles' {
	export interface UnistylesThemes {
		light: Theme
		dark: Theme
	}
	export interface UnistylesBreakpoints {
		phone: number
		tablet: number
	}
}

StyleSheet.configure({
	themes: { light: lightTheme, dark: darkTheme },
	breakpoints: { phone: 0, tablet: 576 },
	settings: { adaptiveThemes: true }
})
