import { z } from 'zod'
import { signInCodeSchema, signInLocaleSchema } from '../users/index.ts'
import { createPhoneSchema } from './phone.ts'

/** The methods that depend on the server's settings. E-mail sign-in is always available. */
export const signInMethodsSchema = z.object({ apple: z.boolean(), phone: z.boolean() })
export type SignInMethods = z.infer<typeof signInMethodsSchema>

export const phoneSignInSchema = signInLocaleSchema.extend({
	phone: createPhoneSchema(),
	code: signInCodeSchema.optional()
})
export type PhoneSignIn = z.infer<typeof phoneSignInSchema>

const appleCredentialSchema = z.object({
	identityToken: z.string().min(1).max(5000),
	authorizationCode: z.string().min(1).max(500),
	/** The random value whose SHA-256 hash is the identity token's `nonce` claim. */
	nonce: z.string().min(16).max(200)
})
export type AppleCredential = z.infer<typeof appleCredentialSchema>

export const appleSignInSchema = signInLocaleSchema.extend(appleCredentialSchema.shape)
export type AppleSignIn = z.infer<typeof appleSignInSchema>
