import { z } from 'zod'

export const REPORT_REASONS = ['offensive', 'spoiler', 'spam', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const commentReportSchema = z.object({ reason: z.enum(REPORT_REASONS) })
export type CommentReport = z.infer<typeof commentReportSchema>
