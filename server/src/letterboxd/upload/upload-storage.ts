import { callbackify } from 'node:util'
import type { IncomingMultipartFile, MultipartStorageEngine } from '@nestjs/platform-fastify/multipart'
import { MAX_LETTERBOXD_UPLOAD_BYTES } from '@sahra/contract'
import { ApiError } from '../../http/api-error.ts'
import { UPLOAD_TOO_LARGE } from './upload-errors.ts'

const byteCountsByRequest = new WeakMap<object, number>()

const readFile = async (request: object, { stream }: IncomingMultipartFile): Promise<{ buffer: Buffer }> => {
	const chunks: Buffer[] = []
	for await (const chunk of stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
		const byteCount = (byteCountsByRequest.get(request) ?? 0) + chunk.length
		if (byteCount > MAX_LETTERBOXD_UPLOAD_BYTES) throw new ApiError(UPLOAD_TOO_LARGE)
		byteCountsByRequest.set(request, byteCount)
		chunks.push(chunk)
	}
	return { buffer: Buffer.concat(chunks) }
}

/** Keeps uploads in memory. Unlike the built-in engine, it limits the total size of a request's files. */
export const uploadStorage: MultipartStorageEngine = {
	_handleFile: callbackify(readFile),
	_removeFile: (_request, _file, callback) => callback(null)
}
