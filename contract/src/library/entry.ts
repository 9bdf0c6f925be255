import { z } from 'zod'
import { titleSummarySchema } from '../catalogue/index.ts'
import {
	createOptionalParamSchema,
	createPageSchema,
	idSchema,
	pageQuerySchema,
	timestampSchema
} from '../common/index.ts'

export const MAX_STARS = 5
export const starRatingSchema = z.number().min(0.5).max(MAX_STARS).multipleOf(0.5)

export const libraryFieldsSchema = z.object({
	watched: z.boolean(),
	watchedAt: timestampSchema.nullable(),
	rating: starRatingSchema.nullable(),
	ratedAt: timestampSchema.nullable(),
	liked: z.boolean(),
	likedAt: timestampSchema.nullable(),
	onWatchlist: z.boolean(),
	watchlistedAt: timestampSchema.nullable(),
	favourite: z.boolean(),
	notInterested: z.boolean()
})
export type LibraryFields = z.infer<typeof libraryFieldsSchema>
export type LibraryField = keyof LibraryFields
export const LIBRARY_FIELDS = libraryFieldsSchema.keyof().options

/** The values of an entry, with the time of each field's last edit in epoch milliseconds. */
export const libraryStateSchema = libraryFieldsSchema.extend({
	editTimes: z.partialRecord(libraryFieldsSchema.keyof(), z.number())
})
export type LibraryState = z.infer<typeof libraryStateSchema>

export const libraryEntrySchema = libraryStateSchema.extend({
	userId: z.uuid(),
	titleId: idSchema,
	/** What created the entry. */
	source: z.enum(['app', 'letterboxd']),
	title: titleSummarySchema
})
export type LibraryEntry = z.infer<typeof libraryEntrySchema>

export const libraryEditSchema = libraryFieldsSchema
	.partial()
	.extend({ editedAt: timestampSchema })
	.refine(edit => LIBRARY_FIELDS.some(field => edit[field] !== undefined), {
		params: { ar: 'التعديل لا يغيّر أي حقل.', en: 'The edit must change at least one field.' }
	})
export type LibraryEdit = z.infer<typeof libraryEditSchema>

export const libraryParamsSchema = z.object({ titleId: idSchema })
export type LibraryParams = z.infer<typeof libraryParamsSchema>

export const libraryQuerySchema = pageQuerySchema.extend({
	/** The `syncToken` of an earlier listing. Only entries that changed after it are listed, including emptied ones. */
	since: createOptionalParamSchema(z.string().max(400))
})
export type LibraryQuery = z.infer<typeof libraryQuerySchema>

export const libraryPageSchema = createPageSchema(libraryEntrySchema).extend({
	/** Null on every page but the last. */
	syncToken: z.string().nullable(),
	/** False when the listing is the whole library, because `since` was absent or is no longer usable. */
	isIncremental: z.boolean()
})
export type LibraryPage = z.infer<typeof libraryPageSchema>
