import { type FC, type PropsWithChildren, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

const PULSE_DURATION_MS = 800
const CLIPPED_STYLE = { flexShrink: 1, overflow: 'hidden' } as const

/** Pulses its Skeleton blocks together and announces them as one loading indicator. */
export const SkeletonGroup: FC<PropsWithChildren> = ({ children }) => {
	const { t } = useTranslation()
	const opacity = useSharedValue(0.8)
	const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

	useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)), [opacity])

	return (
		<Animated.View accessible role='progressbar' aria-label={t('loading')} style={[CLIPPED_STYLE, animatedStyle]}>
			{children}
		</Animated.View>
	)
}
