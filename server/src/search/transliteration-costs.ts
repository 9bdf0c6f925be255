/** The cost of an unexplained insertion, deletion or substitution. Other costs are relative to it. */
export const EDIT_COST = 10

/** For each folded Arabic letter, its Latin spellings and how unusual each is. An empty spelling omits the letter. */
const SPELLING_COSTS: Record<string, Record<string, number>> = {
	ا: { a: 0, e: 1, 2: 0, i: 2, o: 2, u: 2, '': 4 },
	ب: { b: 0, p: 1 },
	ت: { t: 0, th: 4 },
	ث: { th: 0, s: 1, t: 1 },
	ج: { g: 0, j: 0, dj: 0, ch: 5 },
	ح: { 7: 0, h: 0 },
	خ: { kh: 0, 5: 0, 7: 3, x: 3, k: 5, ch: 5 },
	د: { d: 0 },
	ذ: { z: 0, dh: 0, th: 0, d: 1, 4: 2 },
	ر: { r: 0 },
	ز: { z: 0, s: 3 },
	س: { s: 0, c: 1, z: 5 },
	ش: { sh: 0, ch: 0, 4: 0, ti: 3 },
	ص: { s: 0, 9: 0 },
	ض: { d: 0, dh: 0, 9: 1, z: 3, th: 3 },
	ط: { t: 0, 6: 0 },
	ظ: { z: 0, dh: 0, th: 1, 6: 1, d: 2 },
	ع: { 3: 0, a: 1, e: 2, i: 2, o: 2, u: 2, '': 4 },
	غ: { gh: 0, 8: 0, g: 2, 3: 3 },
	ف: { f: 0, v: 0, ph: 0 },
	ق: { q: 0, 2: 0, 8: 0, k: 1, 9: 1, g: 2, c: 3, '': 4 },
	ك: { k: 0, c: 0, ck: 0, q: 3, ch: 3 },
	ل: { l: 0 },
	م: { m: 0 },
	ن: { n: 0 },
	ه: { h: 0 },
	و: { w: 0, o: 0, u: 0, ou: 0, aw: 0, 2: 2, v: 5, '': 6 },
	ي: { y: 0, i: 0, ee: 0, ei: 0, ai: 0, iy: 0, e: 1, 2: 1, '': 5 }
}

/** At the end of a word, ه also stands for ة, ي for ى and ا for the ending "an". */
const WORD_FINAL_SPELLING_COSTS: Record<string, Record<string, number>> = {
	ه: { a: 0, h: 0, ah: 0, eh: 0, at: 1, et: 1, e: 1, t: 2, o: 2, u: 2, i: 3, '': 5 },
	ي: { ...SPELLING_COSTS.ي, a: 1 },
	ا: { ...SPELLING_COSTS.ا, an: 3 }
}

/** At the start of a word, ا carries any vowel. */
const WORD_INITIAL_ALEF_COSTS = { a: 0, e: 0, i: 0, o: 0, u: 0, 2: 0, '': 4 }
/** The letters of the article are often elided, as in "fel" and "ar-rahma", or left out. */
const ARTICLE_SPELLING_COSTS: Record<string, Record<string, number>> = {
	ا: { ...WORD_INITIAL_ALEF_COSTS, '': 1 },
	ل: { l: 0, '': 2 }
}

export interface Spelling {
	letters: string
	cost: number
}

const createSpellings = (costs: Record<string, number>): Spelling[] =>
	Object.entries(costs).map(([letters, cost]) => ({ letters, cost }))

const createSpellingTable = (costsByLetter: Record<string, Record<string, number>>): Map<string, Spelling[]> =>
	new Map(Object.entries(costsByLetter).map(([letter, costs]) => [letter, createSpellings(costs)]))

const MEDIAL_SPELLINGS = createSpellingTable(SPELLING_COSTS)
const INITIAL_SPELLINGS = createSpellingTable({ ...SPELLING_COSTS, ا: WORD_INITIAL_ALEF_COSTS })
const FINAL_SPELLINGS = createSpellingTable({ ...SPELLING_COSTS, ...WORD_FINAL_SPELLING_COSTS })
const ARTICLE_SPELLINGS = createSpellingTable(ARTICLE_SPELLING_COSTS)
/** The letters كس are also spelled "x", as in "taxi". */
const KS_SPELLINGS = createSpellingTable({ ك: { ...SPELLING_COSTS.ك, x: 0 }, س: { ...SPELLING_COSTS.س, '': 2 } })

const selectSpellingTable = (word: string, index: number): Map<string, Spelling[]> => {
	if (index < 2 && word.startsWith('ال')) return ARTICLE_SPELLINGS
	if (word.startsWith('كس', index) || word.endsWith('كس', index + 1)) return KS_SPELLINGS
	if (index === 0) return INITIAL_SPELLINGS
	return index === word.length - 1 ? FINAL_SPELLINGS : MEDIAL_SPELLINGS
}

/** Lists the Latin spellings of the letter at `index` of a folded word. Digits and Latin letters spell themselves. */
export const listSpellings = (word: string, index: number): Spelling[] =>
	selectSpellingTable(word, index).get(word[index]) ?? [{ letters: word[index], cost: 0 }]

/** Short vowels and the hamza have no letter in folded Arabic. */
const INSERTION_COSTS: Partial<Record<string, number>> = { a: 1, e: 1, i: 1, o: 1, u: 1, 2: 1, y: 4, w: 5, h: 5 }

/** Returns the cost of the Latin letter at `index` when it corresponds to no Arabic letter. */
export const getInsertionCost = (latinText: string, index: number): number =>
	latinText[index] === latinText[index - 1] ? 0 : (INSERTION_COSTS[latinText[index]] ?? EDIT_COST)
