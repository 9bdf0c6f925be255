/** Colours that are the same in both themes: artwork, score badges and the Tonight surfaces. */
const fixedColors = {
	amber: '#FFB547',
	onAmber: '#1E1E1E',
	nightTop: '#0D1B3E',
	nightBottom: '#33245E',
	onImage: '#FFFFFF',
	onImageMuted: '#D9DDF0',
	scrim: 'rgba(0, 0, 0, 0.55)',
	green: '#1B7F3B',
	grey: '#62686E',
	red: '#BD3030'
}

const darkColors = {
	...fixedColors,
	background: '#1E1E1E',
	surface: '#2D2D2D',
	surfaceStrong: '#454545',
	border: '#3A3A3A',
	text: '#FFFFFF',
	textMuted: '#BABABA',
	/** Indicators and charts. White text on it is below AA, so filled controls use `primary`. */
	accent: '#0085FF',
	primary: '#0072DB',
	onPrimary: '#FFFFFF',
	primarySoft: '#17324D',
	link: '#69B4FF',
	star: '#FFB547',
	danger: '#FF8A80',
	success: '#5FD37F'
}

export type ColorName = keyof typeof darkColors

const lightColors: Record<ColorName, string> = {
	...fixedColors,
	background: '#F0F5F9',
	surface: '#FFFFFF',
	surfaceStrong: '#D9E3EA',
	border: '#D5DFE7',
	text: '#1E2022',
	textMuted: '#4F5D67',
	accent: '#0085FF',
	primary: '#0069CC',
	onPrimary: '#FFFFFF',
	primarySoft: '#DBECFC',
	link: '#005DB4',
	star: '#A35F00',
	danger: '#B3261E',
	success: '#176F33'
}

const metrics = {
	space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
	radius: { poster: 6, control: 12, sheet: 16, pill: 999 },
	minTouchSize: 44,
	maxContentWidth: 820,
	maxFormWidth: 520
}

export const darkTheme = { ...metrics, isDark: true, colors: darkColors }
export const lightTheme = { ...metrics, isDark: false, colors: lightColors }
export type Theme = typeof darkTheme
