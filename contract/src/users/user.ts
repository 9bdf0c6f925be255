import { z } from 'zod'
import { countrySchema, languageSchema, serviceIdSchema, timestampSchema } from '../common/index.ts'

export const TIERS = ['free', 'pro', 'expert'] as const
export type Tier = (typeof TIERS)[number]

export const hasTier = (tier: Tier, requiredTier: Tier): boolean => TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier)

export const MAX_DISPLAY_NAME_LENGTH = 60
export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH)

export const userSchema = z.object({
	id: z.uuid(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	/** Empty until the user chooses one. It is public on an Expert profile, so it is never derived from the e-mail. */
	displayName: z.string(),
	language: languageSchema,
	country: countrySchema,
	tier: z.enum(TIERS),
	expertVerified: z.boolean(),
	isEditor: z.boolean(),
	/** The streaming services the user subscribes to. */
	serviceIds: z.array(serviceIdSchema),
	createdAt: timestampSchema
})
export type User = z.infer<typeof userSchema>

export const userUpdateSchema = z
	.object({
		displayName: displayNameSchema,
		language: languageSchema,
		country: countrySchema,
		serviceIds: z.array(serviceIdSchema).max(100)
	})
	.partial()
export type UserUpdate = z.infer<typeof userUpdateSchema>
