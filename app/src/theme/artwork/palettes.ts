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
		{ top: '#47A8F0', bottom: '#173F8A', shape: '#FFE066', highlight: '#FFFFFF' }
	],
	romantic: [
		{ top: '#E0527C', bottom: '#5B0F33', shape: '#FDB7C3', highlight: '#FFF0EA' },
		{ top: '#9B5FC7', bottom: '#35124F', shape: '#F7A8CF', highlight: '#FDEBF7' },
		{ top: '#C9303E', bottom: '#430A18', shape: '#F6A58E', highlight: '#FFE7D1' },
		{ top: '#EE9280', bottom: '#6D2550', shape: '#FFD8C2', highlight: '#FFFAF2' }
	],
	tense: [
		{ top: '#A3161F', bottom: '#16060A', shape: '#F0503C', highlight: '#FFE3C9' },
		{ top: '#174A52', bottom: '#050F14', shape: '#2FB9A6', highlight: '#E2FFF6' },
		{ top: '#3A3F4A', bottom: '#0B0C10', shape: '#E23B3B', highlight: '#F4EFE6' },
		{ top: '#2B2D6B', bottom: '#08081C', shape: '#F2A516', highlight: '#FFF3CF' }
	],
	thoughtful: [
		{ top: '#3F7F9B', bottom: '#102636', shape: '#A9D3DC', highlight: '#F7EBD3' },
		{ top: '#6F8A6A', bottom: '#1B2A22', shape: '#CAD6AE', highlight: '#FBF3DA' },
		{ top: '#A08B73', bottom: '#2B211C', shape: '#E3D0B0', highlight: '#FFF8EA' },
		{ top: '#66719E', bottom: '#1A1C35', shape: '#BFC4E6', highlight: '#FFE2BE' }
	],
	warm: [
		{ top: '#4C9A5B', bottom: '#14382A', shape: '#D6E69B', highlight: '#FFF2BF' },
		{ top: '#D9803F', bottom: '#562313', shape: '#F7C987', highlight: '#FFF3D6' },
		{ top: '#C9A227', bottom: '#45320D', shape: '#F5DF94', highlight: '#FFFBE8' },
		{ top: '#2E8C8C', bottom: '#123238', shape: '#F6BE7A', highlight: '#FFF0D4' }
	],
	epic: [
		{ top: '#5B4BD6', bottom: '#150F3D', shape: '#A99BFA', highlight: '#FFD98A' },
		{ top: '#DB7B2B', bottom: '#38140B', shape: '#F3B562', highlight: '#FFF1CC' },
		{ top: '#1769AA', bottom: '#061630', shape: '#5FC1EC', highlight: '#F3FAFF' },
		{ top: '#8A2F6B', bottom: '#1C0B2B', shape: '#E9795D', highlight: '#FFDE9E' }
	]
}
