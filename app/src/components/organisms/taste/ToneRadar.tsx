import { Text } from '@components/atoms'
import { MirroredSvg } from '@components/organisms/library'
import { useFormatter } from '@i18n'
import { type Taste, TONE_LABELS, TONES } from '@sahra/contract'
import type { Palette } from '@theme'
import type { FC } from 'react'
import { View } from 'react-native'
import { Circle, G, Line, Polygon } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

const WIDTH = 288
const HEIGHT = 236
const RADIUS = 86
const RING_FRACTIONS = [1 / 3, 2 / 3, 1]
/** Keeps a tone with no weight off the centre, so that the shape never collapses into a line. */
const MIN_FRACTION = 0.08
const LABEL_WIDTH = 68
const LABEL_HEIGHT = 20

/** Returns the point at `fraction` of the radius on an axis. Axis 0 points up, and the others follow clockwise. */
const getPoint = (axisIndex: number, fraction: number): { x: number; y: number } => {
	const angle = (2 * Math.PI * axisIndex) / TONES.length
	return { x: WIDTH / 2 + RADIUS * fraction * Math.sin(angle), y: HEIGHT / 2 - RADIUS * fraction * Math.cos(angle) }
}

const formatPoints = (points: { x: number; y: number }[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ')

export const ToneRadar: FC<{ tones: Taste['tones']; palette: Palette }> = ({ tones, palette }) => {
	const formatter = useFormatter()
	const points = TONES.map((tone, axisIndex) => {
		const total = tones.find(candidate => candidate.tone === tone)
		return getPoint(axisIndex, Math.max(total ? total.weight / tones[0].weight : 0, MIN_FRACTION))
	})
	const ranking = formatter.joinNames(tones.map(({ tone }) => formatter.selectText(TONE_LABELS[tone])))

	return (
		<View accessible role='img' aria-label={ranking} style={styles.radar}>
			<MirroredSvg width={WIDTH} height={HEIGHT}>
				<G fill='none' stroke={palette.highlight} strokeOpacity={0.22}>
					{RING_FRACTIONS.map(fraction => (
						<Polygon key={fraction} points={formatPoints(TONES.map((_tone, index) => getPoint(index, fraction)))} />
					))}
					{TONES.map((tone, index) => (
						<Line key={tone} x1={WIDTH / 2} y1={HEIGHT / 2} x2={getPoint(index, 1).x} y2={getPoint(index, 1).y} />
					))}
				</G>
				<Polygon
					points={formatPoints(points)}
					fill={palette.shape}
					fillOpacity={0.5}
					stroke={palette.highlight}
					strokeWidth={2}
					strokeLinejoin='round'
				/>
				{points.map(({ x, y }, index) => (
					<Circle key={TONES[index]} cx={x} cy={y} r={3.5} fill={palette.highlight} />
				))}
			</MirroredSvg>
			{/* The labels are native text, because SVG text does not shape Arabic on every platform. */}
			{TONES.map((tone, index) => (
				<Text
					key={tone}
					variant='captionStrong'
					color='onImage'
					align='center'
					allowFontScaling={false}
					style={styles.label(index)}>
					{formatter.selectText(TONE_LABELS[tone])}
				</Text>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	radar: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
	label: (axisIndex: number) => ({
		position: 'absolute',
		width: LABEL_WIDTH,
		start: getPoint(axisIndex, 1.42).x - LABEL_WIDTH / 2,
		top: getPoint(axisIndex, 1.24).y - LABEL_HEIGHT / 2
	})
})
