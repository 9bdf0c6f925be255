import type { EmailSignIn, SignInResult, User } from '@sahra/contract'
import { noop } from 'es-toolkit/function'
import { type AuthProvider, HttpError } from 'react-admin'
import { isUnauthorized, sendRequest, sendWithTokens } from './httpClient'
import { clearTokens, readTokens, writeTokens } from './tokenStorage'

const SIGN_IN_REQUEST = { method: 'POST', url: '/auth/email' }
const SIGN_OUT_REQUEST = { method: 'POST', baseURL: '/', url: '/auth/sign-out' }

export const requestSignInCode = (email: string): Promise<unknown> =>
	sendWithTokens({ ...SIGN_IN_REQUEST, data: { email } }, null)

export const authProvider: AuthProvider = {
	login: async (data: EmailSignIn) => {
		const result = await sendWithTokens<SignInResult>({ ...SIGN_IN_REQUEST, data }, null)
		if (!result.user.isEditor) {
			await sendWithTokens(SIGN_OUT_REQUEST, result)
			throw new HttpError('signIn.notEditor', 403)
		}
		writeTokens(result)
	},
	logout: async () => {
		// The tokens are cleared even when the server is unreachable or has already ended the session.
		if (readTokens()) await sendRequest(SIGN_OUT_REQUEST).catch(noop)
		clearTokens()
	},
	checkAuth: () => (readTokens() ? Promise.resolve() : Promise.reject(new Error('ra.auth.auth_check_error'))),
	checkError: (error: HttpError) =>
		isUnauthorized(error) || error.status === 403 ? Promise.reject(error) : Promise.resolve(),
	getIdentity: async () => {
		const user = await sendRequest<User>({ baseURL: '/', url: '/me' })
		return { id: user.id, fullName: user.email ?? user.displayName }
	}
}
