import { z } from 'zod'
import { webUrlSchema } from '../common/index.ts'
import { createLimitedTextSchema } from './limited-text.ts'

export const VERIFICATION_STATUSES = ['none', 'pending', 'declined', 'verified'] as const
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number]

export const MAX_VERIFICATION_MESSAGE_LENGTH = 1000

export const verificationRequestSchema = z.object({
	/** The Expert's account of their experience, for the editors only. */
	message: createLimitedTextSchema(MAX_VERIFICATION_MESSAGE_LENGTH).min(1),
	/** A link to published work, or an empty string. */
	linkUrl: z.string().trim().pipe(z.literal('').or(webUrlSchema)).default('')
})
export type VerificationRequest = z.infer<typeof verificationRequestSchema>
