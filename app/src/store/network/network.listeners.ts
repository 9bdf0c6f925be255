import { setupListeners } from '@reduxjs/toolkit/query'
import { appForegrounded, connectionRestored, type FeatureContext } from '@store'
import { connectivityChanged, selectIsOnline } from './network.slice'

export const initializeNetwork = ({ dispatch, getState, services }: FeatureContext): void => {
	setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus }) => {
		services.network.onConnectivityChange(isOnline => {
			if (isOnline === selectIsOnline(getState())) return
			dispatch(connectivityChanged(isOnline))
			dispatch(isOnline ? onOnline() : onOffline())
			if (isOnline) dispatch(connectionRestored())
		})
		services.device.onForeground(() => {
			dispatch(onFocus())
			dispatch(appForegrounded())
		})
		// The subscriptions last as long as the process.
		return () => undefined
	})
}
