import { type FC, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	topColor: string
	bottomColor: string
	topOpacity?: number
	bottomOpacity?: number
}

/** A vertical gradient that fills its parent. */
export const Gradient: FC<Props> = ({ topColor, bottomColor, topOpacity = 1, bottomOpacity = 1 }) => {
	const gradientId = useId()
	return (
		<View aria-hidden style={styles.fill}>
			<Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
				<Defs>
					<LinearGradient id={gradientId} x1='0' y1='0' x2='0' y2='1'>
						<Stop offset='0' stopColor={topColor} stopOpacity={topOpacity} />
						<Stop offset='0.85' stopColor={bottomColor} stopOpacity={bottomOpacity} />
					</LinearGradient>
				</Defs>
				<Rect width='1' height='1' fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } })
