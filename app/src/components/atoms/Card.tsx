import type { FC } from 'react'
import { View, type ViewProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const Card: FC<ViewProps> = ({ style, ...props }) => <View {...props} style={[styles.card, style]} />

const styles = StyleSheet.create(theme => ({
	card: {
		gap: theme.space.md,
		padding: theme.space.lg,
		borderRadius: theme.radius.sheet,
		backgroundColor: theme.colors.surface
	}
}))
