import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { groupBy } from 'es-toolkit/array'
import { isEqual } from 'es-toolkit/predicate'
import { Any, MoreThan, Repository } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import type { TitleChange } from '../../catalogue/catalogue.types.ts'
import { JobsService } from '../../jobs/jobs.service.ts'
import { listTitleNames } from '../../search/title-names.ts'
import { UnmatchedItemEntity } from '../letterboxd.entities.ts'
import { FilmMatchingService } from './film-matching.service.ts'
import { TitleMatcher } from './title-matcher.ts'

const JOB_NAME = 'letterboxd-rematch'
const BATCH_SIZE = 1000

const DISTINCT_FILMS_QUERY = `
	SELECT DISTINCT folded_name AS "foldedName", year FROM letterboxd_unmatched_items
	WHERE (folded_name, year) > ($1, $2) AND year IS NOT NULL
	ORDER BY folded_name, year LIMIT ${BATCH_SIZE}`

interface DistinctFilm {
	foldedName: string
	year: number
}

const affectsMatching = ({ previous, current }: TitleChange): boolean =>
	previous?.isRemoved !== current.isRemoved ||
	previous.year !== current.year ||
	!isEqual(listTitleNames(previous), listTitleNames(current))

/** Imports the unmatched items that a change to the catalogue has made matchable. */
@Injectable()
export class RematchJob implements OnApplicationBootstrap, OnModuleDestroy {
	private readonly logger = new Logger(RematchJob.name)
	private isListening = false

	constructor(
		@InjectRepository(UnmatchedItemEntity) private readonly items: Repository<UnmatchedItemEntity>,
		private readonly catalogue: CatalogueStore,
		private readonly matcher: TitleMatcher,
		private readonly matching: FilmMatchingService,
		jobs: JobsService
	) {
		jobs.registerJob({
			name: JOB_NAME,
			// The schedule covers titles that were added while no server was running.
			cron: '*/15 * * * *',
			// The 'short' policy keeps at most one job waiting, however many processes report the same change.
			queueOptions: { policy: 'short' },
			handler: () => this.rematchItems()
		})
		catalogue.addListener(changes => {
			if (!this.isListening || !changes.some(affectsMatching)) return
			jobs.enqueueJob(JOB_NAME).catch((error: Error) => this.logger.warn(`Enqueueing failed: ${error.message}`))
		})
	}

	/** Runs after the initial load of the catalogue, which is not a change. */
	onApplicationBootstrap(): void {
		this.isListening = true
	}

	onModuleDestroy(): void {
		this.isListening = false
	}

	private async rematchItems(): Promise<void> {
		await this.catalogue.applyChanges()
		let lastFilm: DistinctFilm | undefined = { foldedName: '', year: 0 }
		while (lastFilm) {
			const films: DistinctFilm[] = await this.items.query(DISTINCT_FILMS_QUERY, [lastFilm.foldedName, lastFilm.year])
			const matchableFilms = films.filter(film => this.matcher.findTitle({ ...film, namesakeYears: [] }))
			if (matchableFilms.length > 0) await this.importItems(matchableFilms.map(film => film.foldedName))
			lastFilm = films.at(BATCH_SIZE - 1)
		}
	}

	private async importItems(foldedNames: string[]): Promise<void> {
		let lastItemId: string | undefined = '0'
		while (lastItemId) {
			const items: UnmatchedItemEntity[] = await this.items.find({
				where: { foldedName: Any(foldedNames), id: MoreThan(lastItemId) },
				order: { id: 'ASC' },
				take: BATCH_SIZE
			})
			const matchableItems = items.filter(item => this.matcher.findTitle(item))
			for (const [userId, userItems] of Object.entries(groupBy(matchableItems, item => item.userId))) {
				await this.matching.importFilms(userId, userItems)
			}
			lastItemId = items.at(BATCH_SIZE - 1)?.id
		}
	}
}
