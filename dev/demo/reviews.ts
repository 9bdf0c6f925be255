import { HOUR_MS } from '../../server/src/platform/clock.ts'
import { type DemoRow, readDemoReviews } from './data-files.ts'
import { shuffleByHash } from './sampling.ts'

/** Review number N is N ** AGE_EXPONENT hours old: nine fall within a day, and 800 span 16 months. */
const AGE_EXPONENT = 1.4

/** Returns the authored reviews, each with a `publishedAt` before `now`. */
export const createDemoReviews = (now: Date): DemoRow[] =>
	shuffleByHash(readDemoReviews(), review => `${review.externalId} ${review.criticId}`).map((review, index) => ({
		...review,
		publishedAt: new Date(now.getTime() - (index + 1) ** AGE_EXPONENT * HOUR_MS).toISOString()
	}))
