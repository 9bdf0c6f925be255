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

export const getRequestLanguage = (request: ApiRequest): Language =>
	request.user?.language ?? (request.headers['accept-language']?.startsWith('en') ? 'en' : 'ar')

export const getApiRequest = (context: ExecutionContext): ApiRequest => context.switchToHttp().getRequest<ApiRequest>()

export const CurrentUser = createParamDecorator((_data, context) => getApiRequest(context).user)
export const RequestLanguage = createParamDecorator((_data, context) => getRequestLanguage(getApiRequest(context)))
