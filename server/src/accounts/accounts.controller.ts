import { Body, Controller, Delete, Get, Ip, Post } from '@nestjs/common'
import {
	type AppleSignIn,
	appleSignInSchema,
	type CodeSent,
	codeSentSchema,
	type Language,
	type PhoneSignIn,
	phoneSignInSchema,
	type SignInMethods,
	signInMethodsSchema,
	type SignInResult,
	signInResultSchema
} from '@sahra/contract'
import { type AuthenticatedUser, CurrentUser, RequestLanguage } from '../http/api-request.ts'
import { Endpoint } from '../http/endpoint.decorator.ts'
import { AccountDeletionService } from './account-deletion.service.ts'
import { AppleIdClient } from './apple-id.client.ts'
import { AppleSignInService } from './apple-sign-in.service.ts'
import { PhoneSignInService } from './phone-sign-in.service.ts'

@Controller()
export class AccountsController {
	constructor(
		private readonly appleId: AppleIdClient,
		private readonly appleSignIn: AppleSignInService,
		private readonly phoneSignIn: PhoneSignInService,
		private readonly deletion: AccountDeletionService
	) {}

	@Get('auth/methods')
	@Endpoint({ access: 'public', summary: 'The sign-in methods besides e-mail', response: signInMethodsSchema })
	getSignInMethods(): SignInMethods {
		return { apple: this.appleId.isConfigured(), phone: this.phoneSignIn.isConfigured() }
	}

	@Post('auth/apple')
	@Endpoint({ access: 'public', summary: 'Sign in with Apple', response: signInResultSchema })
	signInWithApple(@Body({ schema: appleSignInSchema }) body: AppleSignIn): Promise<SignInResult> {
		return this.appleSignIn.signIn(body)
	}

	@Post('auth/phone')
	@Endpoint({
		access: 'public',
		summary: 'Without a code, text one. With the code, sign in',
		response: codeSentSchema.or(signInResultSchema)
	})
	signInWithPhone(
		@Body({ schema: phoneSignInSchema }) body: PhoneSignIn,
		@RequestLanguage() language: Language,
		@Ip() ipAddress: string
	): Promise<CodeSent | SignInResult> {
		return this.phoneSignIn.signIn(body, language, ipAddress)
	}

	@Delete('me')
	@Endpoint({ access: 'user', summary: 'Delete the account and all its data' })
	deleteMe(@CurrentUser() user: AuthenticatedUser): Promise<void> {
		return this.deletion.deleteAccount(user.id)
	}
}
