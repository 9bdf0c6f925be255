import { z } from 'zod'
import {
	createOptionalParamSchema,
	createPageSchema,
	idSchema,
	pageQuerySchema,
	timestampSchema
} from '../common/index.ts'
import { expertScoreSchema } from '../experts/index.ts'
import { criticSchema, criticSummarySchema } from './critic.ts'
import { titleSchema } from './title.ts'

export const reviewSchema = z.object({
	id: idSchema,
	criticId: idSchema,
	titleId: idSchema,
	score: z.number(),
	oneLinerAr: z.string(),
	oneLinerEn: z.string(),
	videoUrl: z.string().nullable(),
	publishedAt: timestampSchema,
	critic: criticSummarySchema,
	/** Whether the user follows the critic. */
	followed: z.boolean(),
	/** Set on an Expert's score, which has a comment instead of one-liners. */
	expertScore: expertScoreSchema
		.pick({ comment: true, pinned: true, isHidden: true })
		.extend({ isOwn: z.boolean() })
		.nullable()
})
export type Review = z.infer<typeof reviewSchema>

export const feedItemSchema = reviewSchema.extend({ title: titleSchema })
export type FeedItem = z.infer<typeof feedItemSchema>
export const feedPageSchema = createPageSchema(feedItemSchema)

export const feedQuerySchema = pageQuerySchema.extend({ followed: createOptionalParamSchema(z.stringbool()) })
export type FeedQuery = z.infer<typeof feedQuerySchema>

/** A critic with one page of their reviews. */
export const criticProfileSchema = feedPageSchema.extend({ critic: criticSchema })
export type CriticProfile = z.infer<typeof criticProfileSchema>
