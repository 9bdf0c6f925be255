import { Icon, Text } from '@components/atoms'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { CircleAlertIcon, type IconSource, InfoIcon } from '@icons'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	message: string
	icon?: IconSource
	isError?: boolean
}

export const Banner: FC<Props> = ({ message, isError = false, icon = isError ? CircleAlertIcon : InfoIcon }) => {
	useAnnouncement(isError ? message : undefined)
	return (
		<View role={isError ? 'alert' : 'status'} style={styles.banner(isError)}>
			<Icon source={icon} size={20} color={isError ? 'danger' : 'link'} />
			<Text variant='bodySmall' style={styles.message}>
				{message}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	banner: (isError: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.space.md,
		padding: theme.space.md,
		borderRadius: theme.radius.control,
		borderWidth: 1,
		borderColor: isError ? theme.colors.danger : theme.colors.primarySoft,
		backgroundColor: isError ? theme.colors.surface : theme.colors.primarySoft
	}),
	message: { flex: 1 }
}))
