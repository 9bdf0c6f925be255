import { z } from 'zod'
import { titleSummarySchema } from '../catalogue/index.ts'
import { GENRES, TONES } from '../vocabulary/index.ts'

/** The number of rated or watched titles from which the taste charts are shown. */
export const MIN_TASTE_TITLE_COUNT = 10

/** `weight` sums rating / 5 over the matching titles, with 0.6 for a watched title that has no rating. */
const tasteTotalSchema = z.object({ weight: z.number(), titleCount: z.number() })
export type TasteTotal = z.infer<typeof tasteTotalSchema>

const tastePersonSchema = tasteTotalSchema.extend({ name: z.string(), nameAr: z.string() })
export type TastePerson = z.infer<typeof tastePersonSchema>

/** Every list is ordered by descending weight. */
export const tasteSchema = z.object({
	/** The number of rated or watched titles. */
	titleCount: z.number(),
	meanRating: z.number().nullable(),
	topTitles: z.array(titleSummarySchema),
	genres: z.array(tasteTotalSchema.extend({ genre: z.enum(GENRES) })),
	decades: z.array(tasteTotalSchema.extend({ decade: z.number() })),
	directors: z.array(tastePersonSchema),
	actors: z.array(tastePersonSchema),
	tones: z.array(tasteTotalSchema.extend({ tone: z.enum(TONES) }))
})
export type Taste = z.infer<typeof tasteSchema>
