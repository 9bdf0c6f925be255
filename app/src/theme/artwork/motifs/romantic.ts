import { range } from 'es-toolkit/math'
import {
	createLayer,
	CRESCENT_PATH,
	drawBird,
	drawCircle,
	drawRectangle,
	drawSparkle,
	drawWave,
	getPolarPoint,
	HALO,
	type MotifLayer
} from '../shapes'

export const ROMANTIC_MOTIFS: MotifLayer[][] = [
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
	],
	// Felucca
	[
		createLayer('shape', 0.7, drawCircle(136, 88, 40)),
		createLayer('highlight', 1, 'M112 24Q104 84 116 138H44Q62 70 112 24Z', 'M40 144h112l-18 14H56Z'),
		createLayer('shape', 0.5, drawWave(174))
	],
	// Letter
	[
		HALO,
		createLayer('shape', 1, drawRectangle(38, 60, 124, 84)),
		createLayer('highlight', 1, 'M38 60h124l-62 52Z'),
		createLayer('bottom', 0.8, 'M100 126l-15 -16a9 9 0 0 1 15 -10a9 9 0 0 1 15 10Z')
	],
	// Oud
	[
		createLayer('shape', 1, 'M116 78C70 78 38 104 48 140c12 34 58 36 74 4q10 -24 6 -56Z'),
		createLayer('highlight', 1, 'M113 79l34 -42l22 -4l3 10l-17 4l-32 41Z'),
		createLayer('bottom', 0.7, drawCircle(96, 112, 12), 'M66 130l4 -4l22 18l-4 4Z')
	],
	// Tulip
	[
		HALO,
		createLayer(
			'shape',
			1,
			'M98 110h4v66h-4Z',
			'M98 172q-42 -6 -46 -48q38 8 46 48ZM102 172q42 -6 46 -48q-38 8 -46 48Z'
		),
		createLayer('highlight', 1, 'M68 46l18 16l14 -26l14 26l18 -16v36a32 32 0 0 1 -64 0Z')
	],
	// Two birds
	[
		createLayer('shape', 0.6, drawCircle(100, 100, 62)),
		createLayer('highlight', 1, drawBird(74, 100, 42), drawBird(132, 138, 32))
	]
]
