import { z } from 'zod'
import { idSchema } from '../common/index.ts'
import { type Language, selectText } from '../vocabulary/index.ts'

export const criticSummarySchema = z.object({
	id: idSchema,
	nameAr: z.string(),
	nameEn: z.string(),
	avatarUrl: z.string().nullable(),
	isExpertUser: z.boolean(),
	/** True for an Expert user with an active Expert tier whom an editor has verified. */
	isVerifiedExpert: z.boolean()
})
export type CriticSummary = z.infer<typeof criticSummarySchema>

export const MIN_SHARED_TITLES_FOR_AGREEMENT = 3

export const agreementSchema = z.object({
	/** Null below MIN_SHARED_TITLES_FOR_AGREEMENT shared titles. */
	percent: z.number().nullable(),
	sharedCount: z.number()
})
export type Agreement = z.infer<typeof agreementSchema>

export const criticSchema = criticSummarySchema.extend({
	bioAr: z.string(),
	bioEn: z.string(),
	channelUrl: z.string().nullable(),
	reviewCount: z.number(),
	followed: z.boolean(),
	agreement: agreementSchema
})
export type Critic = z.infer<typeof criticSchema>

export const followParamsSchema = z.object({ criticId: idSchema })
export type FollowParams = z.infer<typeof followParamsSchema>

export const getCriticName = (critic: Pick<Critic, 'nameAr' | 'nameEn'>, language: Language): string =>
	selectText({ ar: critic.nameAr, en: critic.nameEn }, language)
