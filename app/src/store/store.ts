import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit'
import type { Services } from '@services'
import { baseApi } from './baseApi'
import { initializeCache } from './cache'
import { initializeJourney } from './journey'
import { initializeLetterboxd } from './letterboxd'
import { initializeLibrary } from './library'
import { appStarted } from './lifecycle.actions'
import { initializeNetwork } from './network'
import { initializeNotifications } from './notifications'
import { rootReducer } from './rootReducer'
import { initializeSearch } from './search'
import { initializeSession } from './session'
import { initializeSubscription } from './subscription'
import type { AppDispatch, FeatureContext, RootState } from './types'

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

const FEATURE_INITIALIZERS: ((context: FeatureContext) => void | Promise<void>)[] = [
	initializeCache,
	initializeJourney,
	initializeLetterboxd,
	initializeLibrary,
	initializeNetwork,
	initializeNotifications,
	initializeSearch,
	initializeSubscription
]

/** Creates the store and resolves once the persisted state is restored. It does not wait for the network. */
export const startAppStore = async (services: Services): Promise<AppStore> => {
	const reportError = (error: unknown): void => services.crashReporter.captureError(error)
	const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
		extra: services,
		onError: reportError
	})
	const store = configureStore({
		reducer: rootReducer,
		// The two development checks traverse the whole state on every action, which is too slow for a large library.
		middleware: getDefaultMiddleware =>
			getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
				.prepend(listeners.middleware)
				.concat(baseApi.middleware)
	})
	const context: FeatureContext = {
		dispatch: store.dispatch,
		getState: () => store.getState(),
		startListening: listeners.startListening,
		services
	}

	// The other features read the restored user. A feature that fails to restore must not block the launch.
	await initializeSession(context)
	const results = await Promise.allSettled(FEATURE_INITIALIZERS.map(async initialize => initialize(context)))
	for (const result of results) if (result.status === 'rejected') reportError(result.reason)
	store.dispatch(appStarted())
	return store
}
