import type { Tone } from '@sahra/contract'
import { range } from 'es-toolkit/math'

/** One SVG path in a 200 x 300 view box. Motifs stay above y = 190, below which the title is set. */
export interface MotifLayer {
	path: string
	color: 'shape' | 'highlight' | 'bottom'
	opacity: number
}

const createLayer = (color: MotifLayer['color'], opacity: number, ...paths: string[]): MotifLayer => ({
	color,
	opacity,
	path: paths.join('')
})

const drawCircle = (x: number, y: number, radius: number): string =>
	`M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`

/** Returns the point at `turns` full rotations clockwise from the top of a circle. */
const getPolarPoint = (x: number, y: number, radius: number, turns: number): [number, number] => [
	Math.round(10 * (x + radius * Math.sin(2 * Math.PI * turns))) / 10,
	Math.round(10 * (y - radius * Math.cos(2 * Math.PI * turns))) / 10
]

const drawStar = (x: number, y: number, radius: number, pointCount: number, innerRatio: number): string => {
	const vertices = range(2 * pointCount).map(index =>
		getPolarPoint(x, y, index % 2 === 0 ? radius : radius * innerRatio, index / (2 * pointCount)).join(' ')
	)
	return `M${vertices.join('L')}Z`
}

const drawSparkle = (x: number, y: number, radius: number): string => drawStar(x, y, radius, 4, 0.3)

const drawArch = (halfWidth: number, top: number): string =>
	`M${100 - halfWidth} 176V${top + 1.3 * halfWidth}Q${100 - halfWidth} ${top + 0.4 * halfWidth} 100 ${top}` +
	`Q${100 + halfWidth} ${top + 0.4 * halfWidth} ${100 + halfWidth} ${top + 1.3 * halfWidth}V176Z`

const drawLantern = (x: number, y: number): string => `M${x - 0.7} 0h1.4V${y}l17 20l-7 34h-21.4l-7 -34l17 -20Z`

export const CRESCENT_PATH = 'M118 40a58 58 0 1 0 38 86a48 48 0 1 1 -38 -86Z'

export const TONE_MOTIFS: Record<Tone, MotifLayer[][]> = {
	light: [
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
		]
	],
	romantic: [
		// Two discs
		[createLayer('shape', 0.8, drawCircle(76, 98, 50)), createLayer('highlight', 0.6, drawCircle(126, 98, 50))],
		// Crescent
		[
			createLayer('shape', 0.2, drawCircle(104, 97, 78)),
			createLayer('highlight', 1, CRESCENT_PATH),
			createLayer('shape', 1, drawSparkle(134, 84, 16), drawSparkle(166, 46, 8))
		],
		// Flower
		[
			createLayer('shape', 0.75, ...range(6).map(index => drawCircle(...getPolarPoint(100, 98, 40, index / 6), 25))),
			createLayer('highlight', 1, drawCircle(100, 98, 21))
		],
		// Heart
		[
			createLayer('shape', 0.9, 'M100 164L46 108a37 37 0 0 1 54 -50Z'),
			createLayer('highlight', 0.9, 'M104 154l54 -56a37 37 0 0 0 -54 -50Z')
		]
	],
	tense: [
		// Slashes
		[
			createLayer('shape', 0.9, 'M120 0h34L40 178Z', 'M200 34v40L96 182Z'),
			createLayer('highlight', 0.9, 'M176 0h14L62 186Z')
		],
		// Target
		[
			createLayer('shape', 0.22, drawCircle(100, 96, 80)),
			createLayer('shape', 0.45, drawCircle(100, 96, 56)),
			createLayer('shape', 1, drawCircle(100, 96, 32)),
			createLayer('highlight', 1, drawStar(100, 96, 72, 4, 0.05))
		],
		// Doorway
		[
			createLayer('shape', 0.4, 'M104 122h46L130 186H8Z'),
			createLayer('shape', 1, 'M104 30h46v92h-46Z'),
			createLayer('bottom', 1, drawCircle(127, 68, 7), 'M119 77h16l4 45h-24Z')
		],
		// Eye
		[
			createLayer('highlight', 0.92, 'M18 98Q100 22 182 98Q100 174 18 98Z'),
			createLayer('shape', 1, drawCircle(100, 98, 32)),
			createLayer('bottom', 1, drawCircle(100, 98, 14))
		]
	],
	thoughtful: [
		// Arches
		[
			createLayer('shape', 0.25, drawArch(66, 20)),
			createLayer('shape', 0.55, drawArch(46, 50)),
			createLayer('highlight', 0.95, drawArch(25, 86))
		],
		// Stairs
		[
			createLayer('highlight', 0.95, drawCircle(62, 62, 27)),
			createLayer('shape', 0.65, 'M20 178v-24h36v-24h36v-24h36v-24h36v-24h36v120Z')
		],
		// Sun on water
		[
			createLayer('highlight', 0.95, 'M48 102a52 52 0 0 1 104 0Z'),
			createLayer(
				'shape',
				0.7,
				...range(5).map(index => `M${32 + 14 * index} ${110 + 13 * index}h${136 - 28 * index}v5h${28 * index - 136}Z`)
			)
		],
		// Window
		[
			createLayer('shape', 0.4, 'M50 34h47v64H50ZM50 104h47v64H50ZM103 104h47v64h-47Z'),
			createLayer('highlight', 0.95, 'M103 34h47v64h-47Z'),
			createLayer('bottom', 0.8, drawCircle(74, 130, 9), 'M59 168q0 -26 15 -26t15 26Z')
		]
	],
	warm: [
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
		]
	],
	epic: [
		// Dunes
		[
			createLayer('highlight', 1, drawCircle(118, 84, 44)),
			createLayer('shape', 0.95, 'M0 132Q52 84 112 122T200 116V170Q110 196 0 166Z'),
			createLayer('bottom', 0.9, 'M0 164Q70 180 126 148T200 150V300H0Z')
		],
		// Pyramids
		[
			createLayer('highlight', 1, drawCircle(152, 52, 20)),
			createLayer('shape', 0.9, 'M6 176L84 56l78 120Z'),
			createLayer('bottom', 0.45, 'M84 56l78 120h-56Z'),
			createLayer('shape', 0.55, 'M122 176l38 -58l38 58Z')
		],
		// Ringed planet
		[
			createLayer('shape', 1, drawCircle(100, 100, 46)),
			createLayer(
				'highlight',
				0.95,
				'M56 106C-14 152 40 152 108 116S214 48 138 72C186 64 156 86 104 110S14 140 56 106Z',
				drawSparkle(38, 44, 9),
				drawSparkle(166, 152, 7)
			)
		]
	]
}
