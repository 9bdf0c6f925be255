import { applyDecorators, HttpCode, SetMetadata } from '@nestjs/common'
import { ApiBearerAuth, ApiExtension, ApiOperation, ApiResponse } from '@nestjs/swagger'
import { errorBodySchema } from '@sahra/contract'
import type { z } from 'zod'

export type AccessLevel = 'public' | 'user' | 'pro' | 'expert' | 'verifiedExpert' | 'editor'

export const ACCESS_LEVEL_KEY = 'sahra:access-level'

interface EndpointOptions {
	access: AccessLevel
	summary: string
	/** The schema of the 200 response. Without it the route responds 204. */
	response?: z.ZodType
}

/** Declares a route's access level and its OpenAPI description. AccessGuard rejects routes that lack it. */
export const Endpoint = ({ access, summary, response }: EndpointOptions): MethodDecorator => {
	const status = response ? 200 : 204
	return applyDecorators(
		SetMetadata(ACCESS_LEVEL_KEY, access),
		HttpCode(status),
		ApiOperation({ summary }),
		ApiExtension('x-access', access),
		ApiResponse({ status, standardSchema: response }),
		ApiResponse({ status: 'default', description: 'Error', standardSchema: errorBodySchema }),
		...(access === 'public' ? [] : [ApiBearerAuth()])
	)
}
