import type { FC } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { Gradient } from './Gradient'

/** x and y in percent, and the radius. The stars stay near the edges, where they cannot be misread as Arabic dots. */
const STARS = [
	[3, 5, 1.2],
	[14, 2.5, 0.8],
	[31, 3.5, 1],
	[52, 2, 0.8],
	[69, 4, 1.4],
	[84, 2.5, 0.9],
	[96, 7, 1.2],
	[2, 27, 0.9],
	[98, 22, 0.8],
	[97, 41, 1.3],
	[2.5, 48, 1.1]
]

/** The background of Tonight's surfaces. It fills its parent. */
export const NightSky: FC = () => {
	const { colors } = useUnistyles().theme
	return (
		<View aria-hidden style={styles.fill}>
			<Gradient topColor={colors.nightTop} bottomColor={colors.nightBottom} />
			<View style={styles.fill}>
				<Svg width='100%' height='100%'>
					{STARS.map(([x, y, radius]) => (
						<Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.onImage} fillOpacity={0.55} />
					))}
				</Svg>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } })
