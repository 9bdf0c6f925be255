/** The values of LOOK.md that the console uses. */
export const MODE_COLORS = {
	dark: {
		background: '#1E1E1E',
		surface: '#2D2D2D',
		surfaceStrong: '#454545',
		border: '#3F3F3F',
		inputBorder: '#7A7A7A',
		text: '#FFFFFF',
		textMuted: '#BABABA',
		primary: '#0072DB',
		link: '#69B4FF',
		danger: '#FF9C94',
		success: '#5FD37F'
	},
	light: {
		background: '#F0F5F9',
		surface: '#FFFFFF',
		surfaceStrong: '#D9E3EA',
		border: '#D5DFE7',
		inputBorder: '#82909B',
		text: '#1E2022',
		textMuted: '#4F5D67',
		primary: '#0069CC',
		link: '#005DB4',
		danger: '#B3261E',
		success: '#176F33'
	}
}

export const SCORE_COLORS = { high: '#1B7F3B', middle: '#62686E', low: '#BD3030' }
export const NIGHT_GRADIENT = 'linear-gradient(#0D1B3E, #33245E)'
export const RADII = { poster: '6px', control: '12px', card: '16px' }
