import type { Tone } from '@sahra/contract'

/** `bottom` is dark enough to carry white text at AA contrast. */
export interface Palette {
	top: string
	bottom: string
	shape: string
	highlight: string
}

export const TONE_PALETTES: Record<Tone, Palette[]> = {
	light: [
		{ top: '#F59E2B', bottom: '#9A3412', shape: '#FDE68A', highlight: '#FFFBEB' },
		{ top: '#19B5A5', bottom: '#0B4F55', shape: '#FCD34D', highlight: '#FFF7DB' },
		{ top: '#F9705B', bottom: '#8C1D3F', shape: '#FFD9A0', highlight: '#FFF4E4' },
		{ top: '#47A8F0', bottom: '#173F8A', shape: '#FFE066', highlight: '#FFFFFF' },
		{ top: '#E85D9E', bottom: '#6B1650', shape: '#FFE08A', highlight: '#FFF5FA' },
		{ top: '#7DB83A', bottom: '#1F4D2B', shape: '#FFF09A', highlight: '#FFFFFF' },
		{ top: '#8B6CEF', bottom: '#33207A', shape: '#FFC55C', highlight: '#FFF6E0' }
	],
	romantic: [
		{ top: '#E0527C', bottom: '#5B0F33', shape: '#FDB7C3', highlight: '#FFF0EA' },
		{ top: '#9B5FC7', bottom: '#35124F', shape: '#F7A8CF', highlight: '#FDEBF7' },
		{ top: '#C9303E', bottom: '#430A18', shape: '#F6A58E', highlight: '#FFE7D1' },
		{ top: '#EE9280', bottom: '#6D2550', shape: '#FFD8C2', highlight: '#FFFAF2' },
		{ top: '#4B5BB5', bottom: '#23143F', shape: '#F79BB4', highlight: '#FFEFE6' },
		{ top: '#B5477F', bottom: '#2E1035', shape: '#FFC48F', highlight: '#FFF3E8' },
		{ top: '#3E8F94', bottom: '#1C2440', shape: '#FFB3A7', highlight: '#FFF4EC' }
	],
	tense: [
		{ top: '#A3161F', bottom: '#16060A', shape: '#F0503C', highlight: '#FFE3C9' },
		{ top: '#174A52', bottom: '#050F14', shape: '#2FB9A6', highlight: '#E2FFF6' },
		{ top: '#3A3F4A', bottom: '#0B0C10', shape: '#E23B3B', highlight: '#F4EFE6' },
		{ top: '#2B2D6B', bottom: '#08081C', shape: '#F2A516', highlight: '#FFF3CF' },
		{ top: '#5A2470', bottom: '#0F0616', shape: '#E8478B', highlight: '#FCE8F1' },
		{ top: '#44501F', bottom: '#0C0F06', shape: '#C4D630', highlight: '#F8FBDC' },
		{ top: '#15407A', bottom: '#040A18', shape: '#3E9BF5', highlight: '#E8F4FF' }
	],
	thoughtful: [
		{ top: '#3F7F9B', bottom: '#102636', shape: '#A9D3DC', highlight: '#F7EBD3' },
		{ top: '#6F8A6A', bottom: '#1B2A22', shape: '#CAD6AE', highlight: '#FBF3DA' },
		{ top: '#A08B73', bottom: '#2B211C', shape: '#E3D0B0', highlight: '#FFF8EA' },
		{ top: '#66719E', bottom: '#1A1C35', shape: '#BFC4E6', highlight: '#FFE2BE' },
		{ top: '#A8644E', bottom: '#2E1613', shape: '#EBB99A', highlight: '#FFF1DC' },
		{ top: '#8A6489', bottom: '#26162B', shape: '#DDB9D3', highlight: '#FFF0DF' },
		{ top: '#2F7D70', bottom: '#0B2422', shape: '#9AD4BC', highlight: '#FFEFC7' }
	],
	warm: [
		{ top: '#4C9A5B', bottom: '#14382A', shape: '#D6E69B', highlight: '#FFF2BF' },
		{ top: '#D9803F', bottom: '#562313', shape: '#F7C987', highlight: '#FFF3D6' },
		{ top: '#C9A227', bottom: '#45320D', shape: '#F5DF94', highlight: '#FFFBE8' },
		{ top: '#2E8C8C', bottom: '#123238', shape: '#F6BE7A', highlight: '#FFF0D4' },
		{ top: '#CF6666', bottom: '#4A1B26', shape: '#FBC7A4', highlight: '#FFF4E0' },
		{ top: '#4F8FD1', bottom: '#172F57', shape: '#FBD38A', highlight: '#FFF8E7' },
		{ top: '#9270BD', bottom: '#31204D', shape: '#F8C9A0', highlight: '#FFF3DE' }
	],
	epic: [
		{ top: '#5B4BD6', bottom: '#150F3D', shape: '#A99BFA', highlight: '#FFD98A' },
		{ top: '#DB7B2B', bottom: '#38140B', shape: '#F3B562', highlight: '#FFF1CC' },
		{ top: '#1769AA', bottom: '#061630', shape: '#5FC1EC', highlight: '#F3FAFF' },
		{ top: '#8A2F6B', bottom: '#1C0B2B', shape: '#E9795D', highlight: '#FFDE9E' },
		{ top: '#0F8577', bottom: '#04211F', shape: '#5ED3B0', highlight: '#FFE9A8' },
		{ top: '#B23A2E', bottom: '#260909', shape: '#F08F4E', highlight: '#FFEBC2' },
		{ top: '#34405E', bottom: '#0A0D18', shape: '#D4A94A', highlight: '#FFF4D6' }
	]
}
