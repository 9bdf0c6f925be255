import { range } from 'es-toolkit/math'

/** One SVG path in a 200 x 300 view box. Motifs stay above y = 190, below which the title is set. */
export interface MotifLayer {
	path: string
	color: 'shape' | 'highlight' | 'bottom'
	opacity: number
}

export const createLayer = (color: MotifLayer['color'], opacity: number, ...paths: string[]): MotifLayer => ({
	color,
	opacity,
	path: paths.join('')
})

export const drawCircle = (x: number, y: number, radius: number): string =>
	`M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`

/** Returns the point at `turns` full rotations clockwise from the top of a circle. */
export const getPolarPoint = (x: number, y: number, radius: number, turns: number): [number, number] => [
	Math.round(10 * (x + radius * Math.sin(2 * Math.PI * turns))) / 10,
	Math.round(10 * (y - radius * Math.cos(2 * Math.PI * turns))) / 10
]

export const drawStar = (x: number, y: number, radius: number, pointCount: number, innerRatio: number): string => {
	const vertices = range(2 * pointCount).map(index =>
		getPolarPoint(x, y, index % 2 === 0 ? radius : radius * innerRatio, index / (2 * pointCount)).join(' ')
	)
	return `M${vertices.join('L')}Z`
}

export const drawSparkle = (x: number, y: number, radius: number): string => drawStar(x, y, radius, 4, 0.3)

export const drawArch = (halfWidth: number, top: number): string =>
	`M${100 - halfWidth} 176V${top + 1.3 * halfWidth}Q${100 - halfWidth} ${top + 0.4 * halfWidth} 100 ${top}` +
	`Q${100 + halfWidth} ${top + 0.4 * halfWidth} ${100 + halfWidth} ${top + 1.3 * halfWidth}V176Z`

export const drawLantern = (x: number, y: number): string => `M${x - 0.7} 0h1.4V${y}l17 20l-7 34h-21.4l-7 -34l17 -20Z`

export const CRESCENT_PATH = 'M118 40a58 58 0 1 0 38 86a48 48 0 1 1 -38 -86Z'

export const drawRectangle = (x: number, y: number, width: number, height: number): string =>
	`M${x} ${y}h${width}v${height}h${-width}Z`

export const drawBird = (x: number, y: number, size: number): string =>
	`M${x} ${y}q${-size / 2} ${-size * 0.8} ${-size} ${-size / 2}q${size * 0.6} ${-size * 0.6} ${size} ${size * 0.2}q${size * 0.4} ${-size * 0.8} ${size} ${-size * 0.2}q${-size / 2} ${-size * 0.3} ${-size} ${size / 2}Z`

export const drawWave = (y: number): string => `M0 ${y}${'q20 -16 40 0'.repeat(5)}v9${'q-20 -16 -40 0'.repeat(5)}Z`

export const HALO = createLayer('shape', 0.2, drawCircle(100, 100, 76))
