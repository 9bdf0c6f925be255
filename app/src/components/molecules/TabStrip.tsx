import { Text, Touchable } from '@components/atoms'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props<Key extends string> {
	tabs: { key: Key; label: string }[]
	selectedKey: Key
	onSelect: (key: Key) => void
}

/** Top tabs. material-top-tabs does not support a layout direction that differs from I18nManager.isRTL. */
export const TabStrip = <Key extends string>({ tabs, selectedKey, onSelect }: Props<Key>): ReactNode => (
	<View role='tablist' style={styles.strip}>
		{tabs.map(({ key, label }) => (
			<Touchable
				key={key}
				role='tab'
				aria-selected={key === selectedKey}
				onPress={() => onSelect(key)}
				style={[styles.tab, key === selectedKey && styles.selectedTab]}>
				<Text variant='label' color={key === selectedKey ? 'text' : 'textMuted'} align='center'>
					{label}
				</Text>
			</Touchable>
		))}
	</View>
)

const styles = StyleSheet.create(theme => ({
	strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderBottomColor: theme.colors.border },
	tab: {
		flexGrow: 1,
		justifyContent: 'center',
		paddingHorizontal: theme.space.sm,
		borderBottomWidth: 2,
		borderBottomColor: 'transparent'
	},
	selectedTab: { borderBottomColor: theme.colors.accent }
}))
