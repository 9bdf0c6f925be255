import { useWindowDimensions } from 'react-native'
import { useUnistyles } from 'react-native-unistyles'

/** Returns the width available inside a screen's horizontal padding. */
export const useContentWidth = (): number => {
	const { theme } = useUnistyles()
	return Math.min(useWindowDimensions().width, theme.maxContentWidth) - 2 * theme.space.lg
}
