import { createPrivateKey } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose'
import { z } from 'zod'
import { ApiError } from '../http/api-error.ts'
import { addMilliseconds, Clock, MINUTE_MS } from '../platform/clock.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { type AppleSignInSettings, appleSignInSettingsSchema } from '../settings/vendor-settings.ts'
import { INVALID_APPLE_CREDENTIAL, SIGN_IN_METHOD_UNAVAILABLE } from './account-errors.ts'

const APPLE_ISSUER = 'https://appleid.apple.com'
const REQUEST_TIMEOUT_MS = 8000
const CLIENT_SECRET_TTL_MS = 5 * MINUTE_MS

/** The errors that a token causes. The other errors of `jwtVerify` come from fetching the key set. */
const INVALID_TOKEN_ERRORS = [
	errors.JOSEAlgNotAllowed,
	errors.JOSENotSupported,
	errors.JWKSMultipleMatchingKeys,
	errors.JWKSNoMatchingKey,
	errors.JWSInvalid,
	errors.JWSSignatureVerificationFailed,
	errors.JWTClaimValidationFailed,
	errors.JWTExpired,
	errors.JWTInvalid
]

const identityClaimsSchema = z.object({
	sub: z.string(),
	exp: z.number(),
	nonce: z.string(),
	email: z.string().optional(),
	// Apple sends this claim as a boolean or as a string.
	email_verified: z.boolean().or(z.stringbool()).optional()
})
export type IdentityClaims = z.infer<typeof identityClaimsSchema>

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() })

/** Apple's REST API for Sign in with Apple. A rejection other than an ApiError is an outage or a wrong setting. */
@Injectable()
export class AppleIdClient {
	private readonly appleSettings: AppleSignInSettings | undefined
	private readonly keySet: JWTVerifyGetKey

	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly clock: Clock
	) {
		this.appleSettings = appleSignInSettingsSchema.safeParse(settings).data
		this.keySet = createRemoteJWKSet(new URL('/auth/keys', settings.APPLE_ID_URL))
	}

	isConfigured(): boolean {
		return this.appleSettings !== undefined
	}

	/** Verifies the signature, issuer, audience and expiry of `identityToken`. */
	async verifyIdentityToken(identityToken: string): Promise<IdentityClaims> {
		const { payload } = await jwtVerify(identityToken, this.keySet, {
			algorithms: ['RS256'],
			issuer: APPLE_ISSUER,
			audience: this.getAppleSettings().APPLE_SIGN_IN_BUNDLE_ID,
			requiredClaims: ['sub', 'exp', 'nonce'],
			currentDate: this.clock.now()
		}).catch((error: unknown) => {
			throw INVALID_TOKEN_ERRORS.some(type => error instanceof type) ? new ApiError(INVALID_APPLE_CREDENTIAL) : error
		})
		return identityClaimsSchema.parse(payload)
	}

	/** Returns the refresh token for `code`, which must have been issued to `subject`. */
	async exchangeCode(code: string, subject: string): Promise<string> {
		const response = await this.postForm('/auth/token', { grant_type: 'authorization_code', code })
		const tokens = tokenResponseSchema.parse(await response.json())
		if (decodeJwt(tokens.id_token).sub !== subject) throw new ApiError(INVALID_APPLE_CREDENTIAL)
		return tokens.refresh_token
	}

	async revokeToken(refreshToken: string): Promise<void> {
		await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' })
	}

	private async postForm(path: string, fields: Record<string, string>): Promise<Response> {
		const credentials = {
			client_id: this.getAppleSettings().APPLE_SIGN_IN_BUNDLE_ID,
			client_secret: await this.createClientSecret()
		}
		const response = await fetch(new URL(path, this.settings.APPLE_ID_URL), {
			method: 'POST',
			body: new URLSearchParams({ ...credentials, ...fields }),
			signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
		})
		if (response.ok) return response
		const { error } = (await response.json().catch(() => ({}))) as { error?: string }
		if (error === 'invalid_grant') throw new ApiError(INVALID_APPLE_CREDENTIAL)
		throw new Error(`POST ${path} failed with HTTP status ${response.status}, error ${error}`)
	}

	private createClientSecret(): Promise<string> {
		const appleSettings = this.getAppleSettings()
		const now = this.clock.now()
		return new SignJWT()
			.setProtectedHeader({ alg: 'ES256', kid: appleSettings.APPLE_SIGN_IN_KEY_ID })
			.setIssuer(appleSettings.APPLE_SIGN_IN_TEAM_ID)
			.setSubject(appleSettings.APPLE_SIGN_IN_BUNDLE_ID)
			.setAudience(APPLE_ISSUER)
			.setIssuedAt(now)
			.setExpirationTime(addMilliseconds(now, CLIENT_SECRET_TTL_MS))
			.sign(createPrivateKey(appleSettings.APPLE_SIGN_IN_PRIVATE_KEY))
	}

	private getAppleSettings(): AppleSignInSettings {
		if (!this.appleSettings) throw new ApiError(SIGN_IN_METHOD_UNAVAILABLE)
		return this.appleSettings
	}
}
