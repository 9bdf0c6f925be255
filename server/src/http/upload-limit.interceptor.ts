import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common'
import { finalize, type Observable } from 'rxjs'
import { ApiError, type ErrorDefinition } from './api-error.ts'
import { getApiRequest } from './api-request.ts'

/** No route buffers a larger body. */
const MAX_UPLOAD_BYTES = 32 * 1024 * 1024
const MAX_RESERVED_BYTES = 3 * MAX_UPLOAD_BYTES

const TOO_MANY_UPLOADS: ErrorDefinition = {
	status: 429,
	code: 'too_many_uploads',
	message: { ar: 'نستقبل ملفات كثيرة الآن. حاول بعد دقيقة.', en: 'We are receiving many files. Try again in a minute.' }
}

/** Bounds the total size of the uploads that one process holds in memory. Only signed-in users can upload files. */
export class UploadLimitInterceptor implements NestInterceptor {
	private reservedBytes = 0

	intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
		const { headers, user } = getApiRequest(context)
		if (!user || !headers['content-type']?.toLowerCase().startsWith('multipart/')) return next.handle()

		const byteCount = Math.min(Number(headers['content-length'] ?? Infinity), MAX_UPLOAD_BYTES)
		if (this.reservedBytes + byteCount > MAX_RESERVED_BYTES) throw new ApiError(TOO_MANY_UPLOADS)
		this.reservedBytes += byteCount
		return next.handle().pipe(finalize(() => (this.reservedBytes -= byteCount)))
	}
}
