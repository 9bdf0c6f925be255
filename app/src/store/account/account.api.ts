import type { AppleSignIn, CodeSent, PhoneSignIn, SignInMethods, SignInResult } from '@sahra/contract'
import { baseApi } from '@store'

export const accountApi = baseApi.injectEndpoints({
	endpoints: build => ({
		getSignInMethods: build.query<SignInMethods, void>({ query: () => ({ url: '/auth/methods' }) }),
		sendPhoneCode: build.mutation<CodeSent, Omit<PhoneSignIn, 'code'>>({
			query: body => ({ method: 'POST', url: '/auth/phone', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		verifyPhoneCode: build.mutation<SignInResult, PhoneSignIn>({
			query: body => ({ method: 'POST', url: '/auth/phone', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		verifyAppleCredential: build.mutation<SignInResult, AppleSignIn>({
			query: body => ({ method: 'POST', url: '/auth/apple', body }),
			extraOptions: { hasOwnErrorDisplay: true }
		}),
		deleteMe: build.mutation<void, void>({
			query: () => ({ method: 'DELETE', url: '/me' }),
			extraOptions: { hasOwnErrorDisplay: true }
		})
	})
})

export const { useGetSignInMethodsQuery } = accountApi
