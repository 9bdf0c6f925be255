import type { Artwork } from '@theme'
import { type FC, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	artwork: Artwork
	/** The region of the 200 x 300 design to show. The background extends beyond it horizontally. */
	viewBox?: string
}

/** Generated artwork that fills its parent. */
export const ArtworkFill: FC<Props> = ({ artwork: { palette, motif }, viewBox = '0 0 200 300' }) => {
	const gradientId = useId()
	return (
		<View aria-hidden style={styles.fill}>
			<Svg width='100%' height='100%' viewBox={viewBox} preserveAspectRatio='xMidYMid slice'>
				<Defs>
					<LinearGradient id={gradientId} x1='0' y1='0' x2='0' y2='1'>
						<Stop offset='0' stopColor={palette.top} />
						<Stop offset='0.78' stopColor={palette.bottom} />
					</LinearGradient>
				</Defs>
				<Rect x='-400' width='1000' height='300' fill={`url(#${gradientId})`} />
				{motif.map((layer, index) => (
					<Path key={index} d={layer.path} fill={palette[layer.color]} fillOpacity={layer.opacity} />
				))}
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } })
