import { applyDecorators, UploadedFile, UseInterceptors } from '@nestjs/common'
import { FileInterceptor, type UploadedMultipartFile } from '@nestjs/platform-fastify/multipart'
import { ApiBody, ApiConsumes } from '@nestjs/swagger'
import { z } from 'zod'
import { createValidationError, parseInput } from '../http/validation.pipe.ts'

const fileNameSchema = z.string().max(300)

export interface FileUpload {
	name: string
	content: Buffer
}

/** Accepts a multipart body with one file of at most `maxBytes` in the field `file`. */
export const AcceptFile = (maxBytes: number): MethodDecorator =>
	applyDecorators(
		UseInterceptors(
			FileInterceptor('file', { defParamCharset: 'utf8', limits: { fileSize: maxBytes, files: 1, fields: 0 } })
		),
		ApiConsumes('multipart/form-data'),
		ApiBody({
			schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } }
		})
	)

const mapFileUpload = (file: UploadedMultipartFile | undefined): FileUpload => {
	if (!file?.buffer) throw createValidationError({ ar: 'file: اختر ملفًا', en: 'file: choose a file' })
	return { name: parseInput(fileNameSchema, file.originalname), content: file.buffer }
}

/** Injects the FileUpload of a route decorated with AcceptFile. */
export const RequiredFile = (): ParameterDecorator => UploadedFile({ transform: mapFileUpload })
