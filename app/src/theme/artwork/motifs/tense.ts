import { range } from 'es-toolkit/math'
import { createLayer, drawCircle, drawRectangle, drawStar, getPolarPoint, type MotifLayer } from '../shapes'

export const TENSE_MOTIFS: MotifLayer[][] = [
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
	],
	// Keyhole
	[
		createLayer('shape', 0.9, drawCircle(100, 98, 66)),
		createLayer('bottom', 1, 'M88 102a25 25 0 1 1 24 0l10 42H78Z'),
		createLayer('highlight', 1, drawCircle(100, 80, 6))
	],
	// Lightning
	[
		createLayer('shape', 0.8, 'M136 20L62 112h42l-14 72l74 -100h-44Z'),
		createLayer('highlight', 1, 'M116 16L42 108h42l-14 72l74 -100h-44Z')
	],
	// Clock
	[
		createLayer('shape', 0.9, drawCircle(100, 98, 68)),
		createLayer('highlight', 1, drawCircle(100, 98, 57)),
		createLayer(
			'bottom',
			1,
			'M97 102l3 -54l3 54Z',
			'M98 104L76 62l29 36Z',
			...range(12).map(hour => drawCircle(...getPolarPoint(100, 98, 49, hour / 12), 2))
		)
	],
	// Night road
	[
		createLayer('highlight', 0.95, drawCircle(146, 44, 17)),
		createLayer('shape', 0.85, 'M94 62h12l78 118H16Z'),
		createLayer('highlight', 1, 'M99 70h2l1 16h-4ZM98 98h4l1 26h-6ZM96 138h8l2 42H94Z')
	],
	// Skyline
	[
		createLayer('shape', 1, drawCircle(100, 86, 60)),
		createLayer('bottom', 1, 'M0 300V136h28v-30h26v36h12V78h14V56h3v22h13v52h12v-32h30v46h12v-26h28v28h22v154Z'),
		createLayer(
			'highlight',
			0.9,
			drawRectangle(76, 94, 7, 10),
			drawRectangle(120, 112, 7, 10),
			drawRectangle(37, 122, 7, 10)
		)
	]
]
