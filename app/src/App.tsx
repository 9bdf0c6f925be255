// Unistyles must be configured before any module creates a style sheet.
import './theme/unistyles'
import { DirectionView } from '@components/atoms'
import { CrashScreen } from '@components/organisms/shell'
import { i18n } from '@i18n'
import { type Services, ServicesContext } from '@services'
import { type AppStore, startAppStore } from '@store/store'
import { createPaperTheme } from '@theme'
import { memoize } from 'es-toolkit/function'
import { type FC, useEffect, useMemo, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import ErrorBoundary from 'react-native-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { Provider as StoreProvider } from 'react-redux'
import { RootNavigator } from './navigation/RootNavigator'

/** Android can remount App without restarting JavaScript, and two stores would overwrite each other's storage. */
const getAppStore = memoize(startAppStore)

export const App: FC<{ services: Services }> = ({ services }) => {
	const { theme } = useUnistyles()
	const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
	const [store, setStore] = useState<AppStore>()

	useEffect(() => {
		getAppStore(services).then(setStore, services.crashReporter.captureError)
	}, [services])

	// The native splash screen stays visible until the persisted state is restored.
	if (!store) return null

	return (
		<ServicesContext value={services}>
			<StoreProvider store={store}>
				<I18nextProvider i18n={i18n}>
					<GestureHandlerRootView>
						<SafeAreaProvider initialMetrics={initialWindowMetrics}>
							<KeyboardProvider>
								<PaperThemeProvider theme={paperTheme}>
									<StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
									<DirectionView style={styles.root} onLayout={services.device.hideSplashScreen}>
										<ErrorBoundary
											FallbackComponent={CrashScreen}
											onError={error => services.crashReporter.captureError(error)}>
											<RootNavigator />
										</ErrorBoundary>
									</DirectionView>
								</PaperThemeProvider>
							</KeyboardProvider>
						</SafeAreaProvider>
					</GestureHandlerRootView>
				</I18nextProvider>
			</StoreProvider>
		</ServicesContext>
	)
}

const styles = StyleSheet.create(theme => ({
	root: { flex: 1, backgroundColor: theme.colors.background }
}))
