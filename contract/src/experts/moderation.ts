import { z } from 'zod'
import { idSchema, timestampSchema } from '../common/index.ts'

export const REPORT_REASONS = ['offensive', 'spoiler', 'spam', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const commentReportSchema = z.object({ reason: z.enum(REPORT_REASONS) })
export type CommentReport = z.infer<typeof commentReportSchema>

/** A comment is 'reported' while it is visible and has an open report. */
export const COMMENT_STATUSES = ['reported', 'hidden', 'visible'] as const
export type CommentStatus = (typeof COMMENT_STATUSES)[number]

/** An Expert's comment as the editors see it. `id` is the id of the Expert score. */
export const moderatedCommentSchema = z.object({
	id: idSchema,
	userId: z.uuid(),
	displayName: z.string(),
	titleId: idSchema,
	titleAr: z.string(),
	titleEn: z.string(),
	score: z.number(),
	comment: z.string(),
	createdAt: timestampSchema,
	status: z.enum(COMMENT_STATUSES),
	/** The open reports, grouped by reason and by the text that the comment had when it was reported. */
	reports: z.array(commentReportSchema.extend({ comment: z.string(), count: z.number() }))
})
export type ModeratedComment = z.infer<typeof moderatedCommentSchema>
