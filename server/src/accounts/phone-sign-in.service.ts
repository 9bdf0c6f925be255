import { Inject, Injectable } from '@nestjs/common'
import type { CodeSent, Language, PhoneSignIn, SignInResult } from '@sahra/contract'
import { SessionsService } from '../auth/sessions.service.ts'
import { SignInCodesService } from '../auth/sign-in-codes.service.ts'
import { ApiError } from '../http/api-error.ts'
import { HOUR_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { UsersService } from '../users/users.service.ts'
import { SIGN_IN_METHOD_UNAVAILABLE } from './account-errors.ts'
import { formatGatewayAddress } from './sms-gateway.ts'

/** Lower than the limit on e-mailed codes, because the operator pays for each text message. */
const TEXTS_PER_IP: RateLimit = { name: 'ip-sms-sends', maxCount: 200, windowMs: HOUR_MS }

@Injectable()
export class PhoneSignInService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly codes: SignInCodesService,
		private readonly sessions: SessionsService,
		private readonly users: UsersService,
		private readonly rateLimiter: RateLimiter
	) {}

	isConfigured(): boolean {
		return this.settings.SMS_GATEWAY_ADDRESS !== undefined
	}

	async signIn(
		{ phone, code, ...locale }: PhoneSignIn,
		requestLanguage: Language,
		ipAddress: string
	): Promise<CodeSent | SignInResult> {
		if (!this.settings.SMS_GATEWAY_ADDRESS) throw new ApiError(SIGN_IN_METHOD_UNAVAILABLE)
		const address = formatGatewayAddress(this.settings.SMS_GATEWAY_ADDRESS, phone)
		if (code === undefined) {
			await this.rateLimiter.countEvent(TEXTS_PER_IP, ipAddress)
			return this.codes.sendCode(address, locale.language ?? requestLanguage, ipAddress)
		}
		await this.codes.consumeCode(address, code, ipAddress)
		return this.sessions.createSession(await this.users.findOrCreateAccount({ phone }), locale)
	}
}
