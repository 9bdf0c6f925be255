import { z } from 'zod'
import { titleSummarySchema } from '../catalogue/index.ts'
import { createPageSchema, idSchema, languageSchema, timestampSchema } from '../common/index.ts'

export const NOTICE_KINDS = ['streaming', 'cinema', 'themedNight', 'digest'] as const
export type NoticeKind = (typeof NOTICE_KINDS)[number]

export const noticeSchema = z.object({
	id: idSchema,
	kind: z.enum(NOTICE_KINDS),
	heading: z.record(languageSchema, z.string()),
	body: z.record(languageSchema, z.string()),
	/** Set on an alert about one title, which opens that title instead of the notice. */
	titleId: idSchema.nullable(),
	/** In a list of notices, only the first few. */
	titles: z.array(titleSummarySchema),
	isRead: z.boolean(),
	createdAt: timestampSchema
})
export type Notice = z.infer<typeof noticeSchema>
export const noticePageSchema = createPageSchema(noticeSchema)

export const noticeReadSchema = z.object({ includesOlder: z.boolean().default(false) })
export type NoticeRead = z.infer<typeof noticeReadSchema>
