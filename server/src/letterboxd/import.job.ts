import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { RUNNING_IMPORT_STATES } from '@sahra/contract'
import { chunk } from 'es-toolkit/array'
import { In, LessThan, LessThanOrEqual, Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { JobsService } from '../jobs/jobs.service.ts'
import { addMilliseconds, Clock, HOUR_MS } from '../platform/clock.ts'
import { UserEntity } from '../users/user.entity.ts'
import { addBatchCounts, EMPTY_COUNTS } from './import-counts.ts'
import { LetterboxdImportEntity, LetterboxdImportFileEntity } from './letterboxd.entities.ts'
import type { ExportFilm, ImportProblem, ProblemReporter } from './letterboxd.types.ts'
import { FilmMatchingService } from './matching/film-matching.service.ts'
import { collectFilms } from './parsing/collect-films.ts'
import { type FilmRow, readFilmRows } from './parsing/read-film-rows.ts'

export const IMPORT_JOB_NAME = 'letterboxd-import'
const FAILED_IMPORT_JOB_NAME = 'letterboxd-import-failed'
/** The job of a killed process is retried after this timeout. A rerun repeats no write, so it needs no checkpoint. */
const JOB_TIMEOUT_SECONDS = 45
const RETRY_LIMIT = 5
const FILM_BATCH_SIZE = 1000
const MAX_LISTED_PROBLEM_COUNT = 20
/** The part of `progress` that parsing accounts for. */
const PARSING_PROGRESS = 0.4

interface ImportPayload {
	importId: string
}

type ImportUpdate = Partial<LetterboxdImportEntity> & Pick<LetterboxdImportEntity, 'progress'>

/** Parses the stored files of an import and writes its films to the library. */
@Injectable()
export class LetterboxdImportJob {
	constructor(
		@InjectRepository(LetterboxdImportEntity) private readonly imports: Repository<LetterboxdImportEntity>,
		@InjectRepository(LetterboxdImportFileEntity) private readonly files: Repository<LetterboxdImportFileEntity>,
		@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
		private readonly matching: FilmMatchingService,
		private readonly catalogue: CatalogueStore,
		private readonly jobs: JobsService,
		private readonly clock: Clock
	) {
		jobs.registerJob<ImportPayload>({
			name: FAILED_IMPORT_JOB_NAME,
			handler: ({ importId }) => this.endImport(importId, 'failed')
		})
		jobs.registerJob<ImportPayload>({
			name: IMPORT_JOB_NAME,
			queueOptions: {
				expireInSeconds: JOB_TIMEOUT_SECONDS,
				retryLimit: RETRY_LIMIT,
				deadLetter: FAILED_IMPORT_JOB_NAME
			},
			handler: ({ importId }) => this.runImport(importId)
		})
		jobs.registerCleanup(() => this.failAbandonedImports())
	}

	enqueueImport(importId: string): Promise<void> {
		return this.jobs.enqueueJob(IMPORT_JOB_NAME, { importId })
	}

	private async runImport(importId: string): Promise<void> {
		const record = await this.imports.findOneBy({ id: importId, state: In(RUNNING_IMPORT_STATES) })
		if (!record) return
		const problems: ImportProblem[] = []
		let problemCount = 0
		const films = await this.readFilms(record, problem => {
			if (++problemCount <= MAX_LISTED_PROBLEM_COUNT) problems.push(problem)
		})
		await this.saveProgress(importId, { state: 'matching', progress: PARSING_PROGRESS, problems, problemCount })
		await this.writeFilms(record, films)
		await this.endImport(importId, films.length === 0 && problemCount > 0 ? 'failed' : 'done')
	}

	private async readFilms(record: LetterboxdImportEntity, reportProblem: ProblemReporter): Promise<ExportFilm[]> {
		const fileIds = await this.files.find({
			select: { id: true },
			where: { importId: record.id },
			order: { id: 'ASC' }
		})
		let rows: FilmRow[] = []
		for (const [index, { id }] of fileIds.entries()) {
			rows = rows.concat(await readFilmRows(await this.files.findOneByOrFail({ id }), reportProblem))
			await this.saveProgress(record.id, { progress: PARSING_PROGRESS * ((index + 1) / fileIds.length) })
		}
		const user = await this.users.findOneByOrFail({ id: record.userId })
		return collectFilms(rows, {
			favouriteUris: record.favouriteUris,
			importedAt: record.createdAt,
			accountCreatedAt: user.createdAt,
			reportProblem
		})
	}

	private async writeFilms({ id, userId }: LetterboxdImportEntity, films: ExportFilm[]): Promise<void> {
		await this.catalogue.applyChanges()
		const batches = chunk(films, FILM_BATCH_SIZE)
		let counts = EMPTY_COUNTS
		for (const [index, batch] of batches.entries()) {
			const matchedFilms = await this.matching.importFilms(userId, batch)
			counts = addBatchCounts(counts, matchedFilms, batch.length - matchedFilms.length)
			const progress = PARSING_PROGRESS + (1 - PARSING_PROGRESS) * ((index + 1) / batches.length)
			await this.saveProgress(id, { progress, counts })
		}
	}

	/** A rerun updates nothing until it passes the progress of the interrupted run. */
	private async saveProgress(id: string, update: ImportUpdate): Promise<void> {
		await this.imports.update(
			{ id, state: In(RUNNING_IMPORT_STATES), progress: LessThanOrEqual(update.progress) },
			update
		)
	}

	private async endImport(id: string, state: 'done' | 'failed'): Promise<void> {
		await this.imports.manager.transaction(async manager => {
			await manager.update(LetterboxdImportEntity, { id, state: In(RUNNING_IMPORT_STATES) }, { state, progress: 1 })
			await manager.delete(LetterboxdImportFileEntity, { importId: id })
		})
	}

	/** An import has no job when its process died between storing the files and enqueueing. */
	private async failAbandonedImports(): Promise<void> {
		const createdAt = LessThan(addMilliseconds(this.clock.now(), -HOUR_MS))
		const records = await this.imports.findBy({ state: In(RUNNING_IMPORT_STATES), createdAt })
		for (const { id } of records) await this.endImport(id, 'failed')
	}
}
