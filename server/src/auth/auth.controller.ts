import { Body, Controller, Ip, Post } from '@nestjs/common'
import {
	type CodeSent,
	codeSentSchema,
	type EmailSignIn,
	emailSignInSchema,
	type Language,
	type RefreshRequest,
	refreshRequestSchema,
	type SignInResult,
	signInResultSchema,
	type TokenPair,
	tokenPairSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser, RequestLanguage } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { EmailSignInService } from './email-sign-in.service.ts'
import { SessionsService } from './sessions.service.ts'

@Controller('auth')
export class AuthController {
	constructor(
		private readonly emailSignIn: EmailSignInService,
		private readonly sessions: SessionsService
	) {}

	@Post('email')
	@Endpoint({
		access: 'public',
		summary: 'Without a code, mail one. With the code, sign in',
		response: codeSentSchema.or(signInResultSchema)
	})
	signInWithEmail(
		@Body({ schema: emailSignInSchema }) body: EmailSignIn,
		@RequestLanguage() language: Language,
		@Ip() ipAddress: string
	): Promise<CodeSent | SignInResult> {
		return this.emailSignIn.signIn(body, language, ipAddress)
	}

	@Post('refresh')
	@Endpoint({ access: 'public', summary: 'Exchange a refresh token for a new token pair', response: tokenPairSchema })
	rotateTokens(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<TokenPair> {
		return this.sessions.rotateTokens(body.refreshToken)
	}

	@Post('sign-out')
	@Endpoint({ access: 'user', summary: 'End this session' })
	signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
		return this.sessions.deleteSession(user.sessionId)
	}
}
