import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import type { Theme } from './themes'
import { FONTS } from './typography'

export const createPaperTheme = ({ isDark, colors }: Theme): MD3Theme => {
	const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
	return {
		...baseTheme,
		fonts: configureFonts({ config: { fontFamily: FONTS.medium, letterSpacing: 0 } }),
		colors: {
			...baseTheme.colors,
			primary: colors.accent,
			background: colors.background,
			surface: colors.surface,
			onSurface: colors.text,
			outlineVariant: colors.border
		}
	}
}

export const createNavigationTheme = ({ isDark, colors }: Theme): NavigationTheme => ({
	...DefaultTheme,
	dark: isDark,
	colors: {
		primary: colors.accent,
		background: colors.background,
		card: colors.background,
		text: colors.text,
		border: colors.border,
		notification: colors.red
	}
})
