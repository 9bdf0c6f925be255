import { z } from 'zod'
import { countrySchema, idSchema, timestampSchema, webUrlSchema } from '../common/index.ts'
import { importReportSchema, rowIssueSchema } from '../importer/index.ts'

export const FEED_KINDS = ['offers', 'showtimes'] as const
export type FeedKind = (typeof FEED_KINDS)[number]

/** Error code: the feed lists less than half of its previous rows. An editor can apply it with `isShrinkAccepted`. */
export const FEED_SHRUNK = 'feed_shrunk'

export const feedSourceInputSchema = z.object({
	name: z.string().trim().min(1).max(100),
	kind: z.enum(FEED_KINDS),
	country: countrySchema,
	url: webUrlSchema,
	/** A disabled source keeps its listings and is left out of the daily refresh. */
	isEnabled: z.boolean().default(true)
})

export const feedRunInputSchema = z.object({ isShrinkAccepted: z.boolean().optional() }).default({})
export type FeedRunInput = z.infer<typeof feedRunInputSchema>

const feedFailureSchema = z.object({ code: z.string(), message: rowIssueSchema.shape.message })
export type FeedFailure = z.infer<typeof feedFailureSchema>

const feedResultSchema = importReportSchema
	.pick({ newCount: true, changedCount: true, unchangedCount: true, badCount: true, badRows: true })
	.extend({ removedCount: z.number() })
export type FeedResult = z.infer<typeof feedResultSchema>

export const feedSourceSchema = feedSourceInputSchema.extend({
	id: idSchema,
	version: z.number(),
	lastRunAt: timestampSchema.nullable(),
	lastSuccessAt: timestampSchema.nullable(),
	/** Null when the last run succeeded. */
	lastError: feedFailureSchema.nullable(),
	/** The result of the last successful run. */
	lastResult: feedResultSchema.nullable()
})
export type FeedSource = z.infer<typeof feedSourceSchema>
