import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { hasTier, type User } from '@sahra/contract'
import {
	ApiError,
	EDITOR_REQUIRED,
	type ErrorDefinition,
	EXPERT_REQUIRED,
	PRO_REQUIRED,
	UNAUTHORIZED,
	VERIFIED_EXPERT_REQUIRED
} from '../http/api-error.ts'
import { getApiRequest } from '../http/api-request.ts'
import { ACCESS_LEVEL_KEY, type AccessLevel } from '../http/endpoint.decorator.ts'
import { SessionsService } from './sessions.service.ts'

const BEARER_PATTERN = /^Bearer (\S+)$/i

const getAccessError = (user: User, access: Exclude<AccessLevel, 'public'>): ErrorDefinition | null => {
	switch (access) {
		case 'user':
			return null
		case 'pro':
			return hasTier(user.tier, 'pro') ? null : PRO_REQUIRED
		case 'expert':
			return hasTier(user.tier, 'expert') ? null : EXPERT_REQUIRED
		case 'verifiedExpert':
			return getAccessError(user, 'expert') ?? (user.expertVerified ? null : VERIFIED_EXPERT_REQUIRED)
		case 'editor':
			return user.isEditor ? null : EDITOR_REQUIRED
	}
}

@Injectable()
export class AccessGuard implements CanActivate {
	constructor(
		private readonly reflector: Reflector,
		private readonly sessions: SessionsService
	) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		const access = this.reflector.get<AccessLevel | undefined>(ACCESS_LEVEL_KEY, context.getHandler())
		if (!access) throw new Error(`${context.getClass().name}.${context.getHandler().name} has no @Endpoint decorator`)
		if (access === 'public') return true

		const request = getApiRequest(context)
		const sessionToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1]
		if (!sessionToken) throw new ApiError(UNAUTHORIZED)
		request.user = await this.sessions.authenticateToken(sessionToken)

		const accessError = getAccessError(request.user, access)
		if (accessError) throw new ApiError(accessError)
		return true
	}
}
