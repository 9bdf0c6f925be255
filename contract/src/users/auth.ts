import { z } from 'zod'
import { countrySchema, languageSchema } from '../common/index.ts'
import { normalizeDigits } from '../text/index.ts'
import { userSchema } from './user.ts'

export const SIGN_IN_CODE_LENGTH = 6

/** Text copied out of a right-to-left message carries invisible bidi controls. */
const normalizeInput = (text: string): string =>
	normalizeDigits(text)
		.replace(/\p{Cf}/gu, '')
		.trim()

export const emailSchema = z.string().max(254).overwrite(normalizeInput).toLowerCase().pipe(z.email())
export const signInCodeSchema = z
	.string()
	.overwrite(normalizeInput)
	.regex(/^\d{6}$/)

/** The onboarding choices that every sign-in method stores on the account. */
export const signInLocaleSchema = z.object({ language: languageSchema.optional(), country: countrySchema.optional() })
export type SignInLocale = z.infer<typeof signInLocaleSchema>

export const emailSignInSchema = signInLocaleSchema.extend({ email: emailSchema, code: signInCodeSchema.optional() })
export type EmailSignIn = z.infer<typeof emailSignInSchema>

export const codeSentSchema = z.object({ expiresInSeconds: z.number() })
export type CodeSent = z.infer<typeof codeSentSchema>

export const tokenPairSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() })
export type TokenPair = z.infer<typeof tokenPairSchema>

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema, isNewUser: z.boolean() })
export type SignInResult = z.infer<typeof signInResultSchema>

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) })
export type RefreshRequest = z.infer<typeof refreshRequestSchema>
