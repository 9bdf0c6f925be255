import { Logo, NightSky, Text } from '@components/atoms'
import type { FC, PropsWithChildren } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends PropsWithChildren {
	title: string
	message: string
}

export const SignInHeader: FC<Props> = ({ title, message, children }) => (
	<View style={styles.header}>
		<View style={styles.logoTile}>
			<NightSky />
			<Logo size={44} />
		</View>
		<Text role='heading' variant='title' align='center'>
			{title}
		</Text>
		<Text color='textMuted' align='center'>
			{message}
		</Text>
		{children}
	</View>
)

const styles = StyleSheet.create(theme => ({
	header: { paddingBottom: theme.space.sm },
	logoTile: {
		alignSelf: 'center',
		overflow: 'hidden',
		marginBottom: theme.space.md,
		padding: 14,
		borderRadius: 20,
		backgroundColor: theme.colors.nightTop
	}
}))
