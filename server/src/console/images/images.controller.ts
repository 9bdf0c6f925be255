import { Controller, Get, Param, Post, Res } from '@nestjs/common'
import {
	type ImageKindParams,
	imageKindParamsSchema,
	type ImageParams,
	imageParamsSchema,
	MAX_IMAGE_BYTES,
	type UploadedImage,
	uploadedImageSchema
} from '@sahra/contract'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { Endpoint } from '../../http/endpoint.decorator.ts'
import { AcceptFile, type FileUpload, RequiredFile } from '../file-upload.ts'
import { ImagesService } from './images.service.ts'

const IMAGE_HEADERS = {
	'Content-Type': 'image/jpeg',
	'Cache-Control': 'public, max-age=31536000, immutable',
	'Access-Control-Allow-Origin': '*',
	'Cross-Origin-Resource-Policy': 'cross-origin'
}

@Controller()
export class ImagesController {
	constructor(private readonly images: ImagesService) {}

	@Post('console/api/images/:kind')
	@Endpoint({ access: 'editor', summary: 'Resize and store a poster or an avatar', response: uploadedImageSchema })
	@AcceptFile(MAX_IMAGE_BYTES)
	saveImage(
		@Param({ schema: imageKindParamsSchema }) { kind }: ImageKindParams,
		@RequiredFile() file: FileUpload
	): Promise<UploadedImage> {
		return this.images.saveImage(kind, file.content)
	}

	@Get('images/:id')
	@Endpoint({
		access: 'public',
		summary: 'An uploaded image, as JPEG',
		response: z.string().meta({ format: 'binary' })
	})
	async sendImage(
		@Param({ schema: imageParamsSchema }) { id }: ImageParams,
		@Res() reply: FastifyReply
	): Promise<void> {
		// The headers are set after the lookup, so that a 404 is never cached.
		const content = await this.images.getContent(id)
		await reply.headers(IMAGE_HEADERS).send(content)
	}
}
