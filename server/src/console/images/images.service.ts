import { hash } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { ImageKind, UploadedImage } from '@sahra/contract'
import { Repository } from 'typeorm'
import { ApiError, NOT_FOUND } from '../../http/api-error.ts'
import { JobsService } from '../../jobs/jobs.service.ts'
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.ts'
import { type Settings, SETTINGS } from '../../settings/settings.ts'
import { ImageEntity } from './image.entity.ts'
import { resizeImage } from './resize-image.ts'

/** An upload is unreferenced until the editor saves the form. */
export const UNREFERENCED_IMAGE_TTL_MS = 7 * DAY_MS

/** Compares the id at the end of each URL, so that a change of PUBLIC_URL deletes nothing. */
const DELETE_UNREFERENCED_QUERY = `
	DELETE FROM images WHERE uploaded_at < $1
		AND NOT EXISTS (SELECT FROM titles WHERE right(poster_url, 64) = images.id)
		AND NOT EXISTS (SELECT FROM critics WHERE right(avatar_url, 64) = images.id)`

@Injectable()
export class ImagesService {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		@InjectRepository(ImageEntity) private readonly images: Repository<ImageEntity>,
		private readonly clock: Clock,
		jobs: JobsService
	) {
		jobs.registerCleanup(() =>
			images.query(DELETE_UNREFERENCED_QUERY, [addMilliseconds(clock.now(), -UNREFERENCED_IMAGE_TTL_MS)])
		)
	}

	async saveImage(kind: ImageKind, upload: Buffer): Promise<UploadedImage> {
		const content = await resizeImage(upload, kind)
		const id = hash('sha256', content)
		await this.images.upsert({ id, content, uploadedAt: this.clock.now() }, ['id'])
		return { url: `${this.settings.PUBLIC_URL}/images/${id}` }
	}

	async getContent(id: string): Promise<Buffer> {
		const image = await this.images.findOneBy({ id })
		if (!image) throw new ApiError(NOT_FOUND)
		return image.content
	}
}
