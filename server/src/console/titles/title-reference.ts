import type { LocalizedText, Title } from '@sahra/contract'
import type { CatalogueStore } from '../../catalogue/catalogue.store.ts'
import type { CatalogueTitle } from '../../catalogue/catalogue.types.ts'
import { ApiError, type ErrorDefinition } from '../../http/api-error.ts'
import { createValidationError } from '../../http/validation.pipe.ts'

const TITLE_MERGED: ErrorDefinition = {
	status: 409,
	code: 'title_merged',
	message: { ar: 'دُمج هذا العمل في عمل آخر.', en: 'This title has been merged into another.' }
}

export const getTitleLabel = (title: Pick<Title, 'titleAr' | 'titleEn'>): LocalizedText => ({
	ar: title.titleAr,
	en: title.titleEn
})

/** Returns the title with `titleId`, or the title that it was merged into. Throws a 422 when there is none. */
export const resolveTitle = (catalogue: CatalogueStore, titleId: string): CatalogueTitle => {
	const title = catalogue.findTitle(titleId)
	if (!title) throw createValidationError({ ar: 'titleId: لا يوجد عمل بهذا الرقم', en: 'titleId: no such title' })
	return title
}

export const getReferencedTitleLabel = (row: { titleId: string }, catalogue: CatalogueStore): LocalizedText =>
	getTitleLabel(resolveTitle(catalogue, row.titleId))

export const assertNotMerged = (title: { mergedIntoId: string | null }): void => {
	if (title.mergedIntoId) throw new ApiError(TITLE_MERGED)
}
