import { z } from 'zod'
import { idSchema, timestampSchema } from '../common/index.ts'

export const starRatingSchema = z.number().min(0.5).max(5).multipleOf(0.5)

export const libraryFieldsSchema = z.object({
	watched: z.boolean(),
	watchedAt: timestampSchema.nullable(),
	rating: starRatingSchema.nullable(),
	liked: z.boolean(),
	onWatchlist: z.boolean(),
	favourite: z.boolean(),
	notInterested: z.boolean()
})
export type LibraryFields = z.infer<typeof libraryFieldsSchema>

export const libraryEntrySchema = libraryFieldsSchema.extend({
	userId: z.uuid(),
	titleId: idSchema,
	source: z.enum(['app', 'letterboxd'])
})
export type LibraryEntry = z.infer<typeof libraryEntrySchema>
