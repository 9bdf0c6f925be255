import { z } from 'zod'
import { titleSchema } from '../catalogue/index.ts'
import { journeyStatusSchema } from '../journeys/index.ts'
import { reasonSchema } from './reason.ts'

export const recommendedTitleSchema = titleSchema.extend({ reason: reasonSchema })
export type RecommendedTitle = z.infer<typeof recommendedTitleSchema>

/** Everything that Home renders. */
export const slateSchema = z.object({
	forYou: z.array(recommendedTitleSchema),
	newOnStreaming: z.array(recommendedTitleSchema),
	hiddenGems: z.array(recommendedTitleSchema),
	followedCriticCount: z.number(),
	journey: journeyStatusSchema
})
export type Slate = z.infer<typeof slateSchema>
