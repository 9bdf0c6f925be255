import type { CatalogueTitle, TitleChange } from '../catalogue/catalogue.types.ts'
import { ensureLength } from '../indexing/typed-arrays.ts'
import { type AnalyzedText, analyzeText } from './analyze-text.ts'
import { MATCH_PASSES, type MatchPass } from './match-passes.ts'
import { NameIndex } from './name-index.ts'
import { parseQualifiers } from './query-qualifiers.ts'
import { computeProminence, getFilterMask, getTitleMask, MAX_PROMINENCE, type TitleFilter } from './title-facets.ts'
import { listAddedNames, listPersonNames, listTitleNames } from './title-names.ts'

/** The position of a hit in the result order: `score` descending, then `titleId` ascending. */
export interface HitPosition {
	score: number
	titleId: string
}

export interface SearchHit extends HitPosition {
	title: CatalogueTitle
	/** The name that matched, or null when there is no text. */
	name: string | null
}

export interface HitRange {
	/** Selects the hits that follow this position. */
	after?: HitPosition
	limit: number
}

type TitlePredicate = (titleIndex: number) => boolean

/** Prominence orders matches of one kind. It is smaller than the gap between an exact match and any other. */
const PROMINENCE_BONUS = 2.5
/** Keeps a title that is literally named "Wonder Woman 1984" above a "Wonder Woman" of 1984. */
const QUALIFIER_PENALTY = 3
/** Candidates arrive closest first, so a pass ends once this many in a row have not matched. */
const MAX_CONSECUTIVE_MISSES = 20

const compareHits = (first: HitPosition, second: HitPosition): number =>
	second.score - first.score || Number(first.titleId) - Number(second.titleId)

const selectHits = (hits: SearchHit[], { after, limit }: HitRange): SearchHit[] =>
	hits
		.filter(hit => !after || compareHits(after, hit) < 0)
		.sort(compareHits)
		.slice(0, limit)

/** Ranks the titles of the catalogue. Candidates come from inverted indexes and are then scored exactly. */
export class SearchIndex {
	private readonly fields = {
		title: { names: new NameIndex(), listNames: listTitleNames },
		person: { names: new NameIndex(), listNames: listPersonNames }
	}
	/** Copies of title properties by CatalogueTitle.index, which a scan reads without touching the titles. */
	private masks: Int32Array = new Int32Array(0)
	private prominences: Int32Array = new Int32Array(0)

	/** `titles` is the live array of the catalogue. Its owner reports each change to applyChanges. */
	constructor(private readonly titles: readonly CatalogueTitle[]) {}

	applyChanges(changes: TitleChange[]): void {
		this.masks = ensureLength(this.masks, this.titles.length)
		this.prominences = ensureLength(this.prominences, this.titles.length)
		for (const change of changes) {
			const title = change.current
			this.masks[title.index] = getTitleMask(title)
			this.prominences[title.index] = computeProminence(title)
			for (const { names, listNames } of Object.values(this.fields)) {
				for (const name of listAddedNames(change, listNames)) names.addName(name, title.index)
			}
		}
	}

	/** Ranks the titles whose names or people match `text`. */
	searchTitles(text: string, filter: TitleFilter, range: HitRange): SearchHit[] {
		const query = analyzeText(text)
		if (query.words.length === 0) return []
		const acceptsTitle = this.createPredicate(filter)
		const bestHitsByTitle = new Map<CatalogueTitle, SearchHit>()
		const addHit = (hit: SearchHit): void => {
			if (hit.score > (bestHitsByTitle.get(hit.title)?.score ?? 0)) bestHitsByTitle.set(hit.title, hit)
		}

		this.matchQualifiedNames(query, acceptsTitle).forEach(addHit)
		let hits: SearchHit[] = []
		for (const pass of MATCH_PASSES) {
			// A pass is skipped when the range is already filled with hits that it cannot outscore.
			const scoreToBeat = hits.length === range.limit ? hits[range.limit - 1].score : 0
			if (pass.weight * pass.maxNameScore + PROMINENCE_BONUS < scoreToBeat) continue
			this.matchNames(pass, query, acceptsTitle).forEach(addHit)
			hits = selectHits([...bestHitsByTitle.values()], range)
		}
		return hits
	}

	/** Ranks every title that passes `filter` by prominence. */
	browseTitles(filter: TitleFilter, range: HitRange): SearchHit[] {
		const acceptsTitle = this.createPredicate(filter)
		const maxScore = range.after?.score ?? Infinity
		let minScore = 0
		let hits: SearchHit[] = []
		for (let titleIndex = 0; titleIndex < this.titles.length; titleIndex++) {
			const score = this.prominences[titleIndex]
			if (score < minScore || score > maxScore || !acceptsTitle(titleIndex)) continue
			const title = this.titles[titleIndex]
			hits.push({ score, titleId: title.id, title, name: null })
			// Trimming the buffer raises `minScore`, after which most titles are skipped by the first comparison.
			if (hits.length < 2 * range.limit) continue
			hits = selectHits(hits, range)
			minScore = hits.at(range.limit - 1)?.score ?? 0
		}
		return selectHits(hits, range)
	}

	private createPredicate(filter: TitleFilter): TitlePredicate {
		const filterMask = getFilterMask(filter)
		const { criticIds } = filter
		return titleIndex =>
			(this.masks[titleIndex] & filterMask) === filterMask &&
			(!criticIds || this.titles[titleIndex].scores.some(score => criticIds.has(score.criticId)))
	}

	/** Returns one hit for each matching name of each accepted title. */
	private matchNames(pass: MatchPass, query: AnalyzedText, acceptsTitle: TitlePredicate): SearchHit[] {
		if (query.joined.length < pass.minQueryLength) return []
		const { names, listNames } = this.fields[pass.field]
		const lookup = { terms: pass.listTerms(query), length: query.joinedStems.length, acceptsTitle, ...pass }
		const hits: SearchHit[] = []
		let missCount = 0
		for (const { name, titleIndexes } of names.findCandidates(lookup)) {
			const nameScore = pass.weight * pass.scoreName(query, analyzeText(name))
			missCount = nameScore > 0 ? 0 : missCount + 1
			if (missCount === MAX_CONSECUTIVE_MISSES) break
			if (nameScore <= 0) continue
			for (const titleIndex of titleIndexes) {
				const title = this.titles[titleIndex]
				if (!listNames(title).includes(name)) continue
				const score = nameScore + (PROMINENCE_BONUS * this.prominences[titleIndex]) / MAX_PROMINENCE
				hits.push({ score, titleId: title.id, title, name })
			}
		}
		return hits
	}

	private matchQualifiedNames(query: AnalyzedText, acceptsTitle: TitlePredicate): SearchHit[] {
		const qualifiedQuery = parseQualifiers(query.words)
		if (!qualifiedQuery) return []
		const { text, type, year } = qualifiedQuery
		const isQualifiedTitle: TitlePredicate = titleIndex => {
			const title = this.titles[titleIndex]
			return (!type || title.type === type) && (!year || title.year === year) && acceptsTitle(titleIndex)
		}
		const hits = MATCH_PASSES.flatMap(pass => this.matchNames(pass, analyzeText(text), isQualifiedTitle))
		return hits.map(hit => ({ ...hit, score: hit.score - QUALIFIER_PENALTY }))
	}
}
