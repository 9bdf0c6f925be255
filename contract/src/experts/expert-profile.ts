import { z } from 'zod'
import { idSchema } from '../common/index.ts'
import { displayNameSchema } from '../users/index.ts'
import { createLimitedTextSchema } from './limited-text.ts'
import { VERIFICATION_STATUSES } from './verification.ts'

export const MAX_EXPERT_BIO_LENGTH = 300

export const expertProfileInputSchema = z.object({
	displayName: displayNameSchema,
	bio: createLimitedTextSchema(MAX_EXPERT_BIO_LENGTH)
})
export type ExpertProfileInput = z.infer<typeof expertProfileInputSchema>

export const expertProfileSchema = z.object({
	/** Null until the first score or the first save of the profile. */
	criticId: idSchema.nullable(),
	displayName: z.string(),
	bio: z.string(),
	verificationStatus: z.enum(VERIFICATION_STATUSES)
})
export type ExpertProfile = z.infer<typeof expertProfileSchema>
