import { idSchema, type ReviewForm, reviewFormSchema, reviewRecordSchema, reviewStatusSchema } from '@sahra/contract'
import { createValidationError } from '../../http/validation.pipe.ts'
import { ReviewEntity } from '../../reviews/review.entity.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'
import { getReferencedTitleLabel, resolveTitle } from '../titles/title-reference.ts'

export const UNTRANSLATED_REVIEW = `(one_liner_ar = '') <> (one_liner_en = '')`

export const REVIEWS_RESOURCE: ResourceDefinition<ReviewEntity, ReviewForm> = {
	name: 'reviews',
	entity: ReviewEntity,
	inputSchema: reviewFormSchema,
	recordSchema: reviewRecordSchema,
	sortFields: ['score', 'publishedAt'],
	recencyField: 'publishedAt',
	filterSchemas: { criticId: idSchema, titleId: idSchema, status: reviewStatusSchema },
	views: { untranslated: UNTRANSLATED_REVIEW },
	searchFields: { titleId: 'title', criticId: 'critic' },
	duplicateMessage: { ar: 'لهذا الناقد مراجعة سابقة لهذا العمل.', en: 'This critic has already reviewed this title.' },
	getLabel: getReferencedTitleLabel,
	getValues: (input, { previous, now, catalogue }) => {
		// A review would count at weight 1 beside the Expert's own score at weight 0.5.
		if (catalogue.criticsById.get(input.criticId)?.userId) {
			throw createValidationError({
				ar: 'criticId: يضع الخبراء تقييماتهم من التطبيق',
				en: 'criticId: Experts submit their own scores in the app'
			})
		}
		// The feed is ordered by publishedAt, so a draft receives the time at which it is published.
		const isBeingPublished = previous?.status === 'draft' && input.status === 'published'
		const publishedAt = previous && !isBeingPublished ? previous.publishedAt : now
		return { ...input, titleId: resolveTitle(catalogue, input.titleId).id, publishedAt }
	}
}
