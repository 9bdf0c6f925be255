import { ConnectionStrip, ToastHost } from '@components/organisms/shell'
import { useFormatter } from '@i18n'
import { NavigationContainer } from '@react-navigation/native'
import { useAppSelector } from '@store'
import { selectCountry, selectIsCriticPickerPending, selectUser } from '@store/session'
import { createNavigationTheme } from '@theme'
import { type FC, useMemo } from 'react'
import { View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { useLinkingProps } from './linking'
import { MainNavigator } from './MainNavigator'
import { UpgradeSheet } from './modals/UpgradeSheet'
import { NoticeLinkHandler } from './NoticeLinkHandler'
import { OnboardingNavigator } from './OnboardingNavigator'

/** A user who has already chosen a language and country returns to sign-in and can go back to change them. */
const RETURNING_USER_STATE = { routes: [{ name: 'Welcome' }, { name: 'Country' }, { name: 'SignIn' }] }

export const RootNavigator: FC = () => {
	const { theme } = useUnistyles()
	const { direction } = useFormatter()
	const isSignedIn = useAppSelector(state => selectUser(state) !== null)
	const hasCountry = useAppSelector(state => selectCountry(state) !== null)
	const isCriticPickerPending = useAppSelector(selectIsCriticPickerPending)
	const isOnboarded = isSignedIn && !isCriticPickerPending
	const linkingProps = useLinkingProps(!isOnboarded)
	const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
	const containerProps = { theme: navigationTheme, direction, documentTitle: { enabled: false } }

	return (
		<View style={styles.root}>
			{isOnboarded ? (
				<NavigationContainer key='main' {...containerProps} {...linkingProps}>
					<MainNavigator />
					<UpgradeSheet />
					<NoticeLinkHandler />
				</NavigationContainer>
			) : (
				<NavigationContainer
					key='onboarding'
					{...containerProps}
					initialState={hasCountry && !isSignedIn ? RETURNING_USER_STATE : undefined}>
					<OnboardingNavigator isSignedIn={isSignedIn} />
				</NavigationContainer>
			)}
			<ConnectionStrip />
			<ToastHost />
		</View>
	)
}

const styles = StyleSheet.create((_theme, runtime) => ({
	root: {
		flex: 1,
		paddingBottom: runtime.insets.bottom,
		paddingHorizontal: Math.max(runtime.insets.left, runtime.insets.right)
	}
}))
