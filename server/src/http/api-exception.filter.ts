import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common'
import type { ErrorBody } from '@sahra/contract'
import type { FastifyReply } from 'fastify'
import { FOREIGN_KEY_VIOLATION, getErrorCode, isConnectionError } from '../database/database-errors.ts'
import {
	ApiError,
	BAD_REQUEST,
	type ErrorDefinition,
	INTERNAL_ERROR,
	NOT_FOUND,
	PAYLOAD_TOO_LARGE,
	UNAVAILABLE
} from './api-error.ts'
import { type ApiRequest, getRequestLanguage } from './api-request.ts'

/** Returns the HTTP status that Nest or Fastify assigned to `error`, or 500. */
const getFrameworkStatus = (error: unknown): number => {
	if (error instanceof HttpException) return error.getStatus()
	return getErrorCode(error).startsWith('FST_') ? (error as { statusCode: number }).statusCode : 500
}

const classifyError = (error: unknown): ErrorDefinition => {
	if (error instanceof ApiError) return error.definition
	if (isConnectionError(error)) return UNAVAILABLE
	// The request references a row that does not exist or was deleted concurrently.
	if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) return NOT_FOUND
	const status = getFrameworkStatus(error)
	if (status === NOT_FOUND.status) return NOT_FOUND
	if (status === PAYLOAD_TOO_LARGE.status) return PAYLOAD_TOO_LARGE
	return status < 500 ? { ...BAD_REQUEST, status } : INTERNAL_ERROR
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
	private readonly logger = new Logger(ApiExceptionFilter.name)

	catch(error: unknown, host: ArgumentsHost): void {
		const http = host.switchToHttp()
		this.sendError(error, http.getRequest(), http.getResponse())
	}

	sendError(error: unknown, request: ApiRequest, reply: FastifyReply): void {
		// A client that disconnects mid-body raises ECONNRESET, which classifyError would take for a database outage.
		const { status, code, message } = error === request.raw.errored ? BAD_REQUEST : classifyError(error)
		if (status >= 500) this.logger.error(error)
		const body: ErrorBody = { code, message: message[getRequestLanguage(request)] }
		void reply.status(status).type('application/json').send(body)
	}
}
