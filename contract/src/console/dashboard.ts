import { z } from 'zod'
import { countrySchema } from '../common/index.ts'
import { feedSourceSchema } from '../listings/index.ts'
import { MOODS } from '../vocabulary/index.ts'

export const dashboardSchema = z.object({
	isCatalogueEmpty: z.boolean(),
	taskCounts: z.object({
		pendingExperts: z.int(),
		reportedComments: z.int(),
		draftReviews: z.int(),
		untranslatedTitles: z.int(),
		untranslatedReviews: z.int(),
		untranslatedCritics: z.int()
	}),
	/** The number of journey candidates for a viewer who has watched nothing. */
	candidateCounts: z.array(z.object({ mood: z.enum(MOODS), country: countrySchema, count: z.int() })),
	staleFeeds: z.array(feedSourceSchema.pick({ id: true, name: true, lastSuccessAt: true, lastError: true })),
	/** The films from Letterboxd imports that match no title, by the number of users who imported each. */
	unmatchedFilms: z.array(z.object({ name: z.string(), year: z.int().nullable(), userCount: z.int() }))
})
export type Dashboard = z.infer<typeof dashboardSchema>
