import { z } from 'zod'
import { streamingServiceSchema } from '../catalogue/index.ts'
import { dateSchema } from '../common/index.ts'
import { GENRES } from '../vocabulary/index.ts'

const localizedNameSchema = z.object({ ar: z.string(), en: z.string() })

/** The fact that a card states as the reason for its recommendation. */
export const reasonSchema = z.discriminatedUnion('kind', [
	// "9/10 from <criticName>", a critic the user follows.
	z.object({ kind: z.literal('followedCritic'), score: z.number(), criticName: localizedNameSchema }),
	// "By the director of <titleName>", a title the user watched and did not rate low.
	z.object({ kind: z.literal('director'), titleName: localizedNameSchema }),
	// "With <personName>", an actor of a title the user watched and did not rate low.
	z.object({ kind: z.literal('actor'), personName: localizedNameSchema }),
	// "Because you watched <titleName>", the largest contributor to the collaborative score.
	z.object({ kind: z.literal('similar'), titleName: localizedNameSchema }),
	// "Because you like <genre>".
	z.object({ kind: z.literal('genre'), genre: z.enum(GENRES) }),
	// "New on <service>".
	z.object({ kind: z.literal('newOnService'), service: streamingServiceSchema, addedAt: dateSchema }),
	// "Critics give it <appRating>".
	z.object({ kind: z.literal('acclaimed'), appRating: z.number() }),
	// "Popular on Sahra".
	z.object({ kind: z.literal('popular') }),
	// "Streaming on <service>".
	z.object({ kind: z.literal('streaming'), service: streamingServiceSchema }),
	// "Something to discover", when no other reason holds.
	z.object({ kind: z.literal('discover') })
])
export type Reason = z.infer<typeof reasonSchema>
