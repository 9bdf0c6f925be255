import type { SignInResult } from '@sahra/contract'
import { type AppThunk, signedIn, signedOut, type SignOutReason } from '@store'
import { sessionApi } from './session.api'
import { selectLanguage, selectUser } from './session.slice'

export const completeSignIn =
	({ sessionToken, refreshToken, user, isNewUser }: SignInResult): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { tokenVault }) => {
		await tokenVault.writeTokens({ sessionToken, refreshToken })
		dispatch(signedIn({ user, isNewUser }))
	}

/** Ends the session on this device only. */
export const clearSession =
	(reason: SignOutReason): AppThunk<Promise<void>> =>
	async (dispatch, getState, { tokenVault }) => {
		const user = selectUser(getState())
		if (user) dispatch(signedOut({ userId: user.id, reason }))
		await tokenVault.clearTokens()
	}

/** Signs out locally even when the server is unreachable. */
export const signOut = (): AppThunk<Promise<void>> => async dispatch => {
	await dispatch(sessionApi.endpoints.deleteSession.initiate())
	await dispatch(clearSession('requested'))
}

/** Stores this device's language on the account, which selects the language of errors and notices. */
export const syncLanguage = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	const user = selectUser(getState())
	const language = selectLanguage(getState())
	if (user && user.language !== language) await dispatch(sessionApi.endpoints.updateMe.initiate({ language }))
}

export const refreshUser = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	if (!selectUser(getState())) return
	await dispatch(sessionApi.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false }))
}
