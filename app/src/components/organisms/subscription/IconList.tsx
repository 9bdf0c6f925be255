import { Card, Icon, Text } from '@components/atoms'
import type { IconSource } from '@icons'
import type { ColorName } from '@theme'
import type { FC } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	items: { icon: IconSource; label: string }[]
	iconColor: ColorName
}

export const IconList: FC<Props> = ({ items, iconColor }) => (
	<Card>
		{items.map(({ icon, label }) => (
			<View key={label} style={styles.item}>
				<Icon source={icon} size={20} color={iconColor} />
				<Text style={styles.label}>{label}</Text>
			</View>
		))}
	</Card>
)

const styles = StyleSheet.create(theme => ({
	item: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
	label: { flex: 1 }
}))
