import { z } from 'zod'
import { idSchema, timestampSchema } from '../common/index.ts'
import { displayNameSchema } from '../users/index.ts'
import { createLimitedTextSchema } from './limited-text.ts'

export const MAX_EXPERT_SCORE = 10
export const EXPERT_SCORE_STEP = 0.5
export const MAX_COMMENT_LENGTH = 500

export const expertScoreInputSchema = z.object({
	titleId: idSchema,
	score: z
		.number()
		.min(0)
		.max(MAX_EXPERT_SCORE)
		.refine(score => score % EXPERT_SCORE_STEP === 0, {
			params: { ar: 'يجب أن تكون من مضاعفات 0.5', en: 'must be a multiple of 0.5' }
		}),
	comment: createLimitedTextSchema(MAX_COMMENT_LENGTH).default(''),
	/** Sets the user's public name. Required when they have none. */
	displayName: displayNameSchema.optional()
})
export type ExpertScoreInput = z.infer<typeof expertScoreInputSchema>

export const expertScoreSchema = z.object({
	id: idSchema,
	userId: z.uuid(),
	titleId: idSchema,
	score: z.number(),
	comment: z.string(),
	pinned: z.boolean(),
	/** Whether an editor has hidden the comment from other users. */
	isHidden: z.boolean(),
	createdAt: timestampSchema
})
export type ExpertScore = z.infer<typeof expertScoreSchema>
