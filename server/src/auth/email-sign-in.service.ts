import { Injectable } from '@nestjs/common'
import type { CodeSent, EmailSignIn, Language, SignInResult } from '@sahra/contract'
import { UsersService } from '../users/users.service.ts'
import { SessionsService } from './sessions.service.ts'
import { SignInCodesService } from './sign-in-codes.service.ts'

@Injectable()
export class EmailSignInService {
	constructor(
		private readonly codes: SignInCodesService,
		private readonly sessions: SessionsService,
		private readonly users: UsersService
	) {}

	async signIn(
		{ email, code, ...locale }: EmailSignIn,
		requestLanguage: Language,
		ipAddress: string
	): Promise<CodeSent | SignInResult> {
		if (code === undefined) return this.codes.sendCode(email, locale.language ?? requestLanguage, ipAddress)
		await this.codes.consumeCode(email, code, ipAddress)
		return this.sessions.createSession(await this.users.findOrCreateAccount({ email }), locale)
	}
}
