import { type ColorName, CRESCENT_PATH } from '@theme'
import type { FC } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useUnistyles } from 'react-native-unistyles'

const PLAY_PATH = 'M121 66l30 17l-30 17Z'

/** Sahra's mark: a crescent around a play symbol. */
export const Logo: FC<{ size: number; playColor?: ColorName }> = ({ size, playColor = 'onImage' }) => {
	const { colors } = useUnistyles().theme
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox='42 35 124 124'>
				<Path d={CRESCENT_PATH} fill={colors.amber} />
				<Path
					d={PLAY_PATH}
					fill={colors[playColor]}
					stroke={colors[playColor]}
					strokeWidth={7}
					strokeLinejoin='round'
				/>
			</Svg>
		</View>
	)
}
