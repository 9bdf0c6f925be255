import { z } from 'zod'

export const errorBodySchema = z.object({ code: z.string(), message: z.string() })
export type ErrorBody = z.infer<typeof errorBodySchema>

/** 403 code: the action requires a higher subscription tier. */
export const TIER_REQUIRED = 'tier_required'
/** 403 code: the action requires an Expert whom an editor has verified. */
export const VERIFICATION_REQUIRED = 'verification_required'
