import type { CodeSent, EmailSignIn, SignInResult, User, UserUpdate } from '@sahra/contract'
import { baseApi } from '@store'

export const sessionApi = baseApi.injectEndpoints({
	endpoints: build => ({
		sendEmailCode: build.mutation<CodeSent, Omit<EmailSignIn, 'code'>>({
			query: body => ({ method: 'POST', url: '/auth/email', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		verifyEmailCode: build.mutation<SignInResult, EmailSignIn>({
			query: body => ({ method: 'POST', url: '/auth/email', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		deleteSession: build.mutation<void, void>({
			query: () => ({ method: 'POST', url: '/auth/sign-out', timeoutMs: 4000 }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		getMe: build.query<User, void>({ query: () => ({ url: '/me' }) }),
		updateMe: build.mutation<User, UserUpdate>({
			query: body => ({ method: 'PUT', url: '/me', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		})
	})
})

export const { useUpdateMeMutation } = sessionApi
