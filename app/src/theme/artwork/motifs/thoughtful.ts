import { range } from 'es-toolkit/math'
import { createLayer, drawArch, drawBird, drawCircle, drawRectangle, HALO, type MotifLayer } from '../shapes'

export const THOUGHTFUL_MOTIFS: MotifLayer[][] = [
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
	],
	// Empty chair
	[
		createLayer('shape', 0.35, 'M88 0h24l62 178H26Z'),
		createLayer('highlight', 1, 'M78 176V78h44v98h-5v-38H83v38ZM83 84v12h34V84ZM83 102v26h34v-26Z')
	],
	// Olive tree
	[
		createLayer('shape', 0.65, drawCircle(70, 88, 34), drawCircle(104, 64, 38), drawCircle(134, 94, 32)),
		createLayer(
			'highlight',
			1,
			'M88 174q12 -44 -14 -78l4 -2l20 26l4 -44h4l2 50l22 -24l3 3q-28 30 -21 69Z',
			drawRectangle(36, 174, 128, 3)
		)
	],
	// Key
	[
		HALO,
		createLayer('highlight', 1, drawCircle(100, 58, 28)),
		createLayer('highlight', 1, 'M95 82h10v52h22v10h-12v10h12v10h-22v10H95Z'),
		createLayer('bottom', 0.7, drawCircle(100, 58, 14))
	],
	// Flock
	[
		createLayer('shape', 0.5, drawCircle(126, 78, 48)),
		createLayer(
			'highlight',
			1,
			drawBird(62, 150, 30),
			drawBird(108, 112, 22),
			drawBird(66, 84, 16),
			drawBird(146, 76, 15),
			drawBird(150, 152, 12)
		)
	],
	// Hourglass
	[
		createLayer('shape', 0.5, 'M60 38h80q0 42 -34 62q34 20 34 62H60q0 -42 34 -62q-34 -20 -34 -62Z'),
		createLayer(
			'highlight',
			1,
			'M74 68h52q-8 18 -25 28v38l28 28H71l28 -28V96q-17 -10 -25 -28Z',
			drawRectangle(52, 28, 96, 7),
			drawRectangle(52, 165, 96, 7)
		)
	],
	// Suitcase
	[
		HALO,
		createLayer('highlight', 1, drawRectangle(40, 74, 120, 78), 'M80 74V54h40v20h-7V61H87v13Z'),
		createLayer('bottom', 0.55, drawRectangle(62, 74, 9, 78), drawRectangle(129, 74, 9, 78), drawCircle(100, 116, 12))
	]
]
