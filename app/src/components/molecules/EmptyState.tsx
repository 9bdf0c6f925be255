import { Button, Icon, Text } from '@components/atoms'
import type { IconSource } from '@icons'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	icon: IconSource
	title: string
	message: string
	action?: { label: string; onPress: () => unknown }
}

export const EmptyState: FC<Props> = ({ icon, title, message, action }) => (
	<View style={styles.container}>
		<View style={styles.iconTile}>
			<Icon source={icon} size={30} color='link' />
		</View>
		<Text role='heading' variant='heading' align='center'>
			{title}
		</Text>
		<Text variant='bodySmall' color='textMuted' align='center' style={styles.message}>
			{message}
		</Text>
		{action && <Button {...action} style={styles.action} />}
	</View>
)

const styles = StyleSheet.create(theme => ({
	container: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: theme.space.xs,
		paddingHorizontal: theme.space.xl,
		paddingVertical: theme.space.xxl
	},
	iconTile: { marginBottom: theme.space.md, padding: 18, borderRadius: 22, backgroundColor: theme.colors.primarySoft },
	message: { maxWidth: 320 },
	action: { marginTop: theme.space.lg }
}))
