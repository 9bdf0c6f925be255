import { isAnyOf } from '@reduxjs/toolkit'
import { appForegrounded, appStarted, connectionRestored, type FeatureContext, signedOut } from '@store'
import { selectUser } from '@store/session'
import { enablePush, syncPush } from './notifications.actions'
import { notificationsApi } from './notifications.api'
import { selectReceivesNotices } from './notifications.slice'

export const initializeNotifications = ({ dispatch, getState, startListening, services }: FeatureContext): void => {
	services.push.onMessage(() => dispatch(notificationsApi.util.invalidateTags(['Notice'])))

	// The token is deleted locally because an offline sign-out leaves the session on the server.
	startListening({
		matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedOut),
		effect: () => (selectUser(getState()) ? dispatch(syncPush()) : services.push.deleteToken())
	})
	startListening({
		predicate: (_action, state, previousState) => selectReceivesNotices(state) && !selectReceivesNotices(previousState),
		effect: () => dispatch(enablePush())
	})
}
