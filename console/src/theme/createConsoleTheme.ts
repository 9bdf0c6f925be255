import { alpha, darken, type Direction, type PaletteMode, type ThemeOptions } from '@mui/material'
import { MODE_COLORS, RADII } from './colors'

const CONTROL_HEIGHT = 44
const ALERT_OPACITY = 0.12

type Colors = (typeof MODE_COLORS)[PaletteMode]

/** Labels are placed above their fields, as in the app. */
const createInputStyles = (colors: Colors): ThemeOptions['components'] => {
	const fieldProps = { variant: 'outlined', size: 'small', margin: 'none', fullWidth: true } as const
	const labelStyle = { position: 'static', transform: 'none', fontSize: 14, fontWeight: 600, marginBottom: 6 } as const
	return {
		MuiTextField: { defaultProps: fieldProps },
		MuiFormControl: { defaultProps: fieldProps },
		MuiAutocomplete: {
			defaultProps: { fullWidth: true },
			styleOverrides: { paper: { border: `1px solid ${colors.inputBorder}`, marginBlock: 4 } }
		},
		MuiFormLabel: { styleOverrides: { root: { '&&&': labelStyle } } },
		MuiFormHelperText: { styleOverrides: { root: { marginInline: 0, marginBottom: 4 } } },
		MuiOutlinedInput: {
			styleOverrides: {
				root: { minHeight: CONTROL_HEIGHT, backgroundColor: colors.surface },
				notchedOutline: { top: 0, borderColor: colors.inputBorder, legend: { display: 'none' } }
			}
		}
	}
}

const createButtonStyles = (colors: Colors): ThemeOptions['components'] => ({
	MuiButtonBase: {
		styleOverrides: { root: { '&.Mui-focusVisible': { outline: `2px solid ${colors.link}`, outlineOffset: 2 } } }
	},
	MuiButton: {
		defaultProps: { disableElevation: true, disableFocusRipple: true },
		styleOverrides: {
			root: { minHeight: CONTROL_HEIGHT, paddingInline: 16, fontSize: 14, whiteSpace: 'nowrap' },
			containedPrimary: {
				color: 'white',
				backgroundColor: colors.primary,
				'&:hover': { backgroundColor: darken(colors.primary, 0.15) }
			}
		}
	},
	MuiLink: { defaultProps: { underline: 'hover' } }
})

const createSurfaceStyles = (colors: Colors, mode: PaletteMode): ThemeOptions['components'] => ({
	MuiCssBaseline: {
		styleOverrides: {
			html: { colorScheme: mode, scrollPaddingBottom: 120 },
			'@media (prefers-reduced-motion: reduce)': { '*': { transitionDuration: '0s !important' } }
		}
	},
	MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
	MuiCard: { defaultProps: { elevation: 0 }, styleOverrides: { root: { borderRadius: RADII.card } } },
	MuiAlert: {
		styleOverrides: {
			root: { alignItems: 'center', flexWrap: 'wrap', color: colors.text },
			message: { flex: '1 1 160px' },
			action: { paddingTop: 0 },
			standardInfo: { backgroundColor: alpha(colors.link, ALERT_OPACITY) },
			standardSuccess: { backgroundColor: alpha(colors.success, ALERT_OPACITY) },
			standardError: { backgroundColor: alpha(colors.danger, ALERT_OPACITY) }
		}
	},
	// The bottom edge is taken by the buttons of a form.
	RaNotification: { defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } } },
	MuiDialog: { styleOverrides: { paper: { borderRadius: RADII.card, padding: 8 } } },
	MuiTableCell: {
		styleOverrides: {
			root: { borderColor: colors.border, padding: '10px 16px' },
			head: { color: colors.textMuted, fontWeight: 600, whiteSpace: 'nowrap' }
		}
	}
})

export const createConsoleTheme = (mode: PaletteMode, direction: Direction): ThemeOptions => {
	const colors = MODE_COLORS[mode]
	return {
		direction,
		palette: {
			mode,
			// Material UI uses `primary.main` for text, so it is the link colour. Filled buttons override it.
			primary: { main: colors.link },
			secondary: { main: colors.surfaceStrong, dark: colors.border, contrastText: colors.text },
			info: { main: colors.link },
			error: { main: colors.danger },
			success: { main: colors.success },
			background: { default: colors.background, paper: colors.surface },
			text: { primary: colors.text, secondary: colors.textMuted },
			divider: colors.border
		},
		shape: { borderRadius: parseInt(RADII.control) },
		typography: {
			fontFamily: "'IBM Plex Sans Arabic', sans-serif",
			fontWeightMedium: 600,
			fontWeightBold: 600,
			h1: { fontSize: '1.75rem', fontWeight: 600, lineHeight: 1.5 },
			h2: { fontSize: '1.125rem', fontWeight: 600, lineHeight: 1.5 },
			body2: { lineHeight: 1.6 },
			button: { textTransform: 'none' }
		},
		components: { ...createInputStyles(colors), ...createButtonStyles(colors), ...createSurfaceStyles(colors, mode) }
	}
}
