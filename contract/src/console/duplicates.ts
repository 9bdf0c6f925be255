import { z } from 'zod'
import { idSchema } from '../common/index.ts'

const titleIdsShape = { survivorId: idSchema, duplicateId: idSchema }

export const titlePairSchema = z.object(titleIdsShape).refine(pair => pair.survivorId !== pair.duplicateId, {
	path: ['duplicateId'],
	params: { ar: 'اختر عملين مختلفين', en: 'Choose two different titles' }
})
export type TitlePair = z.infer<typeof titlePairSchema>

/** `survivorId` is the older of the two records. */
export const likelyDuplicateSchema = z.object({ id: z.string(), ...titleIdsShape })
export type LikelyDuplicate = z.infer<typeof likelyDuplicateSchema>
