import { type Agreement, MIN_SHARED_TITLES_FOR_AGREEMENT } from '@sahra/contract'
import { meanBy } from 'es-toolkit/math'

export interface SharedTitle {
	/** The critic's score, 0 to 10. */
	score: number
	/** The user's rating, 0.5 to 5. */
	stars: number
}

export const computeAgreement = (sharedTitles: SharedTitle[]): Agreement => {
	const sharedCount = sharedTitles.length
	if (sharedCount < MIN_SHARED_TITLES_FOR_AGREEMENT) return { percent: null, sharedCount }
	const meanDifference = meanBy(sharedTitles, ({ score, stars }) => Math.abs(score - 2 * stars))
	return { percent: Math.round(100 * (1 - meanDifference / 10)), sharedCount }
}
