import { Text } from '@components/atoms'
import type { FC, PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends PropsWithChildren {
	title: string
	accessory?: ReactNode
}

export const Section: FC<Props> = ({ title, accessory, children }) => (
	<View style={styles.section}>
		<View style={styles.header}>
			<Text role='heading' variant='heading' style={styles.title}>
				{title}
			</Text>
			{accessory}
		</View>
		{children}
	</View>
)

const styles = StyleSheet.create(theme => ({
	section: { gap: theme.space.sm },
	header: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: theme.space.sm
	},
	title: { flexShrink: 1 }
}))
