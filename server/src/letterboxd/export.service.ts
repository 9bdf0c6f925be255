import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import { COUNTRY_TIME_ZONES, getTitleName, type LetterboxdExportList, type User } from '@sahra/contract'
import { stringify } from 'csv-stringify/sync'
import { DateTime } from 'luxon'
import { type FindOptionsWhere, IsNull, MoreThan, Not, Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { LibraryEntryEntity } from '../library/library-entry.entity.ts'

const BATCH_SIZE = 500
const FILM_COLUMNS = ['Title', 'Year', 'Directors', 'LetterboxdURI']

const LISTS: Record<LetterboxdExportList, { columns: string[]; conditions: FindOptionsWhere<LibraryEntryEntity>[] }> = {
	watched: {
		columns: [...FILM_COLUMNS, 'Rating', 'WatchedDate'],
		conditions: [{ watched: true }, { rating: Not(IsNull()) }]
	},
	watchlist: { columns: FILM_COLUMNS, conditions: [{ onWatchlist: true }] }
}

/** A spreadsheet in a locale that separates cells by semicolons or tabs would start a formula here. */
const INNER_FORMULA_PATTERN = /([;\t\r\n]\s*)([=+\-@])/g

/**
 * Letterboxd escapes a quotation mark with a backslash and spreadsheets double it. Text without either character
 * is split into the same cells by both.
 */
const escapeText = (text: string): string =>
	text.trim().replaceAll('"', '”').replaceAll('\\', '/').replace(INNER_FORMULA_PATTERN, "$1'$2")

/** Writes the library in the format of Letterboxd's importer. */
@Injectable()
export class LetterboxdExportService {
	constructor(
		@InjectRepository(LibraryEntryEntity) private readonly entries: Repository<LibraryEntryEntity>,
		private readonly catalogue: CatalogueStore
	) {}

	async exportList(user: User, list: LetterboxdExportList): Promise<string> {
		const { columns, conditions } = LISTS[list]
		let csv = stringify([columns])
		let lastTitleId: string | undefined = '0'
		while (lastTitleId) {
			const titleId = MoreThan<string>(lastTitleId)
			const entries: LibraryEntryEntity[] = await this.entries.find({
				where: conditions.map(condition => ({ ...condition, userId: user.id, titleId })),
				order: { titleId: 'ASC' },
				take: BATCH_SIZE
			})
			csv += stringify(await this.createRecords(user, entries), { columns, escape_formulas: true })
			lastTitleId = entries.at(BATCH_SIZE - 1)?.titleId
		}
		return csv
	}

	private async createRecords(user: User, entries: LibraryEntryEntity[]): Promise<object[]> {
		const zone = COUNTRY_TIME_ZONES[user.country]
		const records: object[] = []
		for (const { titleId, rating, watchedAt } of entries) {
			const title = await this.catalogue.requireTitle(titleId)
			// Letterboxd lists few series, and its importer would take one for a film of the same name.
			if (title.type === 'series' && !title.letterboxdSlug) continue
			records.push({
				Title: escapeText(getTitleName(title, 'en')),
				Year: title.year,
				Directors: escapeText(title.directors.join(', ')),
				LetterboxdURI:
					title.letterboxdSlug && `https://letterboxd.com/film/${encodeURIComponent(title.letterboxdSlug)}/`,
				Rating: rating,
				WatchedDate: watchedAt && DateTime.fromJSDate(watchedAt, { zone }).toISODate()
			})
		}
		return records
	}
}
