import { analyzeText } from './analyze-text.ts'
import { listNameTerms } from './index-terms.ts'
import { ensureCapacity, PostingLists } from './posting-lists.ts'

/** A candidate shares at least this fraction of the number of terms that the best accepted candidate shares. */
const MIN_RELATIVE_OVERLAP = 0.5
/** Candidates with equal overlap are ordered by how close their length is to the query's, up to this difference. */
const LENGTH_RANK_COUNT = 32

export interface NameLookup {
	terms: number[]
	/** The length of the query's joined stems. */
	length: number
	maxCandidateCount: number
	acceptsTitle: (titleIndex: number) => boolean
}

export interface NameCandidate {
	name: string
	titleIndexes: number[]
}

/**
 * An inverted index from terms to distinct names, and from names to the titles that bear or once bore them.
 * It is append-only, so the caller checks that a title still has the name.
 */
export class NameIndex {
	private readonly names: string[] = []
	private readonly idsByName = new Map<string, number>()
	private readonly nameIdsByTerm = new PostingLists(16)
	private readonly titleIndexesByNameId = new PostingLists(2)
	private nameLengths: Int32Array = new Int32Array(0)
	/** Scratch memory of a lookup: the number of shared terms by name id, which is zero between lookups. */
	private overlaps: Int32Array = new Int32Array(0)
	/** Scratch memory of a lookup: the ids of the names that share any term. */
	private overlappingIds: Int32Array = new Int32Array(0)

	addName(name: string, titleIndex: number): void {
		this.titleIndexesByNameId.appendValue(this.idsByName.get(name) ?? this.indexName(name), titleIndex)
	}

	/** Returns the names that share the most terms with the query and have an accepted title. */
	findCandidates(lookup: NameLookup): NameCandidate[] {
		const candidates: NameCandidate[] = []
		const overlappingIds = this.countOverlaps(lookup.terms)
		let minOverlap = 1
		for (let overlap = this.getHighestOverlap(overlappingIds); overlap >= minOverlap; overlap--) {
			for (const nameId of this.listByLengthDifference(overlappingIds, overlap, lookup.length)) {
				const titleIndexes = this.listAcceptedTitles(nameId, lookup.acceptsTitle)
				if (titleIndexes.length > 0) candidates.push({ name: this.names[nameId], titleIndexes })
				if (candidates.length === lookup.maxCandidateCount) break
			}
			if (candidates.length === lookup.maxCandidateCount) break
			if (candidates.length > 0) minOverlap = Math.max(minOverlap, Math.floor(overlap * MIN_RELATIVE_OVERLAP))
		}
		this.overlaps.fill(0, 0, this.names.length)
		return candidates
	}

	private indexName(name: string): number {
		const nameId = this.names.push(name) - 1
		const analyzedName = analyzeText(name)
		this.idsByName.set(name, nameId)
		this.nameLengths = ensureCapacity(this.nameLengths, this.names.length)
		this.overlaps = ensureCapacity(this.overlaps, this.names.length)
		this.overlappingIds = ensureCapacity(this.overlappingIds, this.names.length)
		this.nameLengths[nameId] = analyzedName.joinedStems.length
		for (const term of listNameTerms(analyzedName)) this.nameIdsByTerm.appendValue(term, nameId)
		return nameId
	}

	/** Fills `overlaps` and returns the ids of the names that share any of `terms`. */
	private countOverlaps(terms: number[]): Int32Array {
		const { overlaps, overlappingIds } = this
		let nameCount = 0
		const countName = (nameId: number): void => {
			if (overlaps[nameId]++ === 0) overlappingIds[nameCount++] = nameId
		}
		for (const term of terms) this.nameIdsByTerm.forEachValue(term, countName)
		return overlappingIds.subarray(0, nameCount)
	}

	private getHighestOverlap(nameIds: Int32Array): number {
		let highestOverlap = 0
		for (const nameId of nameIds) highestOverlap = Math.max(highestOverlap, this.overlaps[nameId])
		return highestOverlap
	}

	/** Bucket-sorts the names with exactly `overlap` shared terms by their distance from `length`. */
	private *listByLengthDifference(nameIds: Int32Array, overlap: number, length: number): Generator<number> {
		const buckets = Array.from({ length: LENGTH_RANK_COUNT }, (): number[] => [])
		for (let index = 0; index < nameIds.length; index++) {
			const nameId = nameIds[index]
			if (this.overlaps[nameId] !== overlap) continue
			buckets[Math.min(LENGTH_RANK_COUNT - 1, Math.abs(this.nameLengths[nameId] - length))].push(nameId)
		}
		for (const bucket of buckets) yield* bucket
	}

	private listAcceptedTitles(nameId: number, acceptsTitle: NameLookup['acceptsTitle']): number[] {
		const titleIndexes: number[] = []
		this.titleIndexesByNameId.forEachValue(nameId, titleIndex => {
			if (acceptsTitle(titleIndex)) titleIndexes.push(titleIndex)
		})
		return titleIndexes
	}
}
