import { createLayer, drawCircle, drawRectangle, drawSparkle, drawStar, drawWave, type MotifLayer } from '../shapes'

export const EPIC_MOTIFS: MotifLayer[][] = [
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
	],
	// Waves
	[
		createLayer('highlight', 1, drawCircle(100, 70, 38)),
		createLayer('shape', 0.9, drawWave(118), drawWave(138)),
		createLayer('shape', 0.45, drawWave(158), drawWave(178))
	],
	// Citadel
	[
		createLayer('highlight', 1, drawCircle(100, 72, 44)),
		createLayer(
			'shape',
			1,
			'M24 176V86h10v10h10V86h10v10h8v26h14v-10h12v10h24v-10h12v10h14V96h8V86h10v10h10V86h10v90Z'
		),
		createLayer(
			'bottom',
			0.8,
			'M84 176v-18q0 -14 16 -22q16 8 16 22v18Z',
			drawRectangle(39, 112, 7, 18),
			drawRectangle(154, 112, 7, 18)
		)
	],
	// Compass
	[
		createLayer('shape', 0.3, drawCircle(100, 100, 62)),
		createLayer('shape', 1, drawStar(100, 100, 52, 8, 0.35)),
		createLayer('highlight', 1, drawStar(100, 100, 80, 4, 0.2)),
		createLayer('bottom', 0.8, drawCircle(100, 100, 6))
	],
	// Peaks
	[
		createLayer('shape', 0.55, 'M90 176l56 -92l54 84v8Z'),
		createLayer('shape', 1, 'M0 176v-12L76 40l82 136Z'),
		createLayer('highlight', 1, 'M76 40l26 43l-16 -7l-10 16l-10 -16l-17 8Z', drawSparkle(156, 44, 11))
	],
	// Comet
	[
		createLayer('shape', 0.4, 'M46 110L200 0v52L84 156Z'),
		createLayer('shape', 0.8, 'M54 116L190 28L78 148Z'),
		createLayer('highlight', 1, drawCircle(64, 134, 27), drawSparkle(46, 48, 11), drawSparkle(160, 146, 9))
	]
]
