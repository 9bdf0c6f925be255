import { z } from 'zod'
import { idSchema, timestampSchema, webUrlSchema } from '../common/index.ts'
import { TIERS } from '../users/index.ts'

export const VERIFICATION_STATUSES = ['none', 'pending', 'declined', 'verified'] as const
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number]

export const MAX_VERIFICATION_MESSAGE_LENGTH = 1000

export const verificationRequestSchema = z.object({
	/** The Expert's account of their experience, for the editors only. */
	message: z.string().trim().min(1).max(MAX_VERIFICATION_MESSAGE_LENGTH),
	/** A link to published work, or an empty string. */
	linkUrl: z.string().trim().pipe(z.literal('').or(webUrlSchema))
})
export type VerificationRequest = z.infer<typeof verificationRequestSchema>

/** An Expert as the editors see them. `id` is the user's id. */
export const expertAccountSchema = z.object({
	id: z.uuid(),
	/** Null until the user has a public profile. */
	criticId: idSchema.nullable(),
	displayName: z.string(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	tier: z.enum(TIERS),
	scoreCount: z.number(),
	status: z.enum(VERIFICATION_STATUSES),
	message: z.string().nullable(),
	linkUrl: z.string().nullable(),
	requestedAt: timestampSchema.nullable()
})
export type ExpertAccount = z.infer<typeof expertAccountSchema>
