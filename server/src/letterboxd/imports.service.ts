import { Injectable } from '@nestjs/common'
import type { UploadedMultipartFile } from '@nestjs/platform-fastify/multipart'
import { InjectRepository } from '@nestjs/typeorm'
import type { ImportJob, ImportOverview, Language, PageQuery } from '@sahra/contract'
import { Repository } from 'typeorm'
import { ApiError, NOT_FOUND } from '../http/api-error.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { Clock, HOUR_MS } from '../platform/clock.ts'
import { type RateLimit, RateLimiter } from '../platform/rate-limiter.ts'
import { EMPTY_COUNTS } from './import-counts.ts'
import { LetterboxdImportJob } from './import.job.ts'
import { LetterboxdImportEntity, LetterboxdImportFileEntity } from './letterboxd.entities.ts'
import { FilmMatchingService } from './matching/film-matching.service.ts'
import { type UnpackedExport, unpackUpload } from './upload/unpack-upload.ts'

export const IMPORT_RATE_LIMIT: RateLimit = { name: 'letterboxd-import', maxCount: 60, windowMs: HOUR_MS }

const mapImportJob = (record: LetterboxdImportEntity, language: Language): ImportJob => ({
	id: record.id,
	userId: record.userId,
	state: record.state,
	progress: record.progress,
	counts: record.counts,
	problemCount: record.problemCount,
	problems: record.problems.map(problem => ({ ...problem, message: problem.message[language] })),
	createdAt: record.createdAt.toISOString()
})

@Injectable()
export class LetterboxdImportsService {
	constructor(
		@InjectRepository(LetterboxdImportEntity) private readonly imports: Repository<LetterboxdImportEntity>,
		private readonly importJob: LetterboxdImportJob,
		private readonly matching: FilmMatchingService,
		private readonly rateLimiter: RateLimiter,
		private readonly clock: Clock
	) {}

	async startImport(user: AuthenticatedUser, uploads: UploadedMultipartFile[] = []): Promise<ImportJob> {
		await this.rateLimiter.countEvent(IMPORT_RATE_LIMIT, user.id)
		const unpackedExport = await unpackUpload(
			uploads.map(({ originalname, buffer }) => ({ fileName: originalname, content: buffer as Buffer }))
		)
		const record = await this.storeImport(user.id, unpackedExport)
		await this.importJob.enqueueImport(record.id)
		return mapImportJob(record, user.language)
	}

	async getImport(user: AuthenticatedUser, importId: string): Promise<ImportJob> {
		const record = await this.imports.findOneBy({ id: importId, userId: user.id })
		if (!record) throw new ApiError(NOT_FOUND)
		return mapImportJob(record, user.language)
	}

	async getOverview(user: AuthenticatedUser, query: PageQuery): Promise<ImportOverview> {
		// The job is read first, so that the items of a job that is reported as done are complete.
		const record = await this.imports.findOne({ where: { userId: user.id }, order: { createdAt: 'DESC' } })
		const [page, unmatchedCount] = await Promise.all([
			this.matching.listUnmatchedItems(user.id, query),
			this.matching.countUnmatchedItems(user.id)
		])
		return { ...page, unmatchedCount, latestJob: record && mapImportJob(record, user.language) }
	}

	private storeImport(userId: string, { files, favouriteUris }: UnpackedExport): Promise<LetterboxdImportEntity> {
		return this.imports.manager.transaction(async manager => {
			const record = await manager.save(
				this.imports.create({
					userId,
					state: 'parsing',
					favouriteUris,
					progress: 0,
					counts: EMPTY_COUNTS,
					problemCount: 0,
					problems: [],
					createdAt: this.clock.now()
				})
			)
			for (const file of files) await manager.insert(LetterboxdImportFileEntity, { ...file, importId: record.id })
			return record
		})
	}
}
