import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import {
	EMPTY_LIBRARY_STATE,
	idSchema,
	type LibraryChange,
	mergeLibraryChange,
	type Page,
	type PageQuery,
	type UnmatchedItem
} from '@sahra/contract'
import { Any, MoreThan, Repository } from 'typeorm'
import { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import { ApiError, NOT_FOUND } from '../../http/api-error.ts'
import { createPage, decodeCursor } from '../../http/cursor.ts'
import { LibraryService, type TitleLibraryChange } from '../../library/library.service.ts'
import { ManualMatchEntity, UnmatchedItemEntity } from '../letterboxd.entities.ts'
import type { ExportFilm } from '../letterboxd.types.ts'
import { TitleMatcher } from './title-matcher.ts'

const UPSERT_ITEMS_QUERY = `
	INSERT INTO letterboxd_unmatched_items (user_id, film_key, name, folded_name, year, namesake_years, change)
	SELECT $1, * FROM json_to_recordset($2)
		AS film("filmKey" text, name text, "foldedName" text, year smallint, "namesakeYears" smallint[], change jsonb)
	ON CONFLICT (user_id, film_key) DO UPDATE SET
		name = excluded.name, folded_name = excluded.folded_name, year = excluded.year,
		namesake_years = excluded.namesake_years, change = excluded.change`

/** A film can arrive in several uploads, one file at a time, before it matches. */
const mergeStoredChange = (film: ExportFilm, storedChange: LibraryChange | undefined): LibraryChange =>
	storedChange ? mergeLibraryChange({ ...EMPTY_LIBRARY_STATE, ...storedChange }, film.change) : film.change

/** Sorts a user's films into library entries and unmatched items, and resolves the latter by the user's choice. */
@Injectable()
export class FilmMatchingService {
	constructor(
		@InjectRepository(UnmatchedItemEntity) private readonly items: Repository<UnmatchedItemEntity>,
		@InjectRepository(ManualMatchEntity) private readonly manualMatches: Repository<ManualMatchEntity>,
		private readonly matcher: TitleMatcher,
		private readonly library: LibraryService,
		private readonly catalogue: CatalogueStore
	) {}

	/** Writes the `films` that match to the library and returns them. Stores the others. Repeating it changes nothing. */
	async importFilms(userId: string, films: ExportFilm[]): Promise<ExportFilm[]> {
		const condition = { userId, filmKey: Any(films.map(film => film.filmKey)) }
		const [manualMatches, storedItems] = await Promise.all([
			this.manualMatches.findBy(condition),
			this.items.findBy(condition)
		])
		const chosenTitleIds = new Map(manualMatches.map(match => [match.filmKey, match.titleId]))
		const storedChanges = new Map(storedItems.map(item => [item.filmKey, item.change]))

		const changes: TitleLibraryChange[] = []
		const matchedFilms: ExportFilm[] = []
		const unmatchedFilms: ExportFilm[] = []
		for (const film of films) {
			const titleId = chosenTitleIds.get(film.filmKey) ?? this.matcher.findTitle(film)?.id
			const change = mergeStoredChange(film, storedChanges.get(film.filmKey))
			if (titleId) {
				changes.push({ ...change, titleId })
				matchedFilms.push(film)
			} else {
				unmatchedFilms.push({ ...film, change })
			}
		}
		await this.library.applyChanges(userId, changes, 'letterboxd')
		await this.items.delete({ userId, filmKey: Any(matchedFilms.map(film => film.filmKey)) })
		await this.items.query(UPSERT_ITEMS_QUERY, [userId, JSON.stringify(unmatchedFilms)])
		return matchedFilms
	}

	async listUnmatchedItems(userId: string, { cursor, limit }: PageQuery): Promise<Page<UnmatchedItem>> {
		const rows = await this.items.find({
			where: { userId, id: MoreThan(cursor ? decodeCursor(idSchema, cursor) : '0') },
			order: { id: 'ASC' },
			take: limit + 1
		})
		const items = rows.map(row => ({
			id: row.id,
			name: row.name,
			year: row.year,
			reason: this.matcher.getUnmatchedReason(row)
		}))
		return createPage(items, limit, item => item.id)
	}

	countUnmatchedItems(userId: string): Promise<number> {
		return this.items.countBy({ userId })
	}

	/** Imports an unmatched item as the title that the user chose, and remembers the choice for later imports. */
	async matchItem(userId: string, itemId: string, titleId: string): Promise<void> {
		const item = await this.items.findOneBy({ id: itemId, userId })
		if (!item) throw new ApiError(NOT_FOUND)
		const title = await this.catalogue.requireTitle(titleId)
		await this.manualMatches.upsert({ userId, filmKey: item.filmKey, titleId: title.id }, ['userId', 'filmKey'])
		await this.importFilms(userId, [item])
	}
}
