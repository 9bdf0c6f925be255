import { z } from 'zod'
import { createOptionalParamSchema, idSchema, timestampSchema } from '../common/index.ts'
import { commentReportSchema, VERIFICATION_STATUSES } from '../experts/index.ts'
import { TIERS } from '../users/index.ts'
import { recordQuerySchema } from './records.ts'

/** An Expert as the editors see them. `id` is the user's id. */
export const expertAccountSchema = z.object({
	id: z.uuid(),
	displayName: z.string(),
	/** The e-mail address, or else the phone number. */
	contact: z.string().nullable(),
	tier: z.enum(TIERS),
	scoreCount: z.number(),
	status: z.enum(VERIFICATION_STATUSES),
	message: z.string().nullable(),
	linkUrl: z.string().nullable(),
	requestedAt: timestampSchema.nullable()
})
export type ExpertAccount = z.infer<typeof expertAccountSchema>

export const expertAccountQuerySchema = recordQuerySchema.extend({
	status: createOptionalParamSchema(expertAccountSchema.shape.status),
	sort: createOptionalParamSchema(z.enum(['displayName', 'scoreCount', 'requestedAt']))
})
export type ExpertAccountQuery = z.infer<typeof expertAccountQuerySchema>

export const verificationDecisionSchema = z.object({ isVerified: z.boolean() })
export type VerificationDecision = z.infer<typeof verificationDecisionSchema>

/** An Expert's comment as the editors see it. `id` is the id of the Expert score. */
export const moderatedCommentSchema = z.object({
	id: idSchema,
	displayName: z.string(),
	titleId: idSchema,
	comment: z.string(),
	createdAt: timestampSchema,
	/** A comment is 'reported' while it is visible and has an open report. */
	status: z.enum(['reported', 'hidden', 'visible']),
	/** The open reports, grouped by reason and by the text that the comment had when it was reported. */
	reports: z.array(commentReportSchema.extend({ comment: z.string(), count: z.number() }))
})
export type ModeratedComment = z.infer<typeof moderatedCommentSchema>

export const moderatedCommentQuerySchema = recordQuerySchema.extend({
	status: createOptionalParamSchema(moderatedCommentSchema.shape.status),
	sort: createOptionalParamSchema(z.enum(['displayName', 'createdAt']))
})
export type ModeratedCommentQuery = z.infer<typeof moderatedCommentQuerySchema>

export const commentDecisionSchema = z.object({ isHidden: z.boolean() })
export type CommentDecision = z.infer<typeof commentDecisionSchema>
