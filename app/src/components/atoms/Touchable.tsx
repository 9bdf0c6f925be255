import type { FC } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
	style?: StyleProp<ViewStyle>
	onPress: () => unknown
}

/** The base of every control: a button role, the minimum touch size, and pressed and disabled feedback. */
export const Touchable: FC<TouchableProps> = ({ style, onPress, ...props }) => (
	<Pressable
		role='button'
		{...props}
		onPress={() => onPress()}
		style={({ pressed }) => [styles.base, style, pressed && styles.pressed, props.disabled && styles.disabled]}
	/>
)

const styles = StyleSheet.create(theme => ({
	base: { minHeight: theme.minTouchSize, minWidth: theme.minTouchSize },
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.45 }
}))
