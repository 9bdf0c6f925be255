import { z } from 'zod'
import { createPageSchema, idSchema, timestampSchema } from '../common/index.ts'

/** The multipart field of POST /imports. */
export const LETTERBOXD_FILES_FIELD = 'files'
export const MAX_LETTERBOXD_UPLOAD_MEGABYTES = 32
export const MAX_LETTERBOXD_UPLOAD_BYTES = MAX_LETTERBOXD_UPLOAD_MEGABYTES * 1024 * 1024

/** Each count is a number of films. All but `unmatched` count matched films only. */
export const importCountsSchema = z.object({
	watched: z.number(),
	ratings: z.number(),
	watchlist: z.number(),
	likes: z.number(),
	favourites: z.number(),
	unmatched: z.number()
})
export type ImportCounts = z.infer<typeof importCountsSchema>

export const importJobSchema = z.object({
	id: z.uuid(),
	userId: z.uuid(),
	state: z.enum(['parsing', 'matching', 'done', 'failed']),
	/** The completed fraction of the work, from 0 to 1. */
	progress: z.number(),
	counts: importCountsSchema,
	problemCount: z.number(),
	/** The first of the rows and files that could not be read. `line` is null for a file as a whole. */
	problems: z.array(z.object({ path: z.string(), line: z.number().nullable(), message: z.string() })),
	createdAt: timestampSchema
})
export type ImportJob = z.infer<typeof importJobSchema>

export const RUNNING_IMPORT_STATES: ImportJob['state'][] = ['parsing', 'matching']

export const unmatchedItemSchema = z.object({
	id: idSchema,
	name: z.string(),
	year: z.number().nullable(),
	reason: z.enum(['unknown', 'noYear', 'ambiguous'])
})
export type UnmatchedItem = z.infer<typeof unmatchedItemSchema>

/** A page of the user's unmatched films, with everything else that the import screen shows. */
export const importOverviewSchema = createPageSchema(unmatchedItemSchema).extend({
	unmatchedCount: z.number(),
	latestJob: importJobSchema.nullable()
})
export type ImportOverview = z.infer<typeof importOverviewSchema>

export const manualMatchSchema = z.object({ titleId: idSchema })
export type ManualMatch = z.infer<typeof manualMatchSchema>

/** Letterboxd marks every film of an imported file as watched, so the watchlist is a separate file. */
export const LETTERBOXD_EXPORT_LISTS = ['watched', 'watchlist'] as const
export type LetterboxdExportList = (typeof LETTERBOXD_EXPORT_LISTS)[number]
export const letterboxdExportQuerySchema = z.object({ list: z.enum(LETTERBOXD_EXPORT_LISTS).default('watched') })
export type LetterboxdExportQuery = z.infer<typeof letterboxdExportQuerySchema>
