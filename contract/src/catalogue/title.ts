import { z } from 'zod'
import { idSchema, serviceIdSchema } from '../common/index.ts'
import { AGE_RATINGS, GENRES, type Language, selectText, TITLE_TYPES, TONES } from '../vocabulary/index.ts'

export const streamingServiceSchema = z.object({ serviceId: serviceIdSchema, serviceName: z.string() })
export type StreamingService = z.infer<typeof streamingServiceSchema>

/** The fields that a poster or a list row renders. */
export const titleSummarySchema = z.object({
	id: idSchema,
	type: z.enum(TITLE_TYPES),
	titleAr: z.string(),
	titleEn: z.string(),
	year: z.number().nullable(),
	genres: z.array(z.enum(GENRES)),
	tone: z.array(z.enum(TONES)),
	posterUrl: z.string().nullable(),
	appRating: z.number().nullable(),
	/** The services that stream the title in the user's country. */
	services: z.array(streamingServiceSchema)
})
export type TitleSummary = z.infer<typeof titleSummarySchema>

export const titleSchema = titleSummarySchema.extend({
	externalId: z.string().nullable(),
	directors: z.array(z.string()),
	/** Arabic names, index-aligned with `directors`. An empty or absent element means the name has one spelling. */
	directorsAr: z.array(z.string()),
	cast: z.array(z.string()),
	/** Arabic names, index-aligned with `cast`. */
	castAr: z.array(z.string()),
	ratingCount: z.number(),
	runtime: z.number().nullable(),
	ageRating: z.enum(AGE_RATINGS).nullable(),
	letterboxdSlug: z.string().nullable()
})
export type Title = z.infer<typeof titleSchema>

export const getTitleName = (title: Pick<Title, 'titleAr' | 'titleEn'>, language: Language): string =>
	selectText({ ar: title.titleAr, en: title.titleEn }, language)
