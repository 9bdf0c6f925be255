import { z } from 'zod'
import { countrySchema, idSchema, timestampSchema } from '../common/index.ts'
import { COUNTRIES } from '../vocabulary/index.ts'

const MAX_NAME_LENGTH = 60
const MAX_MESSAGE_LENGTH = 240
const MAX_TITLE_COUNT = 20

export const themedNightInputSchema = z
	.object({
		nameAr: z.string().trim().max(MAX_NAME_LENGTH),
		nameEn: z.string().trim().max(MAX_NAME_LENGTH),
		messageAr: z.string().trim().max(MAX_MESSAGE_LENGTH),
		messageEn: z.string().trim().max(MAX_MESSAGE_LENGTH),
		titleIds: z.array(idSchema).min(1).max(MAX_TITLE_COUNT),
		countries: z.array(countrySchema).min(1).max(COUNTRIES.length),
		sendAt: timestampSchema
	})
	.refine(({ nameAr, nameEn }) => nameAr || nameEn, {
		path: ['nameAr'],
		params: { ar: 'اكتب الاسم بإحدى اللغتين على الأقل', en: 'give a name in at least one language' }
	})
export type ThemedNightInput = z.infer<typeof themedNightInputSchema>
