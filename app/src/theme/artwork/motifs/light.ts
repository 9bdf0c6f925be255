import { createLayer, drawCircle, drawRectangle, drawStar, HALO, type MotifLayer } from '../shapes'

export const LIGHT_MOTIFS: MotifLayer[][] = [
	// Sunburst
	[
		createLayer('shape', 0.3, drawStar(100, 96, 96, 16, 0.55)),
		createLayer('shape', 1, drawCircle(100, 96, 42)),
		createLayer('highlight', 0.9, drawCircle(100, 96, 24))
	],
	// Smile
	[
		createLayer('shape', 1, 'M38 98a62 62 0 0 0 124 0Z'),
		createLayer('highlight', 1, drawCircle(70, 62, 15), drawCircle(130, 62, 15)),
		createLayer('bottom', 0.45, 'M72 153a30 30 0 0 1 56 0a62 62 0 0 1 -56 0Z')
	],
	// Kite
	[
		createLayer('shape', 1, 'M142 30l18 66l-88 44l6 -92Z'),
		createLayer('highlight', 0.9, 'M142 30l-26 40l44 26ZM78 48l38 22l-44 70Z'),
		createLayer('highlight', 0.7, drawCircle(58, 152, 6), drawCircle(40, 156, 5), drawCircle(26, 168, 4))
	],
	// Confetti
	[
		createLayer('shape', 0.95, drawCircle(66, 74, 36), 'M112 158a36 36 0 0 1 72 0Z'),
		createLayer('highlight', 0.95, drawStar(144, 68, 30, 8, 0.5), 'M34 164l28 -42l28 42Z'),
		createLayer('bottom', 0.4, drawCircle(66, 74, 13))
	],
	// Fez and moustache
	[
		HALO,
		createLayer('shape', 1, 'M74 40h52l12 64H62Z'),
		createLayer('bottom', 0.75, 'M100 38h29l16 30l5 22h-12l3 -21l-15 -27h-26Z'),
		createLayer(
			'highlight',
			1,
			'M100 126c-22 -20 -34 22 -60 -2c4 36 46 32 60 16c14 16 56 20 60 -16c-26 24 -38 -18 -60 2Z'
		)
	],
	// Cassette
	[
		createLayer('shape', 1, 'M34 54h132l6 6v80l-6 6H34l-6 -6V60Z'),
		createLayer('highlight', 1, drawRectangle(40, 66, 120, 50)),
		createLayer(
			'bottom',
			0.8,
			drawCircle(72, 92, 12),
			drawCircle(128, 92, 12),
			drawRectangle(90, 86, 20, 12),
			'M62 146l8 -20h60l8 20Z'
		)
	],
	// Balloons
	[
		createLayer('highlight', 0.7, 'M62 112h2l37 68h-2ZM137 116h2l-38 64h-2ZM99 90h2v90h-2Z'),
		createLayer('shape', 0.85, drawCircle(60, 88, 28), drawCircle(141, 92, 27)),
		createLayer('highlight', 0.95, drawCircle(100, 60, 32))
	],
	// Speech bubbles
	[
		createLayer(
			'shape',
			1,
			'M40 38h70a14 14 0 0 1 14 14v36a14 14 0 0 1 -14 14H62l-22 20v-20a14 14 0 0 1 -14 -14V52a14 14 0 0 1 14 -14Z'
		),
		createLayer(
			'highlight',
			0.95,
			'M96 88h66a14 14 0 0 1 14 14v34a14 14 0 0 1 -14 14v20l-22 -20H96a14 14 0 0 1 -14 -14v-34a14 14 0 0 1 14 -14Z'
		),
		createLayer('bottom', 0.7, drawCircle(108, 119, 6), drawCircle(129, 119, 6), drawCircle(150, 119, 6))
	],
	// Taxi
	[
		HALO,
		createLayer('shape', 1, 'M26 140v-22l22 -10l18 -32h66l20 32l22 8v24Z', drawRectangle(88, 62, 24, 10)),
		createLayer(
			'bottom',
			0.8,
			'M60 108l13 -24h23v24ZM103 84h23l14 24h-37Z',
			drawCircle(62, 142, 17),
			drawCircle(140, 142, 17)
		),
		createLayer('highlight', 1, drawCircle(62, 142, 7), drawCircle(140, 142, 7))
	]
]
