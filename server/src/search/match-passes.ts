import type { AnalyzedText } from './analyze-text.ts'
import { listSoundQueryTerms, listSpellingQueryTerms } from './index-terms.ts'
import type { NameLookup } from './name-index.ts'
import { MAX_SOUND_SCORE, scoreSound } from './sound-match.ts'
import { MAX_SPELLING_SCORE, scoreSpelling } from './spelling-match.ts'

/** One way of matching a query against the names of one field. */
export interface MatchPass extends Pick<NameLookup, 'minOverlapRatio' | 'maxCandidateCount'> {
	field: 'title' | 'person'
	listTerms: (query: AnalyzedText) => number[]
	scoreName: (query: AnalyzedText, name: AnalyzedText) => number
	maxNameScore: number
	/** Multiplies the name's score. */
	weight: number
	minQueryLength: number
}

const SPELLING = { listTerms: listSpellingQueryTerms, scoreName: scoreSpelling, maxNameScore: MAX_SPELLING_SCORE }
const SOUND = { listTerms: listSoundQueryTerms, scoreName: scoreSound, maxNameScore: MAX_SOUND_SCORE }

/** The weights put a person's exact name below a title's prefix and above a title with a typo. */
export const MATCH_PASSES: MatchPass[] = [
	{ ...SPELLING, field: 'title', weight: 1, minQueryLength: 1, minOverlapRatio: 0.3, maxCandidateCount: 80 },
	{ ...SPELLING, field: 'person', weight: 0.76, minQueryLength: 3, minOverlapRatio: 0.4, maxCandidateCount: 15 },
	{ ...SOUND, field: 'title', weight: 1, minQueryLength: 2, minOverlapRatio: 0.27, maxCandidateCount: 30 },
	{ ...SOUND, field: 'person', weight: 0.92, minQueryLength: 4, minOverlapRatio: 0.45, maxCandidateCount: 8 }
]
