import { HASH_VALUE_COUNT } from '../indexing/hash-text.ts'
import { PostingLists } from '../indexing/posting-lists.ts'
import { StringTable } from '../indexing/string-table.ts'
import { ensureLength } from '../indexing/typed-arrays.ts'
import { analyzeText } from './analyze-text.ts'
import { listNameTerms } from './index-terms.ts'

/** A candidate shares at least this fraction of the number of terms that the best candidate shares. */
const MIN_RELATIVE_OVERLAP = 0.55
/** A lookup reads its rarest terms. Beyond the minimum, it stops before the postings exceed MAX_POSTING_COUNT. */
const MIN_TERM_COUNT = 6
const MAX_TERM_COUNT = 64
const MAX_POSTING_COUNT = 8000
/** Names with equal overlap are ordered by the difference between their length and the query's, up to this value. */
const MAX_LENGTH_DIFFERENCE = 15

export interface NameLookup {
	terms: number[]
	/** A candidate shares at least this fraction of the terms that are read. */
	minOverlapRatio: number
	/** The length of the query's joined stems. */
	length: number
	maxCandidateCount: number
	acceptsTitle: (titleIndex: number) => boolean
}

export interface NameCandidate {
	name: string
	/** The number of terms that the name shares with the query. */
	overlap: number
	titleIndexes: number[]
}

/** A bucket sort: groups `values` by a small non-negative integer rank and returns the groups in ascending order. */
const groupByRank = (values: number[], getRank: (value: number) => number): number[][] => {
	const groups: (number[] | undefined)[] = []
	for (const value of values) (groups[getRank(value)] ??= []).push(value)
	return groups.filter(group => group !== undefined)
}

/**
 * An inverted index from terms to distinct names, and from names to the titles that have or once had them.
 * It is append-only, so the caller checks that a title still has the name.
 */
export class NameIndex {
	private readonly names = new StringTable()
	private readonly nameIdsByTerm = new PostingLists(32)
	private readonly titleIndexesByNameId = new PostingLists(4)
	private readonly nameCountsByTerm = new Int32Array(HASH_VALUE_COUNT)
	private nameLengths: Int32Array = new Int32Array(0)
	/** The overlap of each name with the query of the current lookup. The buffer is reused between lookups. */
	private overlaps = new Uint8Array(0)
	/** A reused buffer for the name ids of one term. */
	private readonly postings: number[] = []

	addName(name: string, titleIndex: number): void {
		const knownNameCount = this.names.strings.length
		const nameId = this.names.assignId(name)
		if (nameId === knownNameCount) this.indexName(name, nameId)
		this.titleIndexesByNameId.appendValue(nameId, titleIndex)
	}

	/** Returns the names that share the most terms with the query and have an accepted title. */
	findCandidates({ terms, minOverlapRatio, length, maxCandidateCount, acceptsTitle }: NameLookup): NameCandidate[] {
		const candidates: NameCandidate[] = []
		const nameIds = this.countOverlaps(this.selectRarestTerms(terms), minOverlapRatio)
		for (const nameId of this.sortByOverlap(nameIds, length)) {
			const overlap = this.overlaps[nameId]
			const bestOverlap = candidates.at(0)?.overlap ?? overlap
			if (candidates.length === maxCandidateCount || overlap < Math.floor(bestOverlap * MIN_RELATIVE_OVERLAP)) break
			const titleIndexes = this.titleIndexesByNameId.listValues(nameId).filter(acceptsTitle)
			if (titleIndexes.length > 0) candidates.push({ name: this.names.strings[nameId], overlap, titleIndexes })
		}
		return candidates
	}

	private indexName(name: string, nameId: number): void {
		const analyzedName = analyzeText(name)
		this.nameLengths = ensureLength(this.nameLengths, nameId + 1)
		this.nameLengths[nameId] = analyzedName.joinedStems.length
		if (this.overlaps.length < this.nameLengths.length) this.overlaps = new Uint8Array(this.nameLengths.length)
		for (const term of listNameTerms(analyzedName)) {
			this.nameIdsByTerm.appendValue(term, nameId)
			this.nameCountsByTerm[term]++
		}
	}

	/** The most common terms take the longest to read and say the least about a name. */
	private selectRarestTerms(terms: number[]): number[] {
		const sortedTerms = terms.toSorted((first, second) => this.nameCountsByTerm[first] - this.nameCountsByTerm[second])
		const selectedTerms: number[] = []
		let postingCount = 0
		for (const term of sortedTerms.slice(0, MAX_TERM_COUNT)) {
			postingCount += this.nameCountsByTerm[term]
			if (selectedTerms.length >= MIN_TERM_COUNT && postingCount > MAX_POSTING_COUNT) break
			selectedTerms.push(term)
		}
		return selectedTerms
	}

	/** Fills `overlaps` and returns the ids of the names that share enough of `terms`. */
	private countOverlaps(terms: number[], minOverlapRatio: number): number[] {
		const overlaps = this.overlaps.fill(0)
		const minOverlap = Math.max(1, Math.floor(terms.length * minOverlapRatio))
		const nameIds: number[] = []
		const { postings } = this
		for (const term of terms) {
			const postingCount = this.nameIdsByTerm.decodeValues(term, postings)
			for (let position = 0; position < postingCount; position++)
				if (++overlaps[postings[position]] === minOverlap) nameIds.push(postings[position])
		}
		return nameIds
	}

	/** Yields `nameIds` by descending overlap, then by ascending difference from `length`. */
	private *sortByOverlap(nameIds: number[], length: number): Generator<number> {
		const getLengthDifference = (nameId: number): number =>
			Math.min(MAX_LENGTH_DIFFERENCE, Math.abs(this.nameLengths[nameId] - length))
		for (const equalOverlapIds of groupByRank(nameIds, nameId => this.overlaps[nameId]).reverse()) {
			for (const equalLengthIds of groupByRank(equalOverlapIds, getLengthDifference)) yield* equalLengthIds
		}
	}
}
