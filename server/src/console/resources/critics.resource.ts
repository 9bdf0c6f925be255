import { type CriticForm, criticFormSchema, criticRecordSchema } from '@sahra/contract'
import { CriticEntity } from '../../catalogue/critic.entity.ts'
import { ApiError, type ErrorDefinition } from '../../http/api-error.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'

const EXPERT_PROFILE: ErrorDefinition = {
	status: 409,
	code: 'expert_profile',
	message: { ar: 'يُحذف ملف الخبير مع حسابه فقط.', en: "An Expert's profile is deleted only with their account." }
}

export const UNTRANSLATED_CRITIC = `user_id IS NULL AND (name_ar = '' OR name_en = '' OR (bio_ar = '') <> (bio_en = ''))`

export const CRITICS_RESOURCE: ResourceDefinition<CriticEntity, CriticForm> = {
	name: 'critics',
	entity: CriticEntity,
	inputSchema: criticFormSchema,
	recordSchema: criticRecordSchema,
	sortFields: ['nameAr', 'nameEn'],
	views: {
		default: 'user_id IS NULL',
		untranslated: UNTRANSLATED_CRITIC,
		experts: 'user_id IS NOT NULL'
	},
	searchFields: { id: 'critic', externalId: 'exact' },
	duplicateMessage: { ar: 'هذا المعرّف الخارجي مستخدم لناقد آخر.', en: 'Another critic has this external id.' },
	getLabel: critic => ({ ar: critic.nameAr, en: critic.nameEn }),
	getValues: input => input,
	assertDeletable: critic => {
		if (critic.userId) throw new ApiError(EXPERT_PROFILE)
	}
}
