import { i18n } from '@i18n'
import type { SignInLocale } from '@sahra/contract'
import type { AppThunk, RootState } from '@store'
import { clearSession, completeSignIn, selectCountry, selectLanguage, sessionApi } from '@store/session'
import { toastShown } from '@store/ui'
import { accountApi } from './account.api'

export type CodeMethod = 'email' | 'phone'

export interface CodeRecipient {
	method: CodeMethod
	/** An e-mail address or an E.164 phone number. */
	address: string
}

const getSignInLocale = (state: RootState): SignInLocale => ({
	language: selectLanguage(state),
	country: selectCountry(state) ?? undefined
})

export const sendSignInCode =
	({ method, address }: CodeRecipient): AppThunk<Promise<void>> =>
	async dispatch => {
		if (method === 'email') await dispatch(sessionApi.endpoints.sendEmailCode.initiate({ email: address })).unwrap()
		else await dispatch(accountApi.endpoints.sendPhoneCode.initiate({ phone: address })).unwrap()
	}

export const signInWithCode =
	({ method, address }: CodeRecipient, code: string): AppThunk<Promise<void>> =>
	async (dispatch, getState) => {
		const body = { code, ...getSignInLocale(getState()) }
		const request =
			method === 'email'
				? dispatch(sessionApi.endpoints.verifyEmailCode.initiate({ ...body, email: address }))
				: dispatch(accountApi.endpoints.verifyPhoneCode.initiate({ ...body, phone: address }))
		await dispatch(completeSignIn(await request.unwrap()))
	}

export const signInWithApple =
	(): AppThunk<Promise<void>> =>
	async (dispatch, getState, { appleSignIn }) => {
		const credential = await appleSignIn.requestCredential()
		if (!credential) return
		const body = { ...credential, ...getSignInLocale(getState()) }
		const result = await dispatch(accountApi.endpoints.verifyAppleCredential.initiate(body)).unwrap()
		await dispatch(completeSignIn(result))
	}

export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
	await dispatch(accountApi.endpoints.deleteMe.initiate()).unwrap()
	await dispatch(clearSession('accountDeleted'))
	dispatch(toastShown({ message: i18n.t('account:accountDeleted') }))
}
