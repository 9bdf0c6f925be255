import type { AnalyzedText } from './analyze-text.ts'
import { EDIT_COST, getInsertionCost, listSpellings, type Spelling } from './transliteration-costs.ts'

/** On the scale of scoreSpelling: a good transliteration ranks below a prefix and above a typo. */
export const MAX_SOUND_SCORE = 72
/** The cost of leaving out the first words of the name, and that of leaving out its end. */
const SKIPPED_START_COST = 9
const SKIPPED_END_COST = 8
/** The cost that a match may reach grows with the length of the query. */
const BASE_COST_LIMIT = 5
const COST_LIMIT_PER_LETTER = 1.1
const MAX_COST_LIMIT = 40
/** What a match at the cost limit loses. */
const MAX_PENALTY = 26

/** One row of the alignment matrix: element n is the lowest cost of consuming n Latin letters. */
type CostRow = number[]

const applyInsertions = (row: CostRow, latinText: string, costLimit: number): CostRow => {
	for (let index = 0; index < latinText.length; index++) {
		if (row[index] > costLimit) continue
		row[index + 1] = Math.min(row[index + 1], row[index] + getInsertionCost(latinText, index))
	}
	return row
}

/** Returns the row that follows `row` after one Arabic letter with `spellings`. */
const consumeLetter = (row: CostRow, spellings: Spelling[], latinText: string, costLimit: number): CostRow => {
	const nextRow = row.map(cost => cost + EDIT_COST)
	for (let index = 0; index < row.length; index++) {
		if (row[index] > costLimit) continue
		if (index < latinText.length) nextRow[index + 1] = Math.min(nextRow[index + 1], row[index] + EDIT_COST)
		for (const { letters, cost } of spellings) {
			if (!latinText.startsWith(letters, index)) continue
			const endIndex = index + letters.length
			nextRow[endIndex] = Math.min(nextRow[endIndex], row[index] + cost)
		}
	}
	return applyInsertions(nextRow, latinText, costLimit)
}

/** Returns the row before any Arabic letter. Starting at a later Latin word costs `laterWordCost`. */
const createFirstRow = (latin: AnalyzedText, laterWordCost: number, costLimit: number): CostRow => {
	const row = new Array<number>(latin.joined.length + 1).fill(Infinity)
	let offset = 0
	for (const word of latin.words) {
		row[offset] = offset === 0 ? 0 : laterWordCost
		offset += word.length
	}
	return applyInsertions(row, latin.joined, costLimit)
}

const alignLatinQuery = (query: AnalyzedText, name: AnalyzedText, costLimit: number): number => {
	const firstRow = createFirstRow(query, Infinity, costLimit)
	const endIndex = query.joined.length
	let row = firstRow
	let partialCost = Infinity
	for (const word of name.words) {
		row = row.map((cost, index) => Math.min(cost, firstRow[index] + SKIPPED_START_COST))
		for (let index = 0; index < word.length; index++) {
			row = consumeLetter(row, listSpellings(word, index), query.joined, costLimit)
			partialCost = Math.min(partialCost, row[endIndex] + SKIPPED_END_COST)
		}
	}
	return Math.min(row[endIndex], partialCost)
}

const alignArabicQuery = (query: AnalyzedText, name: AnalyzedText, costLimit: number): number => {
	let row = createFirstRow(name, SKIPPED_START_COST, costLimit)
	for (const word of query.words) {
		for (let index = 0; index < word.length; index++) {
			row = consumeLetter(row, listSpellings(word, index), name.joined, costLimit)
		}
	}
	return Math.min(row[name.joined.length], Math.min(...row) + SKIPPED_END_COST)
}

/**
 * Scores `query` as a transliteration of `name`, which is in the other script, by a weighted edit distance.
 * A score of 0 means no match.
 */
export const scoreSound = (query: AnalyzedText, name: AnalyzedText): number => {
	if (query.script === name.script) return 0
	const costLimit = Math.min(MAX_COST_LIMIT, BASE_COST_LIMIT + COST_LIMIT_PER_LETTER * query.joined.length)
	const alignQuery = query.script === 'latin' ? alignLatinQuery : alignArabicQuery
	const cost = alignQuery(query, name, costLimit)
	return cost <= costLimit ? MAX_SOUND_SCORE - (MAX_PENALTY * cost) / costLimit : 0
}
