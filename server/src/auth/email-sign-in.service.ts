import { Inject, Injectable } from '@nestjs/common'
import type { CodeSent, EmailSignIn, Language, SignInResult } from '@sahra/contract'
import { isGatewayAddress } from '../accounts/sms-gateway.ts'
import { createValidationError } from '../http/validation.pipe.ts'
import { type Settings, SETTINGS } from '../settings/settings.ts'
import { UsersService } from '../users/users.service.ts'
import { SessionsService } from './sessions.service.ts'
import { SignInCodesService } from './sign-in-codes.service.ts'

@Injectable()
export class EmailSignInService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly codes: SignInCodesService,
		private readonly sessions: SessionsService,
		private readonly users: UsersService
	) {}

	async signIn(
		{ email, code, ...locale }: EmailSignIn,
		requestLanguage: Language,
		ipAddress: string
	): Promise<CodeSent | SignInResult> {
		// Mail to the SMS gateway would text any number, and would share its code with phone sign-in.
		if (isGatewayAddress(this.settings.SMS_GATEWAY_ADDRESS, email)) {
			throw createValidationError({ ar: 'لا يمكن الدخول بهذا البريد.', en: 'This address cannot be used to sign in.' })
		}
		if (code === undefined) return this.codes.sendCode(email, locale.language ?? requestLanguage, ipAddress)
		await this.codes.consumeCode(email, code, ipAddress)
		return this.sessions.createSession(await this.users.findOrCreateAccount({ email }), locale)
	}
}
