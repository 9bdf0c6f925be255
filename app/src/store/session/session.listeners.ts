import { i18n } from '@i18n'
import { isAnyOf } from '@reduxjs/toolkit'
import type { User } from '@sahra/contract'
import {
	appForegrounded,
	appStarted,
	baseApi,
	connectionRestored,
	type FeatureContext,
	persistState,
	signedOut
} from '@store'
import { toastShown } from '@store/ui'
import { isEqual } from 'es-toolkit/predicate'
import { clearSession, refreshUser, syncLanguage } from './session.actions'
import { sessionApi } from './session.api'
import {
	languageSelected,
	selectLanguage,
	selectUser,
	sessionRestored,
	sessionStateSchema,
	userReceived
} from './session.slice'

export const initializeSession = async (context: FeatureContext): Promise<void> => {
	const { dispatch, getState, startListening, services } = context

	startListening({
		matcher: isAnyOf(languageSelected, sessionRestored),
		effect: async () => {
			await i18n.changeLanguage(selectLanguage(getState()))
		}
	})
	startListening({ matcher: isAnyOf(languageSelected, userReceived), effect: () => dispatch(syncLanguage()) })
	startListening({
		matcher: isAnyOf(appStarted, appForegrounded, connectionRestored),
		effect: () => dispatch(refreshUser())
	})
	const storeUser = ({ payload }: { payload: User }): void => {
		dispatch(userReceived(payload))
	}
	startListening({ matcher: sessionApi.endpoints.getMe.matchFulfilled, effect: storeUser })
	startListening({ matcher: sessionApi.endpoints.updateMe.matchFulfilled, effect: storeUser })

	startListening({
		predicate: (_action, state, previousState) => selectUser(state) !== selectUser(previousState),
		effect: (_action, { getOriginalState }) => {
			const previousUser = selectUser(getOriginalState())
			const user = selectUser(getState())
			services.crashReporter.setUserId(user?.id ?? null)
			if (!previousUser) return
			const isSameApartFromLanguage = isEqual({ ...user, language: previousUser.language }, previousUser)
			// Every response is scoped to the user and the country.
			if (user?.country !== previousUser.country) dispatch(baseApi.util.resetApiState())
			else if (!isSameApartFromLanguage) dispatch(baseApi.util.invalidateTags(['Slate', 'Title']))
		}
	})

	services.api.onSessionExpired(() => void dispatch(clearSession('sessionExpired')))
	startListening({
		actionCreator: signedOut,
		effect: ({ payload }) => {
			if (payload.reason === 'sessionExpired') dispatch(toastShown({ message: i18n.t('onboarding:sessionExpired') }))
		}
	})

	dispatch(languageSelected(services.device.getLocale().languageCode === 'en' ? 'en' : 'ar'))
	await persistState(context, {
		key: 'session',
		schema: sessionStateSchema,
		select: state => state.session,
		createRestoreAction: sessionRestored
	})
}
