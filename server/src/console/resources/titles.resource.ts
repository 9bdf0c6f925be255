import { TITLE_TYPES, type TitleForm, titleFormSchema, titleRecordSchema } from '@sahra/contract'
import { z } from 'zod'
import { TitleEntity } from '../../catalogue/title.entity.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'
import { assertNotMerged, getTitleLabel } from '../titles/title-reference.ts'

export const UNTRANSLATED_TITLE = `removed_at IS NULL AND (title_ar = '' OR title_en = '' OR (synopsis_ar = '') <> (synopsis_en = ''))`

export const TITLES_RESOURCE: ResourceDefinition<TitleEntity, TitleForm> = {
	name: 'titles',
	entity: TitleEntity,
	inputSchema: titleFormSchema,
	recordSchema: titleRecordSchema,
	sortFields: ['titleAr', 'titleEn', 'year', 'type'],
	filterSchemas: { type: z.enum(TITLE_TYPES) },
	views: {
		default: 'removed_at IS NULL',
		untranslated: UNTRANSLATED_TITLE,
		removed: 'removed_at IS NOT NULL'
	},
	searchFields: { id: 'title', externalId: 'exact' },
	duplicateMessage: { ar: 'هذا المعرّف الخارجي مستخدم لعمل آخر.', en: 'Another title has this external id.' },
	getLabel: getTitleLabel,
	getValues: (input, { previous }) => {
		if (previous) assertNotMerged(previous)
		return input
	},
	getRemovalValues: now => ({ removedAt: now }),
	getDerivedFields: (title, catalogue) => ({ appRating: catalogue.findTitle(title.id)?.appRating ?? null })
}

export const getRestoredValues = (title: TitleEntity): Partial<TitleEntity> => {
	assertNotMerged(title)
	return { removedAt: null }
}
