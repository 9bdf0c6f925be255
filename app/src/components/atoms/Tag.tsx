import type { IconSource } from '@icons'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from './Icon'
import { Text } from './Text'

/** A small non-interactive label. */
export const Tag: FC<{ label: string; icon?: IconSource }> = ({ label, icon }) => (
	<View style={styles.tag}>
		{icon && <Icon source={icon} size={13} color='link' />}
		<Text variant='captionStrong' color='link' style={styles.label}>
			{label}
		</Text>
	</View>
)

const styles = StyleSheet.create(theme => ({
	tag: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.xs,
		maxWidth: '100%',
		paddingHorizontal: theme.space.sm,
		paddingVertical: 2,
		borderRadius: theme.radius.poster,
		backgroundColor: theme.colors.primarySoft
	},
	label: { flexShrink: 1 }
}))
