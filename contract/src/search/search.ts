import { z } from 'zod'
import { titleSchema } from '../catalogue/index.ts'
import { createOptionalParamSchema, createPageSchema, pageQuerySchema } from '../common/index.ts'
import { GENRES, TITLE_TYPES } from '../vocabulary/index.ts'

export const MAX_SEARCH_TEXT_LENGTH = 200

export const searchQuerySchema = pageQuerySchema.extend({
	q: z.string().max(MAX_SEARCH_TEXT_LENGTH).default(''),
	genre: createOptionalParamSchema(z.string().toLowerCase().pipe(z.enum(GENRES))),
	type: createOptionalParamSchema(z.enum(TITLE_TYPES)),
	/** Restricts the results to titles that a followed critic has scored. */
	followed: createOptionalParamSchema(z.stringbool())
})
export type SearchQuery = z.infer<typeof searchQuerySchema>
export type SearchFilters = Pick<SearchQuery, 'genre' | 'type' | 'followed'>

export const hasSearchFilter = ({ genre, type, followed }: SearchFilters): boolean => Boolean(genre ?? type ?? followed)

export const searchResultSchema = titleSchema.extend({
	/** The name that matched the text. Null when that is `titleAr` or `titleEn`. */
	matchedName: z.object({ kind: z.enum(['alias', 'director', 'actor']), name: z.string() }).nullable()
})
export type SearchResult = z.infer<typeof searchResultSchema>

export const searchPageSchema = createPageSchema(searchResultSchema)
