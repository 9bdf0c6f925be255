import { useFormatter } from '@i18n'
import type { FC, PropsWithChildren } from 'react'
import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

/**
 * A short, horizontally scrolling row of chips or posters, with the screen's padding inside it.
 * It is a ScrollView because FlashList and FlatList read I18nManager.isRTL instead of the layout direction.
 */
export const HorizontalList: FC<PropsWithChildren<{ gap?: number }>> = ({ gap = 8, children }) => {
	const { direction } = useFormatter()
	return (
		// The key resets the scroll offset to the start edge when the direction changes.
		<ScrollView
			key={direction}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps='handled'
			style={styles.scrollView}>
			<View style={styles.content(gap)}>{children}</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create(theme => ({
	scrollView: { flexGrow: 0, flexShrink: 0 },
	content: (gap: number) => ({ flexDirection: 'row', gap, paddingHorizontal: theme.space.lg })
}))
