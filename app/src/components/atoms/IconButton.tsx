import type { IconSource } from '@icons'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	icon: IconSource
	label: string
	color?: ColorName
	isDirectional?: boolean
	/** Adds a dark disc, for a button placed over artwork. */
	isOnImage?: boolean
}

export const IconButton: FC<Props> = ({ icon, label, color, isDirectional, isOnImage, style, ...props }) => (
	<Touchable aria-label={label} {...props} style={[styles.button, isOnImage && styles.onImage, style]}>
		<Icon source={icon} color={isOnImage ? 'onImage' : color} isDirectional={isDirectional} />
	</Touchable>
)

const styles = StyleSheet.create(theme => ({
	button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
	onImage: { backgroundColor: theme.colors.scrim }
}))
