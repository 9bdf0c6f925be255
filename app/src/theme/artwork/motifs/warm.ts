import {
	createLayer,
	drawCircle,
	drawLantern,
	drawRectangle,
	drawStar,
	drawWave,
	HALO,
	type MotifLayer
} from '../shapes'

export const WARM_MOTIFS: MotifLayer[][] = [
	// Rooftops
	[
		createLayer('highlight', 0.95, drawCircle(140, 64, 30)),
		createLayer('shape', 0.8, 'M12 178v-56h34v20h10V78l9 -26l9 26v52h8a30 30 0 0 1 60 0v12h12v-30h34v66Z'),
		createLayer('bottom', 0.7, 'M102 178v-22a10 10 0 0 1 20 0v22ZM23 134h11v13H23ZM165 124h11v13h-11Z')
	],
	// Eight-pointed star
	[
		createLayer('shape', 0.35, drawStar(100, 98, 78, 8, 0.765)),
		createLayer('shape', 0.9, drawStar(100, 98, 52, 8, 0.765)),
		createLayer('highlight', 1, drawStar(100, 98, 26, 8, 0.54))
	],
	// Lanterns
	[
		createLayer('shape', 0.2, drawCircle(100, 128, 50)),
		createLayer('shape', 0.85, drawLantern(44, 50), drawLantern(156, 34)),
		createLayer('highlight', 1, drawLantern(100, 100))
	],
	// Tea glass
	[
		HALO,
		createLayer(
			'highlight',
			1,
			'M72 72h56q-14 34 -2 58q6 20 -10 28H84q-16 -8 -10 -28q12 -24 -2 -58Z',
			'M52 162h96l-14 10H66Z'
		),
		createLayer('bottom', 0.6, 'M84 94h32q-2 20 5 38q4 14 -7 20H86q-11 -6 -7 -20q7 -18 5 -38Z'),
		createLayer('shape', 1, 'M90 64q-12 -16 2 -32q-4 16 2 32ZM108 64q-12 -20 2 -40q-4 20 2 40Z')
	],
	// Palm
	[
		createLayer('shape', 0.6, drawCircle(128, 108, 46)),
		createLayer('highlight', 1, 'M74 178q16 -52 14 -104h6q6 52 -6 104Z'),
		createLayer(
			'highlight',
			1,
			'M90 76Q52 60 28 100Q36 44 90 70Q74 42 46 38Q86 26 92 66Q106 26 146 36Q110 42 96 70Q146 46 160 96Q132 64 90 76Z'
		)
	],
	// House
	[
		HALO,
		createLayer('shape', 1, drawRectangle(54, 96, 92, 74)),
		createLayer('highlight', 1, 'M36 100l64 -62l64 62Z'),
		createLayer('bottom', 0.7, 'M88 170v-34a12 12 0 0 1 24 0v34Z', drawCircle(100, 78, 9))
	],
	// Paper boat
	[
		createLayer('highlight', 1, 'M100 44l34 66l-34 14l-34 -14Z'),
		createLayer('shape', 1, 'M26 98l74 28l74 -28l-36 54H62Z'),
		createLayer('highlight', 0.5, drawWave(168))
	],
	// Coffee pot
	[
		HALO,
		createLayer(
			'highlight',
			1,
			'M68 170q0 -26 16 -46Q52 116 48 78L30 72q30 -12 34 10q6 16 22 16l-6 -32q14 -6 19 -24l3 -16l3 16q5 18 19 24q-12 36 -4 58q16 20 16 46Z'
		),
		createLayer('shape', 1, 'M124 72q52 -4 12 76l-4 -7q30 -62 -10 -62Z', drawRectangle(84, 118, 36, 7))
	]
]
