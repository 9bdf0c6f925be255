import { uniq } from 'es-toolkit/array'
import type { AnalyzedText } from './analyze-text.ts'

/** Maps each spelling to its consonant class. Spellings that are not listed, such as vowels, are silent. */
type Reading = ReadonlyMap<string, string>

const createReading = (spellingsByClass: Record<string, string>, baseReading: Reading = new Map()): Reading => {
	const reading = new Map(baseReading)
	for (const [consonantClass, spellings] of Object.entries(spellingsByClass)) {
		for (const spelling of spellings.split(' ')) reading.set(spelling, consonantClass)
	}
	return reading
}

const FORMAL_READING = createReading({
	b: 'ب b p',
	f: 'ف f v ph',
	t: 'ت ط t 6',
	s: 'س ص ث s 9 th',
	ʃ: 'ش sh ch 4',
	d: 'د ض ذ ظ ز d z dh',
	k: 'ك ق ج k q c g j dj 8',
	x: 'خ غ kh gh 5',
	ks: 'x',
	h: 'ح ه h 7',
	l: 'ل l',
	m: 'م m',
	n: 'ن n',
	r: 'ر r'
})
/** Egyptian and Levantine speech, and the other common values of ambiguous Latin spellings. */
const COLLOQUIAL_READING = createReading(
	{ '': 'ق', t: 'ث', d: 'th 4', s: 'c', x: 'x 8', sh: 'sh', ʃn: 'tion' },
	FORMAL_READING
)

const SPELLING_PATTERN = /[cdgkpst]h|dj|tion|\S/g
/** A final "h" is written or omitted at will. Folding has also turned ة into ه. */
const FINAL_H_PATTERN = /(?:ه|(?<=[aeiou])h)(?= |$)/g
/** ة is pronounced "t" before the noun that it governs. */
const CONSTRUCT_ENDING_PATTERN = /ه(?= )/g
const ARTICLE_PATTERN = /(?<=^| )(?:ال|[aei]l )/g
const NUMBER_PATTERN = /\b\d+\b/g

const buildSkeleton = (text: string, reading: Reading): string => {
	let skeleton = ''
	for (const spelling of text.replace(FINAL_H_PATTERN, '').match(SPELLING_PATTERN) ?? []) {
		const consonantClass = reading.get(spelling) ?? ''
		if (!skeleton.endsWith(consonantClass)) skeleton += consonantClass
	}
	return skeleton
}

/**
 * Returns the consonant classes of `text` in a formal reading, with and without articles, and in a colloquial one.
 * A name and its transliterations have equal or close skeletons: "عسل أسود" and "3asal eswed" are both "slsd".
 */
export const listSoundSkeletons = (text: AnalyzedText): string[] => {
	const words = text.folded.replace(NUMBER_PATTERN, '')
	const stems = words.replace(ARTICLE_PATTERN, '')
	return uniq([
		...uniq([words, stems]).map(letters => buildSkeleton(letters, FORMAL_READING)),
		buildSkeleton(stems.replace(CONSTRUCT_ENDING_PATTERN, 'ت'), COLLOQUIAL_READING)
	])
}
