import { createParamDecorator, type ExecutionContext } from '@nestjs/common'
import type { Language, User } from '@sahra/contract'
import type { FastifyRequest } from 'fastify'

/** The signed-in user as of this request. `tier` is already 'free' when the subscription has expired. */
export interface AuthenticatedUser extends User {
	sessionId: string
	followedCriticIds: string[]
	/** Increases with every change to the user's library entries. */
	libraryVersion: string
}

export interface ApiRequest extends FastifyRequest {
	user?: AuthenticatedUser
}

/** The app and the console send their interface language as a bare code, which takes precedence over the account's. */
export const getRequestLanguage = ({ headers, user }: ApiRequest): Language => {
	const acceptLanguage = headers['accept-language']
	if (acceptLanguage === 'ar' || acceptLanguage === 'en') return acceptLanguage
	return user?.language ?? (acceptLanguage?.startsWith('en') ? 'en' : 'ar')
}

export const getApiRequest = (context: ExecutionContext): ApiRequest => context.switchToHttp().getRequest<ApiRequest>()

export const CurrentUser = createParamDecorator((_data, context) => getApiRequest(context).user)
export const RequestLanguage = createParamDecorator((_data, context) => getRequestLanguage(getApiRequest(context)))
