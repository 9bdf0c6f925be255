import { z } from 'zod'
import { offerSchema, reviewSchema, showtimeSchema, titleSchema } from '../catalogue/index.ts'
import { countrySchema, createOptionalParamSchema } from '../common/index.ts'

export const countryQuerySchema = z.object({ country: createOptionalParamSchema(countrySchema) })
export type CountryQuery = z.infer<typeof countryQuerySchema>

const scoreGroupSchema = z.object({ mean: z.number().nullable(), count: z.number() })
export type ScoreGroup = z.infer<typeof scoreGroupSchema>

export const criticBreakdownSchema = z.object({
	/** Element N counts the scores from N up to but excluding N + 1, for N from 0 to 10. */
	histogram: z.array(z.number()),
	followed: scoreGroupSchema,
	critics: scoreGroupSchema,
	experts: scoreGroupSchema
})
export type CriticBreakdown = z.infer<typeof criticBreakdownSchema>

export const titleDetailSchema = titleSchema.extend({
	synopsisAr: z.string(),
	synopsisEn: z.string(),
	originalLanguage: z.string().nullable(),
	/** Followed critics first, then newest first. */
	reviews: z.array(reviewSchema),
	/** The user's own score first, then pinned comments, followed Experts, verified Experts and the newest. */
	expertScores: z.array(reviewSchema),
	/** The user's own services first. */
	offers: z.array(offerSchema),
	showtimes: z.array(showtimeSchema),
	/** Null for Free users. */
	breakdown: criticBreakdownSchema.nullable()
})
export type TitleDetail = z.infer<typeof titleDetailSchema>
