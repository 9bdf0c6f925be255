import { type FC, type PropsWithChildren, useEffect } from 'react'
import type { ViewStyle } from 'react-native'
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const DURATION_MS = 320

interface Props extends PropsWithChildren {
	fromScale?: number
	fromOffsetX?: number
	style?: ViewStyle
}

/** Animates its content into place on mount. Reanimated skips the animation when reduced motion is on. */
export const Entrance: FC<Props> = ({ fromScale = 1, fromOffsetX = 0, style, children }) => {
	const progress = useSharedValue(0)
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [
			{ translateX: interpolate(progress.get(), [0, 1], [fromOffsetX, 0]) },
			{ scale: interpolate(progress.get(), [0, 1], [fromScale, 1]) }
		]
	}))

	useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })), [progress])

	return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
}
