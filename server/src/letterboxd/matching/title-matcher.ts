import { foldText, type UnmatchedItem } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import type { CatalogueTitle, TitleChange } from '../../catalogue/catalogue.types.ts'
import { hashText } from '../../indexing/hash-text.ts'
import { PostingLists } from '../../indexing/posting-lists.ts'
import { listAddedNames, listTitleNames } from '../../search/title-names.ts'
import type { ExportFilm } from '../letterboxd.types.ts'

/** Sources disagree on whether the festival premiere or the release dates a film. */
export const MAX_YEAR_DIFFERENCE = 1
/** Keeps a folded name within the size limit of a PostgreSQL index entry. */
const MAX_FOLDED_NAME_LENGTH = 600

export type FilmIdentity = Pick<ExportFilm, 'foldedName' | 'year' | 'namesakeYears'>

/** Folds a film's name. A name without letters or digits, such as "$", is compared as written. */
export const foldName = (name: string): string =>
	(foldText(name) || name).slice(0, MAX_FOLDED_NAME_LENGTH).toWellFormed()

const getYearDifference = (title: CatalogueTitle, year: number | null): number =>
	title.year === null || year === null ? Infinity : Math.abs(title.year - year)

/** Matches films to titles by folded name and year. */
export class TitleMatcher {
	private readonly titleIndexesByNameHash = new PostingLists(4)

	/** `titles` is the live array of the catalogue. Its owner reports each change to applyChanges. */
	constructor(private readonly titles: readonly CatalogueTitle[]) {}

	applyChanges(changes: TitleChange[]): void {
		for (const change of changes) {
			for (const name of listAddedNames(change, listTitleNames)) {
				this.titleIndexesByNameHash.appendValue(hashText(foldName(name)), change.current.index)
			}
		}
	}

	/** Returns the only title that `film` can be, or undefined when there is none or any doubt. */
	findTitle(film: FilmIdentity): CatalogueTitle | undefined {
		const [title, ...otherTitles] = this.listCandidates(film)
		if (!title || otherTitles.length > 0) return undefined
		const yearDifference = getYearDifference(title, film.year)
		return film.namesakeYears.some(year => getYearDifference(title, year) <= yearDifference) ? undefined : title
	}

	/** Explains why findTitle returns nothing for `film`. */
	getUnmatchedReason(film: FilmIdentity): UnmatchedItem['reason'] {
		if (film.year === null) return 'noYear'
		return this.listCandidates(film).length > 0 ? 'ambiguous' : 'unknown'
	}

	/** Lists the titles with the film's name and year or, when there are none, with its name and an adjacent year. */
	private listCandidates({ foldedName, year }: FilmIdentity): CatalogueTitle[] {
		const candidates = uniq(this.titleIndexesByNameHash.listValues(hashText(foldedName)))
			.map(titleIndex => this.titles[titleIndex])
			.filter(title => !title.isRemoved && getYearDifference(title, year) <= MAX_YEAR_DIFFERENCE)
			.filter(title => listTitleNames(title).some(name => foldName(name) === foldedName))
		const sameYearCandidates = candidates.filter(title => title.year === year)
		return sameYearCandidates.length > 0 ? sameYearCandidates : candidates
	}
}
