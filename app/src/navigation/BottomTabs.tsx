import { Icon, Text, Touchable } from '@components/atoms'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { StackParamList } from './navigation.types'
import { ROUTES, TABS } from './routes'

export const BottomTabs: FC<BottomTabBarProps> = ({ state, navigation }) => {
	const { t } = useTranslation()
	const focusedRouteName = getFocusedRouteNameFromRoute(state.routes[state.index]) as keyof StackParamList | undefined
	if (focusedRouteName && ROUTES[focusedRouteName].hidesTabBar) return null

	const selectTab = (index: number): void => {
		const route = state.routes[index]
		// The focused tab's stack and lists listen for this event to pop and scroll to the top.
		navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
		if (index !== state.index) navigation.navigate(route.name)
	}

	return (
		<View style={styles.bar}>
			<View role='tablist' style={styles.tabs}>
				{TABS.map(({ name, labelKey, icon }, index) => {
					const isSelected = index === state.index
					return (
						<Touchable
							key={name}
							role='tab'
							aria-selected={isSelected}
							onPress={() => selectTab(index)}
							style={styles.tab}>
							<View style={styles.iconTile(isSelected)}>
								<Icon source={icon} size={20} color={isSelected ? 'onPrimary' : 'textMuted'} />
							</View>
							<Text
								variant={isSelected ? 'captionStrong' : 'caption'}
								color={isSelected ? 'text' : 'textMuted'}
								numberOfLines={1}
								maxFontSizeMultiplier={1.15}>
								{t(`tabs.${labelKey}`)}
							</Text>
						</Touchable>
					)
				})}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	bar: { borderTopWidth: 1, borderTopColor: theme.colors.border, backgroundColor: theme.colors.background },
	tabs: { flexDirection: 'row', width: '100%', maxWidth: theme.maxFormWidth, alignSelf: 'center' },
	tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: theme.space.xs },
	iconTile: (isSelected: boolean) => ({
		paddingHorizontal: 14,
		paddingVertical: 5,
		borderRadius: 10,
		backgroundColor: isSelected ? theme.colors.primary : 'transparent'
	})
}))
